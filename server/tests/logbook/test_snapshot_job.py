from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from creel.logbook.jobs import SNAPSHOT_BATCH_SIZE, fill_pending_snapshots
from creel.logbook.models import Snapshot
from dev.records import build_catch, build_snapshot
from dev.weather import add_sample_weather
from tests.api_calls import post_sync

BEFORE_HISTORY = "1999-01-01T00:00:00.000Z"


@pytest.fixture
def weather_services(services):
    return add_sample_weather(services)


def push_catches(client, catches, **snapshot_fields):
    snapshots = [build_snapshot(catch, **snapshot_fields) for catch in catches]
    return post_sync(client, catches=catches, snapshots=snapshots)["cursor"]


def list_statuses(client):
    return [snapshot["status"] for snapshot in post_sync(client)["snapshots"]]


def test_fills_a_snapshot_with_the_weather_of_the_catch(
    authenticated_client, start_client, weather_services
):
    catch = build_catch()
    push_catches(authenticated_client, [catch])
    weather_client = start_client(weather_store=weather_services.weather_store)
    query = {"lat": catch["lat"], "lon": catch["lon"], "at": catch["caughtAt"]}
    conditions = weather_client.get("/weather", params=query).json()["conditions"]

    fill_pending_snapshots(weather_services)

    [snapshot] = post_sync(authenticated_client)["snapshots"]
    assert snapshot.items() >= {"status": "ok", "pressureMb": conditions["pressureMb"]}.items()


def test_does_not_change_the_catch(authenticated_client, weather_services):
    cursor = push_catches(authenticated_client, [build_catch()])

    fill_pending_snapshots(weather_services)

    assert post_sync(authenticated_client, cursor)["catches"] == []


def test_marks_a_catch_before_the_history_unavailable(authenticated_client, weather_services):
    push_catches(authenticated_client, [build_catch(caughtAt=BEFORE_HISTORY)])

    fill_pending_snapshots(weather_services)

    assert list_statuses(authenticated_client) == ["unavailable"]


def test_leaves_a_snapshot_pending_without_weather_data(authenticated_client, services):
    push_catches(authenticated_client, [build_catch()])

    fill_pending_snapshots(services)

    assert list_statuses(authenticated_client) == ["pending"]


def test_refetches_weather_that_a_small_edit_kept(authenticated_client, weather_services):
    push_catches(authenticated_client, [build_catch()], status="ok", tempC=-80, staleValues="all")

    fill_pending_snapshots(weather_services)

    assert post_sync(authenticated_client)["snapshots"][0]["tempC"] > -80


def test_keeps_weather_that_cannot_be_refetched(authenticated_client, weather_services):
    catches = [build_catch(caughtAt=BEFORE_HISTORY)]
    push_catches(authenticated_client, catches, status="ok", tempC=-80, staleValues="all")

    fill_pending_snapshots(weather_services)

    [snapshot] = post_sync(authenticated_client)["snapshots"]
    assert snapshot.items() >= {"status": "ok", "tempC": -80, "staleValues": None}.items()


def test_invalid_row_blocks_no_other(authenticated_client, weather_services, session_factory):
    invalid = build_catch()
    cursor = push_catches(authenticated_client, [invalid, build_catch()])
    with session_factory.begin() as session:
        session.execute(
            update(Snapshot)
            .filter_by(catch_id=invalid["id"])
            .values(caught_at=datetime(1899, 12, 31, tzinfo=UTC))
        )

    fill_pending_snapshots(weather_services)

    assert len(post_sync(authenticated_client, cursor)["snapshots"]) == 1


def test_commits_one_batch_when_the_time_limit_has_passed(authenticated_client, weather_services):
    push_catches(authenticated_client, [build_catch() for _ in range(SNAPSHOT_BATCH_SIZE + 1)])

    fill_pending_snapshots(weather_services, time_limit_seconds=0)

    assert list_statuses(authenticated_client).count("ok") == SNAPSHOT_BATCH_SIZE


def test_next_run_starts_with_the_rows_that_were_not_attempted(
    authenticated_client, services, weather_services, clock
):
    newer_catches = [build_catch() for _ in range(SNAPSHOT_BATCH_SIZE)]
    push_catches(authenticated_client, [*newer_catches, build_catch(caughtAt=BEFORE_HISTORY)])
    fill_pending_snapshots(services, time_limit_seconds=0)
    clock.advance(minutes=1)

    fill_pending_snapshots(weather_services, time_limit_seconds=0)

    assert "unavailable" in list_statuses(authenticated_client)
