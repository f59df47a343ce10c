"""Chooses, measures and draws the text of a label."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path
from typing import Literal
from xml.sax.saxutils import escape

from PIL import ImageFont

from creel.map.rendering.themes import Theme
from creel.map.rendering.vector_tile import Feature

FONT_DIRECTORY = Path(__file__).with_name("fonts")
MEASURING_SIZE = 100
HALO_WIDTH = 2.6

LATIN_TEXT = re.compile("[\x20-\x7e\xa0-\u017f\u2013-\u201d]+")
"""What Poppins covers."""
DRAWABLE_TEXT = re.compile("[\x20-\x7e\xa0-\u052f\u1e00-\u1fff\u2010-\u2027\u2116]+")
"""What Noto Sans covers: Latin with all diacritics, Greek and Cyrillic."""


@dataclass(frozen=True)
class Font:
    file_name: str
    family: str
    style: Literal["normal", "italic"]


UPRIGHT_FONT = Font("Poppins_500Medium.ttf", "Poppins", "normal")
ITALIC_FONT = Font("Poppins_500Medium_Italic.ttf", "Poppins", "italic")
NON_LATIN_FONT = Font("NotoSans_500Medium.ttf", "Noto Sans", "normal")


@dataclass(frozen=True)
class TextStyle:
    size: float
    color_name: Literal["water_text", "place_text", "road_text", "park_text", "boating_symbol"]
    font: Font = UPRIGHT_FONT


def get_name(feature: Feature) -> str | None:
    """The local name if the fonts cover its script, else the English name."""
    for key in ("name", "name:en"):
        name = " ".join(str(feature.properties.get(key, "")).split())
        if DRAWABLE_TEXT.fullmatch(name):
            return name
    return None


def select_font(text: str, style: TextStyle) -> Font:
    return style.font if LATIN_TEXT.fullmatch(text) else NON_LATIN_FONT


@cache
def load_font(font: Font) -> ImageFont.FreeTypeFont:
    path = FONT_DIRECTORY / font.file_name
    return ImageFont.truetype(path, MEASURING_SIZE, layout_engine=ImageFont.Layout.BASIC)


@lru_cache(maxsize=4096)
def measure_width(text: str, style: TextStyle) -> float:
    return load_font(select_font(text, style)).getlength(text) * style.size / MEASURING_SIZE


def draw_text(text: str, style: TextStyle, transform: str, theme: Theme) -> str:
    """One line with a halo, centered on the origin of the SVG `transform`."""
    font = select_font(text, style)
    return (
        f'<text transform="{transform}" y="{style.size * 0.35:.1f}" text-anchor="middle"'
        f' font-family="{font.family}" font-style="{font.style}" font-weight="500"'
        f' font-size="{style.size}" fill="{getattr(theme, style.color_name)}"'
        f' stroke="{theme.halo}" stroke-width="{HALO_WIDTH}" stroke-linejoin="round"'
        f' paint-order="stroke">{escape(text)}</text>'
    )
