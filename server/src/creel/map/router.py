from typing import Annotated

from fastapi import APIRouter, Depends, Header, Path, Request, Response

from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import NotFoundError, RateLimitedError, ServerBusyError, document_errors
from creel.map import service
from creel.map.archive import open_installed_archive
from creel.map.rendering.themes import ThemeName
from creel.map.schemas import MapCoverage
from creel.map.tiles import MAX_ZOOM, Tile

CACHE_CONTROL = "public, max-age=86400"


def limit_request_rate(
    request: Request, settings: SettingsDependency, services: ServicesDependency
) -> None:
    service.count_request(settings, services, request.client.host if request.client else "")


# The coverage route shares the limit, so it fails whenever tiles would. The app relies on that.
router = APIRouter(prefix="/map", tags=["map"], dependencies=[Depends(limit_request_rate)])


@router.get("/coverage", responses=document_errors(RateLimitedError))
def get_map_coverage(settings: SettingsDependency) -> MapCoverage:
    """Where the server has detail tiles. Needs no token."""
    return service.get_coverage(settings)


@router.get(
    "/tiles/{theme}/{z}/{x}/{y}.png",
    response_class=Response,
    responses={
        200: {"content": {"image/png": {"schema": {"type": "string", "format": "binary"}}}},
        304: {"description": "`If-None-Match` holds the current `ETag`."},
        **document_errors(NotFoundError, RateLimitedError, ServerBusyError),
    },
)
async def get_map_tile(
    request: Request,
    settings: SettingsDependency,
    theme: ThemeName,
    z: Annotated[int, Path(ge=0, le=MAX_ZOOM)],
    x: Annotated[int, Path(ge=0)],
    y: Annotated[int, Path(ge=0)],
    if_none_match: Annotated[str | None, Header()] = None,
) -> Response:
    """A 512 px tile in XYZ numbering. Needs no token.

    A tile outside the coverage is transparent rather than an error, because react-native-maps
    caches an error body as a tile on iOS and retries it indefinitely on Android.
    """
    if max(x, y) >= 2**z:
        raise NotFoundError(f"x and y must be below {2**z} at this zoom.")
    archive = open_installed_archive(settings.map_directory)
    if archive is None:
        raise NotFoundError("No map archive is installed.")

    headers = {"Cache-Control": CACHE_CONTROL, "ETag": f'"{service.get_version(archive)}"'}
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    tile_provider: service.TileProvider = request.app.state.tile_provider
    png = await tile_provider.get_png(archive, theme, Tile(z, x, y))
    return Response(png, media_type="image/png", headers=headers)
