from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.core.time_paging import CREATION_CURSOR
from tests.factories import NOW, RideSessionFactory, UserFactory, make_friends
from tests.sessions.requests import end_session, get_days_ago, log_session, start_session


def list_session_ids(client, limit=20):
    session_ids, query = [], {"limit": limit}
    while True:
        page = client.get("/feed", query_string=query).json
        session_ids += [item["session"]["id"] for item in page["items"]]
        if page["nextCursor"] is None:
            return session_ids
        query["cursor"] = page["nextCursor"]


def test_first_session_adds_a_session_and_a_badge_item(client, sign_in, friend, park):
    log_session(sign_in(friend), park)

    assert {item["type"] for item in client.get("/feed").json["items"]} == {"session", "badge"}


def test_private_session_adds_no_badge_item(client, sign_in, friend, park):
    log_session(sign_in(friend), park, isPrivate=True)

    assert client.get("/feed").json["items"] == []


def test_session_made_private_withdraws_its_badge_item(client, sign_in, friend, park):
    friend_client = sign_in(friend)
    session_id = log_session(friend_client, park)["session"]["id"]

    friend_client.patch(f"/sessions/{session_id}", json={"isPrivate": True})

    assert client.get("/feed").json["items"] == []


def test_deleted_session_withdraws_its_badge_item(client, sign_in, friend, park):
    friend_client = sign_in(friend)
    session_id = log_session(friend_client, park)["session"]["id"]

    friend_client.delete(f"/sessions/{session_id}")

    assert client.get("/feed").json["items"] == []


def test_private_session_made_shared_adds_its_badge_item(client, sign_in, friend, park):
    friend_client = sign_in(friend)
    session_id = log_session(friend_client, park, isPrivate=True)["session"]["id"]

    friend_client.patch(f"/sessions/{session_id}", json={"isPrivate": False})

    assert {item["type"] for item in client.get("/feed").json["items"]} == {"session", "badge"}


def test_real_end_replaces_the_time_of_an_auto_closed_sessions_items(client, park):
    session_id = start_session(client, park, started_at=NOW - timedelta(hours=7))

    summary = end_session(client, session_id, NOW - timedelta(hours=6)).json

    item_times = {item["createdAt"] for item in client.get("/feed").json["items"]}
    assert item_times == {summary["session"]["endedAt"]}


def test_paging_merges_many_friends_newest_first(client, rider, add_item):
    friends = UserFactory.create_batch(5)
    for friend in friends:
        make_friends(rider, friend)
    actors = [friends[0]] * 4 + [rider, *friends] + [friends[4]] * 3
    expected_ids = [
        add_item(actor, started_at=get_days_ago(index)) for index, actor in enumerate(actors)
    ]

    assert list_session_ids(client, limit=2) == expected_ids


def test_page_of_private_items_is_skipped(client, sign_in, friend, add_item):
    shared_id = add_item(friend, started_at=get_days_ago(5))
    for day_count in range(3):
        session_id = add_item(friend, started_at=get_days_ago(day_count))
        sign_in(friend).patch(f"/sessions/{session_id}", json={"isPrivate": True})

    assert client.get("/feed?limit=1").json["items"][0]["session"]["id"] == shared_id


def test_cursor_does_not_reveal_a_private_item(client, sign_in, friend, add_item):
    _, private_id, _ = (add_item(friend, started_at=get_days_ago(count)) for count in range(3))
    sign_in(friend).patch(f"/sessions/{private_id}", json={"isPrivate": True})

    page = client.get("/feed?limit=2").json

    _, cursor_id = CREATION_CURSOR.decode(page["nextCursor"])
    assert str(cursor_id) == page["items"][-1]["id"]


def test_deleted_session_leaves_the_feed(client, sign_in, friend, add_item):
    sign_in(friend).delete(f"/sessions/{add_item(friend)}")

    assert list_session_ids(client) == []


def test_suspended_riders_items_leave_the_feed(client, friend, add_item):
    add_item(friend)
    friend.suspended_at = NOW
    db.commit()

    assert list_session_ids(client) == []


def test_free_window_limits_only_the_viewers_own_sessions(client, rider, friend, add_item):
    add_item(rider, started_at=get_days_ago(30))
    friends_id = add_item(friend, started_at=get_days_ago(45))

    assert list_session_ids(client) == [friends_id]


@pytest.mark.parametrize(("visit_count", "expected"), [(0, True), (1, False)])
def test_item_marks_a_park_that_is_new_to_the_viewer(
    client, rider, park, item_url, visit_count, expected
):
    RideSessionFactory.create_batch(visit_count, user=rider, park=park)

    assert client.get(item_url).json["park"]["isNewToViewer"] is expected


def test_auto_closed_session_shows_no_duration(client, friend, add_item):
    add_item(friend, started_at=NOW - timedelta(hours=7), is_auto_closed=True)

    assert client.get("/feed").json["items"][0]["session"]["durationSeconds"] is None
