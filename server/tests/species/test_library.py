import re
from collections import Counter

import pytest

from creel.species.library import load_region_boxes, load_species

VENOMOUS_FAMILIES = {
    "Ariidae",
    "Ictaluridae",
    "Plotosidae",
    "Scorpaenidae",
    "Sebastidae",
    "Siganidae",
    "Synanceiidae",
    "Tetrarogidae",
    "Trachinidae",
}


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def get_danger_kind(species):
    return species.danger.kind if species.danger else None


def split_sentences(text):
    return re.split(r"(?<=[.!?])\s+(?=[A-Z])", text)


def test_library_has_at_least_1200_species():
    assert len(load_species()) >= 1200


def test_ids_are_unique_and_sorted():
    ids = [species.id for species in load_species()]

    assert ids == sorted(set(ids))


def test_id_is_the_slug_of_a_current_or_former_scientific_name():
    for species in load_species():
        names = [species.scientific_name, *species.other_names]

        assert species.id in {name.lower().replace(" ", "-") for name in names}


def test_common_names_are_unique():
    assert find_duplicates(species.common_name.lower() for species in load_species()) == []


def test_length_ranges_are_positive_and_ascending():
    for species in load_species():
        assert 0 < species.min_length_cm < species.max_length_cm, species.id


def test_every_species_has_a_region():
    assert [species.id for species in load_species() if not species.regions] == []


def test_freshwater_and_saltwater_species_have_only_regions_of_their_water():
    for species in load_species():
        if species.water != "both":
            inland_flags = {region.startswith("inland-") for region in species.regions}

            assert inland_flags == {species.water == "fresh"}, species.id


def test_descriptions_have_two_or_three_sentences():
    for species in load_species():
        assert len(split_sentences(species.description)) in (2, 3), species.id


def test_no_sentence_appears_in_two_descriptions():
    sentences = [
        sentence for species in load_species() for sentence in split_sentences(species.description)
    ]

    assert find_duplicates(sentences) == []


def test_no_sentence_opening_is_shared_by_over_one_percent_of_species():
    opening_counts = Counter(
        tuple(sentence.split()[:4])
        for species in load_species()
        for sentence in split_sentences(species.description)
    )

    [(opening, count)] = opening_counts.most_common(1)

    assert count <= len(load_species()) / 100, opening


def test_every_region_has_an_outline():
    regions = {region for species in load_species() for region in species.regions}

    assert regions == load_region_boxes().keys()


@pytest.mark.parametrize("family", sorted(VENOMOUS_FAMILIES))
def test_every_species_of_a_venomous_family_has_a_venom_danger(family):
    kinds = {get_danger_kind(species) for species in load_species() if species.family == family}

    assert kinds == {"venom"}


@pytest.mark.parametrize(
    ("common_name", "expected_kind"),
    [
        ("Southern stingray", "venom"),
        ("Chinamanfish", "ciguatera"),
        ("Checkered puffer", "toxin"),
        ("Bull shark", "bite"),
        ("Swordfish", "injury"),
        ("Gag grouper", None),
        ("Walleye", None),
    ],
)
def test_danger_kind(common_name, expected_kind):
    [species] = [species for species in load_species() if species.common_name == common_name]

    assert get_danger_kind(species) == expected_kind
