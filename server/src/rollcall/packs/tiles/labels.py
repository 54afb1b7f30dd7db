"""City labels, placed once per zoom for the whole world so that they continue across tiles."""

import itertools
import math
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from PIL import ImageFont

from rollcall.geo.localities import Locality, iterate_cities
from rollcall.packs.tiles.grid import TILE_SIZE, Tile, project

FONT_SIZE = 11
# An estimate that errs on the wide side, because measuring every name is slow.
CHARACTER_WIDTH = 6.5
SPACING = 14
# Zoom 8 has no labels: the map enlarges its tiles for every closer view, which would blur them.
MIN_POPULATION_BY_ZOOM = {3: 2_000_000, 4: 700_000, 5: 250_000, 6: 80_000, 7: 30_000}


class Label(NamedTuple):
    """`x` and `y` are the city's position, in pixels from the north-west corner of the world."""

    text: str
    x: float
    y: float

    @property
    def half_width(self) -> float:
        return len(self.text) * CHARACTER_WIDTH / 2 + SPACING

    def overlaps(self, other: "Label") -> bool:
        return (
            abs(self.x - other.x) < self.half_width + other.half_width
            and abs(self.y - other.y) < FONT_SIZE + 2 * SPACING
        )


@cache
def get_font() -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(Path(__file__).with_name("Inter_500Medium.ttf"), FONT_SIZE)


def list_labels(tile: Tile) -> list[Label]:
    return _place_labels(tile.zoom).get(tile, [])


@cache
def _list_large_cities() -> list[Locality]:
    min_population = min(MIN_POPULATION_BY_ZOOM.values())
    cities = (city for city in iterate_cities() if city.population >= min_population)
    return sorted(cities, key=lambda city: (-city.population, city.id))


@cache
def _place_labels(zoom: int) -> dict[Tile, list[Label]]:
    """Larger cities first; a label that would overlap an earlier one is left out."""
    min_population = MIN_POPULATION_BY_ZOOM.get(zoom, math.inf)
    cities = [city for city in _list_large_cities() if city.population >= min_population]
    coordinates = np.array([(city.lng, city.lat) for city in cities]).reshape(-1, 2)
    labels_by_tile: dict[Tile, list[Label]] = defaultdict(list)
    for city, (x, y) in zip(cities, (project(coordinates, zoom) * TILE_SIZE).tolist(), strict=True):
        label = Label(city.name, x, y)
        tiles = list(_list_touched_tiles(label, zoom))
        if not any(label.overlaps(other) for tile in tiles for other in labels_by_tile[tile]):
            for tile in tiles:
                labels_by_tile[tile].append(label)
    return labels_by_tile


def _list_touched_tiles(label: Label, zoom: int) -> Iterator[Tile]:
    half_height = FONT_SIZE + SPACING
    columns = {
        int((label.x + offset) // TILE_SIZE) for offset in (-label.half_width, label.half_width)
    }
    rows = {int((label.y + offset) // TILE_SIZE) for offset in (-half_height, half_height)}
    return (Tile(zoom, x, y) for x, y in itertools.product(columns, rows))
