import pytest

from tests.concurrency import run_concurrently
from tests.factories import UserFactory, make_friends


@pytest.fixture
def other():
    return UserFactory()


@pytest.fixture
def other_client(sign_in, other):
    return sign_in(other)


def get_relationship(client, user):
    return client.get(f"/riders/{user.handle}").json["relationship"]


def list_handles(client, url):
    return [item["handle"] for item in client.get(url).json["items"]]


def test_request_waits_in_the_recipients_list(client, rider, other, other_client):
    client.put(f"/friend-requests/{other.id}")

    page = other_client.get("/friend-requests").json
    assert ([item["handle"] for item in page["items"]], page["totalCount"]) == ([rider.handle], 1)


def test_repeated_request_is_stored_once(client, other):
    for _ in range(2):
        client.put(f"/friend-requests/{other.id}")

    assert list_handles(client, "/friend-requests?direction=sent") == [other.handle]


def test_accepted_request_makes_both_friends(client, rider, other, other_client):
    client.put(f"/friend-requests/{other.id}")

    other_client.post(f"/friend-requests/{rider.id}/accept")

    assert list_handles(client, "/friends") == [other.handle]
    assert list_handles(other_client, "/friends") == [rider.handle]


def test_cancelled_request_cannot_be_accepted(client, rider, other, other_client):
    client.put(f"/friend-requests/{other.id}")
    client.delete(f"/friend-requests/{other.id}")

    assert (
        other_client.post(f"/friend-requests/{rider.id}/accept").json["code"] == "request_withdrawn"
    )


def test_sender_cannot_accept_their_own_request(client, other):
    client.put(f"/friend-requests/{other.id}")

    assert client.post(f"/friend-requests/{other.id}/accept").status_code == 409


def test_decline_is_silent(client, rider, other, other_client):
    client.put(f"/friend-requests/{other.id}")

    other_client.post(f"/friend-requests/{rider.id}/decline")

    assert get_relationship(other_client, rider) == "none"
    assert get_relationship(client, other) == "request_sent"


def test_crossed_requests_make_a_friendship(client, rider, other, other_client):
    run_concurrently(
        lambda: client.put(f"/friend-requests/{other.id}"),
        lambda: other_client.put(f"/friend-requests/{rider.id}"),
    )

    assert get_relationship(client, other) == "friend"


def test_request_to_oneself_is_refused(client, rider):
    assert client.put(f"/friend-requests/{rider.id}").json["code"] == "own_account"


def test_unfriending_ends_both_directions(client, rider, other, other_client):
    make_friends(rider, other)

    client.delete(f"/friends/{other.id}")

    assert list_handles(client, "/friends") == list_handles(other_client, "/friends") == []


def test_block_hides_both_profiles(client, rider, other, other_client):
    client.put(f"/blocks/{other.id}")

    assert client.get(f"/riders/{other.handle}").status_code == 404
    assert other_client.get(f"/riders/{rider.handle}").status_code == 404


def test_blocked_rider_cannot_send_a_request(client, rider, other, other_client):
    client.put(f"/blocks/{other.id}")

    assert other_client.put(f"/friend-requests/{rider.id}").status_code == 404


def test_only_the_blocker_lists_a_block(client, other, other_client):
    client.put(f"/blocks/{other.id}")

    assert list_handles(client, "/blocks") == [other.handle]
    assert list_handles(other_client, "/blocks") == []


def test_unblocking_does_not_restore_the_friendship(client, rider, other):
    make_friends(rider, other)
    client.put(f"/blocks/{other.id}")

    client.delete(f"/blocks/{other.id}")

    assert get_relationship(client, other) == "none"


@pytest.mark.parametrize("query", ["mi", "@MIKA", " mika_ "])
def test_search_matches_the_start_of_a_handle(client, query):
    UserFactory(handle="Mika_rolls")
    UserFactory(handle="remi")

    assert list_handles(client, f"/riders?query={query}") == ["Mika_rolls"]


def test_search_treats_an_underscore_as_text(client):
    UserFactory(handle="mika")

    assert list_handles(client, "/riders?query=m_") == []


def test_friend_list_pages_by_handle(client, rider):
    for handle in ("Cleo", "abe", "bo_bmx"):
        make_friends(rider, UserFactory(handle=handle))

    cursor = client.get("/friends?limit=2").json["nextCursor"]

    assert list_handles(client, f"/friends?cursor={cursor}") == ["Cleo"]
