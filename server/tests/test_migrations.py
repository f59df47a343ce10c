from alembic import command

from creel.database import create_alembic_config
from dev.database import create_temporary_database


def test_migrations_from_an_empty_database_match_the_models(database_url):
    # Raises if the models would generate another migration.
    command.check(create_alembic_config(database_url))


def test_migrations_can_be_reverted_and_repeated():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
