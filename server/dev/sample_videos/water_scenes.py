"""Scenes under water. A scene maps a time in seconds to an SVG fragment."""

import math
import random

from dev.sample_videos.drawing import (
    NAVY,
    WIDTH,
    YELLOW,
    Point,
    draw_captions,
    draw_fish,
    draw_gradient,
    draw_group,
    draw_hook,
    draw_label,
    draw_stroke,
    format_path,
    get_progress,
    interpolate_keyframes,
    interpolate_value,
)

LINE_COLOR = "#F8FAFC"


def draw_light(time: float) -> str:
    return "".join(
        f'<path d="M{x + 14 * math.sin(time * 0.6 + x):.1f} 0h70l190 540h-170Z" fill="#FFF"'
        ' opacity="0.05"/>'
        for x in (20, 250, 430, 690)
    )


def draw_bottom(color: str) -> str:
    generator = random.Random(4)
    stones = "".join(
        f'<ellipse cx="{generator.uniform(0, WIDTH):.0f}" cy="{generator.uniform(490, 535):.0f}"'
        f' rx="{size:.0f}" ry="{size * 0.55:.0f}" fill="{NAVY}" opacity="0.18"/>'
        for size in (generator.uniform(6, 24) for _ in range(30))
    )
    return f'<path d="M0 478Q200 462 420 476T960 470V540H0Z" fill="{color}"/>{stones}'


def draw_weeds(time: float, positions: range, height: float, color: str) -> str:
    blades = []
    for x in positions:
        top = 510 - height * (0.75 + 0.25 * math.sin(x * 1.7))
        sway = 20 * math.sin(time * 1.3 + x)
        middle = (top + 510) / 2
        blades.append(
            f'<path d="M{x - 8} 510Q{x - 18 - sway:.1f} {middle} {x + sway:.1f} {top}'
            f'Q{x + 6 - sway:.1f} {middle} {x + 8} 510Z" fill="{color}"/>'
        )
    return "".join(blades)


def get_jig_position(time: float) -> Point:
    hop_index, hop_time = divmod(min(time, 9.9), 3.3)
    rise, fall = get_progress(hop_time, 0.5, 1.1), get_progress(hop_time, 1.1, 2.7)
    return 680 - 180 * (hop_index + 0.45 * rise + 0.55 * fall), 460 - 175 * (rise - fall)


def draw_jig_retrieve(time: float) -> str:
    strike_time = 9.0
    x, y = get_jig_position(min(time, strike_time))
    lift = get_progress(time, 10.2, 12)
    x, y = x - 90 * lift, y - 190 * lift
    trail = [get_jig_position(step / 24) for step in range(int(min(time, strike_time) * 24) + 1)]
    tail = draw_stroke(f"M12 0H58Q84 {16 * math.sin(time * 12):.1f} 92 -8", "#BEF264", 15)
    jig = draw_hook(0, 0, scale=0.5) + tail + '<circle r="16" fill="#FB923C"/>'
    jig += f'<circle cx="-3" cy="-3" r="4" fill="{NAVY}" stroke="#FFF" stroke-width="2.5"/>'
    slope = y - get_jig_position(min(time, strike_time) - 0.15)[1] + 190 * lift
    strike = get_progress(time, 8.4, strike_time + 0.1)
    perch_x = interpolate_value(
        interpolate_keyframes(time, {0: 1000, 3: 720, 6: 560, 8.4: 440}), x + 6, strike
    )
    perch_y = interpolate_value(300 + 14 * math.sin(time), y, strike)

    captions = {
        0: "Let the jig reach the bottom",
        3.4: "Lift the rod tip, then let it fall",
        7.6: "Most bites come on the drop",
    }
    return (
        draw_gradient("water", "#0284C7", "#0B3D91")
        + draw_light(time)
        + draw_weeds(time, range(780, 960, 26), 170, "#0F766E")
        + draw_bottom("#B79B68")
        + draw_stroke(format_path(trail), YELLOW, 5, 'stroke-dasharray="1 14"')
        + draw_stroke(f"M-10 120Q{x / 2} {y * 0.72} {x} {y}", LINE_COLOR, 2.5)
        + draw_group(jig, x, y, max(min(-0.6 * slope, 35), -25))
        + draw_fish("perch", perch_x, perch_y, 330, time, 16 * lift)
        + draw_captions(time, captions)
    )


