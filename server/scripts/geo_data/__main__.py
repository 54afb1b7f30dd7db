"""Rebuild rollcall/geo/data from the files of Natural Earth and GeoNames."""

import argparse
from pathlib import Path

from rollcall.geo.layers import write_layer
from rollcall.geo.localities import write_localities

from .basemap import build_basemap_layers
from .localities import build_localities
from .postal_areas import build_postal_areas
from .states import build_state_layer


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "natural_earth_directory", type=Path, help="holds the 10m shapefiles, at any depth"
    )
    parser.add_argument("cities_file", type=Path, help="cities500.txt from GeoNames")
    parser.add_argument("postal_codes_file", type=Path, help="US.txt from GeoNames' postal codes")
    arguments = parser.parse_args()

    write_layer("states", build_state_layer(arguments.natural_earth_directory))
    localities = build_localities(arguments.cities_file)
    write_localities([*localities, *build_postal_areas(arguments.postal_codes_file, localities)])
    for name, layer in build_basemap_layers(arguments.natural_earth_directory).items():
        write_layer(name, layer)


if __name__ == "__main__":
    main()
