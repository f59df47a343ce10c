from datetime import timedelta

from sqlalchemy import delete

from creel.jobs import Job
from creel.retained_usage.models import RetainedUsage
from creel.services import Services


def purge_retained_usage(services: Services) -> None:
    is_expired = RetainedUsage.expires_at <= services.clock.now()
    with services.session_factory.begin() as session:
        session.execute(delete(RetainedUsage).where(is_expired, RetainedUsage.user_id.is_(None)))


JOBS = [Job(purge_retained_usage, timedelta(hours=1))]
