"""Reading Natural Earth shapefiles."""

from pathlib import Path
from typing import Any, NamedTuple

import shapefile
import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry


class Feature(NamedTuple):
    geometry: BaseGeometry
    fields: dict[str, Any]


def read_features(directory: Path, name: str) -> list[Feature]:
    """Return the features of `name`.shp, with lowercase field names and trimmed text."""
    path = next(directory.rglob(f"{name}.shp"), None)
    if path is None:
        raise SystemExit(f"{name}.shp was not found under {directory}")
    with shapefile.Reader(path, encodingErrors="replace") as reader:
        return [
            Feature(
                shapely.make_valid(shape(geometry), method="structure", keep_collapsed=False),
                {
                    key.lower(): value.strip("\0\t ") if isinstance(value, str) else value
                    for key, value in record.as_dict().items()
                },
            )
            for geometry, record in zip(reader.iterShapes(), reader.iterRecords(), strict=True)
            if geometry and record and geometry.points
        ]
