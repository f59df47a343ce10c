"""The colors of the detail map. `land` and `water` equal those of the app's bundled map."""

from dataclasses import dataclass
from typing import Literal

STYLE_VERSION = 2
"""Part of every cache key. Increment it with any change to how a tile looks."""

ThemeName = Literal["light", "dark"]


@dataclass(frozen=True)
class Theme:
    """Channels are multiples of 4, which Pillow's palette lookup reproduces exactly."""

    land: str
    park: str
    forest: str
    wetland: str
    sand: str
    building: str
    water: str
    shoreline: str
    highway: str
    major_road: str
    minor_road: str
    road_casing: str
    path: str
    pier: str
    boundary: str
    halo: str
    water_text: str
    place_text: str
    road_text: str
    park_text: str
    boating_symbol: str
    parking_symbol: str


THEMES: dict[ThemeName, Theme] = {
    "light": Theme(
        land="#F4F4EC",
        park="#DCECCC",
        forest="#CCE0B8",
        wetland="#C8E4D8",
        sand="#F8ECC4",
        building="#E4E4D8",
        water="#8CC4F0",
        shoreline="#509CDC",
        highway="#F8D48C",
        major_road="#FCE8B4",
        minor_road="#FCFCFC",
        road_casing="#D8D8C8",
        path="#A09070",
        pier="#6C6050",
        boundary="#A8A4BC",
        halo="#FCFCFC",
        water_text="#0C3C90",
        place_text="#344054",
        road_text="#5C6478",
        park_text="#3C6C34",
        boating_symbol="#0C6474",
        parking_symbol="#64748C",
    ),
    "dark": Theme(
        land="#0C1424",
        park="#0C2424",
        forest="#103028",
        wetland="#103040",
        sand="#383834",
        building="#141C30",
        water="#185090",
        shoreline="#4890DC",
        highway="#5C5850",
        major_road="#38445C",
        minor_road="#202C44",
        road_casing="#080C18",
        path="#7C8498",
        pier="#C4CCD8",
        boundary="#5C6484",
        halo="#080C18",
        water_text="#D0E8FC",
        place_text="#CCD4E0",
        road_text="#98A8BC",
        park_text="#8CC49C",
        boating_symbol="#60D4E0",
        parking_symbol="#94A4B8",
    ),
}
