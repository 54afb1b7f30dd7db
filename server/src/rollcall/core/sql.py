"""SQL expression builders that several features share."""

from typing import Any

from sqlalchemy import (
    ColumnClause,
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
    select,
)

STATEMENT_CACHE_SIZE = 512


def build_constant(value: str | int) -> ColumnClause[Any]:
    """Write a number or an enum value into the SQL text. Never pass it a rider's text."""
    return literal_column(f"'{value}'" if isinstance(value, str) else str(value))


def build_json_object(**columns: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    """`json_build_object` with the keyword names as keys, for nested response fields."""
    arguments = [
        argument for key, column in columns.items() for argument in (build_constant(key), column)
    ]
    return func.json_build_object(*arguments)


def build_array(single_column_select: Select[Any]) -> ColumnElement[Any]:
    """`ARRAY(SELECT ...)`: keeps the subquery's order, and is empty, not null, without rows."""
    return func.array(single_column_select.scalar_subquery())


def build_json_array(single_column_select: Select[Any]) -> ColumnElement[Any]:
    """Like `build_array`, for JSON objects: the result is parsed once, not once an element."""
    return func.to_json(build_array(single_column_select))


def select_once(value: ColumnElement[Any]) -> ScalarSelect[Any]:
    """`(SELECT value)` is evaluated once, not for each row.

    It also hides a parameter from the planner, so that a write keeps one plan.
    """
    return select(value).scalar_subquery()
