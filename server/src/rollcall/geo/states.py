"""The bundled state polygons: point lookup and simplified outlines."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import cache, lru_cache

import shapely
from shapely.geometry.base import BaseGeometry

from rollcall.geo.layers import read_packed_layer

# The coastline is generalized, so beaches, piers and islets lie outside every polygon.
MAX_OFFSHORE_DEGREES = 0.25
MAX_CACHED_STATE_COUNT = 16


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


def _build_state_shape(index: int) -> StateShape:
    layer = read_packed_layer("states")
    [geometry] = layer.build_geometries(index, index + 1)
    return StateShape(
        str(layer.attributes["id"][index]), str(layer.attributes["name"][index]), geometry
    )


_get_state_shape = lru_cache(MAX_CACHED_STATE_COUNT)(_build_state_shape)


@cache
def list_state_shapes() -> list[StateShape]:
    """Keeps every polygon in memory, so it is for commands and not for requests."""
    return [_build_state_shape(index) for index in range(len(_list_state_ids()))]


def _list_state_ids() -> list[str]:
    return list(map(str, read_packed_layer("states").attributes["id"]))


def _find_candidates(point: shapely.Point, margin_degrees: float) -> Iterator[StateShape]:
    indexes = read_packed_layer("states").bounds_tree.query(point, "dwithin", margin_degrees)
    return map(_get_state_shape, sorted(indexes.tolist()))


def find_state(lat: float, lng: float) -> StateShape | None:
    """Return the state that contains the point, else the nearest within MAX_OFFSHORE_DEGREES."""
    point = shapely.Point(lng, lat)
    for state in _find_candidates(point, 0):
        if state.geometry.intersects(point):
            return state
    nearby_states = [
        state
        for state in _find_candidates(point, MAX_OFFSHORE_DEGREES)
        if state.geometry.dwithin(point, MAX_OFFSHORE_DEGREES)
    ]
    return min(nearby_states, key=lambda state: state.geometry.distance(point), default=None)


def list_state_outlines(country: str, tolerance_degrees: float) -> list[StateShape]:
    """Return the states of `country`, simplified to `tolerance_degrees`; empty if unknown."""
    states = (
        _build_state_shape(index)
        for index, state_id in enumerate(_list_state_ids())
        if get_state_country(state_id) == country
    )
    return [replace(state, geometry=state.geometry.simplify(tolerance_degrees)) for state in states]
