from datetime import timedelta

from sqlalchemy import select

from creel.identification.models import IdentificationRequest
from creel.identification.reservations import delete_requests
from creel.jobs import Job
from creel.services import Services

PHOTO_RETENTION = timedelta(days=30)


def purge_old_identifications(services: Services) -> None:
    """Deletes old photos and uncounted rows. A `done` row stays: an annual quota counts it."""
    is_old = IdentificationRequest.created_at <= services.clock.now() - PHOTO_RETENTION
    with services.session_factory.begin() as session:
        delete_requests(services, session, is_old, IdentificationRequest.status != "done")
        for request in session.scalars(
            select(IdentificationRequest)
            .where(is_old, IdentificationRequest.photo_key.is_not(None))
            .with_for_update(skip_locked=True)
        ):
            services.media_store.delete_file(request.user_id, str(request.photo_key))
            request.photo_key = None


JOBS = [Job(purge_old_identifications, timedelta(hours=1))]
