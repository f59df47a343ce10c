"""Reads the species library and the outlines of the regions that it names."""

from functools import cache
from importlib.resources import files

from pydantic import TypeAdapter

from creel.species.schemas import Box, Species


@cache
def load_species() -> tuple[Species, ...]:
    """Return every species, ordered by id."""
    content = files("creel.species").joinpath("species.json").read_bytes()
    return TypeAdapter(tuple[Species, ...]).validate_json(content)


@cache
def load_species_ids() -> frozenset[str]:
    return frozenset(species.id for species in load_species())


@cache
def load_region_boxes() -> dict[str, list[Box]]:
    """Return each FAO fishing area's outline, accurate to a few hundred kilometers.

    A sea's boxes follow its coasts, so a position far inland is outside every sea.
    """
    content = files("creel.species").joinpath("regions.json").read_bytes()
    return TypeAdapter(dict[str, list[Box]]).validate_json(content)
