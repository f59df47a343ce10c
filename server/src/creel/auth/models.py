from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from creel.database import Base

Units = Literal["metric", "imperial"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    # Kept only to revoke the authorization when the account is deleted.
    apple_refresh_token: Mapped[str | None]
    units: Mapped[Units | None]
    # The highest revision among the user's logbook rows.
    sync_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The catches and waypoints, deleted ones included, since each leaves a tombstone.
    record_count: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)


class UserOwned(Base):
    """A table whose primary key starts with the user, and whose rows are deleted with it."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class AuthSession(UserOwned):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class LoginCode(Base):
    """The newest code that was sent to `email`."""

    __tablename__ = "login_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    wrong_attempt_count: Mapped[int]
    is_used: Mapped[bool]
    created_at: Mapped[datetime]
    # The request that used the code and its reply, so that a lost reply can be repeated.
    attempt_hash: Mapped[str | None]
    session_id: Mapped[UUID | None]
    has_created_account: Mapped[bool] = mapped_column(server_default="false")


class AppleGrant(Base):
    """A verified Apple identity that waits for the app's one-time code and PKCE verifier."""

    __tablename__ = "apple_grants"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    subject: Mapped[str]
    verified_email: Mapped[str | None]
    refresh_token: Mapped[str | None]
    expires_at: Mapped[datetime]


class AppleRevocation(Base):
    """The refresh token of a deleted account, until Apple has confirmed its revocation."""

    __tablename__ = "apple_revocations"

    refresh_token: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
