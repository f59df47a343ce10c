"""Writes PMTiles archives for tests and benchmarks."""

from collections.abc import Iterable
from pathlib import Path
from typing import Any

from pmtiles.reader import Reader
from pmtiles.writer import write

from creel.map.archive import Archive
from dev.sample_map import SAMPLE_ARCHIVE_PATH


def write_archive(
    path: Path,
    compressed_tiles: Iterable[tuple[int, bytes]],
    header_overrides: dict[str, Any] | None = None,
    metadata_overrides: dict[str, Any] | None = None,
) -> Path:
    """`compressed_tiles` holds (tile id, gzip data). Header and metadata are the sample's."""
    sample = Reader(Archive(SAMPLE_ARCHIVE_PATH).read_bytes)
    with write(path) as writer:
        for tile_id, data in compressed_tiles:
            writer.write_tile(tile_id, data)
        writer.finalize(
            sample.header() | (header_overrides or {}),
            sample.metadata() | (metadata_overrides or {}),
        )
    return path
