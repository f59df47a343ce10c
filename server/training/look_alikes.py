"""Lists for each species the others that the classifier most easily takes it for."""

import json
from collections.abc import Sequence
from pathlib import Path

import numpy as np

from creel.classifier.arrays import FloatArray
from training.embedding import Labels

FILE_NAME = "look_alikes.json"
MAX_LOOK_ALIKE_COUNT = 6
# Prototypes less similar than this belong to fish that an angler would not confuse.
MIN_SIMILARITY = 0.45
# Held-out confusions are too sparse to stand alone, so they reorder the similar prototypes.
CONFUSION_WEIGHT = 0.5


def find_look_alikes(
    species_ids: Sequence[str], prototypes: FloatArray, labels: Labels, probabilities: FloatArray
) -> dict[str, list[str]]:
    """`probabilities` has one row for each held-out photo, whose species is in `labels`."""
    similarities = prototypes @ prototypes.T
    np.fill_diagonal(similarities, -1)
    confusion = np.zeros_like(similarities)
    np.add.at(confusion, labels, probabilities)
    confusion /= np.bincount(labels, minlength=len(species_ids))[:, np.newaxis] + 1
    scores = similarities + CONFUSION_WEIGHT * (confusion + confusion.T)
    return {
        species_id: [
            species_ids[other]
            for other in np.argsort(-scores[index])
            if similarities[index, other] >= MIN_SIMILARITY
        ][:MAX_LOOK_ALIKE_COUNT]
        for index, species_id in enumerate(species_ids)
    }


def save_look_alikes(look_alikes: dict[str, list[str]], directory: Path) -> None:
    lines = [f"  {json.dumps(key)}: {json.dumps(ids)}" for key, ids in look_alikes.items()]
    (directory / FILE_NAME).write_text("{\n" + ",\n".join(lines) + "\n}\n")
