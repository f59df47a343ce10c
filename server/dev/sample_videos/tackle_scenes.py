"""Close-ups on a plain background. A scene maps a time in seconds to an SVG fragment."""

import math

import numpy as np

from dev.sample_videos.drawing import (
    NAVY,
    STEEL,
    YELLOW,
    draw_captions,
    draw_fish,
    draw_gradient,
    draw_group,
    draw_hook,
    draw_label,
    draw_stroke,
    format_path,
    get_progress,
    interpolate_value,
)

Point3d = tuple[float, float, float]
LINE_Y = 270
EYE_X = 700


def draw_backdrop(top_color: str, bottom_color: str) -> str:
    rings = "".join(
        f'<circle cx="820" cy="470" r="{radius}" fill="#FFF" opacity="0.04"/>'
        for radius in (180, 330, 480)
    )
    return draw_gradient("backdrop", top_color, bottom_color) + rings


def get_knot_points(tightness: float) -> list[Point3d]:
    """Control points of the line as x, y from the standing part, and depth towards the viewer."""
    coil_start, pitch = interpolate_value(560, 640, tightness), interpolate_value(62, 24, tightness)
    radius, slack = interpolate_value(30, 15, tightness), interpolate_value(1, 0.3, tightness)
    coil_end = coil_start - 5 * pitch
    loop_x = interpolate_value(612, 655, tightness)
    coil = [
        (coil_start - pitch * turn, radius * math.cos(turn * math.tau), math.sin(turn * math.tau))
        for turn in np.arange(0, 5.01, 0.25)
    ]
    return [
        *[(x, 0, 0) for x in (-60, coil_end - 60, coil_start, loop_x + 8)],
        (EYE_X - 28, -10 * slack, 2),
        (EYE_X - 2, 4, 0),
        (EYE_X - 22, 18 + 26 * slack, -2),
        (loop_x, 12 + 44 * slack, -1),
        *coil,
        (coil_end - 22 * slack - 8, -4, 1),
        (coil_end + 30 * slack, -85 * slack - 6, 1),
        (coil_start - 70 * slack, -112 * slack - 6, 1),
        (loop_x - 8, -52 * slack - 4, 2),
        (loop_x - 2, 0, 2),
        (loop_x - 4, 12 + 14 * slack, 0),
        (loop_x - 14, 18 + 60 * slack, -3),
        (loop_x - 22 - 62 * slack, 16 + 50 * slack, 3),
        (coil_start - 70 * slack, -50 * slack, 3),
        (coil_start - 92 * slack, -112 * slack - 6, -2),
        (coil_start - 100 * slack, interpolate_value(-152, -84, tightness), -2),
    ]


def sample_spline(points: list[Point3d], end_index: float) -> list[Point3d]:
    """Sample the Catmull-Rom spline through `points`, up to a fractional index."""
    padded = np.array([points[0], *points, points[-1], points[-1]])
    samples = []
    for position in [*np.arange(0, end_index, 0.125), end_index]:
        before, start, end, after = padded[int(position) : int(position) + 4]
        fraction = position % 1
        x, y, z = start + 0.5 * fraction * (
            end
            - before
            + fraction * (2 * before - 5 * start + 4 * end - after)
            + fraction**2 * (3 * (start - end) + after - before)
        )
        samples.append((x, y + LINE_Y, z))
    return samples


def draw_clinch_knot(time: float) -> str:
    points = get_knot_points(get_progress(time, 11, 13))
    end_index = np.interp(
        time, [0, 2.2, 2.5, 6, 6.3, 8.3, 8.6, 10.5], [1, 7, 7, 28, 28, 35, 35, 39]
    )
    samples = sample_spline(points, float(end_index))

    # Short pieces are drawn from back to front, so that crossings show which strand is on top.
    layers = [(0.0, draw_hook(EYE_X, LINE_Y, scale=2.2))]
    for index in range(len(samples) - 1):
        piece = format_path(point[:2] for point in samples[index : index + 2])
        overlap = format_path(point[:2] for point in samples[max(index - 1, 0) : index + 3])
        color = YELLOW if index < 5 * 8 else "#FB923C"
        outline = draw_stroke(piece, NAVY, 15).replace('linecap="round"', 'linecap="butt"')
        layers.append((samples[index][2], outline + draw_stroke(overlap, color, 9)))
    layers.sort(key=lambda layer: layer[0])

    captions = {
        0: "Thread the line through the eye",
        2.4: "Wrap it five times",
        6.2: "Go back through the first loop",
        8.5: "Then through the big loop",
        10.8: "Wet it, pull tight and trim",
    }
    return (
        draw_backdrop("#0B3D91", NAVY)
        + draw_group("".join(fragment for _, fragment in layers), y=50)
        + draw_captions(time, captions)
    )


