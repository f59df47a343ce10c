import hashlib
import time
from base64 import urlsafe_b64encode
from dataclasses import replace
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import ValidationError
from sqlalchemy import select

from creel.account.jobs import purge_deleted_accounts
from creel.auth.apple.provider import create_apple_provider
from creel.auth.jobs import purge_expired_credentials, revoke_apple_tokens
from creel.auth.models import AppleRevocation
from creel.settings import Settings
from tests.api_calls import (
    build_bearer_headers,
    get_error,
    get_used_count,
    post_identify,
    sign_in_by_email,
)
from tests.auth import apple_server as apple

EMAIL = "angler@example.com"
VERIFIER = "v" * 64
AUTHORIZATION_QUERY = {
    "redirect_uri": "creel://sign-in",
    "state": "app-state",
    "code_challenge": urlsafe_b64encode(hashlib.sha256(VERIFIER.encode()).digest()).decode()[:43],
    "code_challenge_method": "S256",
}
CLIENT_KEY_SETTINGS = {
    "apple_team_id": apple.TEAM_ID,
    "apple_key_id": apple.CLIENT_KEY_ID,
    "apple_private_key": apple.CLIENT_KEY.private_bytes(
        Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()
    ).decode(),
}


@pytest.fixture
def apple_server():
    with apple.AppleServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def client_key_settings():
    return CLIENT_KEY_SETTINGS


@pytest.fixture
def services(services, settings, apple_server, client_key_settings):
    apple_settings = {
        "apple_client_id": apple.CLIENT_ID,
        "apple_callback_url": apple.CALLBACK_URL,
        "apple_issuer_url": apple_server.url,
    }
    values = settings.model_dump() | apple_settings | client_key_settings
    return replace(services, apple_provider=create_apple_provider(Settings(**values)))


@pytest.fixture
def client(client):
    client.follow_redirects = False
    return client


def read_redirect_query(response):
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def start_authorization(client):
    return read_redirect_query(client.get("/auth/apple/authorize", params=AUTHORIZATION_QUERY))


@pytest.fixture
def authorize_user(client, apple_server):
    """Posts Apple's callback form, and returns the response that redirects to the app."""

    def post_identity_token(key=apple.IDENTITY_KEY, **claim_overrides):
        apple_query = start_authorization(client)
        claims = {
            "iss": apple_server.url,
            "aud": apple_query["client_id"],
            "exp": time.time() + 600,
            "sub": "apple-user-1",
            "nonce": apple_query["nonce"],
            "email": EMAIL,
            "email_verified": "true",
            **claim_overrides,
        }
        token = jwt.encode(
            claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": apple.IDENTITY_KEY_ID}
        )
        form = {
            "state": apple_query["state"],
            "id_token": token,
            "code": apple_server.issue_authorization_code(),
        }
        return client.post("/auth/apple/callback", data=form)

    return post_identity_token


def redeem_code(client, redirect, verifier=VERIFIER):
    body = {"code": read_redirect_query(redirect)["code"], "codeVerifier": verifier}
    return client.post("/auth/apple/token", json=body)


def test_methods_list_apple_when_it_is_configured(client):
    assert client.get("/auth/methods").json() == {"apple": True}


def test_methods_omit_apple_when_it_is_not_configured(start_client):
    assert start_client(apple_provider=None).get("/auth/methods").json() == {"apple": False}


def test_unconfigured_relay_is_refused(start_client):
    client = start_client(apple_provider=None)

    response = client.get("/auth/apple/authorize", params=AUTHORIZATION_QUERY)

    assert get_error(response) == (404, "apple_not_configured")


def test_callback_redirects_to_the_app_with_its_state(authorize_user):
    redirect = authorize_user()

    assert redirect.headers["Location"].startswith("creel://sign-in?")
    assert read_redirect_query(redirect)["state"] == "app-state"


def test_valid_identity_token_creates_an_account(client, authorize_user):
    sign_in = redeem_code(client, authorize_user()).json()

    assert sign_in.items() >= {"email": EMAIL, "isNewAccount": True}.items()


