"""Fits the probe that tells a photo of a fish from a photo without one."""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from sklearn.model_selection import StratifiedKFold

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
    """Stacks ImageNet's fish probabilities with a discriminant, for fish unlike ImageNet's."""
    if min(has_fish.sum(), (~has_fish).sum()) < FOLD_COUNT:
        raise TrainingDataError(
            f"training needs {FOLD_COUNT} photos with a fish and as many without"
        )
    log_probabilities = np.array(
        [photo.get_first_views().fish_log_probabilities for photo in features]
    )
    scenes = np.array([photo.get_scene_embedding() for photo in features])
    scene_mean = scenes.mean(axis=0)
    directions = []
    held_out_scores = np.empty(len(scenes), np.float32)
    for training_rows, held_out_rows in StratifiedKFold(
        FOLD_COUNT, shuffle=True, random_state=0
    ).split(scenes, has_fish):
        directions.append(fit_discriminant(scenes[training_rows], has_fish[training_rows]))
        held_out_scores[held_out_rows] = (scenes[held_out_rows] - scene_mean) @ directions[-1]

    inputs = np.column_stack([log_probabilities, held_out_scores])
    stacked_probe = fit_logistic_probe(inputs, has_fish, penalty=1)
    logits = apply_probe(stacked_probe, inputs)
    threshold = np.quantile(logits[~has_fish], 1 - FALSE_ACCEPT_RATE)
    *view_weights, score_weight, intercept = stacked_probe
    scene_weights = score_weight * np.mean(directions, axis=0)
    intercept -= threshold + scene_weights @ scene_mean
    return np.array([*view_weights, *scene_weights, intercept], np.float32)
