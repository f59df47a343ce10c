from collections.abc import Collection
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from creel.auth.service import lock_user
from creel.images.decoding import decode_photo
from creel.images.errors import InvalidPhotoError
from creel.images.jpeg import is_jpeg, strip_metadata
from creel.media.errors import PhotoLimitReachedError
from creel.media.models import Photo
from creel.services import Services
from creel.settings import Settings

# How long an uploaded photo waits for its catch to be pushed.
UNREFERENCED_PHOTO_LIFETIME = timedelta(days=30)


async def store_photo(
    settings: Settings, services: Services, user_id: UUID, key: str, photo: bytes
) -> None:
    clean_photo = await run_in_threadpool(sanitize_photo, photo)
    async with services.media_store.stage_file(clean_photo) as staged_path:
        await run_in_threadpool(publish_photo, settings, services, user_id, key, staged_path)


def sanitize_photo(photo: bytes) -> bytes:
    if not is_jpeg(photo):
        raise InvalidPhotoError("photo is not a JPEG image")
    # Decoding is the only complete check for a truncated or corrupt file.
    decode_photo(photo)
    return strip_metadata(photo)


def publish_photo(
    settings: Settings, services: Services, user_id: UUID, key: str, staged_path: Path
) -> None:
    with services.session_factory.begin() as session:
        lock_user(session, user_id)
        other_photo_count = session.execute(
            select(func.count()).where(Photo.user_id == user_id, Photo.key != key)
        ).scalar_one()
        if other_photo_count >= settings.photos_per_account:
            raise PhotoLimitReachedError(f"An account holds {settings.photos_per_account} photos.")
        purge_at = services.clock.now() + UNREFERENCED_PHOTO_LIFETIME
        session.merge(Photo(user_id=user_id, key=key, purge_at=purge_at))
        # A failed insert must not leave a file that no purge job knows of.
        session.flush()
        services.media_store.publish_file(staged_path, user_id, key)


def release_photos(session: Session, user_id: UUID, keys: Collection[str], now: datetime) -> None:
    """Makes `keys` due for the purge job, which keeps those that another catch refers to."""
    session.execute(
        update(Photo).where(Photo.user_id == user_id, Photo.key.in_(keys)).values(purge_at=now)
    )


def find_missing_photo_keys(session: Session, user_id: UUID, keys: set[str]) -> list[str]:
    stored_keys = session.scalars(
        select(Photo.key).where(Photo.user_id == user_id, Photo.key.in_(keys))
    )
    return sorted(keys.difference(stored_keys))
