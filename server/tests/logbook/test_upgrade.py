"""Upgrades a database that the first release (revision 0003) wrote."""

from pathlib import Path

import pytest
from alembic import command
from sqlalchemy import select

from creel.auth.models import User
from creel.auth.service import start_session
from creel.database import create_alembic_config, create_session_factory, migrate_database
from creel.logbook.jobs import fill_pending_snapshots
from dev.accounts import build_auth_headers
from dev.database import create_temporary_database
from dev.records import build_catch, build_change, build_tombstone, build_waypoint
from tests.api_calls import post_sync

DUMP_PATH = Path(__file__).parent / "fixtures" / "logbook_0003.sql"
PIKE_ID, UNIDENTIFIED_ID, MIAMI_ID, YEAR_1899_ID, WAYPOINT_ID, DELETED_ID = (
    f"00000000-0000-4000-8000-00000000000{number}" for number in range(1, 7)
)
PIKE = build_catch(
    id=PIKE_ID,
    photoKey="00000000-0000-4000-8000-000000000009.jpg",
    privacy="approximate",
    approximateLat=52.39,
    approximateLon=4.91,
)


@pytest.fixture
def session_factory():
    with create_temporary_database(is_migrated=False) as database_url:
        command.upgrade(create_alembic_config(database_url), "0003")
        factory = create_session_factory(database_url)
        with factory.begin() as session:
            session.connection().exec_driver_sql(DUMP_PATH.read_text())
        migrate_database(database_url)
        yield factory


@pytest.fixture
def owner_client(client, session_factory, settings, clock):
    with session_factory.begin() as session:
        user = session.scalars(select(User)).one()
        sign_in = start_session(session, settings, user, clock.now())
    client.headers.update(build_auth_headers(sign_in))
    return client


def pull_catch(client, catch_id):
    return next(catch for catch in post_sync(client)["catches"] if catch["id"] == catch_id)


def pull_snapshot(client, catch_id):
    return next(item for item in post_sync(client)["snapshots"] if item["catchId"] == catch_id)


def test_records_are_unchanged(owner_client):
    page = post_sync(owner_client)

    assert PIKE in page["catches"]
    assert page["waypoints"] == [build_waypoint(id=WAYPOINT_ID, note="Best at dusk")]
    assert page["tombstones"] == [build_tombstone(build_catch(id=DELETED_ID))]


def test_unidentified_catch_has_no_species_text(owner_client):
    assert pull_catch(owner_client, UNIDENTIFIED_ID)["speciesText"] is None


def test_time_before_1900_is_clamped(owner_client):
    assert pull_catch(owner_client, YEAR_1899_ID)["caughtAt"] == "1900-01-01T00:00:00.000Z"


def test_old_record_merges_by_field(owner_client):
    post_sync(owner_client, catches=[build_change(PIKE, "10:10", bait="worm")])
    post_sync(owner_client, catches=[build_change(PIKE, "10:05", notes="")])

    assert pull_catch(owner_client, PIKE_ID).items() >= {"bait": "worm", "notes": ""}.items()


def test_job_recomputes_only_the_tide_state(owner_client, services):
    stored = pull_snapshot(owner_client, MIAMI_ID)
    query = {"lat": stored["lat"], "lon": stored["lon"], "at": stored["caughtAt"]}
    tide_state = owner_client.get("/weather", params=query).json()["tideState"]

    fill_pending_snapshots(services)

    assert stored["staleValues"] == "tide"
    assert pull_snapshot(owner_client, MIAMI_ID) == {
        **stored,
        "tideState": tide_state,
        "staleValues": None,
    }
