from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from creel.schemas import ApiModel


class VideoTag(StrEnum):
    TECHNIQUE = "technique"
    RIG = "rig"
    SPECIES = "species"
    CATCH = "catch"


class FeedVideo(ApiModel):
    id: UUID
    title: str
    tag: VideoTag
    video_key: str = Field(description="An H.264 MP4 at `GET /media/{key}`.")
    thumb_key: str = Field(description="A JPEG at `GET /media/{key}`.")
    duration_s: int
    published_at: datetime


class VideoPage(ApiModel):
    videos: list[FeedVideo] = Field(description="Newest first.")
    next_cursor: str | None = Field(description="Null on the last page.")
