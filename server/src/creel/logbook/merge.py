"""The conflict rules for one catch or waypoint. Nothing here reads the database."""

from datetime import datetime
from typing import Any

from creel.logbook.records import Change, StoredRecord, TombstoneRecord

# What the server holds for an id: a record, its deletion, or nothing.
RecordState = StoredRecord | TombstoneRecord | None


def get_latest_time(change: Change | TombstoneRecord) -> datetime:
    if isinstance(change, TombstoneRecord):
        return change.updated_at
    return max(map(change.get_field_time, change.list_fields()), default=change.updated_at)


def merge_deletion(
    state: RecordState, tombstone: TombstoneRecord, max_time: datetime
) -> RecordState:
    """Returns `state` unless the deletion wins. A tie with an edit goes to the deletion."""
    deleted_at = min(tombstone.updated_at, max_time)
    if isinstance(state, TombstoneRecord) and deleted_at <= state.updated_at:
        return state
    if isinstance(state, StoredRecord) and deleted_at < state.updated_at:
        return state
    return TombstoneRecord(kind=tombstone.kind, id=tombstone.id, updated_at=deleted_at)


def merge_change(
    state: RecordState, change: Change, record_class: type[StoredRecord], max_time: datetime
) -> RecordState:
    """Takes each field of `change` that is later than the stored one; returns `state` if none is.

    Raises ValidationError if the result is not a valid and complete `record_class`.
    """
    if (
        isinstance(state, TombstoneRecord)
        and min(get_latest_time(change), max_time) <= state.updated_at
    ):
        return state

    values: dict[str, Any] = {"id": change.id}
    field_times: dict[str, datetime] = {}
    if isinstance(state, StoredRecord):
        values = dict(state)
        field_times = {field: state.get_field_time(field) for field in state.FIELDS}

    has_newer_field = False
    for field in change.list_fields():
        edited_at = min(change.get_field_time(field), max_time)
        if field not in field_times or edited_at > field_times[field]:
            has_newer_field = True
            field_times[field] = edited_at
            values |= {name: getattr(change, name) for name in change.FIELDS[field]}
    if isinstance(state, StoredRecord) and not has_newer_field:
        return state

    updated_at = max(field_times.values(), default=max_time)
    earlier_times = {field: time for field, time in field_times.items() if time < updated_at}
    return record_class.model_validate(
        {**values, "updated_at": updated_at, "field_updated_at": earlier_times}
    )
