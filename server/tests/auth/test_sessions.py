import secrets

from pydantic import SecretStr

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
