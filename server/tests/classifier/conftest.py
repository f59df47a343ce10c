import pytest

from creel.classifier.download import install_backbone
from creel.classifier.loader import load_classifier
from creel.classifier.settings import ModelSettings


@pytest.fixture(scope="session")
def model_settings(dataset_directory, tmp_path_factory):
    settings = ModelSettings(model_directory=tmp_path_factory.mktemp("models"))
    install_backbone(str(dataset_directory / "backbone"), settings.model_directory)
    return settings


@pytest.fixture(scope="session")
def classifier(model_settings):
    return load_classifier(model_settings)


@pytest.fixture(scope="session")
def images_directory(dataset_directory):
    return dataset_directory / "fish-photos" / "images"


@pytest.fixture(scope="session")
def bass_path(images_directory):
    return images_directory / "micropterus-nigricans" / "a5116be2a8.webp"


@pytest.fixture(scope="session")
def no_fish_path(images_directory):
    return images_directory / "no-fish" / "001c3cd036.webp"
