"""The bundled GeoNames localities: cities, towns and the districts that belong to them.

They are kept as arrays, sorted by state and latitude, which keeps an API worker small.
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cache
from itertools import pairwise, starmap
from typing import Any, NamedTuple

import numpy as np
from numpy.typing import NDArray

from rollcall.geo.distance import KILOMETERS_PER_DEGREE, compute_distances_km
from rollcall.geo.layers import DATA_DIRECTORY

LOCALITIES_PATH = DATA_DIRECTORY / "localities.npz"
STEPS_PER_DEGREE = 1000
MAX_LOCALITY_DISTANCE_KM = 40
# A locality's reach grows with population ** REACH_EXPONENT. Area alone would give 0.5, which
# lets a metropolis take over the towns next to it.
REACH_EXPONENT = 0.3
MIN_POPULATION = 500
# The id of a nameless district that marks the centre of a postal code.
POSTAL_AREA_ID = 0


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


@dataclass(frozen=True)
class LocalityTable:
    """Each array has one item per locality."""

    ids: NDArray[np.int32]
    lat_steps: NDArray[np.int32]
    lng_steps: NDArray[np.int32]
    populations: NDArray[np.int32]
    city_indexes: NDArray[np.int32]
    # One name a line, and the offset of each line followed by that of the end.
    names: bytes
    name_offsets: NDArray[np.int32]
    indexes_by_state_id: dict[str, range]

    def build_locality(self, index: int, state_id: str) -> Locality:
        return Locality(
            id=int(self.ids[index]),
            name=self.names[self.name_offsets[index] : self.name_offsets[index + 1] - 1].decode(),
            state_id=state_id,
            lat=int(self.lat_steps[index]) / STEPS_PER_DEGREE,
            lng=int(self.lng_steps[index]) / STEPS_PER_DEGREE,
            population=int(self.populations[index]),
            city_id=int(self.ids[self.city_indexes[index]]),
        )


def find_surroundings(state_id: str, lat: float, lng: float) -> Surroundings | None:
    """Return None if the state has no locality within MAX_LOCALITY_DISTANCE_KM."""
    table = _read_table()
    band = _find_latitude_band(table, state_id, lat)
    distances = compute_distances_km(
        lat, lng, table.lat_steps[band] / STEPS_PER_DEGREE, table.lng_steps[band] / STEPS_PER_DEGREE
    )
    distances[distances > MAX_LOCALITY_DISTANCE_KM] = np.inf
    named_distances = np.where(table.ids[band] == POSTAL_AREA_ID, np.inf, distances)
    if np.isinf(named_distances).all():
        return None
    reaches = np.maximum(table.populations[band], MIN_POPULATION) ** REACH_EXPONENT
    city_index = table.city_indexes[band][(distances / reaches).argmin()]
    return Surroundings(
        nearest=table.build_locality(band.start + named_distances.argmin(), state_id),
        city=table.build_locality(city_index, state_id),
    )


def _find_latitude_band(table: LocalityTable, state_id: str, lat: float) -> slice:
    indexes = table.indexes_by_state_id.get(state_id, range(0))
    margin = MAX_LOCALITY_DISTANCE_KM / KILOMETERS_PER_DEGREE
    limits = (np.array([lat - margin, lat + margin]) * STEPS_PER_DEGREE).astype(np.int32)
    return slice(
        *indexes.start + table.lat_steps[indexes.start : indexes.stop].searchsorted(limits)
    )


def iterate_cities(state_ids: Iterable[str] | None = None) -> Iterator[Locality]:
    """The localities of `state_ids` (default: all) that are not districts."""
    table = _read_table()
    for state_id in table.indexes_by_state_id if state_ids is None else state_ids:
        for index in table.indexes_by_state_id.get(state_id, ()):
            if table.city_indexes[index] == index:
                yield table.build_locality(index, state_id)


def write_localities(localities: Iterable[Locality]) -> None:
    rows = sorted(localities, key=lambda row: (row.state_id, row.lat, row))
    indexes_by_id = {row.id: index for index, row in enumerate(rows)}
    state_ids, state_sizes = np.unique([row.state_id for row in rows], return_counts=True)
    integers = {
        "ids": [row.id for row in rows],
        "lat_steps": [round(row.lat * STEPS_PER_DEGREE) for row in rows],
        "lng_steps": [round(row.lng * STEPS_PER_DEGREE) for row in rows],
        "populations": [row.population for row in rows],
        "city_offsets": [indexes_by_id[row.city_id] - index for index, row in enumerate(rows)],
    }
    arrays: dict[str, Any] = {name: np.array(values, np.int32) for name, values in integers.items()}
    names = np.frombuffer("".join(f"{row.name}\n" for row in rows).encode(), np.uint8)
    np.savez_compressed(
        LOCALITIES_PATH, names=names, state_ids=state_ids, state_sizes=state_sizes, **arrays
    )


@cache
def _read_table() -> LocalityTable:
    with np.load(LOCALITIES_PATH) as arrays:
        names, city_offsets = arrays["names"], arrays["city_offsets"]
        state_ranges = starmap(range, pairwise([0, *arrays["state_sizes"].cumsum()]))
        return LocalityTable(
            ids=arrays["ids"],
            lat_steps=arrays["lat_steps"],
            lng_steps=arrays["lng_steps"],
            populations=arrays["populations"],
            city_indexes=city_offsets + np.arange(len(city_offsets), dtype=np.int32),
            names=names.tobytes(),
            name_offsets=np.insert(np.flatnonzero(names == ord("\n")) + 1, 0, 0).astype(np.int32),
            indexes_by_state_id=dict(zip(arrays["state_ids"].tolist(), state_ranges, strict=True)),
        )
