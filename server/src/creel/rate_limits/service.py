"""Fixed-window rate limits, kept in rows so that all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from creel.errors import RateLimitedError
from creel.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def create_rate_limited_error(rule: str, retry_after: timedelta) -> RateLimitedError:
    seconds = math.ceil(retry_after.total_seconds())
    return RateLimitedError(f"{rule}; retry in {seconds} s.", retry_after_seconds=seconds)


def consume_rate_limit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Counts one event for `subject`. Raises RateLimitedError past `limit.max_count`."""
    key_hash = hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    is_expired = RateLimitCounter.expires_at <= now
    count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "count": case((is_expired, 1), else_=RateLimitCounter.count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.count, RateLimitCounter.expires_at)
    ).one()
    if count > limit.max_count:
        rule = f"The limit of {limit.max_count} {limit.name} is reached"
        raise create_rate_limited_error(rule, expires_at - now)
