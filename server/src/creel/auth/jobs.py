import logging
from datetime import timedelta

from sqlalchemy import delete, select

from creel.auth.apple.provider import AppleRequestError
from creel.auth.models import AppleGrant, AppleRevocation, AuthSession, LoginCode
from creel.jobs import Job
from creel.services import Services

logger = logging.getLogger(__name__)

# Longer than CODE_LIFETIME, so that a late attempt gets `code_expired`.
LOGIN_CODE_RETENTION = timedelta(days=1)
# The privacy policy promises that nothing of a deleted account is kept longer.
REVOCATION_RETENTION = timedelta(days=30)


def purge_expired_credentials(services: Services) -> None:
    now = services.clock.now()
    with services.session_factory.begin() as session:
        session.execute(delete(LoginCode).where(LoginCode.created_at <= now - LOGIN_CODE_RETENTION))
        session.execute(delete(AppleGrant).where(AppleGrant.expires_at <= now))
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
        session.execute(
            delete(AppleRevocation).where(AppleRevocation.created_at <= now - REVOCATION_RETENTION)
        )


def revoke_apple_tokens(services: Services) -> None:
    """A token whose revocation fails stays for the next run."""
    if services.apple_provider is None:
        return
    with services.session_factory.begin() as session:
        refresh_tokens = session.scalars(select(AppleRevocation.refresh_token)).all()
    for refresh_token in refresh_tokens:
        try:
            services.apple_provider.revoke_refresh_token(refresh_token)
        except AppleRequestError as error:
            logger.warning("An Apple token was not revoked: %s", error)
            continue
        with services.session_factory.begin() as session:
            session.execute(delete(AppleRevocation).filter_by(refresh_token=refresh_token))


JOBS = [
    Job(purge_expired_credentials, timedelta(hours=1)),
    Job(revoke_apple_tokens, timedelta(minutes=1)),
]
