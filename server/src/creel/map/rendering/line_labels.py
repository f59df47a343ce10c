"""Places the names of waterways and roads. Each lies inside one tile, so no edge cuts it."""

import math
from collections import defaultdict
from dataclasses import dataclass

import shapely
from shapely.ops import substring

from creel.map.rendering.point_labels import PointLabel
from creel.map.rendering.shapes import RIVER_KINDS, STREAM_KINDS, select_waterways
from creel.map.rendering.text import ITALIC_FONT, TextStyle, draw_text, get_name, measure_width
from creel.map.rendering.themes import Theme
from creel.map.rendering.vector_tile import Feature, Point, VectorTile
from creel.map.tiles import TILE_SIZE

WATERWAY_STYLE = TextStyle(11.5, "water_text", ITALIC_FONT)
ROAD_STYLE = TextStyle(9.5, "road_text")
MIN_ZOOM_BY_ROAD_CLASS = {
    "highway": 14,
    "major_road": 14,
    "tertiary": 15,
    "minor_road": 16,
    "track": 15,
}

WATERWAY_TOLERANCE = 12
ROAD_TOLERANCE = 2
"""How far, in points, the line may deviate from its straight label."""
EDGE_MARGIN = 9
PADDING = 4
POSITION_FRACTIONS = (0.5, 0.25, 0.75, 0, 1)
"""The positions that are tried along a straight run, in order."""


@dataclass(frozen=True)
class LineLabel:
    name: str
    style: TextStyle
    start: Point
    end: Point

    def get_outline(self) -> shapely.Polygon:
        baseline = shapely.LineString([self.start, self.end])
        return baseline.buffer(self.style.size / 2 + PADDING, cap_style="square")


def merge_lines_by_name(features: list[Feature]) -> dict[str, shapely.Geometry]:
    """Joins the pieces of each named line and clips them to the inside of the tile."""
    parts_by_name: dict[str, list[list[Point]]] = defaultdict(list)
    for feature in features:
        if name := get_name(feature):
            parts_by_name[name] += [part for part in feature.decode_parts() if len(part) > 1]
    inner_box = (EDGE_MARGIN, EDGE_MARGIN, TILE_SIZE - EDGE_MARGIN, TILE_SIZE - EDGE_MARGIN)
    return {
        name: shapely.clip_by_rect(shapely.line_merge(shapely.MultiLineString(parts)), *inner_box)
        for name, parts in parts_by_name.items()
    }


def list_candidates(
    name: str, geometry: shapely.Geometry, style: TextStyle, tolerance: float
) -> list[LineLabel]:
    width = measure_width(name, style)
    candidates = []
    for line in shapely.get_parts(geometry.simplify(tolerance)):
        for index in range(len(line.coords) - 1):
            run = shapely.LineString(line.coords[index : index + 2])
            if run.length < width:
                continue
            for fraction in POSITION_FRACTIONS:
                offset = (run.length - width) * fraction
                # Sorting puts the left end first, so that the text is never upside down.
                start, end = sorted(substring(run, offset, offset + width).coords)
                candidates.append(LineLabel(name, style, start, end))
    return candidates


def place_line_labels(
    vector_tile: VectorTile,
    roads_by_class: dict[str, list[Feature]],
    point_labels: list[PointLabel],
) -> list[LineLabel]:
    waterways = select_waterways(vector_tile.read_features("water"), RIVER_KINDS | STREAM_KINDS)
    roads = [
        road
        for road_class, min_zoom in MIN_ZOOM_BY_ROAD_CLASS.items()
        if vector_tile.tile.z >= min_zoom
        for road in roads_by_class[road_class]
    ]
    obstacles = [shapely.box(*label.box) for label in point_labels]
    labels = []
    for features, style, tolerance in (
        (waterways, WATERWAY_STYLE, WATERWAY_TOLERANCE),
        (roads, ROAD_STYLE, ROAD_TOLERANCE),
    ):
        for name, geometry in merge_lines_by_name(features).items():
            for candidate in list_candidates(name, geometry, style, tolerance):
                outline = candidate.get_outline()
                if not any(outline.intersects(obstacle) for obstacle in obstacles):
                    labels.append(candidate)
                    obstacles.append(outline)
                    break
    return labels


def draw_line_label(label: LineLabel, theme: Theme) -> str:
    (start_x, start_y), (end_x, end_y) = label.start, label.end
    angle = math.degrees(math.atan2(end_y - start_y, end_x - start_x))
    transform = f"translate({(start_x + end_x) / 2} {(start_y + end_y) / 2}) rotate({angle})"
    return draw_text(label.name, label.style, transform, theme)
