"""Places the names and symbols of points so that adjacent tiles agree on every label.

Each tile first resolves collisions among the labels anchored in it. A label is then dropped if it
collides with a higher-ranked one of an adjacent tile. Both steps depend only on data near the
label, so all tiles that it touches reach the same result and draw it whole.
"""

import math
import textwrap
from dataclasses import dataclass, replace
from itertools import product
from typing import NamedTuple

from creel.map.archive import Archive
from creel.map.rendering.shapes import UNFISHABLE_WATER_KINDS
from creel.map.rendering.symbols import BOATING_GLYPHS, SYMBOL_SIZE, draw_symbol
from creel.map.rendering.text import ITALIC_FONT, TextStyle, draw_text, get_name, measure_width
from creel.map.rendering.themes import Theme
from creel.map.rendering.vector_tile import Feature, GeometryType, VectorTile, read_vector_tile
from creel.map.tiles import TILE_SIZE, Tile

# A label that touches a tile is anchored within MAX_WIDTH / 2 of it. These limits keep every label
# that can collide with it inside the 3 x 3 block of tiles.
MAX_WIDTH = 150
MIN_REPEAT_DISTANCE = 170
MAX_LINE_COUNT = 3
CHARACTERS_PER_LINE = 17
LINE_HEIGHT = 1.15
PADDING = 5

MIN_PARKING_ZOOM = 15
MIN_BOATING_NAME_ZOOM = 14
MAX_OVERVIEW_ZOOM = 11
"""Up to this zoom, towns outrank waters."""
NAMED_AREA_KINDS = {"park", "national_park", "nature_reserve", "beach"}


@dataclass(frozen=True)
class LabelClass:
    priority: int
    """The lowest value wins a collision."""
    text_style: TextStyle


OVERVIEW_TOWN = LabelClass(0, TextStyle(12.5, "place_text"))
WATER = LabelClass(1, TextStyle(12.5, "water_text", ITALIC_FONT))
BOATING = LabelClass(2, TextStyle(10.5, "boating_symbol"))
TOWN = LabelClass(3, TextStyle(13, "place_text"))
NEIGHBORHOOD = LabelClass(4, TextStyle(11.5, "place_text"))
PARKING = LabelClass(5, TextStyle(10.5, "road_text"))
NAMED_AREA = LabelClass(6, TextStyle(10.5, "park_text"))


