"""Keyset paging of rows by creation time."""

from datetime import datetime
from functools import lru_cache
from typing import Any, Literal
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import DateTime, Select, Uuid, bindparam, tuple_

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec, PageQuery
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_constant

Order = Literal["oldest_first", "newest_first"]

CREATION_CURSOR: CursorCodec[tuple[datetime, UUID]] = CursorCodec(tuple[AwareDatetime, UUID])
CURSOR_KEY = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid())
)


def fetch_page(
    statement: Select[*tuple[Any, ...]], query: PageQuery, order: Order, **parameters: Any
) -> dict[str, Any]:
    """Return the fields of a Page.

    `statement` must select `created_at` and `id`. Build it once: it is the key of a cache.
    """
    if query.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = CREATION_CURSOR.decode(query.cursor)
    page_statement = _build_page_statement(statement, order, bool(query.cursor), query.limit)
    items, cursor = CREATION_CURSOR.split_page(
        fetch_rows(page_statement, parameters),
        query.limit,
        lambda row: (row["created_at"], row["id"]),
    )
    return {"items": items, "next_cursor": cursor}


@lru_cache(STATEMENT_CACHE_SIZE)
def _build_page_statement(
    statement: Select[*tuple[Any, ...]], order: Order, has_cursor: bool, limit: int
) -> Select[*tuple[Any, ...]]:
    created_at, row_id = statement.selected_columns.created_at, statement.selected_columns.id
    is_ascending = order == "oldest_first"
    if has_cursor:
        key = tuple_(created_at, row_id)
        statement = statement.where(key > CURSOR_KEY if is_ascending else key < CURSOR_KEY)
    ordering = (created_at, row_id) if is_ascending else (created_at.desc(), row_id.desc())
    return statement.order_by(*ordering).limit(build_constant(limit + 1))
