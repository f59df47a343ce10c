from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from threading import Event
from unittest.mock import Mock

import pytest
from celery.beat import SchedulingError
from sqlalchemy import text

from creel.database import create_session_factory, parse_database_url
from creel.jobs import Job
from creel.worker import ReconnectingScheduler, create_worker, register_job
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
        with suppress(SchedulingError):
            scheduler.apply_async(entry, scheduler.producer)
        set_database_reachable(database_url, True)

        scheduler.apply_async(entry, scheduler.producer)

        with create_session_factory(database_url).begin() as session:
            assert session.scalar(text("SELECT count(*) FROM kombu_message")) == 2


@pytest.fixture
def create_task(settings, services):
    """A function that registers `run` as a job, and returns its Celery task."""

    def register_task(run):
        worker = create_worker(settings, services)
        register_job(worker, Job(run, timedelta(minutes=1)), services)
        return worker.tasks[run.__name__]

    return register_task


def test_run_is_skipped_while_the_previous_one_lasts(create_task):
    has_started, may_finish = Event(), Event()

    def block_until_released(services):
        has_started.set()
        may_finish.wait(timeout=60)

    run = Mock(side_effect=block_until_released, __name__="slow_job")
    task = create_task(run)
    with ThreadPoolExecutor() as pool:
        pool.submit(task)
        has_started.wait(timeout=60)
        task()
        may_finish.set()

    assert run.call_count == 1


def test_job_runs_again_after_a_failed_run(create_task):
    run = Mock(side_effect=[OSError, None], __name__="failing_job")
    task = create_task(run)
    with suppress(OSError):
        task()

    task()

    assert run.call_count == 2


def test_worker_has_a_free_thread_while_every_job_runs(settings, services):
    configuration = create_worker(settings, services).conf

    assert configuration.worker_concurrency > len(configuration.beat_schedule)
