"""Apple's side of the sign-in: its authorization page, identity tokens and refresh tokens."""

import hmac
import logging
import time
from dataclasses import dataclass
from urllib.parse import quote, urlencode

import httpx
import jwt
from pydantic import BaseModel, ValidationError

from creel.settings import Settings

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME_SECONDS = 300


class AppleRequestError(Exception):
    """Apple is unreachable or refused the request. The message holds no token."""


class TokenResponse(BaseModel):
    refresh_token: str


@dataclass(frozen=True)
class ClientKey:
    """The "Sign in with Apple" key of the developer account."""

    team_id: str
    key_id: str
    private_key: jwt.Key


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


class AppleProvider:
    def __init__(
        self, issuer_url: str, client_id: str, callback_url: str, client_key: ClientKey | None
    ) -> None:
        self.client_key = client_key
        self.issuer_url = issuer_url
        self.client_id = client_id
        self.callback_url = callback_url
        self.key_client = jwt.PyJWKClient(f"{issuer_url}/auth/keys", timeout=TIMEOUT_SECONDS)

    def build_authorization_url(self, state: str, nonce: str) -> str:
        query = {
            "client_id": self.client_id,
            "redirect_uri": self.callback_url,
            "response_type": "code id_token",
            "response_mode": "form_post",
            "scope": "email",
            "state": state,
            "nonce": nonce,
        }
        # Apple requires %20 for a space.
        return f"{self.issuer_url}/auth/authorize?{urlencode(query, quote_via=quote)}"

    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        """Raises jwt.PyJWTError for a wrong signature, issuer, audience, expiry or nonce."""
        claims = jwt.decode(
            identity_token,
            self.key_client.get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            issuer=self.issuer_url,
            audience=self.client_id,
            # `iat` can lie in the future when Apple's clock is ahead of this server's.
            options={"require": ["exp", "sub", "nonce"], "verify_iat": False},
        )
        if not hmac.compare_digest(claims["nonce"].encode(), nonce.encode()):
            raise jwt.InvalidTokenError("nonce does not match")
        # Apple sends email_verified as a string or as a boolean.
        is_verified = claims.get("email_verified") in (True, "true") and "email" in claims
        return AppleIdentity(claims["sub"], claims["email"].lower() if is_verified else None)

    def fetch_refresh_token(self, authorization_code: str) -> str | None:
        """Returns None without a client key. Raises AppleRequestError."""
        if self.client_key is None:
            return None
        response = self.post_form(
            "/auth/token",
            grant_type="authorization_code",
            code=authorization_code,
            redirect_uri=self.callback_url,
        )
        try:
            return TokenResponse.model_validate_json(response.content).refresh_token
        except ValidationError as error:
            raise AppleRequestError("/auth/token returned no refresh_token") from error

    def revoke_refresh_token(self, refresh_token: str) -> None:
        """Also succeeds for a token that is already invalid. Raises AppleRequestError."""
        self.post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")

    def post_form(self, path: str, **fields: str) -> httpx.Response:
        form = {"client_id": self.client_id, "client_secret": self.sign_client_secret(), **fields}
        try:
            response = httpx.post(f"{self.issuer_url}{path}", data=form, timeout=TIMEOUT_SECONDS)
        except httpx.HTTPError as error:
            raise AppleRequestError(f"{path} failed with {type(error).__name__}") from error
        if not response.is_success:
            raise AppleRequestError(f"{path} answered {response.status_code} {response.text:.100}")
        return response

    def sign_client_secret(self) -> str:
        if self.client_key is None:
            raise AppleRequestError("APPLE_PRIVATE_KEY is not set")
        issued_at = int(time.time())
        claims = {
            "iss": self.client_key.team_id,
            "sub": self.client_id,
            "aud": self.issuer_url,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        headers = {"kid": self.client_key.key_id}
        return jwt.encode(claims, self.client_key.private_key, "ES256", headers=headers)


def load_client_key(settings: Settings) -> ClientKey | None:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        logger.warning("Without APPLE_PRIVATE_KEY, deleting an account revokes no Apple token.")
        return None
    private_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    return ClientKey(settings.apple_team_id, settings.apple_key_id, private_key)


def create_apple_provider(settings: Settings) -> AppleProvider | None:
    if settings.apple_client_id is None or settings.apple_callback_url is None:
        return None
    return AppleProvider(
        settings.apple_issuer_url,
        settings.apple_client_id,
        settings.apple_callback_url,
        load_client_key(settings),
    )
