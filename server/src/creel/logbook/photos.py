"""Decides how long the server keeps a photo that its catch no longer has."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from creel.logbook.merge import RecordState
from creel.logbook.models import Catch, LostPhoto
from creel.logbook.records import CatchChange, CatchRecord, Change, Deletion, TombstoneRecord
from creel.logbook.writer import LogbookWriter
from creel.media.models import Photo
from creel.media.service import release_photos

LOST_PHOTO_LIFETIME = timedelta(days=30)


def get_photo_key(state: RecordState) -> str | None:
    return state.photo_key if isinstance(state, CatchRecord) else None


def update_photo_retention(
    writer: LogbookWriter,
    changes: Sequence[Change | TombstoneRecord],
    previous_states: Mapping[UUID, RecordState],
    states: Mapping[UUID, RecordState],
) -> None:
    """Keeps the photos that lost a conflict, and releases those that the angler discarded."""
    if not states:
        return
    session, user_id = writer.session, writer.user_id
    edits = [change for change in changes if isinstance(change, CatchChange)]
    winning_deletions = {
        change.id: change
        for change in changes
        if isinstance(change, Deletion) and isinstance(states[change.id], TombstoneRecord)
    }
    previous_keys = {key for state in previous_states.values() if (key := get_photo_key(state))}
    current_keys = {key for state in states.values() if (key := get_photo_key(state))}
    discarded_keys = list_discarded_lost_keys(writer, winning_deletions, previous_states)
    ended_keys = session.scalars(
        delete(LostPhoto)
        .filter_by(user_id=user_id)
        .where(LostPhoto.photo_key.in_(current_keys.union(discarded_keys)))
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
        for change in edits
        for key in find_lost_keys(
            change, previous_states[change.id], states[change.id], uploaded_keys
        )
    }
    for catch_id, deletion in winning_deletions.items():
        previous_key = get_photo_key(previous_states[catch_id])
        if previous_key is not None and not deletion.has_seen_photo(previous_key):
            catch_ids_by_lost_key[previous_key] = catch_id
    keep_lost_photos(writer, catch_ids_by_lost_key)


def list_discarded_lost_keys(
    writer: LogbookWriter,
    deletions: Mapping[UUID, Deletion],
    previous_states: Mapping[UUID, RecordState],
) -> list[str]:
    """Returns the lost photos that the sender knew of when it deleted their catch."""
    # A repeated deletion without `seen_photo_keys` must not discard what lost to the first one.
    catch_ids = [
        catch_id
        for catch_id, deletion in deletions.items()
        if deletion.seen_photo_keys or isinstance(previous_states[catch_id], CatchRecord)
    ]
    if not catch_ids:
        return []
    lost_photos = writer.session.scalars(
        select(LostPhoto).filter_by(user_id=writer.user_id).where(LostPhoto.catch_id.in_(catch_ids))
    )
    return [
        photo.photo_key
        for photo in lost_photos
        if deletions[photo.catch_id].has_seen_photo(photo.photo_key)
    ]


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
