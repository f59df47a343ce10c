"""Ellipses fitted to masks, and rotated crops. Coordinates are pixels, with y downwards."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from creel.classifier.arrays import FloatArray
from creel.classifier.backbone import CELL_SIDE_PX

MAX_INPUT_ASPECT_RATIO = 2.7
# Zero after the backbone's input scaling, like the padding of its convolutions.
FILL_COLOR = (128, 128, 128)

Point = NDArray[np.float64]
Size = tuple[int, int]


@dataclass(frozen=True)
class Ellipse:
    """`angle` is the major axis' direction in radians; the radii are standard deviations."""

    center: Point
    angle: float
    major_radius: float
    minor_radius: float


@dataclass(frozen=True)
class Crop:
    """A rectangle whose width runs along `angle`."""

    center: Point
    angle: float
    width: float
    height: float

    def convert_to_image_point(self, crop_point: Point) -> Point:
        """`crop_point` is measured from the crop's top left corner, in the image's pixels."""
        offset = crop_point - (self.width / 2, self.height / 2)
        return self.center + create_rotation_matrix(self.angle) @ offset


def create_rotation_matrix(angle: float) -> NDArray[np.float64]:
    return np.array([[math.cos(angle), -math.sin(angle)], [math.sin(angle), math.cos(angle)]])


def choose_input_size(width: float, height: float, cell_count: int) -> Size:
    """The backbone input of about `cell_count` cells whose shape is nearest to `width`:`height`."""
    aspect_ratio = min(max(width / height, height / width), MAX_INPUT_ASPECT_RATIO)
    short_cell_count = round(math.sqrt(cell_count / aspect_ratio))
    short_side = CELL_SIDE_PX * short_cell_count
    long_side = CELL_SIDE_PX * round(cell_count / short_cell_count)
    return (long_side, short_side) if width >= height else (short_side, long_side)


def fit_ellipse(mask: FloatArray, width: float, height: float) -> Ellipse:
    """The moments of `mask` stretched to `width` by `height`. The angle is within ±90°."""
    cell_size = np.array([width / mask.shape[1], height / mask.shape[0]])
    rows, columns = np.indices(mask.shape).reshape(2, -1)
    points = (np.column_stack([columns, rows]) + 0.5) * cell_size
    center = np.average(points, axis=0, weights=mask.ravel())
    variance_within_cell = np.diag(cell_size**2 / 12)
    covariance = np.cov(points.T, aweights=mask.ravel(), bias=True) + variance_within_cell
    minor_radius, major_radius = np.sqrt(np.linalg.eigvalsh(covariance))
    angle = math.atan2(2 * covariance[0, 1], covariance[0, 0] - covariance[1, 1]) / 2
    return Ellipse(center, angle, float(major_radius), float(minor_radius))


def render_crop(image: Image.Image, crop: Crop, size: Size) -> Image.Image:
    step = np.array([crop.width, crop.height]) / size
    # An affine transform does not filter, so the image is first reduced to the output's scale.
    reduced_size = np.ceil(np.array(image.size) / max(1, step.min())).astype(int)
    reduced_image = image.resize(tuple(reduced_size), Image.Resampling.BICUBIC)
    matrix = np.column_stack(
        [create_rotation_matrix(crop.angle) * step, crop.convert_to_image_point(np.zeros(2))]
    )
    matrix *= (reduced_size / image.size)[:, np.newaxis]
    return reduced_image.transform(
        size,
        Image.Transform.AFFINE,
        matrix.ravel().tolist(),
        Image.Resampling.BICUBIC,
        fillcolor=FILL_COLOR,
    )


def resize_map(values: FloatArray, shape: tuple[int, ...]) -> FloatArray:
    """Bilinear interpolation to the rows and columns of `shape`."""
    resized = Image.fromarray(values).resize((shape[1], shape[0]), Image.Resampling.BILINEAR)
    return np.asarray(resized)


def dilate_rows(labels: NDArray[np.intp]) -> NDArray[np.intp]:
    """The maximum of each cell and the cells above and below it."""
    dilated = labels.copy()
    dilated[1:] = np.maximum(dilated[1:], labels[:-1])
    dilated[:-1] = np.maximum(dilated[:-1], labels[1:])
    return dilated


def keep_heaviest_component(mask: FloatArray) -> FloatArray:
    """Zeroes all but the 8-connected component of positive cells that has the largest sum."""
    is_set = mask > 0
    labels = np.arange(1, mask.size + 1).reshape(mask.shape) * is_set
    while True:
        merged_labels = dilate_rows(dilate_rows(labels).T).T * is_set
        if np.array_equal(merged_labels, labels):
            break
        labels = merged_labels
    heaviest_label = np.bincount(labels.ravel(), weights=mask.ravel()).argmax()
    return np.where(labels == heaviest_label, mask, 0)
