"""Rebuilds the bundled tide stations from the npm package `@neaps/tide-database`.

Run `python -m dev.refresh_tide_stations [--version V]` in server/. It needs Node and npm.
"""

import gzip
import json
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import typer

from creel.tides.prediction import load_constituents
from dev.environment import SERVER_DIRECTORY

PACKAGE_NAME = "@neaps/tide-database"
BUNDLED_VERSION = "0.10.20260924"
STATIONS_PATH = SERVER_DIRECTORY / "src/creel/tides/data/stations.json.gz"

MAIN_CONSTITUENTS = {"M2", "S2", "K1", "O1"}
MIN_MAIN_AMPLITUDE_M = 0.05
"""A non-NOAA gauge whose main constituents sum to less than this stands in a lake or a river."""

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

Record = dict[str, Any]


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
        if constituent["name"] in MAIN_CONSTITUENTS
    )
    return get_convention(record) == "noaa" or main_amplitude >= MIN_MAIN_AMPLITUDE_M


def convert_record(record: Record) -> Record:
    station = {
        "id": record["id"],
        "name": record["name"],
        "lat": round(record["latitude"], 5),
        "lon": round(record["longitude"], 5),
        "country": record["country_code"],
        "licence": record["license"]["type"],
        "datum": record["chart_datum"],
    }
    if record["type"] == "subordinate":
        offsets = record["offsets"]
        heights = {name: round(offsets["height"][name], 3) for name in ("high", "low")}
        return station | {"offsets": offsets | {"height": offsets["height"] | heights}}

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
    stations = [convert_record(record) for record in records if is_usable(record)]
    harmonic_ids = {station["id"] for station in stations if "constituents" in station}
    return [
        station
        for station in sorted(stations, key=lambda station: station["id"])
        if "constituents" in station or station["offsets"]["reference"] in harmonic_ids
    ]


def refresh_stations(version: str = BUNDLED_VERSION, output_path: Path = STATIONS_PATH) -> None:
    stations = convert_records(download_records(version))
    content = json.dumps(stations, ensure_ascii=False, separators=(",", ":")).encode()
    output_path.write_bytes(gzip.compress(content, mtime=0))
    typer.echo(f"Wrote {len(stations)} stations to {output_path}.")


if __name__ == "__main__":
    typer.run(refresh_stations)
