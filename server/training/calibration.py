"""Fits the temperature and the priors' weights on photos from sources held out of training."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

import numpy as np
from numpy.typing import NDArray
from scipy import optimize

from creel.classifier.arrays import FloatArray
from creel.classifier.model import Calibration
from creel.species.schemas import Species
from training.embedding import Embedding
from training.folds import MIN_TRAINING_PHOTO_COUNT, Fold

# Often-photographed species are often caught. This weight of the count's logarithm is not fitted,
# because holding a source out lowers the count of exactly the species that are then scored.
PHOTO_COUNT_WEIGHT = 0.2
# The share of the loss that goes to anglers' photos, which are the app's case.
ANGLER_SHARE = 0.7
# The assumed shares of uploads that show a library species without photos, and no library species.
INFERRED_SHARE = 0.19
UNKNOWN_SHARE = 0.055
# Bounds the loss of a wrongly labelled photo.
LABEL_NOISE = 0.005
# The values of Coefficients.from_vector. A weak penalty holds the fit near the initial values when
# a manifest has few held-out photos.
INITIAL_VECTOR = np.array([34, -4.6, 0.6, 25, 1, 1, 0.13, -6])
VECTOR_SCALES = np.array([10, 5, 2, 10, 5, 1, 0.05, 10])
PENALTY = 1


@dataclass(frozen=True)
class Coefficients:
    calibration: Calibration
    hubness_weight: float

    @classmethod
    def from_vector(cls, vector: NDArray[np.float64]) -> Self:
        *calibration_fields, hubness_weight = vector.astype(np.float32)
        return cls(Calibration(*calibration_fields), hubness_weight)

    def compute_biases(self, embedding: Embedding, library: Sequence[Species]) -> FloatArray:
        is_popular = np.array([species.is_popular for species in library])
        trained_biases = (
            self.calibration.popularity_weight * is_popular
            + PHOTO_COUNT_WEIGHT * np.log1p(embedding.photo_counts)
            + self.hubness_weight * embedding.hubness
        )
        inferred_biases = self.calibration.compute_inferred_biases(library)
        has_photos = embedding.photo_counts > 0
        return np.where(has_photos, trained_biases, inferred_biases).astype(np.float32)

    def compute_probabilities(
        self, fold: Fold, similarities: FloatArray, library: Sequence[Species]
    ) -> FloatArray:
        return self.calibration.compute_probabilities(
            similarities,
            self.compute_biases(fold.embedding, library),
            fold.embedding.photo_counts == 0,
            fold.range_distance_scores,
        )


def distribute_share(
    share: float, is_selected: NDArray[np.bool_], is_angler: NDArray[np.bool_]
) -> NDArray[np.float64]:
    """A weight for each photo. The selected anglers' photos sum to ANGLER_SHARE of `share`."""
    weights = np.zeros(len(is_selected))
    for is_in_subset, subset_share in ((is_angler, ANGLER_SHARE), (~is_angler, 1 - ANGLER_SHARE)):
        rows = np.flatnonzero(is_selected & is_in_subset)
        weights[rows] = share * subset_share / max(len(rows), 1)
    return weights


def compute_likelihoods(
    coefficients: Coefficients, fold: Fold, library: Sequence[Species]
) -> tuple[FloatArray, FloatArray]:
    """For each photo, the probability of its species, and of an unknown one were it removed."""
    label_cells = np.arange(len(fold.labels)), fold.labels
    probabilities = coefficients.compute_probabilities(fold, fold.similarities, library)
    other_similarities = fold.similarities.copy()
    other_similarities[label_cells] = -1
    other_probabilities = coefficients.compute_probabilities(fold, other_similarities, library)
    return probabilities[label_cells], 1 - other_probabilities.sum(axis=1)


def fit_coefficients(folds: Sequence[Fold], library: Sequence[Species]) -> Coefficients:
    """Maximum likelihood. A species whose sources are all held out tests an inferred prototype."""
    is_angler = np.array([photo.subset == "angler" for fold in folds for photo in fold.photos])
    photo_counts = np.concatenate([fold.get_training_photo_counts() for fold in folds])
    is_trained = photo_counts >= MIN_TRAINING_PHOTO_COUNT
    species_weights = distribute_share(1 - INFERRED_SHARE - UNKNOWN_SHARE, is_trained, is_angler)
    species_weights += distribute_share(INFERRED_SHARE, photo_counts == 0, is_angler)
    unknown_weights = distribute_share(UNKNOWN_SHARE, is_trained, is_angler)
    weights = np.stack([species_weights, unknown_weights])

    def compute_loss(steps: NDArray[np.float64]) -> float:
        coefficients = Coefficients.from_vector(INITIAL_VECTOR + steps * VECTOR_SCALES)
        likelihoods = np.hstack(
            [compute_likelihoods(coefficients, fold, library) for fold in folds]
        )
        penalty = PENALTY * np.square(steps).sum() / len(is_angler)
        return float(np.average(-np.log(likelihoods + LABEL_NOISE), weights=weights) + penalty)

    # Finite differences in single precision need a much larger step than the default.
    options = {"eps": 1e-3, "gtol": 2e-3}
    result = optimize.minimize(compute_loss, np.zeros(len(VECTOR_SCALES)), options=options)
    return Coefficients.from_vector(INITIAL_VECTOR + result.x * VECTOR_SCALES)
