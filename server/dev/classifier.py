from creel.classifier.interface import Classifier
from creel.classifier.loader import load_classifier
from creel.classifier.settings import ModelSettings


def load_dev_classifier(settings: ModelSettings) -> Classifier | None:
    return load_classifier(settings)
