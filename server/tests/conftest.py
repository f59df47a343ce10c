"""Shared fixtures. A test module replaces a service by overriding the `services` fixture."""

from contextlib import ExitStack
from dataclasses import replace
from datetime import UTC, datetime

import hypothesis
import pytest
from fastapi.testclient import TestClient

from creel.app import create_app
from creel.database import create_session_factory
from creel.services import create_services
from creel.tables import metadata
from dev.accounts import build_auth_headers, create_account
from dev.clock import FakeClock
from dev.database import create_temporary_database
from dev.environment import DATASET_DIRECTORY
from dev.receipts import FakeReceiptVerifier
from dev.settings import create_isolated_settings
from dev.smtp_sink import run_smtp_sink
from tests.stub_classifier import StubClassifier

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_session_factory(database_url):
    return create_session_factory(database_url)


@pytest.fixture
def session_factory(shared_session_factory):
    """Tests commit, since many depend on locks, so each starts by deleting all rows."""
    with shared_session_factory.begin() as session:
        for table in reversed(metadata.sorted_tables):
            session.execute(table.delete())
    return shared_session_factory


@pytest.fixture(scope="session")
def shared_smtp_sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
def smtp_sink(shared_smtp_sink):
    shared_smtp_sink.refusal = None
    return shared_smtp_sink


@pytest.fixture
def clock():
    return FakeClock(datetime(2026, 6, 15, 12, tzinfo=UTC))


@pytest.fixture
def system_time(clock):
    """For tests with a server process, which checks their sessions against the system clock."""
    clock.time = datetime.now(UTC)


@pytest.fixture
def settings(database_url, tmp_path, smtp_sink):
    return create_isolated_settings(database_url, tmp_path, smtp_port=smtp_sink.port)


@pytest.fixture
def classifier():
    return StubClassifier()


@pytest.fixture
def services(settings, session_factory, clock, classifier):
    return replace(
        create_services(settings, classifier),
        session_factory=session_factory,
        clock=clock,
        receipt_verifier=FakeReceiptVerifier(),
    )


@pytest.fixture
def client(start_client):
    return start_client()


@pytest.fixture
def start_client(settings, services):
    """A function that starts an API with the named settings and services replaced."""

    def create_client(**overrides):
        service_overrides = {
            name: overrides.pop(name) for name in vars(services).keys() & overrides
        }
        app = create_app(
            settings.model_copy(update=overrides), replace(services, **service_overrides)
        )
        return stack.enter_context(TestClient(app))

    with ExitStack() as stack:
        yield create_client


@pytest.fixture
def create_auth_headers(settings, services):
    """A function that returns the request headers of a new account."""
    return lambda kind="free": build_auth_headers(create_account(settings, services, kind))


@pytest.fixture
def authenticated_client(client, create_auth_headers):
    """`client`, signed in to a new free account."""
    client.headers.update(create_auth_headers())
    return client


@pytest.fixture(scope="session")
def dataset_directory():
    if not DATASET_DIRECTORY.is_dir():
        pytest.skip(f"DATASET_DIRECTORY {DATASET_DIRECTORY} does not exist")
    return DATASET_DIRECTORY
