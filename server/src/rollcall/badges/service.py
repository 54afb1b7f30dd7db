"""A rider's collection, showcase and pinned badges."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from rollcall.badges.catalogue import BADGES_BY_ID, list_badges, list_rarest_first
from rollcall.badges.schemas import BadgeCollection, BadgeDef, BadgeStatus
from rollcall.badges.unlocks import select_unlocks_and_metrics
from rollcall.core.database import db, fetch_rows
from rollcall.core.errors import ApiError
from rollcall.core.viewer import Viewer
from rollcall.models.accounts import USER_ID, User
from rollcall.models.badges import UserBadge

SELECT_UNLOCKS = select(UserBadge.badge_id, UserBadge.unlocked_at).where(
    UserBadge.user_id == USER_ID
)
# A locked badge with a threshold of 1 has no progress to measure.
SELECT_COLLECTION = select_unlocks_and_metrics(
    badge for badge in BADGES_BY_ID.values() if badge.criteria.threshold > 1
).add_columns(User.pinned_badge_ids)


def get_unlock_times(user_id: UUID) -> dict[str, datetime]:
    rows = fetch_rows(SELECT_UNLOCKS, {"user_id": user_id})
    return {row["badge_id"]: row["unlocked_at"] for row in rows}


def build_showcase(
    unlocked_ids: Collection[str], pinned_ids: Sequence[str], is_pro: bool
) -> list[BadgeDef]:
    pinned_badges = list_badges(pinned_ids)
    if not is_pro:
        return pinned_badges
    return pinned_badges + list_rarest_first(set(unlocked_ids) - set(pinned_ids))


def get_collection(viewer: Viewer) -> BadgeCollection:
    [row] = fetch_rows(SELECT_COLLECTION, {"user_id": viewer.id})
    unlock_times = row["unlock_times"]

    def build_status(badge: BadgeDef) -> BadgeStatus:
        threshold, unlocked_at = badge.criteria.threshold, unlock_times.get(badge.id)
        progress = threshold if unlocked_at else min(row.get(badge.criteria.metric, 0), threshold)
        return BadgeStatus(badge=badge, unlocked_at=unlocked_at, progress=progress)

    return BadgeCollection(
        items=[build_status(badge) for badge in BADGES_BY_ID.values()],
        showcase=build_showcase(unlock_times, row["pinned_badge_ids"], viewer.is_pro),
    )


def pin_badges(user_id: UUID, badge_ids: Sequence[str]) -> None:
    unlocked_ids = get_unlock_times(user_id)
    for badge_id in badge_ids:
        if badge_id not in unlocked_ids:
            raise ApiError(409, "badge_locked", f"Badge {badge_id} is not unlocked")
    db.get_one(User, user_id).pinned_badge_ids = list(dict.fromkeys(badge_ids))
