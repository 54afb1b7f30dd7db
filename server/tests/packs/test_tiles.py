import io
import sqlite3
from contextlib import closing

import pytest
from PIL import Image, ImageColor

from rollcall.packs.building import build_pack
from rollcall.packs.tiles.grid import Tile, list_tiles_near
from rollcall.packs.tiles.labels import list_labels
from rollcall.packs.tiles.mbtiles import MbtilesError
from rollcall.packs.tiles.rendering import LAND, WATER, render_tile
from tests.factories import ParkFactory

VENICE = (33.9872, -118.4756)
VENICE_STREET_TILE = Tile(14, 2800, 6545)
DISTANT_STREET_TILE = Tile(14, 2900, 6545)


def get_dominant_color(tile):
    image = Image.open(io.BytesIO(render_tile(tile))).convert("RGB")
    return max(image.getcolors())[1]


@pytest.fixture
def use_mbtiles(settings, monkeypatch, tmp_path):
    def write_mbtiles(images_by_tile, tile_format="png"):
        path = tmp_path / "streets.mbtiles"
        rows = [(z, x, 2**z - 1 - y, image) for (z, x, y), image in images_by_tile.items()]
        with closing(sqlite3.connect(path)) as connection, connection:
            connection.execute("CREATE TABLE metadata (name, value)")
            connection.execute("INSERT INTO metadata VALUES ('format', ?)", [tile_format])
            connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
            connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)
        monkeypatch.setattr(settings, "mbtiles_file", path)

    return write_mbtiles


def test_position_falls_in_its_tile():
    assert list_tiles_near([VENICE], zoom=14, margin=0) == {VENICE_STREET_TILE}


def test_tiles_wrap_around_the_antimeridian():
    tiles = list_tiles_near([(-17, 179.9)], zoom=8, margin=1)

    assert {tile.x for tile in tiles} == {254, 255, 0}


@pytest.mark.parametrize(
    ("tile", "expected"), [(Tile(8, 57, 98), LAND), (Tile(8, 30, 110), WATER)], ids=["land", "sea"]
)
def test_tile_is_drawn_in_the_palette(tile, expected):
    assert get_dominant_color(tile) == pytest.approx(ImageColor.getrgb(expected), abs=2)


def test_largest_city_of_a_tile_is_labelled():
    assert list_labels(Tile(7, 21, 51))[0].text == "Los Angeles"


def test_tiles_of_the_deepest_zoom_have_no_labels():
    assert list_labels(Tile(8, 43, 102)) == []


def test_mbtiles_file_adds_the_street_tiles_around_parks(packs, refresh_packs, use_mbtiles):
    ParkFactory()
    refresh_packs()

    use_mbtiles({VENICE_STREET_TILE: b"near", DISTANT_STREET_TILE: b"far"})
    refresh_packs()

    street_images = {
        tile: image for tile, image in packs.get_images_by_tile().items() if tile[0] > 8
    }
    assert street_images == {VENICE_STREET_TILE: b"near"}
    assert packs.get_manifest()["maxZoom"] == 14


def test_vector_mbtiles_file_is_refused(use_mbtiles):
    ParkFactory()
    use_mbtiles({}, tile_format="pbf")

    with pytest.raises(MbtilesError, match="format pbf"):
        build_pack("US")
