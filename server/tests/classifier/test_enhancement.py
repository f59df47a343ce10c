import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter

from creel.classifier.enhancement import enhance_photo, estimate_blur_px


@pytest.fixture
def scene():
    random = np.random.default_rng(0)
    image = Image.new("RGB", (384, 288), "black")
    for x, y, radius, luma in random.integers((0, 0, 8, 0), (384, 288, 40, 256), (40, 4)).tolist():
        ImageDraw.Draw(image).circle((x, y), radius, fill=(luma, luma, luma))
    return image


def measure_error(image, expected_image):
    return np.abs(np.int16(image) - np.int16(expected_image)).mean()


@pytest.mark.parametrize("sigma_px", [1, 1.5, 2])
def test_blur_estimate_is_near_the_applied_sigma(scene, sigma_px):
    luma = np.float32(scene.filter(ImageFilter.GaussianBlur(sigma_px)).convert("L"))

    assert estimate_blur_px(luma) == pytest.approx(sigma_px, abs=0.3)


def test_sharp_bright_photo_gets_no_hint(scene):
    assert enhance_photo(scene).quality_hint is None


@pytest.mark.parametrize("sigma_px", [2, 6])
def test_blurred_photo_gets_the_blurred_hint(scene, sigma_px):
    blurred_scene = scene.filter(ImageFilter.GaussianBlur(sigma_px))

    assert enhance_photo(blurred_scene).quality_hint == "blurred"


def test_dark_photo_gets_the_dark_hint(scene):
    assert enhance_photo(ImageEnhance.Brightness(scene).enhance(0.4)).quality_hint == "dark"


def test_dark_photo_is_restored_to_full_brightness(scene):
    dark_scene = ImageEnhance.Brightness(scene).enhance(0.4)

    assert measure_error(enhance_photo(dark_scene).image, enhance_photo(scene).image) < 2


def test_deblurring_brings_a_photo_closer_to_the_sharp_one(scene):
    sharp_scene = enhance_photo(scene).image
    blurred_scene = sharp_scene.filter(ImageFilter.GaussianBlur(2))

    restored_scene = enhance_photo(blurred_scene).image

    assert measure_error(restored_scene, sharp_scene) < measure_error(blurred_scene, sharp_scene)
