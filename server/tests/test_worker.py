import pytest
from celery.beat import SchedulingError
from sqlalchemy import text

from creel.database import create_session_factory, parse_database_url
from creel.worker import ReconnectingScheduler, create_worker, prepare_database_broker
from dev.database import connect_to_cluster, create_temporary_database
from dev.server_process import wait_until


def set_database_reachable(database_url, is_reachable):
    url = parse_database_url(database_url)
    with connect_to_cluster(url) as connection:
        connection.execute(text(f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS {is_reachable}"))
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
            ),
            {"name": url.database},
        )


def test_scheduler_sends_jobs_again_after_a_database_outage(settings, services):
    with create_temporary_database(is_migrated=False) as database_url:
        worker = create_worker(settings.model_copy(update={"database_url": database_url}), services)
        scheduler = ReconnectingScheduler(worker)
        entry = scheduler.schedule["purge_deleted_accounts"]
        scheduler.apply_async(entry, scheduler.producer)
        set_database_reachable(database_url, False)
        with pytest.raises(SchedulingError):
            scheduler.apply_async(entry, scheduler.producer)
        set_database_reachable(database_url, True)

        scheduler.apply_async(entry, scheduler.producer)

        with create_session_factory(database_url).begin() as session:
            assert session.scalar(text("SELECT count(*) FROM kombu_message")) == 2


@pytest.fixture
def prepared_database_url(settings, services):
    with create_temporary_database(is_migrated=False) as database_url:
        prepare_database_broker(
            create_worker(settings.model_copy(update={"database_url": database_url}), services)
        )
        yield database_url


def test_preparing_the_broker_creates_its_queue(prepared_database_url):
    with create_session_factory(prepared_database_url).begin() as session:
        assert session.scalars(text("SELECT name FROM kombu_queue")).all() == ["celery"]


def test_preparing_the_broker_leaves_no_connection_for_a_fork_to_inherit(prepared_database_url):
    url = parse_database_url(prepared_database_url)
    query = text("SELECT count(*) FROM pg_stat_activity WHERE datname = :name")

    with connect_to_cluster(url) as connection:
        wait_until(lambda: connection.scalar(query, {"name": url.database}) == 0, timeout_seconds=5)
