"""The badges that a rider holds, read together with the metrics of those that are locked."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, select, true
from sqlalchemy.dialects.postgresql import JSONB, array

from rollcall.badges.metrics import METRICS
from rollcall.badges.schemas import BadgeDef, BadgeMetric
from rollcall.core.sql import build_constant
from rollcall.models.accounts import USER_ID, User
from rollcall.models.badges import UserBadge

_times_by_id = func.jsonb_object_agg(UserBadge.badge_id, UserBadge.unlocked_at)
_unlocks = (
    select(func.coalesce(_times_by_id, build_constant("{}"), type_=JSONB).label("unlock_times"))
    .where(UserBadge.user_id == USER_ID)
    .subquery()
)


def select_unlocks_and_metrics(
    badges: Iterable[BadgeDef], *, only_raised: bool = False
) -> Select[*tuple[Any, ...]]:
    """One row: `unlock_times` by badge id, and a column named after each metric of `badges`.

    A metric is 0, and reads no history, when all its badges are unlocked. With `only_raised`, so is
    one that a session cannot have raised; the caller joins that session and its park.
    """
    badge_ids_by_metric: dict[BadgeMetric, list[ColumnElement[str]]] = {}
    for badge in badges:
        badge_ids_by_metric.setdefault(badge.criteria.metric, []).append(build_constant(badge.id))

    columns = []
    for metric, badge_ids in badge_ids_by_metric.items():
        sql, zero = METRICS[metric], build_constant(0)
        is_unlocked = _unlocks.c.unlock_times.has_all(array(badge_ids))
        is_needed = sql.is_raised_by_session if only_raised else true()
        columns.append(case((is_unlocked, zero), (is_needed, sql.value), else_=zero).label(metric))
    return select(_unlocks, *columns).join_from(User, _unlocks, true()).where(User.id == USER_ID)
