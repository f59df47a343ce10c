"""The bundled tide stations and the selection of one for a position."""

import gzip
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Literal

import numpy as np
from numpy.typing import ArrayLike, NDArray
from pydantic import TypeAdapter

EARTH_RADIUS_KM = 6371.0088
MAX_STATION_DISTANCE_KM = 25.0
OFFICIAL_ID_PREFIXES = ("noaa/", "kartverket/")
"""Stations whose predictions a national authority publishes."""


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


@dataclass(frozen=True)
class NearbyStation:
    station: Station
    distance_km: float


def is_official_id(station_id: str) -> bool:
    return station_id.startswith(OFFICIAL_ID_PREFIXES)


def get_distances_km(
    lat: float, lon: float, latitudes: ArrayLike, longitudes: ArrayLike
) -> NDArray[np.float64]:
    """Return the great-circle distances from one position to others, all in degrees."""
    latitude, other_latitudes = np.radians(lat), np.radians(latitudes)
    longitude_differences = np.radians(longitudes) - np.radians(lon)
    haversines = (
        np.sin((other_latitudes - latitude) / 2) ** 2
        + np.cos(latitude) * np.cos(other_latitudes) * np.sin(longitude_differences / 2) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(np.minimum(haversines, 1))))


class StationCatalog:
    def __init__(self, stations: list[Station]) -> None:
        self.stations = stations
        self._stations_by_id = {station.id: station for station in stations}
        self._harmonic_stations = {
            station.id: station for station in stations if isinstance(station, HarmonicStation)
        }
        self._latitudes = np.array([station.lat for station in stations])
        self._longitudes = np.array([station.lon for station in stations])

    def get_harmonic_station(self, station: Station) -> HarmonicStation:
        """Return the reference of a subordinate station, or a harmonic station itself."""
        if isinstance(station, HarmonicStation):
            return station
        return self._harmonic_stations[station.offsets.reference]

    def find_by_id(self, station_id: str, lat: float, lon: float) -> NearbyStation | None:
        station = self._stations_by_id.get(station_id)
        if station is None:
            return None
        return NearbyStation(station, float(get_distances_km(lat, lon, station.lat, station.lon)))

    def find_nearby(self, lat: float, lon: float) -> list[NearbyStation]:
        """Return the stations within MAX_STATION_DISTANCE_KM, nearest first, else the nearest."""
        distances_km = get_distances_km(lat, lon, self._latitudes, self._longitudes)
        radius_km = max(MAX_STATION_DISTANCE_KM, distances_km.min())
        nearby_stations = [
            NearbyStation(self.stations[index], float(distances_km[index]))
            for index in np.flatnonzero(distances_km <= radius_km)
        ]
        return sorted(nearby_stations, key=lambda nearby: nearby.distance_km)


def select_default_station(nearby_stations: list[NearbyStation]) -> NearbyStation | None:
    """Return the nearest official station in range, else the nearest other one in range."""
    return min(
        (nearby for nearby in nearby_stations if nearby.distance_km <= MAX_STATION_DISTANCE_KM),
        key=lambda nearby: (not is_official_id(nearby.station.id), nearby.distance_km),
        default=None,
    )


def read_data_file(name: str) -> bytes:
    return gzip.decompress((files("creel.tides") / "data" / name).read_bytes())


@cache
def load_station_catalog() -> StationCatalog:
    stations = TypeAdapter(list[Station]).validate_json(read_data_file("stations.json.gz"))
    return StationCatalog(stations)
