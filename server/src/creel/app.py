"""Assembles the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from creel.account.router import router as account_router
from creel.auth.apple.router import router as apple_router
from creel.auth.router import router as auth_router
from creel.error_handlers import add_error_handlers
from creel.errors import document_errors
from creel.health.router import router as health_router
from creel.health.service import HealthChecker
from creel.identification.router import router as identification_router
from creel.images.jpeg import MAX_PHOTO_BYTES
from creel.logbook.listener import ChangeListener
from creel.logbook.router import router as logbook_router
from creel.logbook.schemas import MAX_SYNC_BODY_BYTES
from creel.map.router import router as map_router
from creel.map.service import TileProvider
from creel.media.router import router as media_router
from creel.media.service import create_decoding_queue
from creel.request_limits import RequestLimitMiddleware
from creel.request_log import RequestLogMiddleware
from creel.services import Services
from creel.settings import Settings
from creel.species.router import router as species_router
from creel.tides.router import router as tides_router
from creel.videos.router import router as videos_router
from creel.weather.router import router as weather_router
from creel.work_queue import WorkQueue

ROUTERS = (
    health_router,
    auth_router,
    apple_router,
    account_router,
    identification_router,
    logbook_router,
    media_router,
    species_router,
    weather_router,
    tides_router,
    videos_router,
    map_router,
)

MULTIPART_OVERHEAD_BYTES = 4096
MAX_BODY_BYTES_BY_PATH_PREFIX = {
    "/identify": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    "/media/": MAX_PHOTO_BYTES,
    "/sync": MAX_SYNC_BODY_BYTES,
}


def create_app(settings: Settings, services: Services) -> FastAPI:
    change_listener = ChangeListener(settings.database_url)
    tile_provider = TileProvider(settings)

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with change_listener.run(), tile_provider.run():
            yield

    app = FastAPI(
        title="Creel",
        version=version("creel"),
        responses=document_errors(),
        generate_unique_id_function=lambda route: route.name,
        docs=None,
        lifespan=run_lifespan,
    )
    app.state.settings = settings
    app.state.services = services
    app.state.change_listener = change_listener
    app.state.tile_provider = tile_provider
    app.state.health_checker = HealthChecker(services)
    app.state.decoding_queue = create_decoding_queue()
    app.state.inference_queue = WorkQueue(
        "inference", settings.inference_threads, settings.inference_queue_size
    )
    add_error_handlers(app)
    app.add_middleware(
        RequestLimitMiddleware,
        settings=settings,
        services=services,
        max_bytes_by_path_prefix=MAX_BODY_BYTES_BY_PATH_PREFIX,
    )
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=5)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