class Box(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    def intersects(self, other: "Box") -> bool:
        return (
            self.left < other.right
            and other.left < self.right
            and self.top < other.bottom
            and other.top < self.bottom
        )


TILE_BOX = Box(0, 0, TILE_SIZE, TILE_SIZE)


@dataclass(frozen=True)
class PointLabel:
    x: float
    y: float
    lines: tuple[str, ...]
    width: float
    symbol: str | None
    label_class: LabelClass
    min_zoom: float
    population: int

    @property
    def rank(self) -> tuple[float, ...]:
        return (self.label_class.priority, self.min_zoom, -self.population, self.y, self.x)

    @property
    def line_height(self) -> float:
        return self.label_class.text_style.size * LINE_HEIGHT

    @property
    def text_top(self) -> float:
        """The text is below the symbol, or else centered on the anchor."""
        if self.symbol:
            return self.y + SYMBOL_SIZE / 2 + 1
        return self.y - len(self.lines) * self.line_height / 2

    @property
    def box(self) -> Box:
        top = self.y - SYMBOL_SIZE / 2 if self.symbol else self.text_top
        bottom = self.text_top + len(self.lines) * self.line_height
        half_width = self.width / 2 + PADDING
        return Box(self.x - half_width, top - PADDING, self.x + half_width, bottom + PADDING)

    def collides_with(self, other: "PointLabel") -> bool:
        is_repeat = bool(self.lines) and self.lines == other.lines
        if is_repeat and math.dist((self.x, self.y), (other.x, other.y)) < MIN_REPEAT_DISTANCE:
            return True
        return self.box.intersects(other.box)


def classify_point(layer_name: str, feature: Feature, zoom: int) -> LabelClass | None:
    kind = feature.kind
    if layer_name == "water" or kind == "water":
        return None if kind in UNFISHABLE_WATER_KINDS else WATER
    if kind in BOATING_GLYPHS:
        return BOATING
    if kind == "parking":
        return PARKING if zoom >= MIN_PARKING_ZOOM else None
    min_zoom = feature.properties.get("min_zoom", 0)
    if layer_name == "pois":
        # One zoom later than the schema suggests, since the name covers the area's ponds.
        return NAMED_AREA if kind in NAMED_AREA_KINDS and zoom > min_zoom else None
    if zoom < min_zoom:
        return None
    if (
        kind in ("neighbourhood", "macrohood")
        or feature.properties.get("kind_detail") == "locality"
    ):
        return NEIGHBORHOOD
    return OVERVIEW_TOWN if zoom <= MAX_OVERVIEW_ZOOM else TOWN


def wrap_name(name: str, style: TextStyle) -> tuple[str, ...]:
    """Returns no lines for a name that exceeds MAX_LINE_COUNT or MAX_WIDTH."""
    lines = textwrap.wrap(name, CHARACTERS_PER_LINE, break_long_words=False)
    is_too_wide = any(measure_width(line, style) > MAX_WIDTH for line in lines)
    return () if is_too_wide or len(lines) > MAX_LINE_COUNT else tuple(lines)


def create_label(feature: Feature, label_class: LabelClass, zoom: int) -> PointLabel | None:
    """Returns None if the anchor is in another tile, or if there is nothing to draw."""
    x, y = feature.decode_parts()[0][0]
    if not (0 <= x < TILE_SIZE and 0 <= y < TILE_SIZE):
        return None
    symbol = feature.kind if label_class in (BOATING, PARKING) else None
    has_text = symbol is None or (label_class == BOATING and zoom >= MIN_BOATING_NAME_ZOOM)
    name = get_name(feature) if has_text else None
    lines = wrap_name(name, label_class.text_style) if name else ()
    if not lines and not symbol:
        return None
    line_widths = [measure_width(line, label_class.text_style) for line in lines]
    return PointLabel(
        x=x,
        y=y,
        lines=lines,
        width=max([SYMBOL_SIZE, *line_widths]),
        symbol=symbol,
        label_class=label_class,
        min_zoom=feature.properties.get("min_zoom", 0),
        population=feature.properties.get("population", 0),
    )


def select_anchored_labels(vector_tile: VectorTile) -> list[PointLabel]:
    """The labels anchored in the tile that remain after collisions among themselves."""
    zoom = vector_tile.tile.z
    candidates = []
    for layer_name in ("water", "pois", "places"):
        for feature in vector_tile.read_features(layer_name):
            if feature.geometry_type != GeometryType.POINT:
                continue
            label_class = classify_point(layer_name, feature, zoom)
            if label_class and (label := create_label(feature, label_class, zoom)):
                candidates.append(label)

    labels: list[PointLabel] = []
    for candidate in sorted(candidates, key=lambda label: label.rank):
        if not any(candidate.collides_with(label) for label in labels):
            labels.append(candidate)
    return labels


def place_point_labels(archive: Archive, tile: Tile) -> list[PointLabel]:
    """The labels that touch `tile`, in its coordinates."""
    tile_count = 2**tile.z
    labels = []
    for x_offset, y_offset in product((-1, 0, 1), repeat=2):
        neighbor = Tile(tile.z, (tile.x + x_offset) % tile_count, tile.y + y_offset)
        if 0 <= neighbor.y < tile_count and (vector_tile := read_vector_tile(archive, neighbor)):
            labels += [
                replace(label, x=label.x + x_offset * TILE_SIZE, y=label.y + y_offset * TILE_SIZE)
                for label in select_anchored_labels(vector_tile)
            ]
    return [
        label
        for label in labels
        if label.box.intersects(TILE_BOX)
        and not any(other.rank < label.rank and other.collides_with(label) for other in labels)
    ]


def draw_point_label(label: PointLabel, theme: Theme) -> str:
    elements = []
    if label.symbol:
        elements.append(draw_symbol(label.symbol, f"translate({label.x} {label.y})", theme))
    for index, line in enumerate(label.lines):
        y = label.text_top + (index + 0.5) * label.line_height
        transform = f"translate({label.x} {y})"
        elements.append(draw_text(line, label.label_class.text_style, transform, theme))
    return "".join(elements)
