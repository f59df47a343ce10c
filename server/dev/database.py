"""Creates databases for the dev entry, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import URL, Connection, NullPool, create_engine, text

from creel.database import CONNECT_TIMEOUT_SECONDS, migrate_database, parse_database_url
from dev.environment import DATABASE_URL


def connect_to_cluster(url: URL) -> Connection:
    return create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def create_database(connection: Connection, name: str) -> None:
    connection.exec_driver_sql(
        f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}"
    )


def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and migrates it."""
    url = parse_database_url(database_url)
    with connect_to_cluster(url) as connection:
        # The dev API and worker start together; the lock is held until the connection closes.
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), {"name": url.database})
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            create_database(connection, str(url.database))
        migrate_database(database_url)


@contextmanager
def create_temporary_database(*, is_migrated: bool = True) -> Iterator[str]:
    """Yields the URL of a new database in the cluster of DATABASE_URL."""
    name = f"creel_temporary_{uuid4().hex}"
    url = parse_database_url(DATABASE_URL).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    with connect_to_cluster(url) as connection:
        create_database(connection, name)
    try:
        if is_migrated:
            migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_cluster(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
