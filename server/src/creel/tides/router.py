import datetime
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query

from creel.dependencies import ServicesDependency
from creel.errors import InvalidRequestError
from creel.schemas import Latitude, Longitude
from creel.tides.prediction import FIRST_YEAR, LAST_YEAR
from creel.tides.schemas import TideForecast
from creel.tides.service import get_tide_forecast, preload_tide_data

MAX_DAY_COUNT = 10
MAX_STATION_ID_LENGTH = 200


@asynccontextmanager
async def preload_on_startup(app: FastAPI) -> AsyncIterator[None]:
    preload_tide_data()
    yield


router = APIRouter(tags=["tides"], lifespan=preload_on_startup)


@router.get("/tides")
def get_tides(
    services: ServicesDependency,
    lat: Latitude,
    lon: Longitude,
    date: Annotated[
        datetime.date | None, Query(description="The first UTC day. Defaults to today.")
    ] = None,
    days: Annotated[int, Query(ge=1, le=MAX_DAY_COUNT, description="UTC days to cover.")] = 1,
    station_id: Annotated[
        str | None,
        Query(
            alias="stationId",
            max_length=MAX_STATION_ID_LENGTH,
            description="Selects a station at any distance. An unknown id is ignored.",
        ),
    ] = None,
) -> TideForecast:
    """Predicted tides at a station near a position. Needs no token."""
    date = date or services.clock.now().date()
    if not FIRST_YEAR <= date.year <= LAST_YEAR:
        raise InvalidRequestError(f"date must be in the years {FIRST_YEAR} to {LAST_YEAR}.")
    return get_tide_forecast(lat, lon, date, days, station_id)
