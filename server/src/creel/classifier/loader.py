from creel.classifier.backbone import Backbone
from creel.classifier.interface import Classifier
from creel.classifier.model import WEIGHTS_DIRECTORY, Model
from creel.classifier.pipeline import PhotoClassifier
from creel.classifier.settings import ModelSettings
from creel.species.library import load_species


def load_classifier(settings: ModelSettings) -> Classifier | None:
    """Returns None when `settings.model_directory` holds no backbone."""
    if not settings.backbone_path.is_file():
        return None
    backbone = Backbone(settings.backbone_path)
    return PhotoClassifier(backbone, Model.load(WEIGHTS_DIRECTORY), load_species())