def draw_carolina_rig(time: float) -> str:
    def slide_in(content: str, x: float, start: float) -> str:
        progress = get_progress(time, start, start + 0.9)
        return draw_group(content, x + 140 * (1 - progress), 320, opacity=progress)

    def reveal_label(text: str, x: float, y: float, start: float) -> str:
        target = (x, 320 + (48 if y > 320 else -48))
        return draw_label(text, (x, y), target, get_progress(time, start + 0.7, start + 1.1))

    sinker = draw_gradient("sinker", "#F1F5F9", "#475569", "M-62 0Q-30 -32 46 -30V30Q-30 32 -62 0Z")
    bead = '<circle r="20" fill="#EF4444"/><circle cx="-6" cy="-7" r="6" fill="#FECACA"/>'
    swivel = "".join(
        f'<circle cx="{x}" r="11" fill="none" stroke="{STEEL}" stroke-width="5"/>'
        for x in (-30, 30)
    ) + draw_gradient("swivel", "#FDE68A", "#B45309", "M-19 -7Q0 -19 19 -7V7Q0 19 -19 7Z")
    worm_path = format_path(
        (x, 8 + x / 11 * math.sin(x / 30 - time * 3) * get_progress(x, 60, 170))
        for x in range(20, 240, 5)
    )
    worm = draw_stroke(worm_path, "#C084FC", 25) + draw_group(
        draw_stroke(worm_path, "#E9D5FF", 5), y=-5
    )
    leader_end = interpolate_value(432, 668, get_progress(time, 5, 6.2))

    captions = {
        0: "Slide on a sinker and a bead",
        2.8: "Tie on a swivel",
        4.8: "Add 45 to 90 cm of leader",
        7: "Hook a soft plastic worm",
        9.6: "Drag it slowly along the bottom",
    }
    return (
        draw_backdrop("#0E7490", "#083344")
        + draw_stroke(f"M0 320H{interpolate_value(0, 350, get_progress(time, 0, 0.6))}", YELLOW, 5)
        + draw_group(
            draw_stroke(f"M432 320H{leader_end}", "#E0F2FE", 4), opacity=get_progress(time, 4.8, 5)
        )
        + slide_in(sinker, 170, 0.4)
        + slide_in(bead, 268, 1.2)
        + slide_in(swivel, 390, 2.9)
        + slide_in(draw_hook(0, 0, scale=1.1) + worm, 678, 7.1)
        + reveal_label("Sinker", 165, 200, 0.4)
        + reveal_label("Bead", 268, 440, 1.2)
        + reveal_label("Swivel", 390, 200, 2.9)
        + reveal_label("Leader", 550, 440, 5.2)
        + reveal_label("Hook and worm", 770, 200, 7.1)
        + draw_captions(time, captions)
    )


def draw_bass_field_marks(time: float) -> str:
    captions = {
        0: "The jaw reaches past the eye",
        3.6: "A deep notch splits the dorsal fin",
        7.2: "A dark band runs along the side",
    }
    return (
        draw_backdrop("#0057FF", "#22B8F0")
        + draw_fish(
            "bass", interpolate_value(300, 165, get_progress(time, 0, 1)), 320, 690, time / 4
        )
        + draw_label("Long jaw", (150, 470), (238, 348), get_progress(time, 1, 1.4))
        + draw_label("Deep notch", (330, 150), (506, 236), get_progress(time, 4, 4.4))
        + draw_label("Dark band", (470, 486), (520, 326), get_progress(time, 7.6, 8))
        + draw_captions(time, captions)
    )
