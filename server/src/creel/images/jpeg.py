"""Removes metadata from a JPEG without decoding it, so the image loses no quality."""

import re
from io import BytesIO

from PIL import ExifTags, Image

from creel.images.errors import InvalidPhotoError

MAX_PHOTO_BYTES = 2 * 1024 * 1024
# A progressive JPEG has about 30.
MAX_SEGMENT_COUNT = 1000

START_OF_IMAGE = b"\xff\xd8"
END_OF_IMAGE = b"\xff\xd9"
# Any marker but those without a length, which occur inside scan data.
MARKER_PATTERN = re.compile(rb"\xff[^\x00\x01\xd0-\xd8\xff]")
# APP0 to APP15, and comments.
METADATA_MARKER_PATTERN = re.compile(rb"\xff[\xe0-\xef\xfe]")
# The application segments that say how to interpret the colors.
COLOR_SEGMENT_PREFIXES = (b"JFIF\0", b"ICC_PROFILE\0", b"Adobe")


def is_jpeg(photo: bytes) -> bool:
    return photo.startswith(START_OF_IMAGE)


def strip_metadata(photo: bytes) -> bytes:
    """Keeps the image data, color segments and orientation. `photo` must be a decodable JPEG."""
    parts: list[bytes] = []
    offset = len(START_OF_IMAGE)
    for _ in range(MAX_SEGMENT_COUNT):
        marker = MARKER_PATTERN.search(photo, offset)
        if marker is None:
            raise InvalidPhotoError("photo is truncated: it has no end-of-image marker")
        parts.append(photo[offset : marker.start()])
        if marker[0] == END_OF_IMAGE:
            # Phones append previews and video, with their own metadata, after this marker.
            return b"".join(
                [START_OF_IMAGE, build_orientation_segment(photo), *parts, END_OF_IMAGE]
            )
        payload_start = marker.end() + 2
        offset = marker.end() + int.from_bytes(photo[marker.end() : payload_start])
        payload = photo[payload_start:offset]
        is_metadata = METADATA_MARKER_PATTERN.match(marker[0])
        if not is_metadata or payload.startswith(COLOR_SEGMENT_PREFIXES):
            parts.append(photo[marker.start() : offset])
    raise InvalidPhotoError(f"photo has more than {MAX_SEGMENT_COUNT} JPEG segments")


def build_orientation_segment(photo: bytes) -> bytes:
    """An EXIF segment with only the orientation of `photo`, or nothing if it is upright."""
    orientation = Image.open(BytesIO(photo)).getexif().get(ExifTags.Base.Orientation, 1)
    if orientation not in range(2, 9):
        return b""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = int(orientation)
    payload = exif.tobytes()
    return b"\xff\xe1" + (len(payload) + 2).to_bytes(2) + payload
