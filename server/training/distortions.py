"""Defects of real photos, for the stress tests and for augmentation."""

from collections.abc import Callable

from PIL import Image, ImageEnhance, ImageFilter

Distortion = Callable[[Image.Image], Image.Image]


def keep_image(image: Image.Image) -> Image.Image:
    return image


def turn_image(image: Image.Image) -> Image.Image:
    return image.transpose(Image.Transpose.ROTATE_90)


def darken_image(image: Image.Image) -> Image.Image:
    return ImageEnhance.Brightness(image).enhance(0.4)


def blur_image(image: Image.Image) -> Image.Image:
    return image.filter(ImageFilter.GaussianBlur(0.005 * max(image.size)))
