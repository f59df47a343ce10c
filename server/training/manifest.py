"""Reads a photo manifest, and prepares its photos as the app does before an upload."""

import csv
import hashlib
import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Sequence
from io import BytesIO
from pathlib import Path
from typing import Any, Literal

from PIL import Image, ImageOps
from pydantic import BaseModel, Field, ValidationError

from creel.classifier.interface import Position
from creel.images.decoding import convert_to_rgb, reduce_image

UPLOAD_SIDE_PX = 1280
UPLOAD_JPEG_QUALITY = 80


class TrainingDataError(Exception):
    """The manifest or one of its photos cannot be used; the message names the cause."""


def create_slug(name: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    return "-".join(re.findall("[a-z]+", ascii_name.lower()))


class Photo(BaseModel, frozen=True):
    """One row of a manifest. Only `path` is required; no `scientific_name` means no fish."""

    path: Path
    scientific_name: str = ""
    split: Literal["train", "validation"] = "train"
    subset: Literal["angler", "world", "no_fish"] = "angler"
    source: str = "unknown"
    image_type: Literal["photo", "illustration"] = "photo"
    latitude: float | None = Field(None, ge=-90, le=90)
    longitude: float | None = Field(None, ge=-180, le=180)
    license: str = ""

    @property
    def species_id(self) -> str:
        """Empty for a photo without a fish."""
        return create_slug(self.scientific_name)

    @property
    def position(self) -> Position | None:
        if self.latitude is None or self.longitude is None:
            return None
        return Position(self.latitude, self.longitude)


def read_manifest(path: Path) -> list[Photo]:
    """Photo paths are relative to the manifest's directory."""
    with path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file)
        if not {"path", "scientific_name"} <= set(reader.fieldnames or []):
            raise TrainingDataError(f"{path} needs the columns path and scientific_name")
        return [parse_row(row, path, reader.line_num) for row in reader]


def parse_row(row: dict[str, Any], manifest_path: Path, line_number: int) -> Photo:
    values = {name: value.strip() for name, value in row.items() if name and value}
    location = f"{manifest_path}, line {line_number}"
    try:
        photo = Photo.model_validate({name: value for name, value in values.items() if value})
    except ValidationError as error:
        problem = error.errors()[0]
        raise TrainingDataError(f"{location}: {problem['loc'][0]}: {problem['msg']}") from error
    photo_path = manifest_path.parent / photo.path
    if not photo_path.is_file():
        raise TrainingDataError(f"{location}: {photo_path} does not exist")
    return photo.model_copy(update={"path": photo_path})


def sample_photos(photos: Iterable[Photo], count: int) -> list[Photo]:
    """A pseudo-random sample that does not depend on the order or location of the manifest."""
    return sorted(photos, key=lambda photo: hashlib.sha256(photo.path.name.encode()).digest())[
        :count
    ]


def sample_subsets(photos: Sequence[Photo], counts_by_subset: dict[str, int]) -> list[Photo]:
    """Fish from the train split alone, so that adding the validation split changes no sample."""
    fish_photos = [photo for photo in photos if photo.species_id and photo.split == "train"]
    return [
        photo
        for subset, count in counts_by_subset.items()
        for photo in sample_photos((fish for fish in fish_photos if fish.subset == subset), count)
    ]


def limit_group_size(photos: Sequence[Photo], max_size: int) -> list[Photo]:
    """At most `max_size` photos of each species from each source."""
    groups = defaultdict(list)
    for photo in photos:
        groups[photo.species_id, photo.source].append(photo)
    return [photo for group in groups.values() for photo in sample_photos(group, max_size)]


def compute_digest(photo: Photo) -> int:
    return int.from_bytes(hashlib.sha256(photo.path.read_bytes()).digest()[:8])


def open_photo(photo: Photo) -> Image.Image:
    try:
        with Image.open(photo.path) as file_image:
            image = convert_to_rgb(ImageOps.exif_transpose(file_image))
    except OSError as error:
        raise TrainingDataError(f"cannot decode {photo.path}: {error}") from error
    return reduce_image(image, UPLOAD_SIDE_PX)


def encode_upload(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=UPLOAD_JPEG_QUALITY)
    return buffer.getvalue()
