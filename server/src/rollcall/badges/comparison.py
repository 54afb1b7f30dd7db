from sqlalchemy import bindparam, select

from rollcall.accounts.riders import RIDER_SUMMARY, RiderSummary
from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.badges.schemas import BadgeComparison, BadgeComparisonRow
from rollcall.badges.service import get_unlock_times
from rollcall.core.database import fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.models.accounts import User
from rollcall.visibility import build_is_friend

SELECT_FRIEND = select(RIDER_SUMMARY.label("rider")).where(
    User.folded_handle == bindparam("folded_handle"),
    User.suspended_at.is_(None),
    build_is_friend(User.id),
)


def compare_badges(viewer: Viewer, handle: str) -> BadgeComparison:
    row = fetch_row(SELECT_FRIEND, {"viewer_id": viewer.id, "folded_handle": handle.lower()})
    if row is None:
        raise NotFoundError("friend", handle)
    friend = RiderSummary.model_validate(row["rider"])
    viewer_badge_ids = get_unlock_times(viewer.id)
    friend_badge_ids = get_unlock_times(friend.id)
    return BadgeComparison(
        friend=friend,
        items=[
            BadgeComparisonRow(
                badge=badge,
                viewer_has_badge=badge.id in viewer_badge_ids,
                friend_has_badge=badge.id in friend_badge_ids,
            )
            for badge in BADGES_BY_ID.values()
        ],
    )
