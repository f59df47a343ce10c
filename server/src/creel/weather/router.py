from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from creel.dependencies import ServicesDependency
from creel.errors import InvalidRequestError
from creel.schemas import Latitude, Longitude
from creel.weather.schemas import WeatherReport
from creel.weather.service import get_weather_report

# Keeps the hourly series within the range of `datetime`.
MIN_INSTANT = datetime(1, 2, 1, tzinfo=UTC)
MAX_INSTANT = datetime(9999, 1, 1, tzinfo=UTC)

router = APIRouter(tags=["weather"])


@router.get("/weather")
def get_weather(
    services: ServicesDependency,
    lat: Latitude,
    lon: Longitude,
    at: Annotated[AwareDatetime | None, Query(description="Defaults to now.")] = None,
    hourly: Annotated[bool, Query(description="Adds the hourly series around `at`.")] = False,
) -> WeatherReport:
    """The conditions at a position and instant. Needs no token."""
    at = at or services.clock.now()
    if not MIN_INSTANT <= at <= MAX_INSTANT:
        raise InvalidRequestError(f"at must be from {MIN_INSTANT.date()} to {MAX_INSTANT.date()}.")
    return get_weather_report(services.weather_store, lat, lon, at, include_hourly=hourly)
