import math

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image, ImageDraw

from creel.classifier.geometry import (
    Crop,
    choose_input_size,
    fit_ellipse,
    keep_heaviest_component,
    render_crop,
)


def draw_bar(degrees):
    """A white bar through the center, whose right end points `degrees` below the horizontal."""
    image = Image.new("RGB", (200, 200))
    ImageDraw.Draw(image).rectangle((30, 90, 169, 109), fill="white")
    return image.rotate(-degrees)


@given(st.floats(1, 5000), st.floats(1, 5000), st.integers(36, 81))
def test_input_size_has_whole_cells_and_about_the_requested_area(width, height, cell_count):
    columns, rows = np.array(choose_input_size(width, height, cell_count)) / 32

    assert columns.is_integer()
    assert rows.is_integer()
    assert columns * rows == pytest.approx(cell_count, rel=0.1)


@given(st.integers(-85, 85))
def test_ellipse_follows_the_axis_of_the_mask(degrees):
    mask = np.float32(draw_bar(degrees).convert("L").reduce(8))

    assert math.degrees(fit_ellipse(mask, 200, 200).angle) == pytest.approx(degrees, abs=1)


@given(st.integers(-180, 180), st.sampled_from([(32, 4), (128, 16)]))
def test_crop_along_a_bar_contains_only_the_bar(degrees, size):
    crop = Crop(np.array([100.0, 100.0]), math.radians(degrees), width=112, height=8)

    assert np.min(render_crop(draw_bar(degrees), crop, size)) > 240


def test_only_the_heaviest_component_is_kept():
    mask = np.float32([[0.6, 0, 0, 1], [0, 0.6, 0, 0]])

    assert np.array_equal(
        keep_heaviest_component(mask), np.float32([[0.6, 0, 0, 0], [0, 0.6, 0, 0]])
    )
