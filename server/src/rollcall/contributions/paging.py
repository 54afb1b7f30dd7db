"""Keyset paging of rows by creation time."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import Select, tuple_

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec, PageQuery

CREATION_CURSOR: CursorCodec[tuple[datetime, UUID]] = CursorCodec(tuple[AwareDatetime, UUID])


def build_page(rows: list[dict[str, Any]], limit: int) -> dict[str, Any]:
    """Turn the result of a `LIMIT limit + 1` query into the fields of a Page."""
    items, cursor = CREATION_CURSOR.split_page(
        rows, limit, lambda row: (row["created_at"], row["id"])
    )
    return {"items": items, "next_cursor": cursor}


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    query: PageQuery,
    order: Literal["oldest_first", "newest_first"],
) -> dict[str, Any]:
    """Return the fields of a Page. `statement` must select `created_at` and `id`."""
    created_at, row_id = statement.selected_columns.created_at, statement.selected_columns.id
    is_ascending = order == "oldest_first"
    if query.cursor:
        key, cursor_key = tuple_(created_at, row_id), CREATION_CURSOR.decode(query.cursor)
        statement = statement.where(key > cursor_key if is_ascending else key < cursor_key)
    ordering = (created_at, row_id) if is_ascending else (created_at.desc(), row_id.desc())
    rows = fetch_rows(statement.order_by(*ordering).limit(query.limit + 1))
    return build_page(rows, query.limit)
