from fastapi import APIRouter, Request

from creel.auth import errors, login_codes, service
from creel.auth.dependencies import CallerDependency, TokenDependency
from creel.auth.schemas import (
    AuthMethods,
    CodeReceipt,
    CodeRequest,
    SessionStatus,
    SignIn,
    VerifyRequest,
)
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import RateLimitedError, document_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/methods")
async def get_auth_methods(services: ServicesDependency) -> AuthMethods:
    """The sign-in methods that are configured besides e-mail."""
    return AuthMethods(apple=services.apple_provider is not None)


@router.post(
    "/code",
    responses=document_errors(
        RateLimitedError, errors.EmailRefusedError, errors.MailUnavailableError
    ),
)
async def request_code(
    body: CodeRequest, request: Request, settings: SettingsDependency, services: ServicesDependency
) -> CodeReceipt:
    """Sends a one-time code, which replaces any earlier code for the address."""
    ip_address = request.client.host if request.client else ""
    await login_codes.send_code(settings, services, body.email, ip_address)
    return CodeReceipt(
        resend_after_seconds=login_codes.RESEND_INTERVAL.seconds,
        expires_after_seconds=login_codes.CODE_LIFETIME.seconds,
    )


@router.post(
    "/verify",
    responses=document_errors(
        errors.CodeWrongError,
        errors.CodeExpiredError,
        errors.CodeUsedError,
        errors.TooManyAttemptsError,
    ),
)
def verify_code(
    body: VerifyRequest, settings: SettingsDependency, services: ServicesDependency
) -> SignIn:
    """Exchanges a code for a session token, and creates the account on its first sign-in."""
    return login_codes.verify_code(settings, services, body)


@router.get("/session", responses=document_errors(errors.UnauthorizedError))
def get_session_status(
    token: TokenDependency, settings: SettingsDependency, services: ServicesDependency
) -> SessionStatus:
    """Accepts any token that this server signed, and tells why other routes refuse it."""
    return service.get_session_status(settings, services, token)


@router.post("/sign-out", status_code=204, responses=document_errors(errors.UnauthorizedError))
def sign_out(caller: CallerDependency, services: ServicesDependency) -> None:
    """Revokes this token. The account's other sessions stay valid."""
    service.revoke_session(services, caller)
