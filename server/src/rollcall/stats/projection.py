"""A Lambert azimuthal equal-area projection, centred on what it draws."""

from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.affinity import translate
from shapely.geometry.base import BaseGeometry

EARTH_RADIUS_KM = 6371
# A border along a parallel projects to a curve, so long edges are split first.
MAX_EDGE_DEGREES = 1


def unwrap_longitudes(geometry: BaseGeometry, center_lng: float) -> BaseGeometry:
    """Move each part within 180° of `center_lng`, and join parts that the antimeridian split."""
    parts = [
        translate(part, 360 * round((center_lng - part.centroid.x) / 360))
        for part in shapely.get_parts(geometry)
    ]
    return shapely.union_all(parts)


def project_geometries(geometries: Sequence[BaseGeometry]) -> list[BaseGeometry]:
    """Convert unwrapped degrees to kilometres, with y pointing south as in SVG."""
    west, south, east, north = shapely.total_bounds(geometries)
    center_lng, center_lat = np.radians([(west + east) / 2, (south + north) / 2])

    def project_points(points: NDArray[np.float64]) -> NDArray[np.float64]:
        lng, lat = np.radians(points[:, 0]) - center_lng, np.radians(points[:, 1])
        cosine = np.sin(center_lat) * np.sin(lat) + np.cos(center_lat) * np.cos(lat) * np.cos(lng)
        scale = EARTH_RADIUS_KM * np.sqrt(2 / (1 + cosine))
        x = np.cos(lat) * np.sin(lng)
        y = np.cos(center_lat) * np.sin(lat) - np.sin(center_lat) * np.cos(lat) * np.cos(lng)
        return np.column_stack([scale * x, -scale * y])

    return [
        shapely.transform(geometry.segmentize(MAX_EDGE_DEGREES), project_points)
        for geometry in geometries
    ]
