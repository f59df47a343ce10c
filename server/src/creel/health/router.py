from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from creel.classifier.interface import Classifier
from creel.database import SessionFactory
from creel.dependencies import ServicesDependency
from creel.schemas import ApiModel
from creel.weather.schemas import WeatherHealth
from creel.weather.service import get_weather_health

router = APIRouter(tags=["health"])

DatabaseState = Literal["ok", "unavailable"]
ModelState = Literal["ok", "sample", "missing"]


class Health(ApiModel):
    database: DatabaseState
    model: ModelState
    weather: WeatherHealth


def get_database_state(session_factory: SessionFactory) -> DatabaseState:
    try:
        with session_factory.begin() as session:
            session.execute(select(1))
    except OperationalError:
        return "unavailable"
    return "ok"


def get_model_state(classifier: Classifier | None) -> ModelState:
    if classifier is None:
        return "missing"
    return "sample" if classifier.is_sample else "ok"


@router.get("/health")
def get_health(services: ServicesDependency) -> Health:
    """Answers 200 while the process runs; the body gives the state of each part."""
    return Health(
        database=get_database_state(services.session_factory),
        model=get_model_state(services.classifier),
        weather=get_weather_health(services.weather_store, services.clock.now()),
    )
