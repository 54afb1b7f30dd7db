"""The SQL of each badge metric."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    any_,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.orm import aliased

from rollcall.badges.schemas import BadgeMetric
from rollcall.core.sql import build_constant
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, IS_FIRST_VISIT, RideSession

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


def _select_from_history(*columns: SQLColumnExpression[Any]) -> Select[Any]:
    return select(*columns).select_from(RideSession).where(IS_USERS_SESSION).correlate(User)


def _count_visited(park_column: SQLColumnExpression[Any]) -> MetricSql:
    is_visited = Park.id.in_(_select_from_history(RideSession.park_id))
    count = select(func.count(park_column.distinct())).where(is_visited)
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
    tags = _select_from_history(func.unnest(RideSession.trick_tags)).distinct().subquery()
    count = select(func.count()).select_from(tags).scalar_subquery()

    tag = func.unnest(RideSession.trick_tags).column_valued("tag")
    other = aliased(RideSession)
    # Newest first, because riders repeat their recent tricks.
    earlier_use = (
        select(other.id)
        .where(other.user_id == User.id, other.ended_at.is_not(None))
        .where(other.id != RideSession.id, tag == any_(other.trick_tags))
        .order_by(other.local_date.desc())
        .limit(build_constant(1))
        .correlate_except(other)
        .scalar_subquery()
    )
    has_new_trick = select(tag).where(earlier_use.is_(None)).correlate(RideSession, User).exists()
    return MetricSql(count, has_new_trick)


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
