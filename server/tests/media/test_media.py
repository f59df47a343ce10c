import os
from contextlib import ExitStack

import pytest
from PIL import ExifTags, Image

from creel.logbook.jobs import purge_unreferenced_photos
from creel.media.jobs import purge_staged_files
from dev.records import create_photo, create_photo_key
from tests.api_calls import PHOTO, get_error, list_files, upload_photo


def has_photo(client, key):
    return client.get(f"/media/{key}").status_code == 200


def test_uploaded_photo_is_returned_to_its_owner(authenticated_client):
    response = authenticated_client.get(f"/media/{upload_photo(authenticated_client)}")

    assert response.content == PHOTO
    assert response.headers["Content-Type"] == "image/jpeg"


def test_uploaded_photo_loses_its_metadata(authenticated_client):
    key = upload_photo(authenticated_client, create_photo(comment="private"))

    assert authenticated_client.get(f"/media/{key}").content == PHOTO


def test_photo_of_another_account_gets_the_reply_of_a_missing_one(
    authenticated_client, create_auth_headers
):
    key = upload_photo(authenticated_client)
    authenticated_client.headers.update(create_auth_headers())

    existing, missing = (
        authenticated_client.get(f"/media/{name}") for name in (key, create_photo_key())
    )

    assert existing.json() == missing.json()


def test_another_account_cannot_overwrite_a_photo(authenticated_client, create_auth_headers):
    key = upload_photo(authenticated_client)

    authenticated_client.put(
        f"/media/{key}", content=create_photo((8, 8)), headers=create_auth_headers()
    )

    assert authenticated_client.get(f"/media/{key}").content == PHOTO


@pytest.mark.parametrize("key", ["photo.jpg", "%2E%2E", "..%2Fphoto.jpg", "videos/clip.jpg"])
def test_upload_needs_a_photo_key(authenticated_client, settings, key):
    assert authenticated_client.put(f"/media/{key}", content=PHOTO).is_client_error
    assert list_files(settings.media_directory) == []


@pytest.mark.parametrize(
    "photo", [b"", create_photo(format="PNG"), PHOTO[:-200]], ids=["empty", "png", "truncated"]
)
def test_upload_accepts_only_a_complete_jpeg(authenticated_client, photo):
    response = authenticated_client.put(f"/media/{create_photo_key()}", content=photo)

    assert get_error(response) == (422, "invalid_photo")


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 204), (1, 413)])
def test_upload_limit_is_2_mb(authenticated_client, excess, expected_status):
    photo = PHOTO.ljust(2 * 1024 * 1024 + excess, b"\0")

    assert (
        authenticated_client.put(f"/media/{create_photo_key()}", content=photo).status_code
        == expected_status
    )


def test_body_without_a_declared_length_is_limited_too(authenticated_client):
    chunks = (bytes(1024 * 1024) for _ in range(3))

    response = authenticated_client.put(f"/media/{create_photo_key()}", content=chunks)

    assert get_error(response) == (413, "body_too_large")


@pytest.fixture
def one_photo_client(start_client, create_auth_headers):
    client = start_client(photos_per_account=1)
    client.headers.update(create_auth_headers())
    return client


def test_full_account_can_repeat_an_upload(one_photo_client):
    key = upload_photo(one_photo_client)

    assert one_photo_client.put(f"/media/{key}", content=PHOTO).status_code == 204


def test_full_account_cannot_add_a_photo(one_photo_client):
    upload_photo(one_photo_client)

    response = one_photo_client.put(f"/media/{create_photo_key()}", content=PHOTO)

    assert get_error(response) == (403, "photo_limit_reached")


def test_different_photo_for_a_used_key_is_refused(authenticated_client):
    key = upload_photo(authenticated_client)

    response = authenticated_client.put(f"/media/{key}", content=create_photo((8, 8)))

    assert get_error(response) == (409, "photo_exists")


def test_second_upload_does_not_replace_a_photo(authenticated_client):
    key = upload_photo(authenticated_client)

    authenticated_client.put(f"/media/{key}", content=create_photo((8, 8)))

    assert authenticated_client.get(f"/media/{key}").content == PHOTO


def test_downloaded_copy_can_be_uploaded_again(authenticated_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    key = upload_photo(authenticated_client, create_photo(exif=exif, comment="private"))
    copy = authenticated_client.get(f"/media/{key}").content

    assert authenticated_client.put(f"/media/{key}", content=copy).status_code == 204


def test_repeated_upload_restores_a_missing_file(authenticated_client, settings):
    key = upload_photo(authenticated_client)
    [path] = list_files(settings.media_directory)
    path.unlink()

    authenticated_client.put(f"/media/{key}", content=PHOTO)

    assert authenticated_client.get(f"/media/{key}").content == PHOTO


def test_failed_write_is_reported_as_a_storage_fault(authenticated_client, settings):
    settings.media_directory.touch()

    response = authenticated_client.put(f"/media/{create_photo_key()}", content=PHOTO)

    assert get_error(response) == (503, "storage_unavailable")


def test_upload_is_refused_while_the_decoding_queue_is_full(authenticated_client):
    queue = authenticated_client.app.state.decoding_queue
    with ExitStack() as stack:
        for _ in range(queue.max_size):
            stack.enter_context(queue.acquire_slot())

        response = authenticated_client.put(f"/media/{create_photo_key()}", content=PHOTO)

    assert get_error(response) == (503, "server_busy")


@pytest.fixture
def video_url(services):
    path = services.media_store.get_video_path("clip.mp4")
    path.parent.mkdir(parents=True)
    path.write_bytes(b"0123456789" * 1000)
    return "/media/videos/clip.mp4"


def test_video_is_public_and_supports_ranges(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=2-5"})

    assert response.content == b"2345"


@pytest.mark.parametrize(
    ("byte_range", "error"),
    [("bytes=20000-", (416, "range_not_satisfiable")), ("10-", (400, "malformed_request"))],
)
def test_invalid_range_gets_a_coded_error(client, video_url, byte_range, error):
    assert get_error(client.get(video_url, headers={"Range": byte_range})) == error


def test_range_past_the_end_gets_the_file_size(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=20000-"})

    assert response.headers["Content-Range"] == "bytes */10000"


@pytest.mark.parametrize(("day_count", "is_kept"), [(29, True), (30, False)])
def test_photo_waits_30_days_for_its_catch(
    authenticated_client, services, clock, day_count, is_kept
):
    key = upload_photo(authenticated_client)
    clock.advance(days=day_count)

    purge_unreferenced_photos(services)

    assert has_photo(authenticated_client, key) is is_kept


@pytest.mark.parametrize(("age_seconds", "is_kept"), [(5, True), (3600, False)])
def test_only_an_old_staged_file_is_purged(services, clock, age_seconds, is_kept):
    path = services.media_store.staging_directory / "upload"
    path.parent.mkdir(parents=True)
    path.touch()
    os.utime(path, (0, clock.now().timestamp() - age_seconds))

    purge_staged_files(services)

    assert path.exists() is is_kept
