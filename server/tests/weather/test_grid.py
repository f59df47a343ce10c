import pytest
from hypothesis import given
from hypothesis import strategies as st

from creel.weather.grid import Grid

GLOBAL_GRID = Grid(721, 1440, -90.0, 0.0, 0.25, 0.25)
EUROPE_GRID = Grid(82, 122, 36.25, 348.25, 0.25, 0.25)


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_global_grid_has_weights_for_every_position(lat, lon):
    weights = GLOBAL_GRID.get_cell_weights(lat, lon)

    assert sum(weights.values()) == pytest.approx(1)
    assert all(0 <= index < 721 * 1440 for index in weights)


@given(st.floats(36.25, 56.5), st.floats(-11.75, 18.5))
def test_weighted_cell_positions_equal_the_position(lat, lon):
    weights = EUROPE_GRID.get_cell_weights(lat, lon).items()

    assert sum(w * (36.25 + index // 122 / 4) for index, w in weights) == pytest.approx(lat)
    assert sum(w * (index % 122 / 4 - 11.75) for index, w in weights) == pytest.approx(
        lon, abs=1e-9
    )


def test_global_grid_wraps_at_the_prime_meridian():
    assert GLOBAL_GRID.get_cell_weights(-90, -0.125) == {1439: 0.5, 0: 0.5}


@pytest.mark.parametrize(("lat", "lon"), [(36.2, 0), (56.6, 0), (40, -11.8), (40, 18.6)])
def test_regional_grid_has_no_weights_outside_its_bounds(lat, lon):
    assert EUROPE_GRID.get_cell_weights(lat, lon) == {}


def test_subsampled_quarter_degree_grid_equals_the_half_degree_grid():
    quarter_degree_grid = Grid(721, 1440, -90.0, 0.0, 0.25, 0.25)

    assert quarter_degree_grid.subsample(2) == Grid(361, 720, -90.0, 0.0, 0.5, 0.5)
