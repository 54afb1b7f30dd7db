"""Who is ranked and in which order. The recompute and the live Friends scope share it."""

from datetime import datetime
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, select

from rollcall.core.sql import build_constant
from rollcall.models.accounts import User
from rollcall.models.leaderboards import LeaderboardCategory
from rollcall.visibility import IS_ACTIVE_RIDER


class Metric(NamedTuple):
    value: SQLColumnExpression[int]
    reached_at: SQLColumnExpression[datetime | None]


METRICS = {
    LeaderboardCategory.PARKS: Metric(User.parks_visited, User.parks_visited_reached_at),
    LeaderboardCategory.STREAK: Metric(User.longest_streak, User.longest_streak_reached_at),
    LeaderboardCategory.SESSIONS: Metric(User.total_sessions, User.total_sessions_reached_at),
}

IS_PUBLICLY_RANKED = IS_ACTIVE_RIDER & User.is_on_leaderboards


def select_ranked_users(
    category: LeaderboardCategory, condition: ColumnElement[bool]
) -> Select[*tuple[Any, ...]]:
    """Rank the users that meet `condition`: by value, then who reached it first, then id."""
    metric = METRICS[category]
    rank = func.row_number().over(order_by=(metric.value.desc(), metric.reached_at, User.id))
    return select(
        User.id.label("user_id"),
        metric.value.label("value"),
        rank.label("rank"),
        User.home_country.collate("C").label("country"),
        User.home_city_id.label("city_id"),
    ).where(condition, metric.value > build_constant(0))
