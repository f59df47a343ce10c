import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from creel.weather.fields import WeatherField
from creel.weather.service import get_weather_health
from dev.weather import add_sample_weather, generate_weather


@pytest.fixture
def services(services):
    return add_sample_weather(services)


def test_empty_store_serves_a_complete_series_labelled_as_sample(get_report):
    report = get_report(6, lat=-33.87, lon=151.21, hourly=True)

    assert report["isSample"]
    assert all(None not in hour.values() for hour in report["hourly"])


@pytest.mark.parametrize(
    ("days", "expected"), [(-30.1, "unavailable"), (-30, "ok"), (8, "ok"), (8.1, "pending")]
)
def test_sample_covers_30_days_back_and_8_ahead(get_report, days, expected):
    assert get_report(6 + 24 * days)["status"] == expected


def test_sample_does_not_change_as_time_passes(get_report, clock):
    report = get_report()

    clock.advance(days=3)

    assert get_report() == report


def test_sample_never_fills_gaps_in_imported_weather(import_run, get_report):
    import_run({0: {}})

    assert get_report(lat=0, lon=0)["conditions"] is None


def test_health_reports_the_sample(store, clock):
    assert get_weather_health(store, clock.now()).state == "sample"


@given(st.floats(-90, 90), st.floats(-180, 180), st.integers(480_000, 600_000))
def test_sample_values_are_plausible_anywhere(lat, lon, first_hour):
    values = generate_weather(lat, lon, first_hour + np.arange(200.0)).T

    wind = np.hypot(values[WeatherField.WIND_U_MPS], values[WeatherField.WIND_V_MPS])
    assert (np.abs(values[WeatherField.TEMPERATURE_C] + 10) < 50).all()
    assert (np.abs(values[WeatherField.PRESSURE_MB] - 1014) <= 14).all()
    assert (values[WeatherField.GUST_MPS] > wind).all()
