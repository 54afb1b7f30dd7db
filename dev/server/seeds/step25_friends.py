"""Friends and requests for the logins, and the last month's sessions in the feed with cheers."""

from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.server.records import add_friendship, add_session_activity, get_or_create_rider
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.activity import Cheer
from rollcall.models.friends import Friendship, FriendshipStatus
from rollcall.models.sessions import RideSession

FRIENDS = {
    "free": ["pro", "maya_rolls", "bowl_troll", "coping_kid", "dre_drops", "sofia_sk8"],
    "pro": ["mod", "maya_rolls", "kenji_airs", "nollie_nat", "bowl_troll", "the_longest_handle20"],
    "mod": ["maya_rolls", "tiago_bmx"],
    "maya_rolls": ["kenji_airs", "bowl_troll", "coping_kid", "dre_drops", "sofia_sk8"],
    "bowl_troll": ["coping_kid", "dre_drops", "nollie_nat"],
}
REQUESTS = [("ollie_oskar", "free"), ("vert_vera", "free"), ("free", "zoe_grinds"), ("zed", "pro")]
FEED_WINDOW = timedelta(days=30)
CHEER_SHARE = 0.4


def seed() -> None:
    for handle, friend_handles in FRIENDS.items():
        for friend_handle in friend_handles:
            add_friendship(get_or_create_rider(handle), get_or_create_rider(friend_handle))
    for handles in REQUESTS:
        sender, recipient = map(get_or_create_rider, handles)
        add_friendship(sender, recipient, FriendshipStatus.PENDING)
    add_feed(Random(25))


def add_feed(random: Random) -> None:
    accepted = select(Friendship).where(Friendship.status == FriendshipStatus.ACCEPTED)
    friendships = db.scalars(accepted.order_by(Friendship.to_user_id)).all()
    recent_sessions = (
        select(RideSession)
        .where(RideSession.started_at > get_now() - FEED_WINDOW)
        .order_by(RideSession.started_at, RideSession.user_id)
    )
    activities = [add_session_activity(session) for session in db.scalars(recent_sessions).all()]
    db.flush()
    db.add_all(
        Cheer(activity_id=activity.id, user_id=friendship.to_user_id)
        for activity in activities
        for friendship in friendships
        if friendship.from_user_id == activity.actor_id and random.random() < CHEER_SHARE
    )
