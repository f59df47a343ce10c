import pytest
from pmtiles.tile import Compression, TileType
from typer.testing import CliRunner

from creel.map.archive import ARCHIVE_FILE_NAME, Archive
from creel.map.commands import commands
from creel.map.tiles import Tile
from dev.sample_map import SAMPLE_ARCHIVE_PATH

EMPTY_TILES = {Tile(15, 0, 0): {}}


@pytest.fixture
def map_directory(tmp_path):
    return tmp_path / "map"


@pytest.fixture
def run_import(map_directory):
    return lambda path: CliRunner().invoke(
        commands, [str(path)], env={"MAP_DIRECTORY": str(map_directory)}
    )


def test_installs_the_archive(run_import, map_directory):
    run_import(SAMPLE_ARCHIVE_PATH)

    assert [path.read_bytes() for path in map_directory.iterdir()] == [
        SAMPLE_ARCHIVE_PATH.read_bytes()
    ]


def test_prints_the_covered_area(run_import):
    output = run_import(SAMPLE_ARCHIVE_PATH).output

    assert "latitude -31.961 to -31.878, longitude 115.763 to 115.851" in output


def test_reimports_the_installed_file_without_loss(run_import, map_directory):
    run_import(SAMPLE_ARCHIVE_PATH)

    run_import(map_directory / ARCHIVE_FILE_NAME)

    assert (map_directory / ARCHIVE_FILE_NAME).read_bytes() == SAMPLE_ARCHIVE_PATH.read_bytes()


def test_refuses_another_schema_by_name(run_import, dataset_directory):
    result = run_import(dataset_directory / "map/other-schema.pmtiles")

    assert result.exit_code == 1
    assert "Its schema is OpenMapTiles 3.16.0; expected Protomaps Basemap 4." in result.output


def test_refused_import_keeps_the_installed_archive(run_import, map_directory, create_archive):
    run_import(SAMPLE_ARCHIVE_PATH)

    run_import(create_archive(EMPTY_TILES, metadata_overrides={"vector_layers": []}))

    assert [path.read_bytes() for path in map_directory.iterdir()] == [
        SAMPLE_ARCHIVE_PATH.read_bytes()
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"metadata_overrides": {"version": "3.7.1"}}, "Its schema is Protomaps Basemap 3.7.1"),
        ({"header_overrides": {"tile_type": TileType.PNG}}, "Its tiles are PNG"),
        ({"header_overrides": {"tile_compression": Compression.ZSTD}}, "Its compression is ZSTD"),
    ],
)
def test_refuses_an_unsupported_archive(run_import, create_archive, overrides, expected_message):
    assert expected_message in run_import(create_archive(EMPTY_TILES, **overrides)).output


def test_refuses_an_archive_without_detail(run_import, create_archive):
    assert "Its highest zoom is 6" in run_import(create_archive({Tile(6, 0, 0): {}})).output


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "not a PMTiles archive"),
        (b"SQLite format 3\0" + bytes(200), "not a PMTiles archive"),
        (b"\xff\xd8\xff" * 100, "not a PMTiles archive"),
        (SAMPLE_ARCHIVE_PATH.read_bytes()[:50], "not a PMTiles archive"),
        (SAMPLE_ARCHIVE_PATH.read_bytes()[:2_000_000], "truncated: 2,000,000 of 3,617,065 bytes"),
        (SAMPLE_ARCHIVE_PATH.read_bytes()[:2000].ljust(3_617_065, b"\0"), "It is corrupt"),
    ],
    ids=["empty", "mbtiles", "jpeg", "partial header", "truncated", "preallocated download"],
)
def test_refuses_a_damaged_file(run_import, tmp_path, content, expected_message):
    path = tmp_path / "download.pmtiles"
    path.write_bytes(content)

    assert expected_message in run_import(path).output


def test_names_the_missing_setting():
    result = CliRunner().invoke(commands, [str(SAMPLE_ARCHIVE_PATH)], env={"MAP_DIRECTORY": ""})

    assert "Set MAP_DIRECTORY" in result.output


def test_bounds_of_a_planet_are_the_whole_world(create_archive):
    header = {
        "min_lon_e7": -1_800_000_000,
        "max_lon_e7": 1_800_000_000,
        "min_lat_e7": -850_511_287,
        "max_lat_e7": 850_511_287,
    }

    bounds = Archive(create_archive(EMPTY_TILES, header_overrides=header)).get_bounds()

    assert bounds.model_dump() == pytest.approx(
        {"west": -180, "south": -85.05113, "east": 180, "north": 85.05113}
    )
