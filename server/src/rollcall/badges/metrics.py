"""The SQL of each badge metric."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.orm import aliased

from rollcall.badges.schemas import BadgeMetric
from rollcall.core.database import fetch_rows
from rollcall.models.accounts import User
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.sessions import IS_COMPLETED, RideSession

DAWN_HOURS = (4, 6)
NIGHT_HOURS = (21, 23)
LONG_SESSION_DURATION = timedelta(hours=3)


@dataclass(frozen=True)
class MetricSql:
    # Correlated with `users`.
    value: SQLColumnExpression[int]
    # True for a session, joined with its park, whose completion can raise the value.
    is_raised_by_session: ColumnElement[bool]


IS_USERS_SESSION = (RideSession.user_id == User.id) & IS_COMPLETED
DURATION = RideSession.ended_at - RideSession.started_at
START_HOUR = func.date_part("hour", func.timezone(Park.time_zone, RideSession.started_at))

_other_session = aliased(RideSession)
IS_FIRST_VISIT = ~exists().where(
    _other_session.user_id == RideSession.user_id,
    _other_session.park_id == RideSession.park_id,
    _other_session.ended_at.is_not(None),
    _other_session.id != RideSession.id,
)


def _select_from_history(*columns: SQLColumnExpression[Any]) -> Select[Any]:
    return select(*columns).select_from(RideSession).where(IS_USERS_SESSION).correlate(User)


def _count_visited(park_column: SQLColumnExpression[Any]) -> MetricSql:
    count = select(func.count(park_column.distinct())).where(
        Park.id.in_(_select_from_history(RideSession.park_id)),
        Park.status.in_([ParkStatus.APPROVED, ParkStatus.CLOSED]),
    )
    return MetricSql(count.correlate(User).scalar_subquery(), IS_FIRST_VISIT)


def _count_sessions(condition: ColumnElement[bool]) -> MetricSql:
    count = _select_from_history(func.count()).join(Park).where(condition)
    return MetricSql(count.scalar_subquery(), condition)


def _build_sessions_at_one_park() -> MetricSql:
    counts = _select_from_history(func.count()).group_by(RideSession.park_id)
    highest_count = counts.order_by(func.count().desc()).limit(1).scalar_subquery()
    return MetricSql(func.coalesce(highest_count, 0), true())


def _build_ride_hours() -> MetricSql:
    hours = func.floor(func.date_part("epoch", func.sum(DURATION)) / 3600)
    total = _select_from_history(cast(func.coalesce(hours, 0), Integer))
    return MetricSql(total.where(~RideSession.is_auto_closed).scalar_subquery(), true())


def _build_tricks() -> MetricSql:
    tags = func.unnest(RideSession.trick_tags).table_valued("tag").render_derived()
    count = _select_from_history(func.count(tags.c.tag.distinct())).join(tags, true())
    return MetricSql(count.scalar_subquery(), func.cardinality(RideSession.trick_tags) > 0)


METRICS = {
    BadgeMetric.PARKS: MetricSql(User.parks_visited, true()),
    BadgeMetric.STREAK_DAYS: MetricSql(User.longest_streak, true()),
    BadgeMetric.SESSIONS: MetricSql(User.total_sessions, true()),
    BadgeMetric.CITIES: _count_visited(Park.city_id),
    BadgeMetric.STATES: _count_visited(Park.state_id),
    BadgeMetric.COUNTRIES: _count_visited(Park.country),
    BadgeMetric.SESSIONS_AT_ONE_PARK: _build_sessions_at_one_park(),
    BadgeMetric.RIDE_HOURS: _build_ride_hours(),
    BadgeMetric.TRICKS: _build_tricks(),
    BadgeMetric.DAWN_SESSIONS: _count_sessions(START_HOUR.between(*DAWN_HOURS)),
    BadgeMetric.NIGHT_SESSIONS: _count_sessions(START_HOUR.between(*NIGHT_HOURS)),
    BadgeMetric.LONG_SESSIONS: _count_sessions(
        (DURATION >= LONG_SESSION_DURATION) & ~RideSession.is_auto_closed
    ),
}


@lru_cache(maxsize=256)
def _select_values(metrics: frozenset[BadgeMetric]) -> Executable:
    columns: list[ColumnElement[int]] = [METRICS[metric].value.label(metric) for metric in metrics]
    return select(*columns).select_from(User).where(User.id == bindparam("user_id"))


@lru_cache(maxsize=256)
def _select_raised_values(metrics: frozenset[BadgeMetric]) -> Executable:
    columns = [
        case((METRICS[metric].is_raised_by_session, METRICS[metric].value), else_=0).label(metric)
        for metric in metrics
    ]
    return (
        select(*columns)
        .select_from(User)
        .join(RideSession, RideSession.id == bindparam("session_id"))
        .join(Park, Park.id == RideSession.park_id)
        .where(User.id == bindparam("user_id"))
    )


def compute_metrics(
    user_id: UUID, metrics: Iterable[BadgeMetric], session_id: UUID | None = None
) -> dict[str, int]:
    """With `session_id`, a metric that this session cannot raise is skipped and reported as 0."""
    build_statement = _select_values if session_id is None else _select_raised_values
    parameters = {"user_id": user_id, "session_id": session_id}
    return fetch_rows(build_statement(frozenset(metrics)), parameters)[0]
