import secrets
from pathlib import Path
from typing import Any

from creel.settings import Settings

# With `smtp_port`, these point the real mailer at the SMTP sink.
SMTP_SINK_SETTINGS: dict[str, Any] = {
    "smtp_host": "127.0.0.1",
    "smtp_security": "none",
    "mail_sender": "Creel <creel@example.com>",
}


def create_isolated_settings(database_url: str, directory: Path, **overrides: Any) -> Settings:
    """Settings for a test or benchmark, which keeps the files that it writes in `directory`."""
    values: dict[str, Any] = {
        "database_url": database_url,
        "media_directory": directory / "media",
        "weather_directory": directory / "weather",
        "map_directory": directory / "map",
        "secret_key": secrets.token_hex(),
    }
    return Settings(**(values | SMTP_SINK_SETTINGS | overrides))
