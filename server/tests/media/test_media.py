import os

import pytest

from creel.logbook.jobs import purge_unreferenced_photos
from creel.media.jobs import purge_staged_files
from dev.records import build_catch, build_tombstone, create_photo, create_photo_key
from tests.api_calls import PHOTO, get_error, list_files, post_sync, upload_photo

LATER = "2026-06-15T11:00:00.000Z"


def has_photo(client, key):
    return client.get(f"/media/{key}").status_code == 200


def test_uploaded_photo_is_returned_to_its_owner(authenticated_client):
    response = authenticated_client.get(f"/media/{upload_photo(authenticated_client)}")

    assert (response.content, response.headers["Content-Type"]) == (PHOTO, "image/jpeg")


def test_uploaded_photo_loses_its_metadata(authenticated_client):
    key = upload_photo(authenticated_client, create_photo(comment="private"))

    assert authenticated_client.get(f"/media/{key}").content == PHOTO


def test_photo_of_another_account_looks_like_a_missing_one(
    authenticated_client, create_auth_headers
):
    key = upload_photo(authenticated_client)
    authenticated_client.headers.update(create_auth_headers())

    existing, missing = (
        authenticated_client.get(f"/media/{name}") for name in (key, create_photo_key())
    )

    assert (existing.status_code, existing.content) == (404, missing.content)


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
def test_upload_takes_only_a_whole_jpeg(authenticated_client, photo):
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


def test_full_account_can_repeat_an_upload_but_not_add_one(start_client, create_auth_headers):
    client = start_client(photos_per_account=1)
    client.headers.update(create_auth_headers())
    key = upload_photo(client)

    repeated = client.put(f"/media/{key}", content=PHOTO)
    added = client.put(f"/media/{create_photo_key()}", content=PHOTO)

    assert (repeated.status_code, get_error(added)) == (204, (403, "photo_limit_reached"))


@pytest.fixture
def video_url(services):
    path = services.media_store.get_video_path("clip.mp4")
    path.parent.mkdir(parents=True)
    path.write_bytes(b"0123456789" * 1000)
    return "/media/videos/clip.mp4"


def test_video_is_public_and_supports_ranges(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=2-5"})

    assert (response.status_code, response.content) == (206, b"2345")


@pytest.mark.parametrize(
    ("byte_range", "error"),
    [("bytes=20000-", (416, "range_not_satisfiable")), ("10-", (400, "malformed_request"))],
)
def test_invalid_range_gets_a_coded_error(client, video_url, byte_range, error):
    assert get_error(client.get(video_url, headers={"Range": byte_range})) == error


def test_range_past_the_end_gets_the_file_size(client, video_url):
    response = client.get(video_url, headers={"Range": "bytes=20000-"})

    assert response.headers["Content-Range"] == "bytes */10000"


def test_photo_of_a_deleted_catch_is_purged(authenticated_client, services, settings):
    catch = build_catch(photoKey=upload_photo(authenticated_client))
    post_sync(authenticated_client, catches=[catch])
    post_sync(authenticated_client, tombstones=[build_tombstone(catch)])

    purge_unreferenced_photos(services)

    assert list_files(settings.media_directory) == []


def test_replaced_photo_is_purged(authenticated_client, services):
    old_key, new_key = upload_photo(authenticated_client), upload_photo(authenticated_client)
    catch = build_catch(photoKey=old_key)
    post_sync(authenticated_client, catches=[catch])
    post_sync(authenticated_client, catches=[{**catch, "photoKey": new_key, "updatedAt": LATER}])

    purge_unreferenced_photos(services)

    assert (has_photo(authenticated_client, old_key), has_photo(authenticated_client, new_key)) == (
        False,
        True,
    )


def test_photo_that_another_catch_shares_is_kept(authenticated_client, services):
    key = upload_photo(authenticated_client)
    catches = [build_catch(photoKey=key), build_catch(photoKey=key)]
    post_sync(authenticated_client, catches=catches)
    post_sync(authenticated_client, tombstones=[build_tombstone(catches[0])])

    purge_unreferenced_photos(services)

    assert has_photo(authenticated_client, key)


def test_photo_of_a_catch_is_kept_for_good(authenticated_client, services, clock):
    key = upload_photo(authenticated_client)
    post_sync(authenticated_client, catches=[build_catch(photoKey=key)])
    clock.advance(days=300)

    purge_unreferenced_photos(services)

    assert has_photo(authenticated_client, key)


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
