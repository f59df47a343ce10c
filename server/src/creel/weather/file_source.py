"""Model runs from local GRIB2 files and directories."""

from collections import defaultdict
from functools import partial
from pathlib import Path

from creel.weather.errors import WeatherImportError
from creel.weather.fields import WeatherField
from creel.weather.grib import Message, ModelRun, decode_message, scan_file
from creel.weather.grid import Grid

GRIB_SUFFIXES = {".grib2", ".grb2", ".grib", ".grb"}

MessageLocations = dict[int, dict[WeatherField, tuple[Path, range]]]
"""File and byte range by step and field."""


def find_local_runs(paths: list[Path], max_step: int) -> list[ModelRun]:
    """Index the messages by run, oldest run first. Files and messages may come in any order."""
    locations_by_run: dict[tuple[int, Grid], MessageLocations] = defaultdict(dict)
    for file_path in (file_path for path in paths for file_path in list_grib_files(path)):
        for header, byte_range in scan_file(file_path):
            if header.step <= max_step:
                locations = locations_by_run[header.run_hour, header.grid]
                step_locations = locations.setdefault(header.step, {})
                step_locations[header.variable.field] = (file_path, byte_range)
    if not locations_by_run:
        raise WeatherImportError(
            f"No GFS weather fields up to step {max_step} in {', '.join(map(str, paths))}."
        )
    runs = [
        ModelRun(run_hour, sorted(locations), partial(read_step, locations))
        for (run_hour, _), locations in locations_by_run.items()
    ]
    return sorted(runs, key=lambda run: run.run_hour)


def list_grib_files(path: Path) -> list[Path]:
    if path.is_dir():
        return sorted(child for child in path.rglob("*") if child.is_file() and is_grib_file(child))
    if not path.is_file():
        raise WeatherImportError(f"{path} is not a file, a directory or an http(s) URL.")
    return [path]


def is_grib_file(path: Path) -> bool:
    """NOAA's file names have no GRIB suffix, so the signature is checked too."""
    with path.open("rb") as file:
        return path.suffix.lower() in GRIB_SUFFIXES or file.read(4) == b"GRIB"


def read_step(locations: MessageLocations, step: int) -> list[Message]:
    messages = []
    for path, byte_range in locations[step].values():
        with path.open("rb") as file:
            file.seek(byte_range.start)
            messages.append(decode_message(file.read(len(byte_range)), path))
    return messages
