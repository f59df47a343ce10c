"""Learns the projection and the species prototypes: a regularized discriminant analysis."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import compress

import numpy as np
from numpy.typing import NDArray
from scipy import linalg, sparse
from sklearn.utils.extmath import randomized_svd

from creel.classifier.arrays import FloatArray, normalize_rows
from creel.classifier.model import compute_similarities
from creel.classifier.relatives import (
    GroupKey,
    get_family,
    get_genus,
    infer_prototypes,
    sum_group_means,
)
from creel.species.schemas import Species
from training.manifest import Photo

PRINCIPAL_AXIS_COUNT = 2048
EMBEDDING_SIZE = 320
# Added to the within-species covariance, in units of its mean eigenvalue.
SHRINKAGE = 0.12
# Above -0.5, the directions in which species differ most keep less than their share.
EIGENVALUE_POWER = -0.4
# The weight, in photos, of each group's mean in the prototype of a species that has photos.
RELATIVE_WEIGHTS: dict[GroupKey, float] = {get_genus: 1.5, get_family: 1.5}
HUB_NEIGHBOR_COUNT = 30
# The weight of the changes that blur causes, beside the variation within a species.
BLUR_WEIGHT = 0.3

Labels = NDArray[np.intp]


@dataclass(frozen=True)
class TrainingSet:
    """The features and `labels` have one row for each of `photos`; `labels` index `library`."""

    library: Sequence[Species]
    photos: Sequence[Photo]
    features: FloatArray
    first_view_features: FloatArray
    labels: Labels
    # What blurring adds to the features of the photos at `blurred_rows`.
    blur_shifts: FloatArray
    blurred_rows: Labels


@dataclass(frozen=True)
class Embedding:
    feature_mean: FloatArray
    projection: FloatArray
    prototypes: FloatArray
    # The embedding of each training photo, ordered by species.
    exemplars: FloatArray
    photo_counts: Labels
    # How similar each prototype is to photos of other species; high values attract errors.
    hubness: FloatArray

    def compute_similarities(self, features: FloatArray) -> FloatArray:
        embeddings = normalize_rows((features - self.feature_mean) @ self.projection)
        has_photos = self.photo_counts > 0
        similarities = embeddings @ self.prototypes.T
        similarities[:, has_photos] = compute_similarities(
            embeddings, self.prototypes[has_photos], self.exemplars, self.photo_counts[has_photos]
        )
        return np.asarray(similarities)


def compute_photo_weights(labels: Labels, sources: Sequence[str]) -> FloatArray:
    """Photos of one species from one source resemble each other, so n of them weigh √n."""
    groups = list(zip(labels, sources, strict=True))
    group_sizes = Counter(groups)
    return np.array([group_sizes[group] ** -0.5 for group in groups], np.float32)


def compute_group_means(
    vectors: FloatArray, labels: Labels, weights: FloatArray, group_count: int
) -> tuple[FloatArray, FloatArray]:
    """Each group's weighted mean, zero for an empty group, and its total weight."""
    shape = (group_count, len(labels))
    membership = sparse.csr_array((weights, (labels, np.arange(len(labels)))), shape)
    totals = membership.sum(axis=1)
    return membership @ vectors / np.maximum(totals, 1e-9)[:, np.newaxis], totals


