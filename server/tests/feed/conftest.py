import pytest

from rollcall.core.database import db
from rollcall.feed.publishing import publish_session
from tests.factories import RideSessionFactory, UserFactory, make_friends


@pytest.fixture
def friend(rider):
    friend = UserFactory()
    make_friends(rider, friend)
    return friend


@pytest.fixture
def add_item(park):
    def add(user, **fields):
        session = RideSessionFactory(user=user, park=park, **fields)
        publish_session(session)
        db.commit()
        return str(session.id)

    return add


@pytest.fixture
def item_url(client, friend, add_item):
    add_item(friend)
    return f"/feed/{client.get('/feed').json['items'][0]['id']}"
