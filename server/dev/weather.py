from creel.services import Services


def seed_weather(services: Services) -> None:
    """Fills the weather store before the dev API starts."""
