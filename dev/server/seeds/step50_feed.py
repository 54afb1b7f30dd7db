"""Puts each rider's latest badge and recent reviews in the feed, between their sessions."""

from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.server.seeds.step25_friends import FEED_WINDOW
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.badges import UserBadge
from rollcall.models.reviews import Review

BADGE_WINDOW_HOURS = 5 * 24


def seed() -> None:
    add_badges(Random(50))
    add_reviews()


def add_badges(random: Random) -> None:
    latest_badges = (
        select(UserBadge)
        .join(User, User.id == UserBadge.user_id)
        .distinct(User.handle)
        .order_by(User.handle, UserBadge.unlocked_at.desc(), UserBadge.badge_id)
    )
    db.add_all(
        ActivityItem(
            actor_id=badge.user_id,
            type=ActivityType.BADGE,
            badge_id=badge.badge_id,
            created_at=get_now() - timedelta(hours=random.uniform(1, BADGE_WINDOW_HOURS)),
        )
        for badge in db.scalars(latest_badges).all()
    )


def add_reviews() -> None:
    unpublished_reviews = select(Review).where(
        Review.created_at > get_now() - FEED_WINDOW,
        ~select(ActivityItem).where(ActivityItem.review_id == Review.id).exists(),
    )
    db.add_all(
        ActivityItem(
            actor_id=review.user_id,
            type=ActivityType.REVIEW,
            review_id=review.id,
            created_at=review.created_at,
        )
        for review in db.scalars(unpublished_reviews).all()
    )
