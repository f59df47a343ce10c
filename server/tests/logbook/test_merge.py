"""Conflicts between edits and deletions. The server's time is 12:00."""

import pytest

from dev.records import (
    build_catch,
    build_change,
    build_tombstone,
    build_waypoint,
    create_photo_key,
    format_time,
)
from tests.api_calls import post_sync

SYDNEY = {
    "lat": -33.85,
    "lon": 151.21,
    "timeZone": "Australia/Sydney",
    "approximateLat": -33.86,
    "approximateLon": 151.22,
}


@pytest.fixture
def catch(authenticated_client):
    """A stored catch that was last edited at 10:00."""
    record = build_catch(privacy="exact")
    post_sync(authenticated_client, catches=[record])
    return record


@pytest.fixture
def push_changes(authenticated_client):
    """A function that pushes each change in a request of its own, and returns the last page."""

    def push(*changes):
        for change in changes:
            batch_name = "tombstones" if "kind" in change else "catches"
            page = post_sync(authenticated_client, **{batch_name: [change]})
        return page

    return push


def build_deletion(record, time_of_day):
    return build_tombstone(record, updatedAt=format_time(time_of_day))


def build_whole_record(record, time_of_day, **fields):
    """A record with only the keys that version 1.0 of the app sends."""
    known = {key: record[key] for key in record.keys() - {"disposition", "fieldUpdatedAt"}}
    return known | build_change(record, time_of_day, **fields)


@pytest.mark.parametrize("order", [1, -1])
def test_edits_of_different_fields_merge(catch, push_changes, order):
    first_values = {"photoKey": create_photo_key(), "weightKg": 5, "privacy": "hidden"}
    changes = [build_change(catch, "10:05", **first_values), build_change(catch, "10:10", notes="")]

    [stored] = push_changes(*changes[::order])["catches"]

    assert stored.items() >= {**first_values, "notes": "", "bait": catch["bait"]}.items()


@pytest.mark.parametrize("order", [1, -1])
def test_later_edit_of_one_field_wins(catch, push_changes, order):
    changes = [build_change(catch, "10:05", bait="worm"), build_change(catch, "10:10", bait=None)]

    [stored] = push_changes(*changes[::order])["catches"]

    assert stored["bait"] is None


def test_each_field_of_a_change_has_its_own_time(catch, push_changes):
    change = build_change(
        catch, "10:20", bait="worm", notes="Later", fieldUpdatedAt={"bait": format_time("10:05")}
    )

    [stored] = push_changes(build_change(catch, "10:10", bait="jig", notes=""), change)["catches"]

    assert stored.items() >= {"bait": "jig", "notes": "Later"}.items()


def test_position_is_replaced_with_its_zone_and_approximate_point(catch, push_changes):
    earlier_position = {key: catch[key] for key in SYDNEY} | {"lat": 52.5}

    [stored] = push_changes(
        build_change(catch, "10:10", **SYDNEY), build_change(catch, "10:05", **earlier_position)
    )["catches"]

    assert stored.items() >= SYDNEY.items()


@pytest.mark.parametrize("values", [{"lat": 10}, {"speciesId": "perca-fluviatilis"}], ids=str)
def test_part_of_a_field_is_rejected(catch, push_changes, values):
    [rejection] = push_changes(build_change(catch, "10:05", **values))["rejections"]

    assert rejection["code"] == "invalid_record"


def test_waypoint_edits_of_different_fields_merge(authenticated_client):
    waypoint = build_waypoint()
    post_sync(authenticated_client, waypoints=[waypoint])
    post_sync(authenticated_client, waypoints=[build_change(waypoint, "10:05", note="At dusk")])

    page = post_sync(authenticated_client, waypoints=[build_change(waypoint, "10:10", name="Bay")])

    assert page["waypoints"][0].items() >= {"name": "Bay", "note": "At dusk"}.items()


def test_whole_record_sets_every_field_that_it_has(catch, push_changes):
    record = build_whole_record(catch, "10:10", notes="Whole")

    [stored] = push_changes(build_change(catch, "10:05", bait="worm"), record)["catches"]

    assert stored.items() >= record.items()


def test_field_that_the_sender_does_not_know_is_kept(catch, push_changes):
    [stored] = push_changes(
        build_change(catch, "10:05", disposition="released"), build_whole_record(catch, "10:10")
    )["catches"]

    assert stored["disposition"] == "released"


def test_field_that_the_server_does_not_know_is_ignored(catch, push_changes):
    assert push_changes(build_change(catch, "10:05", girthCm=30))["catches"] == [catch]


def test_losing_edit_returns_the_stored_row_from_behind_the_cursor(authenticated_client, catch):
    cursor = post_sync(authenticated_client)["cursor"]

    page = post_sync(authenticated_client, cursor, catches=[build_change(catch, "09:00", bait="x")])

    assert page["catches"] == [catch]


def test_tie_between_edits_goes_to_the_stored_row(catch, push_changes):
    assert push_changes(build_change(catch, "10:00", bait="worm"))["catches"] == [catch]


@pytest.mark.parametrize("order", [1, -1])
@pytest.mark.parametrize("edited_at", ["10:04", "10:05"])
def test_deletion_beats_an_edit_that_is_not_later(catch, push_changes, edited_at, order):
    changes = [build_change(catch, edited_at, bait="worm"), build_deletion(catch, "10:05")]

    page = push_changes(*changes[::order])

    assert page["catches"] == []


def test_deletion_loses_to_a_later_edit(catch, push_changes):
    page = push_changes(build_change(catch, "10:10", bait="worm"), build_deletion(catch, "10:05"))

    assert len(page["catches"]) == 1


def test_partial_edit_after_a_deletion_is_rejected_as_incomplete(catch, push_changes):
    page = push_changes(build_deletion(catch, "10:05"), build_change(catch, "10:10", bait="worm"))

    assert page["rejections"][0]["code"] == "record_incomplete"


def test_whole_record_after_a_deletion_replaces_the_tombstone(catch, push_changes):
    page = push_changes(build_deletion(catch, "10:05"), build_whole_record(catch, "10:10"))

    assert len(page["catches"]) == 1
    assert page["tombstones"] == []


def test_future_update_time_is_clamped(catch, push_changes):
    [stored] = push_changes(build_change(catch, "23:00", bait="worm"))["catches"]

    assert stored["updatedAt"] == format_time("12:00")


@pytest.mark.parametrize("retry_delay_minutes", [0, 10])
@pytest.mark.parametrize("is_deletion", [False, True])
def test_retry_from_a_fast_clock_changes_nothing(
    catch, push_changes, clock, is_deletion, retry_delay_minutes
):
    fast_edit = build_whole_record(catch, "12:02", notes="From the fast clock")
    push_changes(fast_edit)
    clock.advance(minutes=1)
    later_edit = build_change(catch, "12:01", notes="Later")
    expected_cursor = push_changes(build_deletion(catch, "12:01") if is_deletion else later_edit)[
        "cursor"
    ]
    clock.advance(minutes=retry_delay_minutes, seconds=1)

    assert push_changes(fast_edit)["cursor"] == expected_cursor


def test_retried_deletion_from_a_fast_clock_keeps_a_later_edit(catch, push_changes, clock):
    fast_deletion = build_deletion(catch, "12:02")
    push_changes(fast_deletion)
    clock.advance(minutes=1)
    push_changes(build_whole_record(catch, "12:01"))

    assert len(push_changes(fast_deletion)["catches"]) == 1
