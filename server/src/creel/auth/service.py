"""Users and their sessions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from creel.auth.errors import UnauthorizedError
from creel.auth.models import AppleGrant, AuthSession, LoginCode, User
from creel.auth.schemas import SessionStatus, SignIn
from creel.auth.tokens import sign_claims, verify_claims
from creel.database import SessionFactory
from creel.notifications import notify_devices
from creel.retained_usage.service import hash_identities, inherit_usage
from creel.services import Services
from creel.settings import Settings

SESSION_AUDIENCE = "creel:session"
SESSION_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID


def start_session(session: Session, settings: Settings, user: User, now: datetime) -> SignIn:
    """Signs `user` in. A user that is not stored yet becomes a new account."""
    is_new_account = user not in session
    session.add(user)
    session.flush()
    auth_session = AuthSession(user_id=user.id, id=uuid4(), expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    inherit_usage(session, user.id, hash_user_identities(settings, user), now)
    return build_sign_in(settings, user, auth_session.id, is_new_account)


def hash_user_identities(settings: Settings, user: User) -> list[str]:
    return hash_identities(settings.secret_key, email=user.email, apple=user.apple_subject)


def build_sign_in(settings: Settings, user: User, session_id: UUID, is_new_account: bool) -> SignIn:
    claims = {"sub": str(user.id), "sid": str(session_id)}
    return SignIn(
        token=sign_claims(claims, SESSION_AUDIENCE, settings.secret_key),
        user_id=user.id,
        email=user.email,
        is_new_account=is_new_account,
    )


def parse_token(settings: Settings, token: str) -> tuple[UUID, UUID]:
    """Returns the user id and the session id, without checking that either still exists."""
    try:
        claims = verify_claims(token, SESSION_AUDIENCE, settings.secret_key)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid.") from error
    return UUID(claims["sub"]), UUID(claims["sid"])


def get_session_user(session: Session, user_id: UUID, session_id: UUID, now: datetime) -> User:
    user = session.scalar(
        select(User)
        .join(AuthSession)
        .where(User.id == user_id, AuthSession.id == session_id, AuthSession.expires_at > now)
    )
    if user is None:
        raise UnauthorizedError("The session has expired or was revoked.")
    return user


def authenticate_token(settings: Settings, services: Services, token: str) -> Caller:
    user_id, session_id = parse_token(settings, token)
    with services.session_factory.begin() as session:
        user = get_session_user(session, user_id, session_id, services.clock.now())
    return Caller(user, session_id)


def get_session_status(settings: Settings, services: Services, token: str) -> SessionStatus:
    user_id, session_id = parse_token(settings, token)
    with services.session_factory.begin() as session:
        # Read first: a deletion that commits between the two reads must not look like an expiry.
        auth_session = session.get(AuthSession, (user_id, session_id))
        user = session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        return SessionStatus(state="account_deleted")
    if auth_session is None or auth_session.expires_at <= services.clock.now():
        return SessionStatus(state="expired")
    return SessionStatus(state="active")


def revoke_all_credentials(session_factory: SessionFactory) -> int:
    """Deletes every session and one-time code. Returns the number of sessions."""
    with session_factory.begin() as session:
        session_count = session.execute(select(func.count(AuthSession.id))).scalar_one()
        for model in (AuthSession, LoginCode, AppleGrant):
            session.execute(delete(model))
    return session_count


def revoke_session(services: Services, caller: Caller) -> None:
    with services.session_factory.begin() as session:
        session.execute(delete(AuthSession).filter_by(user_id=caller.user.id, id=caller.session_id))
        notify_devices(session, caller.user.id)


def find_and_lock_user(session: Session, **columns: object) -> User | None:
    """The undeleted user with these column values, locked until the transaction ends.

    Every change to a user's rows or files holds this lock. It makes quota reservations atomic,
    commits sync revisions in order, and lets nothing be written after the account's deletion.
    """
    return session.scalar(select(User).filter_by(deleted_at=None, **columns).with_for_update())


def lock_user(session: Session, user_id: UUID) -> User:
    user = find_and_lock_user(session, id=user_id)
    if user is None:
        raise UnauthorizedError("The account was deleted.")
    return user
