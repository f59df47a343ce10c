"""Weather for a position and time, and the state of the store."""

import math
from datetime import UTC, datetime

import numpy as np

from creel.tides.service import get_tide_state
from creel.weather.epoch_hours import from_epoch_hours, to_epoch_hours
from creel.weather.fields import FloatArray, WeatherField
from creel.weather.interpolation import MAX_GAP_HOURS, interpolate_series
from creel.weather.schemas import (
    PressureTrend,
    WeatherConditions,
    WeatherHealth,
    WeatherHour,
    WeatherReport,
    WeatherStatus,
)
from creel.weather.store import PointSeries, WeatherStore

# Covers seven local days in any time zone, whatever the time of day of `at`.
SERIES_HOURS_BEFORE = 30
SERIES_HOURS_AFTER = 174

PRESSURE_CHANGE_HOURS = 3
PRESSURE_TREND_THRESHOLD_MB = 1
KPH_PER_MPS = 3.6
STALE_RUN_AGE_HOURS = 24
COMPASS_POINTS = (
    *("N", "NNE", "NE", "ENE", "E", "ESE", "SE", "SSE"),
    *("S", "SSW", "SW", "WSW", "W", "WNW", "NW", "NNW"),
)


def get_weather_report(
    store: WeatherStore, lat: float, lon: float, at: datetime, *, include_hourly: bool = False
) -> WeatherReport:
    """Report the conditions at the timezone-aware instant `at`. Reads files, so it blocks."""
    at_hour = to_epoch_hours(at)
    first_hour = math.floor(at_hour) - (SERIES_HOURS_BEFORE if include_hourly else 0)
    last_hour = math.floor(at_hour) + (SERIES_HOURS_AFTER if include_hourly else 0)
    series = store.read_series(
        lat,
        lon,
        range(first_hour - PRESSURE_CHANGE_HOURS - MAX_GAP_HOURS, last_hour + MAX_GAP_HOURS + 1),
    )

    conditions = build_conditions(build_weather_hours(series, [at])[0])
    series_hours = range(first_hour, last_hour + 1) if include_hourly else range(0)
    run_hour = series.latest_run_hour
    return WeatherReport(
        status=get_status(store, series, at_hour, has_conditions=conditions is not None),
        conditions=conditions,
        tide_state=get_tide_state(lat, lon, at),
        hourly=build_weather_hours(series, [from_epoch_hours(hour) for hour in series_hours]),
        run_at=None if run_hour is None else from_epoch_hours(run_hour),
        is_sample=series.is_sample,
    )


def get_weather_health(store: WeatherStore, now: datetime) -> WeatherHealth:
    coverage = store.get_coverage()
    if coverage is None:
        return WeatherHealth(state="empty")
    if coverage.is_sample:
        return WeatherHealth(state="sample")
    is_stale = to_epoch_hours(now) - coverage.latest_run_hour > STALE_RUN_AGE_HOURS
    return WeatherHealth(
        state="stale" if is_stale else "ok",
        latest_run_at=from_epoch_hours(coverage.latest_run_hour),
        first_hour_at=from_epoch_hours(coverage.first_hour),
        last_hour_at=from_epoch_hours(coverage.last_hour),
    )


def get_status(
    store: WeatherStore, series: PointSeries, hour: float, *, has_conditions: bool
) -> WeatherStatus:
    run_hour = series.latest_run_hour
    is_stale = run_hour is not None and hour - run_hour > STALE_RUN_AGE_HOURS
    if has_conditions and not is_stale:
        return "ok"
    # A future import can supply `hour` only if no stored run started after it. Snapshots are
    # permanent, so they wait for that import instead of storing a stale forecast.
    if not store.has_run_after(hour):
        return "pending"
    return "ok" if has_conditions else "unavailable"


def build_weather_hours(series: PointSeries, times: list[datetime]) -> list[WeatherHour]:
    hours = np.array([to_epoch_hours(time) for time in times])
    values = interpolate_series(series, hours).T
    earlier_values = interpolate_series(series, hours - PRESSURE_CHANGE_HOURS).T
    pressure_mb = values[WeatherField.PRESSURE_MB]
    wind_u, wind_v = values[WeatherField.WIND_U_MPS], values[WeatherField.WIND_V_MPS]
    columns = {
        "temp_c": round_values(values[WeatherField.TEMPERATURE_C], 1),
        "pressure_mb": round_values(pressure_mb, 1),
        "pressure_change_mb": round_values(
            pressure_mb - earlier_values[WeatherField.PRESSURE_MB], 1
        ),
        "wind_kph": round_values(np.hypot(wind_u, wind_v) * KPH_PER_MPS, 1),
        "wind_dir_deg": round_values(np.degrees(np.arctan2(-wind_u, -wind_v)).round() % 360, 0),
        "gust_kph": round_values(values[WeatherField.GUST_MPS] * KPH_PER_MPS, 1),
        "cloud_pct": round_values(values[WeatherField.CLOUD_PCT], 0),
        "precipitation_mm": round_values(values[WeatherField.PRECIPITATION_MM_PER_HOUR], 2),
    }
    return [
        WeatherHour.model_validate(
            {"time": time.astimezone(UTC), **dict(zip(columns, row, strict=True))}
        )
        for time, *row in zip(times, *columns.values(), strict=True)
    ]


def round_values(values: FloatArray, decimals: int) -> list[float | None]:
    """Round, with None for NaN. Adding 0.0 turns -0.0 into 0.0."""
    return [None if math.isnan(value) else value + 0.0 for value in values.round(decimals).tolist()]


def build_conditions(hour: WeatherHour) -> WeatherConditions | None:
    """Return None unless temperature, pressure and wind are all known."""
    if hour.temp_c is None or hour.pressure_mb is None or hour.wind_dir_deg is None:
        return None
    return WeatherConditions(
        **hour.model_dump(),
        wind_dir=COMPASS_POINTS[round(hour.wind_dir_deg / 22.5) % len(COMPASS_POINTS)],
        pressure_trend=get_pressure_trend(hour.pressure_change_mb),
    )


def get_pressure_trend(change_mb: float | None) -> PressureTrend | None:
    if change_mb is None:
        return None
    if abs(change_mb) < PRESSURE_TREND_THRESHOLD_MB:
        return "steady"
    return "rising" if change_mb > 0 else "falling"
