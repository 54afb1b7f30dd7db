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


@dataclass(frozen=True)
class PackedLayer:
    """A layer in shapely's ragged array form, which takes a sixth of its geometries' memory."""

    geometry_type: shapely.GeometryType
    # One (x, y) row for each vertex, in units of COORDINATE_STEP_DEGREES.
    steps: NDArray[np.int32]
    # Innermost first: the first array indexes `steps`, and each later one the array before it.
    offsets: list[NDArray[np.int32]]
    attributes: dict[str, NDArray[Any]]

    def build_geometries(self, start: int, stop: int) -> NDArray[np.object_]:
        sliced_offsets: list[NDArray[np.int32]] = []
        for level in reversed(self.offsets):
            sliced_offsets.insert(0, level[start : stop + 1] - level[start])
            start, stop = level[start], level[stop]
        coordinates = np.ascontiguousarray(self.steps[start:stop] * COORDINATE_STEP_DEGREES)
        return shapely.from_ragged_array(self.geometry_type, coordinates, sliced_offsets)

    @cached_property
    def bounds_tree(self) -> shapely.STRtree:
        """Indexes each geometry's bounding box, without building the geometries."""
        first_vertices = self.offsets[-1][:-1]
        for level in reversed(self.offsets[:-1]):
            first_vertices = level[first_vertices]
        west, south = np.minimum.reduceat(self.steps, first_vertices).T * COORDINATE_STEP_DEGREES
        east, north = np.maximum.reduceat(self.steps, first_vertices).T * COORDINATE_STEP_DEGREES
        return shapely.STRtree(shapely.box(west, south, east, north))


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
def read_packed_layer(name: LayerName) -> PackedLayer:
    with np.load(DATA_DIRECTORY / f"{name}.npz") as arrays:
        deltas = arrays["deltas"]
        return PackedLayer(
            geometry_type=shapely.GeometryType(int(arrays["geometry_type"])),
            steps=deltas.cumsum(axis=1, out=deltas).T,
            offsets=[arrays[key] for key in sorted(arrays) if key.startswith("offsets_")],
            attributes={
                key.removeprefix("attribute_"): arrays[key]
                for key in arrays
                if key.startswith("attribute_")
            },
        )


@cache
def read_layer(name: LayerName) -> Layer:
    packed = read_packed_layer(name)
    return Layer(packed.build_geometries(0, len(packed.offsets[-1]) - 1), packed.attributes)
