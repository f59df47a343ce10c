from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from creel.auth.service import lock_user
from creel.entitlements.errors import ReceiptInUseError, TrialUsedError
from creel.entitlements.models import Subscription
from creel.entitlements.receipts import Purchase
from creel.entitlements.schemas import Entitlement
from creel.retained_usage.service import hash_identities, inherit_usage
from creel.services import Services
from creel.settings import Settings

FREE_ENTITLEMENT = Entitlement(
    status="free",
    plan="none",
    period_start=None,
    period_end=None,
    will_renew=False,
    is_trial_available=True,
)


def get_entitlement(session: Session, user_id: UUID, now: datetime) -> Entitlement:
    subscription = session.get(Subscription, user_id)
    if subscription is None:
        return FREE_ENTITLEMENT
    is_active = now < subscription.period_end
    return Entitlement(
        status=("trial" if subscription.is_trial else "premium") if is_active else "expired",
        plan=subscription.plan,
        period_start=subscription.period_start,
        period_end=subscription.period_end,
        will_renew=is_active and subscription.will_renew,
        is_trial_available=not subscription.has_used_trial,
    )


def hash_subscription_identities(settings: Settings, subscription_id: str) -> list[str]:
    return hash_identities(settings.secret_key, subscription=subscription_id)


def record_purchase(
    settings: Settings, services: Services, user_id: UUID, purchase: Purchase
) -> None:
    identity_hashes = hash_subscription_identities(settings, purchase.subscription_id)
    try:
        with services.session_factory.begin() as session:
            lock_user(session, user_id)
            stored = session.get(Subscription, user_id)
            if stored is not None and is_outdated(purchase, stored):
                return
            if stored is not None and is_second_trial(purchase, stored):
                raise TrialUsedError("This account has already had its trial.")
            has_used_trial = purchase.is_trial or (stored is not None and stored.has_used_trial)
            session.merge(
                Subscription(user_id=user_id, has_used_trial=has_used_trial, **asdict(purchase))
            )
            inherit_usage(session, user_id, identity_hashes, services.clock.now())
    except IntegrityError as error:
        raise ReceiptInUseError("The subscription belongs to another account.") from error


def is_outdated(purchase: Purchase, stored: Subscription) -> bool:
    if purchase.subscription_id == stored.subscription_id:
        return purchase.period_start < stored.period_start
    return purchase.period_end <= stored.period_end


def is_second_trial(purchase: Purchase, stored: Subscription) -> bool:
    is_stored_trial = stored.is_trial and purchase.period_start == stored.period_start
    return purchase.is_trial and stored.has_used_trial and not is_stored_trial
