"""Aggregates of a rider's own sessions: the streak calendar, tricks and parks."""

from datetime import timedelta

from sqlalchemy import bindparam, func, select, true

from rollcall.core.database import fetch_rows
from rollcall.core.sql import build_array, build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.progress.status import STREAK_STATUS_COLUMNS, get_viewer_streak_status
from rollcall.sessions import schemas
from rollcall.sessions.detail import IS_OWN
from rollcall.sessions.log import IS_IN_LOG
from rollcall.visibility import get_history_start

CALENDAR_DAYS = 14
MAX_LISTED_COUNT = build_constant(200)

SELECT_CALENDAR = select(
    *STREAK_STATUS_COLUMNS,
    User.frozen_dates,
    build_array(
        select(RideSession.local_date)
        .distinct()
        .where(IS_OWN, IS_COMPLETED, RideSession.local_date >= bindparam("calendar_start"))
        .order_by(RideSession.local_date)
    ).label("ridden_dates"),
).where(User.id == VIEWER_ID)

_trick = func.unnest(RideSession.trick_tags).table_valued("name").render_derived().lateral()
SELECT_TRICKS = (
    select(
        _trick.c.name,
        func.count().label("session_count"),
        func.min(RideSession.local_date).label("first_date"),
        func.max(RideSession.local_date).label("last_date"),
    )
    .join_from(RideSession, _trick, true())
    .where(IS_OWN, IS_COMPLETED)
    .group_by(_trick.c.name)
    .order_by(func.count().desc(), _trick.c.name)
    .limit(MAX_LISTED_COUNT)
)

_park_counts = (
    select(RideSession.park_id, func.count().label("session_count"))
    .where(IS_IN_LOG)
    .group_by(RideSession.park_id)
    .subquery()
)
SELECT_LOGGED_PARKS = (
    select(Park.id, Park.name, _park_counts.c.session_count)
    .join(_park_counts, _park_counts.c.park_id == Park.id)
    .order_by(_park_counts.c.session_count.desc(), Park.name)
    .limit(MAX_LISTED_COUNT)
)


def get_streak_calendar(viewer: Viewer) -> schemas.StreakCalendar:
    calendar_start = viewer.today - timedelta(days=CALENDAR_DAYS - 1)
    [row] = fetch_rows(SELECT_CALENDAR, {"viewer_id": viewer.id, "calendar_start": calendar_start})
    status = get_viewer_streak_status(viewer, row)
    return schemas.StreakCalendar(
        today=viewer.today,
        current_streak=status.current_streak,
        freezes_available=status.freezes_available,
        ridden_dates=row["ridden_dates"],
        frozen_dates=[day for day in row["frozen_dates"] if day >= calendar_start],
    )


def list_tricks(viewer: Viewer) -> schemas.TrickHistories:
    return schemas.TrickHistories(items=fetch_rows(SELECT_TRICKS, {"viewer_id": viewer.id}))


def list_logged_parks(viewer: Viewer) -> schemas.LoggedParks:
    parameters = {"viewer_id": viewer.id, "history_start": get_history_start(viewer)}
    return schemas.LoggedParks(items=fetch_rows(SELECT_LOGGED_PARKS, parameters))
