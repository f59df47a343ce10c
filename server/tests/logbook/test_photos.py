"""Which photos the server requests, keeps and purges as their catches change."""

import pytest

from creel.logbook.jobs import purge_unreferenced_photos
from dev.records import build_catch, build_change, build_tombstone, create_photo_key, format_time
from tests.api_calls import post_sync, upload_photo


@pytest.fixture
def is_kept(authenticated_client, services):
    """A function that runs the purge job and tells whether the photo `key` remains."""

    def check(key):
        purge_unreferenced_photos(services)
        return authenticated_client.get(f"/media/{key}").status_code == 200

    return check


def push_catch(client, **fields):
    catch = build_catch(**fields)
    post_sync(client, catches=[catch])
    return catch


def push_photo_key(client, catch, time_of_day, key, base_key=None):
    change = build_change(catch, time_of_day, photoKey=key, basePhotoKey=base_key)
    return post_sync(client, catches=[change])


def push_deletion(client, catch, time_of_day, **fields):
    tombstone = build_tombstone(catch, updatedAt=format_time(time_of_day), **fields)
    return post_sync(client, tombstones=[tombstone])


def list_lost_keys(page):
    return [photo["photoKey"] for photo in page["lostPhotos"]]


@pytest.fixture
def conflict(authenticated_client):
    """A catch, and the key of its photo that a second phone replaced without having seen it."""
    catch = push_catch(authenticated_client)
    lost_key = upload_photo(authenticated_client)
    push_photo_key(authenticated_client, catch, "10:05", lost_key)
    push_photo_key(authenticated_client, catch, "10:10", upload_photo(authenticated_client))
    return catch, lost_key


def test_response_lists_the_photos_that_were_not_uploaded(authenticated_client):
    missing_key = create_photo_key()
    push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))
    push_catch(authenticated_client, photoKey=missing_key)

    assert post_sync(authenticated_client)["missingPhotoKeys"] == [missing_key]


def test_photo_of_a_catch_is_never_purged(authenticated_client, clock, is_kept):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))

    clock.advance(days=60)

    assert is_kept(catch["photoKey"])


def test_photo_of_a_deleted_catch_is_purged(authenticated_client, is_kept):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))

    post_sync(authenticated_client, tombstones=[build_tombstone(catch)])

    assert not is_kept(catch["photoKey"])


def test_photo_that_another_catch_shares_is_kept(authenticated_client, is_kept):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))
    push_catch(authenticated_client, photoKey=catch["photoKey"])

    post_sync(authenticated_client, tombstones=[build_tombstone(catch)])

    assert is_kept(catch["photoKey"])


def test_photo_that_the_sender_saw_and_replaced_is_purged(authenticated_client, is_kept):
    old_key = upload_photo(authenticated_client)
    catch = push_catch(authenticated_client, photoKey=old_key)

    push_photo_key(authenticated_client, catch, "10:05", create_photo_key(), base_key=old_key)

    assert not is_kept(old_key)


def test_photo_that_is_replaced_unseen_is_listed_as_lost(authenticated_client, conflict):
    catch, lost_key = conflict

    assert post_sync(authenticated_client)["lostPhotos"] == [
        {"photoKey": lost_key, "catchId": catch["id"], "expiresAt": "2026-07-15T12:00:00.000Z"}
    ]


@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (30, False)])
def test_lost_photo_is_kept_for_30_days(conflict, clock, is_kept, day_count, expected):
    _, lost_key = conflict

    clock.advance(days=day_count)

    assert is_kept(lost_key) is expected


def test_recovered_photo_is_no_longer_listed_as_lost(authenticated_client, conflict):
    catch, lost_key = conflict

    page = push_photo_key(authenticated_client, catch, "10:15", lost_key)

    assert lost_key not in list_lost_keys(page)


def test_deleting_a_catch_purges_its_lost_photo(authenticated_client, conflict, is_kept):
    catch, lost_key = conflict

    push_deletion(authenticated_client, catch, "11:00")

    assert not is_kept(lost_key)


