"""Merges pushed records into the stored ones."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from creel.logbook.models import Catch, DeletableKind, Tombstone, Waypoint
from creel.logbook.records import CatchRecord, TombstoneRecord, WaypointRecord
from creel.logbook.schemas import Rejection, SyncRequest
from creel.logbook.snapshots import merge_snapshots
from creel.logbook.writer import LogbookWriter
from creel.media.service import release_photos

CLOCK_TOLERANCE = timedelta(minutes=5)

Change = CatchRecord | WaypointRecord | TombstoneRecord


class Version(NamedTuple):
    """The greater version wins: the later one, and at equal times the deletion."""

    updated_at: datetime
    is_deletion: bool


def push_records(
    writer: LogbookWriter, request: SyncRequest, max_record_count: int
) -> list[Rejection]:
    """`request` must hold valid records only."""
    latest_caught_at = writer.now + CLOCK_TOLERANCE
    rejections = [
        Rejection(
            kind="catch",
            id=str(record.id),
            code="caught_in_future",
            field="caughtAt",
            message="caughtAt is more than 5 minutes ahead of the server's clock.",
        )
        for record in request.catches
        if record.caught_at > latest_caught_at
    ]
    catches = [record for record in request.catches if record.caught_at <= latest_caught_at]

    catch_changes, catch_rejections = select_winners(
        writer, Catch, "catch", [*catches, *request.tombstones], max_record_count
    )
    release_replaced_photos(writer, catch_changes)
    write_changes(writer, Catch, "catch", catch_changes)
    waypoint_changes, waypoint_rejections = select_winners(
        writer, Waypoint, "waypoint", [*request.waypoints, *request.tombstones], max_record_count
    )
    write_changes(writer, Waypoint, "waypoint", waypoint_changes)
    snapshot_rejections = merge_snapshots(writer, request.snapshots, set(catch_changes))
    return rejections + catch_rejections + waypoint_rejections + snapshot_rejections


def read_versions(
    writer: LogbookWriter, model: type[Catch | Waypoint], kind: DeletableKind, ids: list[UUID]
) -> dict[UUID, Version]:
    if not ids:
        return {}
    rows = writer.session.execute(
        select(model.id, model.updated_at).where(model.user_id == writer.user_id, model.id.in_(ids))
    )
    versions = {row.id: Version(row.updated_at, is_deletion=False) for row in rows}
    for tombstone in writer.session.scalars(
        select(Tombstone).filter_by(user_id=writer.user_id, kind=kind).where(Tombstone.id.in_(ids))
    ):
        versions[tombstone.id] = Version(tombstone.updated_at, is_deletion=True)
    return versions


def select_winners(
    writer: LogbookWriter,
    model: type[Catch | Waypoint],
    kind: DeletableKind,
    pushed: Sequence[Change],
    max_record_count: int,
) -> tuple[dict[UUID, Change], list[Rejection]]:
    """The changes of `kind` that beat the stored version, with future times clamped.

    Each new id adds to the user's `record_count`. At `max_record_count` a new record is rejected,
    and the deletion of an unknown id is ignored.
    """
    changes = [
        item for item in pushed if not isinstance(item, TombstoneRecord) or item.kind == kind
    ]
    versions = read_versions(writer, model, kind, [change.id for change in changes])
    winners: dict[UUID, Change] = {}
    rejections = []
    for change in changes:
        version = Version(min(change.updated_at, writer.now), isinstance(change, TombstoneRecord))
        if change.id in versions:
            if version <= versions[change.id]:
                continue
        elif writer.user.record_count < max_record_count:
            writer.user.record_count += 1
        else:
            if not version.is_deletion:
                rejections.append(reject_past_limit(kind, change.id, max_record_count))
            continue
        versions[change.id] = version
        winners[change.id] = change.model_copy(update={"updated_at": version.updated_at})
    return winners, rejections


def reject_past_limit(kind: DeletableKind, record_id: UUID, max_record_count: int) -> Rejection:
    return Rejection(
        kind=kind,
        id=str(record_id),
        code="record_limit_reached",
        field=None,
        message=f"An account holds {max_record_count} catches and waypoints.",
    )


def write_changes(
    writer: LogbookWriter,
    model: type[Catch | Waypoint],
    kind: DeletableKind,
    changes: dict[UUID, Change],
) -> None:
    """Leaves exactly one of a row and a tombstone for each id."""
    if not changes:
        return
    tombstones = {key: item for key, item in changes.items() if isinstance(item, TombstoneRecord)}
    records = {key: item for key, item in changes.items() if key not in tombstones}
    writer.session.execute(
        delete(model).where(model.user_id == writer.user_id, model.id.in_(tombstones))
    )
    writer.session.execute(
        delete(Tombstone)
        .filter_by(user_id=writer.user_id, kind=kind)
        .where(Tombstone.id.in_(records))
    )
    writer.write_records(model, records.values())
    writer.write_records(Tombstone, tombstones.values())


def release_replaced_photos(writer: LogbookWriter, catch_changes: dict[UUID, Change]) -> None:
    if not catch_changes:
        return
    stored_keys = writer.session.scalars(
        select(Catch.photo_key).where(Catch.user_id == writer.user_id, Catch.id.in_(catch_changes))
    )
    new_keys = {item.photo_key for item in catch_changes.values() if isinstance(item, CatchRecord)}
    replaced_keys = {key for key in stored_keys if key is not None and key not in new_keys}
    release_photos(writer.session, writer.user_id, replaced_keys, writer.now)
