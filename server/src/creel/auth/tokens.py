"""Signatures and keyed hashes made with SECRET_KEY."""

import hmac
from typing import Any

import jwt
from pydantic import SecretStr

ALGORITHM = "HS256"


def load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def sign_claims(claims: dict[str, Any], audience: str, secret_key: SecretStr) -> str:
    return jwt.encode({**claims, "aud": audience}, load_key(secret_key), ALGORITHM)


def verify_claims(token: str, audience: str, secret_key: SecretStr) -> dict[str, Any]:
    """Raises jwt.InvalidTokenError unless `token` was signed for `audience`."""
    return jwt.decode(token, load_key(secret_key), [ALGORITHM], audience=audience)


def hash_code(code: str, secret_key: SecretStr) -> str:
    """Keyed, because a plain hash of six digits can be reversed by brute force."""
    return hmac.new(secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()
