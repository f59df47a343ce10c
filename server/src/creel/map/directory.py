"""A PMTiles directory as arrays.

A directory of the planet has tens of thousands of entries. `pmtiles.tile.deserialize_directory`
creates an object for each, which takes longer than drawing a tile.
"""

import gzip
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray


class Entry(NamedTuple):
    offset: int
    length: int
    is_leaf_directory: bool


def decode_varints(data: bytes) -> NDArray[np.int64]:
    """Each byte holds 7 bits, lowest first, and has its high bit set unless it ends a value."""
    octets = np.frombuffer(data, np.uint8)
    ends = np.flatnonzero(octets < 0x80) + 1
    byte_counts = np.diff(ends, prepend=0)
    starts = ends - byte_counts
    byte_indexes = np.arange(len(octets)) - np.repeat(starts, byte_counts)
    return np.add.reduceat((octets & 0x7F).astype(np.int64) << (7 * byte_indexes), starts)


class Directory:
    def __init__(self, compressed_data: bytes) -> None:
        # The entry count is followed by four columns.
        columns = decode_varints(gzip.decompress(compressed_data))[1:].reshape(4, -1)
        tile_id_deltas, self.run_lengths, self.lengths, self.encoded_offsets = columns
        self.tile_ids = np.cumsum(tile_id_deltas)

    def get_offset(self, index: int) -> int:
        """An offset is stored plus 1, or as 0 if the entry directly follows the previous one."""
        base_index = np.flatnonzero(self.encoded_offsets[: index + 1])[-1]
        return int(self.encoded_offsets[base_index] - 1 + self.lengths[base_index:index].sum())

    def find_entry(self, tile_id: int) -> Entry | None:
        """The entry of the tile, or of the leaf directory that may hold it."""
        index = int(np.searchsorted(self.tile_ids, tile_id, side="right")) - 1
        if index < 0:
            return None
        run_length = int(self.run_lengths[index])
        is_leaf_directory = run_length == 0
        if not is_leaf_directory and tile_id >= self.tile_ids[index] + run_length:
            return None
        return Entry(self.get_offset(index), int(self.lengths[index]), is_leaf_directory)
