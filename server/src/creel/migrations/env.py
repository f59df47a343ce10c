from alembic import context
from sqlalchemy import NullPool, create_engine

from creel.database import CONNECT_TIMEOUT_SECONDS, parse_database_url
from creel.settings import DatabaseSettings
from creel.tables import metadata


def include_name(name: str | None, kind: str, parent_names: object) -> bool:
    """Celery's database broker creates and owns the `kombu_*` tables."""
    return not (kind == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    parse_database_url(database_url),
    poolclass=NullPool,
    connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
