"""How many parks match the filters."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    Subquery,
    bindparam,
    func,
    select,
    union_all,
)

from rollcall.core.database import fetch_row
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant
from rollcall.geo.places import build_place_conditions
from rollcall.models.park_totals import WORLD, GroupingSet, attribute_totals
from rollcall.models.parks import ATTRIBUTE_NAMES, Park
from rollcall.parks.attributes import Attributes, build_is_confirmed, build_is_unknown
from rollcall.parks.filters import (
    FilterShape,
    build_is_in_scope,
    read_filters,
)
from rollcall.parks.schemas import ParkCount, ParkFilters
from rollcall.parks.visits import VISITED_PARKS

PLACES_WITH_TOTALS = ((), ("country",), ("state_id",))


def count_parks(filters: ParkFilters, viewer_id: UUID) -> ParkCount:
    shape, parameters = read_filters(filters, viewer_id)
    parameters["place"] = filters.state_id or filters.country or WORLD
    return ParkCount.model_validate(fetch_row(_build_statement(shape), parameters))


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_statement(shape: FilterShape) -> Select[int, int]:
    groups = _select_groups(shape)

    def sum_parks(condition: ColumnElement[bool]) -> ColumnElement[int]:
        return func.coalesce(func.sum(groups.c.park_count).filter(condition), build_constant(0))

    return select(
        sum_parks(build_is_confirmed(shape.attributes, groups)).label("count"),
        sum_parks(build_is_unknown(shape.attributes, groups)).label("unknown_count"),
    )


def _select_groups(shape: FilterShape) -> Subquery:
    """The parks in scope, as attribute values with a `park_count` that may be negative."""
    if shape.has_search or shape.friends_visited or shape.place_columns not in PLACES_WITH_TOTALS:
        return _select_parks(Park.__table__, 1).where(build_is_in_scope(shape)).subquery()
    totals = select(*attribute_totals.c[*ATTRIBUTE_NAMES, "park_count"]).where(
        attribute_totals.c.place == bindparam("place"),
        attribute_totals.c.grouping_set == build_constant(_choose_grouping_set(shape.attributes)),
    )
    if not shape.not_visited:
        return totals.subquery()
    is_in_place = build_place_conditions(VISITED_PARKS, shape.place_columns)
    return union_all(totals, _select_parks(VISITED_PARKS, -1).where(*is_in_place)).subquery()


def _select_parks(parks: FromClause, park_count: int) -> Select[*tuple[object, ...]]:
    return select(*parks.c[ATTRIBUTE_NAMES], build_constant(park_count).label("park_count"))


def _choose_grouping_set(attributes: Attributes) -> GroupingSet:
    """The set with the fewest rows that has every filtered attribute."""
    if not any(attributes._replace(features=frozenset())):
        return GroupingSet.ONLY_FEATURES
    return GroupingSet.ALL if attributes.features else GroupingSet.ALL_BUT_FEATURES
