"""Distances from a position to the FAO fishing areas that the species library names."""

from collections.abc import Collection, Sequence

import numpy as np
from numpy.typing import ArrayLike, NDArray

from creel.classifier.arrays import FloatArray
from creel.classifier.interface import Position
from creel.species.library import load_region_boxes

EARTH_RADIUS_KM = 6371
RANGE_DISTANCE_SCALE_KM = 300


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
    """One distance for each region; zero for a region that contains `position`."""
    distances = []
    for boxes in load_region_boxes().values():
        south, north, west, east = np.array(boxes).T
        center = (west + east) / 2
        unwrapped_longitude = center + (position.longitude - center + 180) % 360 - 180
        nearest_latitudes = np.clip(position.latitude, south, north)
        nearest_longitudes = np.clip(unwrapped_longitude, west, east)
        distances.append(
            compute_distances_km(position, nearest_latitudes, nearest_longitudes).min()
        )
    return np.array(distances)


class SpeciesRanges:
    def __init__(self, regions_by_species: Sequence[Collection[str]]) -> None:
        self._occurs_in_region = np.array(
            [
                [region in regions for region in load_region_boxes()]
                for regions in regions_by_species
            ]
        )

    def compute_range_distance_scores(self, position: Position | None) -> FloatArray:
        """For each species, 0 inside its range or without a `position`, and at most 1 far away."""
        if position is None:
            return np.zeros(len(self._occurs_in_region), np.float32)
        region_distances = compute_region_distances_km(position)
        distances = np.where(self._occurs_in_region, region_distances, np.inf).min(axis=1)
        return np.asarray(1 - np.exp(-distances / RANGE_DISTANCE_SCALE_KM), np.float32)
