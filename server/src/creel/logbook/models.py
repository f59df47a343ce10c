from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from creel.auth.models import UserOwned
from creel.tides.schemas import TideState
from creel.weather.schemas import PressureTrend, WeatherStatus

Privacy = Literal["exact", "approximate", "hidden"]
DeletableKind = Literal["catch", "waypoint"]


def create_revision_index() -> Index:
    # The predicate holds for every row. It keeps the planner from using this index for a lookup by
    # id, which it does for a log that is newer than the table statistics, scanning the whole log.
    return Index(None, "user_id", "revision", postgresql_where=text("revision IS NOT NULL"))


class SyncedRow(UserOwned):
    __abstract__ = True

    # Unique among a user's rows of all four tables, and higher after each write.
    revision: Mapped[int] = mapped_column(BigInteger)


class Catch(SyncedRow):
    __tablename__ = "catches"
    __table_args__ = (create_revision_index(), Index(None, "photo_key"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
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
    updated_at: Mapped[datetime]


class Snapshot(SyncedRow):
    """The weather at `caught_at`, `lat` and `lon`, which always equal those of the catch."""

    __tablename__ = "snapshots"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "catch_id"], [Catch.user_id, Catch.id], ondelete="CASCADE"
        ),
        create_revision_index(),
        Index(None, "user_id", postgresql_where=text("status = 'pending'")),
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


class Waypoint(SyncedRow):
    __tablename__ = "waypoints"
    __table_args__ = (create_revision_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    note: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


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
