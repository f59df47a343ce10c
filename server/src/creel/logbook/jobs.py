import logging
import time
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, or_, select

from creel.auth.service import find_and_lock_user
from creel.jobs import Job
from creel.logbook.models import SNAPSHOT_NEEDS_FETCH, Catch, LostPhoto, Snapshot
from creel.logbook.records import SnapshotRecord
from creel.logbook.snapshots import merge_snapshots
from creel.logbook.writer import LogbookWriter
from creel.media.models import Photo
from creel.services import Services
from creel.tides.service import get_tide_state
from creel.weather.service import get_weather_report

logger = logging.getLogger(__name__)

SNAPSHOT_BATCH_SIZE = 200
SNAPSHOT_TIME_LIMIT_SECONDS = 30


def fill_pending_snapshots(
    services: Services, time_limit_seconds: float = SNAPSHOT_TIME_LIMIT_SECONDS
) -> None:
    """Commits each batch, and starts none after `time_limit_seconds`; the next run continues."""
    deadline = time.monotonic() + time_limit_seconds
    started_at = services.clock.now()
    while rows := claim_snapshots(services, started_at):
        fill_snapshots(services, rows)
        if time.monotonic() >= deadline:
            return


def claim_snapshots(services: Services, attempted_before: datetime) -> Sequence[Snapshot]:
    """Marks the least recently attempted rows, so that concurrent and later runs take others."""
    with services.session_factory.begin() as session:
        rows = session.scalars(
            select(Snapshot)
            .where(
                SNAPSHOT_NEEDS_FETCH,
                or_(Snapshot.attempted_at.is_(None), Snapshot.attempted_at < attempted_before),
            )
            .order_by(Snapshot.attempted_at.nulls_first(), Snapshot.caught_at.desc())
            .limit(SNAPSHOT_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        for row in rows:
            row.attempted_at = services.clock.now()
        return rows


def fill_snapshots(services: Services, rows: Sequence[Snapshot]) -> None:
    snapshots_by_user_id: dict[UUID, list[SnapshotRecord]] = defaultdict(list)
    for row in rows:
        try:
            if snapshot := fetch_snapshot(services, SnapshotRecord.model_validate(row)):
                snapshots_by_user_id[row.user_id].append(snapshot)
        except Exception:
            logger.exception("Cannot fill the snapshot with catch_id %s", row.catch_id)

    for user_id, snapshots in snapshots_by_user_id.items():
        with services.session_factory.begin() as session:
            if user := find_and_lock_user(session, id=user_id):
                # The merge discards a snapshot whose catch was edited while the weather was read.
                writer = LogbookWriter(session, user, services.clock.now())
                merge_snapshots(writer, snapshots, changed_catch_ids=set())


def fetch_snapshot(services: Services, stored: SnapshotRecord) -> SnapshotRecord | None:
    """Returns None while the weather is pending. Stored readings outlast an `unavailable`."""
    if stored.stale_values == "tide":
        tide_state = get_tide_state(stored.lat, stored.lon, stored.caught_at)
        return stored.model_copy(update={"tide_state": tide_state, "stale_values": None})

    report = get_weather_report(services.weather_store, stored.lat, stored.lon, stored.caught_at)
    if report.status == "pending":
        return None
    values = {**stored.model_dump(), "tide_state": report.tide_state, "stale_values": None}
    if report.status == "ok" or stored.status != "ok":
        values |= report.conditions.model_dump() if report.conditions else {}
        values |= {"status": report.status, "fetched_at": services.clock.now()}
    return SnapshotRecord.model_validate(values)


def purge_unreferenced_photos(services: Services) -> None:
    now = services.clock.now()
    with services.session_factory.begin() as session:
        session.execute(delete(LostPhoto).where(LostPhoto.expires_at <= now))
        user_ids = session.scalars(
            select(Photo.user_id).where(Photo.purge_at <= now).distinct()
        ).all()
    for user_id in user_ids:
        try:
            purge_user_photos(services, user_id, now)
        except OSError:
            logger.exception("Cannot delete the photos of user_id %s", user_id)


def purge_user_photos(services: Services, user_id: UUID, now: datetime) -> None:
    is_referenced = exists().where(Catch.user_id == Photo.user_id, Catch.photo_key == Photo.key)
    with services.session_factory.begin() as session:
        if find_and_lock_user(session, id=user_id) is None:
            return
        for photo, has_catch in session.execute(
            select(Photo, is_referenced).where(Photo.user_id == user_id, Photo.purge_at <= now)
        ):
            if has_catch:
                photo.purge_at = None
            else:
                services.media_store.delete_file(user_id, photo.key)
                session.delete(photo)


JOBS = [
    Job(fill_pending_snapshots, timedelta(minutes=1)),
    Job(purge_unreferenced_photos, timedelta(minutes=5)),
]
