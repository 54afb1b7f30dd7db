"""The directory's filters as SQL conditions.

A `FilterShape` fixes a statement's text, so statements are built once per shape. Attribute values
are part of the shape and are written into the SQL, which lets PostgreSQL keep one plan per
statement and still choose the partial indexes. Places and the search are parameters.
"""

from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, false, func, or_, select, true

from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID
from rollcall.geo.states import get_state_country
from rollcall.models.parks import HAS_FEATURES, IS_LISTED, Admission, Feature, Park, Surface
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.parks.schemas import AttributeFilters
from rollcall.search.terms import SEARCH_QUERY, resolve_search
from rollcall.visibility import IS_FRIENDS_SESSION

BOOLEAN_ATTRIBUTES = ("kid_friendly", "indoor", "lit")
PLACE_COLUMNS = ("country", "state_id", "city_id")

SELECT_VISITED_PARK_IDS = select(RideSession.park_id).where(
    RideSession.user_id == VIEWER_ID, IS_COMPLETED
)
IS_VISITED = exists(SELECT_VISITED_PARK_IDS.where(RideSession.park_id == Park.id))


class FilterShape(NamedTuple):
    surfaces: frozenset[Surface]
    features: frozenset[Feature]
    free_admission: bool
    boolean_attributes: tuple[str, ...]
    not_visited: bool
    friends_visited: bool
    unknown_only: bool
    place_columns: tuple[str, ...]
    has_search: bool
    is_search_broad: bool

    @property
    def is_personal(self) -> bool:
        return self.not_visited or self.friends_visited


@dataclass(frozen=True)
class Criteria:
    """Hashable, so that it can key cached results. `viewer_id` is set for personal filters only."""

    shape: FilterShape
    values: tuple[tuple[str, str | int | UUID], ...]

    @property
    def parameters(self) -> dict[str, Any]:
        return dict(self.values)


def resolve_criteria(filters: AttributeFilters, viewer_id: UUID) -> Criteria:
    """`filters` may also have any of the place and search fields of `ParkFilters`."""
    places = {name: value for name in PLACE_COLUMNS if (value := getattr(filters, name, None))}
    if "state_id" in places and get_state_country(places["state_id"]) == places.get("country"):
        # PostgreSQL would take the two as independent, expect few rows, and sort the whole state.
        del places["country"]
    search = resolve_search(getattr(filters, "query", None))
    shape = FilterShape(
        surfaces=frozenset(filters.surface),
        features=frozenset(filters.features),
        free_admission=filters.free_admission,
        boolean_attributes=tuple(name for name in BOOLEAN_ATTRIBUTES if getattr(filters, name)),
        not_visited=filters.not_visited,
        friends_visited=filters.friends_visited,
        unknown_only=filters.unknown_only,
        place_columns=tuple(places),
        has_search=search is not None,
        is_search_broad=search is not None and search.is_broad,
    )
    values = places | ({"search": search.query} if search else {})
    if shape.is_personal:
        values["viewer_id"] = viewer_id
    return Criteria(shape, tuple(values.items()))


def build_condition(shape: FilterShape, *, uses_search_index: bool = True) -> ColumnElement[bool]:
    attributes = build_is_unknown(shape) if shape.unknown_only else build_is_confirmed(shape)
    return build_is_in_scope(shape, uses_search_index=uses_search_index) & attributes


def build_is_in_scope(shape: FilterShape, *, uses_search_index: bool = True) -> ColumnElement[bool]:
    """The filters that have no unknown value: place, search and visits."""
    conditions = [getattr(Park, name) == bindparam(name) for name in shape.place_columns]
    if shape.has_search and uses_search_index:
        conditions.append(Park.search_vector.bool_op("@@")(SEARCH_QUERY))
    elif shape.has_search:
        # The function behind the @@ operator, which no index serves.
        conditions.append(func.ts_match_vq(Park.search_vector, SEARCH_QUERY))
    if shape.not_visited:
        conditions.append(~IS_VISITED)
    if shape.friends_visited:
        conditions.append(Park.id.in_(select(RideSession.park_id).where(IS_FRIENDS_SESSION)))
    return and_(IS_LISTED, *conditions)


def build_is_confirmed(shape: FilterShape) -> ColumnElement[bool]:
    return and_(true(), *(test.is_match for test in _list_attribute_tests(shape)))


def build_is_unknown(shape: FilterShape) -> ColumnElement[bool]:
    """No filtered value contradicts the filter, and at least one is unknown."""
    tests = _list_attribute_tests(shape)
    return and_(
        or_(false(), *(test.is_unknown for test in tests)),
        *(test.is_match | test.is_unknown for test in tests),
    )


class AttributeTest(NamedTuple):
    is_match: ColumnElement[bool]
    is_unknown: ColumnElement[bool]


def _list_attribute_tests(shape: FilterShape) -> list[AttributeTest]:
    columns = [Park.__table__.c[name] for name in shape.boolean_attributes]
    tests = [AttributeTest(column.is_(true()), column.is_(None)) for column in columns]
    if shape.surfaces:
        is_match = Park.surface.in_([build_constant(value) for value in sorted(shape.surfaces)])
        tests.append(AttributeTest(is_match, Park.surface.is_(None)))
    if shape.features:
        required = build_constant("{" + ",".join(sorted(shape.features)) + "}")
        tests.append(
            AttributeTest(HAS_FEATURES & Park.features.bool_op("@>")(required), ~HAS_FEATURES)
        )
    if shape.free_admission:
        is_free = Park.admission == build_constant(Admission.FREE)
        tests.append(AttributeTest(is_free, Park.admission.is_(None)))
    return tests
