from concurrent.futures import ThreadPoolExecutor

import pytest

from creel.logbook.pull import PAGE_SIZE
from creel.logbook.schemas import MAX_BATCH_SIZE
from dev.records import (
    build_catch,
    build_snapshot,
    build_tombstone,
    build_waypoint,
    create_photo_key,
)
from tests.api_calls import get_error, post_sync, upload_photo


def format_time(time_of_day):
    return f"2026-06-15T{time_of_day}:00.000Z"


def edit_record(record, time_of_day, **fields):
    return {**record, "updatedAt": format_time(time_of_day), **fields}


def list_ids(records):
    return [record["id"] for record in records]


def test_new_phone_gets_the_records_as_they_were_sent(authenticated_client):
    catch = build_catch(privacy="approximate", approximateLat=52.39, approximateLon=4.91)
    waypoint = build_waypoint(name="Å'; -- 🎣")
    post_sync(authenticated_client, catches=[catch], waypoints=[waypoint])

    page = post_sync(authenticated_client)

    assert (page["catches"], page["waypoints"]) == ([catch], [waypoint])


def test_pull_returns_only_changes_after_the_cursor(authenticated_client):
    cursor = post_sync(authenticated_client, catches=[build_catch()])["cursor"]
    catch = build_catch()
    post_sync(authenticated_client, catches=[catch])

    assert post_sync(authenticated_client, cursor)["catches"] == [catch]


def test_repeated_push_changes_nothing(authenticated_client):
    catch = build_catch()

    assert post_sync(authenticated_client, catches=[catch]) == post_sync(
        authenticated_client, catches=[catch]
    )


def test_later_edit_wins(authenticated_client):
    catch = build_catch()
    later_edit = edit_record(catch, "10:05", bait="worm")
    post_sync(authenticated_client, catches=[catch])

    assert post_sync(authenticated_client, catches=[later_edit])["catches"] == [later_edit]


def test_losing_edit_gets_the_winner_even_behind_the_cursor(authenticated_client):
    catch = build_catch()
    cursor = post_sync(authenticated_client, catches=[catch])["cursor"]

    page = post_sync(
        authenticated_client, cursor, catches=[edit_record(catch, "09:00", bait="worm")]
    )

    assert page["catches"] == [catch]


def test_tie_between_edits_goes_to_the_stored_row(authenticated_client):
    catch = build_catch()
    post_sync(authenticated_client, catches=[catch])

    assert post_sync(authenticated_client, catches=[{**catch, "bait": "worm"}])["catches"] == [
        catch
    ]


@pytest.mark.parametrize("order", [("catches", "tombstones"), ("tombstones", "catches")])
def test_tie_goes_to_the_deletion(authenticated_client, order):
    catch = build_catch()
    batches = {"catches": [catch], "tombstones": [build_tombstone(catch)]}

    for name in order:
        page = post_sync(authenticated_client, **{name: batches[name]})

    assert (page["catches"], page["tombstones"]) == ([], batches["tombstones"])


def test_edit_after_a_deletion_restores_the_row(authenticated_client):
    waypoint = build_waypoint()
    post_sync(authenticated_client, tombstones=[build_tombstone(waypoint)])

    page = post_sync(authenticated_client, waypoints=[edit_record(waypoint, "10:05")])

    assert (list_ids(page["waypoints"]), page["tombstones"]) == ([waypoint["id"]], [])


def test_deletion_beats_an_earlier_edit_and_spares_its_batch(authenticated_client):
    deleted, added = build_catch(), build_catch()
    post_sync(
        authenticated_client, tombstones=[build_tombstone(deleted, updatedAt=format_time("10:05"))]
    )

    page = post_sync(authenticated_client, catches=[deleted, added])

    assert page["catches"] == [added]


def test_future_update_time_is_clamped(authenticated_client):
    page = post_sync(authenticated_client, catches=[build_catch(updatedAt="2036-01-01T00:00:00Z")])

    assert page["catches"][0]["updatedAt"] == format_time("12:00")


def test_offset_time_is_stored_as_utc(authenticated_client):
    page = post_sync(
        authenticated_client, catches=[build_catch(caughtAt="2026-06-14T11:14:00-08:00")]
    )

    assert page["catches"][0]["caughtAt"] == "2026-06-14T19:14:00.000Z"


@pytest.mark.parametrize(("time_of_day", "codes"), [("12:05", []), ("12:06", ["caught_in_future"])])
def test_caught_at_has_five_minutes_of_tolerance(authenticated_client, time_of_day, codes):
    page = post_sync(authenticated_client, catches=[build_catch(caughtAt=format_time(time_of_day))])

    assert [rejection["code"] for rejection in page["rejections"]] == codes


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("lengthCm", 600),
        ("weightKg", -1),
        ("lat", 91),
        ("notes", "x" * 2001),
        ("photoKey", "../photo.jpg"),
        ("caughtAt", "0001-01-01T00:00:00+14:00"),
        ("caughtAt", "2026-06-15T06:00:00"),
    ],
    ids=lambda value: str(value)[:24],
)
def test_invalid_record_is_rejected_by_field_and_blocks_no_other(
    authenticated_client, field, value
):
    invalid, valid = build_catch(**{field: value}), build_catch()

    page = post_sync(authenticated_client, catches=[invalid, valid])

    [rejection] = page["rejections"]
    assert (rejection["id"], rejection["field"]) == (invalid["id"], field)
    assert page["catches"] == [valid]


