"""State changes of a request row: reserved, then completed or released."""

import hashlib
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from functools import cached_property
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from creel.auth.service import lock_user
from creel.classifier.interface import Classification, Position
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


@dataclass(frozen=True)
class Submission:
    user_id: UUID
    idempotency_key: str
    photo: bytes
    position: Position | None

    @cached_property
    def photo_digest(self) -> bytes:
        return hashlib.sha256(self.photo).digest()


def get_photo_key(request_id: UUID) -> str:
    return f"identifications/{request_id}.jpg"


def is_abandoned(now: datetime) -> ColumnElement[bool]:
    return (IdentificationRequest.status == "pending") & (
        IdentificationRequest.created_at <= now - RESERVATION_LIFETIME
    )


def build_identification(
    session: Session, request: IdentificationRequest, now: datetime
) -> Identification:
    quota = get_quota(session, request.user_id, now)
    return Identification.model_validate({**vars(request), "quota": quota})


def find_request(
    session: Session, user_id: UUID, idempotency_key: str, now: datetime
) -> IdentificationRequest | None:
    """The finished request with this key. Raises while that request is running."""
    request = session.scalar(
        select(IdentificationRequest)
        .filter_by(user_id=user_id, idempotency_key=idempotency_key)
        .where(~is_abandoned(now))
    )
    if request is not None and request.status == "pending":
        raise IdentificationInProgressError
    return request


def get_result(services: Services, user_id: UUID, idempotency_key: str) -> Identification:
    now = services.clock.now()
    with services.session_factory.begin() as session:
        request = find_request(session, user_id, idempotency_key, now)
        if request is None:
            raise NotFoundError("No result is stored for this Idempotency-Key.")
        return build_identification(session, request, now)


def is_replay(request: IdentificationRequest, submission: Submission) -> bool:
    """A failed request was not counted, so its key may be used again with another photo."""
    return request.status == "done" or request.photo_digest == submission.photo_digest


def find_stored_result(services: Services, submission: Submission) -> Identification | None:
    now = services.clock.now()
    with services.session_factory.begin() as session:
        request = find_request(session, submission.user_id, submission.idempotency_key, now)
        if request is None or not is_replay(request, submission):
            return None
        return build_identification(session, request, now)


def delete_requests(services: Services, session: Session, *conditions: ColumnElement[bool]) -> None:
    """Deletes the matching rows and their photo files."""
    for user_id, photo_key in session.execute(
        delete(IdentificationRequest)
        .where(*conditions)
        .returning(IdentificationRequest.user_id, IdentificationRequest.photo_key)
    ):
        if photo_key is not None:
            services.media_store.delete_file(user_id, photo_key)


def reserve_quota(settings: Settings, services: Services, submission: Submission) -> UUID:
    """Returns the id of a new `pending` row."""
    user_id, now = submission.user_id, services.clock.now()
    with services.session_factory.begin() as session:
        lock_user(session, user_id)
        if earlier_request := find_request(session, user_id, submission.idempotency_key, now):
            if is_replay(earlier_request, submission):
                # It finished after the caller's find_stored_result, which a retry repeats.
                raise IdentificationInProgressError
            session.delete(earlier_request)
        is_own = IdentificationRequest.user_id == user_id
        delete_requests(services, session, is_own, is_abandoned(now))
        window = get_quota_window(session, user_id, now)
        if count_requests(session, user_id, window, "done", "pending") >= window.limit:
            raise QuotaExhaustedError(f"All {window.limit} identifications are used or running.")
        # The quota bounds successful requests; this bounds the failed ones, which are free.
        max_count = settings.identifications_per_account_per_hour
        rate_limit = RateLimit("identification attempts", max_count, timedelta(hours=1))
        consume_rate_limit(session, rate_limit, str(user_id), now)
        request_id = uuid4()
        request = IdentificationRequest(
            user_id=user_id,
            id=request_id,
            idempotency_key=submission.idempotency_key,
            photo_digest=submission.photo_digest,
            photo_key=get_photo_key(request_id),
            status="pending",
            is_premium=window.is_premium,
            window_start=window.start,
            created_at=now,
        )
        session.add(request)
        return request_id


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
        family = classification.likely_family
        request.likely_family = asdict(family) if family else None
        request.failure_reason = classification.failure_reason
        request.quality_hint = classification.quality_hint
        request.is_sample = is_sample
        if staged_photo_path is None:
            request.photo_key = None
        else:
            services.media_store.publish_file(staged_photo_path, user_id, get_photo_key(request_id))
        return build_identification(session, request, services.clock.now())


def release_reservation(services: Services, user_id: UUID, request_id: UUID) -> None:
    with services.session_factory.begin() as session:
        delete_requests(
            services,
            session,
            IdentificationRequest.user_id == user_id,
            IdentificationRequest.id == request_id,
            IdentificationRequest.status == "pending",
        )
