"""Lists for each species the others that the classifier confuses with it most."""

import json
from collections.abc import Sequence
from pathlib import Path

import numpy as np

from creel.classifier.arrays import FloatArray
from training.embedding import Embedding, Labels

FILE_NAME = "look_alikes.json"
MAX_LOOK_ALIKE_COUNT = 6
# Prototypes less similar than this belong to fish that an angler would not confuse.
MIN_SIMILARITY = 0.45
# Held-out confusions are sparse, so they only reorder the similar prototypes.
CONFUSION_WEIGHT = 0.5


def find_look_alikes(
    species_ids: Sequence[str], embedding: Embedding, labels: Labels, probabilities: FloatArray
) -> dict[str, list[str]]:
    """`probabilities` has one row for each held-out photo, whose species is in `labels`.

    Only the species that have photos are listed, since an inferred prototype resembles its
    relatives by construction.
    """
    has_photos = embedding.photo_counts > 0
    similarities = np.where(has_photos, embedding.prototypes @ embedding.prototypes.T, -1)
    np.fill_diagonal(similarities, -1)
    confusion = np.zeros_like(similarities)
    np.add.at(confusion, labels, probabilities)
    confusion /= np.bincount(labels, minlength=len(species_ids))[:, np.newaxis] + 1
    scores = similarities + CONFUSION_WEIGHT * (confusion + confusion.T)
    return {
        species_ids[index]: [
            species_ids[other]
            for other in np.argsort(-scores[index])
            if similarities[index, other] >= MIN_SIMILARITY
        ][:MAX_LOOK_ALIKE_COUNT]
        for index in np.flatnonzero(has_photos).tolist()
    }


def save_look_alikes(look_alikes: dict[str, list[str]], directory: Path) -> None:
    lines = [f"  {json.dumps(key)}: {json.dumps(ids)}" for key, ids in look_alikes.items()]
    (directory / FILE_NAME).write_text("{\n" + ",\n".join(lines) + "\n}\n")
