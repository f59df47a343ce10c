from typing import Annotated, Any, Literal, TypeVar

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from creel.logbook.records import CatchRecord, SnapshotRecord, TombstoneRecord, WaypointRecord
from creel.schemas import ApiModel

MAX_BATCH_SIZE = 250
# Holds four full batches with every text at its limit.
MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024

RecordKind = Literal["catch", "snapshot", "waypoint"]
Item = TypeVar("Item")


class Rejection(ApiModel):
    kind: RecordKind
    id: str = Field(description="As it was sent; the `catchId` of a snapshot.")
    code: Literal["invalid_record", "caught_in_future", "record_limit_reached", "snapshot_mismatch"]
    field: str | None = Field(description="The field that broke the rule, where there is one.")
    message: str


def reject_instead_of_failing(kind: RecordKind, id_field: str = "id") -> WrapValidator:
    """Replaces an invalid record by its Rejection, so that it blocks no other record."""

    def validate_record(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
        try:
            return validate(value)
        except ValidationError as error:
            if not isinstance(value, dict) or not isinstance(value.get(id_field), str):
                raise
            problem = error.errors()[0]
            return Rejection(
                kind=kind,
                id=value[id_field].encode(errors="replace").decode(),
                code="invalid_record",
                field=str(problem["loc"][0]) if problem["loc"] else None,
                message=problem["msg"],
            )

    return WrapValidator(validate_record)


Batch = Annotated[list[Item], Field(default_factory=list, max_length=MAX_BATCH_SIZE)]


class SyncRequest(ApiModel):
    cursor: int = Field(ge=0, description="From the last response; 0 at first.")
    catches: Batch[Annotated[CatchRecord, reject_instead_of_failing("catch")]]
    snapshots: Batch[Annotated[SnapshotRecord, reject_instead_of_failing("snapshot", "catchId")]]
    waypoints: Batch[Annotated[WaypointRecord, reject_instead_of_failing("waypoint")]]
    tombstones: Batch[TombstoneRecord]


class SyncResponse(ApiModel):
    cursor: int
    has_more: bool
    catches: list[CatchRecord]
    snapshots: list[SnapshotRecord]
    waypoints: list[WaypointRecord]
    tombstones: list[TombstoneRecord]
    rejections: list[Rejection]
    missing_photo_keys: list[str] = Field(
        description="The photos of the pushed catches that the server does not have."
    )


class Subscribe(ApiModel):
    """The first message of a WebSocket."""

    token: str
