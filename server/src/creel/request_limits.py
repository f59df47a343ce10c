"""Bounds the size, the duration and the total memory of request bodies.

FastAPI reads a body before it resolves a route's dependencies, authentication included, so these
checks are middleware. They raise HTTPException, because FastAPI replaces any other exception that
is raised while it parses a body.
"""

import asyncio
import time
from collections.abc import Mapping

from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from creel.auth.dependencies import bearer_scheme, get_token
from creel.auth.service import authenticate_token
from creel.database import DATABASE_ERRORS
from creel.error_handlers import handle_api_error, handle_database_error
from creel.errors import ApiError, BodyTooLargeError, RequestTimeoutError, ServerBusyError
from creel.services import Services
from creel.settings import Settings

# Also the most that the server reads from a client that it has not authenticated.
DEFAULT_MAX_BODY_BYTES = 64 * 1024
# A whole body may take this many times `client_timeout_seconds`.
BODY_TIMEOUT_FACTOR = 10


class BodyBudget:
    """Counts the bytes that the bodies of all running requests hold."""

    def __init__(self, max_bytes: int) -> None:
        self.max_bytes = max_bytes
        self.used_bytes = 0


class BodyReader:
    """The `receive` function of one request."""

    def __init__(
        self, receive: Receive, max_bytes: int, timeout_seconds: float, budget: BodyBudget
    ) -> None:
        self.receive = receive
        self.max_bytes = max_bytes
        self.timeout_seconds = timeout_seconds
        self.budget = budget
        self.deadline = time.monotonic() + BODY_TIMEOUT_FACTOR * timeout_seconds
        self.received_bytes = 0
        self.is_complete = False

    async def __call__(self) -> Message:
        if self.is_complete:
            # A streaming response waits here for the client to disconnect.
            return await self.receive()
        message = await self.receive_before_timeout()
        self.is_complete = not message.get("more_body", False)
        self.count_bytes(len(message.get("body", b"")))
        return message

    async def receive_before_timeout(self) -> Message:
        try:
            async with asyncio.timeout(min(self.timeout_seconds, self.deadline - time.monotonic())):
                return await self.receive()
        except TimeoutError as error:
            raise HTTPException(
                RequestTimeoutError.status_code,
                "The request body did not arrive in time.",
                {"Connection": "close"},
            ) from error

    def count_bytes(self, byte_count: int) -> None:
        self.received_bytes += byte_count
        self.budget.used_bytes += byte_count
        if self.received_bytes > self.max_bytes:
            raise HTTPException(BodyTooLargeError.status_code, describe_limit(self.max_bytes))
        is_large = self.received_bytes > DEFAULT_MAX_BODY_BYTES
        if is_large and self.budget.used_bytes > self.budget.max_bytes:
            raise HTTPException(
                ServerBusyError.status_code,
                f"Request bodies already hold {self.budget.max_bytes} bytes.",
                {"Retry-After": str(ServerBusyError.RETRY_AFTER_SECONDS)},
            )

    def release_bytes(self) -> None:
        self.budget.used_bytes -= self.received_bytes


def describe_limit(max_bytes: int) -> str:
    return f"The request body exceeds {max_bytes} bytes."


class RequestLimitMiddleware:
    def __init__(
        self,
        app: ASGIApp,
        settings: Settings,
        services: Services,
        max_bytes_by_path_prefix: Mapping[str, int],
    ) -> None:
        self.app = app
        self.settings = settings
        self.services = services
        self.max_bytes_by_path_prefix = max_bytes_by_path_prefix
        self.budget = BodyBudget(settings.request_buffer_mb * 1024 * 1024)

    def get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self.max_bytes_by_path_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def check_headers(self, request: Request, max_bytes: int) -> None:
        """Raises ApiError for a body that is too large, or large and without a valid token."""
        is_chunked = "transfer-encoding" in request.headers
        declared_bytes = int(request.headers.get("content-length", 0))
        possible_bytes = max_bytes if is_chunked else min(declared_bytes, max_bytes)
        if possible_bytes > DEFAULT_MAX_BODY_BYTES:
            token = await get_token(await bearer_scheme(request))
            await run_in_threadpool(authenticate_token, self.settings, self.services, token)
        if declared_bytes > max_bytes:
            raise BodyTooLargeError(describe_limit(max_bytes))

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        max_bytes = self.get_max_bytes(scope["path"])
        handler = self.app
        try:
            await self.check_headers(request, max_bytes)
        except ApiError as error:
            handler = await handle_api_error(request, error)
        except DATABASE_ERRORS as error:
            handler = await handle_database_error(request, error)

        reader = BodyReader(receive, max_bytes, self.settings.client_timeout_seconds, self.budget)
        try:
            await handler(scope, reader, send)
        finally:
            reader.release_bytes()
