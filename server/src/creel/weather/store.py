"""Weather on disk: `WEATHER_DIRECTORY/v1/<grid key>/<valid hour>.bin`."""

import fcntl
import math
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from creel.weather.errors import ImportInProgressError
from creel.weather.fields import FIELD_COUNT, PACKED_DTYPE, FloatArray, unpack_cells
from creel.weather.grid import Grid
from creel.weather.hour_files import (
    StagedImport,
    get_file_name,
    parse_file_hour,
    read_cells,
    read_run_hours,
)
from creel.weather.settings import WeatherSettings


@dataclass(frozen=True)
class PointSeries:
    """The stored hours at one position."""

    hours: FloatArray
    """Ascending epoch hours. Hours without data are absent."""
    values: FloatArray
    """Indexed [hour, WeatherField]; NaN where a field is missing."""
    latest_run_hour: int | None = None
    """The newest run that supplied one of `hours`; None for no hours and for sample data."""
    is_sample: bool = False


@dataclass(frozen=True)
class Coverage:
    """The extent of a store, in epoch hours."""

    first_hour: int
    last_hour: int
    latest_run_hour: int
    is_sample: bool = False


class WeatherStore:
    def __init__(self, settings: WeatherSettings) -> None:
        self.settings = settings
        self._directory = settings.weather_directory
        self._data_directory = self._directory / "v1"

    def read_series(self, lat: float, lon: float, hours: range) -> PointSeries:
        """Where several grids cover the point at one hour, the newest run wins."""
        candidates = []
        for grid_directory in sorted(self._data_directory.glob("*_*")):
            weights = Grid.from_key(grid_directory.name).get_cell_weights(lat, lon)
            if not weights:
                continue
            contents = {
                hour: content
                for hour in hours
                if (content := read_cells(f"{grid_directory}/{get_file_name(hour)}", weights))
            }
            packed = np.frombuffer(b"".join(data for _, data in contents.values()), PACKED_DTYPE)
            cells = unpack_cells(packed.reshape(len(contents), len(weights), FIELD_COUNT))
            rows = np.average(cells, axis=1, weights=list(weights.values()))
            for (hour, (run_hour, _)), row in zip(contents.items(), rows, strict=True):
                candidates.append((hour, run_hour, row))

        candidates.sort(key=lambda candidate: candidate[:2])
        rows_by_hour = {hour: row for hour, _, row in candidates}
        return PointSeries(
            hours=np.array(list(rows_by_hour), dtype=np.float64),
            values=np.array(list(rows_by_hour.values())).reshape(-1, FIELD_COUNT),
            latest_run_hour=max((run_hour for _, run_hour, _ in candidates), default=None),
        )

    def is_empty(self) -> bool:
        return not any(self._list_files())

    def get_coverage(self) -> Coverage | None:
        """Opens every hour file, so it is too slow to call for each lookup."""
        paths = list(self._list_files())
        run_hours = list(read_run_hours(paths))
        if not run_hours:
            return None
        hours = [parse_file_hour(path) for path in paths]
        return Coverage(min(hours), max(hours), max(run_hours))

    def has_run_after(self, hour: float) -> bool:
        """Return whether a stored run started after the epoch `hour`.

        Only files valid after `hour` can hold such a run. The last one is read first, and usually
        decides.
        """
        boundary_name = get_file_name(math.floor(hour))
        for grid_directory in self._data_directory.glob("*_*"):
            names = [
                entry.name for entry in os.scandir(grid_directory) if entry.name > boundary_name
            ]
            paths = (grid_directory / name for name in sorted(names, reverse=True))
            if any(run_hour > hour for run_hour in read_run_hours(paths)):
                return True
        return False

    def has_step(self, run_hour: int, step: int) -> bool:
        """Return whether the hour `run_hour + step` is stored from that run or a newer one."""
        paths = self._data_directory.glob(f"*/{get_file_name(run_hour + step)}")
        return any(stored_run_hour >= run_hour for stored_run_hour in read_run_hours(paths))

    def delete_hours_before(self, cutoff_hour: int) -> None:
        for path in list(self._list_files()):
            if parse_file_hour(path) < cutoff_hour:
                path.unlink(missing_ok=True)

    @contextmanager
    def begin_import(self) -> Iterator[StagedImport]:
        """Stage hours, and publish them only if the block ends without an exception."""
        staging_directory = self._directory / "staging"
        self._directory.mkdir(parents=True, exist_ok=True)
        with (self._directory / "import.lock").open("w") as lock_file:
            try:
                fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
            except BlockingIOError:
                raise ImportInProgressError(
                    f"Another import into {self._directory} is in progress."
                ) from None
            # A killed import does not remove its staging directory.
            shutil.rmtree(staging_directory, ignore_errors=True)
            try:
                staged_import = StagedImport(staging_directory, self._data_directory)
                yield staged_import
                staged_import.publish()
            finally:
                shutil.rmtree(staging_directory, ignore_errors=True)

    def _list_files(self) -> Iterator[Path]:
        return self._data_directory.glob("*/*.bin")
