"""The trained part of the classifier: from a photo's features to species probabilities."""

from dataclasses import dataclass, fields
from pathlib import Path
from typing import NamedTuple, Self

import numpy as np
from numpy.typing import NDArray

from creel.classifier.arrays import FloatArray, compute_sigmoid, compute_softmax, normalize_rows

WEIGHTS_DIRECTORY = Path(__file__).with_name("weights")
WEIGHTS_FILE_NAME = "classifier.npz"
# Photos vary in how much they reveal, so the scores have heavier tails than one softmax. A share
# at a higher temperature keeps runners-up in the list and holds the top match back.
FLAT_SHARE = 0.35
FLAT_TEMPERATURE = 2.5


class Calibration(NamedTuple):
    """Coefficients in logits. In every array argument the last axis runs over the species."""

    similarity_weight: float
    remoteness_weight: float
    known_bias: float
    known_logit_weight: float

    def compute_probabilities(
        self, similarities: FloatArray, species_biases: FloatArray, remoteness: FloatArray
    ) -> FloatArray:
        """Their sum falls short of 1 by the probability of a species that the model lacks."""
        priors = species_biases + self.remoteness_weight * remoteness
        logits = self.similarity_weight * similarities + priors
        best_logit = logits.max(axis=-1, keepdims=True)
        known_probability = compute_sigmoid(self.known_bias + self.known_logit_weight * best_logit)
        sharp, flat = compute_softmax(logits), compute_softmax(logits / FLAT_TEMPERATURE)
        return ((1 - FLAT_SHARE) * sharp + FLAT_SHARE * flat) * known_probability


@dataclass(frozen=True)
class Model:
    species_ids: NDArray[np.str_]
    mask_probe: FloatArray
    upright_probe: FloatArray
    fish_probe: FloatArray
    feature_mean: FloatArray
    # (embedding size, feature count). Stored in half precision, which halves the file.
    projection: FloatArray
    # One unit vector for each species.
    prototypes: FloatArray
    species_biases: FloatArray
    # The fields of a Calibration.
    calibration: FloatArray
    # Lets an evaluation refuse the photos that the model trained on.
    training_photo_digests: NDArray[np.uint64]

    @classmethod
    def load(cls, directory: Path) -> Self:
        with np.load(directory / WEIGHTS_FILE_NAME) as file:
            arrays = {field.name: file[field.name] for field in fields(cls)}
        return cls(**arrays | {"projection": arrays["projection"].astype(np.float32)})

    def save(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        arrays = vars(self) | {"projection": self.projection.astype(np.float16)}
        np.savez_compressed(directory / WEIGHTS_FILE_NAME, allow_pickle=False, **arrays)

    def compute_probabilities(self, features: FloatArray, remoteness: FloatArray) -> FloatArray:
        """One for each of `species_ids`."""
        embedding = np.einsum("ij,j->i", self.projection, features - self.feature_mean)
        similarities = np.einsum("ij,j->i", self.prototypes, normalize_rows(embedding))
        calibration = Calibration(*self.calibration)
        return calibration.compute_probabilities(similarities, self.species_biases, remoteness)
