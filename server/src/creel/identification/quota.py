"""The quota. It is derived from request rows, so there is no counter to reset or repair."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from creel.entitlements.models import Subscription
from creel.identification.models import IdentificationRequest
from creel.identification.schemas import Quota
from creel.retained_usage.service import get_inherited_count

FREE_LIMIT = 3
PREMIUM_LIMIT = 25


@dataclass(frozen=True)
class QuotaWindow:
    start: datetime
    end: datetime
    is_premium: bool

    @property
    def limit(self) -> int:
        return PREMIUM_LIMIT if self.is_premium else FREE_LIMIT


def get_free_window(now: datetime) -> QuotaWindow:
    month_start = datetime(now.year, now.month, 1, tzinfo=UTC)
    next_month_start = (month_start + timedelta(days=31)).replace(day=1)
    return QuotaWindow(month_start, next_month_start, is_premium=False)


def get_premium_window(subscription: Subscription) -> QuotaWindow:
    return QuotaWindow(subscription.period_start, subscription.period_end, is_premium=True)


def get_quota_window(session: Session, user_id: UUID, now: datetime) -> QuotaWindow:
    subscription = session.get(Subscription, user_id)
    if subscription is not None and now < subscription.period_end:
        return get_premium_window(subscription)
    return get_free_window(now)


def count_requests(session: Session, user_id: UUID, window: QuotaWindow, *statuses: str) -> int:
    """Includes the count that the account inherited from a deleted one."""
    own_count = session.execute(
        select(func.count()).where(
            IdentificationRequest.user_id == user_id,
            IdentificationRequest.is_premium == window.is_premium,
            IdentificationRequest.window_start == window.start,
            IdentificationRequest.status.in_(statuses),
        )
    ).scalar_one()
    return own_count + get_inherited_count(session, user_id, window.start, window.is_premium)


def get_quota(session: Session, user_id: UUID, now: datetime) -> Quota:
    window = get_quota_window(session, user_id, now)
    return Quota(
        used=min(count_requests(session, user_id, window, "done"), window.limit),
        limit=window.limit,
        window_start=window.start,
        window_end=window.end,
    )
