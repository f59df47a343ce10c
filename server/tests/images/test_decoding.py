from contextlib import suppress
from io import BytesIO

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from creel.images.decoding import decode_photo
from creel.images.errors import PHOTO_ERRORS, InvalidPhotoError, PhotoTooLargeError

GRADIENT = Image.linear_gradient("L").resize((96, 64)).convert("RGB")


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_sideways_jpeg():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    return encode_image(GRADIENT.rotate(90, expand=True), exif=exif)


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(encode_image(GRADIENT), id="baseline JPEG"),
        pytest.param(encode_image(GRADIENT, progressive=True), id="progressive JPEG"),
        pytest.param(encode_image(GRADIENT.convert("L")), id="grayscale JPEG"),
        pytest.param(encode_image(GRADIENT.convert("CMYK")), id="CMYK JPEG"),
        pytest.param(encode_sideways_jpeg(), id="EXIF-rotated JPEG"),
        pytest.param(encode_image(GRADIENT, "WEBP"), id="WebP"),
        pytest.param(encode_image(GRADIENT.convert("L").convert("P"), "PNG"), id="palette PNG"),
        pytest.param(
            encode_image(Image.fromarray(np.uint16(GRADIENT.convert("L")) * 257), "PNG"),
            id="16-bit PNG",
        ),
    ],
)
def test_every_encoding_decodes_to_the_same_rgb_pixels(photo):
    decoded = decode_photo(photo)

    assert np.abs(np.int16(decoded) - np.int16(GRADIENT)).mean() < 2


def test_transparent_pixels_become_white():
    photo = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_photo(photo).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_large_photo_is_reduced_to_the_working_size(image_format):
    photo = encode_image(GRADIENT.resize((1600, 1200)), image_format)

    assert decode_photo(photo).size == (640, 480)


@pytest.mark.parametrize("photo", [b"", b"not an image", encode_image(GRADIENT, "GIF")])
def test_unsupported_file_is_refused(photo):
    with pytest.raises(InvalidPhotoError, match="not a JPEG, PNG or WebP"):
        decode_photo(photo)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_file_is_refused(image_format):
    photo = encode_image(Image.effect_noise((96, 64), 50), image_format)

    with pytest.raises(InvalidPhotoError):
        decode_photo(photo[: len(photo) // 2])


@pytest.mark.parametrize("side", [5001, 30000])
def test_oversized_pixel_count_is_refused_from_the_header(side):
    photo = bytearray(encode_image(GRADIENT))
    size_offset = photo.index(b"\xff\xc0") + 5
    photo[size_offset : size_offset + 4] = side.to_bytes(2) * 2

    with pytest.raises(PhotoTooLargeError):
        decode_photo(bytes(photo))


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(st.dictionaries(st.integers(2, 250), st.integers(0, 255), min_size=1, max_size=4))
def test_corrupt_header_decodes_or_gets_a_coded_error(bytes_by_offset):
    photo = bytearray(encode_sideways_jpeg())
    for offset, value in bytes_by_offset.items():
        photo[offset] = value

    with suppress(*PHOTO_ERRORS):
        assert decode_photo(bytes(photo)).mode == "RGB"
