"""Merges pushed records into the stored ones."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from creel.logbook.models import Catch, DeletableKind, Snapshot, Tombstone, Waypoint
from creel.logbook.records import CatchRecord, SnapshotRecord, TombstoneRecord, WaypointRecord
from creel.logbook.schemas import Rejection, SyncRequest
from creel.logbook.writer import LogbookWriter
from creel.media.service import release_photos

CLOCK_TOLERANCE = timedelta(minutes=5)
SNAPSHOT_STATUS_RANKS = {"pending": 0, "unavailable": 1, "ok": 2}

Change = CatchRecord | WaypointRecord | TombstoneRecord


class Version(NamedTuple):
    """The greater version wins: the later one, and at equal times the deletion."""

    updated_at: datetime
    is_deletion: bool


def push_records(writer: LogbookWriter, request: SyncRequest) -> list[Rejection]:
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

    catch_changes = select_winners(writer, Catch, "catch", catches, request.tombstones)
    release_replaced_photos(writer, catch_changes)
    write_changes(writer, Catch, "catch", catch_changes)
    waypoint_changes = select_winners(
        writer, Waypoint, "waypoint", request.waypoints, request.tombstones
    )
    write_changes(writer, Waypoint, "waypoint", waypoint_changes)
    return rejections + merge_snapshots(writer, request.snapshots, set(catch_changes))


def select_winners(
    writer: LogbookWriter,
    model: type[Catch | Waypoint],
    kind: DeletableKind,
    records: Sequence[Change],
    tombstones: Sequence[TombstoneRecord],
) -> dict[UUID, Change]:
    """The changes of one kind that beat the stored version, with future times clamped."""
    changes = [*records, *(tombstone for tombstone in tombstones if tombstone.kind == kind)]
    if not changes:
        return {}
    ids = [change.id for change in changes]
    rows = writer.session.execute(
        select(model.id, model.updated_at).where(model.user_id == writer.user_id, model.id.in_(ids))
    )
    versions = {row.id: Version(row.updated_at, is_deletion=False) for row in rows}
    for tombstone in writer.session.scalars(
        select(Tombstone).filter_by(user_id=writer.user_id, kind=kind).where(Tombstone.id.in_(ids))
    ):
        versions[tombstone.id] = Version(tombstone.updated_at, is_deletion=True)

    winners: dict[UUID, Change] = {}
    for change in changes:
        version = Version(min(change.updated_at, writer.now), isinstance(change, TombstoneRecord))
        if change.id not in versions or version > versions[change.id]:
            versions[change.id] = version
            winners[change.id] = change.model_copy(update={"updated_at": version.updated_at})
    return winners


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


def merge_snapshots(
    writer: LogbookWriter, pushed: Sequence[SnapshotRecord], changed_catch_ids: set[UUID]
) -> list[Rejection]:
    """Keeps, for each catch, the most complete snapshot of its current time and position."""
    session, user_id = writer.session, writer.user_id
    catch_ids = changed_catch_ids | {snapshot.catch_id for snapshot in pushed}
    if not catch_ids:
        return []
    catch_targets = {
        tuple(row)
        for row in session.execute(
            select(Catch.id, Catch.caught_at, Catch.lat, Catch.lon).where(
                Catch.user_id == user_id, Catch.id.in_(catch_ids)
            )
        )
    }

    def matches_catch(snapshot: Snapshot | SnapshotRecord) -> bool:
        return (snapshot.catch_id, snapshot.caught_at, snapshot.lat, snapshot.lon) in catch_targets

    current: dict[UUID, SnapshotRecord] = {}
    for row in session.scalars(
        select(Snapshot).where(Snapshot.user_id == user_id, Snapshot.catch_id.in_(catch_ids))
    ):
        if matches_catch(row):
            current[row.catch_id] = SnapshotRecord.model_validate(row)
        else:
            session.delete(row)
    session.flush()

    # A snapshot is rewritten with its catch, so that a pull never delivers it before the catch.
    ids_to_write = changed_catch_ids & set(current)
    rejections = []
    for snapshot in pushed:
        stored = current.get(snapshot.catch_id)
        if not matches_catch(snapshot):
            rejections.append(reject_snapshot(snapshot))
        elif stored is None or get_status_rank(snapshot) > get_status_rank(stored):
            current[snapshot.catch_id] = snapshot
            ids_to_write.add(snapshot.catch_id)
    writer.write_records(Snapshot, [current[catch_id] for catch_id in ids_to_write])
    return rejections


def get_status_rank(snapshot: SnapshotRecord) -> int:
    return SNAPSHOT_STATUS_RANKS[snapshot.status]


def reject_snapshot(snapshot: SnapshotRecord) -> Rejection:
    return Rejection(
        kind="snapshot",
        id=str(snapshot.catch_id),
        code="snapshot_mismatch",
        field=None,
        message="The server has no catch with this catchId, caughtAt, lat and lon.",
    )
