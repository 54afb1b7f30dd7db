"""Subqueries that turn a state id or a city id into the `{id, name}` object of a response."""

from typing import Any

from sqlalchemy import Label, SQLColumnExpression, select

from rollcall.core.sql import build_json_object
from rollcall.models.geo import City, State


def build_state_column(state_id: SQLColumnExpression[Any]) -> Label[Any]:
    state = build_json_object(id=State.id, name=State.name)
    return select(state).where(State.id == state_id).correlate_except(State).label("state")


def build_city_column(city_id: SQLColumnExpression[Any]) -> Label[Any]:
    city = build_json_object(id=City.id, name=City.name)
    return select(city).where(City.id == city_id).correlate_except(City).label("city")


# The fields of `CitySummary`.
CITY_COLUMNS = (
    City.id,
    City.name,
    City.country,
    City.lat,
    City.lng,
    build_state_column(City.state_id),
)
