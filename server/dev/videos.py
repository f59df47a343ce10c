from creel.services import Services
from creel.settings import Settings


def seed_videos(settings: Settings, services: Services) -> None:
    """Adds the sample clips before the dev API starts."""
