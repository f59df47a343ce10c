"""Request body size limits. Starlette's own middleware answers in plain text, without a code."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from creel.errors import BodyTooLargeError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path_prefix: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path_prefix = max_bytes_by_path_prefix

    def get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self.max_bytes_by_path_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.get_max_bytes(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            # FastAPI replaces any other exception type that is raised while it parses a body.
            if byte_count > max_bytes:
                raise HTTPException(
                    BodyTooLargeError.status_code, f"The request body exceeds {max_bytes} bytes."
                )

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
