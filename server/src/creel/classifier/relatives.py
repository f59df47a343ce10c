"""Prototypes for the species that have no training photos, inferred from their relatives."""

from collections import defaultdict
from collections.abc import Callable, Sequence

import numpy as np

from creel.classifier.arrays import FloatArray, normalize_rows
from creel.species.schemas import Species

GroupKey = Callable[[Species], str]


def get_genus(species: Species) -> str:
    return species.scientific_name.split()[0]


def get_family(species: Species) -> str:
    return species.family


def get_body_shape(species: Species) -> str:
    return species.illustration.shape


def get_marking_kinds(species: Species) -> str:
    return " ".join(sorted({marking.kind for marking in species.illustration.markings}))


def get_water(species: Species) -> str:
    return species.water


# Markings tell apart the species of one genus. Water only keeps a prototype from being zero.
GROUP_WEIGHTS: dict[GroupKey, float] = {
    get_genus: 1,
    get_family: 1,
    get_body_shape: 1,
    get_marking_kinds: 0.7,
    get_water: 0.01,
}


def sum_group_means(
    targets: Sequence[Species],
    relatives: Sequence[Species],
    relative_vectors: FloatArray,
    weights_by_key: dict[GroupKey, float],
) -> FloatArray:
    """For each of `targets`, the weighted sum of the mean vectors of the groups that it is in."""
    sums = np.zeros((len(targets), relative_vectors.shape[1]), np.float32)
    for get_key, weight in weights_by_key.items():
        indices_by_group = defaultdict(list)
        for index, relative in enumerate(relatives):
            indices_by_group[get_key(relative)].append(index)
        for index, target in enumerate(targets):
            if relative_indices := indices_by_group.get(get_key(target)):
                sums[index] += weight * relative_vectors[relative_indices].mean(axis=0)
    return sums


def infer_prototypes(
    targets: Sequence[Species], relatives: Sequence[Species], relative_prototypes: FloatArray
) -> FloatArray:
    return normalize_rows(sum_group_means(targets, relatives, relative_prototypes, GROUP_WEIGHTS))
