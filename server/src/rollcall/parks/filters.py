"""The directory's filters as SQL conditions on `parks`."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, true

from rollcall.geo.places import build_place_conditions, read_place
from rollcall.models.parks import IS_LISTED, Park
from rollcall.parks.attributes import (
    Attributes,
    build_is_confirmed,
    build_is_unknown,
    read_attributes,
)
from rollcall.parks.schemas import ParkFilters
from rollcall.parks.visits import SELECT_FRIENDS_PARK_IDS, build_is_visited
from rollcall.search.queries import SEARCH_QUERY
from rollcall.search.terms import parse_search


class FilterShape(NamedTuple):
    """Fixes a statement's text, so that statements are built once per shape."""

    attributes: Attributes
    unknown_only: bool
    not_visited: bool
    friends_visited: bool
    place_columns: tuple[str, ...]
    has_search: bool
    has_short_search: bool


def read_filters(filters: ParkFilters, viewer_id: UUID) -> tuple[FilterShape, dict[str, Any]]:
    """Return the shape of the statement, and its parameters."""
    place = read_place(filters.country, filters.state_id, filters.city_id)
    search = parse_search(filters.query)
    shape = FilterShape(
        attributes=read_attributes(filters),
        unknown_only=filters.unknown_only,
        not_visited=filters.not_visited,
        friends_visited=filters.friends_visited,
        place_columns=tuple(place),
        has_search=search is not None,
        has_short_search=search is not None and search.is_short_prefix,
    )
    return shape, {**place, **(search._asdict() if search else {}), "viewer_id": viewer_id}


def build_condition(shape: FilterShape, *, has_box: bool = False) -> ColumnElement[bool]:
    """`has_box` is true when the statement also limits the parks to a map's box."""
    build_attribute_condition = build_is_unknown if shape.unknown_only else build_is_confirmed
    is_in_scope = build_is_in_scope(shape, has_box=has_box)
    return is_in_scope & build_attribute_condition(shape.attributes, Park.__table__)


def build_is_in_scope(shape: FilterShape, *, has_box: bool = False) -> ColumnElement[bool]:
    """The filters that have no unknown value: place, search and visits."""
    conditions = build_place_conditions(Park.__table__, shape.place_columns)
    if shape.has_search:
        conditions.append(Park.search_vector.bool_op("@@")(SEARCH_QUERY))
    if shape.not_visited:
        conditions.append(~build_is_visited(Park.id))
    if shape.friends_visited:
        is_friends_park = Park.id.in_(SELECT_FRIENDS_PARK_IDS)
        # A generic plan expects these filters to match few parks, so a join would probe every
        # friend's visits for each match. IS TRUE prevents the join, and the ids are hashed once.
        has_state_or_city = shape.place_columns not in ((), ("country",))
        expects_few_parks = has_box or shape.has_search or has_state_or_city
        conditions.append(is_friends_park.is_(true()) if expects_few_parks else is_friends_park)
    return and_(IS_LISTED, *conditions)
