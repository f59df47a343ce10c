import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image, ImageColor

from creel.map.importer import import_archive
from creel.map.rendering.themes import THEMES
from creel.map.service import TileProvider
from creel.map.tiles import Tile
from dev.sample_map import SAMPLE_ARCHIVE_PATH

LAKE_TILE_PATH = "17/107699/77809.png"
LAKE_TILE_URL = f"/map/tiles/light/{LAKE_TILE_PATH}"


@pytest.fixture
def covered_client(client, settings):
    """The import follows the start of the API, which must notice it without a restart."""
    import_archive(SAMPLE_ARCHIVE_PATH, settings.map_directory)
    return client


def decode_image(response):
    return Image.open(BytesIO(response.raise_for_status().content)).convert("RGBA")


def test_coverage_is_null_without_an_archive(client):
    assert client.get("/map/coverage").json() == {"archive": None}


def test_coverage_is_null_without_the_setting(start_client):
    assert start_client(map_directory=None).get("/map/coverage").json() == {"archive": None}


def test_coverage_has_the_bounds_of_the_archive(covered_client):
    bounds = covered_client.get("/map/coverage").json()["archive"]["bounds"]

    assert bounds == pytest.approx(
        {"west": 115.763, "south": -31.961, "east": 115.851, "north": -31.878}, abs=0.001
    )


def test_tile_is_not_found_without_an_archive(client):
    assert client.get(LAKE_TILE_URL).json()["code"] == "not_found"


@pytest.mark.parametrize("theme_name", THEMES)
def test_tile_has_the_colors_of_its_theme(covered_client, theme_name):
    image = decode_image(covered_client.get(f"/map/tiles/{theme_name}/{LAKE_TILE_PATH}"))

    assert image.getpixel((500, 500)) == ImageColor.getcolor(THEMES[theme_name].water, "RGBA")


def test_tile_outside_the_coverage_is_transparent(covered_client):
    image = decode_image(covered_client.get("/map/tiles/light/14/1/1.png"))

    assert image.getchannel("A").getextrema() == (0, 0)


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [("sepia/1/0/0", 422), ("light/19/0/0", 422), ("light/1/-1/0", 422), ("light/1/0/2", 404)],
)
def test_refuses_an_invalid_tile(covered_client, path, expected_status):
    assert covered_client.get(f"/map/tiles/{path}.png").status_code == expected_status


def test_tile_may_be_cached_publicly(covered_client):
    assert covered_client.get(LAKE_TILE_URL).headers["Cache-Control"] == "public, max-age=86400"


def test_current_etag_gets_304(covered_client):
    etag = covered_client.get(LAKE_TILE_URL).headers["ETag"]

    assert covered_client.get(LAKE_TILE_URL, headers={"If-None-Match": etag}).status_code == 304


def test_repeated_request_is_served_from_the_disk_cache(covered_client, settings):
    covered_client.get(LAKE_TILE_URL)
    cache = TileProvider(settings).cache
    [key] = cache
    cache[key] = b"cached tile"

    assert covered_client.get(LAKE_TILE_URL).content == b"cached tile"


def test_new_archive_invalidates_cached_tiles(covered_client, settings, create_archive):
    covered_client.get(LAKE_TILE_URL)

    import_archive(create_archive({Tile(15, 0, 0): {}}), settings.map_directory)

    assert decode_image(covered_client.get(LAKE_TILE_URL)).getchannel("A").getextrema() == (0, 0)


def test_cache_stays_within_its_size_limit(settings):
    cache = TileProvider(settings.model_copy(update={"map_cache_size_mb": 1})).cache
    tile_bytes = 40_000

    for index in range(100):
        cache.set(index, bytes(tile_bytes))

    assert cache.volume() <= 1_000_000 + tile_bytes


def test_full_render_queue_refuses_further_tiles(start_client, settings):
    import_archive(SAMPLE_ARCHIVE_PATH, settings.map_directory)
    client = start_client(map_render_processes=1, map_render_queue_size=1)
    urls = [f"/map/tiles/light/16/{53846 + index}/38904.png" for index in range(8)]

    with ThreadPoolExecutor(len(urls)) as executor:
        responses = list(executor.map(client.get, urls))

    assert 503 in {response.status_code for response in responses}


def test_request_past_the_rate_limit_is_refused(start_client, settings):
    client = start_client(map_tiles_per_ip_per_minute=1)
    import_archive(SAMPLE_ARCHIVE_PATH, settings.map_directory)
    client.get(LAKE_TILE_URL)

    assert client.get(LAKE_TILE_URL).json()["code"] == "rate_limited"


def test_coverage_shares_the_rate_limit_of_tiles(start_client):
    client = start_client(map_tiles_per_ip_per_minute=1)
    client.get(LAKE_TILE_URL)

    assert client.get("/map/coverage").status_code == 429


def test_rate_limit_resets_after_a_minute(start_client, settings, clock):
    client = start_client(map_tiles_per_ip_per_minute=1)
    import_archive(SAMPLE_ARCHIVE_PATH, settings.map_directory)
    client.get(LAKE_TILE_URL)

    clock.time += timedelta(minutes=1)

    assert client.get(LAKE_TILE_URL).status_code == 200


def test_log_holds_the_route_template_instead_of_tile_numbers(covered_client, caplog):
    with caplog.at_level(logging.INFO, "creel"):
        covered_client.get(LAKE_TILE_URL)

    [message] = [record.getMessage() for record in caplog.records if "GET" in record.getMessage()]
    assert message.startswith("GET /map/tiles/{theme}/{z}/{x}/{y}.png 200")
