"""The badges that the sample histories have earned, with a few pinned."""

from sqlalchemy import select

from rollcall.badges.backfill import backfill_new_badges
from rollcall.badges.catalogue import list_rarest_first
from rollcall.badges.schemas import MAX_PINNED_BADGES
from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.badges import UserBadge


def seed() -> None:
    backfill_new_badges()
    unlocks = db.scalars(select(UserBadge)).all()
    for user in db.scalars(select(User)):
        badges = list_rarest_first({row.badge_id for row in unlocks if row.user_id == user.id})
        user.pinned_badge_ids = [badge.id for badge in badges[:MAX_PINNED_BADGES]]
