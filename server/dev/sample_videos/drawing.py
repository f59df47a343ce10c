"""SVG fragments and timing functions that the scenes share. The canvas is 960 by 540."""

import math
from collections.abc import Iterable

import numpy as np

WIDTH, HEIGHT = 960, 540
STEEL = "#CBD5E1"
YELLOW = "#FDE047"
NAVY = "#07142B"

Point = tuple[float, float]


def get_progress(time: float, start: float, end: float) -> float:
    """Rise smoothly from 0 at `start` to 1 at `end`."""
    fraction = min(max((time - start) / (end - start), 0), 1)
    return fraction * fraction * (3 - 2 * fraction)


def interpolate_value(start: float, end: float, fraction: float) -> float:
    return start + (end - start) * fraction


def interpolate_keyframes(time: float, keyframes: dict[float, float]) -> float:
    """Ease between values that are keyed by time."""
    values = list(keyframes.values())
    position = float(np.interp(time, list(keyframes), range(len(values))))
    index = min(int(position), len(values) - 2)
    return interpolate_value(
        values[index], values[index + 1], get_progress(position, index, index + 1)
    )


def draw_group(
    content: str, x: float = 0, y: float = 0, angle: float = 0, scale: float = 1, opacity: float = 1
) -> str:
    transform = f"translate({x:.2f} {y:.2f}) rotate({angle:.2f}) scale({scale:.3f})"
    return f'<g transform="{transform}" opacity="{opacity:.3f}">{content}</g>'


def draw_stroke(path: str, color: str, width: float, attributes: str = "") -> str:
    return (
        f'<path d="{path}" fill="none" stroke="{color}" stroke-width="{width}"'
        f' stroke-linecap="round" stroke-linejoin="round" {attributes}/>'
    )


def format_path(points: Iterable[Point]) -> str:
    return "M" + "L".join(f"{x:.1f} {y:.1f}" for x, y in points)


def draw_gradient(name: str, top_color: str, bottom_color: str, path: str = "") -> str:
    """Fill `path`, by default the canvas, with a vertical gradient."""
    return (
        f'<linearGradient id="{name}" x2="0" y2="1"><stop stop-color="{top_color}"/>'
        f'<stop offset="1" stop-color="{bottom_color}"/></linearGradient>'
        f'<path d="{path or f"M0 0H{WIDTH}V{HEIGHT}H0Z"}" fill="url(#{name})"/>'
    )


def draw_text(text: str, x: float, y: float, size: int, color: str, anchor: str = "middle") -> str:
    return (
        f'<text x="{x}" y="{y}" font-family="Poppins" font-weight="600" font-size="{size}"'
        f' fill="{color}" text-anchor="{anchor}">{text}</text>'
    )


def draw_captions(time: float, captions: dict[float, str], color: str = "white") -> str:
    """Show the numbered step that is current; `captions` is keyed by start time."""
    starts = [start for start in captions if start <= time]
    disc = f'<circle cx="64" cy="62" r="26" fill="{YELLOW}"/>'
    text = draw_text(captions[starts[-1]], 108, 75, 37, color, "start")
    fade = get_progress(time, starts[-1], starts[-1] + 0.3)
    number = draw_text(str(len(starts)), 64, 73, 31, NAVY)
    return disc + number + draw_group(text, x=14 * (1 - fade), opacity=fade)


def draw_label(text: str, position: Point, target: Point, opacity: float) -> str:
    """A white pill at `position`, with a leader line to `target`."""
    x, y = position
    width = 16.5 * len(text) + 40
    pill = (
        f'<rect x="{x - width / 2}" y="{y - 25}" width="{width}" height="50" rx="25" fill="#FFF"/>'
    )
    dot = f'<circle cx="{target[0]}" cy="{target[1]}" r="7" fill="#FFF"/>'
    leader = draw_stroke(format_path([position, target]), "#FFF", 3)
    return draw_group(
        leader + dot + pill + draw_text(text, x, y + 10, 28, "#0B3D91"), opacity=opacity
    )


def draw_fish(shape: str, x: float, y: float, length: float, time: float, angle: float = 0) -> str:
    """A swimming fish that faces left, with its mouth at `x`, `y`."""
    image = f'<image href="fish/{shape}.svg" x="-9" y="-61" width="240" height="120"/>'
    sway = f'<g transform="scale({1 + 0.012 * math.sin(time * 6):.4f} 1)">{image}</g>'
    return draw_group(sway, x, y, angle + math.sin(time * 3), length / 240)


def draw_hook(x: float, y: float, angle: float = 0, scale: float = 1) -> str:
    """A hook whose eye is at `x`, `y` and whose shank runs to the right."""
    eye = f'<circle r="9" fill="none" stroke="{STEEL}" stroke-width="4.5"/>'
    shank = draw_stroke("M10 0H74C108 0 108 54 72 54H52", STEEL, 4.5)
    point = f'<path d="M54 56.3L28 52L56 44L52 52Z" fill="{STEEL}"/>'
    return draw_group(eye + shank + point, x, y, angle, scale)
