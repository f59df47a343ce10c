"""Checks the library against the reference table and the photo manifest in DATASET_DIRECTORY."""

import csv
import re

import pytest

from creel.species.library import load_species

# The reference is wrong about these species.
WATER_EXCEPTIONS = {
    "Lutjanus bohar",  # Lives on coral reefs only.
    "Percalates colonorum",  # Lives mainly in brackish estuaries.
    "Toxotes jaculatrix",  # Lives mainly in brackish estuaries.
}
# Adults of these species commonly exceed the reference's maximum.
MAX_LENGTH_EXCEPTIONS = {
    "Achoerodus viridis",
    "Channa marulioides",
    "Channa pseudomarulius",
    "Cyprinus rubrofuscus",
    "Gobius cobitis",
    "Notolabrus gymnogenis",
    "Parapercis colias",
    "Platycephalus caeruleopunctatus",
}
# The reference has no regions for these invertebrates.
REGION_EXCEPTIONS = {
    "Loligo vulgaris",
    "Panulirus argus",
    "Sepia officinalis",
}
# The reference's spelling, keyed by the library's.
REFERENCE_SPELLINGS = {"Arripis georgianus": "Arripis georgiana"}
# The reference reports venom or a toxin, but on too little evidence for more than a handling tip.
DANGER_EXCEPTIONS = {
    "Centropristis striata",
    "Chelidonichthys kumu",
    "Pagellus erythrinus",
    "Stenotomus chrysops",
}
REFERENCE_DANGERS = {"venomous", "poisonous to eat", "reports of ciguatera poisoning"}
MIN_REFERENCE_COVERAGE = 0.96
MIN_NAME_AGREEMENT = 0.99


def read_csv(path):
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def normalize_names(names):
    return {re.sub("[^a-z]", "", name.lower()) for name in names}


def get_library_names():
    return {species.scientific_name for species in load_species()}


def get_reference_name(species):
    return REFERENCE_SPELLINGS.get(species.scientific_name, species.scientific_name)


@pytest.fixture
def reference_rows(dataset_directory):
    return read_csv(dataset_directory / "species-reference" / "species.csv")


@pytest.fixture
def species_with_reference(reference_rows):
    rows_by_name = {row["scientific_name"]: row for row in reference_rows}
    return [
        (species, rows_by_name[get_reference_name(species)])
        for species in load_species()
        if get_reference_name(species) in rows_by_name
    ]


def test_library_has_every_photographed_species(dataset_directory):
    manifest_rows = read_csv(dataset_directory / "fish-photos" / "manifest.csv")

    photographed_names = {row["scientific_name"] for row in manifest_rows if row["scientific_name"]}

    assert photographed_names - get_library_names() == set()


def test_popular_species_are_the_popular_catches_of_the_reference(reference_rows):
    expected = {row["scientific_name"] for row in reference_rows if row["is_popular_catch"] == "1"}

    assert {species.scientific_name for species in load_species() if species.is_popular} == expected


def test_reference_has_a_row_for_nearly_every_species(species_with_reference):
    assert len(species_with_reference) / len(load_species()) >= MIN_REFERENCE_COVERAGE


def test_families_match(species_with_reference):
    for species, row in species_with_reference:
        assert species.family == row["family"], species.id


def test_water_matches(species_with_reference):
    mismatches = {
        species.scientific_name
        for species, row in species_with_reference
        if species.water != row["water"]
    }

    assert mismatches == WATER_EXCEPTIONS


def test_every_species_shares_a_region_with_the_reference(species_with_reference):
    mismatches = {
        species.scientific_name
        for species, row in species_with_reference
        if set(species.regions).isdisjoint(row["regions"].split("|"))
    }

    assert mismatches == REGION_EXCEPTIONS


def test_typical_length_does_not_exceed_the_maximum(species_with_reference):
    oversized = {
        species.scientific_name
        for species, row in species_with_reference
        if row["max_length_cm"] and species.max_length_cm > float(row["max_length_cm"])
    }

    assert oversized == MAX_LENGTH_EXCEPTIONS


def test_venomous_and_poisonous_species_have_a_danger(species_with_reference):
    missing = {
        species.scientific_name
        for species, row in species_with_reference
        if row["danger"] in REFERENCE_DANGERS and not species.danger
    }

    assert missing == DANGER_EXCEPTIONS


def test_every_species_that_the_reference_flags_has_a_warning(species_with_reference):
    missing = [
        species.id
        for species, row in species_with_reference
        if row["danger"] and not species.warning
    ]

    assert missing == []


def test_former_scientific_names_are_among_the_other_names(species_with_reference):
    for species, row in species_with_reference:
        if row["former_name"]:
            assert row["former_name"] in species.other_names, species.id


def test_english_names_agree_for_nearly_every_species(species_with_reference):
    agreeing = [
        species
        for species, row in species_with_reference
        if normalize_names([species.common_name, *species.other_names])
        & normalize_names([row["common_name"], *row["other_english_names"].split("|")])
    ]

    assert len(agreeing) / len(species_with_reference) >= MIN_NAME_AGREEMENT
