"""Maps the scientific names of an archive to the species of the library."""

from collections.abc import Iterable, Sequence

from creel.species.schemas import Species
from training.manifest import create_slug

HYBRID_SIGN = "\N{MULTIPLICATION SIGN}"


class SpeciesNameIndex:
    def __init__(self, library: Sequence[Species]) -> None:
        former_names = {create_slug(name): row for row in library for name in row.other_names}
        current_names = {create_slug(row.scientific_name): row for row in library}
        # A name that is current for one species and former for another means the first.
        self._species_by_slug = former_names | current_names

    def find_species(self, names: Iterable[str]) -> Species | None:
        """`names` are one record's names, most trusted first. They may end in an authorship."""
        for name in names:
            words = name.split()
            if HYBRID_SIGN in name or "x" in words:
                # The record's other names may be those of one parent.
                return self._species_by_slug.get(create_slug(name))
            for word_count in (3, 2):
                if species := self._species_by_slug.get(create_slug(" ".join(words[:word_count]))):
                    return species
        return None
