"""Serves tiles from a disk cache, and renders the missing ones in worker processes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import cached_property

from anyio import CapacityLimiter, to_process, to_thread
from diskcache import Cache

from creel.errors import ServerBusyError
from creel.map.archive import Archive, open_installed_archive
from creel.map.rendering.renderer import render_tile
from creel.map.rendering.themes import STYLE_VERSION, ThemeName
from creel.map.schemas import MapArchive, MapCoverage
from creel.map.settings import MapSettings
from creel.map.tiles import Tile
from creel.rate_limits.service import RateLimit, consume_rate_limit
from creel.services import Services

CACHE_DIRECTORY_NAME = "cache"
BYTES_PER_MB = 1_000_000


def get_version(archive: Archive) -> str:
    return f"{archive.digest}-{STYLE_VERSION}"


def get_coverage(settings: MapSettings) -> MapCoverage:
    archive = open_installed_archive(settings.map_directory)
    if archive is None:
        return MapCoverage(archive=None)
    return MapCoverage(
        archive=MapArchive(bounds=archive.get_bounds(), version=get_version(archive))
    )


def count_request(settings: MapSettings, services: Services, ip_address: str) -> None:
    limit = RateLimit(
        "map requests per minute", settings.map_tiles_per_ip_per_minute, timedelta(minutes=1)
    )
    with services.session_factory.begin() as session:
        consume_rate_limit(session, limit, ip_address, services.clock.now())


class TileProvider:
    """resvg holds the GIL while it draws, so threads would stall every other route."""

    def __init__(self, settings: MapSettings) -> None:
        self.settings = settings
        self.render_limiter = CapacityLimiter(settings.map_render_processes)

    @cached_property
    def cache(self) -> Cache:
        """Shared by all API processes. Past its size limit it evicts the oldest tiles."""
        assert self.settings.map_directory is not None
        return Cache(
            self.settings.map_directory / CACHE_DIRECTORY_NAME,
            size_limit=self.settings.map_cache_size_mb * BYTES_PER_MB,
        )

    async def get_png(self, archive: Archive, theme_name: ThemeName, tile: Tile) -> bytes:
        key = f"{get_version(archive)}/{theme_name}/{tile.z}/{tile.x}/{tile.y}"
        png: bytes | None = await to_thread.run_sync(self.cache.get, key)
        if png is None:
            png = await self.render_png(archive, theme_name, tile)
            await to_thread.run_sync(self.cache.set, key, png)
        return png

    async def render_png(self, archive: Archive, theme_name: ThemeName, tile: Tile) -> bytes:
        queue_size = self.settings.map_render_queue_size
        if self.render_limiter.statistics().tasks_waiting >= queue_size:
            raise ServerBusyError(f"{queue_size} tiles are already queued.")
        return await to_process.run_sync(
            render_tile, archive.path, theme_name, tile, limiter=self.render_limiter
        )

    async def start_worker(self) -> None:
        if archive := open_installed_archive(self.settings.map_directory):
            await self.render_png(archive, "light", Tile(0, 0, 0))

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Starts one worker in the background, so that the first request need not wait for it."""
        start_task = asyncio.create_task(self.start_worker())
        yield
        start_task.cancel()
