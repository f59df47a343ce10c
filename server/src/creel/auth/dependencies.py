from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from creel.auth.errors import UnauthorizedError
from creel.auth.service import Caller, authenticate_token
from creel.dependencies import ServicesDependency, SettingsDependency

bearer_scheme = HTTPBearer(auto_error=False)


async def get_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header holds no bearer token.")
    return credentials.credentials


TokenDependency = Annotated[str, Depends(get_token)]


def get_caller(
    token: TokenDependency, settings: SettingsDependency, services: ServicesDependency
) -> Caller:
    return authenticate_token(settings, services, token)


CallerDependency = Annotated[Caller, Depends(get_caller)]
