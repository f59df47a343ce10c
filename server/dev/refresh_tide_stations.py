"""Rebuilds the bundled tide stations from the npm package `@neaps/tide-database`.

Run `python -m dev.refresh_tide_stations [--version V]` in server/. It needs Node and npm.
"""

import gzip
import json
import re
import subprocess
import unicodedata
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

import typer

from creel.tides.prediction import load_constituents
from dev.environment import SERVER_DIRECTORY
from dev.tide_station_checks import MAIN_SPEEDS, Record, find_rejections

PACKAGE_NAME = "@neaps/tide-database"
BUNDLED_VERSION = "0.10.20260924"
STATIONS_PATH = SERVER_DIRECTORY / "src/creel/tides/data/stations.json.gz"

MIN_MAIN_AMPLITUDE_M = 0.05
"""A non-NOAA gauge whose main constituents sum to less than this is in a lake or a river."""

# Wrong in BUNDLED_VERSION and since moved, rephased or withdrawn upstream. Review on an upgrade.
EXCLUDED_STATION_IDS = {
    "ticon/alotau-069a-png-uhslc_rq",
    "ticon/ammassalik-297a-dnk-uhslc_rq",
    "ticon/hong_kong-329-hkg-uhslc_fd",
    "ticon/kinvara_unreferenced-kin-irl-mi_c",
    "ticon/macae-719a-bra-uhslc_rq",
    "ticon/petaluma_river_at_d_street_bridge-ptb-usa-cdwr",
    "ticon/sunsetbridge_intracoastalwaterway-sun-usa-ncdem",
    "ticon/tubuai-113-fra-refmar",
    "ticon/watsonville_slough-wat-usa-cm",
}

TIME_ZONE_INSTANT = datetime(2026, 1, 15, tzinfo=UTC)
MINUTES_PER_DAY = 24 * 60


def download_records(version: str) -> list[Record]:
    script = f'import {{ stations }} from "{PACKAGE_NAME}"; console.log(JSON.stringify(stations));'
    with TemporaryDirectory() as directory:
        package = f"{PACKAGE_NAME}@{version}"
        subprocess.run(
            ["npm", "install", "--prefix", directory, "--ignore-scripts", "--no-audit", package],
            check=True,
        )
        output = subprocess.check_output(
            ["node", "--input-type=module", "--eval", script], cwd=directory
        )
    return list(json.loads(output))


def get_convention(record: Record) -> str:
    return "noaa" if record["id"].startswith("noaa/") else "neaps"


def is_usable(record: Record) -> bool:
    if record["kind"] != "tide" or not record["license"]["commercial_use"]:
        return False
    if record["id"] in EXCLUDED_STATION_IDS or not record.get("harmonic_constituents"):
        return False
    if not {"MSL", record.get("chart_datum")} <= record["datums"].keys():
        return False
    main_amplitude = sum(
        constituent["amplitude"]
        for constituent in record["harmonic_constituents"]
        if constituent["name"] in MAIN_SPEEDS
    )
    return get_convention(record) == "noaa" or main_amplitude >= MIN_MAIN_AMPLITUDE_M


def split_words(text: str) -> list[str]:
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.findall("[a-z0-9]+", ascii_text.lower())


def get_verified_name(record: Record) -> str:
    """Return the name in a TICON id if the record's name matches neither its id nor its position.

    The id of Brighton is `ticon/brighton-btn-gbr-cco`; `locality` derives from the position.
    """
    name: str = record["name"]
    if not record["id"].startswith("ticon/") or name == record.get("locality"):
        return name
    id_words = split_words(record["id"].removeprefix("ticon/").split("-")[0])
    name_words = split_words(name)
    if id_words[0] in "".join(name_words) or name_words[0] in "".join(id_words):
        return name
    return " ".join(id_words).title()


def get_standard_offset(time_zone: str) -> timedelta:
    local_time = TIME_ZONE_INSTANT.astimezone(ZoneInfo(time_zone))
    return (local_time.utcoffset() or timedelta()) - (local_time.dst() or timedelta())


def get_zone_difference_minutes(record: Record, reference: Record) -> int:
    """Return how far the standard time of `record` is ahead of its reference's, within ±12 h.

    NOAA's time offsets lead from the reference's local time to the subordinate's, so they include
    this difference. An `Etc/` zone is nautical, and says nothing about the station's clock.
    """
    if record["timezone"].startswith("Etc/"):
        return 0
    difference = get_standard_offset(record["timezone"]) - get_standard_offset(
        reference["timezone"]
    )
    half_day = MINUTES_PER_DAY // 2
    return (difference // timedelta(minutes=1) + half_day) % MINUTES_PER_DAY - half_day


def convert_offsets(record: Record, reference: Record) -> Record:
    time, height = record["offsets"]["time"], record["offsets"]["height"]
    zone_minutes = get_zone_difference_minutes(record, reference)
    return {
        "reference": reference["id"],
        "time": {name: time[name] - zone_minutes for name in ("high", "low")},
        "height": height | {name: round(height[name], 3) for name in ("high", "low")},
    }


def convert_record(record: Record, harmonic_records: dict[str, Record]) -> Record:
    station = {
        "id": record["id"],
        "name": get_verified_name(record),
        "lat": round(record["latitude"], 5),
        "lon": round(record["longitude"], 5),
        "country": record["country_code"],
        "licence": record["license"]["type"],
        "datum": record["chart_datum"],
        "quality": record["quality"]["score"],
    }
    if record["type"] == "subordinate":
        reference = harmonic_records[record["offsets"]["reference"]]
        return station | {"offsets": convert_offsets(record, reference)}

    convention = get_convention(record)
    datums = record["datums"]
    return station | {
        "convention": convention,
        "msl_above_datum_m": round(datums["MSL"] - datums[record["chart_datum"]], 4),
        "constituents": [
            [term["name"], round(term["amplitude"], 4), round(term["phase"], 2)]
            for term in record["harmonic_constituents"]
            if round(term["amplitude"], 4) > 0 and term["name"] in load_constituents()[convention]
        ],
    }


def convert_records(records: list[Record]) -> list[Record]:
    """Return the usable stations by id, without subordinates whose reference is unusable."""
    usable_records = sorted(filter(is_usable, records), key=lambda record: record["id"])
    harmonic_records = {
        record["id"]: record for record in usable_records if record["type"] != "subordinate"
    }
    return [
        convert_record(record, harmonic_records)
        for record in usable_records
        if record["id"] in harmonic_records or record["offsets"]["reference"] in harmonic_records
    ]


def refresh_stations(version: str = BUNDLED_VERSION, output_path: Path = STATIONS_PATH) -> None:
    candidates = convert_records(download_records(version))
    rejections = find_rejections(candidates)
    for station_id, reason in sorted(rejections.items()):
        typer.echo(f"Rejected {station_id} ({reason})")
    stations = [station for station in candidates if station["id"] not in rejections]
    content = json.dumps(stations, ensure_ascii=False, separators=(",", ":")).encode()
    output_path.write_bytes(gzip.compress(content, mtime=0))
    typer.echo(f"Wrote {len(stations)} stations to {output_path}.")


if __name__ == "__main__":
    typer.run(refresh_stations)
