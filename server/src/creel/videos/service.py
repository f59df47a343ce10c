"""The video feed and its files."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select, tuple_

from creel.database import SessionFactory
from creel.videos.errors import VideoError
from creel.videos.models import Video
from creel.videos.schemas import FeedVideo, VideoPage, VideoTag
from creel.videos.video_file import inspect_video, remux_for_streaming

MAX_TITLE_LENGTH = 100
CURSOR_PATTERN = r"^[0-9]{1,17}-[0-9a-f]{32}$"
"""The last video's publication time in microseconds since 1970, and its id."""

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


@dataclass(frozen=True)
class NewVideo:
    path: Path
    title: str
    tag: VideoTag
    published_at: datetime
    thumbnail_at_s: float | None = None


def format_cursor(video: Video) -> str:
    return f"{(video.published_at - EPOCH) // MICROSECOND}-{video.id.hex}"


def parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, video_id = cursor.split("-")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(video_id)


def get_video_page(
    session_factory: SessionFactory, tag: VideoTag | None, cursor: str | None, limit: int
) -> VideoPage:
    query = select(Video).order_by(Video.published_at.desc(), Video.id.desc()).limit(limit + 1)
    if tag:
        query = query.where(Video.tag == tag.value)
    if cursor:
        query = query.where(tuple_(Video.published_at, Video.id) < parse_cursor(cursor))
    with session_factory() as session:
        videos = session.scalars(query).all()
    return VideoPage(
        videos=[FeedVideo.model_validate(video) for video in videos[:limit]],
        next_cursor=format_cursor(videos[limit - 1]) if len(videos) > limit else None,
    )


def add_video(session_factory: SessionFactory, media_directory: Path, new_video: NewVideo) -> Video:
    """Write the files before the row, so that the feed never lists a video that cannot play."""
    title = " ".join(new_video.title.split())
    if not 1 <= len(title) <= MAX_TITLE_LENGTH:
        raise VideoError(
            f"The title has {len(title)} characters; expected 1 to {MAX_TITLE_LENGTH}."
        )
    details = inspect_video(new_video.path, new_video.thumbnail_at_s)

    video_id = uuid4()
    video = Video(
        id=video_id,
        title=title,
        tag=new_video.tag.value,
        video_key=f"videos/{video_id}.mp4",
        thumb_key=f"videos/{video_id}.jpg",
        duration_s=max(round(details.duration_s), 1),
        published_at=new_video.published_at,
    )
    (media_directory / "videos").mkdir(parents=True, exist_ok=True)
    try:
        remux_for_streaming(new_video.path, media_directory / video.video_key)
        details.thumbnail.save(media_directory / video.thumb_key, quality=85)
        with session_factory.begin() as session:
            session.add(video)
    except BaseException:
        delete_files(media_directory, video)
        raise
    return video


def remove_video(session_factory: SessionFactory, media_directory: Path, video_id: UUID) -> Video:
    with session_factory.begin() as session:
        video = session.get(Video, video_id)
        if video is None:
            raise VideoError(f"No video has the id {video_id}.")
        session.delete(video)
    delete_files(media_directory, video)
    return video


def delete_files(media_directory: Path, video: Video) -> None:
    for key in (video.video_key, video.thumb_key):
        (media_directory / key).unlink(missing_ok=True)
