import pytest

from dev.refresh_tide_stations import convert_records
from dev.tide_station_checks import find_rejections

M2_DEGREES_PER_HOUR = 28.984
KM_PER_DEGREE = 111.2


def create_record(**overrides):
    return {
        "id": "ticon/harbour-hbr-gbr-cco",
        "name": "Harbour",
        "kind": "tide",
        "type": "reference",
        "latitude": 50.123456,
        "longitude": -4.1,
        "country_code": "GB",
        "timezone": "Europe/London",
        "license": {"type": "cc-by-4.0", "commercial_use": True},
        "quality": {"score": 50},
        "chart_datum": "LAT",
        "datums": {"MSL": 4.2, "LAT": 1.0},
        "harmonic_constituents": [{"name": "M2", "amplitude": 1.7, "phase": 154.0}],
    } | overrides


def create_subordinate_record(reference_id="noaa/1", **overrides):
    offsets = {
        "reference": reference_id,
        "time": {"high": 10, "low": 20},
        "height": {"high": 1, "low": 1, "type": "ratio"},
    }
    return create_record(id="noaa/2", type="subordinate", offsets=offsets, **overrides)


def create_gauge(station_id, north_km=0.0, lag_hours=0.0, amplitude=1.0, quality=50):
    constituent = {"name": "M2", "amplitude": amplitude, "phase": lag_hours * M2_DEGREES_PER_HOUR}
    return create_record(
        id=station_id,
        latitude=north_km / KM_PER_DEGREE,
        harmonic_constituents=[constituent],
        quality={"score": quality},
    )


def list_rejected_ids(*records):
    return list(find_rejections(convert_records(list(records))))


def test_mean_sea_level_is_measured_from_the_chart_datum():
    [station] = convert_records([create_record()])

    assert station["msl_above_datum_m"] == 3.2


@pytest.mark.parametrize(
    "record",
    [
        create_record(kind="current"),
        create_record(license={"type": "cc-by-nc-4.0", "commercial_use": False}),
        create_record(id="ticon/hong_kong-329-hkg-uhslc_fd"),
        create_record(harmonic_constituents=[{"name": "M2", "amplitude": 0.04, "phase": 0}]),
        create_subordinate_record(reference_id="noaa/absent"),
    ],
)
def test_unusable_station_is_excluded(record):
    stations = convert_records([create_record(id="noaa/1"), record])

    assert [station["id"] for station in stations] == ["noaa/1"]


@pytest.mark.parametrize(
    ("id_name", "name", "locality", "expected"),
    [
        ("teignmouth_pier", "Hastings Pier", "Teignmouth", "Teignmouth Pier"),
        ("khal_10", "Chattogram", "Chattogram", "Chattogram"),
        ("goteborg_torshamnen", "Göteborg", "Torslanda", "Göteborg"),
    ],
)
def test_name_must_match_the_id_or_the_locality(id_name, name, locality, expected):
    record = create_record(id=f"ticon/{id_name}-1-gbr-cco", name=name, locality=locality)

    [station] = convert_records([record])

    assert station["name"] == expected


@pytest.mark.parametrize(
    ("reference_zone", "zone", "expected_minutes"),
    [
        ("America/Los_Angeles", "America/Mexico_City", -110),
        ("America/Los_Angeles", "America/Tijuana", 10),
        ("Pacific/Honolulu", "Pacific/Kiritimati", 10),
        ("Pacific/Honolulu", "Etc/GMT+11", 10),
    ],
)
def test_time_offset_excludes_the_time_zone_difference(reference_zone, zone, expected_minutes):
    reference = create_record(id="noaa/1", timezone=reference_zone)

    _, station = convert_records([reference, create_subordinate_record(timezone=zone)])

    assert station["offsets"]["time"]["high"] == expected_minutes


@pytest.mark.parametrize(
    "properties",
    [
        pytest.param({"north_km": 2, "lag_hours": 1.5}, id="phase"),
        pytest.param({"north_km": 2, "amplitude": 0.4}, id="range"),
        pytest.param({"north_km": 0.1}, id="same site"),
    ],
)
def test_gauge_is_rejected_beside_an_official_station(properties):
    gauge = create_gauge("ticon/harbour-1-usa-usgs", quality=100, **properties)

    assert list_rejected_ids(create_gauge("noaa/1"), gauge) == [gauge["id"]]


def test_gauge_that_agrees_with_an_official_station_is_kept():
    gauge = create_gauge("ticon/harbour-1-usa-usgs", north_km=2, lag_hours=0.5, amplitude=0.8)

    assert list_rejected_ids(create_gauge("noaa/1"), gauge) == []


def test_official_stations_that_disagree_are_both_kept():
    lagoon = create_gauge("noaa/2", north_km=1, lag_hours=3)

    assert list_rejected_ids(create_gauge("noaa/1"), lagoon) == []


def test_lower_quality_gauge_is_rejected_when_two_disagree():
    better = create_gauge("ticon/harbour-1-esp-ieo", quality=82)
    worse = create_gauge("ticon/harbour-2-esp-uhslc_rq", north_km=1, lag_hours=1, quality=65)

    assert list_rejected_ids(worse, better) == [worse["id"]]


def test_isolated_gauge_of_an_out_of_phase_network_is_rejected():
    official_stations = [create_gauge(f"noaa/{index}", north_km=50 * index) for index in range(5)]
    gauges = [
        create_gauge(f"ticon/harbour-{index}-usa-cm", north_km=50 * index + 1, lag_hours=5)
        for index in range(6)
    ]

    assert gauges[-1]["id"] in list_rejected_ids(*official_stations, *gauges)


def test_subordinate_station_in_the_wrong_hemisphere_is_rejected():
    reference = create_record(id="noaa/1", latitude=-2, longitude=-81)

    assert list_rejected_ids(reference, create_subordinate_record(longitude=90)) == ["noaa/2"]
