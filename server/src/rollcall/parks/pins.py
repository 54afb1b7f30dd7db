"""Map pins: the parks in a box, grouped on a grid so that the response has a bounded size."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, case, func, select, true, union_all

from rollcall.core.database import fetch_rows
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant
from rollcall.geo.places import build_place_conditions
from rollcall.models.park_totals import MIN_CELL_LEVEL, CellTotal
from rollcall.models.parks import Park
from rollcall.parks.filters import (
    FilterShape,
    build_condition,
    read_filters,
)
from rollcall.parks.grid import (
    SQUARE_DEGREES,
    build_cell_key,
    build_grid,
    build_has_position,
    build_has_square,
)
from rollcall.parks.schemas import ParkPinList, PinsQuery
from rollcall.parks.visits import VISITED_PARKS, build_is_visited

ONE = build_constant(1)
# Positions are given in whole steps of about a metre.
STEPS_PER_DEGREE = build_constant(100_000)
# Larger than the rounding error of a total's sums.
TOLERANCE_DEGREES = build_constant("1e-7")


def list_pins(query: PinsQuery, viewer_id: UUID) -> ParkPinList:
    shape, parameters = read_filters(query, viewer_id)
    grid = build_grid(query)
    uses_totals = grid.level >= MIN_CELL_LEVEL and _has_totals(shape)
    statement = _build_statement(shape, uses_totals, grid.crosses_antimeridian)
    return ParkPinList.model_validate(
        {"items": fetch_rows(statement, parameters | grid.parameters)}
    )


def _has_totals(shape: FilterShape) -> bool:
    return shape.place_columns in ((), ("country",)) and not (
        any(shape.attributes) or shape.unknown_only or shape.has_search or shape.friends_visited
    )


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_statement(
    shape: FilterShape, uses_totals: bool, crosses_antimeridian: bool
) -> Select[*tuple[Any, ...]]:
    group = _group_totals if uses_totals else _group_parks
    cells = group(shape, crosses_antimeridian).subquery()
    return select(
        _round_degrees(cells.c.lat).label("lat"),
        _round_degrees(cells.c.lng).label("lng"),
        cells.c.park_count,
        cells.c.park_id,
        select(Park.name).where(Park.id == cells.c.park_id).label("name"),
        build_is_visited(cells.c.park_id).label("visited"),
    )


def _round_degrees(degrees: ColumnElement[float]) -> ColumnElement[float]:
    return func.round(degrees * STEPS_PER_DEGREE).op("/")(STEPS_PER_DEGREE)


def _group_parks(shape: FilterShape, crosses_antimeridian: bool) -> Select[*tuple[Any, ...]]:
    cell_key = build_cell_key(Park.lat, Park.lng)
    is_in_box = build_has_position(Park.__table__, crosses_antimeridian)
    if shape.has_search:
        # A generic plan takes any box for small. IS TRUE matches no index, so the search leads.
        is_in_box = is_in_box.is_(true())
    return (
        select(
            func.avg(Park.lat).label("lat"),
            func.avg(Park.lng).label("lng"),
            func.count().label("park_count"),
            case((func.count() == ONE, func.array_agg(Park.id)[ONE])).label("park_id"),
        )
        .where(build_condition(shape, has_box=True), is_in_box)
        .group_by(*cell_key)
        .order_by(*cell_key)
    )


def _group_totals(shape: FilterShape, crosses_antimeridian: bool) -> Select[*tuple[Any, ...]]:
    """A total has no park id, so a cell's only park is found by its position."""
    totals = _select_totals(shape, crosses_antimeridian)
    cell_key = build_cell_key(totals.c.lat, totals.c.lng)
    park_count = func.sum(totals.c.park_count)
    cells = (
        select(
            func.sum(totals.c.lat_sum).op("/")(park_count).label("lat"),
            func.sum(totals.c.lng_sum).op("/")(park_count).label("lng"),
            park_count.label("park_count"),
        )
        .group_by(*cell_key)
        .having(park_count >= ONE)
        .order_by(*cell_key)
        .subquery()
    )
    park_id = select(Park.id).where(
        build_condition(shape),
        Park.lat.between(cells.c.lat - TOLERANCE_DEGREES, cells.c.lat + TOLERANCE_DEGREES),
        Park.lng.between(cells.c.lng - TOLERANCE_DEGREES, cells.c.lng + TOLERANCE_DEGREES),
    )
    only_park_id = case((cells.c.park_count == ONE, park_id.limit(ONE).scalar_subquery()))
    # OFFSET keeps PostgreSQL from repeating the lookup for each column that uses it.
    return select(cells, only_park_id.label("park_id")).offset(build_constant(0))


def _select_totals(shape: FilterShape, crosses_antimeridian: bool) -> Subquery:
    """The squares in the grid by their south-west corner, and the parks to subtract from them."""
    totals = select(
        (CellTotal.y * SQUARE_DEGREES).label("lat"),
        (CellTotal.x * SQUARE_DEGREES).label("lng"),
        CellTotal.park_count,
        CellTotal.lat_sum,
        CellTotal.lng_sum,
    ).where(
        build_has_square(crosses_antimeridian),
        *build_place_conditions(CellTotal.__table__, shape.place_columns),
    )
    if not shape.not_visited:
        return totals.subquery()
    lat, lng = VISITED_PARKS.c["lat", "lng"]
    visits = select(lat, lng, -ONE, -lat, -lng).where(
        build_has_position(VISITED_PARKS, crosses_antimeridian),
        *build_place_conditions(VISITED_PARKS, shape.place_columns),
    )
    return union_all(totals, visits).subquery()
