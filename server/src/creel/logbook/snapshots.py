"""Merges snapshots, which are ranked by status and have no `updated_at`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from creel.logbook.models import Catch, Snapshot
from creel.logbook.records import SnapshotRecord
from creel.logbook.schemas import Rejection
from creel.logbook.writer import LogbookWriter

SNAPSHOT_STATUS_RANKS = {"pending": 0, "unavailable": 1, "ok": 2}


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
