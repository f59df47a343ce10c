from creel.classifier.interface import Classifier
from creel.classifier.settings import ModelSettings


def load_classifier(settings: ModelSettings) -> Classifier | None:
    """Returns None when `settings.model_directory` holds no backbone."""
    return None
