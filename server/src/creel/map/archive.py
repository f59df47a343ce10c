"""Reads a PMTiles file by offset, so that memory use does not depend on its size."""

import gzip
import hashlib
import os
import weakref
from functools import lru_cache
from pathlib import Path

from pmtiles.tile import deserialize_header, zxy_to_tileid

from creel.map.directory import Directory
from creel.map.schemas import MapBounds
from creel.map.tiles import Tile, find_tile_at, get_northwest_corner

ARCHIVE_FILE_NAME = "map.pmtiles"
HEADER_BYTES = 127
ROOT_DIRECTORY_END = 16384
"""The format keeps the header and the root directory below this offset."""
MAX_DIRECTORY_DEPTH = 4
CACHED_DIRECTORY_COUNT = 8
DEGREES_PER_UNIT = 1e-7


class Archive:
    """An open archive. It stays readable after `import-map` replaces the file."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.descriptor = os.open(path, os.O_RDONLY)
        weakref.finalize(self, os.close, self.descriptor)
        self.header = deserialize_header(self.read_bytes(0, HEADER_BYTES))
        self.digest = hashlib.sha256(self.read_bytes(0, ROOT_DIRECTORY_END)).hexdigest()[:16]

    def read_bytes(self, offset: int, length: int) -> bytes:
        return os.pread(self.descriptor, length, offset)

    def read_tile(self, tile: Tile) -> bytes | None:
        """The decompressed vector tile, or None if the archive lacks it."""
        tile_id = zxy_to_tileid(*tile)
        offset, length = self.header["root_offset"], self.header["root_length"]
        for _ in range(MAX_DIRECTORY_DEPTH):
            entry = parse_directory(self.read_bytes(offset, length)).find_entry(tile_id)
            if entry is None:
                return None
            if not entry.is_leaf_directory:
                data_offset = self.header["tile_data_offset"] + entry.offset
                return gzip.decompress(self.read_bytes(data_offset, entry.length))
            offset, length = self.header["leaf_directory_offset"] + entry.offset, entry.length
        return None

    def get_bounds(self) -> MapBounds:
        """The header's bounds, extended to the edges of the tiles at the highest zoom."""
        header = self.header
        zoom = header["max_zoom"]
        # One unit inwards, so that a bound on a tile edge does not select the next tile.
        first_tile = find_tile_at(
            (header["max_lat_e7"] - 1) * DEGREES_PER_UNIT,
            (header["min_lon_e7"] + 1) * DEGREES_PER_UNIT,
            zoom,
        )
        last_tile = find_tile_at(
            (header["min_lat_e7"] + 1) * DEGREES_PER_UNIT,
            (header["max_lon_e7"] - 1) * DEGREES_PER_UNIT,
            zoom,
        )
        north, west = get_northwest_corner(first_tile)
        south, east = get_northwest_corner(Tile(zoom, last_tile.x + 1, last_tile.y + 1))
        return MapBounds(west=west, south=south, east=east, north=north)


@lru_cache(CACHED_DIRECTORY_COUNT)
def parse_directory(compressed_directory: bytes) -> Directory:
    return Directory(compressed_directory)


def open_installed_archive(map_directory: Path | None) -> Archive | None:
    """Opens the file on each call, so that an import needs no restart."""
    if map_directory is None:
        return None
    try:
        return Archive(map_directory / ARCHIVE_FILE_NAME)
    except FileNotFoundError:
        return None
