"""Renders one tile of an archive to PNG."""

from dataclasses import astuple
from functools import cache
from io import BytesIO
from itertools import product
from pathlib import Path

import resvg_py
from PIL import Image, ImageColor

from creel.map.archive import Archive
from creel.map.rendering.line_labels import draw_line_label, place_line_labels
from creel.map.rendering.point_labels import draw_point_label, place_point_labels
from creel.map.rendering.shapes import draw_shapes, group_roads
from creel.map.rendering.text import FONT_DIRECTORY
from creel.map.rendering.themes import THEMES, Theme, ThemeName
from creel.map.rendering.vector_tile import VectorTile, read_vector_tile
from creel.map.tiles import TILE_SIZE, Tile

IMAGE_SIZE = 512
"""In pixels: two for each point."""
BLEND_FRACTIONS = (0.25, 0.5, 0.75)


def draw_svg(archive: Archive, vector_tile: VectorTile, theme: Theme) -> str:
    roads_by_class = group_roads(vector_tile)
    point_labels = place_point_labels(archive, vector_tile.tile)
    line_labels = place_line_labels(vector_tile, roads_by_class, point_labels)
    elements = [
        *draw_shapes(vector_tile, roads_by_class, theme),
        *(draw_line_label(label, theme) for label in line_labels),
        *(draw_point_label(label, theme) for label in point_labels),
    ]
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" width="{IMAGE_SIZE}" height="{IMAGE_SIZE}"'
        f' viewBox="0 0 {TILE_SIZE} {TILE_SIZE}">{"".join(elements)}</svg>'
    )


@cache
def create_palette(theme: Theme) -> Image.Image:
    """The theme's colors, and their antialiased blends with the three commonest backgrounds.

    An indexed PNG is about a third of the size. One palette for all tiles prevents seams.
    """
    colors = [ImageColor.getrgb(color) for color in astuple(theme)]
    backgrounds = [ImageColor.getrgb(color) for color in (theme.land, theme.water, theme.halo)]
    channels = [channel for color in colors for channel in color]
    for color, background, fraction in product(colors, backgrounds, BLEND_FRACTIONS):
        channels += [
            round(front * fraction + back * (1 - fraction))
            for front, back in zip(color, background, strict=True)
        ]
    palette = Image.new("P", (1, 1))
    palette.putpalette(channels)
    return palette


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def render_tile(archive_path: Path, theme_name: ThemeName, tile: Tile) -> bytes:
    """Returns a transparent image for a tile that the archive lacks."""
    archive = Archive(archive_path)
    vector_tile = read_vector_tile(archive, tile)
    if vector_tile is None:
        return encode_png(Image.new("LA", (IMAGE_SIZE, IMAGE_SIZE)))
    theme = THEMES[theme_name]
    png = resvg_py.svg_to_bytes(
        draw_svg(archive, vector_tile, theme),
        skip_system_fonts=True,
        font_dirs=[str(FONT_DIRECTORY)],
    )
    image = Image.open(BytesIO(png)).convert("RGB")
    return encode_png(image.quantize(palette=create_palette(theme), dither=Image.Dither.NONE))
