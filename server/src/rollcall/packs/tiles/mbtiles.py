"""Reads raster tiles from an MBTiles file."""

import sqlite3
from collections.abc import Iterable, Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from rollcall.packs.tiles.grid import Tile

RASTER_FORMATS = ("png", "jpg", "jpeg", "webp")
TILE_CONDITION = "zoom_level = ? AND tile_column = ? AND tile_row = ?"


class MbtilesError(Exception):
    pass


def select_present_tiles(path: Path, tiles: Iterable[Tile]) -> list[Tile]:
    with _open_mbtiles(path) as connection:
        statement = f"SELECT 1 FROM tiles WHERE {TILE_CONDITION}"
        return [tile for tile in tiles if connection.execute(statement, _get_key(tile)).fetchone()]


def read_images(path: Path, tiles: Iterable[Tile]) -> Iterator[tuple[Tile, bytes]]:
    with _open_mbtiles(path) as connection:
        statement = f"SELECT tile_data FROM tiles WHERE {TILE_CONDITION}"
        for tile in tiles:
            yield tile, connection.execute(statement, _get_key(tile)).fetchone()[0]


def _get_key(tile: Tile) -> tuple[int, int, int]:
    """MBTiles counts rows from the south."""
    return tile.zoom, tile.x, 2**tile.zoom - 1 - tile.y


@contextmanager
def _open_mbtiles(path: Path) -> Iterator[sqlite3.Connection]:
    try:
        with closing(
            sqlite3.connect(f"{path.absolute().as_uri()}?mode=ro", uri=True)
        ) as connection:
            metadata = dict(connection.execute("SELECT name, value FROM metadata"))
            if (tile_format := metadata.get("format")) not in RASTER_FORMATS:
                raise MbtilesError(
                    f"MBTILES_FILE {path} has format {tile_format}, not a raster one"
                )
            yield connection
    except sqlite3.DatabaseError as error:
        raise MbtilesError(
            f"MBTILES_FILE {path} is not a readable MBTiles file: {error}"
        ) from error
