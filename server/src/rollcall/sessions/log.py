"""The Log: pages of the viewer's completed sessions, with its filters and month totals."""

from datetime import date, datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    CTE,
    ColumnElement,
    Date,
    DateTime,
    Executable,
    Integer,
    Interval,
    ScalarSelect,
    Select,
    Subquery,
    Text,
    all_,
    any_,
    bindparam,
    cast,
    func,
    select,
    true,
    tuple_,
)

from rollcall.core.database import fetch_rows
from rollcall.core.pagination import CursorCodec
from rollcall.core.sql import STATEMENT_CACHE_SIZE, build_array, build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.progress.streaks import format_month
from rollcall.sessions import schemas
from rollcall.sessions.detail import IS_OWN, SELECT_SESSIONS
from rollcall.visibility import get_history_start

CURSOR_CODEC = CursorCodec(tuple[date, datetime, UUID])
SESSION_LIST_ADAPTER = TypeAdapter(list[schemas.RideSession])
SORT_COLUMNS = (RideSession.local_date, RideSession.started_at, RideSession.id)
ONE_MONTH = cast(build_constant("1 month"), Interval)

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
    park_name = select(Park.sort_name).where(Park.id == RideSession.park_id).scalar_subquery()
    tricks = func.fold_text(func.array_to_string(RideSession.trick_tags, space))
    text = func.concat_ws(space, RideSession.folded_notes, park_name, tricks)
    word = func.unnest(func.list_search_words(bindparam("query", type_=Text))).column_valued("word")
    # A LIKE pattern for each word, with its wildcards escaped.
    pattern = func.concat("%", func.regexp_replace(word, r"[%_\\]", r"\\\&", "g"), "%")
    # `list_search_words` drops apostrophes, so the text must too.
    return func.replace(text, "'", "").like(all_(build_array(select(pattern))))


# Keyed by the LogQuery field that supplies the parameter.
FILTERS: dict[str, ColumnElement[bool]] = {
    "query": _build_matches_query(),
    "park_id": RideSession.park_id == bindparam("park_id"),
    "trick": bindparam("trick") == any_(RideSession.trick_tags),
    "date": RideSession.local_date == bindparam("date"),
}


def _select_month_totals(page: CTE, conditions: list[ColumnElement[bool]]) -> Select[str, int, int]:
    """The totals of each month that has a session in `page`, newest first."""
    month_start = func.date_trunc(build_constant("month"), cast(page.c.local_date, DateTime))
    months = select(month_start.label("start")).distinct().subquery()
    duration = func.sum(RideSession.ended_at - RideSession.started_at).filter(
        ~RideSession.is_auto_closed
    )
    seconds = func.coalesce(func.date_part(build_constant("epoch"), duration), build_constant(0))
    totals = (
        select(
            func.count().label("session_count"), cast(seconds, Integer).label("duration_seconds")
        )
        .where(
            *conditions,
            RideSession.local_date >= cast(months.c.start, Date),
            RideSession.local_date < cast(months.c.start + ONE_MONTH, Date),
        )
        .lateral()
    )
    month = func.to_char(months.c.start, build_constant("YYYY-MM")).label("month")
    return select(month, totals).join_from(months, totals, true()).order_by(months.c.start.desc())


def _aggregate_rows(rows: CTE | Subquery) -> ScalarSelect[Any]:
    """A JSON array of objects in the order of `rows`, or null without rows."""
    return select(func.json_agg(rows.table_valued())).scalar_subquery()


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def _build_statement(
    filter_names: tuple[str, ...], row_count: int, has_cursor: bool, is_pro: bool
) -> Executable:
    """One row, so that an empty page still has its count of older sessions."""
    conditions = [IS_IN_LOG, *(FILTERS[name] for name in filter_names)]
    sessions = SELECT_SESSIONS.where(*conditions)
    if has_cursor:
        sessions = sessions.where(IS_AFTER_CURSOR)
    sessions = sessions.order_by(*(column.desc() for column in SORT_COLUMNS))
    page = sessions.limit(build_constant(row_count)).cte()
    return select(
        _aggregate_rows(page).label("items"),
        _aggregate_rows(_select_month_totals(page, conditions).subquery()).label("months"),
        (build_constant(0) if is_pro else OLDER_SESSION_COUNT).label("older_session_count"),
    )


def list_sessions(viewer: Viewer, query: schemas.LogQuery) -> schemas.LogPage:
    filter_names = tuple(name for name in FILTERS if getattr(query, name))
    parameters: dict[str, Any] = {
        "viewer_id": viewer.id,
        "history_start": get_history_start(viewer),
        **{name: getattr(query, name) for name in filter_names},
    }
    if query.cursor:
        key = CURSOR_CODEC.decode(query.cursor)
        parameters["after_date"], parameters["after_start"], parameters["after_id"] = key

    statement = _build_statement(filter_names, query.limit + 1, bool(query.cursor), viewer.is_pro)
    [row] = fetch_rows(statement, parameters)
    items, next_cursor = CURSOR_CODEC.split_page(
        SESSION_LIST_ADAPTER.validate_python(row["items"] or []),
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
