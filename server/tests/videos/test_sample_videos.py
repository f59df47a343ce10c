import shutil

from creel.videos.schemas import VideoTag
from dev.videos import seed_videos


def list_videos(client):
    return client.get("/videos").json()["videos"]


def test_samples_cover_every_tag(settings, services, client):
    seed_videos(settings, services)

    assert {video["tag"] for video in list_videos(client)} == set(VideoTag)


def test_samples_are_added_only_once(settings, services, client):
    seed_videos(settings, services)
    videos = list_videos(client)

    seed_videos(settings, services)

    assert list_videos(client) == videos


def test_samples_are_restored_when_their_files_are_gone(settings, services, client):
    seed_videos(settings, services)
    shutil.rmtree(settings.media_directory)

    seed_videos(settings, services)

    keys = [video["videoKey"] for video in list_videos(client)]
    assert [(settings.media_directory / key).exists() for key in keys] == [True] * 6
