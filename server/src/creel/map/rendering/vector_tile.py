"""Decodes the features of a Mapbox Vector Tile into the coordinates of an output tile.

`mapbox_vector_tile.decode` decodes every geometry. This module defers that until a feature is
drawn, since most features of a tile, and of its neighbors, never are.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum
from typing import Any

from mapbox_vector_tile.Mapbox import vector_tile_pb2

from creel.map.archive import Archive
from creel.map.tiles import TILE_SIZE, Tile

Point = tuple[float, float]

MOVE_TO = 1
CLOSE_PATH = 7


class GeometryType(IntEnum):
    POINT = 1
    LINE = 2
    POLYGON = 3


@dataclass(frozen=True)
class Transform:
    """Converts a layer's integer coordinates to points from the output tile's top left corner."""

    scale: float
    left: float
    top: float


@dataclass(frozen=True, slots=True)
class Feature:
    geometry_type: int
    properties: dict[str, Any]
    commands: Sequence[int]
    transform: Transform

    @property
    def kind(self) -> str:
        return str(self.properties.get("kind"))

    def decode_parts(self) -> list[list[Point]]:
        """The points, lines or rings. A ring does not repeat its first vertex."""
        scale, x, y = self.transform.scale, self.transform.left, self.transform.top
        parts: list[list[Point]] = []
        values = iter(self.commands)
        for command_value in values:
            command, repeat_count = command_value & 0b111, command_value >> 3
            if command == CLOSE_PATH:
                continue
            for _ in range(repeat_count):
                x += decode_zigzag(next(values)) * scale
                y += decode_zigzag(next(values)) * scale
                if command == MOVE_TO:
                    parts.append([])
                parts[-1].append((x, y))
        return parts


def decode_zigzag(value: int) -> int:
    return (value >> 1) ^ -(value & 1)


class VectorTile:
    """The archive's data for `tile`. Above the archive's highest zoom it is an ancestor's."""

    def __init__(self, tile: Tile, source_tile: Tile, data: bytes) -> None:
        self.tile = tile
        self.source_tile = source_tile
        self.layers = {layer.name: layer for layer in vector_tile_pb2.tile.FromString(data).layers}

    def get_transform(self, extent: int) -> Transform:
        magnification = 2 ** (self.tile.z - self.source_tile.z)
        return Transform(
            scale=TILE_SIZE * magnification / extent,
            left=TILE_SIZE * (self.source_tile.x * magnification - self.tile.x),
            top=TILE_SIZE * (self.source_tile.y * magnification - self.tile.y),
        )

    def read_features(self, layer_name: str) -> list[Feature]:
        layer = self.layers.get(layer_name)
        if layer is None:
            return []
        keys = list(layer.keys)
        # A value message has exactly one field set, which holds the value.
        values = [value.ListFields()[0][1] for value in layer.values]
        transform = self.get_transform(layer.extent)
        features = []
        for feature in layer.features:
            tags = feature.tags
            pairs = zip(tags[::2], tags[1::2], strict=True)
            properties = {keys[key_index]: values[value_index] for key_index, value_index in pairs}
            features.append(Feature(feature.type, properties, feature.geometry, transform))
        return features


def read_vector_tile(archive: Archive, tile: Tile) -> VectorTile | None:
    source_tile = tile.get_ancestor(archive.header["max_zoom"])
    data = archive.read_tile(source_tile)
    return None if data is None else VectorTile(tile, source_tile, data)
