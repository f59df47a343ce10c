"""Measures a photo's blur and brightness, and corrects both before the backbone sees it."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from PIL import Image, ImageOps

from creel.classifier.arrays import FloatArray
from creel.classifier.interface import QualityHint
from creel.images.decoding import reduce_image

# Blur is the sigma of a Gaussian, in pixels of the photo reduced to this longest side.
ANALYSIS_SIDE_PX = 384
MIN_ANALYSIS_SIDE_PX = 32
FINE_SIGMA_PX = 0.7
COARSE_SIGMA_PX = 2.0
MAX_BLUR_PX = 3.0
# 99% of the training photos measure below 0.7.
DEBLUR_THRESHOLD_PX = 0.9
BLURRED_HINT_THRESHOLD_PX = 1.3
WIENER_NOISE_RATIO = 0.01
WIENER_PADDING_PX = 16
# A photo is dark when 99% of its pixels have a lower luma than this, out of 255.
DARK_HINT_LUMA = 110
CONTRAST_CUTOFF_PERCENT = 0.5


@dataclass(frozen=True)
class EnhancedPhoto:
    image: Image.Image
    quality_hint: QualityHint | None


def enhance_photo(image: Image.Image) -> EnhancedPhoto:
    analysis_image = reduce_image(image, ANALYSIS_SIDE_PX)
    luma = np.asarray(analysis_image.convert("L"), np.float32)
    blur_px = estimate_blur_px(luma)
    if blur_px > DEBLUR_THRESHOLD_PX:
        image = remove_blur(analysis_image, luma, blur_px)
    image = ImageOps.autocontrast(image, CONTRAST_CUTOFF_PERCENT, preserve_tone=True)
    return EnhancedPhoto(image, choose_quality_hint(luma, blur_px))


def choose_quality_hint(luma: FloatArray, blur_px: float) -> QualityHint | None:
    if np.mean(luma < DARK_HINT_LUMA) > 0.99:
        return "dark"
    return "blurred" if blur_px > BLURRED_HINT_THRESHOLD_PX else None


def estimate_blur_px(luma: FloatArray) -> float:
    """Compares the sharpest edges after two further blurs, so contrast does not matter.

    The 4-norm of the Laplacian of an edge with blur s is proportional to s ** -1.75, and the
    variances of successive blurs add. The ratio of the two norms therefore determines s.
    """
    if min(luma.shape) < MIN_ANALYSIS_SIDE_PX:
        return 0
    norm_ratio = measure_edges(luma, FINE_SIGMA_PX) / measure_edges(luma, COARSE_SIGMA_PX)
    variance_ratio = norm_ratio ** (2 / 1.75)
    if variance_ratio <= 1:
        return 0
    variance = (COARSE_SIGMA_PX**2 - variance_ratio * FINE_SIGMA_PX**2) / (variance_ratio - 1)
    return min(math.sqrt(max(variance, 0)), MAX_BLUR_PX)


def measure_edges(luma: FloatArray, sigma_px: float) -> float:
    """The 4-norm of the Laplacian after a Gaussian blur of `sigma_px`."""
    radius = round(3 * COARSE_SIGMA_PX)
    kernel = np.exp(-0.5 * (np.arange(-radius, radius + 1, dtype=np.float32) / sigma_px) ** 2)
    kernel /= kernel.sum()
    for _ in range(2):
        windows = sliding_window_view(luma, len(kernel), axis=0)
        luma = np.einsum("ijk,k->ij", windows, kernel).T.copy()
    neighbors = luma[2:, 1:-1] + luma[:-2, 1:-1] + luma[1:-1, 2:] + luma[1:-1, :-2]
    laplacian = 4 * luma[1:-1, 1:-1] - neighbors
    return float(np.mean(np.square(np.square(laplacian))) ** 0.25) + 1e-3


def remove_blur(image: Image.Image, luma: FloatArray, blur_px: float) -> Image.Image:
    """Wiener deconvolution of the luma. JPEG keeps too little chroma detail to restore."""
    padded_luma = np.pad(luma, WIENER_PADDING_PX, mode="reflect")
    height, width = padded_luma.shape
    squared_frequencies = np.fft.fftfreq(height)[:, np.newaxis] ** 2 + np.fft.rfftfreq(width) ** 2
    response = np.exp(-2 * (np.pi * blur_px) ** 2 * squared_frequencies)
    gain = response * (1 + WIENER_NOISE_RATIO) / (response**2 + WIENER_NOISE_RATIO)
    restored_luma = np.fft.irfft2(np.fft.rfft2(padded_luma) * gain, padded_luma.shape)
    interior = slice(WIENER_PADDING_PX, -WIENER_PADDING_PX)
    correction = restored_luma[interior, interior] - luma
    pixels = np.asarray(image) + correction[..., np.newaxis]
    return Image.fromarray(pixels.round().clip(0, 255).astype(np.uint8))
