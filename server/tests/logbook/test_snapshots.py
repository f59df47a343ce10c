import pytest

from creel.logbook.jobs import fill_pending_snapshots
from dev.records import build_catch, build_snapshot, build_tombstone
from dev.weather import add_sample_weather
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


def test_job_fills_a_snapshot_with_the_weather_of_the_catch(
    authenticated_client, start_client, services
):
    services = add_sample_weather(services)
    catch, cursor = push_pending_catch(authenticated_client)
    query = {"lat": catch["lat"], "lon": catch["lon"], "at": catch["caughtAt"]}
    report = start_client(weather_store=services.weather_store).get("/weather", params=query).json()

    fill_pending_snapshots(services)

    [snapshot] = post_sync(authenticated_client, cursor)["snapshots"]
    assert (snapshot["status"], snapshot["pressureMb"]) == (
        "ok",
        report["conditions"]["pressureMb"],
    )


def test_job_does_not_change_the_catch(authenticated_client, services):
    _, cursor = push_pending_catch(authenticated_client)

    fill_pending_snapshots(add_sample_weather(services))

    assert post_sync(authenticated_client, cursor)["catches"] == []


def test_job_marks_a_catch_before_the_history_unavailable(authenticated_client, services):
    push_pending_catch(authenticated_client, caughtAt="1999-01-01T00:00:00.000Z")

    fill_pending_snapshots(add_sample_weather(services))

    assert post_sync(authenticated_client)["snapshots"][0]["status"] == "unavailable"


def test_job_leaves_a_snapshot_pending_without_weather_data(authenticated_client, services):
    push_pending_catch(authenticated_client)

    fill_pending_snapshots(services)

    assert post_sync(authenticated_client)["snapshots"][0]["status"] == "pending"
