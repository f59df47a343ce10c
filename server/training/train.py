"""The training recipe, from a manifest's photos to the files in the weights directory."""

from collections.abc import Iterable, Sequence
from functools import partial
from pathlib import Path

import numpy as np

from creel.classifier.arrays import FloatArray
from creel.classifier.features import PhotoFeatures
from creel.classifier.model import Model
from creel.species.library import load_species, load_species_ids
from training.calibration import fit_coefficients
from training.cross_validation import measure_folds
from training.detector import fit_fish_probe
from training.distortions import blur_image
from training.embedding import TrainingSet, fit_embedding, fit_principal_axes
from training.extraction import CachedExtractor, PhotoMapper
from training.folds import score_folds
from training.look_alikes import find_look_alikes, save_look_alikes
from training.manifest import (
    Photo,
    TrainingDataError,
    compute_digest,
    limit_group_size,
    sample_subsets,
)
from training.outcomes import Row

BLURRED_SAMPLE_COUNTS = {"angler": 1300, "world": 400}


def check_species(photos: Sequence[Photo]) -> None:
    species_ids = {photo.species_id for photo in photos} - {""}
    if missing_ids := sorted(species_ids - load_species_ids()):
        raise TrainingDataError(f"species.json has no species with id {', '.join(missing_ids)}")
    if len(species_ids) < 2:
        raise TrainingDataError(
            f"training needs 2 or more species; the photos show {len(species_ids)}"
        )


def sample_photos_to_blur(fish_photos: Sequence[Photo]) -> list[Photo]:
    return sample_subsets(limit_group_size(fish_photos, 8), BLURRED_SAMPLE_COUNTS)


def get_species_features(features: Iterable[PhotoFeatures]) -> FloatArray:
    return np.array([photo_features.get_species_features() for photo_features in features])


def create_training_set(
    features_by_photo: dict[Photo, PhotoFeatures], blurred_features: dict[Photo, PhotoFeatures]
) -> tuple[TrainingSet, FloatArray, FloatArray]:
    """The set in its principal subspace, with the feature mean and the axes that map to it."""
    photos = [photo for photo in features_by_photo if photo.species_id]
    features = get_species_features(features_by_photo[photo] for photo in photos)
    feature_mean, axes = features.mean(axis=0), fit_principal_axes(features)
    first_view_features = get_species_features(
        features_by_photo[photo].get_first_views() for photo in photos
    )
    rows_by_photo = {photo: row for row, photo in enumerate(photos)}
    blurred_rows = np.array([rows_by_photo[photo] for photo in blurred_features], np.intp)
    blur_shifts = get_species_features(blurred_features.values()) - features[blurred_rows]
    labels_by_id = {species.id: label for label, species in enumerate(load_species())}
    training_set = TrainingSet(
        library=load_species(),
        photos=photos,
        features=(features - feature_mean) @ axes,
        first_view_features=(first_view_features - feature_mean) @ axes,
        labels=np.array([labels_by_id[photo.species_id] for photo in photos]),
        blur_shifts=blur_shifts @ axes,
        blurred_rows=blurred_rows,
    )
    return training_set, feature_mean, axes


def train_model(
    photos: Sequence[Photo], extractor: CachedExtractor, mapper: PhotoMapper, directory: Path
) -> list[Row]:
    """Writes the weights and the look-alikes to `directory`. Returns the cross-validation."""
    photos_to_blur = sample_photos_to_blur([photo for photo in photos if photo.species_id])
    get_blurred_features = partial(extractor.get_features, distort=blur_image)
    features = mapper.map_photos(extractor.get_features, photos, "Extracting features")
    blurred_features = mapper.map_photos(get_blurred_features, photos_to_blur, "Adding blur")
    has_fish = np.array([bool(photo.species_id) for photo in photos])
    fish_probe = fit_fish_probe(features, has_fish)
    training_set, feature_mean, axes = create_training_set(
        dict(zip(photos, features, strict=True)),
        dict(zip(photos_to_blur, blurred_features, strict=True)),
    )
    del features, blurred_features

    library = training_set.library
    folds = score_folds(training_set)
    coefficients = fit_coefficients(folds, library)
    embedding = fit_embedding(training_set, is_included=np.ones(len(training_set.photos), bool))
    species_ids = [species.id for species in library]
    has_photos = embedding.photo_counts > 0
    model = Model(
        species_ids=np.array(species_ids)[has_photos],
        mask_probe=extractor.locator.mask_probe,
        upright_probe=extractor.upright_probe,
        fish_probe=fish_probe,
        feature_mean=feature_mean,
        projection=(axes @ embedding.projection).T,
        prototypes=embedding.prototypes[has_photos],
        exemplars=embedding.exemplars,
        exemplar_counts=embedding.photo_counts[has_photos],
        species_biases=coefficients.compute_biases(embedding, library)[has_photos],
        calibration=np.array(coefficients.calibration),
        training_photo_digests=np.array([compute_digest(photo) for photo in photos], np.uint64),
    )
    model.save(directory)

    labels = np.concatenate([fold.labels for fold in folds])
    probabilities = np.concatenate(
        [coefficients.compute_probabilities(fold, fold.similarities, library) for fold in folds]
    )
    save_look_alikes(find_look_alikes(species_ids, embedding, labels, probabilities), directory)
    return list(measure_folds(folds, coefficients, library))
