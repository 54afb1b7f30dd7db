"""Awards badges, and reads a rider's collection and showcase."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, insert, select

from rollcall.badges.catalogue import BADGES_BY_ID, list_badges, list_rarest_first
from rollcall.badges.metrics import compute_metrics
from rollcall.badges.schemas import BadgeCollection, BadgeDef, BadgeStatus
from rollcall.core.clock import get_now
from rollcall.core.database import db, fetch_rows
from rollcall.core.errors import ApiError
from rollcall.core.viewer import Viewer
from rollcall.models.accounts import User
from rollcall.models.badges import UserBadge

SELECT_UNLOCKS = select(UserBadge.badge_id, UserBadge.unlocked_at).where(
    UserBadge.user_id == bindparam("user_id")
)
SELECT_PINNED_IDS = select(User.pinned_badge_ids).where(User.id == bindparam("user_id"))


def get_unlock_times(user_id: UUID) -> dict[str, datetime]:
    rows = fetch_rows(SELECT_UNLOCKS, {"user_id": user_id})
    return {row["badge_id"]: row["unlocked_at"] for row in rows}


def _compute_locked_progress(
    user_id: UUID, unlocked_ids: Collection[str], session_id: UUID | None = None
) -> dict[str, int]:
    """The metric's value for each locked badge, by badge id."""
    metrics = {
        badge.id: badge.criteria.metric
        for badge in BADGES_BY_ID.values()
        if badge.id not in unlocked_ids
    }
    values = compute_metrics(user_id, metrics.values(), session_id) if metrics else {}
    return {badge_id: values[metric] for badge_id, metric in metrics.items()}


def award_badges(user: User, session_id: UUID | None = None) -> list[str]:
    """Store the badges that `user` has earned and does not hold, and return their ids.

    The user's row must be locked and its progress stored. Pass `session_id` when completing or
    editing that session is the only change: the history is then scanned only for the metrics
    that the session can raise.
    """
    db.flush()
    progress = _compute_locked_progress(user.id, get_unlock_times(user.id), session_id)
    new_ids = [
        badge_id
        for badge_id, value in progress.items()
        if value >= BADGES_BY_ID[badge_id].criteria.threshold
    ]
    if new_ids:
        statement = insert(UserBadge).values(user_id=user.id, unlocked_at=get_now())
        db.execute(statement, [{"badge_id": badge_id} for badge_id in new_ids])
    return new_ids


def _build_showcase(
    unlocked_ids: Collection[str], pinned_ids: Sequence[str], is_pro: bool
) -> list[BadgeDef]:
    pinned_badges = list_badges(pinned_ids)
    if not is_pro:
        return pinned_badges
    return pinned_badges + list_rarest_first(set(unlocked_ids) - set(pinned_ids))


def get_showcase(user_id: UUID, pinned_badge_ids: Sequence[str], is_pro: bool) -> list[BadgeDef]:
    """The badges on a profile: the pinned ones, then for a Pro rider the rest, rarest first."""
    return _build_showcase(get_unlock_times(user_id) if is_pro else (), pinned_badge_ids, is_pro)


def get_collection(viewer: Viewer) -> BadgeCollection:
    unlock_times = get_unlock_times(viewer.id)
    progress = _compute_locked_progress(viewer.id, unlock_times)
    pinned_ids = db.scalars(SELECT_PINNED_IDS, {"user_id": viewer.id}).one()

    def build_status(badge: BadgeDef) -> BadgeStatus:
        threshold = badge.criteria.threshold
        return BadgeStatus(
            badge=badge,
            unlocked_at=unlock_times.get(badge.id),
            progress=min(progress.get(badge.id, threshold), threshold),
        )

    return BadgeCollection(
        items=[build_status(badge) for badge in BADGES_BY_ID.values()],
        showcase=_build_showcase(unlock_times, pinned_ids, viewer.is_pro),
    )


def pin_badges(user_id: UUID, badge_ids: Sequence[str]) -> None:
    unlocked_ids = get_unlock_times(user_id)
    for badge_id in badge_ids:
        if badge_id not in unlocked_ids:
            raise ApiError(409, "badge_locked", f"Badge {badge_id} is not unlocked")
    db.get_one(User, user_id).pinned_badge_ids = list(dict.fromkeys(badge_ids))
