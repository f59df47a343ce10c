"""The file of one grid and valid hour.

It holds the epoch hour of its model run (little-endian int64), then the packed cells as
[row, column, WeatherField]. Files are replaced by rename and never changed in place, so readers
need no lock.
"""

import os
import struct
from collections.abc import Iterable, Iterator
from pathlib import Path

import numpy as np

from creel.weather.fields import FIELD_COUNT, MISSING, PACKED_DTYPE, PackedArray
from creel.weather.grid import Grid

HEADER = struct.Struct("<q")
CELL_SIZE = FIELD_COUNT * PACKED_DTYPE.itemsize


def get_file_name(hour: int) -> str:
    """Format an epoch hour as `2026-08-25T18.bin`."""
    return f"{np.datetime64(hour, 'h')}.bin"


def parse_file_hour(path: Path) -> int:
    return int(np.datetime64(path.stem, "h").astype(np.int64))


def read_cells(path: str | Path, cell_indices: Iterable[int] = ()) -> tuple[int, bytes] | None:
    """Return a file's run hour and the bytes of the given cells, or None if it does not exist."""
    try:
        descriptor = os.open(path, os.O_RDONLY)
    except FileNotFoundError:
        return None
    try:
        (run_hour,) = HEADER.unpack(os.pread(descriptor, HEADER.size, 0))
        offsets = (HEADER.size + index * CELL_SIZE for index in cell_indices)
        return run_hour, b"".join(os.pread(descriptor, CELL_SIZE, offset) for offset in offsets)
    finally:
        os.close(descriptor)


def read_run_hours(paths: Iterable[Path]) -> Iterator[int]:
    """Yield the run hour of each file that exists, opening the files one at a time."""
    for path in paths:
        if content := read_cells(path):
            run_hour, _ = content
            yield run_hour


class StagedImport:
    def __init__(self, staging_directory: Path, data_directory: Path) -> None:
        self._staging_directory = staging_directory
        self._data_directory = data_directory

    def write_hour(self, grid: Grid, hour: int, run_hour: int, cells: PackedArray) -> None:
        """Merge `cells` with the stored hour: the newer run wins wherever it has a value.

        A run's first step has no precipitation, so that hour keeps the previous run's.
        """
        relative_path = Path(grid.to_key(), get_file_name(hour))
        staged_path = self._staging_directory / relative_path
        stored_path = staged_path if staged_path.exists() else self._data_directory / relative_path
        if stored_path.exists():
            content = stored_path.read_bytes()
            (stored_run_hour,) = HEADER.unpack_from(content)
            stored = np.frombuffer(content, PACKED_DTYPE, offset=HEADER.size).reshape(cells.shape)
            newer, older = (stored, cells) if stored_run_hour > run_hour else (cells, stored)
            cells = np.where(newer == MISSING, older, newer)
            run_hour = max(run_hour, stored_run_hour)

        staged_path.parent.mkdir(parents=True, exist_ok=True)
        with staged_path.open("wb") as file:
            file.write(HEADER.pack(run_hour))
            file.write(cells.tobytes())
            file.flush()
            os.fsync(file.fileno())

    def publish(self) -> None:
        """Rename in time order: `has_step` of a run's last step then implies all earlier ones."""
        for staged_path in sorted(self._staging_directory.glob("*/*.bin")):
            path = self._data_directory / staged_path.relative_to(self._staging_directory)
            path.parent.mkdir(parents=True, exist_ok=True)
            staged_path.replace(path)
