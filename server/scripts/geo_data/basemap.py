"""The layers that offline tiles draw over the state polygons."""

from pathlib import Path

import numpy as np
import shapely

from rollcall.geo.layers import COORDINATE_STEP_DEGREES, Layer, LayerName

from .shapefiles import Feature, read_features

# About one pixel at the highest tile zoom.
TOLERANCE_DEGREES = 0.004


def build_basemap_layers(directory: Path) -> dict[LayerName, Layer]:
    roads = read_features(directory, "ne_10m_roads")
    return {
        "borders": build_layer(read_features(directory, "ne_10m_admin_0_boundary_lines_land")),
        "lakes": build_layer(read_features(directory, "ne_10m_lakes")),
        "urban_areas": build_layer(read_features(directory, "ne_10m_urban_areas")),
        "roads": build_layer([road for road in roads if road.fields["featurecla"] != "Ferry"]),
    }


def build_layer(features: list[Feature]) -> Layer:
    """Simplify `features` into single parts, each with the zoom from which it is drawn."""
    simplified = shapely.simplify([feature.geometry for feature in features], TOLERANCE_DEGREES)
    parts, feature_indexes = shapely.get_parts(
        shapely.set_precision(simplified, COORDINATE_STEP_DEGREES), return_index=True
    )
    min_zooms = np.array([feature.fields["min_zoom"] or 0 for feature in features], np.float16)
    is_present = ~shapely.is_empty(parts)
    return Layer(parts[is_present], {"min_zoom": min_zooms[feature_indexes][is_present]})
