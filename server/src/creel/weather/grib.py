"""Selects and decodes the GFS messages that Creel uses."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path

import eccodes
import numpy as np

from creel.weather.epoch_hours import to_epoch_hours
from creel.weather.errors import WeatherImportError
from creel.weather.fields import FloatArray, WeatherField
from creel.weather.grid import Grid


@dataclass(frozen=True)
class GfsVariable:
    field: WeatherField
    short_name: str
    level_types: tuple[str, ...]
    index_name: str
    """Variable and level as NOAA's `.idx` files spell them."""
    valid_range: tuple[float, float]
    """In the field's unit. A value outside it means that the message is corrupt."""
    step_type: str = "instant"
    scale: float = 1
    offset: float = 0


GFS_VARIABLES = (
    GfsVariable(
        WeatherField.TEMPERATURE_C,
        short_name="2t",
        level_types=("heightAboveGround",),
        index_name="TMP:2 m above ground",
        valid_range=(-110, 70),
        offset=-273.15,
    ),
    GfsVariable(
        WeatherField.WIND_U_MPS,
        short_name="10u",
        level_types=("heightAboveGround",),
        index_name="UGRD:10 m above ground",
        valid_range=(-150, 150),
    ),
    GfsVariable(
        WeatherField.WIND_V_MPS,
        short_name="10v",
        level_types=("heightAboveGround",),
        index_name="VGRD:10 m above ground",
        valid_range=(-150, 150),
    ),
    GfsVariable(
        WeatherField.GUST_MPS,
        short_name="gust",
        level_types=("surface",),
        index_name="GUST:surface",
        valid_range=(-1, 200),
    ),
    GfsVariable(
        WeatherField.PRESSURE_MB,
        short_name="prmsl",
        level_types=("meanSea",),
        index_name="PRMSL:mean sea level",
        valid_range=(800, 1150),
        scale=0.01,
    ),
    GfsVariable(
        WeatherField.CLOUD_PCT,
        short_name="tcc",
        level_types=("atmosphere", "atmosphereSingleLayer"),
        index_name="TCDC:entire atmosphere",
        valid_range=(-1, 101),
    ),
    # Decoded as the total in mm since the start of the run; the importer derives the rate.
    GfsVariable(
        WeatherField.PRECIPITATION_MM_PER_HOUR,
        short_name="tp",
        level_types=("surface",),
        step_type="accum",
        index_name="APCP:surface",
        valid_range=(-1, 10_000),
    ),
)
VARIABLES_BY_SELECTOR = {
    (variable.short_name, level_type, variable.step_type): variable
    for variable in GFS_VARIABLES
    for level_type in variable.level_types
}


@dataclass(frozen=True)
class MessageHeader:
    variable: GfsVariable
    run_hour: int
    step: int
    grid: Grid


@dataclass(frozen=True)
class Message:
    header: MessageHeader
    values: FloatArray
    """Indexed [row, column] of the header's grid, in the field's unit; NaN where missing."""


@dataclass(frozen=True)
class ModelRun:
    """The forecast steps that a source offers for one run, all on one grid."""

    run_hour: int
    steps: list[int]
    """Ascending hours since `run_hour`."""
    read_step: Callable[[int], list[Message]]


@contextmanager
def report_corruption(origin: str | Path) -> Iterator[None]:
    """Turn decoding errors into a WeatherImportError that names the file or URL."""
    try:
        yield
    except (eccodes.CodesInternalError, ValueError) as error:
        raise WeatherImportError(f"{origin} is not valid GFS GRIB2 data: {error}") from error


def scan_file(path: Path) -> Iterator[tuple[MessageHeader, range]]:
    """Yield the header and byte range of each message that Creel uses."""
    position = 0
    with path.open("rb") as file, report_corruption(path):
        while (handle := eccodes.codes_grib_new_from_file(file)) is not None:
            try:
                length = eccodes.codes_get_long(handle, "totalLength")
                header = read_header(handle)
            finally:
                eccodes.codes_release(handle)
            if header:
                yield header, range(position, position + length)
            position += length
        # ecCodes silently skips bytes that do not start a message.
        stray_byte_count = path.stat().st_size - position
        if stray_byte_count:
            raise ValueError(f"{stray_byte_count} bytes belong to no message")


def decode_message(content: bytes, origin: str | Path) -> Message:
    with report_corruption(origin):
        if not (content.startswith(b"GRIB") and content.endswith(b"7777")):
            raise ValueError("the byte range does not hold a whole message")
        handle = eccodes.codes_new_from_message(content)
        try:
            header = read_header(handle)
            if header is None:
                raise ValueError("the message holds an unexpected variable")
            return Message(header, read_values(handle, header))
        finally:
            eccodes.codes_release(handle)


def read_header(handle: int) -> MessageHeader | None:
    """Return None for a message that Creel does not use."""
    short_name, level_type, step_type = (
        eccodes.codes_get_string(handle, key) for key in ("shortName", "typeOfLevel", "stepType")
    )
    variable = VARIABLES_BY_SELECTOR.get((short_name, level_type, step_type))
    if variable is None:
        return None
    eccodes.codes_set(handle, "stepUnits", "h")
    is_bucket = step_type == "accum" and eccodes.codes_get_long(handle, "startStep") != 0
    if is_bucket:
        return None
    year, month, day, hour = (
        eccodes.codes_get_long(handle, key) for key in ("year", "month", "day", "hour")
    )
    return MessageHeader(
        variable,
        run_hour=int(to_epoch_hours(datetime(year, month, day, hour, tzinfo=UTC))),
        step=eccodes.codes_get_long(handle, "endStep"),
        grid=read_grid(handle),
    )


def read_grid(handle: int) -> Grid:
    grid_type = eccodes.codes_get_string(handle, "gridType")
    if grid_type != "regular_ll":
        raise ValueError(f"gridType is {grid_type}; expected regular_ll")
    scanning_mode = eccodes.codes_get_long(handle, "scanningMode")
    if scanning_mode not in (0, 64):
        raise ValueError(f"scanningMode is {scanning_mode}; expected 0 or 64")
    return Grid(
        row_count=eccodes.codes_get_long(handle, "Nj"),
        column_count=eccodes.codes_get_long(handle, "Ni"),
        south=min(
            eccodes.codes_get_double(handle, "latitudeOfFirstGridPointInDegrees"),
            eccodes.codes_get_double(handle, "latitudeOfLastGridPointInDegrees"),
        ),
        west=eccodes.codes_get_double(handle, "longitudeOfFirstGridPointInDegrees"),
        latitude_step=eccodes.codes_get_double(handle, "jDirectionIncrementInDegrees"),
        longitude_step=eccodes.codes_get_double(handle, "iDirectionIncrementInDegrees"),
    )


def read_values(handle: int, header: MessageHeader) -> FloatArray:
    variable, grid = header.variable, header.grid
    missing_marker = 1e30
    eccodes.codes_set(handle, "missingValue", missing_marker)
    raw_values = eccodes.codes_get_values(handle).reshape(grid.row_count, grid.column_count)
    values = np.where(
        raw_values == missing_marker, np.nan, raw_values * variable.scale + variable.offset
    )
    minimum, maximum = variable.valid_range
    if ((values < minimum) | (values > maximum)).any():
        raise ValueError(
            f"{variable.index_name} at step {header.step} is outside {minimum} to {maximum}"
        )
    return values if eccodes.codes_get_long(handle, "jScansPositively") else values[::-1]
