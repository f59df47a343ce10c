from datetime import timedelta

from sqlalchemy import delete

from creel.jobs import Job
from creel.rate_limits.models import RateLimitCounter
from creel.services import Services


def purge_rate_limit_counters(services: Services) -> None:
    with services.session_factory.begin() as session:
        session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= services.clock.now())
        )


JOBS = [Job(purge_rate_limit_counters, timedelta(hours=1))]
