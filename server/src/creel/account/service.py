from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from creel.account.schemas import Account
from creel.auth.models import AppleRevocation, AuthSession, LoginCode, Units, User
from creel.auth.service import (
    find_and_lock_user,
    get_session_user,
    hash_user_identities,
    lock_user,
    parse_token,
)
from creel.entitlements.models import Subscription
from creel.entitlements.service import get_entitlement, hash_subscription_identities
from creel.identification.quota import (
    count_requests,
    get_free_window,
    get_premium_window,
    get_quota,
)
from creel.notifications import notify_devices
from creel.retained_usage.models import RetainedUsage
from creel.retained_usage.service import MAX_RETENTION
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
    now = services.clock.now()
    with services.session_factory.begin() as session:
        if find_and_lock_user(session, id=user_id) is None:
            return
        user = get_session_user(session, user_id, session_id, now)
        retain_quota_usage(session, settings, user, now)
        if user.apple_refresh_token is not None:
            session.merge(AppleRevocation(refresh_token=user.apple_refresh_token, created_at=now))
        session.execute(delete(LoginCode).filter_by(email=user.email))
        session.execute(delete(AuthSession).filter_by(user_id=user_id))
        session.execute(delete(Subscription).filter_by(user_id=user_id))
        user.email = None
        user.apple_subject = None
        user.apple_refresh_token = None
        user.deleted_at = now
        notify_devices(session, user_id)


def retain_quota_usage(session: Session, settings: Settings, user: User, now: datetime) -> None:
    """Keeps the used counts under keyed hashes, so that a new account does not refill them."""
    hashes_by_window = {get_free_window(now): hash_user_identities(settings, user)}
    if subscription := session.get(Subscription, user.id):
        hashes_by_window[get_premium_window(subscription)] = hash_subscription_identities(
            settings, subscription.subscription_id
        )
    for window, identity_hashes in hashes_by_window.items():
        used_count = count_requests(session, user.id, window, "done")
        if used_count == 0:
            continue
        for identity_hash in identity_hashes:
            session.merge(
                RetainedUsage(
                    identity_hash=identity_hash,
                    window_start=window.start,
                    is_premium=window.is_premium,
                    used_count=used_count,
                    expires_at=min(window.end, now + MAX_RETENTION),
                    user_id=None,
                )
            )
