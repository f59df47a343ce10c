import sys
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from creel.database import create_session_factory
from creel.settings import StorageSettings
from creel.videos import service
from creel.videos.errors import VideoError
from creel.videos.schemas import VideoTag

commands = typer.Typer()


@commands.command()
def add_video(
    path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="An H.264 MP4 or MOV file.")
    ],
    title: Annotated[str, typer.Option()],
    tag: Annotated[VideoTag, typer.Option(case_sensitive=False)],
    thumbnail_at: Annotated[
        float | None,
        typer.Option(min=0, help="Seconds from the start.", show_default="a third of the way in"),
    ] = None,
) -> None:
    """Check a video, derive its duration and thumbnail, and publish it in the feed."""
    settings = StorageSettings()
    new_video = service.NewVideo(path, title, tag, datetime.now(UTC), thumbnail_at)
    try:
        video = service.add_video(
            create_session_factory(settings.database_url), settings.media_directory, new_video
        )
    except (VideoError, OSError) as error:
        sys.exit(str(error))
    typer.echo(f'Added "{video.title}" ({video.duration_s} s) as {video.id}')


@commands.command()
def remove_video(
    video_id: Annotated[UUID, typer.Argument(help="As add-video and GET /videos give it.")],
) -> None:
    """Remove a video from the feed and delete its files."""
    settings = StorageSettings()
    try:
        video = service.remove_video(
            create_session_factory(settings.database_url), settings.media_directory, video_id
        )
    except (VideoError, OSError) as error:
        sys.exit(str(error))
    typer.echo(f'Removed "{video.title}".')
