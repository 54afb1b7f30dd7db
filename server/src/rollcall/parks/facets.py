"""Result counts: in all, and per country, state and city."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select, tuple_

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_json_object
from rollcall.geo.columns import CITY_COLUMNS
from rollcall.models.geo import City, State
from rollcall.models.parks import Park
from rollcall.parks.cache import compute_once, read_directory_revision
from rollcall.parks.filters import (
    Criteria,
    FilterShape,
    build_condition,
    build_is_confirmed,
    build_is_in_scope,
    build_is_unknown,
    resolve_criteria,
)
from rollcall.parks.schemas import (
    AttributeFilters,
    CityFacetPage,
    CityFacetsQuery,
    CountryFacetList,
    ParkCount,
    ParkFilters,
    StateFacetList,
    StateFacetsQuery,
)
from rollcall.search.terms import SEARCH_QUERY

CITY_CURSOR = CursorCodec(tuple[int, int])


def count_parks(filters: ParkFilters, viewer_id: UUID) -> ParkCount:
    criteria = resolve_criteria(filters, viewer_id)
    return compute_once(_compute_count, criteria, revision=read_directory_revision())


def list_country_facets(filters: AttributeFilters, viewer_id: UUID) -> CountryFacetList:
    criteria = resolve_criteria(filters, viewer_id)
    return compute_once(_compute_countries, criteria, revision=read_directory_revision())


def list_state_facets(query: StateFacetsQuery, viewer_id: UUID) -> StateFacetList:
    criteria = resolve_criteria(query, viewer_id)
    return compute_once(_compute_states, criteria, revision=read_directory_revision())


def list_city_facets(query: CityFacetsQuery, viewer_id: UUID) -> CityFacetPage:
    criteria = resolve_criteria(query, viewer_id)
    return compute_once(
        _compute_cities, criteria, query.cursor, query.limit, revision=read_directory_revision()
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_count_statement(shape: FilterShape) -> Select[int, int]:
    return select(
        func.count().filter(build_is_confirmed(shape)).label("count"),
        func.count().filter(build_is_unknown(shape)).label("unknown_count"),
    ).where(build_is_in_scope(shape))


def _compute_count(criteria: Criteria) -> ParkCount:
    (row,) = fetch_rows(_build_count_statement(criteria.shape), criteria.parameters)
    return ParkCount.model_validate(row)


@lru_cache(STATEMENT_CACHE_SIZE)
def _select_groups(shape: FilterShape, key: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    bounds = build_json_object(
        west=func.min(Park.lng),
        south=func.min(Park.lat),
        east=func.max(Park.lng),
        north=func.max(Park.lat),
    )
    return (
        select(key, func.count().label("park_count"), bounds.label("bounds"))
        .where(build_condition(shape))
        .group_by(key)
    )


def _compute_countries(criteria: Criteria) -> CountryFacetList:
    statement = _select_groups(criteria.shape, Park.country).order_by(Park.country)
    return CountryFacetList.model_validate({"items": fetch_rows(statement, criteria.parameters)})


def _compute_states(criteria: Criteria) -> StateFacetList:
    groups = _select_groups(criteria.shape, Park.state_id).subquery()
    statement = (
        select(State.id, State.name, groups.c.park_count, groups.c.bounds)
        .join_from(groups, State, State.id == groups.c.state_id)
        .order_by(func.fold_text(State.name).collate("C"))
    )
    return StateFacetList.model_validate({"items": fetch_rows(statement, criteria.parameters)})


def _compute_cities(criteria: Criteria, cursor: str | None, limit: int) -> CityFacetPage:
    """A park's search vector includes its city's words, so the search also narrows the groups."""
    groups = _select_groups(criteria.shape, Park.city_id).subquery()
    statement = (
        select(*CITY_COLUMNS, groups.c.park_count, groups.c.bounds)
        .join_from(groups, City, City.id == groups.c.city_id)
        .order_by(groups.c.park_count.desc(), City.id.desc())
        .limit(limit + 1)
    )
    if criteria.shape.has_search:
        statement = statement.where(func.ts_match_vq(City.search_vector, SEARCH_QUERY))
    if cursor:
        statement = statement.where(
            tuple_(groups.c.park_count, City.id) < CITY_CURSOR.decode(cursor)
        )
    items, next_cursor = CITY_CURSOR.split_page(
        fetch_rows(statement, criteria.parameters),
        limit,
        lambda row: (row["park_count"], row["id"]),
    )
    return CityFacetPage.model_validate({"items": items, "next_cursor": next_cursor})