def draw_float_fishing(time: float) -> str:
    surface_y = 205
    surface = format_path(
        (x, surface_y + 5 * math.sin(x / 55 + time * 1.8)) for x in range(0, WIDTH + 1, 12)
    )
    dip = interpolate_keyframes(
        time, {0: 0, 6: 0, 6.2: 12, 6.5: 0, 7: 0, 7.2: 14, 7.5: 0, 8.4: 0, 9.2: 66}
    )
    x = 330 - 40 * get_progress(time, 8.4, 10)
    float_y = surface_y + 4 * math.sin(330 / 55 + time * 1.8) + dip
    bait_y = float_y + interpolate_value(60, 125, get_progress(time, 0, 2))
    bobber = (
        draw_stroke("M0 -74V52", "#FFF7ED", 7)
        + '<ellipse rx="22" ry="36" fill="#FFF"/>'
        + '<path d="M-22 0A22 36 0 0 1 22 0Z" fill="#EF4444"/>'
    )
    worm = draw_stroke(f"M-22 22q-14 12 2 20t{6 * math.sin(time * 4):.1f} 22", "#FDA4AF", 8)
    fish_x = interpolate_keyframes(
        time, {0: 900, 3: 560, 5: 400, 6.1: 322, 6.6: 350, 7.1: 320, 7.7: 345, 8.4: 296}
    )

    captions = {
        0: "Hang the bait just above the weeds",
        4.6: "Wait while the float only bobs",
        8.2: "Lift when it slides under",
    }
    return (
        draw_gradient("sky", "#FED7AA", "#FFF7ED", "M0 0H960V220H0Z")
        + '<circle cx="840" cy="160" r="46" fill="#FDBA74"/>'
        + '<path d="M0 220V170Q130 128 290 176T610 178T960 168V220Z" fill="#86B8A0"/>'
        + draw_gradient("water", "#22B8F0", "#0E6674", f"{surface}V540H0Z")
        + draw_weeds(time, range(10, WIDTH, 23), 80, "#166534")
        + draw_bottom("#4D5B3A")
        + draw_stroke(f"M-10 130Q120 215 {x} {float_y + 40}V{bait_y}", LINE_COLOR, 2.5)
        + f'<circle cx="{x}" cy="{bait_y - 35}" r="7" fill="#334155"/>'
        + draw_group(bobber, x, float_y)
        + draw_group(draw_hook(0, 0, 90, 0.42) + worm, x, bait_y)
        + draw_fish(
            "sunfish", fish_x + x - 330, 365 + dip * get_progress(time, 8, 8.4) * 0.9, 300, time
        )
        + draw_captions(time, captions, NAVY)
    )


def draw_pike_catch(time: float) -> str:
    lift = get_progress(time, 7.6, 10)
    x = interpolate_keyframes(time, {0: 900, 4: 330, 5.2: 300, 6: 250, 7.6: 270, 10: 190})
    y = interpolate_keyframes(time, {0: 190, 4: 220, 5.2: 300, 6: 310, 10: 270})
    flash = abs(math.cos(time * 9))
    spoon = (
        f'<ellipse cx="34" rx="34" ry="{5 + 11 * flash:.1f}" fill="#FEF3C7"/>'
        + draw_stroke(f"M12 {5 * flash:.1f}L56 {-5 * flash:.1f}", "#DC2626", 3 + 5 * flash)
        + draw_hook(70, 0, scale=0.36)
    )
    strike = get_progress(time, 5.2, 5.9)
    pike_x = interpolate_value(
        interpolate_keyframes(time, {0: 560, 3: 540, 5.2: 440}), x + 26, strike
    )
    pike_y = interpolate_value(interpolate_keyframes(time, {0: 400, 3: 390, 5.2: 345}), y, strike)
    thrash = 7 * math.sin(time * 14) * strike * (1 - get_progress(time, 6.8, 8.2))

    captions = {
        0: "Run a spoon over the weed bed",
        3.8: "Pause at the edge and let it flutter",
        7.8: "Keep the line tight to the net",
    }
    return (
        draw_gradient("water", "#0F766E", "#052E2B")
        + draw_light(time)
        + draw_weeds(time, range(520, 990, 19), 290, "#14532D")
        + draw_bottom("#3F4A2E")
        + draw_stroke(f"M-10 130L{x} {y}", LINE_COLOR, 2.5)
        + draw_group(spoon, x, y, 8 * math.sin(time * 9))
        + draw_fish("pike", pike_x, pike_y, interpolate_value(470, 620, lift), time, 6 + thrash)
        + draw_weeds(time, range(590, 990, 61), 190, "#22A35A")
        + draw_label("Northern pike, 86 cm", (280, 440), (400, 325), get_progress(time, 10, 10.4))
        + draw_captions(time, captions)
    )
