"""Relays Apple's form post to the app, which can only receive a redirect."""

import hashlib
import logging
import secrets
from base64 import urlsafe_b64encode
from datetime import datetime, timedelta
from urllib.parse import urlencode

import jwt
from sqlalchemy import delete
from sqlalchemy.orm import Session

from creel.auth.apple.provider import AppleProvider, AppleRequestError
from creel.auth.apple.schemas import AppleCallback, AppleTokenRequest, AuthorizationRequest
from creel.auth.errors import AppleSignInFailedError
from creel.auth.models import AppleGrant, User
from creel.auth.schemas import SignIn
from creel.auth.service import find_and_lock_user, start_session
from creel.auth.tokens import hash_code, sign_claims, verify_claims
from creel.services import Services
from creel.settings import Settings

logger = logging.getLogger(__name__)

STATE_AUDIENCE = "creel:apple-state"
GRANT_LIFETIME = timedelta(minutes=2)


def start_authorization(
    settings: Settings, provider: AppleProvider, request: AuthorizationRequest
) -> str:
    """Returns Apple's URL. The app's request is part of the signed state, so nothing is stored."""
    nonce = secrets.token_urlsafe()
    state = sign_claims(
        {"request": request.model_dump(), "nonce": nonce}, STATE_AUDIENCE, settings.secret_key
    )
    return provider.build_authorization_url(state, nonce)


def finish_authorization(
    settings: Settings, services: Services, provider: AppleProvider, callback: AppleCallback
) -> str:
    """Returns the app's redirect URI with a one-time `code`, or with an OAuth 2 `error`."""
    try:
        claims = verify_claims(callback.state, STATE_AUDIENCE, settings.secret_key)
    except jwt.InvalidTokenError as error:
        raise AppleSignInFailedError("state was not issued by this server.") from error
    request = AuthorizationRequest.model_validate(claims["request"])

    def build_redirect_uri(**parameters: str) -> str:
        return f"{request.redirect_uri}?{urlencode({**parameters, 'state': request.state})}"

    if callback.error == "user_cancelled_authorize":
        return build_redirect_uri(error="access_denied")
    try:
        identity = provider.verify_identity_token(callback.id_token, claims["nonce"])
    except jwt.PyJWTError as error:
        logger.warning("Apple identity token refused with %s", type(error).__name__)
        return build_redirect_uri(error="server_error")
    try:
        refresh_token = provider.fetch_refresh_token(callback.code)
    except AppleRequestError as error:
        logger.warning("Apple's authorization code was not exchanged: %s", error)
        return build_redirect_uri(error="server_error")

    code = secrets.token_urlsafe()
    with services.session_factory.begin() as session:
        session.add(
            AppleGrant(
                code_hash=hash_code(code, settings.secret_key),
                code_challenge=request.code_challenge,
                subject=identity.subject,
                verified_email=identity.verified_email,
                refresh_token=refresh_token,
                expires_at=services.clock.now() + GRANT_LIFETIME,
            )
        )
    return build_redirect_uri(code=code)


def redeem_grant(settings: Settings, services: Services, request: AppleTokenRequest) -> SignIn:
    now = services.clock.now()
    verifier_digest = hashlib.sha256(request.code_verifier.encode()).digest()
    with services.session_factory.begin() as session:
        grant = session.scalar(
            delete(AppleGrant)
            .where(
                AppleGrant.code_hash == hash_code(request.code, settings.secret_key),
                AppleGrant.code_challenge == urlsafe_b64encode(verifier_digest).decode().strip("="),
                AppleGrant.expires_at > now,
            )
            .returning(AppleGrant)
        )
        if grant is None:
            raise AppleSignInFailedError("code is unknown, expired or not for this codeVerifier.")
        user = resolve_user(session, grant, now)
        user.apple_refresh_token = grant.refresh_token or user.apple_refresh_token
        return start_session(session, settings, user, now)


def resolve_user(session: Session, grant: AppleGrant, now: datetime) -> User:
    if user := find_and_lock_user(session, apple_subject=grant.subject):
        return user
    email = grant.verified_email
    email_owner = find_and_lock_user(session, email=email) if email else None
    if email_owner is None:
        return User(apple_subject=grant.subject, email=email, created_at=now)
    if email_owner.apple_subject is not None:
        # The address belongs to an account that is linked to another Apple ID.
        return User(apple_subject=grant.subject, created_at=now)
    email_owner.apple_subject = grant.subject
    return email_owner
