"""Weather times are counted in hours since 1970-01-01 00:00 UTC."""

from datetime import UTC, datetime, timedelta

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
HOUR = timedelta(hours=1)


def to_epoch_hours(instant: datetime) -> float:
    return (instant - EPOCH) / HOUR


def from_epoch_hours(hours: float) -> datetime:
    return EPOCH + hours * HOUR
