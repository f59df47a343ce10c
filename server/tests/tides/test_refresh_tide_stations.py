import pytest

from dev.refresh_tide_stations import convert_records


def create_record(**overrides):
    return {
        "id": "ticon/harbour",
        "name": "Harbour",
        "kind": "tide",
        "type": "reference",
        "latitude": 50.123456,
        "longitude": -4.1,
        "country_code": "GB",
        "license": {"type": "cc-by-4.0", "commercial_use": True},
        "chart_datum": "LAT",
        "datums": {"MSL": 4.2, "LAT": 1.0},
        "harmonic_constituents": [{"name": "M2", "amplitude": 1.7, "phase": 154.0}],
    } | overrides


def test_mean_sea_level_is_measured_from_the_chart_datum():
    [station] = convert_records([create_record()])

    assert station["msl_above_datum_m"] == 3.2


@pytest.mark.parametrize(
    "overrides",
    [
        {"kind": "current"},
        {"license": {"type": "cc-by-nc-4.0", "commercial_use": False}},
        {"id": "ticon/hong_kong-329-hkg-uhslc_fd"},
        {"harmonic_constituents": [{"name": "M2", "amplitude": 0.04, "phase": 0}]},
        {
            "type": "subordinate",
            "offsets": {"reference": "absent", "height": {"high": 1, "low": 1, "type": "ratio"}},
        },
    ],
)
def test_unusable_station_is_left_out(overrides):
    assert convert_records([create_record(**overrides)]) == []
