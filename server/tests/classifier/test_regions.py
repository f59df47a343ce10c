import pytest
from hypothesis import given
from hypothesis import strategies as st

from creel.classifier.interface import Position
from creel.classifier.regions import REGIONS, SpeciesRanges
from creel.species.library import load_species


def compute_remoteness(region, position):
    return SpeciesRanges([[region]]).compute_remoteness(position)[0]


def test_every_region_of_the_library_has_an_outline():
    assert {region for species in load_species() for region in species.regions} <= set(REGIONS)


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
def test_species_is_not_remote_inside_its_region(region, latitude, longitude):
    assert compute_remoteness(region, Position(latitude, longitude)) == pytest.approx(0, abs=1e-6)


def test_sea_species_is_remote_far_inland():
    assert compute_remoteness("atlantic-wc", Position(46.8, -92.1)) > 0.95


def test_no_species_is_remote_without_a_position():
    assert compute_remoteness("atlantic-wc", None) == 0


@given(st.sampled_from(REGIONS), st.floats(-90, 90), st.floats(-180, 180))
def test_remoteness_is_bounded_everywhere(region, latitude, longitude):
    assert 0 <= compute_remoteness(region, Position(latitude, longitude)) <= 1
