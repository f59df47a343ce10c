"""Runs the frozen EfficientNetV2-B3 backbone."""

from pathlib import Path

import numpy as np
import onnxruntime
from PIL import Image

from creel.classifier.arrays import FloatArray

# The suffix changes with the graph's outputs, so that a file of an older release is not loaded.
BACKBONE_FILE_NAME = "efficientnetv2-b3.v1.onnx"
INPUT_NAME = "image"
# The side of the input area that one cell of the last feature map covers.
CELL_SIDE_PX = 32
IMAGENET_FISH_CLASSES = [*range(0, 7), *range(389, 398)]

# Output name to array: "logits" has 1,000 values, and the rest are (rows, columns, channels).
Activations = dict[str, FloatArray]


class Backbone:
    """Thread-safe. A call computes on its caller's thread alone."""

    def __init__(self, path: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        # A memory pattern is cached for each input size, and the sizes vary with the photo.
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(
            path, options, providers=["CPUExecutionProvider"]
        )
        self._output_names = [output.name for output in self._session.get_outputs()]

    def compute_activations(self, image: Image.Image) -> Activations:
        """`image` is RGB, and its sides are multiples of CELL_SIDE_PX."""
        pixels = np.asarray(image, np.float32).transpose(2, 0, 1)[np.newaxis] / 127.5 - 1
        outputs = self._session.run(None, {INPUT_NAME: pixels})
        return {name: batch[0] for name, batch in zip(self._output_names, outputs, strict=True)}
