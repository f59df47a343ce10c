from datetime import datetime

from creel.weather.settings import WeatherSettings


class WeatherStore:
    def __init__(self, settings: WeatherSettings) -> None:
        self.settings = settings

    def get_coverage_end(self) -> datetime | None:
        """The last instant that the store has weather for, or None when it is empty."""
        return None
