"""The life of a request row: reserved, then completed or released."""

from dataclasses import asdict
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from creel.auth.service import lock_user
from creel.classifier.interface import Classification
from creel.errors import NotFoundError, ServerBusyError
from creel.identification.errors import (
    IdentificationInProgressError,
    QuotaExhaustedError,
)
from creel.identification.models import IdentificationRequest
from creel.identification.quota import count_requests, get_quota, get_quota_window
from creel.identification.schemas import Identification
from creel.rate_limits.service import RateLimit, consume_rate_limit
from creel.services import Services
from creel.settings import Settings

# Longer than the wait in a full queue. An older reservation was left by a crashed process.
RESERVATION_LIFETIME = timedelta(seconds=90)


def is_abandoned(now: datetime) -> ColumnElement[bool]:
    return (IdentificationRequest.status == "pending") & (
        IdentificationRequest.created_at <= now - RESERVATION_LIFETIME
    )


def build_identification(
    session: Session, request: IdentificationRequest, now: datetime
) -> Identification:
    quota = get_quota(session, request.user_id, now)
    return Identification.model_validate({**vars(request), "quota": quota})


def find_result(
    session: Session, user_id: UUID, idempotency_key: str, now: datetime
) -> Identification | None:
    request = session.scalar(
        select(IdentificationRequest)
        .filter_by(user_id=user_id, idempotency_key=idempotency_key)
        .where(~is_abandoned(now))
    )
    if request is None:
        return None
    if request.status == "pending":
        raise IdentificationInProgressError(
            "The request with this Idempotency-Key is still running.", retry_after_seconds=2
        )
    return build_identification(session, request, now)


def get_result(services: Services, user_id: UUID, idempotency_key: str) -> Identification:
    with services.session_factory.begin() as session:
        result = find_result(session, user_id, idempotency_key, services.clock.now())
    if result is None:
        raise NotFoundError("No result is stored for this Idempotency-Key.")
    return result


def reserve_quota(
    settings: Settings, services: Services, user_id: UUID, idempotency_key: str
) -> Identification | UUID:
    """Returns the result that is stored for `idempotency_key`, or the id of a new reservation."""
    now = services.clock.now()
    with services.session_factory.begin() as session:
        lock_user(session, user_id)
        if result := find_result(session, user_id, idempotency_key, now):
            return result
        session.execute(
            delete(IdentificationRequest).filter_by(user_id=user_id).where(is_abandoned(now))
        )
        window = get_quota_window(session, user_id, now)
        if count_requests(session, user_id, window, "done", "pending") >= window.limit:
            raise QuotaExhaustedError(f"All {window.limit} identifications are used or running.")
        # The quota bounds successful requests; this bounds the failed ones, which are free.
        max_count = settings.identifications_per_account_per_hour
        rate_limit = RateLimit("identification attempts", max_count, timedelta(hours=1))
        consume_rate_limit(session, rate_limit, str(user_id), now)
        request = IdentificationRequest(
            user_id=user_id,
            id=uuid4(),
            idempotency_key=idempotency_key,
            status="pending",
            is_premium=window.is_premium,
            window_start=window.start,
            created_at=now,
        )
        session.add(request)
        return request.id


def complete_reservation(
    services: Services,
    user_id: UUID,
    request_id: UUID,
    classification: Classification,
    is_sample: bool,
    staged_photo_path: Path | None,
) -> Identification:
    with services.session_factory.begin() as session:
        lock_user(session, user_id)
        request = session.get(IdentificationRequest, (user_id, request_id))
        if request is None:
            raise ServerBusyError("The reservation expired before the identification finished.")
        request.status = "failed" if classification.failure_reason else "done"
        request.matches = [asdict(match) for match in classification.matches]
        request.failure_reason = classification.failure_reason
        request.quality_hint = classification.quality_hint
        request.is_sample = is_sample
        if staged_photo_path is not None:
            request.photo_key = f"identifications/{request_id}.jpg"
            services.media_store.publish_file(staged_photo_path, user_id, request.photo_key)
        return build_identification(session, request, services.clock.now())


def release_reservation(services: Services, user_id: UUID, request_id: UUID) -> None:
    with services.session_factory.begin() as session:
        session.execute(
            delete(IdentificationRequest).filter_by(
                user_id=user_id, id=request_id, status="pending"
            )
        )
