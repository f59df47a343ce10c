"""Assembles the Celery worker and its beat schedule."""

from datetime import timedelta
from threading import Lock, Thread
from typing import Any

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler, Service
from celery.signals import worker_ready
from sqlalchemy import text

from creel.account.jobs import JOBS as ACCOUNT_JOBS
from creel.auth.jobs import JOBS as AUTH_JOBS
from creel.database import CONNECT_ARGUMENTS, parse_database_url
from creel.identification.jobs import JOBS as IDENTIFICATION_JOBS
from creel.jobs import Job
from creel.logbook.jobs import JOBS as LOGBOOK_JOBS
from creel.media.jobs import JOBS as MEDIA_JOBS
from creel.rate_limits.jobs import JOBS as RATE_LIMIT_JOBS
from creel.retained_usage.jobs import JOBS as RETAINED_USAGE_JOBS
from creel.services import Services
from creel.settings import Settings
from creel.weather.jobs import JOBS as WEATHER_JOBS

JOBS = [
    *ACCOUNT_JOBS,
    *AUTH_JOBS,
    *IDENTIFICATION_JOBS,
    *LOGBOOK_JOBS,
    *MEDIA_JOBS,
    *RATE_LIMIT_JOBS,
    *RETAINED_USAGE_JOBS,
    *WEATHER_JOBS,
]


def prune_broker_messages(services: Services) -> None:
    """The database broker hides a delivered message but never deletes it."""
    with services.session_factory.begin() as session:
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


class ReconnectingScheduler(Scheduler):
    """Keeps the schedule in memory, and connects for each message.

    Celery's own scheduler keeps one producer, which stays broken after an outage of the database
    broker, so that no job would run again.
    """

    def apply_async(
        self, entry: ScheduleEntry, producer: Any = None, advance: bool = True, **kwargs: Any
    ) -> Any:
        with self.app.connection_for_write() as connection:
            return super().apply_async(entry, connection.Producer(), advance, **kwargs)


def register_job(worker: Celery, job: Job, services: Services) -> None:
    name = job.run.__name__
    run_lock = Lock()

    @worker.task(name=name, shared=False)
    def run_job() -> None:
        """Skips the run while the previous one lasts, so that a job holds at most one thread."""
        if run_lock.acquire(blocking=False):
            try:
                job.run(services)
            finally:
                run_lock.release()

    worker.conf.beat_schedule[name] = {
        "task": name,
        "schedule": job.interval,
        # Makes the job due at start.
        "last_run_at": worker.now() - job.interval,
        # Discards a message that no worker consumed within one interval.
        "options": {"expires": job.interval.total_seconds()},
    }


def create_worker(settings: Settings, services: Services) -> Celery:
    worker = Celery("creel", broker=settings.celery_broker_url)
    worker.conf.update(
        beat_schedule={},
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    if settings.celery_broker_url is None:
        database_url = parse_database_url(settings.database_url)
        worker.conf.update(
            broker_url=f"sqla+{database_url.render_as_string(hide_password=False)}",
            broker_transport_options={"pool_pre_ping": True, "connect_args": CONNECT_ARGUMENTS},
        )
        register_job(worker, Job(prune_broker_messages, timedelta(hours=1)), services)
    for job in JOBS:
        register_job(worker, job, services)
    # One thread for each job, so that a slow job delays no other, and one for skipped runs.
    worker.conf.update(worker_pool="threads", worker_concurrency=len(worker.conf.beat_schedule) + 1)
    return worker


def run_worker(worker: Celery) -> None:
    beat = Service(worker, scheduler_cls=ReconnectingScheduler)

    # By then the worker has created the broker's queue, which beat would otherwise race to do.
    @worker_ready.connect
    def start_beat(**_: Any) -> None:
        # A thread ends with the worker, whereas the child process of `--beat` survives SIGKILL.
        Thread(target=beat.start, name="beat", daemon=True).start()

    worker.worker_main(["--quiet", "worker"])
