"""Apple's side of the sign-in: its authorization page and its identity tokens."""

import hmac
from dataclasses import dataclass
from urllib.parse import quote, urlencode

import jwt

from creel.settings import Settings

KEY_SET_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


class AppleProvider:
    def __init__(self, issuer_url: str, client_id: str, callback_url: str) -> None:
        self.issuer_url = issuer_url
        self.client_id = client_id
        self.callback_url = callback_url
        self.key_client = jwt.PyJWKClient(
            f"{issuer_url}/auth/keys", timeout=KEY_SET_TIMEOUT_SECONDS
        )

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
            # Apple's clock may be ahead of ours, and the token arrives within a second.
            options={"require": ["exp", "sub", "nonce"], "verify_iat": False},
        )
        if not hmac.compare_digest(claims["nonce"].encode(), nonce.encode()):
            raise jwt.InvalidTokenError("nonce does not match")
        # Apple sends email_verified as a string or as a boolean.
        is_verified = claims.get("email_verified") in (True, "true") and "email" in claims
        return AppleIdentity(claims["sub"], claims["email"].lower() if is_verified else None)


def create_apple_provider(settings: Settings) -> AppleProvider | None:
    if settings.apple_client_id is None or settings.apple_callback_url is None:
        return None
    return AppleProvider(
        settings.apple_issuer_url, settings.apple_client_id, settings.apple_callback_url
    )
