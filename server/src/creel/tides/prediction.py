"""Harmonic tide prediction. Times are hours since 1 January 00:00 UTC of a given year."""

import math
from dataclasses import dataclass, replace
from functools import cache
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray
from pydantic import TypeAdapter

from creel.tides.stations import (
    HarmonicStation,
    Offsets,
    Station,
    load_station_catalog,
    read_data_file,
)

FIRST_YEAR = 2000
LAST_YEAR = 2050

SEARCH_STEP_HOURS = 0.1
# Covers a diurnal cycle plus a subordinate station's time offset, so that every requested hour
# lies between two extremes.
SEARCH_MARGIN_HOURS = 48
MIN_PAIR_RANGE_M = 0.01
LOW_CLEARANCE_M = 0.011
MIN_EXTREME_INTERVAL_HOURS = 0.1

FloatArray = NDArray[np.float64]


@dataclass(frozen=True)
class Constituent:
    speed: float
    """Degrees per hour."""
    years: dict[int, tuple[float, float]]
    """Per year, the equilibrium argument V0+u in degrees and the node factor f."""


@dataclass(frozen=True)
class Extreme:
    hour: float
    height_m: float
    is_high: bool


@dataclass(frozen=True)
class Prediction:
    extremes: list[Extreme]
    """In time order; extends past both ends of the requested hours."""
    heights_m: FloatArray


@cache
def load_constituents() -> dict[str, dict[str, Constituent]]:
    """Return the constituents by convention and name."""
    adapter = TypeAdapter(dict[str, dict[str, Constituent]])
    return adapter.validate_json(read_data_file("constituent_years.json.gz"))


class HarmonicCurve:
    """A station's water level as a sum of cosines, with one year's node factors."""

    def __init__(self, station: HarmonicStation, year: int) -> None:
        constituents = load_constituents()[station.convention]
        terms = []
        for name, amplitude, phase in station.constituents:
            argument, node_factor = constituents[name].years[year]
            terms.append((node_factor * amplitude, constituents[name].speed, argument - phase))
        amplitudes, speeds, phases = np.array(terms).T
        self._mean_m = station.msl_above_datum_m
        self._amplitudes: FloatArray = amplitudes
        self._speeds: FloatArray = np.radians(speeds)
        self._phases: FloatArray = np.radians(phases)

    def compute_heights(self, hours: FloatArray) -> FloatArray:
        terms = np.cos(self._compute_angles(hours)) * self._amplitudes
        return np.asarray(self._mean_m + terms.sum(axis=1))

    def find_extremes(self, start_hour: float, end_hour: float) -> list[Extreme]:
        """Locate each sign change of the slope by linear interpolation between samples."""
        hours = np.arange(start_hour, end_hour, SEARCH_STEP_HOURS, dtype=np.float64)
        slopes = -(np.sin(self._compute_angles(hours)) * (self._amplitudes * self._speeds)).sum(1)
        is_rising = slopes > 0
        indices = np.flatnonzero(is_rising[:-1] != is_rising[1:])
        fractions = slopes[indices] / (slopes[indices] - slopes[indices + 1])
        extreme_hours = hours[indices] + fractions * SEARCH_STEP_HOURS
        heights = self.compute_heights(extreme_hours)
        return drop_degenerate_pairs(
            [
                Extreme(float(hour), float(height), bool(is_high))
                for hour, height, is_high in zip(
                    extreme_hours, heights, is_rising[indices], strict=True
                )
            ]
        )

    def _compute_angles(self, hours: FloatArray) -> FloatArray:
        return np.outer(hours, self._speeds) + self._phases


def get_pair_range_m(earlier: Extreme, later: Extreme) -> float:
    """Return the high's height above the low, or -inf if the two are not in time order."""
    if later.hour - earlier.hour < MIN_EXTREME_INTERVAL_HOURS:
        return -math.inf
    high, low = (earlier, later) if earlier.is_high else (later, earlier)
    return high.height_m - low.height_m


def drop_degenerate_pairs(extremes: list[Extreme]) -> list[Extreme]:
    """Remove adjacent pairs that are out of order or under 1 cm apart, the smallest range first."""
    remaining = list(extremes)
    while len(remaining) > 1:
        ranges_m = [get_pair_range_m(earlier, later) for earlier, later in pairwise(remaining)]
        index = int(np.argmin(ranges_m))
        if ranges_m[index] >= MIN_PAIR_RANGE_M:
            break
        del remaining[index : index + 2]
    return remaining


def apply_offsets(extreme: Extreme, offsets: Offsets) -> Extreme:
    minutes = offsets.time.high if extreme.is_high else offsets.time.low
    height_offset = offsets.height.high if extreme.is_high else offsets.height.low
    if offsets.height.type == "ratio":
        height_m = extreme.height_m * height_offset
    else:
        height_m = extreme.height_m + height_offset
    return Extreme(extreme.hour + minutes / 60, height_m, extreme.is_high)


def limit_lows(extremes: list[Extreme]) -> list[Extreme]:
    """Keep each low below its adjacent highs.

    Highs and lows have separate height offsets, which can invert a shallow pair. Its times are
    still valid, and in a lagoon every pair of a week can be inverted, so it is not dropped.
    """
    limited = []
    for index, extreme in enumerate(extremes):
        if extreme.is_high:
            limited.append(extreme)
            continue
        adjacent = extremes[max(index - 1, 0) : index + 2]
        ceilings_m = [other.height_m - LOW_CLEARANCE_M for other in adjacent if other.is_high]
        limited.append(replace(extreme, height_m=min([extreme.height_m, *ceilings_m])))
    return limited


def interpolate_heights(extremes: list[Extreme], hours: FloatArray) -> FloatArray:
    """Join successive extremes with half a cosine wave."""
    indices = np.arange(len(extremes))
    positions = np.interp(hours, [extreme.hour for extreme in extremes], indices)
    eased_positions = np.floor(positions) + (1 - np.cos(np.pi * (positions % 1))) / 2
    return np.asarray(
        np.interp(eased_positions, indices, [extreme.height_m for extreme in extremes])
    )


def predict_tides(station: Station, year: int, hours: FloatArray) -> Prediction:
    """Predict the heights at the ascending `hours` and the highs and lows around them."""
    search_range = (hours[0] - SEARCH_MARGIN_HOURS, hours[-1] + SEARCH_MARGIN_HOURS)
    if isinstance(station, HarmonicStation):
        curve = HarmonicCurve(station, year)
        return Prediction(curve.find_extremes(*search_range), curve.compute_heights(hours))

    reference_curve = HarmonicCurve(load_station_catalog().get_harmonic_station(station), year)
    reference_extremes = reference_curve.find_extremes(*search_range)
    offset_extremes = [apply_offsets(extreme, station.offsets) for extreme in reference_extremes]
    extremes = drop_degenerate_pairs(limit_lows(offset_extremes))
    return Prediction(extremes, interpolate_heights(extremes, hours))
