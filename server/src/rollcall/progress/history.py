"""The SQL that reads a rider's completed sessions and Pro periods for `compute_progress`."""

from datetime import date, datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Float,
    Integer,
    Select,
    SQLColumnExpression,
    cast,
    func,
    select,
    true,
)

from rollcall.core.sql import build_constant
from rollcall.models.accounts import USER_ID
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.models.sessions import IS_COMPLETED, IS_FIRST_VISIT, SESSION_ID, RideSession


def _aggregate_timestamps(column: SQLColumnExpression[datetime]) -> ColumnElement[Any]:
    return func.array_agg(func.date_part(build_constant("epoch"), column, type_=Float))


def _select_history(
    is_counted: ColumnElement[bool], is_park_counted: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """One row. Both arguments are conditions on sessions."""
    days = (
        select(
            RideSession.local_date,
            func.min(RideSession.started_at).label("first_start"),
            func.max(RideSession.started_at).label("last_start"),
            func.count().label("session_count"),
        )
        .where(is_counted)
        .group_by(RideSession.local_date)
        .subquery()
    )
    ordinal = (
        days.c.local_date - cast(build_constant(date.min.isoformat()), Date) + build_constant(1)
    )
    day_totals = select(
        func.array_agg(ordinal).label("ordinals"),
        _aggregate_timestamps(days.c.first_start).label("first_starts"),
        cast(func.coalesce(func.sum(days.c.session_count), build_constant(0)), Integer).label(
            "session_count"
        ),
        func.max(days.c.last_start).label("last_start"),
    ).subquery()

    visits = (
        select(RideSession.park_id, func.min(RideSession.started_at).label("first_start"))
        .where(is_park_counted)
        .group_by(RideSession.park_id)
        .subquery()
    )
    # Only approved and closed parks have sessions: the others refuse check-ins, or were merged.
    park_totals = select(
        func.count().label("park_count"), func.max(visits.c.first_start).label("last_first_visit")
    ).subquery()

    pro_periods = (
        select(
            _aggregate_timestamps(EntitlementPeriod.starts_at).label("pro_starts"),
            _aggregate_timestamps(EntitlementPeriod.ends_at).label("pro_ends"),
        )
        .where(EntitlementPeriod.user_id == USER_ID)
        .subquery()
    )
    return select(day_totals, park_totals, pro_periods).select_from(
        day_totals.join(park_totals, true()).join(pro_periods, true())
    )


_is_users = (RideSession.user_id == USER_ID) & IS_COMPLETED
_is_session = RideSession.id == SESSION_ID

SELECT_HISTORY = _select_history(_is_users, _is_users)
SELECT_HISTORY_WITHOUT_SESSION = _select_history(_is_users & ~_is_session, _is_users & ~_is_session)
SELECT_HISTORY_OF_SESSION = _select_history(_is_session, _is_session & IS_FIRST_VISIT)
