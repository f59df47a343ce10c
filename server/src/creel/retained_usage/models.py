from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from creel.database import Base


class RetainedUsage(Base):
    """The identifications that a deleted account had used in one quota window."""

    __tablename__ = "retained_usage"

    # A keyed hash of the account's e-mail address, Apple subject or subscription id.
    identity_hash: Mapped[str] = mapped_column(primary_key=True)
    window_start: Mapped[datetime] = mapped_column(primary_key=True)
    is_premium: Mapped[bool]
    used_count: Mapped[int]
    # The purge job deletes the row at this instant, unless an account has inherited it.
    expires_at: Mapped[datetime]
    # The account that inherited the count by presenting the same identity.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
