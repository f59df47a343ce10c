"""Fits the temperature and the priors' weights on photos from sources held out of training."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np
from numpy.typing import NDArray
from scipy import optimize

from creel.classifier.arrays import FloatArray
from creel.classifier.model import Calibration
from creel.classifier.regions import SpeciesRanges
from creel.species.schemas import Species
from training.embedding import Embedding, Labels, TrainingSet, fit_embedding
from training.manifest import TrainingDataError, limit_group_size

FOLD_COUNT = 8
# A source with more of the photos than this is never held out, since too little would remain.
MAX_HELD_OUT_SHARE = 0.34
MAX_HELD_OUT_GROUP_SIZE = 12
MIN_TRAINING_PHOTO_COUNT = 2
TRAIT_COUNT = 2
# Often-photographed species are often caught. This weight is not fitted, because holding a source
# out lowers the count of exactly the species that are then scored.
PHOTO_COUNT_WEIGHT = 0.4
# The share of the loss that goes to anglers' photos, which are the app's case.
ANGLER_WEIGHT = 0.7
# The assumed share of uploads that show a species which the model does not know.
UNKNOWN_SHARE = 0.17
# Bounds the loss of a wrongly labelled photo.
LABEL_NOISE = 0.005
# A Calibration's fields, then the weights of compute_species_traits. A weak penalty holds the fit
# near these values when a manifest has few held-out photos.
INITIAL_COEFFICIENTS = np.array([45, -7, 0, 0.08, 1.2, -8])
COEFFICIENT_SCALES = np.array([10, 5, 1, 0.05, 2, 10])
PENALTY = 1


@dataclass(frozen=True)
class HeldOutScores:
    """One row for each held-out photo, scored by the embedding of its fold."""

    labels: Labels
    is_angler: NDArray[np.bool_]
    similarities: FloatArray
    remoteness: FloatArray
    folds: Labels
    # (fold, species, trait)
    species_traits: FloatArray


def compute_species_traits(embedding: Embedding, species: Sequence[Species]) -> FloatArray:
    """The columns whose weighted sum is a species' bias."""
    is_popular = np.array([row.is_popular for row in species])
    popularity = is_popular + PHOTO_COUNT_WEIGHT * np.log1p(embedding.photo_counts)
    return np.column_stack([popularity, embedding.hubness]).astype(np.float32)


def assign_folds(sources: Sequence[str]) -> Labels:
    """Whole sources go to folds of similar size. Fold -1 is never held out."""
    fold_sizes = np.zeros(FOLD_COUNT)
    folds_by_source = {}
    for source, count in Counter(sources).most_common():
        if count <= MAX_HELD_OUT_SHARE * len(sources):
            folds_by_source[source] = int(fold_sizes.argmin())
            fold_sizes[folds_by_source[source]] += count
    return np.array([folds_by_source.get(source, -1) for source in sources])


def score_held_out_photos(training_set: TrainingSet) -> HeldOutScores:
    photos, labels, species = training_set.photos, training_set.labels, training_set.species
    folds = assign_folds([photo.source for photo in photos])
    scorable_photos = set(limit_group_size(photos, MAX_HELD_OUT_GROUP_SIZE))
    is_scorable = np.array([p in scorable_photos and p.image_type == "photo" for p in photos])
    rows: list[int] = []
    similarities = []
    species_traits = np.zeros((FOLD_COUNT, len(species), TRAIT_COUNT), np.float32)
    for fold in np.unique(folds[folds >= 0]):
        embedding = fit_embedding(training_set, is_included=folds != fold)
        is_known = embedding.photo_counts[labels] >= MIN_TRAINING_PHOTO_COUNT
        fold_rows = np.flatnonzero((folds == fold) & is_scorable & is_known)
        rows.extend(fold_rows)
        similarities.append(embedding.compute_similarities(training_set.features[fold_rows]))
        species_traits[fold] = compute_species_traits(embedding, species)
    if not rows:
        raise TrainingDataError(
            "calibration needs species with photos from several values of the source column"
        )
    ranges = SpeciesRanges([row.regions for row in species])
    return HeldOutScores(
        labels[rows],
        np.array([photos[row].subset == "angler" for row in rows]),
        np.concatenate(similarities),
        np.array([ranges.compute_remoteness(photos[row].position) for row in rows]),
        folds[rows],
        species_traits,
    )


def compute_held_out_probabilities(scores: HeldOutScores, coefficients: FloatArray) -> FloatArray:
    calibration, trait_weights = split_coefficients(coefficients)
    biases = (scores.species_traits @ trait_weights)[scores.folds]
    return calibration.compute_probabilities(scores.similarities, biases, scores.remoteness)


def split_coefficients(coefficients: FloatArray) -> tuple[Calibration, FloatArray]:
    field_count = len(Calibration._fields)
    return Calibration(*coefficients[:field_count]), coefficients[field_count:]


def fit_coefficients(scores: HeldOutScores) -> FloatArray:
    """Maximum likelihood. Each photo also counts as an unknown species, with its own removed."""
    label_cells = np.arange(len(scores.labels)), scores.labels
    unknown_scores = replace(scores, similarities=scores.similarities.copy())
    unknown_scores.similarities[label_cells] = -1
    subset_sizes = np.bincount(scores.is_angler)[scores.is_angler.astype(int)]
    weights = np.where(scores.is_angler, ANGLER_WEIGHT, 1 - ANGLER_WEIGHT) / subset_sizes

    def compute_loss(steps: FloatArray) -> float:
        coefficients = (INITIAL_COEFFICIENTS + steps * COEFFICIENT_SCALES).astype(np.float32)
        known = compute_held_out_probabilities(scores, coefficients)[label_cells]
        unknown = 1 - compute_held_out_probabilities(unknown_scores, coefficients).sum(axis=1)
        losses = -(1 - UNKNOWN_SHARE) * np.log(known + LABEL_NOISE)
        losses -= UNKNOWN_SHARE * np.log(unknown + LABEL_NOISE)
        penalty = PENALTY * np.square(steps).sum() / len(losses)
        return float(np.average(losses, weights=weights) + penalty)

    # Finite differences in single precision need a much larger step than the default.
    options = {"eps": 1e-3, "gtol": 1e-3}
    result = optimize.minimize(compute_loss, np.zeros(len(COEFFICIENT_SCALES)), options=options)
    return np.asarray(INITIAL_COEFFICIENTS + result.x * COEFFICIENT_SCALES, np.float32)