def test_pushed_photo_that_loses_is_requested_for_upload(authenticated_client):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))
    losing_key = create_photo_key()

    page = push_photo_key(authenticated_client, catch, "09:00", losing_key)

    assert page["missingPhotoKeys"] == [losing_key]


def test_pushed_photo_that_loses_to_a_deletion_is_listed_as_lost(authenticated_client):
    catch, losing_key = build_catch(), create_photo_key()
    post_sync(authenticated_client, tombstones=[build_tombstone(catch)])

    page = push_photo_key(authenticated_client, catch, "09:00", losing_key)

    assert list_lost_keys(page) == [losing_key]


def test_photo_that_is_replaced_before_its_upload_is_listed_as_lost(authenticated_client):
    unsent_key = create_photo_key()
    catch = push_catch(authenticated_client, photoKey=unsent_key)

    page = push_photo_key(authenticated_client, catch, "10:05", None, base_key=unsent_key)

    assert list_lost_keys(page) == [unsent_key]


def test_whole_record_from_a_stale_phone_does_not_purge_the_photo(authenticated_client, is_kept):
    catch, key = push_catch(authenticated_client), upload_photo(authenticated_client)
    push_photo_key(authenticated_client, catch, "10:05", key)

    post_sync(authenticated_client, catches=[{**catch, "updatedAt": format_time("10:10")}])

    assert is_kept(key)


def test_photo_that_a_deletion_saw_is_purged(authenticated_client, is_kept):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))

    push_deletion(authenticated_client, catch, "11:00", seenPhotoKeys=[catch["photoKey"]])

    assert not is_kept(catch["photoKey"])


def test_photo_that_a_deletion_did_not_see_is_listed_as_lost(authenticated_client):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))

    page = push_deletion(authenticated_client, catch, "11:00", seenPhotoKeys=[])

    assert list_lost_keys(page) == [catch["photoKey"]]


@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (30, False)])
def test_photo_that_a_deletion_did_not_see_is_kept_for_30_days(
    authenticated_client, clock, is_kept, day_count, expected
):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))
    push_deletion(authenticated_client, catch, "11:00", seenPhotoKeys=[])

    clock.advance(days=day_count)

    assert is_kept(catch["photoKey"]) is expected


def test_deletion_that_loses_to_an_edit_lists_no_lost_photo(authenticated_client):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))

    page = push_deletion(authenticated_client, catch, "09:00", seenPhotoKeys=[])

    assert list_lost_keys(page) == []


def test_lost_photo_that_a_deletion_saw_is_purged(authenticated_client, conflict, is_kept):
    catch, lost_key = conflict

    push_deletion(authenticated_client, catch, "11:00", seenPhotoKeys=[lost_key])

    assert not is_kept(lost_key)


def test_lost_photo_that_a_deletion_did_not_see_is_kept(authenticated_client, conflict, is_kept):
    catch, lost_key = conflict

    push_deletion(authenticated_client, catch, "11:00", seenPhotoKeys=[])

    assert is_kept(lost_key)


def test_second_deletion_purges_the_photo_that_it_saw(authenticated_client, is_kept):
    catch = push_catch(authenticated_client, photoKey=upload_photo(authenticated_client))
    push_deletion(authenticated_client, catch, "11:00", seenPhotoKeys=[])

    push_deletion(authenticated_client, catch, "10:30", seenPhotoKeys=[catch["photoKey"]])

    assert not is_kept(catch["photoKey"])


@pytest.mark.parametrize("fields", [{}, {"seenPhotoKeys": []}])
def test_repeated_deletion_keeps_the_photo_that_lost_to_it(authenticated_client, is_kept, fields):
    catch, key = push_catch(authenticated_client), upload_photo(authenticated_client)
    push_deletion(authenticated_client, catch, "11:00", **fields)
    push_photo_key(authenticated_client, catch, "10:30", key)

    push_deletion(authenticated_client, catch, "11:00", **fields)

    assert is_kept(key)
