"""The bundled state polygons: point lookup and simplified outlines."""

from dataclasses import dataclass
from functools import cache
from threading import Lock

import shapely
from shapely.geometry.base import BaseGeometry

from rollcall.geo.layers import read_layer

# The coastline is generalized, so beaches, piers and islets lie outside every polygon.
MAX_OFFSHORE_DEGREES = 0.25

# A prepared GEOS geometry builds its index on first use, which is not thread-safe.
_prepared_geometry_lock = Lock()


@dataclass(frozen=True)
class StateShape:
    """A state with its polygon, in degrees of longitude (x) and latitude (y)."""

    id: str
    name: str
    geometry: BaseGeometry

    @property
    def country(self) -> str:
        return get_state_country(self.id)


def get_state_country(state_id: str) -> str:
    """Return the ISO 3166-1 alpha-2 code that prefixes `state_id`."""
    return state_id[:2]


@cache
def list_state_shapes() -> list[StateShape]:
    layer = read_layer("states")
    shapely.prepare(layer.geometries)
    return [
        StateShape(str(state_id), str(name), geometry)
        for state_id, name, geometry in zip(
            layer.attributes["id"], layer.attributes["name"], layer.geometries, strict=True
        )
    ]


def find_state(lat: float, lng: float) -> StateShape | None:
    """Return the state that contains the point, else the nearest within MAX_OFFSHORE_DEGREES."""
    states = list_state_shapes()
    tree = read_layer("states").tree
    point = shapely.Point(lng, lat)
    with _prepared_geometry_lock:
        for index in sorted(tree.query(point)):
            if states[index].geometry.intersects(point):
                return states[int(index)]
    nearest = tree.query_nearest(point, max_distance=MAX_OFFSHORE_DEGREES)
    return states[int(nearest.min())] if nearest.size else None


def list_state_outlines(country: str, tolerance_degrees: float) -> list[StateShape]:
    """Return the states of `country`, simplified to `tolerance_degrees`; empty if unknown."""
    return [
        StateShape(state.id, state.name, state.geometry.simplify(tolerance_degrees))
        for state in list_state_shapes()
        if state.country == country
    ]
