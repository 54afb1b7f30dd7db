"""Stores a rider's counts and streaks, recomputed from all their completed sessions."""

from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    Integer,
    SQLColumnExpression,
    bindparam,
    cast,
    func,
    select,
    true,
)

from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.models.accounts import User
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.progress.streaks import compute_streaks

USER_ID = bindparam("user_id", type_=User.id.type)
IS_COUNTED = (
    (RideSession.user_id == USER_ID)
    & IS_COMPLETED
    & RideSession.id.is_distinct_from(bindparam("excluded_session_id"))
)


def _build_timestamp(column: SQLColumnExpression[datetime]) -> ColumnElement[float]:
    return func.date_part("epoch", column, type_=Float)


_days = (
    select(
        RideSession.local_date,
        func.min(RideSession.started_at).label("first_start"),
        func.max(RideSession.started_at).label("last_start"),
        func.count().label("session_count"),
    )
    .where(IS_COUNTED)
    .group_by(RideSession.local_date)
    .subquery()
)
_day_totals = select(
    func.array_agg(cast(_days.c.local_date - date.min, Integer) + 1).label("ordinals"),
    func.array_agg(_build_timestamp(_days.c.first_start)).label("first_starts"),
    cast(func.coalesce(func.sum(_days.c.session_count), 0), Integer).label("total_sessions"),
    func.max(_days.c.last_start).label("total_sessions_reached_at"),
).subquery()

_visits = (
    select(RideSession.park_id, func.min(RideSession.started_at).label("first_start"))
    .where(IS_COUNTED)
    .group_by(RideSession.park_id)
    .subquery()
)
# A subquery, because a join may scan every park for a rider who visited many.
_park_status = select(Park.status).where(Park.id == _visits.c.park_id).scalar_subquery()
_park_totals = (
    select(
        func.count().label("parks_visited"),
        func.max(_visits.c.first_start).label("parks_visited_reached_at"),
    )
    .where(_park_status.in_([ParkStatus.APPROVED, ParkStatus.CLOSED]))
    .subquery()
)

_pro_periods = (
    select(
        func.array_agg(_build_timestamp(EntitlementPeriod.starts_at)).label("pro_starts"),
        func.array_agg(_build_timestamp(EntitlementPeriod.ends_at)).label("pro_ends"),
    )
    .where(EntitlementPeriod.user_id == USER_ID)
    .subquery()
)

SELECT_HISTORY = select(_day_totals, _park_totals, _pro_periods).select_from(
    _day_totals.join(_park_totals, true()).join(_pro_periods, true())
)
LOCK_USER = (
    select(User)
    .where(User.id == USER_ID)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends; it serializes changes to their history."""
    user = db.scalar(LOCK_USER, {"user_id": user_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def recompute_progress(user_id: UUID) -> User:
    """Call after any change to the user's completed sessions, their parks or their Pro periods."""
    user = lock_user(user_id)
    store_progress(user)
    return user


def store_progress(locked_user: User) -> None:
    for column_name, value in compute_progress(locked_user.id).items():
        setattr(locked_user, column_name, value)
    db.flush()


def compute_progress(user_id: UUID, excluded_session_id: UUID | None = None) -> dict[str, Any]:
    """Return the values of User's progress columns, by column name."""
    parameters = {"user_id": user_id, "excluded_session_id": excluded_session_id}
    history = db.execute(SELECT_HISTORY, parameters).one()
    streaks = compute_streaks(
        zip(history.ordinals or [], history.first_starts or [], strict=True),
        list(zip(history.pro_starts or [], history.pro_ends or [], strict=True)),
    )
    reached_at = streaks.longest_streak_reached_at
    return {
        "total_sessions": history.total_sessions,
        "total_sessions_reached_at": history.total_sessions_reached_at,
        "parks_visited": history.parks_visited,
        "parks_visited_reached_at": history.parks_visited_reached_at,
        "longest_streak": streaks.longest_streak,
        "longest_streak_reached_at": reached_at and datetime.fromtimestamp(reached_at, UTC),
        "latest_streak": streaks.latest_streak,
        "last_session_date": streaks.last_session_date,
        "frozen_dates": streaks.frozen_dates,
        "freezes_spent_by_month": streaks.freezes_spent_by_month,
    }
