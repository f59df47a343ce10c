from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from creel.auth.service import find_and_lock_user
from creel.jobs import Job
from creel.logbook.models import Catch, Snapshot
from creel.logbook.records import SnapshotRecord
from creel.logbook.snapshots import merge_snapshots
from creel.logbook.writer import LogbookWriter
from creel.media.models import Photo
from creel.services import Services
from creel.weather.service import get_weather_report


def fill_pending_snapshots(services: Services) -> None:
    if services.weather_store.get_coverage() is None:
        return
    with services.session_factory.begin() as session:
        user_ids = session.scalars(
            select(Snapshot.user_id).filter_by(status="pending").distinct()
        ).all()
    for user_id in user_ids:
        fill_user_snapshots(services, user_id)


def fill_user_snapshots(services: Services, user_id: UUID) -> None:
    with services.session_factory.begin() as session:
        rows = session.scalars(select(Snapshot).filter_by(user_id=user_id, status="pending")).all()
    snapshots = [fetch_snapshot(services, row) for row in rows]
    filled = [snapshot for snapshot in snapshots if snapshot.status != "pending"]
    if not filled:
        return
    with services.session_factory.begin() as session:
        if user := find_and_lock_user(session, id=user_id):
            # The merge discards a snapshot whose catch was edited while the weather was read.
            merge_snapshots(LogbookWriter(session, user, services.clock.now()), filled, set())


def fetch_snapshot(services: Services, pending: Snapshot) -> SnapshotRecord:
    report = get_weather_report(services.weather_store, pending.lat, pending.lon, pending.caught_at)
    return SnapshotRecord.model_validate(
        {
            **SnapshotRecord.model_validate(pending).model_dump(),
            **(report.conditions.model_dump() if report.conditions else {}),
            "status": report.status,
            "tide_state": report.tide_state,
            "fetched_at": services.clock.now(),
        }
    )


def purge_unreferenced_photos(services: Services) -> None:
    is_due = Photo.purge_at <= services.clock.now()
    is_referenced = exists().where(Catch.user_id == Photo.user_id, Catch.photo_key == Photo.key)
    with services.session_factory.begin() as session:
        user_ids = session.scalars(select(Photo.user_id).where(is_due).distinct()).all()
    for user_id in user_ids:
        with services.session_factory.begin() as session:
            if find_and_lock_user(session, id=user_id) is None:
                continue
            for photo, has_catch in session.execute(
                select(Photo, is_referenced).where(Photo.user_id == user_id, is_due)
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
