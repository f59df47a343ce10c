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
from creel.media.errors import PhotoExistsError, PhotoLimitReachedError
from creel.media.models import Photo
from creel.services import Services
from creel.settings import Settings
from creel.work_queue import WorkQueue

# The time after its upload at which a photo that no catch refers to is purged.
UNREFERENCED_PHOTO_LIFETIME = timedelta(days=30)
# Decoding a progressive JPEG of 25 megapixels takes up to 200 MB.
DECODING_THREAD_COUNT = 1
DECODING_QUEUE_SIZE = 64


def create_decoding_queue() -> WorkQueue:
    return WorkQueue("decoding", DECODING_THREAD_COUNT, DECODING_QUEUE_SIZE)


async def store_photo(
    settings: Settings, services: Services, queue: WorkQueue, user_id: UUID, key: str, photo: bytes
) -> None:
    with queue.acquire_slot():
        clean_photo = await queue.run(lambda: sanitize_photo(photo))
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
        path = services.media_store.get_user_path(user_id, key)
        if path.exists() and path.read_bytes() != staged_path.read_bytes():
            raise PhotoExistsError("key already holds a different photo.")
        other_photo_count = session.execute(
            select(func.count()).where(Photo.user_id == user_id, Photo.key != key)
        ).scalar_one()
        if other_photo_count >= settings.photos_per_account:
            raise PhotoLimitReachedError(f"An account holds {settings.photos_per_account} photos.")
        purge_at = services.clock.now() + UNREFERENCED_PHOTO_LIFETIME
        session.merge(Photo(user_id=user_id, key=key, purge_at=purge_at))
        # A failed insert must not leave a file without a row, which no job would purge.
        session.flush()
        services.media_store.publish_file(staged_path, user_id, key)


def release_photos(
    session: Session, user_id: UUID, keys: Collection[str], purge_at: datetime
) -> None:
    """From `purge_at`, the purge job deletes those of `keys` that no catch refers to."""
    session.execute(
        update(Photo).where(Photo.user_id == user_id, Photo.key.in_(keys)).values(purge_at=purge_at)
    )
