"""The bundled GeoNames localities: cities, towns and the districts that belong to them.

They are kept as the bytes of their file and parsed on demand, to keep an API worker small.
"""

import csv
import lzma
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import cache, lru_cache
from typing import NamedTuple

import numpy as np

from rollcall.geo.distance import KILOMETERS_PER_DEGREE, compute_distances_km
from rollcall.geo.layers import DATA_DIRECTORY
from rollcall.geo.states import MAX_CACHED_STATE_COUNT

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
    # The city of the locality with the smallest distance relative to its reach.
    city: Locality


class LocalityIndex:
    """Proximity queries over the localities of one state."""

    def __init__(self, lines: list[str]) -> None:
        self._lines = sorted(lines, key=lambda line: next(_parse_lines([line])).lat)
        localities = list(_parse_lines(self._lines))
        self._lats = np.array([locality.lat for locality in localities])
        self._lngs = np.array([locality.lng for locality in localities])
        populations = np.array([locality.population for locality in localities])
        self._reaches = np.maximum(populations, MIN_POPULATION) ** REACH_EXPONENT
        indexes_by_id = {locality.id: index for index, locality in enumerate(localities)}
        self._city_indexes = np.array([indexes_by_id[locality.city_id] for locality in localities])

    def find_surroundings(self, lat: float, lng: float) -> Surroundings | None:
        """Return None if no locality is within MAX_LOCALITY_DISTANCE_KM."""
        margin = MAX_LOCALITY_DISTANCE_KM / KILOMETERS_PER_DEGREE
        start, stop = self._lats.searchsorted((lat - margin, lat + margin))
        distances = compute_distances_km(lat, lng, self._lats[start:stop], self._lngs[start:stop])
        is_in_range = distances <= MAX_LOCALITY_DISTANCE_KM
        if not is_in_range.any():
            return None
        scores = np.where(is_in_range, distances / self._reaches[start:stop], np.inf)
        nearest_line = self._lines[start + distances.argmin()]
        city_line = self._lines[self._city_indexes[start + scores.argmin()]]
        return Surroundings(*_parse_lines([nearest_line, city_line]))


@lru_cache(MAX_CACHED_STATE_COUNT)
def get_locality_index(state_id: str) -> LocalityIndex:
    return LocalityIndex(_read_lines(state_id))


def iterate_cities(state_ids: Iterable[str] | None = None) -> Iterator[Locality]:
    """The localities of `state_ids` (default: all) that are not districts."""
    for state_id in _read_text_by_state_id() if state_ids is None else state_ids:
        localities = _parse_lines(_read_lines(state_id))
        yield from (locality for locality in localities if locality.is_city)


def write_localities(localities: Iterable[Locality]) -> None:
    with lzma.open(LOCALITIES_PATH, "wt", encoding="utf-8", newline="") as file:
        csv.writer(file, "excel-tab", lineterminator="\n").writerows(
            (*locality[:-1], "" if locality.is_city else locality.city_id)
            for locality in localities
        )


@cache
def _read_text_by_state_id() -> dict[str, bytearray]:
    text_by_state_id: dict[str, bytearray] = defaultdict(bytearray)
    with lzma.open(LOCALITIES_PATH) as file:
        for line in file:
            text_by_state_id[line.split(b"\t", 3)[2].decode()] += line
    return text_by_state_id


def _read_lines(state_id: str) -> list[str]:
    return _read_text_by_state_id().get(state_id, b"").decode().splitlines()


def _parse_lines(lines: Iterable[str]) -> Iterator[Locality]:
    for id_, name, state_id, lat, lng, population, city_id in csv.reader(lines, "excel-tab"):
        yield Locality(
            int(id_), name, state_id, float(lat), float(lng), int(population), int(city_id or id_)
        )
