from uuid import UUID

from sqlalchemy import delete

from creel.account.schemas import Account
from creel.auth.models import AuthSession, LoginCode, Units, User
from creel.auth.service import find_and_lock_user, get_session_user, lock_user, parse_token
from creel.entitlements.models import Subscription
from creel.entitlements.service import get_entitlement
from creel.identification.quota import get_quota
from creel.notifications import notify_devices
from creel.services import Services
from creel.settings import Settings


def get_account(services: Services, user: User) -> Account:
    now = services.clock.now()
    with services.session_factory.begin() as session:
        return Account(
            id=user.id,
            email=user.email,
            units=user.units,
            entitlement=get_entitlement(session, user.id, now),
            quota=get_quota(session, user.id, now),
        )


def set_units(services: Services, user_id: UUID, units: Units) -> User:
    with services.session_factory.begin() as session:
        user = lock_user(session, user_id)
        user.units = units
        return user


def delete_account(settings: Settings, services: Services, token: str) -> None:
    """Revokes the sessions and frees the address and store plan for a new account.

    `purge_deleted_accounts` removes the remaining rows and the files.
    """
    user_id, session_id = parse_token(settings, token)
    with services.session_factory.begin() as session:
        if find_and_lock_user(session, id=user_id) is None:
            return
        user = get_session_user(session, user_id, session_id, services.clock.now())
        session.execute(delete(LoginCode).filter_by(email=user.email))
        session.execute(delete(AuthSession).filter_by(user_id=user_id))
        session.execute(delete(Subscription).filter_by(user_id=user_id))
        user.email = None
        user.apple_subject = None
        user.deleted_at = services.clock.now()
        notify_devices(session, user_id)
