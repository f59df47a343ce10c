"""The external dependencies of routes and jobs."""

from dataclasses import dataclass

from creel.auth.apple.provider import AppleProvider, create_apple_provider
from creel.auth.mailer import Mailer, SmtpMailer
from creel.classifier.interface import Classifier
from creel.clock import Clock, SystemClock
from creel.database import SessionFactory, create_session_factory
from creel.entitlements.receipts import ReceiptVerifier, UnavailableReceiptVerifier
from creel.media.store import MediaStore
from creel.settings import Settings
from creel.weather.store import WeatherStore


@dataclass(frozen=True)
class Services:
    session_factory: SessionFactory
    clock: Clock
    mailer: Mailer
    apple_provider: AppleProvider | None
    media_store: MediaStore
    weather_store: WeatherStore
    receipt_verifier: ReceiptVerifier
    classifier: Classifier | None


def create_services(settings: Settings, classifier: Classifier | None = None) -> Services:
    """The production services. Nothing connects until its first use."""
    return Services(
        session_factory=create_session_factory(settings.database_url),
        clock=SystemClock(),
        mailer=SmtpMailer(settings),
        apple_provider=create_apple_provider(settings),
        media_store=MediaStore(settings.media_directory),
        weather_store=WeatherStore(settings),
        receipt_verifier=UnavailableReceiptVerifier(),
        classifier=classifier,
    )
