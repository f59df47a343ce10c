from pathlib import Path

from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import Message, Receive, Scope, Send

from creel.errors import NotFoundError


class MediaResponse(FileResponse):
    """Raises for an invalid `Range`, which FileResponse answers in plain text, without a code."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_unless_error(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] >= 400:
                content_range = Headers(raw=message["headers"]).get("Content-Range")
                raise HTTPException(
                    message["status"],
                    "The Range header is malformed or lies outside the file.",
                    {"Content-Range": content_range} if content_range else None,
                )
            await send(message)

        await super().__call__(scope, receive, send_unless_error)


def create_file_response(path: Path, cache_control: str) -> FileResponse:
    try:
        stat_result = path.stat()
    except FileNotFoundError as error:
        raise NotFoundError("No file has this key.") from error
    return MediaResponse(path, stat_result=stat_result, headers={"Cache-Control": cache_control})
