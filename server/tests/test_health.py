import shutil
import socket
from types import SimpleNamespace

import pytest
from alembic import command

from creel.database import create_alembic_config, create_session_factory
from dev.database import create_temporary_database
from dev.smtp_sink import find_free_port


def get_health(client):
    return client.get("/health").json()


@pytest.fixture
def get_database_state(start_client):
    def get_state(database_url):
        client = start_client(session_factory=create_session_factory(database_url))
        return get_health(client)["database"]

    return get_state


@pytest.mark.parametrize("part", ["database", "media", "model"])
def test_working_part_is_ok(client, part):
    assert get_health(client)[part] == "ok"


def test_unreachable_database_is_unavailable(get_database_state):
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/creel"

    assert get_database_state(database_url) == "unavailable"


def test_database_that_never_replies_is_unavailable(get_database_state):
    with socket.create_server(("127.0.0.1", 0)) as server:
        database_url = f"postgresql://postgres@127.0.0.1:{server.getsockname()[1]}/creel"

        assert get_database_state(database_url) == "unavailable"


@pytest.mark.parametrize("revision", ["base", "0003"])
def test_database_with_an_outdated_schema_is_unmigrated(get_database_state, revision):
    with create_temporary_database(is_migrated=False) as database_url:
        command.upgrade(create_alembic_config(database_url), revision)

        assert get_database_state(database_url) == "unmigrated"


def test_media_disk_without_space_for_a_photo_is_full(client, monkeypatch):
    monkeypatch.setattr(shutil, "disk_usage", lambda path: SimpleNamespace(free=1_000_000))

    assert get_health(client)["media"] == "full"


def test_unwritable_media_directory_is_unavailable(client, settings):
    settings.media_directory.touch()

    assert get_health(client)["media"] == "unavailable"


def test_server_without_a_classifier_reports_a_missing_model(start_client):
    assert get_health(start_client(classifier=None))["model"] == "missing"


def test_server_without_weather_reports_an_empty_store(client):
    assert get_health(client)["weather"]["state"] == "empty"
