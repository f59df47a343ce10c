"""Web Mercator tile numbers in the XYZ scheme."""

import math
from typing import NamedTuple

MAX_ZOOM = 18
MAX_LATITUDE = 85.0511
TILE_SIZE = 256
"""The side of a tile in screen points, the unit of all drawing coordinates."""


class Tile(NamedTuple):
    z: int
    x: int
    y: int

    def get_ancestor(self, max_zoom: int) -> "Tile":
        """The tile at `max_zoom` that contains this one; this one if `z <= max_zoom`."""
        shift = max(0, self.z - max_zoom)
        return Tile(self.z - shift, self.x >> shift, self.y >> shift)


def find_tile_at(lat: float, lon: float, zoom: int) -> Tile:
    tile_count: int = 2**zoom
    lat_radians = math.radians(max(-MAX_LATITUDE, min(lat, MAX_LATITUDE)))
    x = (lon / 360 + 0.5) * tile_count
    y = (0.5 - math.asinh(math.tan(lat_radians)) / math.tau) * tile_count
    return Tile(zoom, min(int(x), tile_count - 1), int(y))


def get_northwest_corner(tile: Tile) -> tuple[float, float]:
    """Returns (lat, lon)."""
    tile_count = 2**tile.z
    lat = math.degrees(math.atan(math.sinh((0.5 - tile.y / tile_count) * math.tau)))
    return lat, (tile.x / tile_count - 0.5) * 360
