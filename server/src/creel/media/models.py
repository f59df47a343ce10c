from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from creel.auth.models import UserOwned


class Photo(UserOwned):
    """An uploaded catch photo."""

    __tablename__ = "photos"

    key: Mapped[str] = mapped_column(primary_key=True)
    # From this instant the purge job deletes the photo, unless a catch refers to it.
    purge_at: Mapped[datetime | None] = mapped_column(index=True)
