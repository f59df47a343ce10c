from contextlib import nullcontext
from io import BytesIO

from fastapi.concurrency import run_in_threadpool
from tenacity import retry, retry_if_exception_type, stop_after_delay, wait_fixed

from creel.classifier.interface import Classification, Classifier
from creel.identification import reservations
from creel.identification.errors import IdentificationInProgressError, ModelUnavailableError
from creel.identification.reservations import Submission
from creel.identification.schemas import Identification
from creel.images.decoding import decode_photo
from creel.images.jpeg import is_jpeg, strip_metadata
from creel.services import Services
from creel.settings import Settings
from creel.work_queue import WorkQueue

DUPLICATE_TIMEOUT_SECONDS = 10


# A retry that arrives while the first request is running waits for its result.
@retry(
    retry=retry_if_exception_type(IdentificationInProgressError),
    wait=wait_fixed(0.25),
    stop=stop_after_delay(DUPLICATE_TIMEOUT_SECONDS),
    reraise=True,
)
async def identify_photo(
    settings: Settings, services: Services, queue: WorkQueue, submission: Submission
) -> Identification:
    classifier = services.classifier
    if classifier is None:
        raise ModelUnavailableError("MODEL_DIRECTORY holds no backbone.")
    user_id = submission.user_id
    with queue.acquire_slot():
        if result := await run_in_threadpool(reservations.find_stored_result, services, submission):
            return result
        request_id = await run_in_threadpool(
            reservations.reserve_quota, settings, services, submission
        )
        try:
            classification, photo = await queue.run(lambda: process_photo(classifier, submission))
            staging = services.media_store.stage_file(photo) if photo else nullcontext()
            async with staging as staged_path:
                return await run_in_threadpool(
                    reservations.complete_reservation,
                    services,
                    user_id,
                    request_id,
                    classification,
                    classifier.is_sample,
                    staged_path,
                )
        except Exception:
            await run_in_threadpool(reservations.release_reservation, services, user_id, request_id)
            raise


def process_photo(
    classifier: Classifier, submission: Submission
) -> tuple[Classification, bytes | None]:
    """Returns the classification and, if it succeeded, the photo to store."""
    classification = classifier.classify(submission.photo, submission.position)
    if classification.failure_reason:
        return classification, None
    return classification, strip_metadata(convert_to_jpeg(submission.photo))


def convert_to_jpeg(photo: bytes) -> bytes:
    if is_jpeg(photo):
        return photo
    output = BytesIO()
    decode_photo(photo).save(output, "JPEG", quality=80)
    return output.getvalue()
