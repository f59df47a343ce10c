"""Turns a photo into features: locates the fish, lays it level, and pools several views of it."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

import numpy as np
from PIL import Image, ImageOps

from creel.classifier.arrays import FloatArray, apply_probe, compute_softmax
from creel.classifier.backbone import IMAGENET_FISH_CLASSES, Activations, Backbone
from creel.classifier.geometry import Crop, Ellipse, choose_input_size, fit_ellipse, render_crop
from creel.classifier.segmentation import estimate_mask, pool_feature_map

# Input areas in cells; a 288 px square has 81.
SCENE_CELL_COUNT = 64
LOOSE_CELL_COUNT = 60
TIGHT_CELL_COUNT = 48
SQUARE_SIZE = (224, 224)
POOLED_OUTPUTS = ("block_20_expanded", "block_22_depthwise", "block_26_depthwise", "head")
HEAD_CHANNEL_COUNT = 1536
# The scene and the loose crop.
FIRST_VIEW_COUNT = 2


@dataclass(frozen=True)
class View:
    """One pass of the backbone."""

    activations: Activations
    mask: FloatArray

    def pool_features(self) -> FloatArray:
        pairs = [pool_feature_map(self.activations[name], self.mask) for name in POOLED_OUTPUTS]
        return np.concatenate([statistic for pair in pairs for statistic in pair])

    def pool_upright_features(self) -> FloatArray:
        """The upright probe's input. The last layers are nearly invariant to a half turn."""
        mean, _ = pool_feature_map(self.activations["block_22_depthwise"], self.mask)
        return mean

    def compute_fish_log_probability(self) -> float:
        probabilities = compute_softmax(self.activations["logits"])
        return math.log(probabilities[IMAGENET_FISH_CLASSES].sum() + 1e-9)


@dataclass(frozen=True)
class PhotoFeatures:
    """Both arrays have one row for each view."""

    pooled_features: FloatArray
    fish_log_probabilities: FloatArray

    def append_views(self, other: "PhotoFeatures") -> "PhotoFeatures":
        return PhotoFeatures(
            np.concatenate([self.pooled_features, other.pooled_features]),
            np.concatenate([self.fish_log_probabilities, other.fish_log_probabilities]),
        )

    def get_first_views(self) -> "PhotoFeatures":
        return PhotoFeatures(
            self.pooled_features[:FIRST_VIEW_COUNT], self.fish_log_probabilities[:FIRST_VIEW_COUNT]
        )

    def get_species_features(self) -> FloatArray:
        """The views' mean. The signed square root keeps a few large channels from dominating."""
        roots = np.sign(self.pooled_features) * np.sqrt(np.abs(self.pooled_features))
        return np.asarray(roots.mean(axis=0))

    def get_scene_embedding(self) -> FloatArray:
        """The first view's mean of the last pooled output, which its deviation follows."""
        return self.pooled_features[0, -2 * HEAD_CHANNEL_COUNT : -HEAD_CHANNEL_COUNT]

    def get_detection_features(self) -> FloatArray:
        """From the first views alone, so that a photo without a fish needs no more."""
        log_probabilities = self.fish_log_probabilities[:FIRST_VIEW_COUNT]
        return np.concatenate([log_probabilities, self.get_scene_embedding()])


@dataclass(frozen=True)
class FishLocator:
    backbone: Backbone
    mask_probe: FloatArray

    def compute_view(self, backbone_input: Image.Image) -> View:
        activations = self.backbone.compute_activations(backbone_input)
        return View(activations, estimate_mask(activations, self.mask_probe))

    def locate_fish(self, image: Image.Image) -> tuple[View, Crop]:
        """The view of the whole photo, and a loose crop along the fish, which may be belly up."""
        scene_view = self.compute_view(render_scene(image))
        fish = fit_ellipse(scene_view.mask, *image.size)
        return scene_view, frame_fish(fish, length_in_radii=4.8, max_aspect_ratio=2.6)


def render_scene(image: Image.Image) -> Image.Image:
    return image.resize(choose_input_size(*image.size, SCENE_CELL_COUNT), Image.Resampling.BICUBIC)


def render_fish(image: Image.Image, crop: Crop, cell_count: int) -> Image.Image:
    return render_crop(image, crop, choose_input_size(crop.width, crop.height, cell_count))


def frame_fish(fish: Ellipse, length_in_radii: float, max_aspect_ratio: float) -> Crop:
    """A filled ellipse is 4 radii long; the excess leaves room for the fins."""
    width = length_in_radii * fish.major_radius
    height = max(length_in_radii * fish.minor_radius, width / max_aspect_ratio)
    return Crop(fish.center, fish.angle, width, height)


def refine_pose(view: View, crop: Crop, upright_probe: FloatArray) -> Ellipse:
    """The fish in the `view` of `crop`, in the photo's coordinates, with its back upwards."""
    fish = fit_ellipse(view.mask, crop.width, crop.height)
    is_belly_up = apply_probe(upright_probe, view.pool_upright_features()) < 0
    angle = crop.angle + fish.angle + (math.pi if is_belly_up else 0)
    return replace(fish, center=crop.convert_to_image_point(fish.center), angle=angle)


def pool_views(views: Sequence[View]) -> PhotoFeatures:
    return PhotoFeatures(
        np.stack([view.pool_features() for view in views]),
        np.array([view.compute_fish_log_probability() for view in views], np.float32),
    )


def extract_features(
    image: Image.Image, locator: FishLocator, upright_probe: FloatArray
) -> Iterator[PhotoFeatures]:
    """Yields the features of the first two views and then, if asked again, those of all four."""
    scene_view, loose_crop = locator.locate_fish(image)
    loose_view = locator.compute_view(render_fish(image, loose_crop, LOOSE_CELL_COUNT))
    fish = refine_pose(loose_view, loose_crop, upright_probe)

    # For a fish held by the lip, or a rotated photo, the scene is recomputed with the fish level.
    quarter_turn_count = round(fish.angle / (math.pi / 2)) % 4
    if quarter_turn_count:
        rotated_image = image.rotate(90 * quarter_turn_count, expand=True)
        scene_view = locator.compute_view(render_scene(rotated_image))
    first_features = pool_views([scene_view, loose_view])
    yield first_features

    tight_crop = frame_fish(fish, length_in_radii=4.6, max_aspect_ratio=2.6)
    mirrored_input = ImageOps.mirror(render_fish(image, tight_crop, TIGHT_CELL_COUNT))
    # Stretching the fish to a square magnifies the markings across its flank.
    square_crop = frame_fish(fish, length_in_radii=4.3, max_aspect_ratio=2.9)
    square_input = render_crop(image, square_crop, SQUARE_SIZE)
    detail_views = [locator.compute_view(mirrored_input), locator.compute_view(square_input)]
    yield first_features.append_views(pool_views(detail_views))
