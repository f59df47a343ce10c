from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class WeatherSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    weather_directory: Path
    """No default: the API must read the directory that the worker and the import write."""
    weather_source: str | None = None
    """A file, a directory or a URL that the worker imports repeatedly."""
    weather_retention_days: int = Field(default=30, ge=1)
    weather_step_hours: int = Field(default=1, ge=1, le=3)
    """Hours between the steps fetched from a URL."""
    weather_grid_stride: int = Field(default=1, ge=1, le=4)
    """Stores every n-th row and column: 2 turns the 0.25° product into a 0.5° store."""
