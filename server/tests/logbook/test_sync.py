from concurrent.futures import ThreadPoolExecutor

import pytest

from creel.logbook.pull import PAGE_SIZE
from creel.logbook.schemas import MAX_BATCH_SIZE
from dev.records import (
    build_catch,
    build_change,
    build_snapshot,
    build_tombstone,
    build_waypoint,
    format_time,
)
from tests.api_calls import get_error, post_sync


def list_ids(records):
    return [record["id"] for record in records]


@pytest.mark.parametrize(
    ("batch_name", "record"),
    [
        ("catches", build_catch(privacy="approximate", approximateLat=52.39, approximateLon=4.91)),
        ("catches", build_catch(speciesId="cyprinus-carpio", speciesText="Mirror carp")),
        ("catches", build_catch(speciesId=None, speciesText=None, disposition="released")),
        ("catches", build_catch(fieldUpdatedAt={"bait": format_time("09:00")})),
        ("waypoints", build_waypoint(name="Å'; -- 🎣")),
    ],
)
def test_pull_returns_a_record_as_it_was_pushed(authenticated_client, batch_name, record):
    post_sync(authenticated_client, **{batch_name: [record]})

    assert post_sync(authenticated_client)[batch_name] == [record]


def test_response_has_the_server_time(authenticated_client):
    assert post_sync(authenticated_client)["serverTime"] == format_time("12:00")


@pytest.mark.parametrize("species_text", [" ", "Unidentified fish"])
def test_unidentified_catch_has_no_species_text(authenticated_client, species_text):
    catch = build_catch(speciesId=None, speciesText=species_text)

    [stored] = post_sync(authenticated_client, catches=[catch])["catches"]

    assert stored["speciesText"] is None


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
        ("caughtAt", "1900-01-01T00:30:00+01:00"),
        ("caughtAt", "2026-06-15T06:00:00"),
        ("lat", None),
        ("timeZone", None),
        ("disposition", "eaten"),
    ],
    ids=lambda value: str(value)[:24],
)
def test_invalid_record_is_rejected_by_field_and_blocks_no_other(
    authenticated_client, field, value
):
    invalid, valid = build_catch(**{field: value}), build_catch()

    page = post_sync(authenticated_client, catches=[invalid, valid])

    [rejection] = page["rejections"]
    expected = {"id": invalid["id"], "code": "invalid_record", "field": field}
    assert rejection.items() >= expected.items()
    assert page["catches"] == [valid]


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


def test_pages_deliver_every_row_once(authenticated_client):
    catches = [build_catch() for _ in range(PAGE_SIZE + 1)]
    for start in range(0, len(catches), MAX_BATCH_SIZE):
        post_sync(authenticated_client, catches=catches[start : start + MAX_BATCH_SIZE])

    first = post_sync(authenticated_client)
    second = post_sync(authenticated_client, first["cursor"])

    assert [page["hasMore"] for page in (first, second)] == [True, False]
    assert sorted(list_ids(first["catches"] + second["catches"])) == sorted(list_ids(catches))


def test_same_id_in_another_account_is_another_row(authenticated_client, create_auth_headers):
    catch = build_catch()
    post_sync(authenticated_client, catches=[catch])

    post_sync(
        authenticated_client, headers=create_auth_headers(), tombstones=[build_tombstone(catch)]
    )

    assert post_sync(authenticated_client)["catches"] == [catch]


@pytest.fixture
def full_account_client(start_client, create_auth_headers):
    client = start_client(records_per_account=1)
    client.headers.update(create_auth_headers())
    post_sync(client, catches=[build_catch()])
    return client


def test_full_account_rejects_a_new_record(full_account_client):
    [rejection] = post_sync(full_account_client, waypoints=[build_waypoint()])["rejections"]

    assert rejection["code"] == "record_limit_reached"


def test_full_account_accepts_an_edit(full_account_client):
    [catch] = post_sync(full_account_client)["catches"]

    page = post_sync(full_account_client, catches=[build_change(catch, "10:05", bait="worm")])

    assert page["catches"][0]["bait"] == "worm"


def test_full_account_stores_no_deletion_of_an_unknown_record(full_account_client):
    page = post_sync(full_account_client, tombstones=[build_tombstone(build_catch())])

    assert page["tombstones"] == []
