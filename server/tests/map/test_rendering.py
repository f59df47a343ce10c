import re
from dataclasses import astuple, replace
from io import BytesIO

import mapbox_vector_tile
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image, ImageColor

from creel.map.archive import Archive
from creel.map.rendering.point_labels import TILE_BOX, place_point_labels
from creel.map.rendering.renderer import draw_svg, render_tile
from creel.map.rendering.themes import THEMES
from creel.map.rendering.vector_tile import read_vector_tile
from creel.map.tiles import TILE_SIZE, Tile, find_tile_at
from dev.sample_map import SAMPLE_ARCHIVE_PATH

TILE = Tile(15, 100, 100)
EAST_TILE = Tile(15, 101, 100)
LIGHT = THEMES["light"]
LAKE = "POLYGON ((20 20, 236 20, 236 236, 20 236, 20 20))"
POND = "POLYGON ((100 100, 150 100, 150 150, 100 150, 100 100))"


def render_image(path, tile=TILE, theme_name="light"):
    return Image.open(BytesIO(render_tile(path, theme_name, tile))).convert("RGB")


def list_colors(image):
    return {color for _, color in image.getcolors()}


def draw_tile_svg(path, tile=TILE):
    archive = Archive(path)
    return draw_svg(archive, read_vector_tile(archive, tile), LIGHT)


def create_point(x, y, **properties):
    return (f"POINT ({x} {y})", properties)


@pytest.mark.parametrize("theme_name", THEMES)
@pytest.mark.parametrize("zoom", [13, 15, 17])
def test_herdsman_lake_has_the_water_color(theme_name, zoom):
    image = render_image(SAMPLE_ARCHIVE_PATH, find_tile_at(-31.922, 115.806, zoom), theme_name)

    assert ImageColor.getrgb(THEMES[theme_name].water) in list_colors(image)


@pytest.mark.parametrize("theme_name", THEMES)
def test_theme_colors_survive_the_palette_lookup(theme_name):
    colors = astuple(THEMES[theme_name])

    assert {channel % 4 for color in colors for channel in ImageColor.getrgb(color)} == {0}


def test_decoded_geometry_equals_the_reference_decoder():
    archive, tile = Archive(SAMPLE_ARCHIVE_PATH), Tile(14, 13462, 9726)
    layers = mapbox_vector_tile.decode(archive.read_tile(tile), default_options={"y_coord_down": 1})
    expected_parts = []
    for feature in layers["roads"]["features"]:
        geometry = feature["geometry"]
        is_single = geometry["type"] == "LineString"
        for line in [geometry["coordinates"]] if is_single else geometry["coordinates"]:
            expected_parts.append([(x / 16, y / 16) for x, y in line])

    roads = read_vector_tile(archive, tile).read_features("roads")

    assert [part for road in roads for part in road.decode_parts()] == expected_parts


def test_tile_above_the_highest_zoom_magnifies_its_quarter_of_the_ancestor(create_archive):
    southeast_quarter = "POLYGON ((120 120, 260 120, 260 260, 120 260, 120 120))"
    path = create_archive({TILE: {"water": [(southeast_quarter, {"kind": "lake"})]}})

    assert list_colors(render_image(path, Tile(16, 201, 201))) == {ImageColor.getrgb(LIGHT.water)}


def test_lake_inside_another_has_no_outline(create_archive):
    path = create_archive({TILE: {"water": [(LAKE, {"kind": "water"}), (POND, {"kind": "lake"})]}})

    interior = render_image(path).crop((100, 100, 400, 400))

    assert list_colors(interior) == {ImageColor.getrgb(LIGHT.water)}


def test_island_stays_land(create_archive):
    lake_with_island = f"{LAKE[:-1]}, (100 100, 100 150, 150 150, 150 100, 100 100))"
    path = create_archive({TILE: {"water": [(lake_with_island, {"kind": "lake"})]}})

    assert render_image(path).getpixel((250, 250)) == ImageColor.getrgb(LIGHT.land)


