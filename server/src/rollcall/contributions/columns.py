"""SQL columns that the lists of contributions and the moderation queues share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, select

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.core.sql import build_constant, build_json_object
from rollcall.geo.columns import build_city_column, build_state_column
from rollcall.models.accounts import User
from rollcall.models.moderation import ActionType, ModerationAction
from rollcall.models.parks import Park

# Validates as a ParkReference; the statement must select from `parks`.
PARK_REFERENCE = build_json_object(
    id=Park.id,
    name=Park.name,
    lat=Park.lat,
    lng=Park.lng,
    country=Park.country,
    state=build_state_column(Park.state_id),
    city=build_city_column(Park.city_id),
    features=Park.features,
    cover_photo_id=Park.cover_photo_id,
    status=Park.status,
)


def select_rider_summary(user_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """A RiderSummary, or null when `user_id` is null."""
    return select(RIDER_SUMMARY).where(User.id == user_id).correlate_except(User).scalar_subquery()


def select_rejection_reason(target_id: SQLColumnExpression[UUID]) -> ScalarSelect[Any]:
    """A rejection is final, so a target has at most one."""
    return (
        select(ModerationAction.reason)
        .where(
            ModerationAction.target_id == target_id,
            ModerationAction.type == build_constant(ActionType.REJECT),
        )
        .scalar_subquery()
    )
