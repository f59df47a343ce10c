from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from creel.auth.errors import UnauthorizedError
from creel.auth.service import Caller, authenticate_token
from creel.dependencies import ServicesDependency, SettingsDependency

bearer_scheme = HTTPBearer(auto_error=False)


def get_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: SettingsDependency,
    services: ServicesDependency,
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("The Authorization header holds no bearer token.")
    return authenticate_token(settings, services, credentials.credentials)


CallerDependency = Annotated[Caller, Depends(get_caller)]
