from datetime import UTC, datetime, timedelta

import pytest

from creel.weather.service import get_weather_health
from tests.weather.grib_files import POSITION, RUN_TIME


def test_conditions_are_in_metric_units(import_run, get_report):
    import_run({0: {}, 3: {"tp": 4.5}})

    assert get_report(3) == {
        "status": "ok",
        "conditions": {
            "time": "2026-06-15T09:00:00Z",
            "tempC": 20.0,
            "pressureMb": 1013.0,
            "pressureChangeMb": 0.0,
            "pressureTrend": "steady",
            "windKph": 18.0,
            "windDirDeg": 270,
            "windDir": "W",
            "gustKph": 28.8,
            "cloudPct": 40,
            "precipitationMm": 1.5,
        },
        "tideState": "none",
        "hourly": [],
        "runAt": "2026-06-15T06:00:00Z",
        "isSample": False,
    }


def test_conditions_are_interpolated_to_the_instant(import_run, get_report):
    import_run({0: {"2t": 283.15}, 3: {"2t": 289.15}})

    assert get_report(0.75)["conditions"]["tempC"] == 11.5


def test_instant_may_carry_any_utc_offset(import_run, get_report):
    import_run({0: {}, 1: {}})

    assert get_report(at="2026-06-15T12:00:00+05:30") == get_report(0.5)


def test_instant_defaults_to_now(import_run, client):
    import_run({6: {}})

    report = client.get("/weather", params=POSITION).json()

    assert report["conditions"]["time"] == "2026-06-15T12:00:00Z"


def test_wind_veering_through_north_is_interpolated_as_a_vector(import_run, get_report):
    import_run({0: {"10u": 1, "10v": -5}, 2: {"10u": -1, "10v": -5}})

    assert get_report(1)["conditions"]["windDirDeg"] == 0


def test_pressure_change_spans_three_hours(import_run, get_report):
    pressures = [99700, 99950, 100140, 100200]
    import_run({step: {"prmsl": pressure} for step, pressure in enumerate(pressures)})

    assert get_report(3)["conditions"]["pressureChangeMb"] == 5


@pytest.mark.parametrize(
    ("change_pa", "expected"), [(-100, "falling"), (-90, "steady"), (90, "steady"), (100, "rising")]
)
def test_pressure_trend_turns_at_1_mb(import_run, get_report, change_pa, expected):
    import_run({0: {"prmsl": 101000}, 3: {"prmsl": 101000 + change_pa}})

    assert get_report(3)["conditions"]["pressureTrend"] == expected


def test_pressure_trend_is_null_without_an_earlier_pressure(import_run, get_report):
    import_run({0: {}, 3: {}})

    assert get_report(2)["conditions"]["pressureTrend"] is None


def test_precipitation_rate_holds_for_its_whole_interval(import_run, get_report):
    import_run({0: {}, 3: {"tp": 3}, 6: {"tp": 9}})

    amounts = [get_report(hours)["conditions"]["precipitationMm"] for hours in range(7)]

    assert amounts == [None, 1, 1, 1, 2, 2, 2]


def test_falling_run_total_gives_no_negative_precipitation(import_run, get_report):
    import_run({1: {"tp": 2.0}, 2: {"tp": 1.9}})

    assert get_report(2)["conditions"]["precipitationMm"] == 0


def test_total_over_more_than_six_hours_gives_no_rate(import_run, get_report):
    import_run({24: {"tp": 12}})

    assert get_report(24)["conditions"]["precipitationMm"] is None


def test_hourly_series_covers_a_past_day_and_seven_days_ahead(get_report):
    hourly = get_report(0.5, hourly=True)["hourly"]

    first_time = datetime(2026, 6, 14, tzinfo=UTC)
    expected_times = [first_time + timedelta(hours=index) for index in range(205)]
    assert [datetime.fromisoformat(hour["time"]) for hour in hourly] == expected_times


def test_hourly_series_is_null_outside_the_data_and_in_long_gaps(import_run, get_report):
    import_run({0: {}, 3: {}, 9: {}})

    hourly = get_report(hourly=True)["hourly"]

    known_hours = [index - 30 for index, hour in enumerate(hourly) if hour["tempC"] is not None]
    assert known_hours == [0, 1, 2, 3, 9]


def test_empty_store_is_pending(get_report):
    assert get_report()["status"] == "pending"


def test_stale_series_reports_the_time_of_its_run(import_run, get_report):
    import_run({165: {}, 168: {}})

    assert get_report(168, hourly=True)["runAt"] == "2026-06-15T06:00:00Z"


def test_lookup_before_the_history_reads_only_the_last_hour_file(import_run, get_report, settings):
    import_run({0: {}, 1: {}, 2: {}})
    *earlier_paths, _ = sorted(settings.weather_directory.rglob("*.bin"))
    for path in earlier_paths:
        path.write_bytes(b"")  # Reading the header of an empty file raises an error.

    assert get_report(-100)["status"] == "unavailable"


def test_later_run_is_found_when_an_earlier_run_reaches_further(import_run, get_report):
    import_run({0: {}, 96: {}})
    import_run({0: {}}, RUN_TIME + timedelta(days=2))

    assert get_report(24)["status"] == "unavailable"


def test_instant_after_the_stored_hours_is_pending(import_run, get_report):
    import_run({0: {}, 3: {}})

    assert get_report(3.5)["status"] == "pending"


@pytest.mark.parametrize(("hours", "expected"), [(24, "ok"), (25, "pending")])
def test_forecast_from_over_a_day_earlier_is_pending(import_run, get_report, hours, expected):
    import_run({0: {}, 24: {}, 27: {}})

    assert get_report(hours)["status"] == expected


def test_instant_before_the_history_is_unavailable(import_run, get_report):
    import_run({0: {}, 3: {}})

    assert get_report(-0.5)["status"] == "unavailable"


def test_gap_that_no_later_run_can_fill_is_unavailable(import_run, get_report):
    import_run({0: {}})
    import_run({0: {}}, RUN_TIME + timedelta(days=2))

    assert get_report(24)["status"] == "unavailable"


def test_position_outside_a_regional_grid_has_no_conditions(import_run, get_report):
    import_run({0: {}})

    assert get_report(lat=42.1)["conditions"] is None


def test_tide_state_is_reported_without_weather(get_report):
    report = get_report(at="2026-11-28T16:57:00Z", lat=21.87, lon=-160.235)

    assert report["tideState"] == "high"


@pytest.mark.parametrize(
    "parameters",
    [
        {"lat": -91},
        {"lon": 181},
        {"lon": "inf"},
        {"at": "2026-06-15T12:00:00"},
        {"at": "0001-01-01T00:00:00+14:00"},
        {"at": "9999-12-31T23:00:00Z", "hourly": True},
    ],
)
def test_parameter_out_of_range_gets_a_coded_error(client, parameters):
    response = client.get("/weather", params=POSITION | parameters)

    assert response.json()["code"] == "invalid_request"


def test_health_reports_an_empty_store(store):
    assert get_weather_health(store, RUN_TIME).state == "empty"


@pytest.mark.parametrize(("age_hours", "expected"), [(24, "ok"), (25, "stale")])
def test_health_turns_stale_a_day_after_the_latest_run(import_run, store, age_hours, expected):
    import_run({0: {}, 48: {}})

    assert get_weather_health(store, RUN_TIME + timedelta(hours=age_hours)).state == expected
