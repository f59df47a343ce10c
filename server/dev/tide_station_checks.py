"""Validates tide stations against their neighbours, in phase and in range."""

import statistics
from collections import defaultdict
from dataclasses import dataclass
from typing import Any

import numpy as np
from numpy.typing import NDArray

from creel.tides.stations import get_distances_km, is_official_id

Record = dict[str, Any]

MAIN_SPEEDS = {"M2": 28.9841042, "S2": 30.0, "K1": 15.0410686, "O1": 13.9430356}
"""Degrees per hour of the four largest constituents."""
SPEEDS = np.radians(list(MAIN_SPEEDS.values()))
CANDIDATE_LAGS_HOURS = np.linspace(-6.25, 6.25, 151)

SAME_SITE_KM = 0.3
NEIGHBOR_RADIUS_KM = 5
MIN_NETWORK_COMPARISON_COUNT = 5
MAX_NETWORK_LAG_HOURS = 0.5
MAX_STATION_LAG_HOURS = 0.75
LAG_ALLOWANCE_HOURS_PER_KM = 0.05
MAX_RANGE_RATIO = 2
REMOTE_REFERENCE_KM = 300
"""Offsets to a reference beyond this distance are less reliable than a local gauge."""
MAX_REFERENCE_DISTANCE_KM = 10_000
"""Beyond this distance, the sign of the subordinate station's longitude is wrong."""


@dataclass(frozen=True)
class Profile:
    """The properties of a station that the checks compare."""

    id: str
    network: str
    lat: float
    lon: float
    phasors: NDArray[np.complex128]
    """Amplitude and phase of each of MAIN_SPEEDS."""
    reference_distance_km: float
    """Zero for a harmonic station."""
    quality: int
    """The source's score, from 0 to 100."""

    @property
    def amplitude_m(self) -> float:
        return float(np.linalg.norm(self.phasors))

    @property
    def is_authoritative(self) -> bool:
        return is_official_id(self.id) and self.reference_distance_km <= REMOTE_REFERENCE_KM


def get_network(station_id: str) -> str:
    """Return `gbr-cco` for `ticon/brighton-btn-gbr-cco`, and `noaa` for `noaa/8443970`."""
    source, local_id = station_id.split("/")
    return "-".join(local_id.split("-")[-2:]) if source == "ticon" else source


def compute_phasors(station: Record) -> NDArray[np.complex128]:
    phasors = {
        name: amplitude * np.exp(1j * np.radians(phase))
        for name, amplitude, phase in station["constituents"]
    }
    return np.array([phasors.get(name, 0) for name in MAIN_SPEEDS], dtype=np.complex128)


def compute_subordinate_phasors(offsets: Record, reference: Record) -> NDArray[np.complex128]:
    phasors = compute_phasors(reference)
    height = offsets["height"]
    if height["type"] == "ratio":
        scale = height["high"]
    else:
        scale = abs(1 + (height["high"] - height["low"]) / (2 * np.linalg.norm(phasors)))
    lag_hours = (offsets["time"]["high"] + offsets["time"]["low"]) / 2 / 60
    return np.asarray(scale * phasors * np.exp(1j * SPEEDS * lag_hours))


def create_profiles(stations: list[Record]) -> list[Profile]:
    stations_by_id = {station["id"]: station for station in stations}
    profiles = []
    for station in stations:
        if "offsets" in station:
            reference = stations_by_id[station["offsets"]["reference"]]
            phasors = compute_subordinate_phasors(station["offsets"], reference)
        else:
            reference = station
            phasors = compute_phasors(station)
        distance_km = get_distances_km(
            station["lat"], station["lon"], reference["lat"], reference["lon"]
        )
        profiles.append(
            Profile(
                id=station["id"],
                network=get_network(station["id"]),
                lat=station["lat"],
                lon=station["lon"],
                phasors=phasors,
                reference_distance_km=float(distance_km),
                quality=station["quality"],
            )
        )
    return profiles


