"""The real classifier: decode, enhance, extract features, detect a fish, rank the species."""

from collections.abc import Iterable, Sequence

from creel.classifier.arrays import apply_probe
from creel.classifier.backbone import Backbone
from creel.classifier.enhancement import enhance_photo
from creel.classifier.features import FishLocator, PhotoFeatures, extract_features
from creel.classifier.interface import Classification, Position
from creel.classifier.model import Model
from creel.classifier.ranking import Ranking, SpeciesRanker
from creel.images.decoding import decode_photo
from creel.species.schemas import Species


class PhotoClassifier:
    is_sample = False

    def __init__(self, backbone: Backbone, model: Model, library: Sequence[Species]) -> None:
        self._model = model
        self._locator = FishLocator(backbone, model.mask_probe)
        self._ranker = SpeciesRanker(model, library)

    def classify(self, photo: bytes, position: Position | None) -> Classification:
        enhanced_photo = enhance_photo(decode_photo(photo))
        stages = extract_features(enhanced_photo.image, self._locator, self._model.upright_probe)
        ranking = self.rank_stages(stages, position)
        if ranking is None:
            return Classification([], "no_fish", enhanced_photo.quality_hint)
        return ranking.create_classification(enhanced_photo.quality_hint)

    def rank_stages(
        self, stages: Iterable[PhotoFeatures], position: Position | None
    ) -> Ranking | None:
        """None without a fish. Stops at the first clear ranking, so later stages cost nothing."""
        for features in stages:
            if apply_probe(self._model.fish_probe, features.get_detection_features()) <= 0:
                return None
            ranking = self._ranker.rank_species(features.get_species_features(), position)
            if ranking.is_clear():
                break
        return ranking
