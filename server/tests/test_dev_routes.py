import pytest
from fastapi.testclient import TestClient

from creel.app import create_app
from dev.router import add_dev_routes
from tests.api_calls import get_error

EMAIL = "angler@example.com"


@pytest.fixture
def dev_app(settings, services, smtp_sink):
    app = create_app(settings, services)
    add_dev_routes(app, smtp_sink)
    return app


def get_login_code(dev_app, client_address, base_url):
    """The test client calls the app in this process; the addresses are only request values."""
    client = TestClient(dev_app, base_url=base_url, client=(client_address, 50000))
    client.post("/auth/code", json={"email": EMAIL})
    return client.get("/dev/login-code", params={"email": EMAIL})


def get_allowed_origin(dev_app, origin):
    response = TestClient(dev_app).get("/auth/methods", headers={"Origin": origin})
    return response.headers.get("Access-Control-Allow-Origin")


def test_login_code_is_returned_on_loopback(dev_app, smtp_sink):
    response = get_login_code(dev_app, "127.0.0.1", "http://localhost:8000")

    assert response.json() == {"code": smtp_sink.codes_by_email[EMAIL]}


def test_login_code_is_refused_to_another_machine(dev_app):
    response = get_login_code(dev_app, "192.0.2.1", "http://localhost:8000")

    assert get_error(response) == (403, "loopback_only")


def test_login_code_is_refused_under_another_host_name(dev_app):
    response = get_login_code(dev_app, "127.0.0.1", "http://example.com:8000")

    assert get_error(response) == (403, "loopback_only")


@pytest.mark.parametrize("origin", ["http://localhost:8081", "http://127.0.0.1:8082"])
def test_cors_allows_the_preview(dev_app, origin):
    assert get_allowed_origin(dev_app, origin) == origin


@pytest.mark.parametrize("origin", ["https://example.com", "http://localhost.example.com", "null"])
def test_cors_allows_no_other_origin(dev_app, origin):
    assert get_allowed_origin(dev_app, origin) is None
