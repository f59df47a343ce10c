"""Decides how long the server keeps a photo that its catch no longer has."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from creel.logbook.merge import RecordState
from creel.logbook.models import Catch, LostPhoto
from creel.logbook.records import CatchChange, CatchRecord, TombstoneRecord
from creel.logbook.writer import LogbookWriter
from creel.media.models import Photo
from creel.media.service import release_photos

LOST_PHOTO_LIFETIME = timedelta(days=30)


def get_photo_key(state: RecordState) -> str | None:
    return state.photo_key if isinstance(state, CatchRecord) else None


def update_photo_retention(
    writer: LogbookWriter,
    changes: Sequence[CatchChange],
    previous_states: Mapping[UUID, RecordState],
    states: Mapping[UUID, RecordState],
) -> None:
    """Keeps the photos that lost a conflict, and releases those that the angler discarded."""
    if not states:
        return
    session, user_id = writer.session, writer.user_id
    deleted_ids = [
        catch_id
        for catch_id, state in states.items()
        if isinstance(state, TombstoneRecord) and isinstance(previous_states[catch_id], CatchRecord)
    ]
    previous_keys = {key for state in previous_states.values() if (key := get_photo_key(state))}
    current_keys = {key for state in states.values() if (key := get_photo_key(state))}
    ended_keys = session.scalars(
        delete(LostPhoto)
        .filter_by(user_id=user_id)
        .where(or_(LostPhoto.catch_id.in_(deleted_ids), LostPhoto.photo_key.in_(current_keys)))
        .returning(LostPhoto.photo_key)
    ).all()
    release_photos(session, user_id, previous_keys.union(ended_keys) - current_keys, writer.now)

    uploaded_keys = set(
        session.scalars(
            select(Photo.key).where(Photo.user_id == user_id, Photo.key.in_(previous_keys))
        )
    )
    catch_ids_by_lost_key = {
        key: change.id
        for change in changes
        for key in find_lost_keys(
            change, previous_states[change.id], states[change.id], uploaded_keys
        )
    }
    keep_lost_photos(writer, catch_ids_by_lost_key)


def find_lost_keys(
    change: CatchChange, previous_state: RecordState, state: RecordState, uploaded_keys: set[str]
) -> list[str]:
    """Returns the pushed photo if it lost, or the stored one if it was replaced unseen."""
    if "photoKey" not in change.list_fields():
        return []
    lost_keys = []
    if change.photo_key != change.base_photo_key:
        lost_keys.append(change.photo_key)
    previous_key = get_photo_key(previous_state)
    if previous_key != change.base_photo_key or previous_key not in uploaded_keys:
        lost_keys.append(previous_key)
    return [key for key in lost_keys if key is not None and key != get_photo_key(state)]


def keep_lost_photos(writer: LogbookWriter, catch_ids_by_key: dict[str, UUID]) -> None:
    if not catch_ids_by_key:
        return
    expires_at = writer.now + LOST_PHOTO_LIFETIME
    rows = [
        {
            "user_id": writer.user_id,
            "photo_key": key,
            "catch_id": catch_id,
            "expires_at": expires_at,
        }
        for key, catch_id in catch_ids_by_key.items()
    ]
    writer.session.execute(insert(LostPhoto).values(rows).on_conflict_do_nothing())
    release_photos(writer.session, writer.user_id, catch_ids_by_key.keys(), expires_at)


def list_lost_photos(session: Session, user_id: UUID, now: datetime) -> Sequence[LostPhoto]:
    return session.scalars(
        select(LostPhoto)
        .where(LostPhoto.user_id == user_id, LostPhoto.expires_at > now)
        .order_by(LostPhoto.photo_key)
    ).all()


def list_missing_photo_keys(session: Session, user_id: UUID) -> list[str]:
    """Covers the whole account, since a restore from a backup can lose any upload."""
    referenced_keys = union(
        select(Catch.photo_key).where(Catch.user_id == user_id, Catch.photo_key.is_not(None)),
        select(LostPhoto.photo_key).filter_by(user_id=user_id),
    ).subquery()
    uploaded_keys = select(Photo.key).filter_by(user_id=user_id)
    return sorted(session.scalars(select(referenced_keys).except_(uploaded_keys)))
