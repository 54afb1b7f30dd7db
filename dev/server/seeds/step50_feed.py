"""Adds each rider's latest badge, recent reviews and a few session photos to the feed."""

from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.server.records import get_or_create_rider
from dev.server.seeds.contributions import add_photos
from dev.server.seeds.step25_friends import FEED_WINDOW
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.badges import UserBadge
from rollcall.models.parks import Park
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.photos.service import refresh_park_photos

BADGE_WINDOW_HOURS = 5 * 24
PHOTO_COUNTS = {"maya_rolls": 3, "bowl_troll": 1}


def seed() -> None:
    add_badges(Random(50))
    add_reviews()
    add_session_photos(Random(51))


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


def add_session_photos(random: Random) -> None:
    for handle, photo_count in PHOTO_COUNTS.items():
        session = db.scalars(
            select(RideSession)
            .where(RideSession.user_id == get_or_create_rider(handle).id)
            .order_by(RideSession.started_at.desc())
            .limit(1)
        ).one()
        for photo in add_photos(random, db.get_one(Park, session.park_id), [handle], photo_count):
            photo.session_id, photo.is_published = session.id, False
        refresh_park_photos(session.park_id)
