"""Filters by country, state and city, on any table that has their columns."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, FromClause, bindparam

from rollcall.geo.states import get_state_country


def read_place(
    country: str | None, state_id: str | None, city_id: int | None = None
) -> dict[str, str | int]:
    """Return the given values by column name, as parameters for `build_place_conditions`."""
    if state_id and get_state_country(state_id) == country:
        # PostgreSQL would take the two as independent, expect few rows, and sort the whole state.
        country = None
    values = {"country": country, "state_id": state_id, "city_id": city_id}
    return {name: value for name, value in values.items() if value}


def build_place_conditions(
    table: FromClause, column_names: Iterable[str]
) -> list[ColumnElement[bool]]:
    return [table.c[name] == bindparam(name) for name in column_names]
