from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from creel.auth.models import User
from creel.logbook.models import RevisionRange, SyncedRow
from creel.logbook.records import Record, normalize_timestamp
from creel.notifications import notify_devices


def upsert_rows(session: Session, model: type[SyncedRow], rows: list[dict[str, Any]]) -> None:
    """Sends `rows` as one JSON parameter. A statement a row triples PostgreSQL's CPU time."""
    column_names = model.__table__.columns.keys()
    source = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"), cast(literal(to_json(rows).decode()), JSON)
    ).table_valued(*column_names)
    statement = insert(model).from_select(column_names, select(source))
    session.execute(
        statement.on_conflict_do_update(
            index_elements=model.__table__.primary_key, set_=dict(statement.excluded)
        )
    )


class LogbookWriter:
    """Writes the rows of a locked user, each with the next revision.

    The lock makes revisions commit in ascending order, so a cursor cannot skip one.
    """

    def __init__(self, session: Session, user: User, now: datetime) -> None:
        self.session = session
        self.user = user
        self.now = normalize_timestamp(now)

    @property
    def user_id(self) -> UUID:
        return self.user.id

    def write_records(self, model: type[SyncedRow], records: Collection[Record]) -> None:
        if not records:
            return
        # A revision is at least the time in microseconds, so that the revisions which a restore
        # from a backup has lost are never issued again.
        first_revision = max(self.user.sync_revision + 1, int(self.now.timestamp() * 1_000_000))
        rows: list[dict[str, Any]] = [
            {**record.model_dump(), "user_id": self.user_id, "revision": revision}
            for revision, record in enumerate(records, first_revision)
        ]
        upsert_rows(self.session, model, rows)
        self.user.sync_revision = rows[-1]["revision"]
        self.session.add(
            RevisionRange(
                user_id=self.user_id,
                first_revision=first_revision,
                last_revision=self.user.sync_revision,
            )
        )
        notify_devices(self.session, self.user_id)
