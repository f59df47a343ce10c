from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from creel.images.errors import PHOTO_ERRORS, InvalidPhotoError
from creel.images.jpeg import strip_metadata
from creel.media.service import sanitize_photo
from dev.records import create_photo


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    return exif


def decode_upright(photo):
    return ImageOps.exif_transpose(Image.open(BytesIO(photo))).tobytes()


@pytest.mark.parametrize(
    "options", [{"exif": build_exif()}, {"comment": "private"}, {"xmp": b"private"}], ids=list
)
def test_metadata_is_removed(options):
    assert b"private" not in strip_metadata(create_photo(**options))


def test_data_after_the_image_is_removed():
    photo = create_photo()

    assert strip_metadata(photo + create_photo(exif=build_exif())) == photo


@given(
    mode=st.sampled_from(["RGB", "L", "CMYK"]),
    progressive=st.booleans(),
    restart_marker_blocks=st.integers(0, 3),
    orientation=st.integers(1, 8),
)
def test_decoded_pixels_are_unchanged(mode, orientation, **options):
    output = BytesIO()
    image = Image.open(BytesIO(create_photo())).convert(mode)
    image.save(output, "JPEG", exif=build_exif(orientation), **options)

    assert decode_upright(strip_metadata(output.getvalue())) == decode_upright(output.getvalue())


def test_excessive_segment_count_is_refused():
    photo = create_photo()

    with pytest.raises(InvalidPhotoError, match="segments"):
        strip_metadata(photo[:2] + b"\xff\xfe\x00\x02" * 1000 + photo[2:])


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(st.dictionaries(st.integers(2, 800), st.integers(0, 255), max_size=4))
def test_corrupt_photo_is_refused_or_stays_decodable(bytes_by_offset):
    photo = bytearray(create_photo(exif=build_exif(6)))
    for offset, value in bytes_by_offset.items():
        photo[offset] = value

    with suppress(*PHOTO_ERRORS):
        assert Image.open(BytesIO(sanitize_photo(bytes(photo)))).format == "JPEG"
