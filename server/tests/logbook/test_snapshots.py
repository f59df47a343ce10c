import pytest

from dev.records import build_catch, build_change, build_snapshot, build_tombstone, format_time
from tests.api_calls import post_sync

LATER = "2026-06-15T11:00:00.000Z"


def push_pending_catch(client, **fields):
    catch = build_catch(**fields)
    page = post_sync(client, catches=[catch], snapshots=[build_snapshot(catch)])
    return catch, page["cursor"]


def test_filled_snapshot_replaces_a_pending_one(authenticated_client):
    catch, _ = push_pending_catch(authenticated_client)
    filled = build_snapshot(catch, status="ok", pressureMb=1008)

    assert post_sync(authenticated_client, snapshots=[filled])["snapshots"] == [filled]


def test_pending_snapshot_does_not_replace_a_filled_one(authenticated_client):
    catch, _ = push_pending_catch(authenticated_client)
    filled = build_snapshot(catch, status="ok", pressureMb=1008)
    cursor = post_sync(authenticated_client, snapshots=[filled])["cursor"]

    assert post_sync(authenticated_client, cursor, snapshots=[build_snapshot(catch)])[
        "snapshots"
    ] == [filled]


@pytest.mark.parametrize("change", [{"caughtAt": LATER}, {"lat": 10}, {"lon": 10}], ids=list)
def test_editing_time_or_position_removes_the_snapshot(authenticated_client, change):
    catch, _ = push_pending_catch(authenticated_client)

    page = post_sync(authenticated_client, catches=[{**catch, **change, "updatedAt": LATER}])

    assert page["snapshots"] == []


def test_snapshot_follows_its_edited_catch_in_the_pull(authenticated_client):
    catch, cursor = push_pending_catch(authenticated_client)

    page = post_sync(
        authenticated_client, cursor, catches=[{**catch, "bait": "worm", "updatedAt": LATER}]
    )

    assert page["snapshots"] == [build_snapshot(catch)]


def test_snapshot_for_another_time_is_rejected(authenticated_client):
    catch, _ = push_pending_catch(authenticated_client)

    page = post_sync(
        authenticated_client, snapshots=[build_snapshot(catch, status="ok", caughtAt=LATER)]
    )

    assert page["rejections"][0]["code"] == "snapshot_mismatch"


def test_deleting_a_catch_deletes_its_snapshot(authenticated_client):
    catch, _ = push_pending_catch(authenticated_client)

    assert post_sync(authenticated_client, tombstones=[build_tombstone(catch)])["snapshots"] == []


@pytest.mark.parametrize(
    ("change", "expected_pressures"),
    [
        ({"lat": 52.4145}, [1008]),
        ({"lat": 52.4155}, []),
        ({"lon": 4.97}, [1008]),
        ({"caughtAt": format_time("06:30")}, [1008]),
        ({"caughtAt": format_time("06:31")}, []),
    ],
    ids=str,
)
def test_weather_is_kept_within_5_km_and_30_minutes(
    authenticated_client, change, expected_pressures
):
    catch, _ = push_pending_catch(authenticated_client)
    post_sync(authenticated_client, snapshots=[build_snapshot(catch, status="ok", pressureMb=1008)])

    page = post_sync(authenticated_client, catches=[{**catch, **change, "updatedAt": LATER}])

    assert [snapshot["pressureMb"] for snapshot in page["snapshots"]] == expected_pressures


@pytest.mark.parametrize(("status", "expected_pressure"), [("ok", 1016), ("unavailable", 1008)])
def test_only_new_weather_replaces_kept_weather(authenticated_client, status, expected_pressure):
    catch, _ = push_pending_catch(authenticated_client)
    post_sync(authenticated_client, snapshots=[build_snapshot(catch, status="ok", pressureMb=1008)])
    caught_at = format_time("06:10")
    post_sync(authenticated_client, catches=[build_change(catch, "11:00", caughtAt=caught_at)])
    refetched = build_snapshot(catch, caughtAt=caught_at, status=status, pressureMb=1016)

    [snapshot] = post_sync(authenticated_client, snapshots=[refetched])["snapshots"]

    assert snapshot["pressureMb"] == expected_pressure
