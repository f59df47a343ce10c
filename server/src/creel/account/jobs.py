import logging
from datetime import timedelta

from sqlalchemy import delete, select

from creel.auth.models import User
from creel.jobs import Job
from creel.services import Services

logger = logging.getLogger(__name__)


def purge_deleted_accounts(services: Services) -> None:
    with services.session_factory.begin() as session:
        user_ids = session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all()
    for user_id in user_ids:
        # The row is deleted last, so that the next run continues an interrupted erasure.
        try:
            services.media_store.delete_user_files(user_id)
        except OSError as error:
            logger.error("Cannot erase the files of account %s: %s", user_id, error)
            continue
        with services.session_factory.begin() as session:
            session.execute(delete(User).filter_by(id=user_id))


JOBS = [Job(purge_deleted_accounts, timedelta(seconds=30))]
