"""Behavior of the committed weights. They trained on these photos, so this is not accuracy."""

import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from PIL import Image

from creel.classifier.backbone import Backbone
from creel.classifier.interface import Classification, Position
from creel.classifier.model import WEIGHTS_DIRECTORY, Model
from creel.classifier.pipeline import PhotoClassifier
from creel.species.library import load_species, load_species_ids
from training.distortions import blur_image, darken_image, keep_image, turn_image
from training.manifest import encode_upload

BASS_ID = "micropterus-nigricans"
MISSOURI = Position(38, -92)
ANTARCTICA = Position(-80, 0)


def get_confidences(classification):
    return {match.species_id: match.confidence for match in classification.matches}


@pytest.mark.parametrize("distort", [keep_image, turn_image, darken_image, blur_image])
def test_largemouth_bass_is_ranked_first(classifier, bass_path, distort):
    photo = encode_upload(distort(Image.open(bass_path)))

    assert classifier.classify(photo, None).matches[0].species_id == BASS_ID


@pytest.mark.parametrize(
    ("distort", "expected_hint"),
    [(keep_image, None), (darken_image, "dark"), (blur_image, "blurred")],
)
def test_quality_hint_names_the_defect(classifier, bass_path, distort, expected_hint):
    photo = encode_upload(distort(Image.open(bass_path)))

    assert classifier.classify(photo, None).quality_hint == expected_hint


def test_photo_without_a_fish_fails_with_no_fish(classifier, no_fish_path):
    classification = classifier.classify(no_fish_path.read_bytes(), None)

    assert classification == Classification([], "no_fish", classification.quality_hint)


@pytest.mark.parametrize("size", [(1, 1), (5000, 1), (1, 5000), (640, 480)])
@pytest.mark.parametrize("color", ["black", "white"])
def test_blank_photo_of_any_shape_has_no_fish(classifier, size, color):
    photo = encode_upload(Image.new("RGB", size, color))

    assert classifier.classify(photo, None).failure_reason == "no_fish"


def test_position_inside_the_range_raises_the_confidence(classifier, bass_path):
    local, unknown = (
        get_confidences(classifier.classify(bass_path.read_bytes(), position))[BASS_ID]
        for position in (MISSOURI, None)
    )

    assert local > unknown


def test_position_outside_the_range_does_not_exclude_a_species(classifier, bass_path):
    assert BASS_ID in get_confidences(classifier.classify(bass_path.read_bytes(), ANTARCTICA))


class CountingBackbone(Backbone):
    pass_count = 0

    def compute_activations(self, image):
        self.pass_count += 1
        return super().compute_activations(image)


@pytest.fixture
def count_passes(model_settings):
    def count(photo):
        backbone = CountingBackbone(model_settings.backbone_path)
        PhotoClassifier(backbone, Model.load(WEIGHTS_DIRECTORY), load_species()).classify(
            photo, None
        )
        return backbone.pass_count

    return count


def test_clear_photo_skips_the_last_two_views(count_passes, bass_path, monkeypatch):
    early_count = count_passes(bass_path.read_bytes())
    monkeypatch.setattr("creel.classifier.ranking.CLEAR_CONFIDENCE_RATIO", float("inf"))

    assert count_passes(bass_path.read_bytes()) == early_count + 2


def test_photo_without_a_fish_skips_the_last_two_views(count_passes, no_fish_path):
    assert count_passes(no_fish_path.read_bytes()) <= 3


def test_concurrent_calls_give_the_serial_results(classifier, bass_path, no_fish_path):
    photos = [bass_path.read_bytes(), no_fish_path.read_bytes()]
    expected = [classifier.classify(photo, None) for photo in photos]

    with ThreadPoolExecutor(4) as executor:
        results = list(executor.map(classifier.classify, photos * 2, [None] * 4))

    assert results == expected * 2


def test_weights_cover_at_least_1100_library_species():
    assert len(set(Model.load(WEIGHTS_DIRECTORY).species_ids) & load_species_ids()) >= 1100


def test_weights_stay_under_15_megabytes():
    assert sum(path.stat().st_size for path in WEIGHTS_DIRECTORY.iterdir()) < 15_000_000


def test_look_alikes_have_a_key_for_every_species_with_photos():
    look_alikes = json.loads((WEIGHTS_DIRECTORY / "look_alikes.json").read_text())

    assert set(look_alikes) == set(Model.load(WEIGHTS_DIRECTORY).species_ids)
