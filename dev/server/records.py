"""Inserts riders, sessions and friendships directly, for the seed and for tests."""

from datetime import datetime, timedelta
from typing import Any
from uuid import NAMESPACE_URL, uuid4, uuid5

from sqlalchemy import select

from rollcall.core.clock import get_local_date, get_now
from rollcall.core.database import db
from rollcall.core.settings import get_settings
from rollcall.models.accounts import Discipline, User
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.models.friends import Friendship, FriendshipStatus
from rollcall.models.geo import City
from rollcall.models.parks import Park
from rollcall.models.sessions import RideSession

# A Pro rider's period reaches this far into the past and into the future.
PRO_PERIOD_RADIUS = timedelta(days=240)


def find_rider(handle_or_subject: str) -> User | None:
    login = handle_or_subject.lower()
    return db.scalar(select(User).where((User.folded_handle == login) | (User.subject == login)))


def get_or_create_rider(handle: str, *, is_pro: bool = False, **columns: Any) -> User:
    """The keyword arguments apply only to a new rider."""
    if user := find_rider(handle):
        return user

    login = handle.lower()
    defaults = {
        "id": uuid5(NAMESPACE_URL, f"rollcall:rider:{login}"),
        "issuer": get_settings().oidc_issuer,
        "subject": login,
        "email": f"{login}@example.com",
        "discipline": Discipline.SKATEBOARD,
        "home_country": "US",
        "time_zone": "America/Los_Angeles",
    }
    user = User(handle=handle, **(defaults | columns))
    if user.home_city_id:
        city = db.get_one(City, user.home_city_id)
        user.home_country, user.home_state_id = city.country, city.state_id
    db.add(user)
    db.flush()
    if is_pro:
        starts_at, ends_at = get_now() - PRO_PERIOD_RADIUS, get_now() + PRO_PERIOD_RADIUS
        db.add(EntitlementPeriod(user_id=user.id, starts_at=starts_at, ends_at=ends_at))
    return user


def add_session(
    user: User, park: Park, started_at: datetime, minutes: int = 60, **columns: Any
) -> RideSession:
    """Add a completed session. Call `recompute_progress` after a rider's last one."""
    session = RideSession(
        id=uuid4(),
        user_id=user.id,
        park_id=park.id,
        started_at=started_at,
        ended_at=started_at + timedelta(minutes=minutes),
        local_date=get_local_date(started_at, park.time_zone),
        **columns,
    )
    db.add(session)
    return session


def add_session_activity(session: RideSession) -> ActivityItem:
    """Put a flushed session in the feed."""
    activity = ActivityItem(
        id=uuid4(),
        actor_id=session.user_id,
        type=ActivityType.SESSION,
        session_id=session.id,
        created_at=session.ended_at,
    )
    db.add(activity)
    return activity


def add_friendship(
    from_user: User, to_user: User, status: FriendshipStatus = FriendshipStatus.ACCEPTED
) -> None:
    db.add(Friendship(from_user_id=from_user.id, to_user_id=to_user.id, status=status))
    if status is FriendshipStatus.ACCEPTED:
        db.add(Friendship(from_user_id=to_user.id, to_user_id=from_user.id, status=status))
