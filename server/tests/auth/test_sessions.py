import secrets

from pydantic import SecretStr

from creel.account.jobs import purge_deleted_accounts
from tests.api_calls import build_bearer_headers, get_error, sign_in_by_email


def test_sign_out_revokes_the_token(authenticated_client):
    authenticated_client.post("/auth/sign-out")

    assert get_error(authenticated_client.get("/account")) == (401, "unauthorized")


def test_sign_out_keeps_the_session_of_another_phone(client, smtp_sink):
    first, second = (sign_in_by_email(client, smtp_sink, "a@example.com") for _ in range(2))

    client.post("/auth/sign-out", headers=build_bearer_headers(first["token"]))

    assert client.get("/account", headers=build_bearer_headers(second["token"])).status_code == 200


def test_session_expires_after_a_year(authenticated_client, clock):
    clock.advance(days=365)

    assert get_error(authenticated_client.get("/account")) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(start_client, create_auth_headers):
    client = start_client(secret_key=SecretStr(secrets.token_hex()))

    response = client.get("/account", headers=create_auth_headers())

    assert get_error(response) == (401, "unauthorized")


def get_session_state(client):
    return client.get("/auth/session").json()["state"]


def test_state_of_a_valid_session_is_active(authenticated_client):
    assert get_session_state(authenticated_client) == "active"


def test_state_of_a_revoked_session_is_expired(authenticated_client):
    authenticated_client.post("/auth/sign-out")

    assert get_session_state(authenticated_client) == "expired"


def test_state_after_a_year_is_expired(authenticated_client, clock):
    clock.advance(days=365)

    assert get_session_state(authenticated_client) == "expired"


def test_state_reports_a_deleted_account(authenticated_client):
    authenticated_client.delete("/account")

    assert get_session_state(authenticated_client) == "account_deleted"


def test_state_reports_a_deleted_account_after_the_purge(authenticated_client, services):
    authenticated_client.delete("/account")
    purge_deleted_accounts(services)

    assert get_session_state(authenticated_client) == "account_deleted"
