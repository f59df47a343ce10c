"""The symbols of points of interest: a glyph on a badge, centered on the origin."""

from creel.map.rendering.themes import Theme

SYMBOL_SIZE = 18

BOATING_GLYPHS = {
    # A boat above a ramp.
    "slipway": "M-5 1.5L5 5M-4.5 -3.5L5 -0.5L2.5 1.2L-4 -1ZM0 -2.2L0.7 -4.8",
    # An anchor.
    "marina": "M0 -3V5M-2.5 -1H2.5M-4.5 1.5Q-4 5 0 5Q4 5 4.5 1.5M0 -3A1.2 1.2 0 1 1 0.01 -3",
    # A fish.
    "fishing": "M-5.5 0Q-1.5 -5.5 3 0Q-1.5 5.5 -5.5 0M3 0L5.2 -2.4V2.4Z",
}
PARKING_GLYPH = "M-1.8 3.3V-3.3H0.5A2 2 0 0 1 0.5 0.7H-1.8"


def draw_symbol(kind: str, transform: str, theme: Theme) -> str:
    """`kind` is "parking" or a key of BOATING_GLYPHS."""
    if kind == "parking":
        glyph = PARKING_GLYPH
        badge = f'<rect x="-6" y="-6" width="12" height="12" rx="3" fill="{theme.parking_symbol}"/>'
    else:
        glyph = BOATING_GLYPHS[kind]
        badge = f'<circle r="{SYMBOL_SIZE / 2}" fill="{theme.boating_symbol}"/>'
    return (
        f'<g transform="{transform}" stroke="{theme.halo}" stroke-width="1.3">{badge}'
        f'<path d="{glyph}" fill="none" stroke-linecap="round" stroke-linejoin="round"/></g>'
    )
