"""The Web Mercator tile grid, with y counted from the north."""

import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

TILE_SIZE = 256
MAX_LATITUDE = 85.0511


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    def compute_bounds(self, margin: float) -> tuple[float, float, float, float]:
        """West, south, east and north in degrees, widened by `margin` tile widths."""
        west, north = _unproject(self.x - margin, self.y - margin, self.zoom)
        east, south = _unproject(self.x + 1 + margin, self.y + 1 + margin, self.zoom)
        return west, south, east, north


def project(coordinates: NDArray[np.float64], zoom: int) -> NDArray[np.float64]:
    """Convert rows of (lng, lat) to rows of (x, y), in tile widths."""
    lats = np.radians(coordinates[:, 1].clip(-MAX_LATITUDE, MAX_LATITUDE))
    x = coordinates[:, 0] / 360 + 0.5
    y = 0.5 - np.arcsinh(np.tan(lats)) / math.tau
    return np.column_stack([x, y]) * float(2**zoom)


def list_tiles_near(
    positions: Sequence[tuple[float, float]], zoom: int, margin: float
) -> set[Tile]:
    """The tiles within `margin` tile widths of any (lat, lng) in `positions`."""
    points = project(np.array(positions)[:, ::-1], zoom)
    boxes = np.floor(np.hstack([points - margin, points + margin])).astype(int)
    tile_count = 2**zoom
    return {
        Tile(zoom, x % tile_count, y)
        for left, top, right, bottom in np.unique(boxes, axis=0).tolist()
        for x in range(left, right + 1)
        for y in range(max(top, 0), min(bottom + 1, tile_count))
    }


def _unproject(x: float, y: float, zoom: int) -> tuple[float, float]:
    lat = math.atan(math.sinh(math.tau * (0.5 - y / 2**zoom)))
    return (x / 2**zoom - 0.5) * 360, math.degrees(lat)
