"""Measures a model on photos that it did not train on, through the serving code."""

import statistics
import time
from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from functools import partial

from PIL import Image, ImageOps

from creel.classifier.backbone import Backbone
from creel.classifier.features import FishLocator
from creel.classifier.model import Model
from creel.classifier.pipeline import PhotoClassifier, Prediction
from creel.species.library import load_species
from training.distortions import Distortion, blur_image, darken_image, keep_image, turn_image
from training.extraction import ArrayCache, CachedExtractor, PhotoMapper
from training.manifest import UPLOAD_SIDE_PX, Photo, encode_upload, open_photo
from training.metrics import (
    Estimate,
    estimate_calibration_error,
    estimate_loss,
    estimate_percentage,
)

HIGH_CONFIDENCE = 0.8
STRESS_TESTS = [
    ("turned 90°", turn_image, "≤ 3"),
    ("darkened to 0.4", darken_image, "≤ 2"),
    ("blurred by 0.5%", blur_image, "≤ 8"),
]

# A measurement's name, its estimate and its target.
Row = tuple[str, Estimate | None, str]


@dataclass(frozen=True)
class Outcome:
    photo: Photo
    prediction: Prediction

    @property
    def top_confidence(self) -> float:
        return self.prediction.candidates[0].confidence if self.prediction.has_fish else 0

    def is_in_top(self, count: int) -> bool:
        """Before the confidence cut. A fish that the detector rejects is a miss."""
        species_ids = [match.species_id for match in self.prediction.candidates[:count]]
        return self.prediction.has_fish and self.photo.species_id in species_ids

    def is_shown(self) -> bool:
        matches = self.prediction.create_classification().matches
        return self.photo.species_id in [match.species_id for match in matches]


def check_top(outcomes: Sequence[Outcome], count: int) -> list[bool]:
    return [outcome.is_in_top(count) for outcome in outcomes]


def estimate_overconfidence(outcomes: Sequence[Outcome]) -> Estimate | None:
    return estimate_percentage([each.top_confidence >= HIGH_CONFIDENCE for each in outcomes])


def measure_cpu_seconds(call: Callable[[], object]) -> float:
    start = time.thread_time()
    call()
    return time.thread_time() - start


class Evaluator:
    def __init__(
        self, backbone: Backbone, model: Model, cache: ArrayCache, mapper: PhotoMapper
    ) -> None:
        self._backbone, self._model, self._mapper = backbone, model, mapper
        self._classifier = PhotoClassifier(backbone, model, load_species())
        locator = FishLocator(backbone, model.mask_probe)
        self._extractor = CachedExtractor(locator, model.upright_probe, cache)

    def predict_photos(
        self, photos: Sequence[Photo], distort: Distortion = keep_image
    ) -> list[Outcome]:
        def predict_photo(photo: Photo) -> Outcome:
            features = self._extractor.get_features(photo, distort)
            return Outcome(photo, self._classifier.predict(features, photo.position))

        return self._mapper.map_photos(predict_photo, photos, "Identifying photos")

    def predict_without_species(self, photo: Photo) -> Outcome:
        """Removes the prototype of the photo's species, which approximates leaving it out."""
        is_kept = self._model.species_ids != photo.species_id
        model = replace(
            self._model,
            species_ids=self._model.species_ids[is_kept],
            prototypes=self._model.prototypes[is_kept],
            species_biases=self._model.species_biases[is_kept],
        )
        classifier = PhotoClassifier(self._backbone, model, load_species())
        features = self._extractor.get_features(photo)
        return Outcome(photo, classifier.predict(features, photo.position))

    def measure_rows(self, outcomes: Sequence[Outcome]) -> Iterator[Row]:
        """Accuracy counts the photos of the species that the model knows."""
        fish = [each for each in outcomes if each.photo.species_id]
        known_ids = set(self._model.species_ids.tolist())
        known = [each for each in fish if each.photo.species_id in known_ids]
        angler = [each for each in known if each.photo.subset == "angler"]
        world = [each for each in known if each.photo.subset == "world"]
        angler_photos = [each.photo for each in angler]
        angler_hits = check_top(angler, 1)

        yield "angler: top-1, %", estimate_percentage(angler_hits), "≥ 72"
        yield "angler: top-5, %", estimate_percentage(check_top(angler, 5)), "≥ 93"
        shown = [each.is_shown() for each in angler]
        yield "angler: in the list shown, %", estimate_percentage(shown), "≥ 87"
        yield "world: top-1, %", estimate_percentage(check_top(world, 1)), "≥ 56"
        yield "world: top-5, %", estimate_percentage(check_top(world, 5)), "≥ 78"
        unlocated_photos = [photo.model_copy(update={"latitude": None}) for photo in angler_photos]
        unlocated_hits = check_top(self.predict_photos(unlocated_photos), 1)
        yield "angler: top-1 without a position, %", estimate_percentage(unlocated_hits), ""
        error = estimate_calibration_error([each.top_confidence for each in angler], angler_hits)
        yield "angler: expected calibration error", error, "≤ 0.08"

        accepted = [each.prediction.has_fish for each in fish]
        yield "Fish accepted, %", estimate_percentage(accepted), "≥ 99"
        rejected = [not each.prediction.has_fish for each in outcomes if not each.photo.species_id]
        yield "No-fish rejected, %", estimate_percentage(rejected), "≥ 98"

        for name, distort, target in STRESS_TESTS:
            hits = check_top(self.predict_photos(angler_photos, distort), 1)
            yield (
                f"angler: top-1 lost when {name}, points",
                estimate_loss(angler_hits, hits),
                target,
            )

        for subset, known_outcomes in (("angler", angler), ("world", world)):
            removed = [self.predict_without_species(each.photo) for each in known_outcomes]
            name = f"{subset}: scores ≥ 0.8 with its species removed, %"
            yield name, estimate_overconfidence(removed), "≤ 8"
        unknown = [each for each in fish if each.photo.species_id not in known_ids]
        yield "Species not in training: scores ≥ 0.8, %", estimate_overconfidence(unknown), "≤ 8"

    def measure_pass_counts(self, photos: Sequence[Photo]) -> list[float]:
        """The CPU time of classify() on each photo at the upload size, in 288 px passes."""
        run_pass = partial(self._backbone.compute_activations, Image.new("RGB", (288, 288)))
        pass_seconds, photo_seconds = [], []
        for photo in photos:
            upload = encode_upload(ImageOps.contain(open_photo(photo), (UPLOAD_SIDE_PX,) * 2))
            classify = partial(self._classifier.classify, upload, photo.position)
            photo_seconds.append(measure_cpu_seconds(classify))
            pass_seconds.append(measure_cpu_seconds(run_pass))
        return [seconds / statistics.median(pass_seconds) for seconds in photo_seconds]


def count_confusions(outcomes: Sequence[Outcome]) -> Counter[tuple[str, str]]:
    """Counts pairs of the right species and the wrong top match."""
    return Counter(
        (each.photo.species_id, each.prediction.candidates[0].species_id)
        for each in outcomes
        if each.photo.species_id and each.prediction.has_fish and not each.is_in_top(1)
    )
