from typing import Annotated, Any

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from creel.auth.dependencies import CallerDependency
from creel.auth.errors import UnauthorizedError
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import NotFoundError, RangeNotSatisfiableError, document_errors
from creel.images.errors import PHOTO_ERRORS
from creel.media.errors import PhotoExistsError, PhotoLimitReachedError
from creel.media.responses import create_file_response
from creel.media.schemas import PHOTO_KEY_PATTERN, VIDEO_NAME_PATTERN
from creel.media.service import store_photo

router = APIRouter(prefix="/media", tags=["media"])

PhotoKey = Annotated[str, Path(pattern=PHOTO_KEY_PATTERN)]

BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}


def document_file(*media_types: str) -> dict[int | str, dict[str, Any]]:
    content = dict.fromkeys(media_types, BINARY_CONTENT)
    return {
        200: {"content": content},
        206: {"description": "The requested range", "content": content},
    }


@router.put(
    "/{key}",
    status_code=204,
    responses=document_errors(
        UnauthorizedError, PhotoLimitReachedError, PhotoExistsError, *PHOTO_ERRORS
    ),
    openapi_extra={"requestBody": {"required": True, "content": {"image/jpeg": BINARY_CONTENT}}},
)
async def upload_photo(
    key: PhotoKey,
    request: Request,
    caller: CallerDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> None:
    """Stores a JPEG of at most 2 MB without its metadata. A repeat never replaces it."""
    queue = request.app.state.decoding_queue
    await store_photo(settings, services, queue, caller.user.id, key, await request.body())


@router.get(
    "/{key}",
    response_class=FileResponse,
    responses=document_file("image/jpeg")
    | document_errors(UnauthorizedError, NotFoundError, RangeNotSatisfiableError),
)
def download_photo(
    key: PhotoKey, caller: CallerDependency, services: ServicesDependency
) -> FileResponse:
    path = services.media_store.get_user_path(caller.user.id, key)
    # The phone keeps its own copy; one in an HTTP cache would outlive the catch and the account.
    return create_file_response(path, "no-store")


@router.get(
    "/videos/{name}",
    response_class=FileResponse,
    responses=document_file("video/mp4", "image/jpeg")
    | document_errors(NotFoundError, RangeNotSatisfiableError),
)
def download_video_file(
    name: Annotated[str, Path(pattern=VIDEO_NAME_PATTERN)], services: ServicesDependency
) -> FileResponse:
    """A public video or thumbnail, with range requests."""
    return create_file_response(services.media_store.get_video_path(name), "public, max-age=86400")
