"""The grid on which the parks of a map are grouped into pins."""

import math
from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Double,
    FromClause,
    Integer,
    SQLColumnExpression,
    and_,
    bindparam,
    cast,
    func,
    or_,
)

from rollcall.models.park_totals import CellTotal
from rollcall.parks.schemas import PinsQuery

MAX_CELLS_PER_AXIS = 16
MIN_CELL_DEGREES = 2**-14


class Grid(NamedTuple):
    """A box that was widened to whole cells, so that pins stay put while the map pans."""

    west: float
    south: float
    east: float
    north: float
    cell_width: float
    cell_height: float

    @property
    def crosses_antimeridian(self) -> bool:
        return self.west > self.east

    @property
    def level(self) -> int:
        """Each cell consists of whole squares of 2 ** level degrees."""
        return round(math.log2(min(self.cell_width, self.cell_height)))

    @property
    def parameters(self) -> dict[str, float]:
        """The parameters of the SQL expressions in this module."""
        return {**self._asdict(), "level": self.level, "square_degrees": 2.0**self.level}


WEST, SOUTH, EAST, NORTH, CELL_WIDTH, CELL_HEIGHT, SQUARE_DEGREES = (
    bindparam(name, type_=Double[float]()) for name in (*Grid._fields, "square_degrees")
)


def build_grid(box: PinsQuery) -> Grid:
    crosses_antimeridian = box.west > box.east
    width = _compute_cell_degrees(box.east - box.west + (360 if crosses_antimeridian else 0))
    height = _compute_cell_degrees(box.north - box.south)
    west, east = _widen_to_cells(box.west, box.east, width)
    if crosses_antimeridian and west <= east:
        west, east = _widen_to_cells(-180, 180, width)
    south, north = _widen_to_cells(box.south, box.north, height)
    return Grid(west, south, east, north, width, height)


def _widen_to_cells(start: float, end: float, cell_degrees: float) -> tuple[float, float]:
    """The returned end is exclusive."""
    return start // cell_degrees * cell_degrees, (end // cell_degrees + 1) * cell_degrees


def _compute_cell_degrees(span: float) -> float:
    """The smallest power of two that divides `span` into at most MAX_CELLS_PER_AXIS cells."""
    return 2.0 ** math.ceil(math.log2(max(span / MAX_CELLS_PER_AXIS, MIN_CELL_DEGREES)))


def build_cell_key(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> tuple[ColumnElement[Any], ...]:
    return func.floor(lat.op("/")(CELL_HEIGHT)), func.floor(lng.op("/")(CELL_WIDTH))


def build_has_position(parks: FromClause, crosses_antimeridian: bool) -> ColumnElement[bool]:
    """True for the parks in the grid."""
    edges = [WEST, SOUTH, EAST, NORTH]
    return _build_is_inside(parks.c.lng, parks.c.lat, edges, crosses_antimeridian)


def build_has_square(crosses_antimeridian: bool) -> ColumnElement[bool]:
    """True for the cell totals in the grid, at the grid's level."""
    edges = [cast(edge.op("/")(SQUARE_DEGREES), Integer) for edge in (WEST, SOUTH, EAST, NORTH)]
    is_inside = _build_is_inside(CellTotal.x, CellTotal.y, edges, crosses_antimeridian)
    return is_inside & (CellTotal.level == bindparam("level"))


def _build_is_inside(
    x: SQLColumnExpression[Any],
    y: SQLColumnExpression[Any],
    edges: Sequence[ColumnElement[Any]],
    crosses_antimeridian: bool,
) -> ColumnElement[bool]:
    west, south, east, north = edges
    combine = or_ if crosses_antimeridian else and_
    return and_(y >= south, y < north, combine(x >= west, x < east))
