from PIL import Image

from creel.classifier.loader import load_classifier
from creel.classifier.settings import ModelSettings
from dev.classifier import SampleClassifier, load_dev_classifier
from training.manifest import encode_upload


def test_production_has_no_classifier_without_a_backbone(tmp_path):
    assert load_classifier(ModelSettings(model_directory=tmp_path)) is None


def test_dev_installs_the_backbone_from_the_dataset(dataset_directory, tmp_path):
    settings = ModelSettings(model_directory=tmp_path, backbone_source=str(tmp_path))

    assert not load_dev_classifier(settings, dataset_directory).is_sample


def test_dev_falls_back_to_samples_without_a_backbone_source(tmp_path):
    settings = ModelSettings(model_directory=tmp_path, backbone_source=str(tmp_path))

    assert load_dev_classifier(settings, dataset_directory=tmp_path).is_sample


def test_sample_classifier_returns_matches_for_a_photo_with_detail():
    photo = encode_upload(Image.linear_gradient("L"))

    assert len(SampleClassifier().classify(photo, None).matches) == 3


def test_sample_classifier_finds_no_fish_in_a_blank_photo():
    photo = encode_upload(Image.new("RGB", (64, 64), "white"))

    assert SampleClassifier().classify(photo, None).failure_reason == "no_fish"
