"""A rider with a row behind every reference to a user in the schema."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

from rollcall.accounts.tokens import create_token
from rollcall.core.database import db
from rollcall.leaderboards.recompute import recompute_leaderboards
from rollcall.models.activity import ActivityItem, ActivityType, Cheer
from rollcall.models.badges import UserBadge
from rollcall.models.base import load_metadata
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.leaderboards import LeaderboardEntry
from rollcall.models.moderation import Flag, ModerationAction
from rollcall.models.parks import SavedPark
from rollcall.models.reviews import Review
from rollcall.models.sessions import DeletedSession
from rollcall.photos.files import write_photo_files
from rollcall.photos.images import EncodedPhoto
from rollcall.photos.service import refresh_park_photos
from rollcall.progress.service import recompute_progress
from rollcall.reviews.ratings import refresh_park_ratings
from tests.factories import (
    NOW,
    ParkFactory,
    PhotoFactory,
    RideSessionFactory,
    UserFactory,
    add_block,
    grant_pro,
    make_friends,
)


def list_user_columns():
    """Every column that holds a user's id. Leaderboard entries have no foreign key."""
    columns = [
        foreign_key.parent
        for table in load_metadata().sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name == "users"
    ]
    return [*columns, LeaderboardEntry.__table__.c.user_id]


def create_rider_data(rider):
    """Returns the rider's `friend`, the `park` that both use and the rider's `photo`."""
    friend = UserFactory()
    park = ParkFactory(submitted_by_id=rider.id, is_rider_submitted=True)
    create_token(rider.id)
    grant_pro(rider)
    make_friends(rider, friend)
    add_block(rider, UserFactory())
    add_block(UserFactory(), rider)
    photo = _add_photo(rider, park)

    for user, other_user, stars in ((rider, friend, 1), (friend, rider, 5)):
        _add_cheered_session(user, other_user, park)
        _add_contributions(user, park, stars)
        _add_moderation_records(user, other_user)
    db.add(UserBadge(user_id=rider.id, badge_id="first_session", unlocked_at=NOW))
    db.add(DeletedSession(user_id=rider.id, id=uuid4()))
    db.add(SavedPark(user_id=rider.id, park_id=park.id))

    refresh_park_ratings([park.id])
    refresh_park_photos(park.id)
    db.commit()
    recompute_leaderboards()
    db.commit()
    return SimpleNamespace(friend=friend, park=park, photo=photo)


def _add_photo(user, park):
    storage_key = write_photo_files(EncodedPhoto(full=b"full", thumbnail=b"t", width=4, height=3))
    return PhotoFactory(owner_id=user.id, park_id=park.id, storage_key=storage_key)


def _add_cheered_session(user, cheering_user, park):
    session = RideSessionFactory(user=user, park=park, started_at=NOW - timedelta(days=90))
    item = ActivityItem(
        actor_id=user.id, type=ActivityType.SESSION, session_id=session.id, created_at=NOW
    )
    db.add(item)
    db.flush()
    db.add(Cheer(activity_id=item.id, user_id=cheering_user.id))
    recompute_progress(user.id)


def _add_contributions(user, park, stars):
    ids = {"user_id": user.id, "park_id": park.id}
    db.add(Review(**ids, stars=stars, text="Smooth concrete.", updated_at=NOW))
    db.add(ConditionReport(**ids, crowd="quiet", vibe="chill", surface="dry"))
    db.add(SuggestedEdit(**ids, changes={"lit": True}))


def _add_moderation_records(user, target):
    db.add(Flag(reporter_id=user.id, target_type="user", user_id=target.id, reason="spam"))
    db.add(
        ModerationAction(
            moderator_id=user.id,
            type="reinstate",
            target_type="user",
            target_id=target.id,
            rider_id=target.id,
        )
    )
