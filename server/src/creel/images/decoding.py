"""Decodes an uploaded photo into an RGB image of bounded size."""

import struct
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from PIL.JpegImagePlugin import JpegImageFile

from creel.images.errors import InvalidPhotoError, PhotoTooLargeError

FORMATS = ("JPEG", "PNG", "WEBP")
# Half of the app's 1280 px, so libjpeg decodes an upload at this size directly.
WORKING_SIDE_PX = 640
MAX_JPEG_PIXEL_COUNT = 25_000_000
# PNG and WebP cannot be decoded at a reduced size, so a pixel costs more memory.
MAX_OTHER_PIXEL_COUNT = 13_000_000
# Pillow raises all of these for corrupt pixel data or EXIF blocks.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, TypeError, LookupError, struct.error)


def decode_photo(photo: bytes) -> Image.Image:
    """Returns an RGB image with EXIF rotation applied and no side above WORKING_SIDE_PX."""
    try:
        image = Image.open(BytesIO(photo), formats=FORMATS)
        check_pixel_count(image)
        image.draft("RGB", compute_reduced_size(image, WORKING_SIDE_PX))
        ImageOps.exif_transpose(image, in_place=True)
        rgb_image = convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(f"photo has more than {MAX_JPEG_PIXEL_COUNT} pixels") from error
    except UnidentifiedImageError as error:
        raise InvalidPhotoError("photo is not a JPEG, PNG or WebP image") from error
    except DECODING_ERRORS as error:
        raise InvalidPhotoError(f"photo is truncated or corrupt: {error}") from error
    return reduce_image(rgb_image, WORKING_SIDE_PX)


def compute_reduced_size(image: Image.Image, max_side_px: int) -> tuple[int, int]:
    """Unlike Image.thumbnail, never rounds the short side of a thin strip to zero."""
    scale = min(1, max_side_px / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def reduce_image(image: Image.Image, max_side_px: int) -> Image.Image:
    return image.resize(compute_reduced_size(image, max_side_px), reducing_gap=2)


def check_pixel_count(image: Image.Image) -> None:
    limit = MAX_JPEG_PIXEL_COUNT if isinstance(image, JpegImageFile) else MAX_OTHER_PIXEL_COUNT
    if image.width * image.height > limit:
        raise PhotoTooLargeError(
            f"photo has {image.width} x {image.height} pixels; "
            f"the limit for {image.format} is {limit} pixels"
        )


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit values to 255 instead of scaling them.
        return image.point(lambda value: value / 257).convert("RGB")
    if image.has_transparency_data:
        rgba_image = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(rgba_image, mask=rgba_image)
        return background
    return image.convert("RGB")
