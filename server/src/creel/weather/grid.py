"""A regular latitude-longitude grid and bilinear interpolation on it."""

import math
from dataclasses import astuple, dataclass, replace
from typing import Self


@dataclass(frozen=True)
class Grid:
    """Rows run south to north and columns west to east. Angles are in degrees."""

    row_count: int
    column_count: int
    south: float
    west: float
    latitude_step: float
    longitude_step: float

    @classmethod
    def from_key(cls, key: str) -> Self:
        row_count, column_count, *angles = key.split("_")
        return cls(int(row_count), int(column_count), *map(float, angles))

    def to_key(self) -> str:
        """Encode the grid as a directory name, such as `721_1440_-90.0_0.0_0.25_0.25`."""
        return "_".join(map(str, astuple(self)))

    def subsample(self, stride: int) -> Self:
        """Return the grid of every `stride`-th row and column, from the south-west corner."""
        return replace(
            self,
            row_count=math.ceil(self.row_count / stride),
            column_count=math.ceil(self.column_count / stride),
            latitude_step=self.latitude_step * stride,
            longitude_step=self.longitude_step * stride,
        )

    def get_cell_weights(self, lat: float, lon: float) -> dict[int, float]:
        """Map the row-major indices of the cells around a point to their bilinear weights.

        The result is empty for a point outside the grid.
        """
        row = (lat - self.south) / self.latitude_step
        column = (lon - self.west) % 360 / self.longitude_step
        is_cyclic = math.isclose(self.column_count * self.longitude_step, 360)
        if not 0 <= row <= self.row_count - 1 or (column > self.column_count - 1 and not is_cyclic):
            return {}
        return {
            row_index * self.column_count + column_index % self.column_count: (
                row_weight * column_weight
            )
            for row_index, row_weight in get_linear_weights(row)
            for column_index, column_weight in get_linear_weights(column)
        }


def get_linear_weights(position: float) -> list[tuple[int, float]]:
    index = math.floor(position)
    fraction = position - index
    return [(index, 1 - fraction), (index + 1, fraction)] if fraction else [(index, 1.0)]
