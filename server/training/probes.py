"""Linear probes that segment the fish and tell its back from its belly. They need no labels."""

import math
from collections.abc import Sequence
from dataclasses import replace
from functools import partial

import numpy as np
from numpy.typing import NDArray
from sklearn.linear_model import LogisticRegression
from sklearn.preprocessing import StandardScaler

from creel.classifier.arrays import FloatArray
from creel.classifier.backbone import Backbone
from creel.classifier.features import LOOSE_CELL_COUNT, FishLocator, render_fish, render_scene
from creel.classifier.segmentation import compute_fish_evidence, get_cell_features
from training.extraction import ArrayCache, Arrays, CachedExtractor, PhotoMapper, load_image
from training.manifest import Photo, sample_subsets

# Cells between these two values of the class activation map are left unlabelled.
BACKGROUND_EVIDENCE = 0.2
FISH_EVIDENCE = 0.45
# A fish that lies within this angle of the horizontal is nearly always photographed back up.
MAX_LEVEL_ANGLE = math.radians(30)
SAMPLE_COUNTS = {"angler": 600, "world": 300}


def fit_logistic_probe(
    features: FloatArray, labels: NDArray[np.bool_], penalty: float
) -> FloatArray:
    """Logistic regression with an L2 `penalty` on the standardized features, for apply_probe."""
    scaler = StandardScaler().fit(features)
    regression = LogisticRegression(C=1 / penalty, solver="newton-cholesky")
    regression.fit(scaler.transform(features), labels)
    slopes = regression.coef_[0] / scaler.scale_
    intercept = regression.intercept_[0] - slopes @ scaler.mean_
    return np.append(slopes, intercept).astype(np.float32)


def fit_mask_probe(photos: Sequence[Photo], backbone: Backbone, mapper: PhotoMapper) -> FloatArray:
    """Learns the coarse class activation map from features of twice its resolution."""
    samples = mapper.map_photos(partial(label_cells, backbone), photos, "Fitting the mask probe")
    features, labels = zip(*samples, strict=True)
    return fit_logistic_probe(np.concatenate(features), np.concatenate(labels), penalty=10)


def label_cells(backbone: Backbone, photo: Photo) -> tuple[FloatArray, NDArray[np.bool_]]:
    activations = backbone.compute_activations(render_scene(load_image(photo)))
    evidence = compute_fish_evidence(activations)
    is_labelled = (evidence < BACKGROUND_EVIDENCE) | (evidence > FISH_EVIDENCE)
    return get_cell_features(activations)[is_labelled], evidence[is_labelled] > FISH_EVIDENCE


def fit_upright_probe(
    photos: Sequence[Photo], locator: FishLocator, mapper: PhotoMapper
) -> FloatArray:
    """Learns to tell the crop of a level fish from the same crop after a half turn."""
    pairs = mapper.map_photos(
        partial(pool_rotated_pair, locator), photos, "Fitting the upright probe"
    )
    features = np.array([vector for pair in pairs for vector in pair])
    is_upright = np.arange(len(features)) % 2 == 0
    return fit_logistic_probe(features, is_upright, penalty=100)


def pool_rotated_pair(locator: FishLocator, photo: Photo) -> list[FloatArray]:
    """The upright and the belly-up features, or nothing when the fish is not level."""
    image = load_image(photo)
    _, crop = locator.locate_fish(image)
    if abs(crop.angle) > MAX_LEVEL_ANGLE:
        return []
    inverted_crop = replace(crop, angle=crop.angle + math.pi)
    views = [
        locator.compute_view(render_fish(image, crop, LOOSE_CELL_COUNT)),
        locator.compute_view(render_fish(image, inverted_crop, LOOSE_CELL_COUNT)),
    ]
    return [view.pool_upright_features() for view in views]


def create_extractor(
    photos: Sequence[Photo], backbone: Backbone, mapper: PhotoMapper, cache: ArrayCache
) -> CachedExtractor:
    """Fits both probes on a sample of the train split, so that every model shares one cache."""
    sample = sample_subsets(photos, SAMPLE_COUNTS)

    def fit_probes() -> Arrays:
        mask_probe = fit_mask_probe(sample, backbone, mapper)
        upright_probe = fit_upright_probe(sample, FishLocator(backbone, mask_probe), mapper)
        return {"mask": mask_probe, "upright": upright_probe}

    probes = cache.get_or_compute([photo.path.read_bytes() for photo in sample], fit_probes)
    return CachedExtractor(FishLocator(backbone, probes["mask"]), probes["upright"], cache)
