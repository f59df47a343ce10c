from pathlib import Path

from pydantic_settings import BaseSettings


class WeatherSettings(BaseSettings):
    weather_directory: Path = Path("var/weather")
