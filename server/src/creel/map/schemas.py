from pydantic import Field

from creel.schemas import ApiModel


class MapBounds(ApiModel):
    west: float
    south: float
    east: float
    north: float


class MapArchive(ApiModel):
    bounds: MapBounds = Field(description="Detail tiles cover this rectangle at every zoom.")
    version: str = Field(description="Changes when the archive or the style changes.")


class MapCoverage(ApiModel):
    archive: MapArchive | None = Field(description="Null until an archive is imported.")
