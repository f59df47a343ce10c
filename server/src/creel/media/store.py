"""Files under MEDIA_DIRECTORY: `<user_id>/<key>`, `videos/<name>` and `staging/<random>`."""

import logging
import os
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.concurrency import run_in_threadpool

from creel.errors import StorageUnavailableError

logger = logging.getLogger(__name__)


@contextmanager
def convert_write_errors() -> Iterator[None]:
    """Raises StorageUnavailableError for a full, read-only or missing file system."""
    try:
        yield
    except OSError as error:
        logger.error("Cannot write to MEDIA_DIRECTORY: %s", error.strerror)
        raise StorageUnavailableError(
            f"The photo cannot be stored: {error.strerror}.", retry_after_seconds=60
        ) from error


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
        await file.flush()
        await run_in_threadpool(os.fsync, file.fileno())


class MediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.staging_directory = directory / "staging"

    def get_user_path(self, user_id: UUID, key: str) -> Path:
        return self.directory / str(user_id) / key

    def get_video_path(self, name: str) -> Path:
        return self.directory / "videos" / name

    @asynccontextmanager
    async def stage_file(self, content: bytes) -> AsyncIterator[Path]:
        """Yields a complete file on disk, which is deleted unless `publish_file` takes it."""
        path = self.staging_directory / uuid4().hex
        try:
            with convert_write_errors():
                await write_file(path, content)
            yield path
        finally:
            # `purge_staged_files` deletes a file that cannot be removed here.
            with suppress(OSError):
                await aiofiles.os.remove(path)

    def publish_file(self, staged_path: Path, user_id: UUID, key: str) -> None:
        """An atomic rename: a reader sees the whole file or none."""
        path = self.get_user_path(user_id, key)
        with convert_write_errors():
            path.parent.mkdir(parents=True, exist_ok=True)
            staged_path.replace(path)

    def delete_file(self, user_id: UUID, key: str) -> None:
        self.get_user_path(user_id, key).unlink(missing_ok=True)

    def delete_user_files(self, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.directory / str(user_id))

    def delete_staged_files(self, before: datetime) -> None:
        for path in self.staging_directory.glob("*"):
            with suppress(FileNotFoundError):
                if path.stat().st_mtime < before.timestamp():
                    path.unlink()
