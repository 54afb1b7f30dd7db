"""Each kind of rider data against each kind of viewer."""

from datetime import timedelta
from types import SimpleNamespace

import pytest

from rollcall.core.database import db
from tests.factories import NOW, ParkFactory, UserFactory, make_friends
from tests.photos.uploads import upload_photo
from tests.sessions.requests import get_days_ago, log_session, start_session

EVERYONE = {"owner", "friend", "stranger", "blocked", "moderator"}
NOT_BLOCKED = EVERYONE - {"blocked"}
FRIENDS = {"owner", "friend"}
OWNER = {"owner"}


@pytest.fixture
def clients(client, rider, sign_in, moderator_client):
    friend, blocked = UserFactory.create_batch(2)
    make_friends(rider, friend)
    make_friends(rider, blocked)
    client.put(f"/blocks/{blocked.id}")
    return {
        "owner": client,
        "friend": sign_in(friend),
        "stranger": sign_in(UserFactory()),
        "blocked": sign_in(blocked),
        "moderator": moderator_client,
    }


@pytest.fixture
def data(client, rider):
    """A shared, a private and an active session, each at its own park and with a photo."""

    def describe(park, session_id):
        photo_id = upload_photo(client, sessionId=session_id).json["id"]
        return SimpleNamespace(park_id=park.id, id=session_id, photo_id=photo_id)

    def add_completed(day_count, **fields):
        park = ParkFactory()
        summary = log_session(client, park, get_days_ago(day_count), notes="secret", **fields)
        return describe(park, summary["session"]["id"])

    park = ParkFactory()
    client.put(f"/parks/{park.id}/review", json={"stars": 5, "text": "Smooth concrete."})
    return SimpleNamespace(
        handle=rider.handle,
        shared=add_completed(1),
        private=add_completed(2, isPrivate=True),
        active=describe(park, start_session(client, park, started_at=NOW - timedelta(minutes=5))),
        park_photo_id=upload_photo(client, parkId=park.id).json["id"],
    )


def is_found(client, url):
    return client.get(url).status_code == 200


def is_mentioned(client, text, *urls):
    return any(str(text) in client.get(url).text for url in urls)


def is_visit_shown(client, data, session):
    return is_mentioned(client, data.handle, f"/parks/{session.park_id}/friends") or is_mentioned(
        client, session.park_id, "/parks?friendsVisited=true"
    )


CASES = {
    "profile": (NOT_BLOCKED, lambda client, data: is_found(client, f"/riders/{data.handle}")),
    "search result": (
        NOT_BLOCKED - OWNER,
        lambda client, data: is_mentioned(
            client, f'"{data.handle}"', f"/riders?query={data.handle}"
        ),
    ),
    "review": (
        NOT_BLOCKED,
        lambda client, data: is_mentioned(
            client, "Smooth", f"/parks/{data.active.park_id}/reviews"
        ),
    ),
    "notes": (
        OWNER,
        lambda client, data: is_mentioned(
            client, "secret", "/feed", f"/sessions/{data.shared.id}", f"/riders/{data.handle}"
        ),
    ),
    "badge in the feed": (
        FRIENDS,
        lambda client, _: is_mentioned(client, '"type":"badge"', "/feed"),
    ),
    "shared session": (FRIENDS, lambda client, data: is_mentioned(client, data.shared.id, "/feed")),
    "private session": (
        OWNER,
        lambda client, data: is_mentioned(client, data.private.id, "/feed", "/sessions"),
    ),
    "active session": (
        OWNER,
        lambda client, data: is_mentioned(client, data.active.id, "/feed", "/sessions/active"),
    ),
    "shared visit": ({"friend"}, lambda client, data: is_visit_shown(client, data, data.shared)),
    "private visit": (set(), lambda client, data: is_visit_shown(client, data, data.private)),
    "active visit": (set(), lambda client, data: is_visit_shown(client, data, data.active)),
    "shared session's photo": (
        FRIENDS,
        lambda client, data: is_found(client, f"/photos/{data.shared.photo_id}"),
    ),
    "private session's photo": (
        OWNER,
        lambda client, data: is_found(client, f"/photos/{data.private.photo_id}"),
    ),
    "active session's photo": (
        OWNER,
        lambda client, data: is_found(client, f"/photos/{data.active.photo_id}"),
    ),
    "anonymous park photo": (
        EVERYONE,
        lambda client, data: is_found(client, f"/photos/{data.park_photo_id}"),
    ),
}


@pytest.mark.parametrize(("expected_viewers", "can_see"), CASES.values(), ids=CASES.keys())
def test_data_is_visible_to_exactly_these_viewers(clients, data, expected_viewers, can_see):
    assert {name for name, client in clients.items() if can_see(client, data)} == expected_viewers


@pytest.mark.parametrize("case", ["shared session", "shared visit", "shared session's photo"])
def test_suspension_hides_data_from_a_friend(rider, clients, data, case):
    _, can_see = CASES[case]
    rider.suspended_at = NOW
    db.commit()

    assert not can_see(clients["friend"], data)
