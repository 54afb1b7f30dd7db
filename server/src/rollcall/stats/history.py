"""Totals of the viewer's completed sessions in a range of local dates."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    Subquery,
    bindparam,
    func,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from rollcall.core.database import fetch_rows
from rollcall.core.sql import build_constant, build_json_object
from rollcall.core.viewer import VIEWER_ID
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, RideSession

TOP_COUNT = 5

START_DATE = bindparam("start_date", type_=Date())
END_DATE = bindparam("end_date", type_=Date())
IS_VIEWERS_SESSION = (RideSession.user_id == VIEWER_ID) & IS_COMPLETED
IS_IN_RANGE = IS_VIEWERS_SESSION & RideSession.local_date.between(START_DATE, END_DATE)


@dataclass(frozen=True)
class HistoryTotals:
    # Keys count the days since the start date. A date with no session is absent.
    session_counts: dict[int, int]
    # Auto-closed sessions have no real end, so these two leave them out.
    timed_session_count: int
    ride_seconds: int
    top_parks: list[dict[str, Any]]
    top_tricks: list[dict[str, Any]]


_sessions = (
    select(
        type_coerce(RideSession.local_date - START_DATE, Integer).label("day_index"),
        (RideSession.ended_at - RideSession.started_at).label("duration"),
        RideSession.is_auto_closed,
        RideSession.park_id,
        RideSession.trick_tags,
    )
    .where(IS_IN_RANGE)
    .cte("sessions")
)
_count = func.count().label("session_count")


def _select_most_frequent(key: ColumnElement[Any]) -> Subquery:
    statement = select(key, _count).group_by(key).order_by(_count.desc(), key)
    return statement.limit(build_constant(TOP_COUNT)).subquery()


def _aggregate_ranking(item: ColumnElement[Any], ranking: Subquery) -> ColumnElement[Any]:
    key, session_count = ranking.c
    return func.json_agg(aggregate_order_by(item, session_count.desc(), key))


_days = select(_sessions.c.day_index, _count).group_by(_sessions.c.day_index).subquery()
_parks = _select_most_frequent(_sessions.c.park_id)
_tags = select(func.unnest(_sessions.c.trick_tags).label("name")).subquery()
_tricks = _select_most_frequent(_tags.c.name)
_top_park = build_json_object(
    id=Park.id, name=Park.name, features=Park.features, session_count=_parks.c.session_count
)
_top_trick = build_json_object(name=_tricks.c.name, session_count=_tricks.c.session_count)

SELECT_TOTALS = select(
    func.count().label("timed_session_count"),
    func.date_part("epoch", func.sum(_sessions.c.duration)).label("ride_seconds"),
    select(func.json_agg(func.json_build_array(*_days.c))).label("days"),
    select(_aggregate_ranking(_top_park, _parks))
    .join_from(_parks, Park, Park.id == _parks.c.park_id)
    .label("top_parks"),
    select(_aggregate_ranking(_top_trick, _tricks)).label("top_tricks"),
).where(~_sessions.c.is_auto_closed)


def get_history_totals(viewer_id: UUID, start_date: date, end_date: date) -> HistoryTotals:
    """Both dates are inclusive."""
    parameters = {"viewer_id": viewer_id, "start_date": start_date, "end_date": end_date}
    [row] = fetch_rows(SELECT_TOTALS, parameters)
    return HistoryTotals(
        session_counts=dict(row["days"] or []),
        timed_session_count=row["timed_session_count"],
        ride_seconds=round(row["ride_seconds"] or 0),
        top_parks=row["top_parks"] or [],
        top_tricks=row["top_tricks"] or [],
    )
