from typing import Any

from sqlalchemy import ColumnClause, literal_column

STATEMENT_CACHE_SIZE = 512


def build_constant(value: str | int) -> ColumnClause[Any]:
    """Write a number or an enum value into the SQL text. Never pass it a rider's text."""
    return literal_column(f"'{value}'" if isinstance(value, str) else str(value))
