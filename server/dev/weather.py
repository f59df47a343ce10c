"""Sample weather for the dev entry, served only while nothing is imported.

It is a function of position and time alone, so it is equal across processes and restarts.
"""

from dataclasses import replace

import numpy as np

from creel.clock import Clock
from creel.services import Services
from creel.weather.epoch_hours import to_epoch_hours
from creel.weather.fields import FIELD_COUNT, FloatArray, WeatherField
from creel.weather.settings import WeatherSettings
from creel.weather.store import Coverage, PointSeries, WeatherStore

HISTORY_HOURS = 30 * 24
FORECAST_HOURS = 8 * 24
HOURS_PER_YEAR = 365.2425 * 24


def generate_weather(lat: float, lon: float, hours: FloatArray) -> FloatArray:
    """Return [hour, WeatherField] values: eastward pressure waves, plus daily and yearly cycles."""

    def compute_wave(period_hours: float, lead_hours: float = 0) -> FloatArray:
        local_hours = hours + lead_hours - 2 * lon + 1.3 * lat
        return np.sin(2 * np.pi * local_hours / period_hours)

    def compute_pressure_anomaly(lead_hours: float) -> FloatArray:
        """From -1 in a deep low to 1 in a high."""
        return (
            0.5 * compute_wave(151, lead_hours)
            + 0.35 * compute_wave(67, lead_hours)
            + 0.15 * compute_wave(31, lead_hours)
        )

    anomaly = compute_pressure_anomaly(0)
    # Cloud and rain arrive ahead of a low.
    storminess = -compute_pressure_anomaly(5) + 0.2 * compute_wave(11)
    solar_hours = hours + lon / 15
    afternoon = np.cos(2 * np.pi * (solar_hours - 15) / 24)
    northern_summer = np.cos(2 * np.pi * (hours / HOURS_PER_YEAR - 0.55))
    cloud_pct = np.clip(42 + 95 * storminess, 0, 100)
    wind_mps = np.clip(4 + 3.2 * storminess + 0.9 * afternoon + 0.4 * compute_wave(7), 0.6, None)
    wind_origin = np.radians(245 + 110 * compute_pressure_anomaly(16) + 12 * compute_wave(19))

    values = np.empty((len(hours), FIELD_COUNT))
    values[:, WeatherField.TEMPERATURE_C] = (
        27
        - 0.0068 * lat**2
        + 0.2 * lat * northern_summer
        + (4.5 - 0.025 * cloud_pct) * afternoon
        + 2 * compute_wave(113)
    )
    values[:, WeatherField.WIND_U_MPS] = -wind_mps * np.sin(wind_origin)
    values[:, WeatherField.WIND_V_MPS] = -wind_mps * np.cos(wind_origin)
    values[:, WeatherField.GUST_MPS] = wind_mps * (1.5 + 0.12 * compute_wave(5)) + 0.5
    values[:, WeatherField.PRESSURE_MB] = 1014 + min(4 + 0.2 * abs(lat), 14) * anomaly
    values[:, WeatherField.CLOUD_PCT] = cloud_pct
    values[:, WeatherField.PRECIPITATION_MM_PER_HOUR] = np.clip(5 * (storminess - 0.45), 0, None)
    return values


class SampleWeatherStore(WeatherStore):
    def __init__(self, settings: WeatherSettings, clock: Clock) -> None:
        super().__init__(settings)
        self._clock = clock

    def read_series(self, lat: float, lon: float, hours: range) -> PointSeries:
        if not self.is_empty():
            return super().read_series(lat, lon, hours)
        coverage = self._get_sample_coverage()
        sample_hours = np.arange(
            max(hours.start, coverage.first_hour),
            min(hours.stop, coverage.last_hour + 1),
            dtype=np.float64,
        )
        return PointSeries(sample_hours, generate_weather(lat, lon, sample_hours), is_sample=True)

    def get_coverage(self) -> Coverage:
        return super().get_coverage() or self._get_sample_coverage()

    def has_run_after(self, hour: float) -> bool:
        if not self.is_empty():
            return super().has_run_after(hour)
        return self._get_sample_coverage().latest_run_hour > hour

    def _get_sample_coverage(self) -> Coverage:
        hour = int(to_epoch_hours(self._clock.now()))
        return Coverage(hour - HISTORY_HOURS, hour + FORECAST_HOURS, hour, is_sample=True)


def add_sample_weather(services: Services) -> Services:
    store = SampleWeatherStore(services.weather_store.settings, services.clock)
    return replace(services, weather_store=store)
