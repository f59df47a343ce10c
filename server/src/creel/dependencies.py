"""FastAPI dependencies that every router may use."""

from typing import Annotated, cast

from fastapi import Depends
from starlette.requests import HTTPConnection

from creel.services import Services
from creel.settings import Settings


# These are coroutines because FastAPI would run a plain function in a worker thread.
async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ServicesDependency = Annotated[Services, Depends(get_services)]
