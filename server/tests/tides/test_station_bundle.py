"""Properties of every bundled station."""

import json
from itertools import pairwise

import numpy as np
import pytest

from creel.tides.prediction import predict_tides
from creel.tides.stations import load_station_catalog, read_data_file
from dev.tide_station_checks import find_rejections, get_network

WEEK_OF_15_JANUARY_HOURS = np.array([11 * 24.0, 18 * 24.0])


@pytest.fixture(scope="module")
def records():
    return json.loads(read_data_file("stations.json.gz"))


def test_bundle_has_over_5000_stations(records):
    assert len(records) > 5000


def test_every_station_passes_the_checks(records):
    assert find_rejections(records) == {}


@pytest.mark.parametrize("network", ["usa-sfwmd", "usa-cm", "usa-crms"])
def test_out_of_phase_network_is_absent(records, network):
    assert network not in {get_network(record["id"]) for record in records}


def has_valid_extremes(station):
    extremes = predict_tides(station, 2027, WEEK_OF_15_JANUARY_HOURS).extremes
    return len(extremes) > 0 and all(
        earlier.hour < later.hour
        and earlier.is_high != later.is_high
        and (earlier.height_m > later.height_m) == earlier.is_high
        for earlier, later in pairwise(extremes)
    )


def test_highs_and_lows_alternate_in_time_and_height_at_every_station():
    stations = load_station_catalog().stations

    assert [station.name for station in stations if not has_valid_extremes(station)] == []
