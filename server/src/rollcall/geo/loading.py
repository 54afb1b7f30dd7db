"""Copies the bundled states and cities into the database."""

from collections.abc import Collection, Sequence

from sqlalchemy import select, text

from rollcall.core.database import db
from rollcall.geo.localities import iterate_cities
from rollcall.geo.states import get_state_country, list_state_shapes
from rollcall.models.geo import City, State


def load_places(countries: Collection[str] | None = None) -> int:
    """Insert the missing states and cities of `countries` (default: all); return their count."""
    db.execute(text("LOCK TABLE states IN SHARE UPDATE EXCLUSIVE MODE"))
    states = [
        state for state in list_state_shapes() if countries is None or state.country in countries
    ]
    state_ids = [state.id for state in states]
    stored_ids = {*db.scalars(select(State.id)), *db.scalars(select(City.id))}
    state_rows = [
        (state.id, state.country, state.name) for state in states if state.id not in stored_ids
    ]
    city_rows = [
        (id_, get_state_country(state_id), state_id, name, lat, lng, population)
        for id_, name, state_id, lat, lng, population, _ in iterate_cities(state_ids)
        if id_ not in stored_ids
    ]
    _copy_rows("states (id, country, name)", state_rows)
    _copy_rows("cities (id, country, state_id, name, lat, lng, population)", city_rows)
    if city_rows:
        db.execute(text("ANALYZE states, cities"))
    return len(state_rows) + len(city_rows)


def _copy_rows(target: str, rows: Sequence[Sequence[object]]) -> None:
    cursor = db.connection().connection.cursor()
    with cursor.copy(f"COPY {target} FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)
