"""The records that a pull returns, the changes that a push carries, and their limits."""

from datetime import UTC, datetime
from typing import Annotated, ClassVar, Self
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

from creel.logbook.models import DeletableKind, Disposition, Privacy, StaleValues
from creel.media.schemas import PHOTO_KEY_PATTERN
from creel.schemas import ApiModel, Latitude, Longitude
from creel.tides.schemas import TideState
from creel.weather.schemas import PressureTrend, WeatherStatus

MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 12, 31, 23, 59, 59, 999_000, tzinfo=UTC)
# The app's label for a catch without a species. It is not a species name.
UNIDENTIFIED_LABEL = "Unidentified fish"

# The attributes of each field. A field is the unit that one edit replaces.
FieldAttributes = dict[str, tuple[str, ...]]

CATCH_FIELDS: FieldAttributes = {
    "species": ("species_id", "species_text"),
    "photoKey": ("photo_key",),
    "lengthCm": ("length_cm",),
    "weightKg": ("weight_kg",),
    "bait": ("bait",),
    "position": ("lat", "lon", "time_zone", "approximate_lat", "approximate_lon"),
    "caughtAt": ("caught_at",),
    "notes": ("notes",),
    "privacy": ("privacy",),
    "disposition": ("disposition",),
}
WAYPOINT_FIELDS: FieldAttributes = {
    "name": ("name",),
    "note": ("note",),
    "position": ("lat", "lon"),
    "createdAt": ("created_at",),
}


def normalize_timestamp(time: datetime) -> datetime:
    """Converts to UTC with the phone's precision of milliseconds."""
    if not MIN_TIMESTAMP <= time <= MAX_TIMESTAMP:
        raise ValueError(f"year in UTC must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year}")
    utc_time = time.astimezone(UTC)
    return utc_time.replace(microsecond=utc_time.microsecond // 1000 * 1000)


def format_timestamp(time: datetime) -> str:
    """Uses the format of JavaScript's `toISOString`, so that a timestamp returns unchanged."""
    return time.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def remove_nul_characters(text: str) -> str:
    """PostgreSQL cannot store the NUL character, which pasted text sometimes contains."""
    return text.replace("\0", "")


def normalize_species_text(text: str | None) -> str | None:
    return None if text is None or text.strip() in ("", UNIDENTIFIED_LABEL) else text


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
FieldTimes = Annotated[
    dict[str, Timestamp],
    Field(description="The time of each field whose last edit was not at `updatedAt`."),
]
ShortText = Annotated[str, Field(max_length=100), AfterValidator(remove_nul_characters)]
SpeciesText = Annotated[ShortText | None, AfterValidator(normalize_species_text)]
PhotoKey = Annotated[str, Field(pattern=PHOTO_KEY_PATTERN)]
LengthCm = Annotated[float, Field(ge=0, le=500)]
WeightKg = Annotated[float, Field(ge=0, le=1000)]
TimeZoneName = Annotated[
    str, Field(pattern=r"^[A-Za-z0-9_+/-]{1,64}$", description="An IANA zone name.")
]
CatchNotes = Annotated[str, Field(max_length=2000), AfterValidator(remove_nul_characters)]
WaypointName = Annotated[str, Field(min_length=1, max_length=60, pattern=r"^[^\x00]*$")]
WaypointNote = Annotated[str, Field(max_length=500), AfterValidator(remove_nul_characters)]


class Record(ApiModel):
    model_config = ConfigDict(allow_inf_nan=False)


class VersionedRecord(Record):
    """A catch or waypoint, each of whose fields has the time of its last edit."""

    FIELDS: ClassVar[FieldAttributes]

    id: UUID
    updated_at: Timestamp
    field_updated_at: FieldTimes = Field(default_factory=dict)

    def get_field_time(self, field: str) -> datetime:
        return self.field_updated_at.get(field, self.updated_at)


class Change(VersionedRecord):
    """Some fields of a record. `model_fields_set` distinguishes an omitted value from null."""

    def list_fields(self) -> list[str]:
        return [
            field
            for field, attributes in self.FIELDS.items()
            if self.model_fields_set.intersection(attributes)
        ]

    @model_validator(mode="after")
    def require_complete_fields(self) -> Self:
        for field in self.list_fields():
            if not self.model_fields_set.issuperset(self.FIELDS[field]):
                raise ValueError(f"the values of {field} must be sent together")
        return self


class StoredRecord(VersionedRecord):
    """All fields of a record."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class CatchRecord(StoredRecord):
    FIELDS = CATCH_FIELDS

    species_id: ShortText | None
    species_text: SpeciesText = Field(
        description="A typed name, or another name of `speciesId`. Both null: unidentified."
    )
    photo_key: PhotoKey | None
    length_cm: LengthCm | None
    weight_kg: WeightKg | None
    bait: ShortText | None
    lat: Latitude
    lon: Longitude
    caught_at: Timestamp
    time_zone: TimeZoneName
    notes: CatchNotes
    privacy: Privacy
    approximate_lat: Latitude | None
    approximate_lon: Longitude | None
    disposition: Disposition | None = None


class CatchChange(Change):
    """Changed fields of a catch. The merged result must be a valid CatchRecord."""

    FIELDS = CATCH_FIELDS

    species_id: ShortText | None = None
    species_text: SpeciesText = None
    photo_key: PhotoKey | None = None
    length_cm: LengthCm | None = None
    weight_kg: WeightKg | None = None
    bait: ShortText | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    caught_at: Timestamp | None = None
    time_zone: TimeZoneName | None = None
    notes: CatchNotes | None = None
    privacy: Privacy | None = None
    approximate_lat: Latitude | None = None
    approximate_lon: Longitude | None = None
    disposition: Disposition | None = None
    base_photo_key: PhotoKey | None = Field(
        default=None, description="The `photoKey` that the sender last pulled for this catch."
    )


class WaypointRecord(StoredRecord):
    FIELDS = WAYPOINT_FIELDS

    name: WaypointName
    note: WaypointNote
    lat: Latitude
    lon: Longitude
    created_at: Timestamp


class WaypointChange(Change):
    """Changed fields of a waypoint. The merged result must be a valid WaypointRecord."""

    FIELDS = WAYPOINT_FIELDS

    name: WaypointName | None = None
    note: WaypointNote | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    created_at: Timestamp | None = None


class TombstoneRecord(Record):
    kind: DeletableKind
    id: UUID
    updated_at: Timestamp = Field(description="The time of the deletion.")


class Deletion(TombstoneRecord):
    """A pushed tombstone. The server does not store `seenPhotoKeys`."""

    seen_photo_keys: list[str] | None = Field(
        default=None,
        description=(
            "The photos of the catch that the sender knew of. Any other is kept as a lost photo."
            " Omitted or null: the sender knew of all."
        ),
    )

    def has_seen_photo(self, photo_key: str) -> bool:
        return self.seen_photo_keys is None or photo_key in self.seen_photo_keys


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
    stale_values: StaleValues | None = Field(
        default=None,
        description="The values to compute again: `all` after a small edit, or only the `tide`.",
    )


class LostPhotoRecord(Record):
    """A photo that lost a conflict. Setting a catch's `photoKey` to it recovers it."""

    photo_key: PhotoKey
    catch_id: UUID
    expires_at: Timestamp
