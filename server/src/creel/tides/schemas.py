from datetime import datetime
from typing import Literal

from pydantic import Field

from creel.schemas import ApiModel

TideState = Literal["rising", "falling", "high", "low", "none"]


class TideStation(ApiModel):
    id: str
    name: str
    distance_km: float
    datum: str = Field(description="The level that heights are measured from, such as MLLW or LAT.")
    is_official: bool = Field(description="True if a national authority publishes its predictions.")


class TideHeight(ApiModel):
    time: datetime
    height_m: float


class TideExtreme(TideHeight):
    type: Literal["HIGH", "LOW"]


class RangePeak(ApiModel):
    """The middle of a period of spring tides (largest range) or neap tides (smallest range)."""

    time: datetime
    type: Literal["SPRING", "NEAP"]


class TideForecast(ApiModel):
    station: TideStation | None = Field(
        description=(
            "The station with `stationId`, else the nearest official one within 25 km, else the"
            " nearest other one within 25 km. When null, there are no predictions."
        )
    )
    nearby_stations: list[TideStation] = Field(
        description="Stations to choose from, nearest first. With none within 25 km, the nearest."
    )
    tides: list[TideExtreme] = Field(description="Highs and lows in time order.")
    hourly: list[TideHeight] = Field(description="Every UTC hour, the closing midnight included.")
    range_peaks: list[RangePeak] = Field(
        description="In time order, from the last before the days to the first after them."
    )
