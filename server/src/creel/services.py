"""The outside dependencies of routes and jobs."""

from dataclasses import dataclass

from creel.classifier.interface import Classifier
from creel.clock import Clock, SystemClock
from creel.database import SessionFactory, create_session_factory
from creel.settings import Settings
from creel.weather.store import WeatherStore


@dataclass(frozen=True)
class Services:
    session_factory: SessionFactory
    clock: Clock
    weather_store: WeatherStore
    classifier: Classifier | None


def create_services(settings: Settings, classifier: Classifier | None = None) -> Services:
    """The production services. Nothing connects until its first use."""
    return Services(
        session_factory=create_session_factory(settings.database_url),
        clock=SystemClock(),
        weather_store=WeatherStore(settings),
        classifier=classifier,
    )
