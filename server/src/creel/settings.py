"""Settings, read from environment variables of the same names in upper case."""

import re
from email.errors import InvalidHeaderDefect
from email.policy import default as default_policy
from pathlib import Path
from typing import Literal

import jwt
from pydantic import Field, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from creel.classifier.settings import ModelSettings
from creel.map.settings import MapSettings
from creel.weather.settings import WeatherSettings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile("change|example|placeholder|replace|secret", re.IGNORECASE)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+\w+)?://")


class StorageSettings(DatabaseSettings):
    """All that an operator command needs to change rows and media files."""

    # No default: processes that disagree on it would lose photos or fail to delete them.
    media_directory: Path


class Settings(StorageSettings, ModelSettings, WeatherSettings, MapSettings):
    secret_key: SecretStr
    celery_broker_url: str | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    apple_client_id: str | None = None
    apple_callback_url: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    apple_issuer_url: str = "https://appleid.apple.com"

    codes_per_email_per_day: int = Field(default=20, ge=1)
    codes_per_ip_per_hour: int = Field(default=100, ge=1)
    identifications_per_account_per_hour: int = Field(default=60, ge=1)
    records_per_account: int = Field(default=100_000, ge=1)
    photos_per_account: int = Field(default=20_000, ge=1)
    inference_threads: int = Field(default=2, ge=1)
    inference_queue_size: int = Field(default=32, ge=1)
    max_connections: int = Field(default=4000, ge=1)
    client_timeout_seconds: float = Field(default=30, gt=0)
    request_buffer_mb: int = Field(default=128, ge=1)

    @field_validator("secret_key")
    @classmethod
    def refuse_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or PLACEHOLDER_PATTERN.search(value)
        ):
            raise ValueError(
                f"expected at least {MIN_SECRET_LENGTH} random characters, not a placeholder;"
                " generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("mail_sender")
    @classmethod
    def refuse_invalid_sender(cls, mail_sender: str) -> str:
        if not is_single_mailbox(mail_sender):
            raise ValueError("expected one address, such as `Creel <creel@example.com>`")
        return mail_sender

    @field_validator("apple_private_key")
    @classmethod
    def refuse_unusable_apple_key(
        cls, private_key: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        values = [private_key, info.data["apple_team_id"], info.data["apple_key_id"]]
        if any(values) and not all(values):
            raise ValueError("expected together with APPLE_TEAM_ID and APPLE_KEY_ID")
        if private_key is not None:
            try:
                jwt.encode({}, jwt.Key.load(private_key.get_secret_value(), "ES256"), "ES256")
            except (jwt.PyJWTError, ValueError) as error:
                raise ValueError("expected the text of the .p8 file from Apple") from error
        return private_key


def is_single_mailbox(text: str) -> bool:
    try:
        _, header = default_policy.header_store_parse("From", text)
    except (ValueError, IndexError, AttributeError):
        # The parser raises all of these for malformed addresses.
        return False
    addresses = [address for address in header.addresses if address.username and address.domain]
    has_defect = any(isinstance(defect, InvalidHeaderDefect) for defect in header.defects)
    return len(addresses) == 1 and not has_defect
