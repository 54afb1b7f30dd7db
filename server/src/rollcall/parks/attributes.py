"""The attribute filters as SQL conditions, on any table that has a park's attribute columns.

Values are written into the SQL, which lets PostgreSQL keep one plan per statement and still choose
the partial indexes.
"""

from typing import NamedTuple

from sqlalchemy import ColumnElement, FromClause, and_, false, or_, true

from rollcall.core.sql import build_constant
from rollcall.models.parks import Admission, Feature, Surface
from rollcall.parks.schemas import ParkFilters

BOOLEAN_COLUMNS = ("kid_friendly", "indoor", "lit")
NO_FEATURES = build_constant("{}")


class Attributes(NamedTuple):
    """The values that a park must have."""

    surfaces: frozenset[Surface]
    features: frozenset[Feature]
    free_admission: bool
    true_columns: tuple[str, ...]


class AttributeTest(NamedTuple):
    is_match: ColumnElement[bool]
    is_unknown: ColumnElement[bool]


def read_attributes(filters: ParkFilters) -> Attributes:
    return Attributes(
        surfaces=frozenset(filters.surface),
        features=frozenset(filters.features),
        free_admission=filters.free_admission,
        true_columns=tuple(name for name in BOOLEAN_COLUMNS if getattr(filters, name)),
    )


def build_is_confirmed(attributes: Attributes, table: FromClause) -> ColumnElement[bool]:
    return and_(true(), *(test.is_match for test in _list_tests(attributes, table)))


def build_is_unknown(attributes: Attributes, table: FromClause) -> ColumnElement[bool]:
    """No filtered value contradicts the filter, and at least one is unknown."""
    tests = _list_tests(attributes, table)
    return and_(
        or_(false(), *(test.is_unknown for test in tests)),
        *(test.is_match | test.is_unknown for test in tests),
    )


def _list_tests(attributes: Attributes, table: FromClause) -> list[AttributeTest]:
    surface, features, admission = table.c.surface, table.c.features, table.c.admission
    columns = [table.c[name] for name in attributes.true_columns]
    tests = [AttributeTest(column.is_(true()), column.is_(None)) for column in columns]
    if attributes.surfaces:
        is_match = surface.in_([build_constant(value) for value in sorted(attributes.surfaces)])
        tests.append(AttributeTest(is_match, surface.is_(None)))
    if attributes.features:
        required = build_constant("{" + ",".join(sorted(attributes.features)) + "}")
        has_required = (features != NO_FEATURES) & features.bool_op("@>")(required)
        tests.append(AttributeTest(has_required, features == NO_FEATURES))
    if attributes.free_admission:
        is_free = admission == build_constant(Admission.FREE)
        tests.append(AttributeTest(is_free, admission.is_(None)))
    return tests
