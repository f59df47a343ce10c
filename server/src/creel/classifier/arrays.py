"""Array types and small numeric functions that the pipeline and its training share."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]


def compute_softmax(logits: FloatArray) -> FloatArray:
    """Along the last axis."""
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    return np.asarray(exponentials / exponentials.sum(axis=-1, keepdims=True))


def compute_sigmoid(logits: FloatArray) -> FloatArray:
    return np.asarray((1 + np.tanh(logits / 2)) / 2)


def normalize_rows(vectors: FloatArray) -> FloatArray:
    return np.asarray(vectors / (np.linalg.norm(vectors, axis=-1, keepdims=True) + 1e-9))


def compute_cosines(vectors: FloatArray, references: FloatArray) -> FloatArray:
    """Of each unit vector with each row of `references`."""
    # einsum stays on the calling thread, where a matrix product would start BLAS's thread pool.
    return np.asarray(np.einsum("...j,ij->...i", vectors, references))


def apply_probe(coefficients: FloatArray, features: FloatArray) -> FloatArray:
    """A linear function of the last axis of `features`. The last coefficient is the intercept."""
    return np.asarray(features @ coefficients[:-1] + coefficients[-1])
