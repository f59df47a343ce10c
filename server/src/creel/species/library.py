"""Reads species.json, the one source of the species library."""

from functools import cache
from importlib.resources import files

from pydantic import TypeAdapter

from creel.species.schemas import Species


@cache
def load_species() -> tuple[Species, ...]:
    """Return every species, ordered by id."""
    content = files("creel.species").joinpath("species.json").read_bytes()
    return TypeAdapter(tuple[Species, ...]).validate_json(content)


@cache
def load_species_ids() -> frozenset[str]:
    return frozenset(species.id for species in load_species())
