"""Splits a country into its main region and remote ones, such as Alaska or the Canary Islands."""

from dataclasses import dataclass, replace

import shapely
from shapely.geometry.base import BaseGeometry

from rollcall.geo.states import StateShape
from rollcall.stats.projection import project_geometries, unwrap_longitudes

# Land farther than this from all other land of the country starts a region of its own.
MAX_GAP_KM = 250
# A distant region with this share of the largest one's area stays in position, as Borneo does.
MIN_MAIN_AREA_RATIO = 0.3
# One below this share, such as an uninhabited rock, is not drawn.
MIN_REMOTE_AREA_RATIO = 0.0005
# A remote state loses islands below this share of its area: they would shrink it in its frame.
MIN_ISLAND_AREA_RATIO = 0.002


@dataclass(frozen=True)
class Region:
    """States projected to kilometres around the region's own centre."""

    states: list[StateShape]

    @property
    def bounds(self) -> list[float]:
        bounds: list[float] = shapely.total_bounds([s.geometry for s in self.states]).tolist()
        return bounds


def _get_largest_part(geometry: BaseGeometry) -> BaseGeometry:
    largest_part: BaseGeometry = max(shapely.get_parts(geometry), key=shapely.area)
    return largest_part


def _cluster_states(states: list[StateShape]) -> list[list[StateShape]]:
    """Group each state with its largest part, and drop its islands that lie in other groups."""
    parts, state_indexes = shapely.get_parts([s.geometry for s in states], return_index=True)
    projected_parts = project_geometries(list(parts))
    margins = shapely.buffer(shapely.convex_hull(projected_parts), MAX_GAP_KM / 2, quad_segs=2)
    clusters = []
    for cluster_area in shapely.get_parts(shapely.union_all(margins)):
        is_inside = shapely.intersects(cluster_area, margins)
        cluster = []
        for index, state in enumerate(states):
            geometry = shapely.MultiPolygon(list(parts[is_inside & (state_indexes == index)]))
            if geometry.intersects(_get_largest_part(state.geometry).representative_point()):
                cluster.append(replace(state, geometry=geometry))
        if cluster:
            clusters.append(cluster)
    return clusters


def _project_region(states: list[StateShape]) -> Region:
    geometries = project_geometries([state.geometry for state in states])
    pairs = zip(states, geometries, strict=True)
    return Region([replace(state, geometry=geometry) for state, geometry in pairs])


def _remove_small_islands(state: StateShape) -> StateShape:
    parts = shapely.get_parts(state.geometry)
    is_large = shapely.area(parts) >= MIN_ISLAND_AREA_RATIO * state.geometry.area
    return replace(state, geometry=shapely.MultiPolygon(list(parts[is_large])))


def _compute_area(states: list[StateShape]) -> float:
    return sum(state.geometry.area for state in _project_region(states).states)


def split_regions(states: list[StateShape]) -> tuple[Region, list[Region]]:
    """Return the main region and the remote ones, largest first. `states` must not be empty."""
    largest_state = max(states, key=lambda state: state.geometry.area)
    center_lng = _get_largest_part(largest_state.geometry).centroid.x
    unwrapped = [replace(s, geometry=unwrap_longitudes(s.geometry, center_lng)) for s in states]
    clusters = sorted(_cluster_states(unwrapped), key=_compute_area, reverse=True)
    largest_area = _compute_area(clusters[0])

    main_states, remote_regions = [], []
    for cluster in clusters:
        area_ratio = _compute_area(cluster) / largest_area
        if area_ratio >= MIN_MAIN_AREA_RATIO:
            main_states += cluster
        elif area_ratio >= MIN_REMOTE_AREA_RATIO:
            remote_regions.append(_project_region(list(map(_remove_small_islands, cluster))))
    return _project_region(main_states), remote_regions
