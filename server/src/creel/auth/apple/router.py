from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import RedirectResponse

from creel.auth.apple import service
from creel.auth.apple.provider import AppleProvider
from creel.auth.apple.schemas import AppleCallback, AppleTokenRequest, AuthorizationRequest
from creel.auth.errors import AppleNotConfiguredError, AppleSignInFailedError
from creel.auth.schemas import SignIn
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.errors import document_errors

router = APIRouter(
    prefix="/auth/apple",
    tags=["auth"],
    responses=document_errors(AppleNotConfiguredError, AppleSignInFailedError),
)


async def get_provider(services: ServicesDependency) -> AppleProvider:
    provider = services.apple_provider
    if provider is None:
        raise AppleNotConfiguredError("APPLE_CLIENT_ID and APPLE_CALLBACK_URL are not both set.")
    return provider


ProviderDependency = Annotated[AppleProvider, Depends(get_provider)]


@router.get("/authorize", status_code=303, response_class=RedirectResponse)
async def start_apple_sign_in(
    query: Annotated[AuthorizationRequest, Query()],
    provider: ProviderDependency,
    settings: SettingsDependency,
) -> str:
    """The app's authorization endpoint. Redirects the browser to Apple."""
    return service.start_authorization(settings, provider, query)


@router.post("/callback", status_code=303, response_class=RedirectResponse)
def receive_apple_callback(
    form: Annotated[AppleCallback, Form()],
    provider: ProviderDependency,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> str:
    """Receives Apple's form post. Redirects to the app with `state` and `code` or `error`."""
    return service.finish_authorization(settings, services, provider, form)


@router.post("/token")
def finish_apple_sign_in(
    body: AppleTokenRequest, settings: SettingsDependency, services: ServicesDependency
) -> SignIn:
    """Exchanges the one-time code and its PKCE verifier for a session token."""
    return service.redeem_grant(settings, services, body)
