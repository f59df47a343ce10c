from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from creel.auth.models import UserOwned
from creel.tides.schemas import TideState
from creel.weather.schemas import PressureTrend, WeatherStatus

Privacy = Literal["exact", "approximate", "hidden"]
DeletableKind = Literal["catch", "waypoint"]
Disposition = Literal["kept", "released"]
StaleValues = Literal["all", "tide"]

SNAPSHOT_NEEDS_FETCH = text("(status = 'pending' OR stale_values IS NOT NULL)")


def create_revision_index() -> Index:
    """An index for pulls only: its predicate holds for every row, but no lookup by id implies it.

    Otherwise the planner uses it for such lookups in a log that is newer than the table statistics,
    and a first push takes quadratic time (`benchmark_sync.py`).
    """
    return Index(None, "user_id", "revision", postgresql_where=text("revision IS NOT NULL"))


class SyncedRow(UserOwned):
    __abstract__ = True

    # Unique among a user's rows of all four tables, and higher after each write.
    revision: Mapped[int] = mapped_column(BigInteger)


class VersionedRow(SyncedRow):
    """A catch or waypoint, which is merged by field."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The latest edit of any field.
    updated_at: Mapped[datetime]
    # ISO 8601 times by field name, for the fields whose last edit was earlier.
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSONB, server_default="{}")


class Catch(VersionedRow):
    __tablename__ = "catches"
    __table_args__ = (create_revision_index(), Index(None, "photo_key"))

    species_id: Mapped[str | None]
    species_text: Mapped[str | None]
    photo_key: Mapped[str | None]
    length_cm: Mapped[float | None]
    weight_kg: Mapped[float | None]
    bait: Mapped[str | None]
    lat: Mapped[float]
    lon: Mapped[float]
    caught_at: Mapped[datetime]
    time_zone: Mapped[str]
    notes: Mapped[str]
    privacy: Mapped[Privacy]
    approximate_lat: Mapped[float | None]
    approximate_lon: Mapped[float | None]
    disposition: Mapped[Disposition | None]


class Snapshot(SyncedRow):
    """The weather at `caught_at`, `lat` and `lon`, which always equal those of the catch."""

    __tablename__ = "snapshots"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "catch_id"], [Catch.user_id, Catch.id], ondelete="CASCADE"
        ),
        create_revision_index(),
        Index(None, "attempted_at", postgresql_where=SNAPSHOT_NEEDS_FETCH),
    )

    catch_id: Mapped[UUID] = mapped_column(primary_key=True)
    caught_at: Mapped[datetime]
    lat: Mapped[float]
    lon: Mapped[float]
    status: Mapped[WeatherStatus]
    temp_c: Mapped[float | None]
    pressure_mb: Mapped[float | None]
    pressure_trend: Mapped[PressureTrend | None]
    wind_kph: Mapped[float | None]
    wind_dir: Mapped[str | None]
    cloud_pct: Mapped[int | None]
    tide_state: Mapped[TideState | None]
    fetched_at: Mapped[datetime | None]
    stale_values: Mapped[StaleValues | None]
    # When the worker last tried to fill this row. It is not synced.
    attempted_at: Mapped[datetime | None]


class Waypoint(VersionedRow):
    __tablename__ = "waypoints"
    __table_args__ = (create_revision_index(),)

    name: Mapped[str]
    note: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    created_at: Mapped[datetime]


class Tombstone(SyncedRow):
    __tablename__ = "tombstones"
    __table_args__ = (create_revision_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[DeletableKind] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]


class RevisionRange(UserOwned):
    """The revisions of one write. A restore from a backup loses the ranges of the lost writes."""

    __tablename__ = "revision_ranges"

    last_revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    first_revision: Mapped[int] = mapped_column(BigInteger)


class ClampedChange(UserOwned):
    """A change that had a future time. Its retry would be clamped to a later time, and win."""

    __tablename__ = "clamped_changes"

    digest: Mapped[str] = mapped_column(primary_key=True)


class LostPhoto(UserOwned):
    """A photo that lost a conflict. Its catch may have been deleted."""

    __tablename__ = "lost_photos"

    photo_key: Mapped[str] = mapped_column(primary_key=True)
    catch_id: Mapped[UUID]
    expires_at: Mapped[datetime] = mapped_column(index=True)
