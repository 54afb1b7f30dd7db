"""Districts from the postal codes of the United States, whose cities have irregular shapes."""

import csv
import re
from collections import defaultdict
from pathlib import Path

from rollcall.core.distance import compute_distance_meters
from rollcall.geo.localities import MAX_LOCALITY_DISTANCE_KM, POSTAL_AREA_ID, Locality

# A smaller town has one postal code, which reaches far into the country around it.
MIN_TOWN_POPULATION = 20_000
MAX_AREA_POPULATION = 30_000


def build_postal_areas(postal_codes_file: Path, localities: list[Locality]) -> set[Locality]:
    """One district at the centre of each postal code, in the city of the place that it names."""
    towns_by_key = defaultdict(list)
    for locality in localities:
        if locality.population >= MIN_TOWN_POPULATION:
            towns_by_key[locality.state_id, normalize_name(locality.name)].append(locality)

    areas = set()
    with postal_codes_file.open(encoding="utf-8", newline="") as file:
        for row in csv.reader(file, "excel-tab", quoting=csv.QUOTE_NONE):
            state_id, lat, lng = f"{row[0]}-{row[4]}", float(row[9]), float(row[10])
            areas.update(
                build_area(town, lat, lng)
                for town in towns_by_key[state_id, normalize_name(row[2])]
                if compute_distance_meters(lat, lng, town.lat, town.lng)
                <= MAX_LOCALITY_DISTANCE_KM * 1000
            )
    return areas


def build_area(town: Locality, lat: float, lng: float) -> Locality:
    population = min(town.population, MAX_AREA_POPULATION)
    return town._replace(id=POSTAL_AREA_ID, name="", lat=lat, lng=lng, population=population)


def normalize_name(name: str) -> str:
    """Postal names spell out "St.", have no punctuation, and call New York City "New York"."""
    return re.sub(r"[^a-z]", "", name.lower().replace("st. ", "saint ").removesuffix(" city"))
