"""Cross-validation over sources: scores each photo with an embedding that never saw its source."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from sklearn.model_selection import GroupKFold

from creel.classifier.arrays import FloatArray
from creel.classifier.regions import SpeciesRanges
from training.embedding import Embedding, Labels, TrainingSet, fit_embedding
from training.manifest import Photo, TrainingDataError, limit_group_size

FOLD_COUNT = 8
# A source with more of the photos than this is never held out, since too little would remain.
MAX_HELD_OUT_SHARE = 0.3
# Of one species from one source, so that a few large collections do not decide the result.
MAX_SCORED_GROUP_SIZE = 4
# Holding out a source leaves many species with fewer photos than this, which the final model has
# more of. Their photos are not scored.
MIN_TRAINING_PHOTO_COUNT = 3


@dataclass(frozen=True)
class Fold:
    """The arrays have one row for each of `photos`, and one column for each library species."""

    embedding: Embedding
    photos: list[Photo]
    labels: Labels
    similarities: FloatArray
    first_view_similarities: FloatArray
    range_distance_scores: FloatArray

    def get_training_photo_counts(self) -> Labels:
        """For each photo, the number of training photos of its species."""
        return self.embedding.photo_counts[self.labels]


def split_sources(sources: Sequence[str]) -> list[NDArray[np.bool_]]:
    """For each fold, which photos it holds out. The folds have whole sources and similar sizes."""
    counts = Counter(sources)
    max_count = MAX_HELD_OUT_SHARE * len(sources)
    eligible_sources = np.array([source for source in sources if counts[source] <= max_count])
    fold_count = min(FOLD_COUNT, len(set(eligible_sources)))
    if fold_count < 2:
        raise TrainingDataError(
            "calibration needs 2 or more values of the source column "
            f"that each have at most {MAX_HELD_OUT_SHARE:.0%} of the photos"
        )
    splits = GroupKFold(fold_count).split(eligible_sources, groups=eligible_sources)
    return [np.isin(sources, eligible_sources[held_out_rows]) for _, held_out_rows in splits]


def score_folds(training_set: TrainingSet) -> list[Fold]:
    photos = training_set.photos
    real_photos = [photo for photo in photos if photo.image_type == "photo"]
    scored_photos = set(limit_group_size(real_photos, MAX_SCORED_GROUP_SIZE))
    is_scored = np.array([photo in scored_photos for photo in photos])
    ranges = SpeciesRanges([species.regions for species in training_set.library])
    folds = []
    for is_held_out in split_sources([photo.source for photo in photos]):
        rows = np.flatnonzero(is_held_out & is_scored)
        if len(rows) == 0:
            continue
        embedding = fit_embedding(training_set, is_included=~is_held_out)
        fold_photos = [photos[row] for row in rows.tolist()]
        folds.append(
            Fold(
                embedding,
                fold_photos,
                training_set.labels[rows],
                embedding.compute_similarities(training_set.features[rows]),
                embedding.compute_similarities(training_set.first_view_features[rows]),
                np.array(
                    [ranges.compute_range_distance_scores(photo.position) for photo in fold_photos]
                ),
            )
        )
    if not any(
        fold.get_training_photo_counts().max() >= MIN_TRAINING_PHOTO_COUNT for fold in folds
    ):
        raise TrainingDataError(
            "calibration needs a species with photos from one value of the source column and "
            f"{MIN_TRAINING_PHOTO_COUNT} or more from others"
        )
    return folds
