"""Assembles the Celery worker and its beat schedule."""

from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from celery import Celery
from sqlalchemy import text

from creel.account.jobs import JOBS as ACCOUNT_JOBS
from creel.auth.jobs import JOBS as AUTH_JOBS
from creel.database import parse_database_url
from creel.identification.jobs import JOBS as IDENTIFICATION_JOBS
from creel.jobs import Job
from creel.logbook.jobs import JOBS as LOGBOOK_JOBS
from creel.media.jobs import JOBS as MEDIA_JOBS
from creel.rate_limits.jobs import JOBS as RATE_LIMIT_JOBS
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
    *WEATHER_JOBS,
]


def prune_broker_messages(services: Services) -> None:
    """The database broker hides a delivered message but never deletes it."""
    with services.session_factory.begin() as session:
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


def register_job(worker: Celery, job: Job, services: Services) -> None:
    name = job.run.__name__

    @worker.task(name=name, shared=False)
    def run_job() -> None:
        job.run(services)

    # An expiry keeps runs from piling up behind a slow one.
    options = {"expires": job.interval.total_seconds()}
    worker.conf.beat_schedule[name] = {"task": name, "schedule": job.interval, "options": options}


def create_worker(settings: Settings, services: Services) -> Celery:
    jobs = list(JOBS)
    broker_url = settings.celery_broker_url
    if broker_url is None:
        database_url = parse_database_url(settings.database_url)
        broker_url = f"sqla+{database_url.render_as_string(hide_password=False)}"
        jobs.append(Job(prune_broker_messages, timedelta(hours=1)))

    worker = Celery("creel", broker=broker_url)
    worker.conf.update(
        beat_schedule={}, task_ignore_result=True, broker_connection_max_retries=None
    )
    for job in jobs:
        register_job(worker, job, services)
    return worker


def run_worker(worker: Celery) -> None:
    for name in worker.conf.beat_schedule:
        worker.send_task(name)
    with TemporaryDirectory() as directory:
        schedule_path = Path(directory, "schedule")
        worker.worker_main(
            [
                "--quiet",
                "worker",
                "--beat",
                f"--schedule={schedule_path}",
                "--pool=threads",
                "--concurrency=4",
            ]
        )
