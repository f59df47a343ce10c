from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Form, Header, Path, Request, UploadFile

from creel.auth.dependencies import CallerDependency
from creel.auth.errors import UnauthorizedError
from creel.classifier.interface import Position
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import (
    InvalidRequestError,
    NotFoundError,
    RateLimitedError,
    ServerBusyError,
    document_errors,
)
from creel.identification import errors, quota, reservations, service
from creel.identification.schemas import IDEMPOTENCY_KEY_PATTERN, Identification, Quota
from creel.images.errors import PHOTO_ERRORS
from creel.schemas import Latitude, Longitude

router = APIRouter(tags=["identification"], responses=document_errors(UnauthorizedError))


def parse_position(lat: float | None, lon: float | None) -> Position | None:
    if lat is None and lon is None:
        return None
    if lat is None or lon is None:
        raise InvalidRequestError("lat and lon must be given together.")
    return Position(lat, lon)


@router.get("/quota")
def get_quota(caller: CallerDependency, services: ServicesDependency) -> Quota:
    with services.session_factory.begin() as session:
        return quota.get_quota(session, caller.user.id, services.clock.now())


@router.post(
    "/identify",
    responses=document_errors(
        errors.QuotaExhaustedError,
        errors.IdentificationInProgressError,
        errors.ModelUnavailableError,
        ServerBusyError,
        RateLimitedError,
        *PHOTO_ERRORS,
    ),
)
async def identify_photo(
    photo: UploadFile,
    request: Request,
    caller: CallerDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
    lat: Annotated[Latitude | None, Form()] = None,
    lon: Annotated[Longitude | None, Form()] = None,
    idempotency_key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=IDEMPOTENCY_KEY_PATTERN)
    ] = None,
) -> Identification:
    """Ranks the species in a photo. Only a `done` result counts.

    A repeated `Idempotency-Key` returns the stored result, also when no quota is left. The key of
    a `failed` result may be used again with another photo.
    """
    submission = reservations.Submission(
        user_id=caller.user.id,
        idempotency_key=idempotency_key or str(uuid4()),
        photo=await photo.read(),
        position=parse_position(lat, lon),
    )
    queue = request.app.state.inference_queue
    return await service.identify_photo(settings, services, queue, submission)


@router.get(
    "/identifications/{key}",
    responses=document_errors(NotFoundError, errors.IdentificationInProgressError),
)
def get_identification(
    key: Annotated[str, Path(pattern=IDEMPOTENCY_KEY_PATTERN)],
    caller: CallerDependency,
    services: ServicesDependency,
) -> Identification:
    """The result that is stored for an `Idempotency-Key`. Never spends quota."""
    return reservations.get_result(services, caller.user.id, key)
