from datetime import timedelta

from sqlalchemy import select

from creel.services import Services
from creel.settings import Settings
from creel.videos.models import Video
from creel.videos.service import NewVideo, add_video, remove_video
from dev.sample_videos.catalog import SAMPLE_CLIPS

PUBLICATION_INTERVAL = timedelta(days=4)


def seed_videos(settings: Settings, services: Services) -> None:
    """Add the sample clips to an empty feed."""
    session_factory, media_directory = services.session_factory, settings.media_directory
    with session_factory() as session:
        videos = session.scalars(select(Video)).all()

    # A second checkout shares the dev database but not the media directory.
    sample_titles = {clip.title for clip in SAMPLE_CLIPS}
    if any(
        video.title not in sample_titles or (media_directory / video.video_key).exists()
        for video in videos
    ):
        return
    for video in videos:
        remove_video(session_factory, media_directory, video.id)

    for index, clip in enumerate(SAMPLE_CLIPS):
        published_at = services.clock.now() - index * PUBLICATION_INTERVAL
        new_video = NewVideo(clip.path, clip.title, clip.tag, published_at, clip.thumbnail_at_s)
        add_video(session_factory, media_directory, new_video)
