"""Map pins: the parks in a box, grouped on a grid so that the response has a bounded size."""

import math
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Double, Select, bindparam, case, func, select

from rollcall.core.database import db, fetch_rows
from rollcall.core.sql import STATEMENT_CACHE_SIZE
from rollcall.models.parks import Park
from rollcall.parks.cache import DIRECTORY_REVISION, compute_once
from rollcall.parks.filters import (
    SELECT_VISITED_PARK_IDS,
    Criteria,
    FilterShape,
    build_condition,
    resolve_criteria,
)
from rollcall.parks.schemas import ParkPin, ParkPinList, PinsQuery

MAX_CELLS_PER_AXIS = 16
MIN_CELL_DEGREES = 2**-14
COORDINATE_DECIMALS = 5

SELECT_REVISION_AND_VISITS = select(
    DIRECTORY_REVISION.scalar_subquery(),
    func.array(SELECT_VISITED_PARK_IDS.distinct().scalar_subquery()),
)


class Grid(NamedTuple):
    """A box that was widened to whole cells, so that pins stay put while the map pans."""

    west: float
    south: float
    east: float
    north: float
    cell_width: float
    cell_height: float


def list_pins(query: PinsQuery, viewer_id: UUID) -> ParkPinList:
    criteria = resolve_criteria(query, viewer_id)
    result = db.connection().execute(SELECT_REVISION_AND_VISITS, {"viewer_id": viewer_id})
    revision, visited_park_ids = result.one()
    pins = compute_once(_compute_pins, criteria, _build_grid(query), revision=revision)
    visited = set(visited_park_ids)
    return ParkPinList.model_construct(
        items=[
            pin.model_copy(update={"visited": True}) if pin.park_id in visited else pin
            for pin in pins
        ]
    )


def _compute_cell_degrees(span: float) -> float:
    """The smallest power of two that divides `span` into at most MAX_CELLS_PER_AXIS cells."""
    return 2.0 ** math.ceil(math.log2(max(span / MAX_CELLS_PER_AXIS, MIN_CELL_DEGREES)))


def _build_grid(box: PinsQuery) -> Grid:
    crosses_antimeridian = box.west > box.east
    width = _compute_cell_degrees(box.east - box.west + (360 if crosses_antimeridian else 0))
    height = _compute_cell_degrees(box.north - box.south)
    west, east = math.floor(box.west / width) * width, math.ceil(box.east / width) * width
    if crosses_antimeridian and west <= east:
        west, east = -180, 180
    south, north = math.floor(box.south / height) * height, math.ceil(box.north / height) * height
    return Grid(west, south, east, north, width, height)


def _compute_pins(criteria: Criteria, grid: Grid) -> list[ParkPin]:
    statement = _build_statement(criteria.shape, crosses_antimeridian=grid.west > grid.east)
    return [
        ParkPin(
            lat=round(row["lat"], COORDINATE_DECIMALS),
            lng=round(row["lng"], COORDINATE_DECIMALS),
            park_count=row["park_count"],
            park_id=row["park_id"],
            name=row["name"],
        )
        for row in fetch_rows(statement, criteria.parameters | grid._asdict())
    ]


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_statement(shape: FilterShape, *, crosses_antimeridian: bool) -> Select[*tuple[Any, ...]]:
    west, south, east, north, width, height = (
        bindparam(name, type_=Double[float]()) for name in Grid._fields
    )
    is_in_longitudes = (
        (Park.lng >= west) | (Park.lng <= east)
        if crosses_antimeridian
        else Park.lng.between(west, east)
    )
    cell = (func.floor(Park.lat.op("/")(height)), func.floor(Park.lng.op("/")(width)))
    cells = (
        select(
            func.avg(Park.lat).label("lat"),
            func.avg(Park.lng).label("lng"),
            func.count().label("park_count"),
            case((func.count() == 1, func.array_agg(Park.id)[1])).label("park_id"),
        )
        .where(build_condition(shape), Park.lat.between(south, north), is_in_longitudes)
        .group_by(*cell)
        .order_by(*cell)
        .subquery()
    )
    return select(cells, select(Park.name).where(Park.id == cells.c.park_id).label("name"))
