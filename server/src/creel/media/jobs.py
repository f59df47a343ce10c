from datetime import timedelta

from creel.jobs import Job
from creel.services import Services

STAGED_FILE_LIFETIME = timedelta(minutes=10)


def purge_staged_files(services: Services) -> None:
    """Deletes the files that a killed API process left in the middle of an upload."""
    services.media_store.delete_staged_files(before=services.clock.now() - STAGED_FILE_LIFETIME)


JOBS = [Job(purge_staged_files, STAGED_FILE_LIFETIME)]
