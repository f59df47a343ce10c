import pytest
from celery.beat import SchedulingError
from sqlalchemy import text

from creel.database import create_session_factory, parse_database_url
from creel.worker import ReconnectingScheduler, create_worker
from dev.database import connect_to_cluster, create_temporary_database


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
