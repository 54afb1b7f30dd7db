"""The list of all cities, with or without parks."""

from functools import lru_cache
from typing import Any

from sqlalchemy import Select, bindparam, select, tuple_

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant
from rollcall.geo.columns import CITY_COLUMNS
from rollcall.geo.places import build_place_conditions, read_place
from rollcall.geo.schemas import CitiesQuery, CityPage
from rollcall.models.geo import City
from rollcall.search.queries import UNCORRECTED_SEARCH_QUERY
from rollcall.search.terms import parse_search

CURSOR = CursorCodec(tuple[int, int])


def list_cities(query: CitiesQuery) -> CityPage:
    place = read_place(query.country, query.state_id)
    search = parse_search(query.query)
    parameters = place | (search._asdict() if search else {})
    if query.cursor:
        parameters["after_population"], parameters["after_id"] = CURSOR.decode(query.cursor)
    statement = _build_statement(tuple(place), bool(search), bool(query.cursor), query.limit)
    items, cursor = CURSOR.split_page(
        fetch_rows(statement, parameters), query.limit, lambda row: (row["population"], row["id"])
    )
    return CityPage.model_validate({"items": items, "next_cursor": cursor})


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_statement(
    place_columns: tuple[str, ...], has_search: bool, has_cursor: bool, limit: int
) -> Select[*tuple[Any, ...]]:
    conditions = build_place_conditions(City.__table__, place_columns)
    if has_cursor:
        after = tuple_(bindparam("after_population"), bindparam("after_id"))
        conditions.append(tuple_(City.population, City.id) < after)
    if has_search:
        conditions.append(City.search_vector.bool_op("@@")(UNCORRECTED_SEARCH_QUERY))
    # "+ 0" rules out the population indexes, through which a search would test every city.
    population = City.population + build_constant(0) if has_search else City.population
    return (
        select(*CITY_COLUMNS, City.population)
        .where(*conditions)
        .order_by(population.desc(), City.id.desc())
        .limit(build_constant(limit + 1))
    )
