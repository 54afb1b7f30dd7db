"""Factories for the tables that most tests need. Each commits its row."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import factory
from factory.alchemy import SQLAlchemyModelFactory

from rollcall.core.clock import get_local_date, get_now
from rollcall.core.database import db
from rollcall.models.accounts import Discipline, User
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.models.friends import Block, Friendship, FriendshipStatus
from rollcall.models.geo import City, State
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.photos import Photo
from rollcall.models.sessions import RideSession

# Saturday, 13:00 in Los Angeles.
NOW = datetime(2027, 5, 15, 20, 0, tzinfo=UTC)


class ModelFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session_factory = staticmethod(lambda: db)
        sqlalchemy_session_persistence = "commit"


class StateFactory(ModelFactory):
    class Meta:
        model = State

    id = factory.Sequence(lambda index: f"US-TEST{index}")
    country = "US"
    name = factory.Sequence(lambda index: f"State {index}")


class CityFactory(ModelFactory):
    """Lies in the Southern Ocean, where no lookup of a real position finds it."""

    class Meta:
        model = City

    id = factory.Sequence(lambda index: 2_000_000_000 + index)
    country = "US"
    state_id = factory.LazyAttribute(lambda city: StateFactory(country=city.country).id)
    name = factory.Sequence(lambda index: f"City {index}")
    lat = -60.0
    lng = -120.0
    population = 1000


class UserFactory(ModelFactory):
    class Meta:
        model = User

    issuer = "https://issuer.test"
    subject = factory.Sequence(lambda index: f"subject-{index}")
    handle = factory.Sequence(lambda index: f"rider_{index}")
    discipline = Discipline.SKATEBOARD
    home_country = "US"
    time_zone = "America/Los_Angeles"


class EntitlementPeriodFactory(ModelFactory):
    class Meta:
        model = EntitlementPeriod

    starts_at = factory.LazyFunction(lambda: get_now() - timedelta(days=365))
    ends_at = factory.LazyFunction(lambda: get_now() + timedelta(days=365))


class ParkFactory(ModelFactory):
    class Meta:
        model = Park

    name = factory.Sequence(lambda index: f"Park {index}")
    lat = 33.9872
    lng = -118.4756
    country = "US"
    time_zone = "America/Los_Angeles"
    status = ParkStatus.APPROVED


class RideSessionFactory(ModelFactory):
    """A completed session of `user`. It does not recompute the user's progress."""

    class Meta:
        model = RideSession
        exclude = ("user", "park")

    user = factory.SubFactory(UserFactory)
    park = factory.SubFactory(ParkFactory)
    user_id = factory.SelfAttribute("user.id")
    park_id = factory.SelfAttribute("park.id")
    started_at = factory.LazyFunction(lambda: get_now() - timedelta(hours=2))
    ended_at = factory.LazyAttribute(lambda session: session.started_at + timedelta(hours=1))
    local_date = factory.LazyAttribute(
        lambda session: get_local_date(session.started_at, session.park.time_zone)
    )


class PhotoFactory(ModelFactory):
    """A published row with no file behind it; pass `owner_id` and `park_id`."""

    class Meta:
        model = Photo

    storage_key = factory.LazyFunction(lambda: f"photos/{uuid4()}")
    width = 400
    height = 300
    is_published = True


def grant_pro(user, **period):
    EntitlementPeriodFactory(user_id=user.id, **period)
    return user


def make_friends(user, other_user):
    for from_user, to_user in ((user, other_user), (other_user, user)):
        status = FriendshipStatus.ACCEPTED
        db.add(Friendship(from_user_id=from_user.id, to_user_id=to_user.id, status=status))
    db.commit()


def add_block(blocker, blocked):
    db.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    db.commit()
