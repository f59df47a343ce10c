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


class TideHeight(ApiModel):
    time: datetime
    height_m: float


class TideExtreme(TideHeight):
    type: Literal["HIGH", "LOW"]


class TideForecast(ApiModel):
    station: TideStation | None = Field(
        description="The nearest station within 25 km. When null, both lists are empty."
    )
    tides: list[TideExtreme] = Field(description="Highs and lows in time order.")
    hourly: list[TideHeight] = Field(description="Every UTC hour, the closing midnight included.")
