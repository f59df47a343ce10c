"""The weather quantities, and their packing into 16-bit integers."""

from enum import IntEnum

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
PackedArray = NDArray[np.int16]


class WeatherField(IntEnum):
    """A quantity's index on the last axis of every weather array. Stored files depend on it."""

    TEMPERATURE_C = 0
    WIND_U_MPS = 1
    WIND_V_MPS = 2
    GUST_MPS = 3
    PRESSURE_MB = 4
    CLOUD_PCT = 5
    PRECIPITATION_MM_PER_HOUR = 6


FIELD_COUNT = len(WeatherField)
PACKED_DTYPE = np.dtype("<i2")
MISSING = -32768
RESOLUTION = 0.01
# Subtracted before packing, so that every field fits in ±327.67.
OFFSETS = np.array([1000.0 if field is WeatherField.PRESSURE_MB else 0.0 for field in WeatherField])


def pack_field(field: WeatherField, values: FloatArray) -> PackedArray:
    """Pack one field's values; NaN becomes MISSING."""
    scaled = np.clip(np.rint((values - OFFSETS[field]) / RESOLUTION), MISSING + 1, 32767)
    return np.where(np.isnan(scaled), MISSING, scaled).astype(PACKED_DTYPE)


def unpack_cells(cells: PackedArray) -> FloatArray:
    """Unpack an array whose last axis is WeatherField; MISSING becomes NaN."""
    return np.where(cells == MISSING, np.nan, cells * RESOLUTION + OFFSETS)
