"""The classifier of the dev entry: the real one, or canned matches when there is no backbone."""

from pathlib import Path

import typer
from PIL import ImageStat

from creel.classifier.download import install_backbone
from creel.classifier.errors import BackboneSourceError
from creel.classifier.interface import Classification, Classifier, Match, Position
from creel.classifier.loader import load_classifier
from creel.classifier.settings import ModelSettings
from creel.images.decoding import decode_photo
from dev.environment import DATASET_DIRECTORY

SAMPLE_MATCHES = (
    Match("micropterus-nigricans", 0.72),
    Match("micropterus-punctulatus", 0.14),
    Match("micropterus-dolomieu", 0.06),
)
# The standard deviation of the luma, out of 255, below which a photo counts as blank.
BLANK_PHOTO_CONTRAST = 10


class SampleClassifier:
    """Canned matches for every photo but a blank one, such as a wall, which has no fish."""

    is_sample = True

    def classify(self, photo: bytes, position: Position | None) -> Classification:
        luma = decode_photo(photo).convert("L")
        if ImageStat.Stat(luma).stddev[0] < BLANK_PHOTO_CONTRAST:
            return Classification([], "no_fish")
        return Classification(list(SAMPLE_MATCHES))


def load_dev_classifier(
    settings: ModelSettings, dataset_directory: Path = DATASET_DIRECTORY
) -> Classifier:
    if not settings.backbone_path.is_file():
        local_source = dataset_directory / "backbone"
        source = str(local_source) if local_source.is_dir() else settings.backbone_source
        try:
            install_backbone(source, settings.model_directory)
        except BackboneSourceError as error:
            typer.echo(f"No backbone, so identification returns samples: {error}", err=True)
    return load_classifier(settings) or SampleClassifier()
