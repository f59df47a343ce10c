from datetime import timedelta

from sqlalchemy import delete

from creel.auth.models import AppleGrant, AuthSession, LoginCode
from creel.jobs import Job
from creel.services import Services

# Longer than a code is valid, so that a late attempt is told that its code has expired.
LOGIN_CODE_RETENTION = timedelta(days=1)


def purge_expired_credentials(services: Services) -> None:
    now = services.clock.now()
    with services.session_factory.begin() as session:
        session.execute(delete(LoginCode).where(LoginCode.created_at <= now - LOGIN_CODE_RETENTION))
        session.execute(delete(AppleGrant).where(AppleGrant.expires_at <= now))
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))


JOBS = [Job(purge_expired_credentials, timedelta(hours=1))]
