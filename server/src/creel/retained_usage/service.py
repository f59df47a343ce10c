"""Carries the used quota of a deleted account over to the next account of the same person."""

import hmac
from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from creel.retained_usage.models import RetainedUsage

MAX_RETENTION = timedelta(days=30)


def hash_identities(secret_key: SecretStr, **identities: str | None) -> list[str]:
    """One hash for each identity that is set. The keyword tells the kinds of identity apart."""
    key = secret_key.get_secret_value().encode()
    return [
        hmac.new(key, f"{kind}:{identity}".encode(), "sha256").hexdigest()
        for kind, identity in identities.items()
        if identity is not None
    ]


def inherit_usage(
    session: Session, user_id: UUID, identity_hashes: Iterable[str], now: datetime
) -> None:
    session.execute(
        update(RetainedUsage)
        .where(RetainedUsage.identity_hash.in_(identity_hashes), RetainedUsage.expires_at > now)
        .values(user_id=user_id)
    )


def get_inherited_count(
    session: Session, user_id: UUID, window_start: datetime, is_premium: bool
) -> int:
    # The maximum, because the address and the Apple subject of one account hold the same count.
    count = session.scalar(
        select(func.max(RetainedUsage.used_count)).filter_by(
            user_id=user_id, window_start=window_start, is_premium=is_premium
        )
    )
    return count or 0
