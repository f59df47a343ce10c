"""Logs each request by its route template, which holds no address, key, token or position."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                path = scope["route"].path if "route" in scope else "(not routed)"
                duration_ms = (time.perf_counter() - start) * 1000
                logger.info(
                    "%s %s %d %.0f ms", scope["method"], path, message["status"], duration_ms
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
