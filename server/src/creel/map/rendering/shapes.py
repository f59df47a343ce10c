"""Draws the areas and lines of a tile as SVG paths, bottom first."""

import math
from collections.abc import Collection, Iterable

from creel.map.rendering.themes import Theme
from creel.map.rendering.vector_tile import Feature, GeometryType, Point, VectorTile
from creel.map.tiles import TILE_SIZE

PARK_KINDS = {
    "park",
    "national_park",
    "nature_reserve",
    "protected_area",
    "garden",
    "golf_course",
    "grass",
    "grassland",
    "meadow",
    "recreation_ground",
    "village_green",
    "cemetery",
}
FOREST_KINDS = {"forest", "wood", "scrub"}
SAND_KINDS = {"beach", "sand"}
UNFISHABLE_WATER_KINDS = {"swimming_pool", "fountain"}
RIVER_KINDS = {"river", "canal"}
STREAM_KINDS = {"stream", "drain", "ditch"}

MIN_BUILDING_ZOOM = 16
MIN_CASING_ZOOM = 14
MIN_ZOOM_BY_ROAD_CLASS = {
    "highway": 0,
    "major_road": 9,
    "tertiary": 12,
    "minor_road": 13,
    "service": 15,
    "pier": 13,
    "track": 13,
    "path": 14,
}
HIDDEN_PATH_DETAILS = {"sidewalk", "crossing", "corridor"}

REFERENCE_ZOOM = 15
"""Line widths are given in points at this zoom."""
WIDTH_GROWTH_PER_ZOOM = 1.45
MIN_LINE_WIDTH = 0.5
MIN_ROUNDED_WIDTH = 2
"""Round caps and joins are slow to draw, and invisible on a thinner line."""
MIN_LAND_AREA_SIZE = 4
MIN_VERTEX_DISTANCE = 0.9
CLIP_MARGIN = 16
"""More than half of the widest line."""


def scale_width(reference_width: float, zoom: int) -> float:
    return max(MIN_LINE_WIDTH, reference_width * WIDTH_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM))


def is_visible(part: list[Point], min_size: float) -> bool:
    xs, ys = zip(*part, strict=True)
    left, top, right, bottom = min(xs), min(ys), max(xs), max(ys)
    is_in_tile = min(right, bottom) > -CLIP_MARGIN and max(left, top) < TILE_SIZE + CLIP_MARGIN
    return bool(is_in_tile and max(right - left, bottom - top) >= min_size)


def simplify_part(part: list[Point]) -> list[Point]:
    """Drops each inner vertex within MIN_VERTEX_DISTANCE of the previous one that is kept."""
    vertices = [part[0]]
    for vertex in part[1:-1]:
        if math.dist(vertex, vertices[-1]) >= MIN_VERTEX_DISTANCE:
            vertices.append(vertex)
    return [*vertices, part[-1]]


def format_path(features: Iterable[Feature], min_size: float = 0) -> str:
    """The `d` attribute of one SVG path with all parts that span at least `min_size` points."""
    subpaths = []
    for feature in features:
        ending = "Z" if feature.geometry_type == GeometryType.POLYGON else ""
        for part in feature.decode_parts():
            if is_visible(part, min_size):
                vertices = " ".join([f"{x:.1f} {y:.1f}" for x, y in simplify_part(part)])
                subpaths.append(f"M{vertices}{ending}")
    return "".join(subpaths)


def fill_path(path: str, color: str) -> str:
    return f'<path d="{path}" fill="{color}"/>'


def stroke_path(path: str, color: str, width: float, dashes: str = "none") -> str:
    cap, join = ("round", "round") if width >= MIN_ROUNDED_WIDTH else ("butt", "bevel")
    return (
        f'<path d="{path}" fill="none" stroke="{color}" stroke-width="{width:.2f}"'
        f' stroke-dasharray="{dashes}" stroke-linecap="{cap}" stroke-linejoin="{join}"/>'
    )


def select_features(
    features: list[Feature], geometry_type: GeometryType, kinds: Collection[str]
) -> list[Feature]:
    return [
        feature
        for feature in features
        if feature.geometry_type == geometry_type and feature.kind in kinds
    ]


def select_waterways(water: list[Feature], kinds: Collection[str]) -> list[Feature]:
    """Omits culverts."""
    waterways = select_features(water, GeometryType.LINE, kinds)
    return [line for line in waterways if line.properties.get("tunnel", "no") == "no"]


