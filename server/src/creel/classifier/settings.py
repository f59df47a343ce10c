from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

from creel.classifier.backbone import BACKBONE_FILE_NAME


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    # server/var/models, whichever the working directory is.
    model_directory: Path = Path(__file__).resolve().parents[3] / "var" / "models"
    backbone_source: str = (
        "https://raw.githubusercontent.com/nextcloud/recognize/"
        "3babf578a657443a9c9997296f976225588d682a/model"
    )

    @property
    def backbone_path(self) -> Path:
        return self.model_directory / BACKBONE_FILE_NAME
