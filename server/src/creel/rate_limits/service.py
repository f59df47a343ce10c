"""Fixed-window rate limits, kept in rows so that all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from creel.errors import RateLimitedError
from creel.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def hash_key(limit: RateLimit, subject: str) -> str:
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


def consume_rate_limit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Counts one event for `subject`. Raises RateLimitedError past `limit.max_count`."""
    key_hash = hash_key(limit, subject)
    starts_window = (RateLimitCounter.expires_at <= now) | (RateLimitCounter.count == 0)
    count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "count": case((starts_window, 1), else_=RateLimitCounter.count + 1),
                "expires_at": case(
                    (starts_window, now + limit.window), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter.count, RateLimitCounter.expires_at)
    ).one()
    if count > limit.max_count:
        seconds = math.ceil((expires_at - now).total_seconds())
        raise RateLimitedError(
            f"The limit of {limit.max_count} {limit.name} is reached; retry in {seconds} s.",
            retry_after_seconds=seconds,
        )


def refund_rate_limit(session: Session, limit: RateLimit, subject: str) -> None:
    """Reverts one `consume_rate_limit`."""
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == hash_key(limit, subject), RateLimitCounter.count > 0)
        .values(count=RateLimitCounter.count - 1)
    )
