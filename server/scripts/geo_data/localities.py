"""Localities from GeoNames, each with its state and the city that it belongs to."""

import csv
import math
from collections import Counter, defaultdict
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import shapely

from rollcall.geo.distance import compute_distances_km
from rollcall.geo.localities import Locality
from rollcall.geo.states import find_state, list_state_shapes

# GeoNames feature codes: sections of a city, and abandoned, destroyed or historical places.
DISTRICT_CODES = {"PPLX", "PPLQ", "PPLW", "PPLH"}
SEAT_CODES = {"PPLC", "PPLA", "PPLA2", "PPLA3"}
MIN_ABSORBING_POPULATION = 50_000
# GeoNames gives some parts of a city the whole city's population, often from a later census.
# A large seat of government therefore outranks places up to this many times its size,
SEAT_POPULATION_FACTOR = 1.6
# and a district with more than this share of its city's population counts as having none.
MAX_DISTRICT_SHARE = 0.8
MAX_CITY_RADIUS_KM = 25
MAX_DISTRICT_DISTANCE_KM = 45
# The share of a GeoNames division's places in one state from which all of them are put there.
DIVISION_MAJORITY = 0.8
# US division codes stop at the county, so only cities that fill their counties absorb places.
US_COUNTIES_BY_CITY = {
    ("NY", "New York City"): {"005", "047", "061", "081", "085"},
    ("CA", "San Francisco"): {"075"},
    ("CO", "Denver"): {"031"},
    ("DC", "Washington"): {"001"},
    ("MD", "Baltimore"): {"510"},
    ("PA", "Philadelphia"): {"101"},
}


@dataclass
class Place:
    locality: Locality
    country: str
    feature_code: str
    division_codes: tuple[str, ...]

    @property
    def weight(self) -> float:
        """A place can belong only to a city of greater weight."""
        population = self.locality.population
        is_large_seat = self.feature_code in SEAT_CODES and population >= MIN_ABSORBING_POPULATION
        return population * SEAT_POPULATION_FACTOR if is_large_seat else population


def build_localities(cities_file: Path) -> list[Locality]:
    places = read_places(cities_file)
    apply_division_majorities(places)
    places_by_state_id = defaultdict(list)
    for place in places:
        places_by_state_id[place.locality.state_id].append(place)
    return [
        locality
        for _, members in sorted(places_by_state_id.items())
        for locality in sorted(assign_cities(members))
    ]


def read_places(cities_file: Path) -> list[Place]:
    places = []
    with cities_file.open(encoding="utf-8", newline="") as file:
        for row in csv.reader(file, "excel-tab", quoting=csv.QUOTE_NONE):
            if not row:
                continue
            id_, lat, lng = int(row[0]), round(float(row[4]), 3), round(float(row[5]), 3)
            if state_id := find_state_id(lat, lng, country=row[8]):
                locality = Locality(id_, row[1], state_id, lat, lng, int(row[14]), city_id=id_)
                places.append(Place(locality, row[8], row[7], tuple(row[10:14])))
    return places


def find_state_id(lat: float, lng: float, country: str) -> str | None:
    """Trust `country` over the generalized border, unless it is a territory without states."""
    state = find_state(lat, lng)
    if state is None or state.country == country:
        return state.id if state else None
    point = shapely.Point(lng, lat)
    candidates = [other for other in list_state_shapes() if other.country == country]
    return min(candidates, key=lambda other: other.geometry.distance(point), default=state).id


def apply_division_majorities(places: list[Place]) -> None:
    """Move places that a generalized border cuts off to the state of their GeoNames division."""
    divisions = defaultdict(list)
    for place in places:
        divisions[place.country, place.division_codes[0]].append(place)
    geometries = {state.id: state.geometry for state in list_state_shapes()}
    for members in divisions.values():
        state_id, count = Counter(place.locality.state_id for place in members).most_common(1)[0]
        if count < DIVISION_MAJORITY * len(members):
            continue
        for place in members:
            point = shapely.Point(place.locality.lng, place.locality.lat)
            if geometries[state_id].dwithin(point, 0.05):
                place.locality = place.locality._replace(state_id=state_id)


def is_in_divisions_of(place: Place, city: Place) -> bool:
    if city.country == "US":
        counties = US_COUNTIES_BY_CITY.get((city.division_codes[0], city.locality.name), set())
        return place.division_codes[1] in counties
    code_pairs = zip(city.division_codes, place.division_codes, strict=True)
    return all(code == other for code, other in code_pairs if code and other)


def assign_cities(places: list[Place]) -> list[Locality]:
    """Return the localities of one state with `city_id` set."""
    places = sorted(places, key=lambda place: -place.weight)
    absorb_into_large_cities(places)
    attach_districts(places)
    clear_copied_populations(places)
    return [place.locality for place in places]


def absorb_into_large_cities(places: list[Place]) -> None:
    """Attach the places in a large city's radius and divisions. `places` is sorted by weight."""
    lats = np.array([place.locality.lat for place in places])
    lngs = np.array([place.locality.lng for place in places])
    for city_rank, city in enumerate(places):
        center = city.locality
        if center.population < MIN_ABSORBING_POPULATION:
            break
        if not center.is_city or city.feature_code in DISTRICT_CODES:
            continue
        radius_km = min(MAX_CITY_RADIUS_KM, 0.012 * math.sqrt(center.population))
        distances = compute_distances_km(center.lat, center.lng, lats, lngs)
        for rank in np.flatnonzero(distances <= radius_km):
            place = places[rank]
            if rank > city_rank and place.locality.is_city and is_in_divisions_of(place, city):
                place.locality = place.locality._replace(city_id=center.id)


def attach_districts(places: list[Place]) -> None:
    """Attach each remaining district to the larger city that is nearest relative to its area."""
    unattached = [place for place in places if place.locality.is_city]
    cities = [place for place in unattached if place.feature_code not in DISTRICT_CODES]
    lats = np.array([city.locality.lat for city in cities])
    lngs = np.array([city.locality.lng for city in cities])
    populations = np.array([max(city.locality.population, 1) for city in cities])
    weights = np.array([max(city.weight, 1) for city in cities])
    for place in unattached:
        if place.feature_code not in DISTRICT_CODES:
            continue
        district = place.locality
        distances = compute_distances_km(district.lat, district.lng, lats, lngs)
        is_candidate = (distances <= MAX_DISTRICT_DISTANCE_KM) & (weights > place.weight)
        if is_candidate.any():
            scores = np.where(is_candidate, distances / np.sqrt(populations), np.inf)
            place.locality = district._replace(city_id=cities[scores.argmin()].locality.id)


def clear_copied_populations(places: list[Place]) -> None:
    """A copied population would let a district reach far into the neighbouring towns."""
    populations_by_id = {place.locality.id: place.locality.population for place in places}
    for place in places:
        district = place.locality
        if district.is_city or district.population < MIN_ABSORBING_POPULATION:
            continue
        if district.population > MAX_DISTRICT_SHARE * populations_by_id[district.city_id]:
            place.locality = district._replace(population=0)
