"""Merges snapshots, which are ranked by completeness and have no `updated_at`."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from creel.logbook.models import Catch, Snapshot
from creel.logbook.records import SnapshotRecord
from creel.logbook.schemas import Rejection
from creel.logbook.writer import LogbookWriter

STATUS_RANKS = {"pending": 0, "unavailable": 1, "ok": 2}
FRESHNESS_RANKS = {"all": 0, "tide": 1, None: 2}
KM_PER_DEGREE = 111.195
SMALL_EDIT_DISTANCE_KM = 5
SMALL_EDIT_DURATION = timedelta(minutes=30)


class SnapshotKey(NamedTuple):
    """The time and position that a snapshot is for."""

    caught_at: datetime
    lat: float
    lon: float


def get_snapshot_key(snapshot: SnapshotRecord) -> SnapshotKey:
    return SnapshotKey(snapshot.caught_at, snapshot.lat, snapshot.lon)


def get_rank(snapshot: SnapshotRecord) -> tuple[int, int]:
    return STATUS_RANKS[snapshot.status], FRESHNESS_RANKS[snapshot.stale_values]


def is_small_edit(before: SnapshotKey, after: SnapshotKey) -> bool:
    # The equirectangular approximation is accurate at this distance.
    north_degrees = after.lat - before.lat
    east_degrees = math.remainder(after.lon - before.lon, 360) * math.cos(math.radians(after.lat))
    return (
        abs(after.caught_at - before.caught_at) <= SMALL_EDIT_DURATION
        and math.hypot(north_degrees, east_degrees) * KM_PER_DEGREE <= SMALL_EDIT_DISTANCE_KM
    )


def adapt_snapshot(snapshot: SnapshotRecord, key: SnapshotKey) -> SnapshotRecord | None:
    """Returns what remains of `snapshot` when its catch has the time and position `key`."""
    if get_snapshot_key(snapshot) == key:
        return snapshot
    if snapshot.status == "ok" and is_small_edit(get_snapshot_key(snapshot), key):
        return snapshot.model_copy(update={**key._asdict(), "stale_values": "all"})
    return None


def merge_snapshots(
    writer: LogbookWriter, pushed: Sequence[SnapshotRecord], changed_catch_ids: set[UUID]
) -> list[Rejection]:
    """Keeps, for each catch, the most complete snapshot of its current time and position."""
    session, user_id = writer.session, writer.user_id
    catch_ids = changed_catch_ids | {snapshot.catch_id for snapshot in pushed}
    if not catch_ids:
        return []
    keys_by_catch_id = {
        row.id: SnapshotKey(row.caught_at, row.lat, row.lon)
        for row in session.execute(
            select(Catch.id, Catch.caught_at, Catch.lat, Catch.lon).where(
                Catch.user_id == user_id, Catch.id.in_(catch_ids)
            )
        )
    }

    current: dict[UUID, SnapshotRecord] = {}
    for row in session.scalars(
        select(Snapshot).where(Snapshot.user_id == user_id, Snapshot.catch_id.in_(catch_ids))
    ):
        key = keys_by_catch_id[row.catch_id]
        if adapted := adapt_snapshot(SnapshotRecord.model_validate(row), key):
            current[row.catch_id] = adapted
        else:
            session.delete(row)
    session.flush()

    # A snapshot is rewritten with its catch, so that a pull never delivers it before the catch.
    ids_to_write = changed_catch_ids & set(current)
    rejections = []
    for snapshot in pushed:
        stored = current.get(snapshot.catch_id)
        if get_snapshot_key(snapshot) != keys_by_catch_id.get(snapshot.catch_id):
            rejections.append(create_mismatch_rejection(snapshot))
        elif stored is None or get_rank(snapshot) > get_rank(stored):
            current[snapshot.catch_id] = snapshot
            ids_to_write.add(snapshot.catch_id)
    writer.write_records(Snapshot, [current[catch_id] for catch_id in ids_to_write])
    return rejections


def create_mismatch_rejection(snapshot: SnapshotRecord) -> Rejection:
    return Rejection(
        kind="snapshot",
        id=str(snapshot.catch_id),
        code="snapshot_mismatch",
        field=None,
        message="The server has no catch with this catchId, caughtAt, lat and lon.",
    )
