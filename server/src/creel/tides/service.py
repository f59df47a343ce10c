"""Tide predictions for a position."""

from datetime import UTC, date, datetime, time, timedelta

import numpy as np

from creel.tides.prediction import FIRST_YEAR, LAST_YEAR, load_constituents, predict_tides
from creel.tides.schemas import (
    RangePeak,
    TideExtreme,
    TideForecast,
    TideHeight,
    TideState,
    TideStation,
)
from creel.tides.spring_neap import find_range_peaks
from creel.tides.stations import (
    NearbyStation,
    is_official_id,
    load_station_catalog,
    select_default_station,
)

HOUR = timedelta(hours=1)
TURN_WINDOW_HOURS = 0.5
MAX_CHOICE_COUNT = 8


def preload_tide_data() -> None:
    """Parse the bundled files, so that the first request does not wait for it."""
    load_station_catalog()
    load_constituents()


def describe_station(nearby: NearbyStation) -> TideStation:
    return TideStation(
        id=nearby.station.id,
        name=nearby.station.name,
        distance_km=round(nearby.distance_km, 1),
        datum=nearby.station.datum,
        is_official=is_official_id(nearby.station.id),
    )


def list_choices(
    nearby_stations: list[NearbyStation], default: NearbyStation | None
) -> list[TideStation]:
    """Return the MAX_CHOICE_COUNT nearest stations, and `default` if it is farther."""
    return [
        describe_station(nearby)
        for index, nearby in enumerate(nearby_stations)
        if index < MAX_CHOICE_COUNT or nearby is default
    ]


def get_tide_forecast(
    lat: float, lon: float, first_day: date, day_count: int, station_id: str | None = None
) -> TideForecast:
    """Predict `day_count` UTC days from `first_day`, whose year is FIRST_YEAR to LAST_YEAR."""
    catalog = load_station_catalog()
    nearby_stations = catalog.find_nearby(lat, lon)
    default = select_default_station(nearby_stations)
    choices = list_choices(nearby_stations, default)
    # A phone can hold the id of a station that a later build of the catalog rejected.
    requested = catalog.find_by_id(station_id, lat, lon) if station_id else None
    selected = requested or default
    if selected is None:
        return TideForecast(
            station=None, nearby_stations=choices, tides=[], hourly=[], range_peaks=[]
        )

    year_start = datetime(first_day.year, 1, 1, tzinfo=UTC)
    start_hour = (datetime.combine(first_day, time(), UTC) - year_start) / HOUR
    hours = start_hour + np.arange(24 * day_count + 1, dtype=np.float64)
    prediction = predict_tides(selected.station, first_day.year, hours)
    range_peaks = find_range_peaks(
        catalog.get_harmonic_station(selected.station), first_day.year, hours[0], hours[-1]
    )

    return TideForecast(
        station=describe_station(selected),
        nearby_stations=choices,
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
        range_peaks=[
            RangePeak(
                time=year_start + round(peak.hour) * HOUR,
                type="SPRING" if peak.is_spring else "NEAP",
            )
            for peak in range_peaks
        ],
    )


def get_tide_state(lat: float, lon: float, at: datetime) -> TideState:
    """Return `high` or `low` within 30 minutes of a turn, and `none` without a prediction."""
    selected = select_default_station(load_station_catalog().find_nearby(lat, lon))
    if selected is None or not FIRST_YEAR <= at.year <= LAST_YEAR:
        return "none"

    hour = (at - datetime(at.year, 1, 1, tzinfo=UTC)) / HOUR
    extremes = predict_tides(selected.station, at.year, np.array([hour])).extremes
    if not extremes:
        return "none"
    closest = min(extremes, key=lambda extreme: abs(extreme.hour - hour))
    if abs(closest.hour - hour) <= TURN_WINDOW_HOURS:
        return "high" if closest.is_high else "low"
    is_before_turn = hour < closest.hour
    return "rising" if is_before_turn == closest.is_high else "falling"
