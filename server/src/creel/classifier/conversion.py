"""Converts the TensorFlow.js graph of the backbone (NHWC) to ONNX (NCHW)."""

import json
import math
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import TensorProto, helper, numpy_helper

from creel.classifier.backbone import IMAGENET_FISH_CLASSES, INPUT_NAME

OPSET_VERSION = 17
IR_VERSION = 9
PREFIX = "StatefulPartitionedCall/efficientnetv2-b3/"
HEAD_NODE = f"{PREFIX}head/mul"
LOGITS_NODE = f"{PREFIX}head_1/dense/BiasAdd"
CLASSIFIER_KERNEL = f"{PREFIX}head_1/dense/MatMul/ReadVariableOp"
FEATURE_MAP_NODES = {
    "block_12": f"{PREFIX}blocks_12/Add",
    "block_19": f"{PREFIX}blocks_19/Add",
    "block_20_expanded": f"{PREFIX}blocks_20/mul",
    "block_22_depthwise": f"{PREFIX}blocks_22/mul_1",
    "block_26_depthwise": f"{PREFIX}blocks_26/mul_1",
    "head": HEAD_NODE,
    "fish_evidence": "fish_evidence_nchw",
}
ELEMENTWISE_OPERATORS = {"Sigmoid": "Sigmoid", "Mul": "Mul", "AddV2": "Add"}

Tensors = dict[str, NDArray[Any]]


def convert_backbone(files: dict[str, bytes], output_path: Path) -> None:
    """`files` maps the names of model.json and its shards to their contents."""
    model = json.loads(files["model.json"])
    tensors = read_tensors(model["weightsManifest"][0], files)
    nodes = [
        converted_node
        for node in model["modelTopology"]["node"]
        for converted_node in convert_node(node, tensors)
    ]

    # The ImageNet fish classes' mean weights, applied to each cell: a class activation map.
    fish_kernel = tensors[CLASSIFIER_KERNEL][:, IMAGENET_FISH_CLASSES].mean(axis=1)
    tensors["fish_kernel"] = fish_kernel.reshape(1, -1, 1, 1)
    nodes.append(helper.make_node("Conv", [HEAD_NODE, "fish_kernel"], ["fish_evidence_nchw"]))
    nodes.append(helper.make_node("Identity", [LOGITS_NODE], ["logits"]))
    for output_name, node_name in FEATURE_MAP_NODES.items():
        nodes.append(helper.make_node("Transpose", [node_name], [output_name], perm=[0, 2, 3, 1]))

    used_names = {name for node in nodes for name in node.input}
    graph = helper.make_graph(
        nodes,
        "efficientnetv2-b3",
        [helper.make_tensor_value_info(INPUT_NAME, TensorProto.FLOAT, [1, 3, "height", "width"])],
        [
            helper.make_tensor_value_info(name, TensorProto.FLOAT, None)
            for name in ("logits", *FEATURE_MAP_NODES)
        ],
        [numpy_helper.from_array(tensors[name], name) for name in tensors if name in used_names],
    )
    opset = helper.make_opsetid("", OPSET_VERSION)
    onnx_model = helper.make_model(graph, opset_imports=[opset], ir_version=IR_VERSION)
    onnx.save(onnx_model, output_path, format="protobuf")


def read_tensors(manifest: dict[str, Any], files: dict[str, bytes]) -> Tensors:
    data = b"".join(files[name] for name in manifest["paths"])
    tensors: Tensors = {}
    offset = 0
    for entry in manifest["weights"]:
        dtype = np.dtype(entry["dtype"]).newbyteorder("<")
        values = np.frombuffer(data, dtype, math.prod(entry["shape"]), offset)
        tensors[entry["name"]] = values.reshape(entry["shape"])
        offset += values.nbytes
    return tensors


def convert_node(node: dict[str, Any], tensors: Tensors) -> list[onnx.NodeProto]:
    name, inputs = node["name"], node.get("input", [])
    match node["op"]:
        case "Const" | "Identity":
            return []
        case "Placeholder":
            return [helper.make_node("Identity", [INPUT_NAME], [name])]
        case "_FusedConv2D" | "FusedDepthwiseConv2dNative":
            return [convert_convolution(node, tensors)]
        case "Mean":
            return [helper.make_node("GlobalAveragePool", inputs[:1], [name])]
        case "_FusedMatMul":
            return [
                helper.make_node("Flatten", inputs[:1], [f"{name}/flat"]),
                helper.make_node("Gemm", [f"{name}/flat", *inputs[1:]], [name]),
            ]
        case operator:
            return [helper.make_node(ELEMENTWISE_OPERATORS[operator], inputs, [name])]


def convert_convolution(node: dict[str, Any], tensors: Tensors) -> onnx.NodeProto:
    """Also replaces the node's kernel in `tensors` with one in ONNX's axis order."""
    kernel_name = node["input"][1]
    is_depthwise = node["op"] == "FusedDepthwiseConv2dNative"
    kernel = tensors[kernel_name].transpose((2, 3, 0, 1) if is_depthwise else (3, 2, 0, 1))
    tensors[kernel_name] = kernel
    stride = int(node["attr"]["strides"]["list"]["i"][1])
    # TensorFlow's SAME padding for an input side that the stride divides.
    padding = max(kernel.shape[2] - stride, 0)
    before, after = padding // 2, padding - padding // 2
    return helper.make_node(
        "Conv",
        node["input"],
        [node["name"]],
        strides=[stride, stride],
        pads=[before, before, after, after],
        group=len(kernel) if is_depthwise else 1,
    )
