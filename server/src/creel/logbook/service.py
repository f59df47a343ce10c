from creel.auth.models import User
from creel.auth.service import lock_user
from creel.logbook.errors import CursorUnknownError
from creel.logbook.models import Catch, Snapshot, Tombstone, Waypoint
from creel.logbook.photos import list_lost_photos, list_missing_photo_keys
from creel.logbook.pull import is_issued_revision, read_page, read_superseding_rows
from creel.logbook.push import push_records
from creel.logbook.schemas import SyncRequest, SyncResponse
from creel.logbook.writer import LogbookWriter
from creel.services import Services
from creel.settings import Settings


def check_cursor(services: Services, user: User, cursor: int) -> None:
    """Refuses a cursor from writes that a restore has lost, since the device still has them."""
    if cursor in (0, user.sync_revision):
        return
    with services.session_factory.begin() as session:
        if cursor > user.sync_revision or not is_issued_revision(session, user.id, cursor):
            raise CursorUnknownError("cursor is unknown; push every row again from cursor 0.")


def sync_logbook(
    settings: Settings, services: Services, user: User, request: SyncRequest
) -> SyncResponse:
    check_cursor(services, user, request.cursor)
    push, rejections = request.get_push(), request.list_rejections()

    if not push.is_empty():
        with services.session_factory.begin() as session:
            user = lock_user(session, user.id)
            writer = LogbookWriter(session, user, services.clock.now())
            rejections += push_records(writer, push, settings.records_per_account)

    with services.session_factory.begin() as session:
        rows, cursor = read_page(session, user.id, request.cursor, user.sync_revision)
        rows += read_superseding_rows(session, user.id, request.cursor, push)
        # Read after the rows: a device deletes a replaced photo that is not in this list.
        lost_photos = list_lost_photos(session, user.id, services.clock.now())
        missing_photo_keys = list_missing_photo_keys(session, user.id)

    return SyncResponse.model_validate(
        {
            "cursor": cursor,
            "has_more": cursor < user.sync_revision,
            "server_time": services.clock.now(),
            "catches": [row for row in rows if isinstance(row, Catch)],
            "snapshots": [row for row in rows if isinstance(row, Snapshot)],
            "waypoints": [row for row in rows if isinstance(row, Waypoint)],
            "tombstones": [row for row in rows if isinstance(row, Tombstone)],
            "rejections": rejections,
            "missing_photo_keys": missing_photo_keys,
            "lost_photos": lost_photos,
        }
    )
