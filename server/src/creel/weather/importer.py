"""Imports GFS runs into the store, atomically."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

import httpx
import numpy as np

from creel.weather.epoch_hours import to_epoch_hours
from creel.weather.errors import WeatherImportError
from creel.weather.fields import (
    FIELD_COUNT,
    MISSING,
    PACKED_DTYPE,
    FloatArray,
    PackedArray,
    WeatherField,
    pack_field,
)
from creel.weather.file_source import find_local_runs
from creel.weather.grib import ModelRun
from creel.weather.grid import Grid
from creel.weather.store import WeatherStore
from creel.weather.url_source import UrlSource, list_recent_run_hours, list_steps

DEFAULT_MAX_STEP = 192
HTTP_TIMEOUT_SECONDS = 60
MAX_PRECIPITATION_INTERVAL_HOURS = 6
"""A mean over a longer interval is too coarse for an hourly value, and is stored as missing."""


@dataclass(frozen=True)
class ImportOptions:
    max_step: int = DEFAULT_MAX_STEP
    run_time: datetime | None = None
    """The run to fetch from a URL; None selects the latest complete one."""
    skip_stored_runs: bool = False
    retry_delay_seconds: float = 1


def import_weather(
    store: WeatherStore,
    sources: list[str],
    options: ImportOptions,
    now: datetime,
    report_progress: Callable[[int, int], None],
) -> list[ModelRun]:
    """Import files and directories, or one URL, and return the runs imported.

    `report_progress` receives the completed and the total step count.
    """
    try:
        with (
            store.begin_import() as staged_import,
            httpx.Client(timeout=HTTP_TIMEOUT_SECONDS, follow_redirects=True) as client,
        ):
            runs = [
                run
                for run in find_runs(
                    sources, options, store.settings.weather_step_hours, now, client
                )
                if not (options.skip_stored_runs and store.has_step(run.run_hour, run.steps[-1]))
            ]
            step_count = sum(len(run.steps) for run in runs)
            completed_count = 0
            for run in runs:
                for step, grid, cells in pack_steps(run):
                    stride = store.settings.weather_grid_stride
                    staged_import.write_hour(
                        grid.subsample(stride),
                        run.run_hour + step,
                        run.run_hour,
                        cells[::stride, ::stride],
                    )
                    completed_count += 1
                    report_progress(completed_count, step_count)
    except OSError as error:
        raise WeatherImportError(str(error)) from error
    return runs


def find_runs(
    sources: list[str], options: ImportOptions, step_hours: int, now: datetime, client: httpx.Client
) -> list[ModelRun]:
    if not any(source.lower().startswith(("http://", "https://")) for source in sources):
        if options.run_time:
            raise WeatherImportError("A run can be selected only for a URL.")
        return find_local_runs([Path(source).expanduser() for source in sources], options.max_step)
    if len(sources) > 1:
        raise WeatherImportError("A URL must be the only source.")
    source = UrlSource(sources[0], client, options.retry_delay_seconds)
    steps = list_steps(options.max_step, step_hours)
    if options.run_time:
        return [source.find_run([int(to_epoch_hours(options.run_time))], steps)]
    return [source.find_run(list_recent_run_hours(int(to_epoch_hours(now))), steps)]


def pack_steps(run: ModelRun) -> Iterator[tuple[int, Grid, PackedArray]]:
    """Yield each step's packed cells, with precipitation as a rate since the previous step."""
    previous_step = 0
    previous_total: FloatArray | float = 0.0
    for step in run.steps:
        messages = run.read_step(step)
        grid = messages[0].header.grid
        cells = np.full((grid.row_count, grid.column_count, FIELD_COUNT), MISSING, PACKED_DTYPE)
        for message in messages:
            field, values = message.header.variable.field, message.values
            if field is WeatherField.PRECIPITATION_MM_PER_HOUR:
                values = compute_rate(values - previous_total, step - previous_step)
                previous_step, previous_total = step, message.values
            cells[:, :, field] = pack_field(field, values)
        yield step, grid, cells


def compute_rate(amounts_mm: FloatArray, interval_hours: int) -> FloatArray:
    if not 0 < interval_hours <= MAX_PRECIPITATION_INTERVAL_HOURS:
        return np.full_like(amounts_mm, np.nan)
    # Each run total is packed with its own precision, so a difference can be slightly negative.
    return np.maximum(amounts_mm / interval_hours, 0)
