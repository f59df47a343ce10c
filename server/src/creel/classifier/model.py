"""The trained part of the classifier: from a photo's features to species probabilities."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from pathlib import Path
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray

from creel.classifier.arrays import (
    FloatArray,
    compute_cosines,
    compute_sigmoid,
    compute_softmax,
    normalize_rows,
)
from creel.species.schemas import Species

WEIGHTS_DIRECTORY = Path(__file__).with_name("weights")
WEIGHTS_FILE_NAME = "classifier.npz"
# The share of a species' similarity that comes from its most similar training photo. One prototype
# cannot describe a fish that looks different alive, dead, young and drawn.
EXEMPLAR_SHARE = 0.3
# Exemplars are unit vectors, stored as 8-bit integers in units of 1 / EXEMPLAR_SCALE.
EXEMPLAR_SCALE = 127


def compute_similarities(
    embeddings: FloatArray,
    prototypes: FloatArray,
    exemplars: FloatArray,
    exemplar_counts: NDArray[np.intp],
) -> FloatArray:
    """For each embedding, its similarity to each species. Every species has an exemplar.

    `exemplars` are ordered by species, like `prototypes` and `exemplar_counts`.
    """
    first_indices = np.cumsum(exemplar_counts) - exemplar_counts
    nearest = np.maximum.reduceat(compute_cosines(embeddings, exemplars), first_indices, axis=-1)
    to_prototypes = compute_cosines(embeddings, prototypes)
    return np.asarray((1 - EXEMPLAR_SHARE) * to_prototypes + EXEMPLAR_SHARE * nearest)


class Calibration(NamedTuple):
    """Coefficients in logits. In every array argument the last axis runs over the species."""

    similarity_weight: float
    range_distance_weight: float
    popularity_weight: float
    # For the species without photos, whose prototypes are inferred from their relatives.
    inferred_similarity_weight: float
    inferred_bias: float
    known_bias: float
    known_logit_weight: float

    def compute_inferred_biases(self, species: Sequence[Species]) -> FloatArray:
        is_popular = np.array([row.is_popular for row in species], np.float32)
        return self.inferred_bias + self.popularity_weight * is_popular

    def compute_probabilities(
        self,
        similarities: FloatArray,
        species_biases: FloatArray,
        is_inferred: NDArray[np.bool_],
        range_distance_scores: FloatArray,
    ) -> FloatArray:
        """Their sum falls short of 1 by the probability of a species outside the library."""
        weights = np.where(is_inferred, self.inferred_similarity_weight, self.similarity_weight)
        priors = species_biases + self.range_distance_weight * range_distance_scores
        logits = weights * similarities + priors
        best_logit = logits.max(axis=-1, keepdims=True)
        known_probability = compute_sigmoid(self.known_bias + self.known_logit_weight * best_logit)
        return compute_softmax(logits) * known_probability


@dataclass(frozen=True)
class Model:
    # The species that have training photos.
    species_ids: NDArray[np.str_]
    mask_probe: FloatArray
    upright_probe: FloatArray
    fish_probe: FloatArray
    feature_mean: FloatArray
    # (embedding size, feature count). Stored in half precision, which halves the file.
    projection: FloatArray
    # One unit vector for each species.
    prototypes: FloatArray
    # The embedding of each training photo, ordered by species, and their number for each species.
    exemplars: FloatArray
    exemplar_counts: NDArray[np.intp]
    species_biases: FloatArray
    # The fields of a Calibration.
    calibration: FloatArray
    # Lets an evaluation skip the photos that the model trained on.
    training_photo_digests: NDArray[np.uint64]

    @classmethod
    def load(cls, directory: Path) -> Self:
        with np.load(directory / WEIGHTS_FILE_NAME) as file:
            arrays = {field.name: file[field.name] for field in fields(cls)}
        arrays["projection"] = arrays["projection"].astype(np.float32)
        arrays["exemplars"] = arrays["exemplars"].astype(np.float32) / EXEMPLAR_SCALE
        return cls(**arrays)

    def save(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        arrays = vars(self).copy()
        arrays["projection"] = self.projection.astype(np.float16)
        arrays["exemplars"] = np.round(self.exemplars * EXEMPLAR_SCALE).astype(np.int8)
        np.savez_compressed(directory / WEIGHTS_FILE_NAME, allow_pickle=False, **arrays)

    def embed_features(self, features: FloatArray) -> FloatArray:
        """A unit vector, comparable with the prototypes."""
        return normalize_rows(np.einsum("ij,j->i", self.projection, features - self.feature_mean))
