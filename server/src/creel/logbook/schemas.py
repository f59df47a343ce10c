from dataclasses import dataclass
from typing import Annotated, Any, Literal, TypeVar

from pydantic import Field, PlainValidator, ValidationError
from pydantic.alias_generators import to_camel

from creel.logbook.records import (
    CatchChange,
    CatchRecord,
    Deletion,
    LostPhotoRecord,
    Record,
    SnapshotRecord,
    Timestamp,
    TombstoneRecord,
    WaypointChange,
    WaypointRecord,
)
from creel.schemas import ApiModel

MAX_BATCH_SIZE = 250
# Holds four full batches with every text at its limit.
MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024

RecordKind = Literal["catch", "snapshot", "waypoint"]
RejectionCode = Literal[
    "invalid_record",
    "record_incomplete",
    "caught_in_future",
    "record_limit_reached",
    "snapshot_mismatch",
]
Item = TypeVar("Item")


class Rejection(ApiModel):
    kind: RecordKind
    id: str = Field(description="As it was sent; the `catchId` of a snapshot.")
    code: RejectionCode
    field: str | None = Field(description="The field that broke the rule, where there is one.")
    message: str


def create_validation_rejection(
    kind: RecordKind, record_id: str, code: RejectionCode, error: ValidationError
) -> Rejection:
    problem = error.errors()[0]
    return Rejection(
        kind=kind,
        # JSON can hold a lone surrogate, which cannot be encoded in the response.
        id=record_id.encode(errors="replace").decode(),
        code=code,
        field=to_camel(str(problem["loc"][0])) if problem["loc"] else None,
        message=problem["msg"],
    )


def create_rejection_validator(
    model: type[Record], kind: RecordKind, id_key: str = "id"
) -> PlainValidator:
    """Parses an item to `model`, or to its Rejection, so that it blocks no other item."""

    def parse_item(value: Any) -> Record | Rejection:
        try:
            return model.model_validate(value)
        except ValidationError as error:
            if not isinstance(value, dict) or not isinstance(value.get(id_key), str):
                raise
            return create_validation_rejection(kind, value[id_key], "invalid_record", error)

    return PlainValidator(parse_item, json_schema_input_type=model)


Batch = Annotated[list[Item], Field(default_factory=list, max_length=MAX_BATCH_SIZE)]
CatchItem = Annotated[CatchChange | Rejection, create_rejection_validator(CatchChange, "catch")]
SnapshotItem = Annotated[
    SnapshotRecord | Rejection, create_rejection_validator(SnapshotRecord, "snapshot", "catchId")
]
WaypointItem = Annotated[
    WaypointChange | Rejection, create_rejection_validator(WaypointChange, "waypoint")
]


@dataclass(frozen=True)
class Push:
    """The valid items of a request."""

    catches: list[CatchChange]
    snapshots: list[SnapshotRecord]
    waypoints: list[WaypointChange]
    tombstones: list[Deletion]

    def is_empty(self) -> bool:
        return not (self.catches or self.snapshots or self.waypoints or self.tombstones)


class SyncRequest(ApiModel):
    cursor: int = Field(ge=0, description="From the last response; 0 at first.")
    catches: Batch[CatchItem]
    snapshots: Batch[SnapshotItem]
    waypoints: Batch[WaypointItem]
    tombstones: Batch[Deletion]

    def get_push(self) -> Push:
        return Push(
            catches=[item for item in self.catches if isinstance(item, CatchChange)],
            snapshots=[item for item in self.snapshots if isinstance(item, SnapshotRecord)],
            waypoints=[item for item in self.waypoints if isinstance(item, WaypointChange)],
            tombstones=self.tombstones,
        )

    def list_rejections(self) -> list[Rejection]:
        items = [*self.catches, *self.snapshots, *self.waypoints]
        return [item for item in items if isinstance(item, Rejection)]


class SyncResponse(ApiModel):
    cursor: int
    has_more: bool
    server_time: Timestamp = Field(description="For the phone to measure the error of its clock.")
    catches: list[CatchRecord]
    snapshots: list[SnapshotRecord]
    waypoints: list[WaypointRecord]
    tombstones: list[TombstoneRecord]
    rejections: list[Rejection]
    missing_photo_keys: list[str] = Field(
        description="Every photo of the account that has not been uploaded."
    )
    lost_photos: list[LostPhotoRecord] = Field(
        description="Every photo of the account that lost a conflict in the last 30 days."
    )


class Subscribe(ApiModel):
    """The first message of a WebSocket."""

    token: str
