import pytest
from hypothesis import given
from hypothesis import strategies as st

from creel.classifier.interface import Position
from creel.classifier.regions import SpeciesRanges
from creel.species.library import load_region_boxes


def compute_score(region, position):
    return SpeciesRanges([[region]]).compute_range_distance_scores(position)[0]


@pytest.mark.parametrize(
    ("region", "latitude", "longitude"),
    [
        ("inland-north-america", 46.8, -92.1),
        ("atlantic-wc", 29.3, -94.8),
        ("atlantic-ne", 50.4, -4.1),
        ("mediterranean-black", 34.7, 33.0),
        ("pacific-sw", -33.9, 151.2),
        ("pacific-sw", -43.9, -176.5),
    ],
)
def test_score_is_zero_inside_the_region(region, latitude, longitude):
    assert compute_score(region, Position(latitude, longitude)) == pytest.approx(0, abs=1e-6)


def test_score_of_a_sea_species_is_high_far_inland():
    assert compute_score("atlantic-wc", Position(46.8, -92.1)) > 0.95


def test_score_is_zero_without_a_position():
    assert compute_score("atlantic-wc", None) == 0


@given(st.sampled_from(list(load_region_boxes())), st.floats(-90, 90), st.floats(-180, 180))
def test_score_is_bounded_everywhere(region, latitude, longitude):
    assert 0 <= compute_score(region, Position(latitude, longitude)) <= 1
