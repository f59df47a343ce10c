from pathlib import Path
from typing import Any

from creel.settings import Settings


def create_isolated_settings(database_url: str, directory: Path, **overrides: Any) -> Settings:
    """Settings for a test or benchmark, which keeps the files that it writes in `directory`."""
    values: dict[str, Any] = {
        "database_url": database_url,
        "media_directory": directory / "media",
        "weather_directory": directory / "weather",
    }
    return Settings(**(values | overrides))
