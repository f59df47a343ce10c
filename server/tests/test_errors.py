import pytest

from creel.database import create_session_factory
from dev.smtp_sink import find_free_port
from tests.api_calls import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def client_without_database(start_client):
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/creel"
    return start_client(session_factory=create_session_factory(database_url))


def test_unknown_route_gets_a_coded_error(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_validation_error_names_the_field(client):
    assert client.post("/auth/code", json={}).json() == {
        "code": "invalid_request",
        "message": "body.email: Field required",
    }


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 50_000, b'{"email": "\\ud800"}'],
    ids=lambda body: repr(body[:12]),
)
def test_malformed_json_is_a_client_error(client, body):
    response = client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "malformed_request"), (422, "invalid_request")]


def test_body_over_the_default_limit_is_refused(client):
    response = client.post("/auth/code", json={"email": "a" * 70_000})

    assert get_error(response) == (413, "body_too_large")


def test_unreachable_database_is_a_503(client_without_database, create_auth_headers):
    response = client_without_database.get("/quota", headers=create_auth_headers())

    assert get_error(response) == (503, "database_unavailable")


def test_unreachable_database_is_a_503_for_a_large_body(
    client_without_database, create_auth_headers
):
    response = client_without_database.post(
        "/sync", content=bytes(100_000), headers=create_auth_headers()
    )

    assert get_error(response) == (503, "database_unavailable")