def fit_embedding(training_set: TrainingSet, is_included: NDArray[np.bool_]) -> Embedding:
    """Learns from the photos that `is_included` selects."""
    library = training_set.library
    features, labels = training_set.features[is_included], training_set.labels[is_included]
    # A source's illustrations count as a source of their own.
    photos = compress(training_set.photos, is_included)
    sources = [f"{photo.source} {photo.image_type}" for photo in photos]
    weights = compute_photo_weights(labels, sources)
    species_means, totals = compute_group_means(features, labels, weights, len(library))
    feature_mean = species_means[totals > 0].mean(axis=0)

    residuals = (features - species_means[labels]) * np.sqrt(weights)[:, np.newaxis]
    shifts = training_set.blur_shifts[is_included[training_set.blurred_rows]]
    covariance = residuals.T @ residuals / weights.sum()
    covariance += BLUR_WEIGHT * (shifts.T @ shifts) / max(len(shifts), 1)
    # An upload comes from a new source, so the variation between sources gets an equal weight.
    source_shifts = compute_source_shifts(
        features - species_means[labels], labels, sources, weights
    )
    scale = covariance.trace() / (np.square(source_shifts).sum() + 1e-3)
    covariance += scale * (source_shifts.T @ source_shifts)
    projection = fit_projection(covariance, species_means[totals > 0] - feature_mean)

    embeddings = normalize_rows((features - feature_mean) @ projection)
    prototypes = fit_prototypes(embeddings, labels, weights, library)
    similarities = embeddings @ prototypes.T
    similarities[np.arange(len(labels)), labels] = 0
    hubness = np.sort(similarities, axis=0)[-HUB_NEIGHBOR_COUNT:].mean(axis=0)
    photo_counts = np.bincount(labels, minlength=len(library))
    exemplars = embeddings[np.argsort(labels, kind="stable")]
    return Embedding(feature_mean, projection, prototypes, exemplars, photo_counts, hubness)


def compute_source_shifts(
    residuals: FloatArray, labels: Labels, sources: Sequence[str], weights: FloatArray
) -> FloatArray:
    """The mean residual of each species within each source, scaled by the root of its weight."""
    keys = [f"{label} {source}" for label, source in zip(labels, sources, strict=True)]
    unique_keys, groups = np.unique(keys, return_inverse=True)
    means, totals = compute_group_means(residuals, groups, weights, len(unique_keys))
    return np.asarray(means * np.sqrt(totals)[:, np.newaxis])


def fit_projection(covariance: FloatArray, species_means: FloatArray) -> FloatArray:
    """Whitens the variation within species, then keeps the main directions between them."""
    covariance = covariance / covariance.diagonal().mean()
    covariance[np.diag_indices_from(covariance)] += SHRINKAGE
    factor = linalg.cholesky(covariance, lower=True, overwrite_a=True)
    whitened_means = normalize_rows(linalg.solve_triangular(factor, species_means.T, lower=True).T)
    eigenvalues, eigenvectors = np.linalg.eigh(whitened_means @ whitened_means.T)
    kept = slice(-min(EMBEDDING_SIZE, len(species_means) - 1), None)
    directions = whitened_means.T @ (eigenvectors[:, kept] * eigenvalues[kept] ** EIGENVALUE_POWER)
    return np.asarray(linalg.solve_triangular(factor, directions, lower=True, trans="T"))


def fit_prototypes(
    embeddings: FloatArray, labels: Labels, weights: FloatArray, library: Sequence[Species]
) -> FloatArray:
    """Species means, shrunk towards their relatives' when they have few photos or none."""
    means, totals = compute_group_means(embeddings, labels, weights, len(library))
    has_photos = totals > 0
    photographed = list(compress(library, has_photos))
    sums = (means * totals[:, np.newaxis])[has_photos]
    sums += sum_group_means(photographed, photographed, means[has_photos], RELATIVE_WEIGHTS)
    prototypes = np.empty_like(means)
    prototypes[has_photos] = normalize_rows(sums)
    prototypes[~has_photos] = infer_prototypes(
        list(compress(library, ~has_photos)), photographed, prototypes[has_photos]
    )
    return prototypes


def fit_principal_axes(features: FloatArray) -> FloatArray:
    """Maps centered features to their standardized principal subspace, to make each fold cheap."""
    deviations = features.std(axis=0)
    scales = 1 / (deviations + 0.1 * deviations.mean())
    standardized = (features - features.mean(axis=0)) * scales
    axis_count = min(PRINCIPAL_AXIS_COUNT, *features.shape)
    *_, axes = randomized_svd(standardized, axis_count, n_iter=1, random_state=0)
    return np.asarray(axes.T * scales[:, np.newaxis])
