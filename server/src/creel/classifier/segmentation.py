"""Finds the cells of a view that show the fish, and pools features over them."""

import numpy as np

from creel.classifier.arrays import FloatArray, apply_probe, compute_sigmoid
from creel.classifier.backbone import Activations
from creel.classifier.geometry import keep_heaviest_component, resize_map

# Scores relative to the view's best cell: the mask rises from 0 to 1 between these two.
BACKGROUND_SCORE = 0.2
FISH_SCORE = 0.7
# Keeps a view without any fish cell from having a mask that sums to zero.
MIN_MASK_WEIGHT = 1e-4


def get_cell_features(activations: Activations) -> FloatArray:
    """The mask probe's input, with one cell for each 16 px."""
    return np.concatenate([activations["block_12"], activations["block_19"]], axis=-1)


def compute_fish_evidence(activations: Activations) -> FloatArray:
    """The ImageNet fish classes' activation map from 0 to 1, with one cell for each 16 px."""
    evidence = activations["fish_evidence"][..., 0].copy()
    # The backbone keeps whole-image information in its bottom right cell.
    evidence[-1, -1] = np.median(evidence)
    relative_evidence = evidence / max(evidence.max(), 1e-3)
    return resize_map(relative_evidence, activations["block_19"].shape).clip(0, 1)


def estimate_mask(activations: Activations, mask_probe: FloatArray) -> FloatArray:
    """Weights from 0 to 1 for the most prominent fish. The probe sharpens the coarse evidence."""
    probabilities = compute_sigmoid(apply_probe(mask_probe, get_cell_features(activations)))
    scores = probabilities * compute_fish_evidence(activations)
    scores /= max(scores.max(), 1e-6)
    mask = ((scores - BACKGROUND_SCORE) / (FISH_SCORE - BACKGROUND_SCORE)).clip(0, 1)
    return keep_heaviest_component(mask) + MIN_MASK_WEIGHT


def pool_feature_map(feature_map: FloatArray, mask: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Each channel's mean and standard deviation, weighted by `mask`."""
    weights = resize_map(mask, feature_map.shape).ravel()
    weights = weights / weights.sum()
    cells = feature_map.reshape(len(weights), -1)
    # einsum stays on this thread, where a BLAS product would wake a pool of spinning threads.
    mean = np.einsum("i,ij->j", weights, cells)
    mean_square = np.einsum("i,ij->j", weights, np.square(cells))
    return mean, np.sqrt(np.maximum(mean_square - mean**2, 0))
