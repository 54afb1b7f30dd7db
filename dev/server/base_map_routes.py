"""The base map of dev/preview/PreviewBaseMap.tsx, from the bundled Natural Earth layers."""

import math
from functools import cache
from typing import Annotated

import numpy as np
import shapely
from numpy.typing import NDArray
from pydantic import Field

from rollcall.core.routing import Access, Router
from rollcall.core.schemas import Latitude, Longitude, RequestModel, ResponseModel
from rollcall.geo.layers import LayerName, read_layer
from rollcall.geo.localities import Locality, iterate_cities
from rollcall.packs.tiles.grid import TILE_SIZE, project
from rollcall.packs.tiles.labels import Label

# The drawing extends this many pixels from its centre in each direction.
RADIUS = 768
MAX_LABEL_CANDIDATE_COUNT = 150

router = Router("base_map")


class Camera(RequestModel):
    lat: Latitude
    lng: Longitude
    # The width of the whole world, in pixels.
    world_size: Annotated[float, Field(gt=0)]


class CityLabel(ResponseModel):
    text: str
    x: float
    y: float


class BaseMap(ResponseModel):
    """SVG paths and labels, in pixels from the camera's centre."""

    paths: dict[str, str]
    labels: list[CityLabel]


@router.get("/dev/base-map", access=Access.PUBLIC)
def get_base_map(query: Camera) -> BaseMap:
    names: list[LayerName] = ["states", "urban_areas", "lakes", "roads", "borders"]
    return BaseMap(
        paths={name: _build_path(name, query) for name in names},
        labels=[CityLabel(**label._asdict()) for label in _place_labels(query)],
    )


def _project_to_pixels(coordinates: NDArray[np.float64], camera: Camera) -> NDArray[np.float64]:
    center = project(np.array([[camera.lng, camera.lat]]), 0)
    return (project(coordinates, 0) - center) * camera.world_size


def _build_path(name: LayerName, camera: Camera) -> str:
    layer = read_layer(name)
    # A degree of latitude is never fewer pixels than one of longitude, so `bounds` covers RADIUS.
    degrees_per_pixel = 360 / camera.world_size
    bounds = shapely.Point(camera.lng, camera.lat).buffer(RADIUS * degrees_per_pixel).bounds
    indexes = layer.tree.query(shapely.box(*bounds))
    if "min_zoom" in layer.attributes:
        zoom = math.log2(camera.world_size / TILE_SIZE)
        indexes = indexes[layer.attributes["min_zoom"][indexes] <= zoom]
    shapes = shapely.clip_by_rect(layer.geometries[indexes], *bounds)
    commands = []
    for part in shapely.get_parts(shapely.simplify(shapes, degrees_per_pixel / 2, False)):
        line = part.exterior if isinstance(part, shapely.Polygon) else part
        points = _project_to_pixels(shapely.get_coordinates(line), camera).round(1)
        if len(points) > 0:
            commands.append("M" + " ".join(map(str, points.ravel().tolist())))
    return "".join(commands)


@cache
def _list_cities() -> tuple[list[Locality], NDArray[np.float64]]:
    """The cities, most populous first, and their (lng, lat) rows."""
    cities = sorted(iterate_cities(), key=lambda city: -city.population)
    return cities, np.array([(city.lng, city.lat) for city in cities])


def _place_labels(camera: Camera) -> list[Label]:
    cities, coordinates = _list_cities()
    points = _project_to_pixels(coordinates, camera)
    labels: list[Label] = []
    for index in np.flatnonzero(np.abs(points).max(axis=1) < RADIUS)[:MAX_LABEL_CANDIDATE_COUNT]:
        label = Label(cities[index].name, *points[index])
        if not any(label.overlaps(other) for other in labels):
            labels.append(label)
    return labels
