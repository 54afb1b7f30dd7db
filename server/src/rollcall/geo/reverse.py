"""Reverse geocoding from the bundled data, without a database or a network call."""

from dataclasses import dataclass

from tzfpy import get_tz

from rollcall.geo.localities import Locality, find_surroundings
from rollcall.geo.states import StateShape, find_state

CELL_DEGREES = 5


@dataclass(frozen=True)
class Address:
    """Where a point is. `locality` is the nearest named place, which may be a district."""

    state: StateShape
    city: Locality | None
    locality: Locality | None
    time_zone: str

    @property
    def country(self) -> str:
        return self.state.country

    @property
    def park_fields(self) -> dict[str, str | int | None]:
        """The values of a park's columns that follow from its position."""
        return {
            "country": self.country,
            "state_id": self.state.id,
            "city_id": self.city.id if self.city else None,
            "time_zone": self.time_zone,
        }


def reverse_geocode(lat: float, lng: float) -> Address | None:
    """Return the address of the point, or None on the open sea."""
    state = find_state(lat, lng)
    if state is None:
        return None
    surroundings = find_surroundings(state.id, lat, lng)
    return Address(
        state=state,
        city=surroundings.city if surroundings else None,
        locality=surroundings.nearest if surroundings else None,
        time_zone=get_tz(lng, lat),
    )


def get_map_cell(lat: float, lng: float) -> tuple[float, float]:
    """A sort key for many lookups: in its order, successive points hit the same cached states."""
    return lat // CELL_DEGREES, lng // CELL_DEGREES
