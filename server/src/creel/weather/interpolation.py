"""Values between stored hours. Nothing is extrapolated, and a long gap stays missing."""

import numpy as np

from creel.weather.fields import FIELD_COUNT, FloatArray, WeatherField
from creel.weather.store import PointSeries

MAX_GAP_HOURS = 3
"""The longest interval between two GFS steps."""


def interpolate_series(series: PointSeries, hours: FloatArray) -> FloatArray:
    """Return [hour, WeatherField] values at the epoch `hours`, NaN where there is no data."""
    if len(series.hours) == 0:
        return np.full((len(hours), FIELD_COUNT), np.nan)

    # For a stored hour, both indices are that of the hour itself.
    previous_indices = (np.searchsorted(series.hours, hours, side="right") - 1).clip(min=0)
    next_indices = np.searchsorted(series.hours, hours).clip(max=len(series.hours) - 1)
    previous_hours, next_hours = series.hours[previous_indices], series.hours[next_indices]
    previous_values, next_values = series.values[previous_indices], series.values[next_indices]

    gaps = next_hours - previous_hours
    fractions = (hours - previous_hours) / gaps.clip(min=1)
    values: FloatArray = previous_values + fractions[:, None] * (next_values - previous_values)
    # A stored rate is the mean since the previous step, so it holds for that whole interval.
    precipitation = WeatherField.PRECIPITATION_MM_PER_HOUR
    values[:, precipitation] = next_values[:, precipitation]
    values[(hours < previous_hours) | (hours > next_hours) | (gaps > MAX_GAP_HOURS)] = np.nan
    return values
