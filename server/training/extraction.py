"""Runs the serving code's feature extraction over many photos, with a cache on disk."""

import hashlib
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar
from uuid import uuid4

import numpy as np
from PIL import Image
from rich.console import Console
from rich.progress import track

from creel.classifier.arrays import FloatArray
from creel.classifier.enhancement import enhance_photo
from creel.classifier.features import FishLocator, PhotoFeatures, extract_features
from creel.images.decoding import decode_photo
from training.distortions import Distortion, keep_image
from training.manifest import Photo, encode_upload, open_photo

Result = TypeVar("Result")
Arrays = dict[str, FloatArray]


@dataclass(frozen=True)
class PhotoMapper:
    """onnxruntime and Pillow release the GIL, so threads use that many cores."""

    thread_count: int

    def map_photos(
        self, function: Callable[[Photo], Result], photos: Sequence[Photo], description: str
    ) -> list[Result]:
        with ThreadPoolExecutor(self.thread_count) as executor:
            results = executor.map(function, photos)
            return list(track(results, description, len(photos), console=Console(stderr=True)))


@dataclass(frozen=True)
class ArrayCache:
    """Entries are keyed by their inputs. Delete `directory` after a change to the feature code."""

    directory: Path

    def get_or_compute(self, inputs: Sequence[bytes], compute: Callable[[], Arrays]) -> Arrays:
        path = self.directory / f"{hashlib.sha256(b''.join(inputs)).hexdigest()}.npz"
        if not path.exists():
            self.directory.mkdir(parents=True, exist_ok=True)
            temporary_path = self.directory / f"{uuid4()}.partial.npz"
            np.savez(temporary_path, allow_pickle=False, **compute())
            temporary_path.replace(path)
        with np.load(path) as arrays:
            return dict(arrays)


def load_image(photo: Photo, distort: Distortion = keep_image) -> Image.Image:
    """The image that the server's feature extraction gets when the app uploads `photo`."""
    return enhance_photo(decode_photo(encode_upload(distort(open_photo(photo))))).image


@dataclass(frozen=True)
class CachedExtractor:
    locator: FishLocator
    upright_probe: FloatArray
    cache: ArrayCache

    def get_features(self, photo: Photo, distort: Distortion = keep_image) -> PhotoFeatures:
        def compute_arrays() -> Arrays:
            image = load_image(photo, distort)
            *_, all_view_features = extract_features(image, self.locator, self.upright_probe)
            return vars(all_view_features)

        inputs = [
            self.locator.mask_probe.tobytes(),
            self.upright_probe.tobytes(),
            distort.__name__.encode(),
            photo.path.read_bytes(),
        ]
        return PhotoFeatures(**self.cache.get_or_compute(inputs, compute_arrays))
