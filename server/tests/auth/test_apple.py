import hashlib
import json
import time
from base64 import urlsafe_b64encode
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.api_calls import get_error, sign_in_by_email

CLIENT_ID = "com.example.creel"
EMAIL = "angler@example.com"
VERIFIER = "v" * 64
AUTHORIZATION_QUERY = {
    "redirect_uri": "creel://sign-in",
    "state": "app-state",
    "code_challenge": urlsafe_b64encode(hashlib.sha256(VERIFIER.encode()).digest()).decode()[:43],
    "code_challenge_method": "S256",
}
APPLE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(APPLE_KEY.public_key(), as_dict=True)
        self.send_response(200 if self.path == "/auth/keys" else 404)
        self.end_headers()
        self.wfile.write(json.dumps({"keys": [{**key, "kid": "key-1", "use": "sig"}]}).encode())


@pytest.fixture(scope="module")
def issuer_url():
    with HTTPServer(("127.0.0.1", 0), KeySetHandler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def client(start_client, issuer_url):
    client = start_client(
        apple_client_id=CLIENT_ID,
        apple_callback_url="https://api.example.com/auth/apple/callback",
        apple_issuer_url=issuer_url,
    )
    client.follow_redirects = False
    return client


def read_redirect_query(response):
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


def start_authorization(client):
    return read_redirect_query(client.get("/auth/apple/authorize", params=AUTHORIZATION_QUERY))


@pytest.fixture
def authorize_user(client, issuer_url):
    """Plays Apple's part, and returns the response that redirects to the app."""

    def post_identity_token(key=APPLE_KEY, **claim_overrides):
        apple_query = start_authorization(client)
        claims = {
            "iss": issuer_url,
            "aud": apple_query["client_id"],
            "exp": time.time() + 600,
            "sub": "apple-user-1",
            "nonce": apple_query["nonce"],
            "email": EMAIL,
            "email_verified": "true",
            **claim_overrides,
        }
        token = jwt.encode(claims, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": "key-1"})
        form = {"state": apple_query["state"], "id_token": token}
        return client.post("/auth/apple/callback", data=form)

    return post_identity_token


def redeem_code(client, redirect, verifier=VERIFIER):
    body = {"code": read_redirect_query(redirect)["code"], "codeVerifier": verifier}
    return client.post("/auth/apple/token", json=body)


def test_methods_list_apple_only_when_it_is_configured(client, start_client):
    assert client.get("/auth/methods").json() == {"apple": True}
    assert start_client().get("/auth/methods").json() == {"apple": False}


def test_unconfigured_relay_is_refused(start_client):
    response = start_client().get("/auth/apple/authorize", params=AUTHORIZATION_QUERY)

    assert get_error(response) == (404, "apple_not_configured")


def test_callback_redirects_to_the_app_with_its_state(authorize_user):
    redirect = authorize_user()

    assert redirect.headers["Location"].startswith("creel://sign-in?")
    assert read_redirect_query(redirect)["state"] == "app-state"


def test_valid_identity_token_creates_an_account(client, authorize_user):
    sign_in = redeem_code(client, authorize_user()).json()

    assert (sign_in["email"], sign_in["isNewAccount"]) == (EMAIL, True)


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
