from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, select

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.badges.schemas import BadgeComparison, BadgeComparisonRow
from rollcall.core.database import fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.sql import build_array
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.badges import UserBadge
from rollcall.visibility import build_is_friend


def _select_badge_ids(user_id: SQLColumnExpression[UUID]) -> ColumnElement[list[str]]:
    badge_ids = select(UserBadge.badge_id).where(UserBadge.user_id == user_id).correlate(User)
    return build_array(badge_ids)


SELECT_COMPARISON = select(
    RIDER_SUMMARY.label("friend"),
    _select_badge_ids(VIEWER_ID).label("viewer_badge_ids"),
    _select_badge_ids(User.id).label("friend_badge_ids"),
).where(
    User.folded_handle == bindparam("folded_handle"),
    User.suspended_at.is_(None),
    build_is_friend(User.id),
)


def compare_badges(viewer: Viewer, handle: str) -> BadgeComparison:
    row = fetch_row(SELECT_COMPARISON, {"viewer_id": viewer.id, "folded_handle": handle.lower()})
    if row is None:
        raise NotFoundError("friend", handle)
    return BadgeComparison(
        friend=row["friend"],
        items=[
            BadgeComparisonRow(
                badge=badge,
                viewer_has_badge=badge.id in row["viewer_badge_ids"],
                friend_has_badge=badge.id in row["friend_badge_ids"],
            )
            for badge in BADGES_BY_ID.values()
        ],
    )
