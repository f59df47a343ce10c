"""Fits the probe that tells a photo of a fish from a photo without one."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from creel.classifier.arrays import FloatArray, apply_probe
from creel.classifier.features import PhotoFeatures
from training.manifest import TrainingDataError
from training.probes import fit_logistic_probe

FOLD_COUNT = 3
FALSE_ACCEPT_RATE = 0.006


def fit_discriminant(features: FloatArray, has_fish: NDArray[np.bool_]) -> FloatArray:
    """Fisher's direction, with the covariance shrunk halfway to its mean eigenvalue."""
    fish_mean, no_fish_mean = features[has_fish].mean(axis=0), features[~has_fish].mean(axis=0)
    residuals = features - np.where(has_fish[:, np.newaxis], fish_mean, no_fish_mean)
    covariance = residuals.T @ residuals / len(residuals)
    covariance[np.diag_indices_from(covariance)] += covariance.diagonal().mean()
    return np.linalg.solve(covariance, fish_mean - no_fish_mean).astype(np.float32)


def fit_fish_probe(features: Sequence[PhotoFeatures], has_fish: NDArray[np.bool_]) -> FloatArray:
    """Stacks ImageNet's fish probabilities with a discriminant, which adds odd-looking fish."""
    if min(has_fish.sum(), (~has_fish).sum()) < FOLD_COUNT:
        raise TrainingDataError(
            f"training needs {FOLD_COUNT} photos with a fish and as many without"
        )
    log_probabilities = np.array([each.fish_log_probabilities for each in features])
    scenes = np.array([each.get_scene_embedding() for each in features])
    folds = np.where(has_fish, has_fish.cumsum(), (~has_fish).cumsum()) % FOLD_COUNT
    directions = np.array(
        [
            fit_discriminant(scenes[folds != fold], has_fish[folds != fold])
            for fold in range(FOLD_COUNT)
        ]
    )
    scene_mean = scenes.mean(axis=0)
    held_out_scores = np.einsum("ij,ij->i", scenes - scene_mean, directions[folds])

    inputs = np.column_stack([log_probabilities, held_out_scores])
    stacked_probe = fit_logistic_probe(inputs, has_fish, penalty=1)
    logits = apply_probe(stacked_probe, inputs)
    threshold = np.quantile(logits[~has_fish], 1 - FALSE_ACCEPT_RATE)
    *view_weights, score_weight, intercept = stacked_probe
    scene_weights = score_weight * directions.mean(axis=0)
    intercept -= threshold + scene_weights @ scene_mean
    return np.array([*view_weights, *scene_weights, intercept], np.float32)
