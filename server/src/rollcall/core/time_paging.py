"""Keyset paging of rows by creation time and id."""

from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import DateTime, Select, Uuid, bindparam, func, tuple_

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import ROW_COUNT, CursorCodec, PageQuery
from rollcall.core.sql import build_constant

Order = Literal["oldest_first", "newest_first"]

CREATION_CURSOR: CursorCodec[tuple[datetime, UUID]] = CursorCodec(tuple[AwareDatetime, UUID])
FIRST_PAGE_KEY = (None, UUID(int=0))
CURSOR_TIME = bindparam("cursor_time", type_=DateTime(timezone=True))
CURSOR_ID = bindparam("cursor_id", type_=Uuid())


def select_page(statement: Select[*tuple[Any, ...]], order: Order) -> Select[*tuple[Any, ...]]:
    """Limit `statement`, which must select `created_at` and `id`, to the page of `fetch_page`."""
    created_at, row_id = statement.selected_columns.created_at, statement.selected_columns.id
    is_ascending = order == "oldest_first"
    start_time = build_constant("-infinity" if is_ascending else "infinity")
    cursor_key = tuple_(func.coalesce(CURSOR_TIME, start_time), CURSOR_ID)
    if is_ascending:
        page = statement.where(tuple_(created_at, row_id) > cursor_key).order_by(created_at, row_id)
    else:
        page = statement.where(tuple_(created_at, row_id) < cursor_key)
        page = page.order_by(created_at.desc(), row_id.desc())
    return page.limit(ROW_COUNT)


def fetch_page(
    statement: Select[*tuple[Any, ...]], query: PageQuery, **parameters: Any
) -> tuple[list[dict[str, Any]], str | None]:
    """Run a statement that is built on `select_page`; return its rows and the next cursor."""
    key = CREATION_CURSOR.decode(query.cursor) if query.cursor else FIRST_PAGE_KEY
    parameters.update(cursor_time=key[0], cursor_id=key[1], row_count=query.limit + 1)
    return CREATION_CURSOR.split_page(fetch_rows(statement, parameters), query.limit, _get_key)


def encode_cursor(row: dict[str, Any]) -> str:
    """The cursor of the page that follows `row`."""
    return CREATION_CURSOR.encode(_get_key(row))


def _get_key(row: dict[str, Any]) -> tuple[datetime, UUID]:
    return row["created_at"], row["id"]