@pytest.mark.parametrize(
    ("layer_name", "geometry", "properties", "color"),
    [
        ("water", "LINESTRING (0 50, 256 50)", {"kind": "stream"}, LIGHT.shoreline),
        ("roads", "LINESTRING (0 50, 99 50)", {"kind": "path", "kind_detail": "pier"}, LIGHT.pier),
        ("roads", "LINESTRING (0 50, 99 50)", {"kind": "path", "kind_detail": "track"}, LIGHT.path),
        ("landuse", POND, {"kind": "pier"}, LIGHT.pier),
        ("pois", "POINT (99 99)", {"kind": "slipway"}, LIGHT.boating_symbol),
        ("pois", "POINT (99 99)", {"kind": "marina"}, LIGHT.boating_symbol),
        ("pois", "POINT (99 99)", {"kind": "fishing"}, LIGHT.boating_symbol),
        ("pois", "POINT (99 99)", {"kind": "parking"}, LIGHT.parking_symbol),
    ],
)
def test_draws_the_feature(create_archive, layer_name, geometry, properties, color):
    path = create_archive({TILE: {layer_name: [(geometry, properties)]}})

    assert ImageColor.getrgb(color) in list_colors(render_image(path))


@pytest.mark.parametrize(
    "feature",
    [
        (POND, {"kind": "swimming_pool"}),
        ("LINESTRING (0 50, 256 50)", {"kind": "stream", "tunnel": "culvert", "name": "Brook"}),
    ],
)
def test_omits_water_that_cannot_be_fished(create_archive, feature):
    path = create_archive({TILE: {"water": [feature]}})

    assert list_colors(render_image(path)) == {ImageColor.getrgb(LIGHT.land)}


def test_label_continues_in_the_adjacent_tile(create_archive):
    label = create_point(250, 128, kind="water", name="Rutland Water")
    path = create_archive({TILE: {"water": [label]}, EAST_TILE: {}})

    assert ImageColor.getrgb(LIGHT.water_text) in list_colors(render_image(path, EAST_TILE))


@settings(max_examples=20)
@given(
    st.lists(
        st.tuples(
            st.integers(0, 3), st.integers(0, 255), st.integers(100, 160), st.integers(1, 16)
        ),
        min_size=10,
        max_size=40,
    )
)
def test_adjacent_tiles_place_the_same_labels_on_their_edge(create_archive, points):
    layers_by_tile = {Tile(15, 99 + column, 100): {"places": []} for column in range(4)}
    for column, x, y, name_length in points:
        point = create_point(x, y, kind="locality", name="n" * name_length)
        layers_by_tile[Tile(15, 99 + column, 100)]["places"].append(point)
    archive = Archive(create_archive(layers_by_tile))

    west_labels = place_point_labels(archive, TILE)
    east_labels = place_point_labels(archive, EAST_TILE)

    shifted_labels = [replace(label, x=label.x + TILE_SIZE) for label in east_labels]
    assert {label for label in west_labels if label.box.right > TILE_SIZE} == {
        label for label in shifted_labels if label.box.intersects(TILE_BOX)
    }


def test_water_name_wins_a_collision_with_a_town(create_archive):
    layers = {
        "places": [create_point(128, 128, kind="locality", name="Emory")],
        "pois": [create_point(130, 130, kind="water", name="Lake Fork")],
    }

    labels = place_point_labels(Archive(create_archive({TILE: layers})), TILE)

    assert [label.lines for label in labels] == [("Lake Fork",)]


def test_stream_name_wins_a_collision_with_a_road_name(create_archive):
    line = "LINESTRING (80 99, 170 99)"
    layers = {
        "roads": [(line, {"kind": "major_road", "name": "Mill Road"})],
        "water": [(line, {"kind": "stream", "name": "Mill Brook"})],
    }

    svg = draw_tile_svg(create_archive({TILE: layers}))

    assert re.findall(">([^<>]+)</text>", svg) == ["Mill Brook"]


@pytest.mark.parametrize(
    ("names", "expected_text"),
    [
        ({"name": "Mjøsa"}, "Mjøsa"),
        ({"name": "Байкал", "name:en": "Baikal"}, "Байкал"),
        ({"name": "琵琶湖", "name:en": "Lake Biwa"}, "Lake Biwa"),
        ({"name": "Rod & <Reel>"}, "Rod &amp; &lt;Reel&gt;"),
    ],
)
def test_label_uses_a_name_that_the_fonts_cover(create_archive, names, expected_text):
    path = create_archive({TILE: {"water": [create_point(128, 128, kind="water", **names)]}})

    assert f">{expected_text}</text>" in draw_tile_svg(path)


def test_cyrillic_label_has_visible_glyphs(create_archive):
    path = create_archive({TILE: {"water": [create_point(128, 128, kind="water", name="Байкал")]}})

    assert ImageColor.getrgb(LIGHT.water_text) in list_colors(render_image(path))
