from uuid import uuid4

from rollcall.friends.park_friends import MAX_LISTED_FRIENDS
from tests.factories import RideSessionFactory, UserFactory, make_friends
from tests.sessions.requests import get_days_ago


def add_visiting_friend(rider, park, *day_counts):
    friend = UserFactory()
    make_friends(rider, friend)
    for day_count in day_counts:
        RideSessionFactory(user=friend, park=park, started_at=get_days_ago(day_count))
    return friend.handle


def test_latest_visitor_comes_first(client, rider, park):
    earlier_handle = add_visiting_friend(rider, park, 2)
    later_handle = add_visiting_friend(rider, park, 3, 1)

    items = client.get(f"/parks/{park.id}/friends").json["items"]

    assert [item["handle"] for item in items] == [later_handle, earlier_handle]


def test_count_includes_the_friends_who_are_not_listed(client, rider, park):
    for _ in range(MAX_LISTED_FRIENDS + 1):
        add_visiting_friend(rider, park, 1)

    friends = client.get(f"/parks/{park.id}/friends").json

    assert len(friends["items"]) == MAX_LISTED_FRIENDS
    assert friends["totalCount"] == MAX_LISTED_FRIENDS + 1


def test_unknown_park_is_not_found(client):
    assert client.get(f"/parks/{uuid4()}/friends").status_code == 404
