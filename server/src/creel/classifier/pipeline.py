"""The real classifier: decode, enhance, extract features, detect a fish, rank the species."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from creel.classifier.arrays import apply_probe
from creel.classifier.backbone import Backbone
from creel.classifier.enhancement import enhance_photo
from creel.classifier.features import FishLocator, PhotoFeatures, extract_features
from creel.classifier.interface import Classification, Match, Position, QualityHint
from creel.classifier.model import Model
from creel.classifier.regions import SpeciesRanges
from creel.images.decoding import decode_photo
from creel.species.schemas import Species

MIN_CONFIDENCE = 0.05
MAX_MATCH_COUNT = 5


@dataclass(frozen=True)
class Prediction:
    """`candidates` are the best library species, before the MIN_CONFIDENCE cut."""

    has_fish: bool
    candidates: list[Match]

    def create_classification(self, quality_hint: QualityHint | None = None) -> Classification:
        if not self.has_fish:
            return Classification([], "no_fish", quality_hint)
        matches = [match for match in self.candidates if match.confidence >= MIN_CONFIDENCE]
        return Classification(matches, None if matches else "no_match", quality_hint)


class PhotoClassifier:
    is_sample = False

    def __init__(self, backbone: Backbone, model: Model, library: Iterable[Species]) -> None:
        self._model = model
        self._locator = FishLocator(backbone, model.mask_probe)
        self._species_ids: Sequence[str] = model.species_ids.tolist()
        self._regions_by_id = {species.id: species.regions for species in library}
        self._ranges = SpeciesRanges(
            [self._regions_by_id.get(species_id, []) for species_id in self._species_ids]
        )

    def classify(self, photo: bytes, position: Position | None) -> Classification:
        enhanced_photo = enhance_photo(decode_photo(photo))
        features = extract_features(enhanced_photo.image, self._locator, self._model.upright_probe)
        return self.predict(features, position).create_classification(enhanced_photo.quality_hint)

    def predict(self, features: PhotoFeatures, position: Position | None) -> Prediction:
        fish_logit = apply_probe(self._model.fish_probe, features.get_detection_features())
        probabilities = self._model.compute_probabilities(
            features.get_species_features(), self._ranges.compute_remoteness(position)
        )
        candidates = (
            Match(self._species_ids[index], float(probabilities[index]))
            for index in (-probabilities).argsort()
            if self._species_ids[index] in self._regions_by_id
        )
        return Prediction(bool(fish_logit > 0), list(islice(candidates, MAX_MATCH_COUNT)))
