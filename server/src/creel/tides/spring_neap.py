"""Spring and neap tides: the times at which two constituents are in phase, and in antiphase."""

import math
from dataclasses import dataclass

from creel.tides.prediction import load_constituents
from creel.tides.stations import HarmonicStation

SEMIDIURNAL_PAIR = ("M2", "S2")
DIURNAL_PAIR = ("O1", "K1")
MIN_DIURNAL_FORM_FACTOR = 1.5
"""Above this ratio of the diurnal to the semidiurnal amplitudes, a tide is mainly diurnal."""


@dataclass(frozen=True)
class RangePeakHour:
    hour: float
    is_spring: bool


def select_dominant_pair(station: HarmonicStation) -> tuple[str, str]:
    """Return the names of the two constituents that set the range, the slower one first."""
    amplitudes = {name: amplitude for name, amplitude, _ in station.constituents}
    diurnal_m = sum(amplitudes.get(name, 0) for name in DIURNAL_PAIR)
    semidiurnal_m = sum(amplitudes.get(name, 0) for name in SEMIDIURNAL_PAIR)
    return DIURNAL_PAIR if diurnal_m > MIN_DIURNAL_FORM_FACTOR * semidiurnal_m else SEMIDIURNAL_PAIR


def find_range_peaks(
    station: HarmonicStation, year: int, start_hour: float, end_hour: float
) -> list[RangePeakHour]:
    """Return the peaks that enclose the hours, or none if a dominant constituent is absent."""
    phases = {name: phase for name, _, phase in station.constituents}
    slower_name, faster_name = select_dominant_pair(station)
    if slower_name not in phases or faster_name not in phases:
        return []

    constituents = load_constituents()[station.convention]
    slower, faster = constituents[slower_name], constituents[faster_name]
    slower_argument, _ = slower.years[year]
    faster_argument, _ = faster.years[year]
    beat_speed = faster.speed - slower.speed
    beat_phase = (faster_argument - phases[faster_name]) - (slower_argument - phases[slower_name])

    # The beat angle is an even multiple of 180° at springs and an odd one at neaps.
    first_index = math.floor((beat_speed * start_hour + beat_phase) / 180)
    last_index = math.ceil((beat_speed * end_hour + beat_phase) / 180)
    return [
        RangePeakHour((180 * index - beat_phase) / beat_speed, is_spring=index % 2 == 0)
        for index in range(first_index, last_index + 1)
    ]
