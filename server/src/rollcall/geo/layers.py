"""The file format of the bundled vector layers: delta-encoded integer coordinates in NPZ."""

from dataclasses import dataclass
from functools import cache, cached_property
from pathlib import Path
from typing import Any, Literal

import numpy as np
import shapely
from numpy.typing import NDArray

DATA_DIRECTORY = Path(__file__).parent / "data"
COORDINATE_STEP_DEGREES = 0.001

LayerName = Literal["states", "borders", "lakes", "roads", "urban_areas"]


@dataclass(frozen=True)
class Layer:
    """Geometries in degrees, with one array per attribute in the same order."""

    geometries: NDArray[np.object_]
    attributes: dict[str, NDArray[Any]]

    @cached_property
    def tree(self) -> shapely.STRtree:
        return shapely.STRtree(self.geometries)


def write_layer(name: LayerName, layer: Layer) -> None:
    geometry_type, coordinates, offsets = shapely.to_ragged_array(layer.geometries)
    steps = np.rint(coordinates / COORDINATE_STEP_DEGREES).astype(np.int32)
    arrays: dict[str, Any] = {
        "geometry_type": int(geometry_type),
        "deltas": np.diff(steps, axis=0, prepend=0).astype(np.int32).T.copy(),
        **{f"offsets_{depth}": values for depth, values in enumerate(offsets)},
        **{f"attribute_{key}": values for key, values in layer.attributes.items()},
    }
    np.savez_compressed(DATA_DIRECTORY / f"{name}.npz", **arrays)


@cache
def read_layer(name: LayerName) -> Layer:
    with np.load(DATA_DIRECTORY / f"{name}.npz") as arrays:
        coordinates = arrays["deltas"].T.cumsum(axis=0) * COORDINATE_STEP_DEGREES
        geometries = shapely.from_ragged_array(
            shapely.GeometryType(int(arrays["geometry_type"])),
            np.ascontiguousarray(coordinates),
            [arrays[key] for key in sorted(arrays) if key.startswith("offsets_")],
        )
        attributes = {
            key.removeprefix("attribute_"): arrays[key]
            for key in arrays
            if key.startswith("attribute_")
        }
    return Layer(geometries, attributes)
