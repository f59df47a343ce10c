import gzip
from random import Random

from hypothesis import given
from hypothesis import strategies as st
from pmtiles import tile as reference

from creel.map.archive import Archive
from creel.map.directory import Directory, Entry
from creel.map.tiles import Tile
from dev.map_archives import write_archive

ROW = st.tuples(
    st.integers(1, 4),
    st.integers(0, 3),
    st.integers(1, 10**6),
    st.none() | st.integers(0, 2**40),
)
"""Gap in tile ids, run length, length, and the offset unless it follows the previous entry."""


def create_reference_entries(rows):
    entries, next_tile_id, next_offset = [], 0, 0
    for gap, run_length, length, explicit_offset in rows:
        offset = next_offset if explicit_offset is None else explicit_offset
        entries.append(reference.Entry(next_tile_id + gap, offset, length, run_length))
        next_tile_id += gap + run_length
        next_offset = offset + length
    return entries


@given(st.lists(ROW, min_size=1, max_size=12), st.integers(0, 60))
def test_lookup_equals_the_reference_reader(rows, tile_id):
    entries = create_reference_entries(rows)
    match = reference.find_tile(entries, tile_id)
    expected = match and Entry(match.offset, match.length, match.run_length == 0)

    assert Directory(reference.serialize_directory(entries)).find_entry(tile_id) == expected


def test_reads_a_tile_through_a_leaf_directory(tmp_path):
    # This many scattered tile ids exceed the root directory.
    tile_ids = sorted(Random(1).sample(range(4**15), 20_000))
    tiles = [(tile_id, gzip.compress(str(tile_id).encode())) for tile_id in tile_ids]
    archive = Archive(write_archive(tmp_path / "large.pmtiles", tiles))
    tile = Tile(*reference.tileid_to_zxy(tile_ids[-7]))

    assert archive.read_tile(tile) == str(tile_ids[-7]).encode()
