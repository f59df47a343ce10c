import asyncio
import errno
import shutil
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from tempfile import TemporaryFile
from typing import Generic, TypeVar

from creel.classifier.interface import Classifier
from creel.database import DATABASE_ERRORS, SessionFactory, is_schema_current
from creel.health.schemas import DatabaseState, Health, MediaState, ModelState
from creel.images.jpeg import MAX_PHOTO_BYTES
from creel.media.store import MediaStore
from creel.services import Services
from creel.weather.schemas import WeatherHealth
from creel.weather.service import get_weather_health

PROBE_TIMEOUT_SECONDS = 3

State = TypeVar("State")


class Probe(Generic[State]):
    """Runs `get_state` on its own thread, so that a frozen dependency blocks only that thread."""

    def __init__(self, get_state: Callable[[], State], timeout_state: State) -> None:
        self.get_state = get_state
        self.timeout_state = timeout_state
        self.executor = ThreadPoolExecutor(1, thread_name_prefix="health")

    async def run(self) -> State:
        state = asyncio.get_running_loop().run_in_executor(self.executor, self.get_state)
        try:
            return await asyncio.wait_for(state, PROBE_TIMEOUT_SECONDS)
        except TimeoutError:
            return self.timeout_state


class HealthChecker:
    def __init__(self, services: Services) -> None:
        self.model_state = get_model_state(services.classifier)
        self.database_probe = Probe[DatabaseState](
            lambda: get_database_state(services.session_factory), "unavailable"
        )
        self.media_probe = Probe[MediaState](
            lambda: get_media_state(services.media_store), "unavailable"
        )
        self.weather_probe = Probe[WeatherHealth | None](
            lambda: get_weather_health(services.weather_store, services.clock.now()), None
        )

    async def get_health(self) -> Health:
        database, media, weather = await asyncio.gather(
            self.database_probe.run(), self.media_probe.run(), self.weather_probe.run()
        )
        return Health(database=database, media=media, model=self.model_state, weather=weather)


def get_database_state(session_factory: SessionFactory) -> DatabaseState:
    try:
        with session_factory.begin() as session:
            return "ok" if is_schema_current(session.connection()) else "unmigrated"
    except DATABASE_ERRORS:
        return "unavailable"


def get_media_state(media_store: MediaStore) -> MediaState:
    """`full` means that a photo of MAX_PHOTO_BYTES does not fit."""
    directory = media_store.staging_directory
    try:
        directory.mkdir(parents=True, exist_ok=True)
        with TemporaryFile(dir=directory, buffering=0) as file:
            file.write(b"\0")
        return "ok" if shutil.disk_usage(directory).free >= MAX_PHOTO_BYTES else "full"
    except OSError as error:
        return "full" if error.errno in (errno.ENOSPC, errno.EDQUOT) else "unavailable"


def get_model_state(classifier: Classifier | None) -> ModelState:
    if classifier is None:
        return "missing"
    return "sample" if classifier.is_sample else "ok"
