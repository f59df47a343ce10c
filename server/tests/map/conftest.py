import gzip

import mapbox_vector_tile
import pytest
import shapely
from pmtiles.tile import zxy_to_tileid

from creel.map.tiles import TILE_SIZE
from dev.map_archives import write_archive

EXTENT = 4096


def scale_to_extent(wkt):
    return shapely.transform(shapely.from_wkt(wkt), lambda points: points * EXTENT / TILE_SIZE)


def encode_tile(features_by_layer):
    layers = [
        {
            "name": name,
            "features": [
                {"geometry": scale_to_extent(geometry), "properties": properties}
                for geometry, properties in features
            ],
        }
        for name, features in features_by_layer.items()
    ]
    return gzip.compress(mapbox_vector_tile.encode(layers, default_options={"y_coord_down": True}))


@pytest.fixture(scope="session")
def create_archive(tmp_path_factory):
    """A function that writes `{tile: {layer: [(WKT in points, properties)]}}` to an archive."""

    def create(layers_by_tile, **overrides):
        tiles = [
            (zxy_to_tileid(*tile), encode_tile(layers)) for tile, layers in layers_by_tile.items()
        ]
        path = tmp_path_factory.mktemp("archive") / "test.pmtiles"
        return write_archive(path, sorted(tiles), **overrides)

    return create
