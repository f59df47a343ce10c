"""Reads the rows that a device does not have yet."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from creel.logbook.models import Catch, RevisionRange, Snapshot, SyncedRow, Tombstone, Waypoint
from creel.logbook.schemas import Push

PAGE_SIZE = 1000

ID_COLUMNS_BY_MODEL = {
    Catch: Catch.id,
    Snapshot: Snapshot.catch_id,
    Waypoint: Waypoint.id,
    Tombstone: Tombstone.id,
}


def is_issued_revision(session: Session, user_id: UUID, revision: int) -> bool:
    first_revision = session.scalar(
        select(RevisionRange.first_revision)
        .where(RevisionRange.user_id == user_id, RevisionRange.last_revision >= revision)
        .order_by(RevisionRange.last_revision)
        .limit(1)
    )
    return first_revision is not None and first_revision <= revision


def read_page(
    session: Session, user_id: UUID, cursor: int, last_revision: int
) -> tuple[list[SyncedRow], int]:
    """Returns the first rows after `cursor`, and the cursor that follows them.

    `last_revision` was read before the rows. A row that is written in the meantime gets a higher
    revision and is left for the next pull.
    """
    if cursor == last_revision:
        return [], cursor
    revision_queries = [
        select(model.revision)
        .where(model.user_id == user_id, model.revision.between(cursor + 1, last_revision))
        .order_by(model.revision)
        .limit(PAGE_SIZE + 1)
        for model in ID_COLUMNS_BY_MODEL
    ]
    revisions = sorted(
        revision for query in revision_queries for revision in session.scalars(query)
    )
    page_end = revisions[PAGE_SIZE - 1] if len(revisions) > PAGE_SIZE else last_revision
    rows: list[SyncedRow] = []
    for model in ID_COLUMNS_BY_MODEL:
        rows += session.scalars(
            select(model).where(
                model.user_id == user_id, model.revision.between(cursor + 1, page_end)
            )
        )
    return rows, page_end


def read_superseding_rows(
    session: Session, user_id: UUID, cursor: int, push: Push
) -> list[SyncedRow]:
    """Returns the rows that `push` left unchanged and whose revision is at most `cursor`.

    The device has skipped values of such a row, because it had an unsent change when they arrived.
    """
    ids = {catch.id for catch in push.catches}
    ids |= {waypoint.id for waypoint in push.waypoints}
    ids |= {tombstone.id for tombstone in push.tombstones}
    ids |= {snapshot.catch_id for snapshot in push.snapshots}
    if not ids:
        return []
    rows: list[SyncedRow] = []
    for model, id_column in ID_COLUMNS_BY_MODEL.items():
        stored = session.scalars(select(model).where(model.user_id == user_id, id_column.in_(ids)))
        rows += [row for row in stored if row.revision <= cursor]
    return rows
