from creel.auth.models import User
from creel.auth.service import lock_user
from creel.logbook.errors import CursorUnknownError
from creel.logbook.models import Catch, Snapshot, Tombstone, Waypoint
from creel.logbook.pull import is_issued_revision, read_page, read_superseding_rows
from creel.logbook.push import push_records
from creel.logbook.schemas import Rejection, SyncRequest, SyncResponse
from creel.logbook.writer import LogbookWriter
from creel.media.service import find_missing_photo_keys
from creel.services import Services
from creel.settings import Settings

BATCH_NAMES = ("catches", "snapshots", "waypoints", "tombstones")


def separate_rejections(request: SyncRequest) -> tuple[SyncRequest, list[Rejection]]:
    """Takes out the rejections that validation put in place of invalid records."""
    batches: dict[str, list[object]] = {name: [] for name in BATCH_NAMES}
    rejections = []
    for name in BATCH_NAMES:
        for item in getattr(request, name):
            if isinstance(item, Rejection):
                rejections.append(item)
            else:
                batches[name].append(item)
    return request.model_copy(update=batches), rejections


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
    request, rejections = separate_rejections(request)
    missing_photo_keys: list[str] = []

    if any(getattr(request, name) for name in BATCH_NAMES):
        with services.session_factory.begin() as session:
            user = lock_user(session, user.id)
            writer = LogbookWriter(session, user, services.clock.now())
            rejections += push_records(writer, request, settings.records_per_account)
            photo_keys = {record.photo_key for record in request.catches if record.photo_key}
            missing_photo_keys = find_missing_photo_keys(session, user.id, photo_keys)

    with services.session_factory.begin() as session:
        rows, cursor = read_page(session, user.id, request.cursor, user.sync_revision)
        rows += read_superseding_rows(session, user.id, request)

    return SyncResponse.model_validate(
        {
            "cursor": cursor,
            "has_more": cursor < user.sync_revision,
            "catches": [row for row in rows if isinstance(row, Catch)],
            "snapshots": [row for row in rows if isinstance(row, Snapshot)],
            "waypoints": [row for row in rows if isinstance(row, Waypoint)],
            "tombstones": [row for row in rows if isinstance(row, Tombstone)],
            "rejections": rejections,
            "missing_photo_keys": missing_photo_keys,
        }
    )
