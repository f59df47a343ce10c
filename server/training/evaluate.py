"""Measures a model on photos that it did not train on, through the serving code."""

import statistics
import time
from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import replace
from functools import partial

import numpy as np
from PIL import Image, ImageOps

from creel.classifier.backbone import Backbone
from creel.classifier.features import FishLocator
from creel.classifier.model import Model
from creel.classifier.pipeline import PhotoClassifier
from creel.species.library import load_species
from training.distortions import Distortion, blur_image, darken_image, keep_image, turn_image
from training.extraction import ArrayCache, CachedExtractor, PhotoMapper
from training.manifest import UPLOAD_SIDE_PX, Photo, encode_upload, open_photo
from training.metrics import estimate_loss, estimate_mean, estimate_percentage
from training.outcomes import (
    Outcome,
    Row,
    check_top,
    measure_trained_species,
    measure_untrained_species,
    select_subset,
)

STRESS_TESTS = [
    ("turned 90°", turn_image, "≤ 3"),
    ("darkened to 0.4", darken_image, "≤ 2"),
    ("blurred by 0.5%", blur_image, "≤ 8"),
]
REFERENCE_PASS_SIZE = (288, 288)


def measure_cpu_seconds(call: Callable[[], object]) -> float:
    start = time.thread_time()
    call()
    return time.thread_time() - start


def remove_species(model: Model, species_id: str) -> Model:
    is_kept = model.species_ids != species_id
    return replace(
        model,
        species_ids=model.species_ids[is_kept],
        prototypes=model.prototypes[is_kept],
        exemplars=model.exemplars[np.repeat(is_kept, model.exemplar_counts)],
        exemplar_counts=model.exemplar_counts[is_kept],
        species_biases=model.species_biases[is_kept],
    )


class Evaluator:
    def __init__(
        self, backbone: Backbone, model: Model, cache: ArrayCache, mapper: PhotoMapper
    ) -> None:
        self._backbone, self._model, self._mapper = backbone, model, mapper
        self._classifier = PhotoClassifier(backbone, model, load_species())
        locator = FishLocator(backbone, model.mask_probe)
        self._extractor = CachedExtractor(locator, model.upright_probe, cache)

    def predict_photo(
        self, classifier: PhotoClassifier, photo: Photo, distort: Distortion = keep_image
    ) -> Outcome:
        features = self._extractor.get_features(photo, distort)
        stages = [features.get_first_views(), features]
        return Outcome(photo, classifier.rank_stages(stages, photo.position))

    def predict_photos(
        self, photos: Sequence[Photo], distort: Distortion = keep_image
    ) -> list[Outcome]:
        predict_photo = partial(self.predict_photo, self._classifier, distort=distort)
        return self._mapper.map_photos(predict_photo, photos, "Identifying photos")

    def predict_without_own_species(self, photos: Sequence[Photo]) -> list[Outcome]:
        """Infers the prototype of each photo's species, which approximates leaving it out."""
        photos_by_species_id = defaultdict(list)
        for photo in photos:
            photos_by_species_id[photo.species_id].append(photo)
        outcomes = []
        for species_id, species_photos in photos_by_species_id.items():
            model = remove_species(self._model, species_id)
            classifier = PhotoClassifier(self._backbone, model, load_species())
            outcomes += [self.predict_photo(classifier, photo) for photo in species_photos]
        return outcomes

    def measure_rows(self, outcomes: Sequence[Outcome]) -> Iterator[Row]:
        trained_ids = set(self._model.species_ids.tolist())
        fish = [outcome for outcome in outcomes if outcome.photo.species_id]
        no_fish = [outcome for outcome in outcomes if not outcome.photo.species_id]
        trained = [outcome for outcome in fish if outcome.photo.species_id in trained_ids]
        untrained = [outcome for outcome in fish if outcome.photo.species_id not in trained_ids]

        yield from measure_trained_species(trained)
        yield from measure_untrained_species(untrained, "Species not in training")
        removed = self.predict_without_own_species([outcome.photo for outcome in trained])
        yield from measure_untrained_species(removed, "Prototype removed")
        accepted = estimate_percentage([outcome.ranking is not None for outcome in fish])
        yield Row("Fish accepted, %", accepted, "≥ 99")
        refused = estimate_percentage([outcome.ranking is None for outcome in no_fish])
        yield Row("No-fish refused, %", refused, "≥ 98")
        yield from self.measure_stress_tests(select_subset(trained, "angler"))

    def measure_stress_tests(self, outcomes: Sequence[Outcome]) -> Iterator[Row]:
        photos, hits = [outcome.photo for outcome in outcomes], check_top(outcomes, 1)
        unlocated_photos = [photo.model_copy(update={"latitude": None}) for photo in photos]
        loss = estimate_loss(hits, check_top(self.predict_photos(unlocated_photos), 1))
        yield Row("angler: top-1 lost without a position, points", loss)
        for name, distort, target in STRESS_TESTS:
            loss = estimate_loss(hits, check_top(self.predict_photos(photos, distort), 1))
            yield Row(f"angler: top-1 lost when {name}, points", loss, target)

    def measure_cpu_time(self, photos: Sequence[Photo]) -> Row:
        """classify() on photos at the upload size, relative to one run of the backbone."""
        run_pass = partial(
            self._backbone.compute_activations, Image.new("RGB", REFERENCE_PASS_SIZE)
        )
        pass_seconds, photo_seconds = [], []
        for photo in photos:
            upload = encode_upload(ImageOps.contain(open_photo(photo), (UPLOAD_SIDE_PX,) * 2))
            classify = partial(self._classifier.classify, upload, photo.position)
            photo_seconds.append(measure_cpu_seconds(classify))
            pass_seconds.append(measure_cpu_seconds(run_pass))
        pass_counts = [seconds / statistics.mean(pass_seconds) for seconds in photo_seconds]
        return Row(
            "Mean CPU time without HTTP, backbone passes", estimate_mean(pass_counts), "≤ 3.1"
        )
