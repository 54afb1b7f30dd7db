"""Reads of a rider's own sessions: one session, and the Log with its filters."""

from datetime import date, datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Text,
    any_,
    bindparam,
    case,
    cast,
    func,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from rollcall.core.database import db, fetch_row, fetch_rows
from rollcall.core.pagination import ROW_COUNT, CursorCodec
from rollcall.core.sql import build_array, build_json_object
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.photos.queries import select_session_photo_ids
from rollcall.sessions import schemas
from rollcall.visibility import get_history_start

CURSOR_CODEC = CursorCodec(tuple[date, datetime, UUID])
SORT_COLUMNS = (RideSession.local_date, RideSession.started_at, RideSession.id)

IS_OWN = RideSession.user_id == VIEWER_ID
IS_IN_LOG = IS_OWN & IS_COMPLETED & (RideSession.local_date >= bindparam("history_start"))

SELECT_SESSIONS = select(
    RideSession.id,
    build_json_object(
        id=Park.id,
        name=Park.name,
        features=Park.features,
        time_zone=Park.time_zone,
        cover_photo_id=Park.cover_photo_id,
    ).label("park"),
    case((IS_COMPLETED, "completed"), else_="active").label("state"),
    RideSession.started_at,
    RideSession.ended_at,
    RideSession.local_date,
    RideSession.is_auto_closed,
    RideSession.notes,
    RideSession.trick_tags,
    build_array(select_session_photo_ids(RideSession.id)).label("photo_ids"),
    RideSession.is_private,
    RideSession.shares_photos_with_park,
).join(Park, Park.id == RideSession.park_id)
SELECT_SESSION_BY_ID = SELECT_SESSIONS.where(RideSession.id == bindparam("session_id"))

_visit = aliased(RideSession)
SELECT_ACTIVE_SESSION = SELECT_SESSIONS.add_columns(
    select(func.count() + 1)
    .where(_visit.user_id == VIEWER_ID, _visit.park_id == Park.id, _visit.ended_at.is_not(None))
    .label("visit_number")
).where(IS_OWN, RideSession.ended_at.is_(None))

SELECT_OLDER_SESSION_COUNT = select(
    User.total_sessions - select(func.count()).where(IS_IN_LOG).scalar_subquery()
).where(User.id == VIEWER_ID)


def _build_matches_query() -> ColumnElement[bool]:
    """Every word of the query occurs in the notes, the tricks or the park's name."""
    names = func.concat_ws(" ", Park.name, func.array_to_string(RideSession.trick_tags, " "))
    text = func.concat_ws(" ", RideSession.folded_notes, func.fold_text(names))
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


@cache
def _build_page_statement(filter_names: tuple[str, ...], has_cursor: bool) -> Executable:
    statement = (
        SELECT_SESSIONS.where(IS_IN_LOG, *(FILTERS[name] for name in filter_names))
        .order_by(*(column.desc() for column in SORT_COLUMNS))
        .limit(ROW_COUNT)
    )
    if has_cursor:
        cursor = tuple_(bindparam("after_date"), bindparam("after_start"), bindparam("after_id"))
        return statement.where(tuple_(*SORT_COLUMNS) < cursor)
    return statement


@cache
def _build_months_statement(filter_names: tuple[str, ...]) -> Executable:
    month = func.to_char(RideSession.local_date, "YYYY-MM").label("month")
    duration = func.sum(RideSession.ended_at - RideSession.started_at).filter(
        ~RideSession.is_auto_closed
    )
    statement = (
        select(
            month,
            func.count().label("session_count"),
            cast(func.coalesce(func.date_part("epoch", duration), 0), Integer).label(
                "duration_seconds"
            ),
        )
        .where(
            IS_IN_LOG,
            RideSession.local_date >= bindparam("months_start"),
            RideSession.local_date < bindparam("months_end"),
            *(FILTERS[name] for name in filter_names),
        )
        .group_by(month)
        .order_by(month.desc())
    )
    if "query" in filter_names:
        return statement.join(Park, Park.id == RideSession.park_id)
    return statement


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

    rows = fetch_rows(_build_page_statement(filter_names, bool(query.cursor)), parameters)
    items, next_cursor = CURSOR_CODEC.split_page(
        rows, query.limit, lambda row: (row["local_date"], row["started_at"], row["id"])
    )
    months = []
    if items:
        parameters["months_start"] = items[-1]["local_date"].replace(day=1)
        parameters["months_end"] = _get_next_month_start(items[0]["local_date"])
        months = fetch_rows(_build_months_statement(filter_names), parameters)
    older_count = 0 if viewer.is_pro else db.scalar(SELECT_OLDER_SESSION_COUNT, parameters)
    return schemas.LogPage(
        items=items, next_cursor=next_cursor, months=months, older_session_count=older_count
    )


def _get_next_month_start(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


def describe_session(session: RideSession) -> schemas.RideSession:
    db.flush()
    row = fetch_row(SELECT_SESSION_BY_ID, {"session_id": session.id})
    return schemas.RideSession.model_validate(row)


def get_active_session(viewer: Viewer) -> schemas.ActiveSession:
    row = fetch_row(SELECT_ACTIVE_SESSION, {"viewer_id": viewer.id})
    return schemas.ActiveSession(session=row, visit_number=row and row["visit_number"])
