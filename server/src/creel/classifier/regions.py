"""Distances from a position to the FAO fishing areas that the species library names."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

from creel.classifier.arrays import FloatArray
from creel.classifier.interface import Position

EARTH_RADIUS_KM = 6371
REMOTENESS_SCALE_KM = 300


class Box(NamedTuple):
    """Degrees. `east` exceeds 180 in a box that crosses the antimeridian."""

    south: float
    north: float
    west: float
    east: float


# Coarse outlines, good to a few hundred kilometres. A sea's boxes follow its coasts, so that
# a position far inland is outside every sea.
REGION_BOXES = {
    "inland-north-america": [Box(25, 72, -168, -52), Box(7, 25, -112, -60)],
    "inland-south-america": [Box(-56, 12, -81, -34)],
    "inland-europe": [Box(36, 71, -25, 28), Box(43, 71, 28, 60)],
    "inland-africa": [Box(-35, 33, -18, 35), Box(-26, 12, 35, 51), Box(33, 36, -9, 11)],
    "inland-asia": [
        Box(30, 43, 28, 60),
        Box(13, 30, 35, 60),
        Box(6, 75, 60, 180),
        Box(-10, 6, 95, 135),
    ],
    "inland-oceania": [Box(-48, -10, 113, 179), Box(-10, 0, 135, 165)],
    "arctic": [Box(68, 90, 68, 280), Box(52, 68, -95, -77)],
    "atlantic-nw": [Box(35, 41, -77, -42), Box(41, 45, -72, -42), Box(45, 78, -68, -42)],
    "atlantic-ne": [
        Box(36, 43, -42, -6),
        Box(43, 50, -42, -1),
        Box(50, 53, -42, 5),
        Box(53, 66, -42, 26),
        Box(66, 90, -42, 68),
    ],
    "atlantic-wc": [
        Box(18, 31, -98, -40),
        Box(31, 35, -81, -40),
        Box(9, 18, -88, -40),
        Box(5, 9, -60, -40),
    ],
    "atlantic-ec": [Box(5, 30, -40, -13), Box(30, 36, -40, -6), Box(-6, 6, -30, 11)],
    "atlantic-sw": [
        Box(-3, 5, -51, -20),
        Box(-22, -3, -39, -20),
        Box(-34, -22, -50, -20),
        Box(-40, -34, -58, -20),
        Box(-60, -40, -68, -20),
    ],
    "atlantic-se": [Box(-30, -6, -20, 15), Box(-50, -30, -20, 30)],
    "mediterranean-black": [
        Box(35, 43, -5, 10),
        Box(31, 45, 10, 20),
        Box(31, 41, 20, 36),
        Box(41, 46, 28, 41),
    ],
    "indian-w": [Box(-45, -24, 30, 80), Box(-24, 10, 39, 78), Box(10, 30, 33, 74)],
    "indian-e": [
        Box(-8, 22, 78, 100),
        Box(-32, -8, 80, 116),
        Box(-20, -8, 116, 129),
        Box(-55, -32, 80, 150),
    ],
    "pacific-nw": [Box(20, 26, 106, 175), Box(26, 42, 119, 175), Box(42, 66, 132, 185)],
    "pacific-ne": [Box(40, 55, -175, -122), Box(55, 66, -175, -132)],
    "pacific-wc": [Box(-9, 20, 99, 185), Box(-17, -9, 129, 185), Box(-28, -17, 146, 185)],
    "pacific-ec": [
        Box(34, 40, -175, -120),
        Box(23, 34, -175, -112),
        Box(16, 23, -175, -101),
        Box(5, 14, -175, -84),
        Box(-25, 5, -175, -120),
    ],
    "pacific-sw": [Box(-60, -28, 150, 240)],
    "pacific-se": [Box(-15, 5, -120, -77), Box(-60, -15, -120, -71)],
}
REGIONS = tuple(REGION_BOXES)


def compute_distances_km(
    position: Position, latitudes: ArrayLike, longitudes: ArrayLike
) -> NDArray[np.float64]:
    """Great-circle distances, by the haversine formula."""
    start, ends = np.radians(position.latitude), np.radians(latitudes)
    longitude_differences = np.radians(longitudes) - np.radians(position.longitude)
    haversines = (
        np.sin((ends - start) / 2) ** 2
        + np.cos(start) * np.cos(ends) * np.sin(longitude_differences / 2) ** 2
    )
    return np.asarray(2 * EARTH_RADIUS_KM * np.arcsin(np.sqrt(np.clip(haversines, 0, 1))))


def compute_region_distances_km(position: Position) -> NDArray[np.float64]:
    """One distance for each of REGIONS; zero for a region that contains `position`."""
    distances = []
    for boxes in REGION_BOXES.values():
        south, north, west, east = np.array(boxes).T
        centre = (west + east) / 2
        unwrapped_longitude = centre + (position.longitude - centre + 180) % 360 - 180
        nearest_latitudes = np.clip(position.latitude, south, north)
        nearest_longitudes = np.clip(unwrapped_longitude, west, east)
        distances.append(
            compute_distances_km(position, nearest_latitudes, nearest_longitudes).min()
        )
    return np.array(distances)


class SpeciesRanges:
    def __init__(self, regions_by_species: Sequence[Collection[str]]) -> None:
        self._occurs_in_region = np.array(
            [[region in regions for region in REGIONS] for regions in regions_by_species]
        )

    def compute_remoteness(self, position: Position | None) -> FloatArray:
        """For each species, 0 inside its range or without a `position`, and at most 1 far away."""
        if position is None:
            return np.zeros(len(self._occurs_in_region), np.float32)
        region_distances = compute_region_distances_km(position)
        distances = np.where(self._occurs_in_region, region_distances, np.inf).min(axis=1)
        return np.asarray(1 - np.exp(-distances / REMOTENESS_SCALE_KM), np.float32)
