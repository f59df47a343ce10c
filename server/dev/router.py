"""Routes that only the dev entry mounts."""

import re
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query, Request
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import update

from creel.account.schemas import Account
from creel.account.service import get_account
from creel.auth.dependencies import CallerDependency
from creel.auth.schemas import Email, SignIn
from creel.dependencies import ServicesDependency, SettingsDependency
from creel.entitlements.models import Subscription
from creel.errors import ApiError, NotFoundError
from creel.schemas import ApiModel
from creel.worker import JOBS
from dev.accounts import AccountKind, create_account
from dev.smtp_sink import SmtpSink

LOOPBACK_HOST_PATTERN = r"(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
LOOPBACK_ADDRESSES = ("127.0.0.1", "::1")


class LoopbackOnlyError(ApiError):
    status_code = 403
    code = "loopback_only"


def require_loopback(request: Request) -> None:
    """Checks `Host` too, since a web page can point its own domain name at 127.0.0.1."""
    is_loopback_client = request.client is not None and request.client.host in LOOPBACK_ADDRESSES
    if not (is_loopback_client and re.fullmatch(LOOPBACK_HOST_PATTERN, request.url.netloc)):
        raise LoopbackOnlyError("This route answers only at localhost.")


class TestLoginRequest(ApiModel):
    kind: AccountKind


def create_dev_router(smtp_sink: SmtpSink) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/login-code", dependencies=[Depends(require_loopback)])
    async def get_login_code(email: Annotated[Email, Query()]) -> dict[str, str]:
        if email not in smtp_sink.codes_by_email:
            raise NotFoundError("No code was sent to this address.")
        return {"code": smtp_sink.codes_by_email[email]}

    @router.post("/test-login")
    def create_test_login(
        body: TestLoginRequest, settings: SettingsDependency, services: ServicesDependency
    ) -> SignIn:
        return create_account(settings, services, body.kind)

    @router.post("/expire-plan")
    def expire_plan(caller: CallerDependency, services: ServicesDependency) -> Account:
        with services.session_factory.begin() as session:
            session.execute(
                update(Subscription)
                .filter_by(user_id=caller.user.id)
                .values(period_end=services.clock.now(), will_renew=False)
            )
        return get_account(services, caller.user)

    @router.post("/run-jobs", status_code=204)
    def run_jobs(services: ServicesDependency) -> None:
        """Runs every background job once, so that a test need not wait for the worker."""
        for job in JOBS:
            job.run(services)

    return router


def add_dev_routes(app: FastAPI, smtp_sink: SmtpSink) -> None:
    """Mounts `/dev`, and lets the browser preview call the API from whichever port Expo chose."""
    app.include_router(create_dev_router(smtp_sink))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=f"http://{LOOPBACK_HOST_PATTERN}",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
