"""Tide predictions for a position."""

from datetime import UTC, date, datetime, time, timedelta

import numpy as np

from creel.tides.prediction import FIRST_YEAR, LAST_YEAR, load_constituents, predict_tides
from creel.tides.schemas import TideExtreme, TideForecast, TideHeight, TideState, TideStation
from creel.tides.stations import load_station_catalog

HOUR = timedelta(hours=1)
TURN_WINDOW_HOURS = 0.5


def preload_tide_data() -> None:
    """Parse the bundled files, so that the first request does not wait for it."""
    load_station_catalog()
    load_constituents()


def get_tide_forecast(lat: float, lon: float, first_day: date, day_count: int) -> TideForecast:
    """Predict `day_count` UTC days from `first_day`, whose year is FIRST_YEAR to LAST_YEAR."""
    nearest = load_station_catalog().find_nearest(lat, lon)
    if nearest is None:
        return TideForecast(station=None, tides=[], hourly=[])
    station, distance_km = nearest

    year_start = datetime(first_day.year, 1, 1, tzinfo=UTC)
    start_hour = (datetime.combine(first_day, time(), UTC) - year_start) / HOUR
    hours = start_hour + np.arange(24 * day_count + 1, dtype=np.float64)
    prediction = predict_tides(station, first_day.year, hours)

    return TideForecast(
        station=TideStation(
            id=station.id, name=station.name, distance_km=round(distance_km, 1), datum=station.datum
        ),
        tides=[
            TideExtreme(
                time=year_start + timedelta(minutes=round(extreme.hour * 60)),
                height_m=round(extreme.height_m, 3),
                type="HIGH" if extreme.is_high else "LOW",
            )
            for extreme in prediction.extremes
            if hours[0] <= round(extreme.hour * 60) / 60 < hours[-1]
        ],
        hourly=[
            TideHeight(time=year_start + hour * HOUR, height_m=round(height_m, 3))
            for hour, height_m in zip(hours.tolist(), prediction.heights_m.tolist(), strict=True)
        ],
    )


def get_tide_state(lat: float, lon: float, at: datetime) -> TideState:
    """Return `high` or `low` within 30 minutes of a turn, and `none` without a prediction."""
    nearest = load_station_catalog().find_nearest(lat, lon)
    if nearest is None or not FIRST_YEAR <= at.year <= LAST_YEAR:
        return "none"

    hour = (at - datetime(at.year, 1, 1, tzinfo=UTC)) / HOUR
    extremes = predict_tides(nearest[0], at.year, np.array([hour])).extremes
    if not extremes:
        return "none"
    closest = min(extremes, key=lambda extreme: abs(extreme.hour - hour))
    if abs(closest.hour - hour) <= TURN_WINDOW_HOURS:
        return "high" if closest.is_high else "low"
    is_before_turn = hour < closest.hour
    return "rising" if is_before_turn == closest.is_high else "falling"
