"""The countries, states and cities that have parks."""

from functools import lru_cache
from operator import itemgetter
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import Select, Text, bindparam, func, select, tuple_

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec
from rollcall.core.schemas import MAX_INT32, CityId
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant, select_once
from rollcall.geo.columns import CITY_COLUMNS
from rollcall.geo.places import build_place_conditions, read_place
from rollcall.geo.schemas import CitiesQuery
from rollcall.models.geo import City, State
from rollcall.models.park_totals import CityTotal, CountryTotal, StateTotal
from rollcall.parks.schemas import CityFacetPage, CountryFacetList, StateFacetList, StateFacetsQuery
from rollcall.search.queries import SEARCH_QUERY
from rollcall.search.terms import parse_search

CITY_CURSOR: CursorCodec[Any] = CursorCodec(
    tuple[Annotated[int, Field(ge=1, le=MAX_INT32)], str, CityId]
)

SELECT_COUNTRIES = select(CountryTotal.__table__).order_by(CountryTotal.country)
_name_prefix = select_once(func.fold_text(bindparam("query", type_=Text)))
SELECT_STATES = (
    select(State.id, State.name, State.country, StateTotal.park_count, StateTotal.bounds)
    .join_from(StateTotal, State, State.id == StateTotal.state_id)
    .where(State.country == StateTotal.country, func.starts_with(State.sort_name, _name_prefix))
    .order_by(State.sort_name, State.id)
)
SELECT_STATES_OF_COUNTRY = SELECT_STATES.where(StateTotal.country == bindparam("country"))


def list_country_facets() -> CountryFacetList:
    return CountryFacetList.model_validate({"items": fetch_rows(SELECT_COUNTRIES)})


def list_state_facets(query: StateFacetsQuery) -> StateFacetList:
    statement = SELECT_STATES_OF_COUNTRY if query.country else SELECT_STATES
    rows = fetch_rows(statement, {"country": query.country, "query": query.query})
    return StateFacetList.model_validate({"items": rows})


def list_city_facets(query: CitiesQuery) -> CityFacetPage:
    place = read_place(query.country, query.state_id)
    search = parse_search(query.query)
    parameters = place | (search._asdict() if search else {})
    if query.cursor:
        count, name, city_id = CITY_CURSOR.decode(query.cursor)
        parameters |= {"after_count": -count, "after_name": name, "after_id": city_id}
    statement = _build_cities_statement(tuple(place), bool(search), bool(query.cursor), query.limit)
    items, cursor = CITY_CURSOR.split_page(
        fetch_rows(statement, parameters), query.limit, itemgetter("park_count", "sort_name", "id")
    )
    return CityFacetPage.model_validate({"items": items, "next_cursor": cursor})


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_cities_statement(
    place_columns: tuple[str, ...], has_search: bool, has_cursor: bool, limit: int
) -> Select[*tuple[Any, ...]]:
    conditions = build_place_conditions(CityTotal.__table__, place_columns)
    # `0 - x` matches no index, so a search sorts its few matches and skips the other cities.
    rank = build_constant(0) - CityTotal.park_count if has_search else -CityTotal.park_count
    sort_key = (rank, CityTotal.sort_name, CityTotal.city_id)
    if has_cursor:
        after = tuple_(bindparam("after_count"), bindparam("after_name"), bindparam("after_id"))
        conditions.append(tuple_(*sort_key) > after)
    if has_search:
        conditions.append(CityTotal.search_vector.bool_op("@@")(SEARCH_QUERY))
    page = (
        select(CityTotal.city_id, CityTotal.sort_name, CityTotal.park_count, CityTotal.bounds)
        .where(*conditions)
        .order_by(*sort_key)
        .limit(build_constant(limit + 1))
        .subquery()
    )
    return (
        select(*CITY_COLUMNS, page.c.sort_name, page.c.park_count, page.c.bounds)
        .join_from(page, City, City.id == page.c.city_id)
        .order_by(page.c.park_count.desc(), page.c.sort_name, page.c.city_id)
    )
