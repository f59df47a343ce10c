"""The training recipe, from a manifest's photos to the files in the weights directory."""

from collections.abc import Sequence
from functools import partial
from pathlib import Path

import numpy as np

from creel.classifier.model import Model
from creel.species.library import load_species
from creel.species.schemas import Species
from training.calibration import (
    compute_held_out_probabilities,
    compute_species_traits,
    fit_coefficients,
    score_held_out_photos,
    split_coefficients,
)
from training.detector import fit_fish_probe
from training.distortions import blur_image
from training.embedding import TrainingSet, fit_embedding, fit_principal_axes
from training.extraction import CachedExtractor, PhotoMapper
from training.look_alikes import find_look_alikes, save_look_alikes
from training.manifest import (
    Photo,
    TrainingDataError,
    compute_digest,
    limit_group_size,
    sample_subsets,
)

BLURRED_SAMPLE_COUNTS = {"angler": 1300, "world": 400}


def find_species(photos: Sequence[Photo]) -> list[Species]:
    """The library's rows for the species in `photos`, ordered by id."""
    species_ids = {photo.species_id for photo in photos} - {""}
    species = [row for row in load_species() if row.id in species_ids]
    if missing_ids := sorted(species_ids - {row.id for row in species}):
        raise TrainingDataError(f"species.json has no species with id {', '.join(missing_ids)}")
    if len(species) < 2:
        raise TrainingDataError(f"training needs 2 or more species; the photos show {len(species)}")
    return species


def sample_photos_to_blur(fish_photos: Sequence[Photo]) -> list[Photo]:
    return sample_subsets(limit_group_size(fish_photos, 8), BLURRED_SAMPLE_COUNTS)


def train_model(
    photos: Sequence[Photo],
    species: Sequence[Species],
    extractor: CachedExtractor,
    mapper: PhotoMapper,
    directory: Path,
) -> None:
    """Writes the weights and the look-alikes to `directory`."""
    species_ids = [row.id for row in species]
    fish_photos = [photo for photo in photos if photo.species_id]
    photos_to_blur = sample_photos_to_blur(fish_photos)

    all_features = mapper.map_photos(extractor.get_features, photos, "Extracting features")
    get_blurred_features = partial(extractor.get_features, distort=blur_image)
    blurred_features = mapper.map_photos(get_blurred_features, photos_to_blur, "Adding blur")
    fish_probe = fit_fish_probe(all_features, np.array([bool(each.species_id) for each in photos]))

    features = np.array(
        [
            each.get_species_features()
            for photo, each in zip(photos, all_features, strict=True)
            if photo.species_id
        ]
    )
    del all_features
    rows_by_photo = {photo: row for row, photo in enumerate(fish_photos)}
    blurred_rows = np.array([rows_by_photo[photo] for photo in photos_to_blur], np.intp)
    blur_shifts = np.array([each.get_species_features() for each in blurred_features])
    blur_shifts -= features[blurred_rows]

    feature_mean = features.mean(axis=0)
    axes = fit_principal_axes(features)
    labels = np.array([species_ids.index(photo.species_id) for photo in fish_photos])
    training_set = TrainingSet(
        species,
        fish_photos,
        (features - feature_mean) @ axes,
        labels,
        blur_shifts @ axes,
        blurred_rows,
    )
    scores = score_held_out_photos(training_set)
    coefficients = fit_coefficients(scores)
    calibration, trait_weights = split_coefficients(coefficients)
    embedding = fit_embedding(training_set, is_included=np.ones(len(labels), bool))

    model = Model(
        species_ids=np.array(species_ids),
        mask_probe=extractor.locator.mask_probe,
        upright_probe=extractor.upright_probe,
        fish_probe=fish_probe,
        feature_mean=feature_mean,
        projection=(axes @ embedding.projection).T,
        prototypes=embedding.prototypes,
        species_biases=compute_species_traits(embedding, species) @ trait_weights,
        calibration=np.array(calibration),
        training_photo_digests=np.array([compute_digest(photo) for photo in photos], np.uint64),
    )
    model.save(directory)
    probabilities = compute_held_out_probabilities(scores, coefficients)
    look_alikes = find_look_alikes(species_ids, embedding.prototypes, scores.labels, probabilities)
    save_look_alikes(look_alikes, directory)