@pytest.mark.parametrize(
    "overrides",
    [
        {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
        {"iss": "https://issuer.example.com"},
        {"aud": "com.example.other"},
        {"exp": 1},
        {"nonce": "other"},
    ],
    ids=lambda overrides: next(iter(overrides)),
)
def test_invalid_identity_token_gives_the_app_an_error(authorize_user, overrides):
    query = read_redirect_query(authorize_user(**overrides))

    assert query == {"error": "server_error", "state": "app-state"}


def test_cancellation_is_passed_to_the_app(client):
    form = {"state": start_authorization(client)["state"], "error": "user_cancelled_authorize"}

    redirect = client.post("/auth/apple/callback", data=form)

    assert read_redirect_query(redirect)["error"] == "access_denied"


def test_redirect_uri_outside_the_app_scheme_is_refused(client):
    query = {**AUTHORIZATION_QUERY, "redirect_uri": "https://example.com/"}

    assert get_error(client.get("/auth/apple/authorize", params=query)) == (422, "invalid_request")


def test_unsigned_state_is_refused(client):
    response = client.post("/auth/apple/callback", data={"state": "app-state"})

    assert get_error(response) == (400, "apple_sign_in_failed")


def test_code_needs_its_verifier(client, authorize_user):
    assert get_error(redeem_code(client, authorize_user(), "w" * 64)) == (
        400,
        "apple_sign_in_failed",
    )


def test_code_works_once(client, authorize_user):
    redirect = authorize_user()
    redeem_code(client, redirect)

    assert get_error(redeem_code(client, redirect)) == (400, "apple_sign_in_failed")


def test_code_expires(client, authorize_user, clock):
    redirect = authorize_user()
    clock.advance(minutes=2)

    assert get_error(redeem_code(client, redirect)) == (400, "apple_sign_in_failed")


def test_account_is_keyed_by_subject_not_by_address(client, authorize_user):
    first = redeem_code(client, authorize_user()).json()

    second = redeem_code(client, authorize_user(email="new@example.com")).json()

    assert second["userId"] == first["userId"]


@pytest.mark.parametrize(("email_verified", "is_linked"), [(True, True), ("false", False)])
def test_only_a_verified_address_links_to_an_email_account(
    client, authorize_user, smtp_sink, email_verified, is_linked
):
    email_user_id = sign_in_by_email(client, smtp_sink, EMAIL)["userId"]

    sign_in = redeem_code(client, authorize_user(email_verified=email_verified)).json()

    assert (sign_in["userId"] == email_user_id) is is_linked


def test_second_apple_id_does_not_take_over_a_linked_account(client, authorize_user):
    first = redeem_code(client, authorize_user()).json()

    second = redeem_code(client, authorize_user(sub="apple-user-2")).json()

    assert second["userId"] != first["userId"]


@pytest.fixture
def apple_client(client, authorize_user):
    """`client`, signed in with Apple."""
    token = redeem_code(client, authorize_user()).json()["token"]
    client.headers.update(build_bearer_headers(token))
    return client


def list_pending_revocations(services):
    with services.session_factory.begin() as session:
        return session.scalars(select(AppleRevocation)).all()


def test_token_of_an_existing_account_is_not_revoked(apple_client, services, apple_server):
    revoke_apple_tokens(services)

    assert len(apple_server.refresh_tokens) == 1


def test_deletion_revokes_the_refresh_token(apple_client, services, apple_server):
    apple_client.delete("/account")

    revoke_apple_tokens(services)

    assert apple_server.refresh_tokens == set()


def test_revoked_token_is_no_longer_stored(apple_client, services):
    apple_client.delete("/account")

    revoke_apple_tokens(services)

    assert list_pending_revocations(services) == []


def test_revocation_is_retried_after_an_outage_and_the_purge(apple_client, services, apple_server):
    apple_server.is_available = False
    apple_client.delete("/account")
    revoke_apple_tokens(services)
    purge_deleted_accounts(services)
    apple_server.is_available = True

    revoke_apple_tokens(services)

    assert apple_server.refresh_tokens == set()


def test_unrevoked_token_is_purged_after_30_days(apple_client, services, clock):
    apple_client.delete("/account")
    clock.advance(days=30)

    purge_expired_credentials(services)

    assert list_pending_revocations(services) == []


def test_failed_code_exchange_gives_the_app_an_error(authorize_user, apple_server):
    apple_server.is_available = False

    assert read_redirect_query(authorize_user())["error"] == "server_error"


@pytest.mark.parametrize("client_key_settings", [{}])
def test_sign_in_works_without_a_client_key(apple_client):
    assert apple_client.get("/account").status_code == 200


@pytest.mark.parametrize(
    "overrides",
    [{"apple_private_key": "not a key"}, {"apple_private_key": None}, {"apple_team_id": None}],
)
def test_incomplete_client_key_is_refused(settings, overrides):
    with pytest.raises(ValidationError, match="apple_private_key"):
        Settings(**settings.model_dump() | CLIENT_KEY_SETTINGS | overrides)


def test_same_apple_id_with_another_address_inherits_the_used_count(apple_client, authorize_user):
    post_identify(apple_client)
    apple_client.delete("/account")

    sign_in = redeem_code(apple_client, authorize_user(email="relay@example.com")).json()
    apple_client.headers.update(build_bearer_headers(sign_in["token"]))

    assert get_used_count(apple_client) == 1
