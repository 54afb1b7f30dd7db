"""Finds the points that are near enough to be one park."""

import itertools
import math
from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import Generic, Protocol, TypeVar

from rollcall.core.distance import EARTH_RADIUS_METERS
from rollcall.parks.sphere import compute_unit_vector

SAME_PARK_METERS = 100


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


Item = TypeVar("Item", bound=Located)


class ProximityIndex(Generic[Item]):
    """A grid of cubes around the globe, so that the poles and the antimeridian are not special."""

    def __init__(self, items: Iterable[Item]) -> None:
        self._cells: dict[tuple[int, ...], list[tuple[list[float], Item]]] = defaultdict(list)
        for item in items:
            point = _compute_grid_point(item)
            self._cells[tuple(map(math.floor, point))].append((point, item))

    def list_nearby(self, center: Located) -> list[Item]:
        """Return the items within SAME_PARK_METERS of `center`, nearest first."""
        point = _compute_grid_point(center)
        ranges = [range(math.floor(value) - 1, math.floor(value) + 2) for value in point]
        neighbors = [
            (distance, item)
            for cell in itertools.product(*ranges)
            for other_point, item in self._cells.get(cell, ())
            if (distance := math.dist(point, other_point)) <= 1
        ]
        return [item for _, item in sorted(neighbors, key=lambda neighbor: neighbor[0])]


def group_nearby(items: Sequence[Item]) -> list[list[Item]]:
    """Group the items that are linked by steps of at most SAME_PARK_METERS."""
    index = ProximityIndex(items)
    grouped_ids: set[int] = set()
    groups = []
    for first_item in items:
        group, queue = [], [first_item]
        while queue:
            item = queue.pop()
            if id(item) not in grouped_ids:
                grouped_ids.add(id(item))
                group.append(item)
                queue.extend(index.list_nearby(item))
        if group:
            groups.append(group)
    return groups


def _compute_grid_point(item: Located) -> list[float]:
    """The position in space, in units of SAME_PARK_METERS."""
    scale = EARTH_RADIUS_METERS / SAME_PARK_METERS
    return [value * scale for value in compute_unit_vector(item.lat, item.lng)]
