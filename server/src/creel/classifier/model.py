"""The trained part of the classifier: from a photo's features to species probabilities."""

from dataclasses import dataclass, fields
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray

from creel.classifier.arrays import FloatArray, compute_softmax, normalize_rows

WEIGHTS_DIRECTORY = Path(__file__).with_name("weights")
WEIGHTS_FILE_NAME = "classifier.npz"


@dataclass(frozen=True)
class Model:
    species_ids: NDArray[np.str_]
    mask_probe: FloatArray
    upright_probe: FloatArray
    fish_probe: FloatArray
    feature_mean: FloatArray
    # (embedding size, feature count). Half precision halves the weights file.
    projection: NDArray[np.float16]
    # One unit vector for each species.
    prototypes: FloatArray
    # The rest are in logits.
    species_biases: FloatArray
    similarity_weight: FloatArray
    remoteness_weight: FloatArray
    unknown_bias: FloatArray
    unknown_similarity_weight: FloatArray

    @classmethod
    def load(cls, directory: Path) -> Self:
        with np.load(directory / WEIGHTS_FILE_NAME) as arrays:
            return cls(**{field.name: arrays[field.name] for field in fields(cls)})

    def save(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        np.savez_compressed(directory / WEIGHTS_FILE_NAME, **vars(self))

    def compute_probabilities(self, features: FloatArray, remoteness: FloatArray) -> FloatArray:
        """One for each of `species_ids`. The sum's shortfall from 1 is for an unknown species."""
        embedding = np.einsum("ij,j->i", self.projection, features - self.feature_mean)
        similarities = np.einsum("ij,j->i", self.prototypes, normalize_rows(embedding))
        logits = (
            self.species_biases
            + self.similarity_weight * similarities
            + self.remoteness_weight * remoteness
        )
        unknown_logit = self.unknown_bias + self.unknown_similarity_weight * similarities.max()
        return compute_softmax(np.append(logits, unknown_logit))[:-1]
