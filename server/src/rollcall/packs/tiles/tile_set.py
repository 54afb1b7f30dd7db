"""Chooses the tiles of a pack."""

from collections.abc import Iterator, Sequence
from pathlib import Path

from rollcall.packs.tiles import mbtiles
from rollcall.packs.tiles.grid import Tile, list_tiles_near
from rollcall.packs.tiles.rendering import STYLE_VERSION, render_tile

# A phone's map does not zoom out beyond 2, and Natural Earth has no detail beyond 8.
BASE_ZOOMS = range(2, 9)
STREET_ZOOMS = range(9, 16)
# Distances from a park, in tile widths. One tile at zoom 8 is about 120 km wide.
BASE_MARGIN = 1.0
STREET_MARGIN = 0.5


def describe_tile_sources(mbtiles_file: Path | None) -> str:
    """A text that changes whenever the same tile could look different."""
    if mbtiles_file is None:
        return str(STYLE_VERSION)
    status = mbtiles_file.stat()
    return f"{STYLE_VERSION}:{status.st_size}:{status.st_mtime_ns}"


class TileSet:
    """The base tiles around the parks at `positions`, and the street tiles of `mbtiles_file`."""

    def __init__(self, positions: Sequence[tuple[float, float]], mbtiles_file: Path | None) -> None:
        self._mbtiles_file = mbtiles_file
        self._base_tiles = _list_tiles(positions, BASE_ZOOMS, BASE_MARGIN)
        self._street_tiles = []
        if mbtiles_file:
            candidates = _list_tiles(positions, STREET_ZOOMS, STREET_MARGIN)
            self._street_tiles = mbtiles.select_present_tiles(mbtiles_file, candidates)
        self.tiles = self._base_tiles + self._street_tiles

    @property
    def description(self) -> str:
        """Equal for two sets with the same images."""
        return f"{describe_tile_sources(self._mbtiles_file)}:{self.tiles}"

    def iterate_images(self) -> Iterator[tuple[Tile, bytes]]:
        yield from ((tile, render_tile(tile)) for tile in self._base_tiles)
        if self._mbtiles_file:
            yield from mbtiles.read_images(self._mbtiles_file, self._street_tiles)


def _list_tiles(
    positions: Sequence[tuple[float, float]], zooms: range, margin: float
) -> list[Tile]:
    return sorted(tile for zoom in zooms for tile in list_tiles_near(positions, zoom, margin))
