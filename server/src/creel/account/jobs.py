from datetime import timedelta

from sqlalchemy import delete, select

from creel.auth.models import User
from creel.jobs import Job
from creel.services import Services


def purge_deleted_accounts(services: Services) -> None:
    with services.session_factory.begin() as session:
        user_ids = session.scalars(select(User.id).where(User.deleted_at.is_not(None))).all()
    for user_id in user_ids:
        # Files go first: if the worker stops here, the row makes the next run continue.
        services.media_store.delete_user_files(user_id)
        with services.session_factory.begin() as session:
            session.execute(delete(User).filter_by(id=user_id))


JOBS = [Job(purge_deleted_accounts, timedelta(seconds=30))]