def classify_road(road: Feature) -> str | None:
    """A key of MIN_ZOOM_BY_ROAD_CLASS, or None for a road that is never drawn."""
    detail = road.properties.get("kind_detail")
    if road.properties.get("is_tunnel") or detail in HIDDEN_PATH_DETAILS:
        return None
    if detail in ("pier", "track", "service", "tertiary"):
        return str(detail)
    if detail == "living_street":
        return "minor_road"
    return road.kind if road.kind in MIN_ZOOM_BY_ROAD_CLASS else None


def group_roads(vector_tile: VectorTile) -> dict[str, list[Feature]]:
    """The roads that are drawn at the tile's zoom, by class."""
    roads_by_class: dict[str, list[Feature]] = {name: [] for name in MIN_ZOOM_BY_ROAD_CLASS}
    for road in vector_tile.read_features("roads"):
        road_class = classify_road(road)
        if road_class and vector_tile.tile.z >= MIN_ZOOM_BY_ROAD_CLASS[road_class]:
            roads_by_class[road_class].append(road)
    return roads_by_class


def draw_land(vector_tile: VectorTile, landuse: list[Feature], theme: Theme) -> list[str]:
    areas = vector_tile.read_features("landcover") + landuse
    elements = [f'<rect width="{TILE_SIZE}" height="{TILE_SIZE}" fill="{theme.land}"/>']
    for kinds, color in (
        (PARK_KINDS, theme.park),
        (FOREST_KINDS, theme.forest),
        ({"wetland"}, theme.wetland),
        (SAND_KINDS, theme.sand),
    ):
        path = format_path(select_features(areas, GeometryType.POLYGON, kinds), MIN_LAND_AREA_SIZE)
        elements.append(fill_path(path, color))
    if vector_tile.tile.z >= MIN_BUILDING_ZOOM:
        buildings = vector_tile.read_features("buildings")
        path = format_path(select_features(buildings, GeometryType.POLYGON, {"building"}))
        elements.append(fill_path(path, theme.building))
    return elements


def draw_water(water: list[Feature], zoom: int, theme: Theme) -> list[str]:
    """The fill covers the inner half of every outline, so only the outer shore has one."""
    area_path = format_path(
        feature
        for feature in water
        if feature.geometry_type == GeometryType.POLYGON
        and feature.kind not in UNFISHABLE_WATER_KINDS
    )
    river_path = format_path(select_waterways(water, RIVER_KINDS))
    stream_path = format_path(select_waterways(water, STREAM_KINDS))
    return [
        stroke_path(stream_path, theme.shoreline, scale_width(1.8, zoom)),
        stroke_path(river_path, theme.shoreline, max(1.2, scale_width(3.5, zoom))),
        stroke_path(area_path, theme.shoreline, 1.6 if zoom >= 12 else 1),
        fill_path(area_path, theme.water),
    ]


def draw_roads(roads_by_class: dict[str, list[Feature]], zoom: int, theme: Theme) -> list[str]:
    paths = {road_class: format_path(roads) for road_class, roads in roads_by_class.items()}
    strokes = [
        (paths["service"], theme.minor_road, scale_width(1.3, zoom)),
        (paths["minor_road"], theme.minor_road, scale_width(2.6, zoom)),
        (paths["tertiary"], theme.major_road, scale_width(3.2, zoom)),
        (paths["major_road"], theme.major_road, scale_width(4.2, zoom)),
        (paths["highway"], theme.highway, max(1, scale_width(5, zoom))),
    ]
    casings = strokes if zoom >= MIN_CASING_ZOOM else []
    return [
        stroke_path(paths["path"], theme.path, scale_width(0.7, zoom), dashes="2.5 2"),
        stroke_path(paths["track"], theme.path, scale_width(1.1, zoom), dashes="4 3"),
        *(stroke_path(path, theme.road_casing, width + 1) for path, _, width in casings),
        *(stroke_path(path, color, width) for path, color, width in strokes),
        stroke_path(paths["pier"], theme.pier, scale_width(1.6, zoom)),
    ]


def draw_shapes(
    vector_tile: VectorTile, roads_by_class: dict[str, list[Feature]], theme: Theme
) -> list[str]:
    zoom = vector_tile.tile.z
    landuse = vector_tile.read_features("landuse")
    piers = select_features(landuse, GeometryType.POLYGON, {"pier", "dam"})
    boundaries = select_features(
        vector_tile.read_features("boundaries"), GeometryType.LINE, {"country", "region"}
    )
    return [
        *draw_land(vector_tile, landuse, theme),
        *draw_water(vector_tile.read_features("water"), zoom, theme),
        fill_path(format_path(piers), theme.pier),
        stroke_path(format_path(boundaries), theme.boundary, 1, dashes="5 3"),
        *draw_roads(roads_by_class, zoom, theme),
    ]
