"""The Log: pages of the viewer's completed sessions, with its filters and month totals."""

from datetime import date, datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    Date,
    Executable,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
    tuple_,
)

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import ROW_COUNT, CursorCodec
from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.progress.streaks import format_month
from rollcall.sessions import schemas
from rollcall.sessions.detail import IS_OWN, SELECT_SESSIONS
from rollcall.visibility import get_history_start

CURSOR_CODEC = CursorCodec(tuple[date, datetime, UUID])
SORT_COLUMNS = (RideSession.local_date, RideSession.started_at, RideSession.id)

IS_IN_LOG = IS_OWN & IS_COMPLETED & (RideSession.local_date >= bindparam("history_start"))
IS_AFTER_CURSOR = tuple_(*SORT_COLUMNS) < tuple_(
    bindparam("after_date"), bindparam("after_start"), bindparam("after_id")
)

OLDER_SESSION_COUNT = (
    select(User.total_sessions - select(func.count()).where(IS_IN_LOG).scalar_subquery())
    .where(User.id == VIEWER_ID)
    .scalar_subquery()
)


def _build_matches_query() -> ColumnElement[bool]:
    """Every word of the query occurs in the notes, the tricks or the park's name."""
    space = build_constant(" ")
    tricks = func.fold_text(func.array_to_string(RideSession.trick_tags, space))
    text = func.concat_ws(space, RideSession.folded_notes, Park.sort_name, tricks)
    # `list_search_words` drops apostrophes, so the text must too.
    text_without_apostrophes = func.replace(text, "'", "")
    words = select(func.list_search_words(bindparam("query", type_=Text))).scalar_subquery()
    word = func.unnest(words).column_valued("word")
    is_missing = func.strpos(text_without_apostrophes, word) == 0
    return ~select(word).where(is_missing).correlate(RideSession, Park).exists()


# Keyed by the LogQuery field that supplies the parameter.
FILTERS: dict[str, ColumnElement[bool]] = {
    "query": _build_matches_query(),
    "park_id": RideSession.park_id == bindparam("park_id"),
    "trick": bindparam("trick") == any_(RideSession.trick_tags),
    "date": RideSession.local_date == bindparam("date"),
}


def _build_month_start(day: ColumnElement[Any]) -> ColumnElement[date]:
    return cast(func.date_trunc(build_constant("month"), day), Date)


def _select_month_totals(page: CTE, filter_names: tuple[str, ...]) -> Select[str, int, int]:
    """The totals of the months from that of the page's oldest session to that of its newest."""
    first_month = _build_month_start(func.min(page.c.local_date))
    last_month = _build_month_start(func.max(page.c.local_date))
    next_month = _build_month_start(last_month + build_constant(31))
    month = func.to_char(RideSession.local_date, build_constant("YYYY-MM")).label("month")
    duration = func.sum(RideSession.ended_at - RideSession.started_at).filter(
        ~RideSession.is_auto_closed
    )
    seconds = cast(func.coalesce(func.date_part("epoch", duration), 0), Integer)
    totals = (
        select(month, func.count().label("session_count"), seconds.label("duration_seconds"))
        .where(
            IS_IN_LOG,
            RideSession.local_date >= select(first_month).scalar_subquery(),
            RideSession.local_date < select(next_month).scalar_subquery(),
            *(FILTERS[name] for name in filter_names),
        )
        .group_by(month)
    )
    return totals.join(Park, Park.id == RideSession.park_id) if "query" in filter_names else totals


@cache
def _build_statement(filter_names: tuple[str, ...], has_cursor: bool, is_pro: bool) -> Executable:
    """One row, so that an empty page still has its count of older sessions."""
    sessions = SELECT_SESSIONS.where(IS_IN_LOG, *(FILTERS[name] for name in filter_names))
    if has_cursor:
        sessions = sessions.where(IS_AFTER_CURSOR)
    page = sessions.order_by(*(column.desc() for column in SORT_COLUMNS)).limit(ROW_COUNT).cte()
    months = _select_month_totals(page, filter_names).subquery()
    page_order = (page.c[column.key].desc() for column in SORT_COLUMNS)
    return select(
        select(func.json_agg(page.table_valued()).aggregate_order_by(*page_order)).label("items"),
        select(
            func.json_agg(months.table_valued()).aggregate_order_by(months.c.month.desc())
        ).label("months"),
        (build_constant(0) if is_pro else OLDER_SESSION_COUNT).label("older_session_count"),
    )


def list_sessions(viewer: Viewer, query: schemas.LogQuery) -> schemas.LogPage:
    filter_names = tuple(name for name in FILTERS if getattr(query, name))
    parameters: dict[str, Any] = {
        "viewer_id": viewer.id,
        "history_start": get_history_start(viewer),
        "row_count": query.limit + 1,
        **{name: getattr(query, name) for name in filter_names},
    }
    if query.cursor:
        key = CURSOR_CODEC.decode(query.cursor)
        parameters["after_date"], parameters["after_start"], parameters["after_id"] = key

    statement = _build_statement(filter_names, bool(query.cursor), viewer.is_pro)
    [row] = fetch_rows(statement, parameters)
    items, next_cursor = CURSOR_CODEC.split_page(
        [schemas.RideSession.model_validate(item) for item in row["items"] or []],
        query.limit,
        lambda item: (item.local_date, item.started_at, item.id),
    )
    return schemas.LogPage(
        items=items,
        next_cursor=next_cursor,
        # The row that only detects a next page may have added an earlier month.
        months=[
            total
            for total in row["months"] or []
            if total["month"] >= format_month(items[-1].local_date)
        ],
        older_session_count=row["older_session_count"],
    )
