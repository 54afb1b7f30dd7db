from datetime import timedelta

import pytest

from rollcall.sessions.tasks import close_overdue_sessions
from tests.factories import NOW, UserFactory, make_friends
from tests.sessions.requests import end_session, start_session

REAL_END = NOW + timedelta(hours=2)


@pytest.fixture
def list_friends_feed(sign_in, rider):
    friend = UserFactory()
    make_friends(rider, friend)
    return lambda: [item["type"] for item in sign_in(friend).get("/feed").json["items"]]


@pytest.fixture
def auto_close(client, park, clock):
    def start_and_close(**fields):
        session_id = start_session(client, park, **fields)
        clock.shift(timedelta(hours=7))
        close_overdue_sessions()
        return session_id

    return start_and_close


def test_friends_do_not_see_a_session_whose_end_has_not_synced(auto_close, list_friends_feed):
    auto_close()

    assert list_friends_feed() == []


def test_private_end_keeps_the_session_from_friends(client, auto_close, list_friends_feed):
    end_session(client, auto_close(), REAL_END, isPrivate=True)

    assert list_friends_feed() == []


def test_real_end_publishes_the_session_and_its_badges(client, auto_close, list_friends_feed):
    end_session(client, auto_close(), REAL_END)

    assert sorted(list_friends_feed()) == ["badge", "session"]


def test_rider_can_share_an_auto_closed_session(client, auto_close, list_friends_feed):
    client.patch(f"/sessions/{auto_close()}", json={"isPrivate": False})

    assert "session" in list_friends_feed()


def test_session_that_was_private_before_it_closed_stays_private(client, auto_close):
    summary = end_session(client, auto_close(isPrivate=True), REAL_END).json

    assert summary["session"]["isPrivate"] is True


def test_session_marked_private_after_it_closed_stays_private(client, auto_close):
    session_id = auto_close()
    client.patch(f"/sessions/{session_id}", json={"isPrivate": True})

    assert end_session(client, session_id, REAL_END).json["session"]["isPrivate"] is True