@pytest.mark.parametrize(("species_text", "catch_count"), [("Mystery eel", 1), (" ", 0), (None, 0)])
def test_catch_without_species_id_needs_species_text(
    authenticated_client, species_text, catch_count
):
    page = post_sync(
        authenticated_client, catches=[build_catch(speciesId=None, speciesText=species_text)]
    )

    assert len(page["catches"]) == catch_count


def test_nul_character_is_dropped_from_text(authenticated_client):
    assert (
        post_sync(authenticated_client, catches=[build_catch(notes="a\0b")])["catches"][0]["notes"]
        == "ab"
    )


def test_oversized_batch_is_refused(authenticated_client):
    body = {"cursor": 0, "catches": [build_catch()] * (MAX_BATCH_SIZE + 1)}

    assert get_error(authenticated_client.post("/sync", json=body)) == (422, "invalid_request")


def test_largest_valid_request_fits_the_body_limit(authenticated_client):
    text = "🎣" * 100
    catches = [
        build_catch(speciesId=text, speciesText=text, bait=text, notes=text * 20)
        for _ in range(MAX_BATCH_SIZE)
    ]

    page = post_sync(
        authenticated_client,
        catches=catches,
        snapshots=[build_snapshot(catch) for catch in catches],
        waypoints=[build_waypoint(name=text[:60], note=text * 5) for _ in catches],
        tombstones=[build_tombstone(build_catch()) for _ in catches],
    )

    assert page["rejections"] == []


def test_pages_deliver_every_row_once(authenticated_client):
    catches = [build_catch() for _ in range(PAGE_SIZE + 1)]
    for start in range(0, len(catches), MAX_BATCH_SIZE):
        post_sync(authenticated_client, catches=catches[start : start + MAX_BATCH_SIZE])

    first = post_sync(authenticated_client)
    second = post_sync(authenticated_client, first["cursor"])

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert sorted(list_ids(first["catches"] + second["catches"])) == sorted(list_ids(catches))


def test_cursor_skips_no_concurrent_commit(authenticated_client):
    catches = [build_catch() for _ in range(40)]
    pulled_ids, cursor = [], 0

    with ThreadPoolExecutor(8) as pool:
        pushes = [
            pool.submit(post_sync, authenticated_client, catches=[catch]) for catch in catches
        ]
        is_last_pull = False
        while not is_last_pull:
            is_last_pull = all(push.done() for push in pushes)
            page = post_sync(authenticated_client, cursor)
            pulled_ids += list_ids(page["catches"])
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(list_ids(catches))


def test_same_id_in_another_account_is_another_row(authenticated_client, create_auth_headers):
    catch = build_catch()
    post_sync(authenticated_client, catches=[catch])
    other_catch = edit_record(catch, "09:00", bait="worm")
    other_headers = create_auth_headers()

    other_page = post_sync(authenticated_client, headers=other_headers, catches=[other_catch])
    post_sync(authenticated_client, headers=other_headers, tombstones=[build_tombstone(catch)])

    assert (other_page["catches"], post_sync(authenticated_client)["catches"]) == (
        [other_catch],
        [catch],
    )


def test_push_names_the_photos_that_the_server_lacks(authenticated_client):
    missing_key = create_photo_key()
    catches = [
        build_catch(photoKey=upload_photo(authenticated_client)),
        build_catch(photoKey=missing_key),
    ]

    assert post_sync(authenticated_client, catches=catches)["missingPhotoKeys"] == [missing_key]


def test_full_account_rejects_only_new_records(start_client, create_auth_headers):
    client = start_client(records_per_account=1)
    client.headers.update(create_auth_headers())
    catch, waypoint = build_catch(), build_waypoint()
    post_sync(client, catches=[catch])
    edit = edit_record(catch, "10:05", bait="worm")

    page = post_sync(client, catches=[edit], waypoints=[waypoint])

    assert [(item["id"], item["code"]) for item in page["rejections"]] == [
        (waypoint["id"], "record_limit_reached")
    ]
    assert (page["catches"], page["waypoints"]) == ([edit], [])


def test_full_account_stores_no_deletion_of_an_unknown_record(start_client, create_auth_headers):
    client = start_client(records_per_account=1)
    client.headers.update(create_auth_headers())
    post_sync(client, catches=[build_catch()])

    assert post_sync(client, tombstones=[build_tombstone(build_catch())])["tombstones"] == []
