"""The bundled tide stations and the search for the nearest one."""

import gzip
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Literal

import numpy as np
from pydantic import TypeAdapter

EARTH_RADIUS_KM = 6371.0088
MAX_STATION_DISTANCE_KM = 25.0


@dataclass(frozen=True)
class TimeOffsets:
    """Minutes added to the reference station's highs and lows."""

    high: float
    low: float


@dataclass(frozen=True)
class HeightOffsets:
    """Factors (`ratio`) or metres to add (`fixed`) for the reference station's highs and lows."""

    high: float
    low: float
    type: Literal["ratio", "fixed"]


@dataclass(frozen=True)
class Offsets:
    reference: str
    time: TimeOffsets
    height: HeightOffsets


@dataclass(frozen=True)
class BaseStation:
    id: str
    name: str
    lat: float
    lon: float
    datum: str


@dataclass(frozen=True)
class HarmonicStation(BaseStation):
    convention: str
    msl_above_datum_m: float
    constituents: list[tuple[str, float, float]]
    """Name, amplitude in metres and phase in degrees."""


@dataclass(frozen=True)
class SubordinateStation(BaseStation):
    offsets: Offsets


Station = HarmonicStation | SubordinateStation


class StationCatalog:
    def __init__(self, stations: list[Station]) -> None:
        self.stations = stations
        self._harmonic_stations = {
            station.id: station for station in stations if isinstance(station, HarmonicStation)
        }
        self._latitudes = np.radians([station.lat for station in stations])
        self._longitudes = np.radians([station.lon for station in stations])

    def get_reference(self, station: SubordinateStation) -> HarmonicStation:
        return self._harmonic_stations[station.offsets.reference]

    def find_nearest(self, lat: float, lon: float) -> tuple[Station, float] | None:
        """Return the nearest station and its distance in km, if within MAX_STATION_DISTANCE_KM."""
        latitude, longitude = np.radians([lat, lon])
        haversines = (
            np.sin((self._latitudes - latitude) / 2) ** 2
            + np.cos(latitude)
            * np.cos(self._latitudes)
            * np.sin((self._longitudes - longitude) / 2) ** 2
        )
        index = int(haversines.argmin())
        distance_km = float(2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(haversines[index])))
        if distance_km > MAX_STATION_DISTANCE_KM:
            return None
        return self.stations[index], distance_km


def read_data_file(name: str) -> bytes:
    return gzip.decompress((files("creel.tides") / "data" / name).read_bytes())


@cache
def load_station_catalog() -> StationCatalog:
    stations = TypeAdapter(list[Station]).validate_json(read_data_file("stations.json.gz"))
    return StationCatalog(stations)
