"""Draws base map tiles from the bundled Natural Earth layers, in the app's dark palette."""

import io
from collections.abc import Iterator
from functools import lru_cache

import shapely
from PIL import Image, ImageDraw

from rollcall.geo.layers import LayerName, read_layer
from rollcall.packs.tiles.grid import TILE_SIZE, Tile, project
from rollcall.packs.tiles.labels import get_font, list_labels

# Raise this when the drawing or the bundled data changes, so that packs get new tiles.
STYLE_VERSION = 2

WATER = "#0E1C26"
LAND = "#19191C"
URBAN_AREA = "#242429"
ROAD = "#3E3E46"
STATE_BORDER = "#333338"
COUNTRY_BORDER = "#6A6A74"
LABEL = "#A3A3AB"

# Pillow does not antialias shapes, so they are drawn larger and scaled down.
SUPERSAMPLING = 3
CLIP_MARGIN = 0.02
PALETTE_SIZE = 48
# Natural Earth's `min_zoom` leaves a small screen nearly empty, so features appear earlier.
DETAIL_ZOOM_OFFSET = 1


@lru_cache(512)
def render_tile(tile: Tile) -> bytes:
    """Return the tile as a PNG. Low zooms are the same in many packs, hence the cache."""
    image = _draw_shapes(tile).reduce(SUPERSAMPLING)
    _draw_labels(image, tile)
    output = io.BytesIO()
    image.quantize(PALETTE_SIZE, Image.Quantize.MAXCOVERAGE).save(output, "PNG")
    return output.getvalue()


def _draw_shapes(tile: Tile) -> Image.Image:
    image = Image.new("RGB", (TILE_SIZE * SUPERSAMPLING,) * 2, WATER)
    draw = ImageDraw.Draw(image)
    state_outlines = list(_list_paths("states", tile))
    for outline in state_outlines:
        draw.polygon(outline, fill=LAND)
    for outline in _list_paths("urban_areas", tile):
        draw.polygon(outline, fill=URBAN_AREA)
    if tile.zoom >= 5:
        for outline in state_outlines:
            draw.line(outline, fill=STATE_BORDER, width=2)
    for outline in _list_paths("lakes", tile):
        draw.polygon(outline, fill=WATER)
    for path in _list_paths("roads", tile):
        draw.line(path, fill=ROAD, width=3 if tile.zoom >= 7 else 2)
    for path in _list_paths("borders", tile):
        draw.line(path, fill=COUNTRY_BORDER, width=3)
    return image


def _list_paths(name: LayerName, tile: Tile) -> Iterator[list[float]]:
    """The layer's lines and polygon outlines in the tile, each as [x, y, x, y, ...] in pixels."""
    layer = read_layer(name)
    bounds = tile.compute_bounds(CLIP_MARGIN)
    indexes = layer.tree.query(shapely.box(*bounds))
    if "min_zoom" in layer.attributes:
        indexes = indexes[layer.attributes["min_zoom"][indexes] <= tile.zoom + DETAIL_ZOOM_OFFSET]
    for part in shapely.get_parts(shapely.clip_by_rect(layer.geometries[indexes], *bounds)):
        line = part.exterior if isinstance(part, shapely.Polygon) else part
        points = project(shapely.get_coordinates(line), tile.zoom) - (tile.x, tile.y)
        yield (points * TILE_SIZE * SUPERSAMPLING).ravel().tolist()


def _draw_labels(image: Image.Image, tile: Tile) -> None:
    draw = ImageDraw.Draw(image)
    for label in list_labels(tile):
        x, y = round(label.x) - tile.x * TILE_SIZE, round(label.y) - tile.y * TILE_SIZE
        draw.circle((x, y), 1, fill=LABEL)
        draw.text((x, y - 5), label.text, LABEL, get_font(), "ms", stroke_width=1, stroke_fill=LAND)
