"""The records that sync carries in both directions, with their limits."""

from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    model_validator,
)

from creel.logbook.models import DeletableKind, Privacy
from creel.media.schemas import PHOTO_KEY_PATTERN
from creel.schemas import ApiModel, Latitude, Longitude
from creel.tides.schemas import TideState
from creel.weather.schemas import PressureTrend, WeatherStatus

MIN_YEAR = 1900
MAX_YEAR = 9000


def normalize_timestamp(time: datetime) -> datetime:
    """UTC with the phone's precision of milliseconds, so that both sides compare alike."""
    if not MIN_YEAR <= time.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return time.astimezone(UTC).replace(microsecond=time.microsecond // 1000 * 1000)


def format_timestamp(time: datetime) -> str:
    """The format of JavaScript's `toISOString`, so that a timestamp returns as it was sent."""
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
# PostgreSQL cannot store the NUL character, which pasted text sometimes holds.
WITHOUT_NUL = AfterValidator(lambda text: text.replace("\0", ""))
ShortText = Annotated[str, Field(max_length=100), WITHOUT_NUL]


class Record(ApiModel):
    model_config = ConfigDict(allow_inf_nan=False)


class CatchRecord(Record):
    id: UUID
    species_id: ShortText | None
    species_text: ShortText | None
    photo_key: Annotated[str, Field(pattern=PHOTO_KEY_PATTERN)] | None
    length_cm: Annotated[float, Field(ge=0, le=500)] | None
    weight_kg: Annotated[float, Field(ge=0, le=1000)] | None
    bait: ShortText | None
    lat: Latitude
    lon: Longitude
    caught_at: Timestamp
    time_zone: str = Field(pattern=r"^[A-Za-z0-9_+/-]{1,64}$", description="An IANA zone name.")
    notes: Annotated[str, Field(max_length=2000), WITHOUT_NUL]
    privacy: Privacy
    approximate_lat: Latitude | None
    approximate_lon: Longitude | None
    updated_at: Timestamp

    @model_validator(mode="after")
    def require_species(self) -> Self:
        if not self.species_id and not (self.species_text or "").strip():
            raise ValueError("speciesId or speciesText is required")
        return self


class SnapshotRecord(Record):
    """The weather for one time and position of a catch. The phone computes the moon fields."""

    catch_id: UUID
    caught_at: Timestamp
    lat: Latitude
    lon: Longitude
    status: WeatherStatus
    temp_c: float | None
    pressure_mb: float | None
    pressure_trend: PressureTrend | None
    wind_kph: float | None
    wind_dir: Annotated[str, Field(pattern="^[NESW]{1,3}$")] | None
    cloud_pct: Annotated[int, Field(ge=0, le=100)] | None
    tide_state: TideState | None
    fetched_at: Timestamp | None


class WaypointRecord(Record):
    id: UUID
    name: str = Field(min_length=1, max_length=60, pattern=r"^[^\x00]*$")
    note: Annotated[str, Field(max_length=500), WITHOUT_NUL]
    lat: Latitude
    lon: Longitude
    created_at: Timestamp
    updated_at: Timestamp


class TombstoneRecord(Record):
    kind: DeletableKind
    id: UUID
    updated_at: Timestamp = Field(description="The time of the deletion.")
