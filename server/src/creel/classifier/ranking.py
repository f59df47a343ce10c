"""Turns a photo's features into ranked library species and, where it applies, a likely family."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import compress

import numpy as np

from creel.classifier.arrays import FloatArray, compute_cosines
from creel.classifier.interface import Classification, FamilyMatch, Match, Position, QualityHint
from creel.classifier.model import Calibration, Model, compute_similarities
from creel.classifier.regions import SpeciesRanges
from creel.classifier.relatives import infer_prototypes
from creel.species.schemas import Species

MIN_CONFIDENCE = 0.05
MAX_MATCH_COUNT = 5
# A species or a family with this confidence is likely.
LIKELY_CONFIDENCE = 0.8
# With this ratio between the two best confidences, more views rarely change the top match.
CLEAR_CONFIDENCE_RATIO = 3.0


@dataclass(frozen=True)
class Ranking:
    # Best first, before the MIN_CONFIDENCE cut.
    candidates: list[Match]
    top_family: FamilyMatch

    def is_clear(self) -> bool:
        best, *others = self.candidates
        return all(best.confidence >= CLEAR_CONFIDENCE_RATIO * other.confidence for other in others)

    def create_classification(self, quality_hint: QualityHint | None = None) -> Classification:
        matches = [match for match in self.candidates if match.confidence >= MIN_CONFIDENCE]
        if not matches:
            return Classification([], "no_match", quality_hint)
        is_only_family_likely = (
            matches[0].confidence < LIKELY_CONFIDENCE <= self.top_family.confidence
        )
        likely_family = self.top_family if is_only_family_likely else None
        return Classification(matches, None, quality_hint, likely_family)


class RankingBuilder:
    def __init__(self, library: Sequence[Species]) -> None:
        self._species_ids = [species.id for species in library]
        families = [species.family for species in library]
        self._families, self._family_indices = np.unique(families, return_inverse=True)

    def build_ranking(self, probabilities: FloatArray) -> Ranking:
        """`probabilities` has one value for each species of the library."""
        candidates = [
            Match(self._species_ids[index], float(probabilities[index]))
            for index in np.argsort(-probabilities)[:MAX_MATCH_COUNT]
        ]
        family_sums = np.bincount(self._family_indices, weights=probabilities)
        top_family = FamilyMatch(
            str(self._families[family_sums.argmax()]), float(family_sums.max())
        )
        return Ranking(candidates, top_family)


class SpeciesRanker:
    """Ranks every species of `library`, also those that `model` has no photos of.

    Their prototypes are inferred here, so a new row of the library needs no retraining.
    """

    def __init__(self, model: Model, library: Sequence[Species]) -> None:
        self._model = model
        self._calibration = Calibration(*model.calibration)
        species_by_id = {species.id: species for species in library}
        trained_ids = model.species_ids.tolist()
        is_in_library = np.isin(trained_ids, list(species_by_id))
        trained = [species_by_id[key] for key in compress(trained_ids, is_in_library)]
        inferred = [species_by_id[key] for key in sorted(species_by_id.keys() - set(trained_ids))]
        self._inferred_prototypes = infer_prototypes(
            inferred, trained, model.prototypes[is_in_library]
        )

        # The columns are the model's classes, then the inferred species. A class that the library
        # lacks is dropped after the softmax, so its probability does not go to the others.
        column_ids = trained_ids + [species.id for species in inferred]
        self._is_ranked = np.isin(column_ids, list(species_by_id))
        self._is_inferred = ~np.isin(column_ids, trained_ids)
        self._biases = np.concatenate(
            [model.species_biases, self._calibration.compute_inferred_biases(inferred)]
        )
        self._ranges = SpeciesRanges(
            [species_by_id[key].regions if key in species_by_id else [] for key in column_ids]
        )
        self._builder = RankingBuilder(trained + inferred)

    def rank_species(self, features: FloatArray, position: Position | None) -> Ranking:
        model = self._model
        embedding = model.embed_features(features)
        similarities = [
            compute_similarities(
                embedding, model.prototypes, model.exemplars, model.exemplar_counts
            ),
            compute_cosines(embedding, self._inferred_prototypes),
        ]
        probabilities = self._calibration.compute_probabilities(
            np.concatenate(similarities),
            self._biases,
            self._is_inferred,
            self._ranges.compute_range_distance_scores(position),
        )
        return self._builder.build_ranking(probabilities[self._is_ranked])
