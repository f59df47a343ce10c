from datetime import datetime
from typing import Literal

from pydantic import Field

from creel.schemas import ApiModel
from creel.tides.schemas import TideState

WeatherStatus = Literal["ok", "pending", "unavailable"]
PressureTrend = Literal["rising", "steady", "falling"]


class WeatherHour(ApiModel):
    """The weather at `time`. A null means that the server has no data for that value."""

    time: datetime
    temp_c: float | None
    pressure_mb: float | None = Field(description="At mean sea level.")
    pressure_change_mb: float | None = Field(description="Over the 3 hours before `time`.")
    wind_kph: float | None = Field(description="Sustained, 10 m above the surface.")
    wind_dir_deg: int | None = Field(description="Origin of the wind, clockwise from north.")
    gust_kph: float | None
    cloud_pct: int | None
    precipitation_mm: float | None = Field(description="In the hour that ends at `time`.")


class WeatherConditions(WeatherHour):
    temp_c: float
    pressure_mb: float
    wind_kph: float
    wind_dir_deg: int
    wind_dir: str = Field(description="Origin of the wind as one of 16 compass points, as in NNW.")
    pressure_trend: PressureTrend | None = Field(description="Turns at a change of ±1 mb.")


class WeatherReport(ApiModel):
    status: WeatherStatus = Field(
        description=(
            "`ok`: `conditions` is set. `pending`: the store is empty, or its latest run is over"
            " 24 hours before the instant, so `conditions` is null or provisional."
            " `unavailable`: the instant is outside the retained history."
        )
    )
    conditions: WeatherConditions | None
    tide_state: TideState
    hourly: list[WeatherHour] = Field(
        description="With `hourly=true`, every UTC hour from 30 before `at` to 174 after it."
    )
    run_at: datetime | None = Field(
        description="The start of the newest model run in the reply. Null without imported data."
    )
    is_sample: bool = Field(description="True for the development server's sample weather.")


class WeatherHealth(ApiModel):
    state: Literal["ok", "stale", "empty", "sample"]
    latest_run_at: datetime | None = None
    first_hour_at: datetime | None = None
    last_hour_at: datetime | None = None
