from typing import Annotated

from fastapi import APIRouter, Query

from creel.dependencies import ServicesDependency
from creel.videos.schemas import VideoPage, VideoTag
from creel.videos.service import CURSOR_PATTERN, get_video_page

router = APIRouter(tags=["videos"])


@router.get("/videos")
def list_videos(
    services: ServicesDependency,
    tag: VideoTag | None = None,
    cursor: Annotated[
        str | None, Query(pattern=CURSOR_PATTERN, description="The previous page's `nextCursor`.")
    ] = None,
    limit: Annotated[int, Query(ge=1, le=50)] = 20,
) -> VideoPage:
    """A page of the video feed. Needs no token."""
    return get_video_page(services.session_factory, tag, cursor, limit)
