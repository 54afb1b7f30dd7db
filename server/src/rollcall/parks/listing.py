"""The park list: nearest first, or by name."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import FiniteFloat
from sqlalchemy import ColumnElement, Double, Select, Text, Uuid, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import ARRAY

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant
from rollcall.models.parks import Park
from rollcall.parks.filters import FilterShape, build_condition, resolve_criteria
from rollcall.parks.schemas import ParkPage, ParksQuery
from rollcall.parks.sphere import compute_unit_vector
from rollcall.parks.summaries import SUMMARY_COLUMNS

DISTANCE_CURSOR: CursorCodec[Any] = CursorCodec(tuple[FiniteFloat, UUID])
NAME_CURSOR: CursorCodec[Any] = CursorCodec(tuple[str, UUID])

ORIGIN = func.cube(bindparam("origin", type_=ARRAY(Double)))


def list_parks(query: ParksQuery, viewer_id: UUID) -> ParkPage:
    criteria = resolve_criteria(query, viewer_id)
    parameters = criteria.parameters | {"viewer_id": viewer_id}
    if query.lat is not None and query.lng is not None:
        parameters["origin"] = compute_unit_vector(query.lat, query.lng)
    is_by_distance = "origin" in parameters
    codec = DISTANCE_CURSOR if is_by_distance else NAME_CURSOR
    if query.cursor:
        parameters["after_key"], parameters["after_id"] = codec.decode(query.cursor)

    statement = _build_statement(criteria.shape, is_by_distance, bool(query.cursor), query.limit)
    rows = fetch_rows(statement, parameters)
    items, cursor = codec.split_page(rows, query.limit, lambda row: (row["sort_key"], row["id"]))
    return ParkPage.model_validate({"items": items, "next_cursor": cursor})


def _is_selective(shape: FilterShape) -> bool:
    """True when sorting all matches beats walking an ordered index until the page is full."""
    has_narrow_search = shape.has_search and not shape.is_search_broad
    return has_narrow_search or shape.friends_visited or "city_id" in shape.place_columns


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
    shape: FilterShape, is_by_distance: bool, has_cursor: bool, limit: int
) -> Select[*tuple[Any, ...]]:
    is_selective = _is_selective(shape)
    sort_key = _build_sort_key(is_by_distance, uses_index=not is_selective)
    row_count = build_constant(limit + 1)
    # Ordering by (distance, id) would disable the GiST index, so ties are ordered outside.
    candidates = (
        select(Park.id, sort_key.label("sort_key"))
        .where(build_condition(shape, uses_search_index=is_selective))
        .order_by("sort_key")
        .fetch(row_count, with_ties=True)
    )
    if has_cursor:
        after_key = bindparam("after_key", type_=Double() if is_by_distance else Text())
        after_id = bindparam("after_id", type_=Uuid())
        candidates = candidates.where(tuple_(sort_key, Park.id) > tuple_(after_key, after_id))
    page = candidates.subquery()
    return (
        select(*SUMMARY_COLUMNS, page.c.sort_key)
        .join_from(page, Park, Park.id == page.c.id)
        .order_by(page.c.sort_key, page.c.id)
        .limit(row_count)
    )
