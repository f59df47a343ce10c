"""Small GRIB2 messages with GFS's identifiers, and their `.idx` lines."""

from datetime import UTC, datetime

import eccodes
import numpy as np

RUN_TIME = datetime(2026, 6, 15, 6, tzinfo=UTC)
POSITION = {"lat": 41, "lon": -104}

# Per short name: GRIB2 category and number, level type and level, and the name in an index.
IDENTIFIERS = {
    "prmsl": (3, 1, 101, 0, "PRMSL:mean sea level"),
    "gust": (2, 22, 1, 0, "GUST:surface"),
    "2t": (0, 0, 103, 2, "TMP:2 m above ground"),
    "2r": (1, 1, 103, 2, "RH:2 m above ground"),
    "10u": (2, 2, 103, 10, "UGRD:10 m above ground"),
    "10v": (2, 3, 103, 10, "VGRD:10 m above ground"),
    "tp": (1, 8, 1, 0, "APCP:surface"),
    "tcc": (6, 1, 10, 0, "TCDC:entire atmosphere"),
}
DEFAULT_VALUES = {
    "prmsl": 101300,
    "gust": 8,
    "2t": 293.15,
    "2r": 60,
    "10u": 5,
    "10v": 0,
    "tp": 0,
    "tcc": 40,
}


def encode_message(short_name, value, step, run_time=RUN_TIME, west=255):
    """Encode a constant field on a 3 by 3 grid of 1°, from 40° N and `west`."""
    category, number, level_type, level, _ = IDENTIFIERS[short_name]
    keys = {
        "centre": 7,
        "productDefinitionTemplateNumber": 8 if short_name == "tp" else 0,
        "dataDate": int(f"{run_time:%Y%m%d}"),
        "dataTime": run_time.hour * 100,
        "parameterCategory": category,
        "parameterNumber": number,
        "typeOfFirstFixedSurface": level_type,
        "scaleFactorOfFirstFixedSurface": 0,
        "scaledValueOfFirstFixedSurface": level,
        "Ni": 3,
        "Nj": 3,
        "latitudeOfFirstGridPointInDegrees": 42,
        "latitudeOfLastGridPointInDegrees": 40,
        "longitudeOfFirstGridPointInDegrees": west,
        "longitudeOfLastGridPointInDegrees": west + 2,
        "iDirectionIncrementInDegrees": 1,
        "jDirectionIncrementInDegrees": 1,
    }
    if short_name == "tp":
        keys |= {"typeOfStatisticalProcessing": 1, "stepRange": f"0-{step}"}
    else:
        keys |= {"forecastTime": step}
    handle = eccodes.codes_grib_new_from_samples("regular_ll_sfc_grib2")
    eccodes.codes_set_key_vals(handle, keys)
    eccodes.codes_set_values(handle, np.full(9, float(value)))
    message = eccodes.codes_get_message(handle)
    eccodes.codes_release(handle)
    return message


def encode_step(step, values=None, run_time=RUN_TIME, west=255):
    """Return a step's GRIB2 content and index. As at NOAA, step 0 has no precipitation."""
    content, index = b"", ""
    for number, (short_name, value) in enumerate((DEFAULT_VALUES | (values or {})).items(), 1):
        if short_name == "tp" and step == 0:
            continue
        period = f"0-{step} hour acc fcst" if short_name == "tp" else f"{step} hour fcst"
        name = IDENTIFIERS[short_name][-1]
        index += f"{number}:{len(content)}:d={run_time:%Y%m%d%H}:{name}:{period}:\n"
        content += encode_message(short_name, value, step, run_time, west)
    return content, index


def write_run(directory, values_by_step, run_time=RUN_TIME, west=255):
    """Write `<date><hour>/fNNN` and its index for each step, and return the run's directory."""
    run_directory = directory / f"{run_time:%Y%m%d%H}"
    run_directory.mkdir(parents=True, exist_ok=True)
    for step, values in values_by_step.items():
        content, index = encode_step(step, values, run_time, west)
        (run_directory / f"f{step:03}").write_bytes(content)
        (run_directory / f"f{step:03}.idx").write_text(index)
    return run_directory
