from typing import Literal

from pydantic import Field

from creel.schemas import ApiModel
from creel.weather.schemas import WeatherHealth

DatabaseState = Literal["ok", "unmigrated", "unavailable"]
MediaState = Literal["ok", "full", "unavailable"]
ModelState = Literal["ok", "sample", "missing"]


class Health(ApiModel):
    database: DatabaseState
    media: MediaState
    model: ModelState
    weather: WeatherHealth | None = Field(
        description="Null when WEATHER_DIRECTORY does not answer."
    )
