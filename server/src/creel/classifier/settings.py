from pathlib import Path

from pydantic_settings import BaseSettings


class ModelSettings(BaseSettings):
    model_directory: Path = Path("var/models")
