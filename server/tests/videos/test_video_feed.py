from datetime import timedelta
from uuid import uuid4

import pytest

from creel.videos.models import Video


@pytest.fixture
def insert_video(session_factory, clock):
    def insert(title, tag="rig", age_days=0):
        video = Video(
            id=uuid4(),
            title=title,
            tag=tag,
            video_key="videos/clip.mp4",
            thumb_key="videos/clip.jpg",
            duration_s=12,
            published_at=clock.now() - timedelta(days=age_days),
        )
        with session_factory.begin() as session:
            session.add(video)

    return insert


def get_page(client, **parameters):
    page = client.get("/videos", params=parameters).json()
    return [video["title"] for video in page["videos"]], page["nextCursor"]


def test_empty_feed_has_no_next_page(client):
    assert get_page(client) == ([], None)


def test_videos_are_listed_newest_first(client, insert_video):
    insert_video("Older", age_days=2)
    insert_video("Newer", age_days=1)

    assert get_page(client, limit=2) == (["Newer", "Older"], None)


def test_tag_filters_the_feed(client, insert_video):
    insert_video("Knot", "rig")
    insert_video("Pike", "catch")

    assert get_page(client, tag="catch") == (["Pike"], None)


def test_pages_list_each_video_once_when_times_are_equal(client, insert_video):
    for title in "ABC":
        insert_video(title)

    first_titles, cursor = get_page(client, limit=2)
    second_titles, _ = get_page(client, limit=2, cursor=cursor)

    assert sorted(first_titles + second_titles) == ["A", "B", "C"]


def test_video_added_between_pages_does_not_shift_the_next_page(client, insert_video):
    insert_video("Older", age_days=2)
    insert_video("Newer", age_days=1)
    _, cursor = get_page(client, limit=1)

    insert_video("Newest")

    assert get_page(client, limit=1, cursor=cursor) == (["Older"], None)


@pytest.mark.parametrize(
    "parameters", [{"tag": "cooking"}, {"cursor": "page-2"}, {"limit": 0}, {"limit": 51}]
)
def test_invalid_parameter_gets_a_coded_error(client, parameters):
    response = client.get("/videos", params=parameters)

    assert response.status_code == 422
    assert response.json()["code"] == "invalid_request"
