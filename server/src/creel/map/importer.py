"""Validates an archive and installs it in the map directory."""

import gzip
import os
import shutil
import zlib
from pathlib import Path
from tempfile import TemporaryDirectory

from pmtiles.reader import Reader
from pmtiles.tile import Compression, MagicNumberNotFound, SpecVersionUnsupported, TileType

from creel.map.archive import ARCHIVE_FILE_NAME, Archive
from creel.map.errors import InvalidArchiveError
from creel.map.tiles import find_tile_at

REQUIRED_LAYERS = {"earth", "landuse", "places", "roads", "water"}
SCHEMA_MAJOR_VERSION = "4"
MIN_DETAIL_ZOOM = 12
"""Below this zoom the basemap has no ponds, streams or minor roads."""
PARSE_ERRORS = (MagicNumberNotFound, SpecVersionUnsupported, ValueError, IndexError)
DECOMPRESSION_ERRORS = (gzip.BadGzipFile, EOFError, zlib.error, ValueError)


def open_archive(path: Path) -> Archive:
    try:
        return Archive(path)
    except PARSE_ERRORS as error:
        raise InvalidArchiveError("It is not a PMTiles archive of version 3.") from error


def check_format(archive: Archive, file_size: int) -> None:
    header = archive.header
    if header["tile_type"] != TileType.MVT:
        raise InvalidArchiveError(f"Its tiles are {header['tile_type'].name}; expected MVT.")
    for compression in (header["internal_compression"], header["tile_compression"]):
        if compression != Compression.GZIP:
            raise InvalidArchiveError(f"Its compression is {compression.name}; expected GZIP.")
    expected_size = max(
        header["tile_data_offset"] + header["tile_data_length"],
        header["metadata_offset"] + header["metadata_length"],
        header["leaf_directory_offset"] + header["leaf_directory_length"],
    )
    if file_size < expected_size:
        raise InvalidArchiveError(f"It is truncated: {file_size:,} of {expected_size:,} bytes.")


def check_schema(archive: Archive) -> None:
    metadata = Reader(archive.read_bytes).metadata()
    version = str(metadata.get("version", ""))
    layer_names = {layer["id"] for layer in metadata.get("vector_layers", [])}
    if not layer_names >= REQUIRED_LAYERS or version.split(".")[0] != SCHEMA_MAJOR_VERSION:
        schema = f"{metadata.get('name', 'unnamed')} {version}".strip()
        raise InvalidArchiveError(
            f"Its schema is {schema}; expected Protomaps Basemap {SCHEMA_MAJOR_VERSION}."
        )
    if archive.header["max_zoom"] < MIN_DETAIL_ZOOM:
        raise InvalidArchiveError(
            f"Its highest zoom is {archive.header['max_zoom']}; expected {MIN_DETAIL_ZOOM} or more."
        )


def check_tile_data(archive: Archive) -> None:
    """Decompresses the tile at the center, which an unfinished download leaves as zeros."""
    bounds = archive.get_bounds()
    lat, lon = (bounds.south + bounds.north) / 2, (bounds.west + bounds.east) / 2
    archive.read_tile(find_tile_at(lat, lon, archive.header["max_zoom"]))


def import_archive(source_path: Path, map_directory: Path) -> Archive:
    """Replaces the installed archive atomically. Raises InvalidArchiveError before any write."""
    archive = open_archive(source_path)
    check_format(archive, source_path.stat().st_size)
    try:
        check_schema(archive)
        check_tile_data(archive)
    except DECOMPRESSION_ERRORS as error:
        raise InvalidArchiveError(f"It is corrupt: {error}") from error

    map_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix="import-", dir=map_directory) as staging_directory:
        staged_path = shutil.copyfile(source_path, Path(staging_directory) / ARCHIVE_FILE_NAME)
        with staged_path.open("rb") as staged_file:
            os.fsync(staged_file)
        staged_path.replace(map_directory / ARCHIVE_FILE_NAME)
    return archive
