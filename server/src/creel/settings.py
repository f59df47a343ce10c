"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from creel.classifier.settings import ModelSettings
from creel.weather.settings import WeatherSettings


class StorageSettings(BaseSettings):
    """All that an operator command needs to change rows and media files."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    media_directory: Path = Path("var/media")


class Settings(StorageSettings, ModelSettings, WeatherSettings):
    celery_broker_url: str | None = None
