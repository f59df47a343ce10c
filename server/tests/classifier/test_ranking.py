"""The ranking of embeddings, with the committed prototypes. No backbone is needed."""

from dataclasses import replace

import numpy as np
import pytest

from creel.classifier.interface import FamilyMatch, Match, Position
from creel.classifier.model import WEIGHTS_DIRECTORY, Model
from creel.classifier.ranking import Ranking, SpeciesRanker
from creel.classifier.relatives import infer_prototypes
from creel.species.library import load_region_boxes, load_species

PIKE_ID = "esox-lucius"
SWEDEN = Position(59, 15)
LIKELY_FAMILY = FamilyMatch("Esocidae", 0.8)
UNLIKELY_FAMILY = FamilyMatch("Esocidae", 0.79)


@pytest.fixture(scope="module")
def model():
    """With an identity projection, so that a prototype can be passed as features."""
    model = Model.load(WEIGHTS_DIRECTORY)
    size = model.prototypes.shape[1]
    identity = np.eye(size, dtype=np.float32)
    return replace(model, projection=identity, feature_mean=np.zeros(size, np.float32))


def get_species(species_id):
    return next(species for species in load_species() if species.id == species_id)


def get_prototype(model, species_id):
    return model.prototypes[model.species_ids == species_id][0]


def add_noise(vector, seed=0):
    """Lowers the cosine with `vector` to about 0.45, as for a real photo of a rare species."""
    noise = np.random.default_rng(seed).standard_normal(len(vector), np.float32)
    return vector + 2 * noise / np.linalg.norm(noise)


def create_pike_relative(region):
    fields = {"id": "esox-novus", "scientific_name": "Esox novus", "regions": [region]}
    return get_species(PIKE_ID).model_copy(update=fields)


def rank_pike(model, library):
    features = add_noise(get_prototype(model, PIKE_ID))
    ranking = SpeciesRanker(model, library).rank_species(features, SWEDEN)
    return {match.species_id: match.confidence for match in ranking.candidates}


def test_new_library_row_is_ranked_without_retraining(model):
    assert "esox-novus" in rank_pike(
        model, [*load_species(), create_pike_relative("inland-europe")]
    )


def test_local_relative_without_photos_lowers_the_top_match_more_than_a_distant_one(model):
    local, distant = (
        rank_pike(model, [*load_species(), create_pike_relative(region)])[PIKE_ID]
        for region in ("inland-europe", "inland-oceania")
    )

    assert local < distant


def is_reachable(ranker, species, prototype):
    """Whether any of 30 embeddings near `prototype` lists `species`, inside its range."""
    box = load_region_boxes()[species.regions[0]][0]
    position = Position((box.south + box.north) / 2, (box.west + box.east) / 2)
    rankings = (ranker.rank_species(add_noise(prototype, seed), position) for seed in range(30))
    return any(
        match.species_id == species.id
        for ranking in rankings
        for match in ranking.create_classification().matches
    )


def test_every_species_without_photos_can_be_listed(model):
    trained_ids = model.species_ids.tolist()
    trained = [get_species(species_id) for species_id in trained_ids]
    inferred = [species for species in load_species() if species.id not in trained_ids]
    prototypes = infer_prototypes(inferred, trained, model.prototypes)
    ranker = SpeciesRanker(model, load_species())

    unreachable_ids = [
        species.id
        for species, prototype in zip(inferred, prototypes, strict=True)
        if not is_reachable(ranker, species, prototype)
    ]

    assert unreachable_ids == []


def test_species_outside_the_library_is_dropped(model):
    library = [species for species in load_species() if species.id != PIKE_ID]

    assert PIKE_ID not in rank_pike(model, library)


def test_dropping_the_top_match_does_not_give_its_confidence_to_the_rest(model):
    library = [species for species in load_species() if species.id != PIKE_ID]

    assert sum(rank_pike(model, library).values()) < 0.5


def test_matches_are_cut_below_five_percent():
    candidates = [Match("a", 0.5), Match("b", 0.05), Match("c", 0.0499)]

    assert Ranking(candidates, UNLIKELY_FAMILY).create_classification().matches == candidates[:2]


def test_ranking_without_a_candidate_at_five_percent_fails_with_no_match():
    ranking = Ranking([Match("a", 0.049)], UNLIKELY_FAMILY)

    assert ranking.create_classification().failure_reason == "no_match"


@pytest.mark.parametrize(
    ("top_confidence", "family", "expected"),
    [
        (0.79, LIKELY_FAMILY, LIKELY_FAMILY),
        (0.8, LIKELY_FAMILY, None),
        (0.3, UNLIKELY_FAMILY, None),
    ],
)
def test_family_is_set_only_when_it_is_likely_and_no_species_is(top_confidence, family, expected):
    ranking = Ranking([Match("a", top_confidence)], family)

    assert ranking.create_classification().likely_family == expected


def test_family_confidence_sums_its_species(model):
    features = get_prototype(model, PIKE_ID) + get_prototype(model, "esox-masquinongy")

    ranking = SpeciesRanker(model, load_species()).rank_species(features, None)

    best, second, *_ = ranking.candidates
    assert ranking.top_family.confidence >= best.confidence + second.confidence
