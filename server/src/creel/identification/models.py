from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from creel.auth.models import UserOwned
from creel.classifier.interface import FailureReason, QualityHint


class IdentificationRequest(UserOwned):
    """A `pending` row reserves one identification of its quota window; a `done` row counts."""

    __tablename__ = "identification_requests"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "created_at", postgresql_where=text("photo_key IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str]
    status: Mapped[Literal["pending", "done", "failed"]]
    is_premium: Mapped[bool]
    window_start: Mapped[datetime]
    matches: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    likely_family: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    failure_reason: Mapped[FailureReason | None]
    quality_hint: Mapped[QualityHint | None]
    is_sample: Mapped[bool] = mapped_column(default=False)
    # The SHA-256 of the upload. Null in rows that predate the column.
    photo_digest: Mapped[bytes | None]
    # Committed before the file is written, so that no file exists without a row.
    photo_key: Mapped[str | None]
    created_at: Mapped[datetime]