def find_neighbors(profiles: list[Profile]) -> dict[str, list[tuple[Profile, float]]]:
    """Map each id to the stations within NEIGHBOR_RADIUS_KM and their distances, nearest first."""
    latitudes = np.array([profile.lat for profile in profiles])
    longitudes = np.array([profile.lon for profile in profiles])
    neighbors = {}
    for profile in profiles:
        distances_km = get_distances_km(profile.lat, profile.lon, latitudes, longitudes)
        indices = sorted(
            np.flatnonzero(distances_km <= NEIGHBOR_RADIUS_KM), key=distances_km.__getitem__
        )
        neighbors[profile.id] = [
            (profiles[index], float(distances_km[index]))
            for index in indices
            if profiles[index] is not profile
        ]
    return neighbors


def compute_lag_hours(profile: Profile, other: Profile) -> float:
    """Return the delay of `profile` behind `other` that maximises their correlation."""
    rotations = np.exp(-1j * np.outer(CANDIDATE_LAGS_HOURS, SPEEDS))
    correlations = (rotations @ (profile.phasors * other.phasors.conj())).real
    return float(CANDIDATE_LAGS_HOURS[correlations.argmax()])


def is_consistent(profile: Profile, other: Profile, distance_km: float) -> bool:
    max_lag_hours = MAX_STATION_LAG_HOURS + LAG_ALLOWANCE_HOURS_PER_KM * distance_km
    smaller_m, larger_m = sorted([profile.amplitude_m, other.amplitude_m])
    return (
        abs(compute_lag_hours(profile, other)) <= max_lag_hours
        and larger_m <= MAX_RANGE_RATIO * smaller_m
    )


def find_faulty_networks(
    profiles: list[Profile], neighbors: dict[str, list[tuple[Profile, float]]]
) -> dict[str, float]:
    """Map each network that is out of phase with authoritative stations to its median lag."""
    lags_by_network = defaultdict(list)
    for profile in profiles:
        standards = [other for other, _ in neighbors[profile.id] if other.is_authoritative]
        if standards and not is_official_id(profile.id):
            lags_by_network[profile.network].append(abs(compute_lag_hours(profile, standards[0])))
    return {
        network: statistics.median(lags)
        for network, lags in lags_by_network.items()
        if len(lags) >= MIN_NETWORK_COMPARISON_COUNT
        and statistics.median(lags) > MAX_NETWORK_LAG_HOURS
    }


def get_trust_rank(profile: Profile) -> tuple[bool, bool, int, float]:
    """Higher is more reliable. Of two equal gauges, the one with less range is behind a weir."""
    is_harmonic = profile.reference_distance_km == 0
    return profile.is_authoritative, is_harmonic, profile.quality, profile.amplitude_m


def check_station(profile: Profile, accepted_neighbors: list[tuple[Profile, float]]) -> str | None:
    """Return the reason to reject `profile`, given its accepted neighbours of higher rank."""
    if profile.reference_distance_km > MAX_REFERENCE_DISTANCE_KM:
        return f"position: {profile.reference_distance_km:.0f} km from its reference station"
    if not accepted_neighbors:
        return None
    nearest, nearest_km = accepted_neighbors[0]
    if nearest_km <= SAME_SITE_KM and is_consistent(profile, nearest, nearest_km):
        return f"duplicate: same site as {nearest.id}"
    # Official stations on the two sides of a barrier island differ by hours, and both are right.
    if profile.is_authoritative:
        return None
    if nearest_km <= SAME_SITE_KM or not any(
        is_consistent(profile, other, distance_km) for other, distance_km in accepted_neighbors
    ):
        return f"outlier: phase or range contradicts {nearest.id}"
    return None


def find_rejections(stations: list[Record]) -> dict[str, str]:
    """Map the id of each station that fails a check to the reason."""
    profiles = create_profiles(stations)
    neighbors = find_neighbors(profiles)
    network_lags = find_faulty_networks(profiles, neighbors)
    reference_ids = {
        station["offsets"]["reference"] for station in stations if "offsets" in station
    }

    accepted_ids: set[str] = set()
    rejections = {}
    for profile in sorted(profiles, key=get_trust_rank, reverse=True):
        reason: str | None
        if profile.network in network_lags:
            reason = f"network: {profile.network} is {network_lags[profile.network]:.1f} h out"
        elif profile.id in reference_ids:
            reason = None
        else:
            accepted_neighbors = [
                (other, distance_km)
                for other, distance_km in neighbors[profile.id]
                if other.id in accepted_ids
            ]
            reason = check_station(profile, accepted_neighbors)
        if reason:
            rejections[profile.id] = reason
        else:
            accepted_ids.add(profile.id)
    return rejections
