from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

CHANNEL = "creel_user_changed"


def notify_devices(session: Session, user_id: UUID) -> None:
    """On commit, wakes the user's WebSockets in every API process."""
    session.execute(select(func.pg_notify(CHANNEL, str(user_id))))
