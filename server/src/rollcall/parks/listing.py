"""The park list: nearest first, or by name."""

from functools import lru_cache
from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat
from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    func,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import ARRAY

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant
from rollcall.models.parks import Park
from rollcall.parks.filters import FilterShape, build_condition, read_filters
from rollcall.parks.schemas import ParkPage, ParksQuery
from rollcall.parks.sphere import compute_unit_vector
from rollcall.parks.summaries import SUMMARY_COLUMNS
from rollcall.search.queries import PREFIX_QUERY

DISTANCE_CURSOR: CursorCodec[Any] = CursorCodec(tuple[FiniteFloat, UUID])
NAME_CURSOR: CursorCodec[Any] = CursorCodec(tuple[str, UUID])

ORIGIN = func.cube(bindparam("origin", type_=ARRAY(Double)))
HAS_PREFIX = func.build_prefix_vector(Park.search_vector).bool_op("@@")(PREFIX_QUERY)
# Without a known limit PostgreSQL walks an ordered index, however few matches it estimates.
BOUND_ROW_COUNT = bindparam("row_count", type_=Integer())

get_sort_key = itemgetter("sort_key", "id")


def list_parks(query: ParksQuery, viewer_id: UUID) -> ParkPage:
    shape, parameters = read_filters(query, viewer_id)
    if query.lat is not None and query.lng is not None:
        parameters["origin"] = compute_unit_vector(query.lat, query.lng)
    is_by_distance = "origin" in parameters
    codec = DISTANCE_CURSOR if is_by_distance else NAME_CURSOR
    if query.cursor:
        parameters["after_key"], parameters["after_id"] = codec.decode(query.cursor)

    statement = _build_statement(shape, is_by_distance, bool(query.cursor))
    rows = fetch_rows(statement, parameters | {"row_count": query.limit + 1})
    items, cursor = codec.split_page(sorted(rows, key=get_sort_key), query.limit, get_sort_key)
    return ParkPage.model_validate({"items": items, "next_cursor": cursor})


def _build_sort_key(is_by_distance: bool, *, uses_index: bool) -> ColumnElement[Any]:
    """Both forms give the same value; only the operator and the bare column match an index."""
    if not is_by_distance:
        return (
            Park.sort_name.expression if uses_index else Park.sort_name.concat(build_constant(""))
        )
    if uses_index:
        return Park.position.op("<->", return_type=Double)(ORIGIN)
    return func.cube_distance(Park.position, ORIGIN, type_=Double)


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_statement(
    shape: FilterShape, is_by_distance: bool, has_cursor: bool
) -> Select[*tuple[Any, ...]]:
    uses_prefix_index = shape.has_short_search and is_by_distance
    # Sorting few matches beats walking an ordered index until the page is full.
    has_few_matches = (
        (shape.has_search and not uses_prefix_index)
        or shape.friends_visited
        or "city_id" in shape.place_columns
    )
    sort_key = _build_sort_key(is_by_distance, uses_index=not has_few_matches)
    # Ordering by (distance, id) would disable the GiST index, so `list_parks` orders the ties.
    uses_gist_index = is_by_distance and not has_few_matches
    statement = (
        select(*SUMMARY_COLUMNS, sort_key.label("sort_key"))
        .where(build_condition(shape))
        .order_by("sort_key", *([] if uses_gist_index else [Park.id]))
        .fetch(BOUND_ROW_COUNT, with_ties=uses_gist_index)
    )
    if uses_prefix_index:
        statement = statement.where(HAS_PREFIX)
    if has_cursor:
        after_key = bindparam("after_key", type_=Double() if is_by_distance else Text())
        after_id = bindparam("after_id", type_=Uuid())
        statement = statement.where(tuple_(sort_key, Park.id) > tuple_(after_key, after_id))
    return statement
