"""Serves the API with uvicorn, and bounds its connections in number and in idle time."""

import asyncio
import logging
import math
import resource
import time
from typing import ClassVar

import uvicorn
from fastapi import FastAPI
from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

from creel.settings import Settings

logger = logging.getLogger(__name__)

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Above the 60 s of common proxies, so that the proxy is the side that closes an idle connection.
KEEP_ALIVE_SECONDS = 75
# One for the socket. The other stays free for files and database connections.
DESCRIPTORS_PER_CONNECTION = 2
WARNING_INTERVAL_SECONDS = 60


class BoundedHttpProtocol(HttpToolsProtocol):
    """Closes the connections that never reach the application.

    uvicorn has no timeout for request headers or for an unread response, and its
    `limit_concurrency` keeps the excess connections open.
    """

    max_connection_count: ClassVar[int]
    client_timeout_seconds: ClassVar[float]
    last_warning_time: ClassVar[float] = -math.inf

    header_timer: asyncio.TimerHandle | None = None
    write_timer: asyncio.TimerHandle | None = None

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        if len(self.connections) > self.max_connection_count:
            self.log_refusal()
            transport.abort()
        else:
            self.start_header_timer(self.client_timeout_seconds)

    def connection_lost(self, exc: Exception | None) -> None:
        cancel_timer(self.header_timer)
        cancel_timer(self.write_timer)
        super().connection_lost(exc)

    def on_headers_complete(self) -> None:
        cancel_timer(self.header_timer)
        super().on_headers_complete()

    def on_response_complete(self) -> None:
        # uvicorn's keep-alive timer stops at the first byte, even if no request follows.
        if not self.pipeline:
            self.start_header_timer(KEEP_ALIVE_SECONDS + self.client_timeout_seconds)
        super().on_response_complete()

    def pause_writing(self) -> None:
        self.write_timer = self.loop.call_later(self.client_timeout_seconds, self.transport.abort)
        super().pause_writing()

    def resume_writing(self) -> None:
        cancel_timer(self.write_timer)
        super().resume_writing()

    def start_header_timer(self, timeout_seconds: float) -> None:
        cancel_timer(self.header_timer)
        self.header_timer = self.loop.call_later(timeout_seconds, self.transport.abort)

    @classmethod
    def log_refusal(cls) -> None:
        if time.monotonic() - cls.last_warning_time >= WARNING_INTERVAL_SECONDS:
            cls.last_warning_time = time.monotonic()
            logger.warning("Refusing connections: %d are open", cls.max_connection_count)


def cancel_timer(timer: asyncio.TimerHandle | None) -> None:
    if timer is not None:
        timer.cancel()


def reserve_descriptors(connection_count: int) -> int:
    """Raises the soft descriptor limit. Returns `connection_count`, or fewer if no more fit."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    descriptor_count = connection_count * DESCRIPTORS_PER_CONNECTION
    if hard_limit != resource.RLIM_INFINITY:
        descriptor_count = min(descriptor_count, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, descriptor_count), hard_limit))
    return descriptor_count // DESCRIPTORS_PER_CONNECTION


def run_server(app: FastAPI, settings: Settings, host: str, port: int) -> None:
    class HttpProtocol(BoundedHttpProtocol):
        max_connection_count = reserve_descriptors(settings.max_connections)
        client_timeout_seconds = settings.client_timeout_seconds

    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("creel").setLevel(logging.INFO)
    logger.info(
        "Starting the API on port %d for up to %d connections",
        port,
        HttpProtocol.max_connection_count,
    )
    uvicorn.run(
        app,
        host=host,
        port=port,
        http=HttpProtocol,
        # At the descriptor limit, asyncio's own loop logs a traceback for each failed accept.
        loop="uvloop",
        # Below this level uvicorn logs client addresses, and query strings with positions.
        log_level="warning",
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=10,
    )
