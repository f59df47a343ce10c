"""Applies pushed changes to the stored records."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import delete, select

from creel.logbook.merge import RecordState, get_latest_time, merge_change, merge_deletion
from creel.logbook.models import (
    Catch,
    ClampedChange,
    DeletableKind,
    Tombstone,
    VersionedRow,
    Waypoint,
)
from creel.logbook.photos import update_photo_retention
from creel.logbook.records import (
    CatchChange,
    CatchRecord,
    Change,
    StoredRecord,
    TombstoneRecord,
    WaypointRecord,
)
from creel.logbook.schemas import Push, Rejection, RejectionCode, create_validation_rejection
from creel.logbook.snapshots import merge_snapshots
from creel.logbook.writer import LogbookWriter

CLOCK_TOLERANCE = timedelta(minutes=5)
TIME_RESOLUTION = timedelta(milliseconds=1)


@dataclass(frozen=True)
class RecordType:
    kind: DeletableKind
    model: type[VersionedRow]
    record_class: type[StoredRecord]


CATCH = RecordType("catch", Catch, CatchRecord)
WAYPOINT = RecordType("waypoint", Waypoint, WaypointRecord)


class RejectedChangeError(Exception):
    def __init__(self, rejection: Rejection) -> None:
        super().__init__(rejection.message)
        self.rejection = rejection


def push_records(writer: LogbookWriter, push: Push, max_record_count: int) -> list[Rejection]:
    catches = RecordMerger(writer, CATCH, max_record_count)
    catches.merge_changes(push.catches, push.tombstones)
    waypoints = RecordMerger(writer, WAYPOINT, max_record_count)
    waypoints.merge_changes(push.waypoints, push.tombstones)

    update_photo_retention(
        writer, catches.accepted_changes, catches.previous_states, catches.states
    )
    snapshot_rejections = merge_snapshots(writer, push.snapshots, catches.changed_ids)
    return catches.rejections + waypoints.rejections + snapshot_rejections


def compute_digest(change: Change | TombstoneRecord) -> str:
    return sha256(change.model_dump_json(exclude_unset=True).encode()).hexdigest()


class RecordMerger:
    """Merges one request's changes and deletions of one record type, and writes the results."""

    def __init__(
        self, writer: LogbookWriter, record_type: RecordType, max_record_count: int
    ) -> None:
        self.writer = writer
        self.record_type = record_type
        self.max_record_count = max_record_count
        self.previous_states: dict[UUID, RecordState] = {}
        self.states: dict[UUID, RecordState] = {}
        self.changed_ids: set[UUID] = set()
        self.accepted_changes: list[Change | TombstoneRecord] = []
        self.rejections: list[Rejection] = []

    def merge_changes(self, edits: Sequence[Change], tombstones: Sequence[TombstoneRecord]) -> None:
        deletions = [item for item in tombstones if item.kind == self.record_type.kind]
        changes: list[Change | TombstoneRecord] = [*edits, *deletions]
        if not changes:
            return
        self.previous_states = self.read_states([change.id for change in changes])
        self.states = dict(self.previous_states)
        for change in self.omit_clamped_retries(changes):
            try:
                self.apply_change(change)
            except RejectedChangeError as error:
                self.rejections.append(error.rejection)
        self.write_states()

    def read_states(self, ids: list[UUID]) -> dict[UUID, RecordState]:
        session, user_id, model = self.writer.session, self.writer.user_id, self.record_type.model
        states: dict[UUID, RecordState] = dict.fromkeys(ids)
        for row in session.scalars(
            select(model).where(model.user_id == user_id, model.id.in_(ids))
        ):
            states[row.id] = self.record_type.record_class.model_validate(row)
        for tombstone in session.scalars(
            select(Tombstone)
            .filter_by(user_id=user_id, kind=self.record_type.kind)
            .where(Tombstone.id.in_(ids))
        ):
            states[tombstone.id] = TombstoneRecord.model_validate(tombstone)
        return states

    def omit_clamped_retries(
        self, changes: list[Change | TombstoneRecord]
    ) -> list[Change | TombstoneRecord]:
        changes_by_digest = {compute_digest(change): change for change in changes}
        for digest in self.writer.session.scalars(
            select(ClampedChange.digest)
            .filter_by(user_id=self.writer.user_id)
            .where(ClampedChange.digest.in_(changes_by_digest))
        ):
            del changes_by_digest[digest]
        return list(changes_by_digest.values())

    def apply_change(self, change: Change | TombstoneRecord) -> None:
        state = self.states[change.id]
        is_account_full = self.writer.user.record_count >= self.max_record_count
        if state is None and is_account_full:
            if isinstance(change, TombstoneRecord):
                return
            message = f"An account holds {self.max_record_count} catches and waypoints."
            raise self.create_error(change, "record_limit_reached", message)

        # An edit that follows the stored version must be able to win within the same millisecond.
        max_time = self.writer.now
        if state is not None:
            max_time = max(max_time, state.updated_at + TIME_RESOLUTION)
        if isinstance(change, TombstoneRecord):
            merged = merge_deletion(state, change, max_time)
        else:
            merged = self.merge_edit(state, change, max_time)

        self.accepted_changes.append(change)
        if state is None:
            self.writer.user.record_count += 1
        if merged is not state:
            self.states[change.id] = merged
            self.changed_ids.add(change.id)
        if get_latest_time(change) > max_time:
            self.writer.session.add(
                ClampedChange(user_id=self.writer.user_id, digest=compute_digest(change))
            )

    def merge_edit(self, state: RecordState, change: Change, max_time: datetime) -> RecordState:
        caught_at = change.caught_at if isinstance(change, CatchChange) else None
        if caught_at is not None and caught_at > self.writer.now + CLOCK_TOLERANCE:
            message = "caughtAt is more than 5 minutes ahead of the server's clock."
            raise self.create_error(change, "caught_in_future", message, field="caughtAt")
        try:
            return merge_change(state, change, self.record_type.record_class, max_time)
        except ValidationError as error:
            is_incomplete = error.errors()[0]["type"] == "missing"
            code: RejectionCode = "record_incomplete" if is_incomplete else "invalid_record"
            raise RejectedChangeError(
                create_validation_rejection(self.record_type.kind, str(change.id), code, error)
            ) from error

    def create_error(
        self, change: Change, code: RejectionCode, message: str, field: str | None = None
    ) -> RejectedChangeError:
        kind = self.record_type.kind
        return RejectedChangeError(
            Rejection(kind=kind, id=str(change.id), code=code, field=field, message=message)
        )

    def write_states(self) -> None:
        """Leaves exactly one of a row and a tombstone for each changed id."""
        session, user_id, model = self.writer.session, self.writer.user_id, self.record_type.model
        changed = [state for key, state in self.states.items() if key in self.changed_ids]
        records = [state for state in changed if isinstance(state, StoredRecord)]
        tombstones = [state for state in changed if isinstance(state, TombstoneRecord)]
        session.execute(
            delete(model).where(
                model.user_id == user_id, model.id.in_(tombstone.id for tombstone in tombstones)
            )
        )
        session.execute(
            delete(Tombstone)
            .filter_by(user_id=user_id, kind=self.record_type.kind)
            .where(Tombstone.id.in_(record.id for record in records))
        )
        self.writer.write_records(model, records)
        self.writer.write_records(Tombstone, tombstones)
