"""The bundled GeoNames localities: cities, towns and the districts that belong to them."""

import csv
import lzma
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cache
from typing import NamedTuple

import numpy as np

from rollcall.geo.distance import KILOMETERS_PER_DEGREE, compute_distances_km
from rollcall.geo.layers import DATA_DIRECTORY

LOCALITIES_PATH = DATA_DIRECTORY / "localities.tsv.xz"
MAX_LOCALITY_DISTANCE_KM = 40
# A locality's reach grows with population ** REACH_EXPONENT. Area alone would give 0.5, which
# lets a metropolis take over the towns next to it.
REACH_EXPONENT = 0.3
MIN_POPULATION = 500


class Locality(NamedTuple):
    """A populated place. `city_id` is its own `id` unless it is a district of another one."""

    id: int
    name: str
    state_id: str
    lat: float
    lng: float
    population: int
    city_id: int

    @property
    def is_city(self) -> bool:
        return self.id == self.city_id


class Surroundings(NamedTuple):
    nearest: Locality
    # The locality with the smallest distance relative to its reach.
    enclosing: Locality


class LocalityIndex:
    """Proximity queries over the localities of one state."""

    def __init__(self, localities: list[Locality]) -> None:
        self._localities = sorted(localities, key=lambda locality: locality.lat)
        self._lats = np.array([locality.lat for locality in self._localities])
        self._lngs = np.array([locality.lng for locality in self._localities])
        populations = np.array([locality.population for locality in self._localities])
        self._reaches = np.maximum(populations, MIN_POPULATION) ** REACH_EXPONENT

    def find_surroundings(self, lat: float, lng: float) -> Surroundings | None:
        """Return None if no locality is within MAX_LOCALITY_DISTANCE_KM."""
        margin = MAX_LOCALITY_DISTANCE_KM / KILOMETERS_PER_DEGREE
        start, stop = self._lats.searchsorted((lat - margin, lat + margin))
        distances = compute_distances_km(lat, lng, self._lats[start:stop], self._lngs[start:stop])
        is_in_range = distances <= MAX_LOCALITY_DISTANCE_KM
        if not is_in_range.any():
            return None
        scores = np.where(is_in_range, distances / self._reaches[start:stop], np.inf)
        return Surroundings(
            self._localities[start + distances.argmin()], self._localities[start + scores.argmin()]
        )


@dataclass(frozen=True)
class Gazetteer:
    cities_by_id: dict[int, Locality]
    indexes_by_state_id: dict[str, LocalityIndex]


def write_localities(localities: Iterable[Locality]) -> None:
    with lzma.open(LOCALITIES_PATH, "wt", encoding="utf-8", newline="") as file:
        csv.writer(file, dialect="excel-tab", lineterminator="\n").writerows(
            (*locality[:-1], "" if locality.is_city else locality.city_id)
            for locality in localities
        )


def read_localities() -> Iterator[Locality]:
    with lzma.open(LOCALITIES_PATH, "rt", encoding="utf-8", newline="") as file:
        for id_, name, state_id, lat, lng, population, city_id in csv.reader(file, "excel-tab"):
            yield Locality(
                int(id_),
                name,
                state_id,
                float(lat),
                float(lng),
                int(population),
                int(city_id or id_),
            )


@cache
def get_gazetteer() -> Gazetteer:
    cities_by_id = {}
    localities_by_state_id = defaultdict(list)
    for locality in read_localities():
        localities_by_state_id[locality.state_id].append(locality)
        if locality.is_city:
            cities_by_id[locality.id] = locality
    return Gazetteer(
        cities_by_id,
        {state_id: LocalityIndex(members) for state_id, members in localities_by_state_id.items()},
    )
