from datetime import timedelta
from uuid import UUID

import pytest

from rollcall.core.database import db
from rollcall.leaderboards.service import RANK_CURSOR
from tests.factories import NOW, CityFactory, add_block, grant_pro, make_friends
from tests.leaderboards.factories import (
    create_ranked_user,
    create_ranked_users,
    get_page,
    list_handles,
    list_ranks,
    run_recompute,
    update_user,
)


def test_row_holds_rank_value_and_public_profile(client):
    user = grant_pro(create_ranked_user(7, handle="juno", home_country="SE"))
    run_recompute()

    rider = {"id": str(user.id), "handle": "juno", "discipline": "skateboard", "isPro": True}
    assert get_page(client)["items"] == [
        {"rank": 1, "value": 7, "rider": {**rider, "country": "SE"}}
    ]


def test_tie_goes_to_who_reached_the_value_first(client):
    create_ranked_user(5, handle="later", parks_visited_reached_at=NOW)
    create_ranked_user(5, handle="earlier", parks_visited_reached_at=NOW - timedelta(seconds=1))
    run_recompute()

    assert list_handles(client) == ["earlier", "later"]


def test_simultaneous_tie_goes_to_the_lower_id(client):
    create_ranked_user(5, handle="higher_id", id=UUID(int=2))
    create_ranked_user(5, handle="lower_id", id=UUID(int=1))
    run_recompute()

    assert list_handles(client) == ["lower_id", "higher_id"]


def test_value_of_zero_is_unranked(client):
    create_ranked_user(0, handle="no_parks", total_sessions=1)
    run_recompute()

    assert list_handles(client, category="parks") == []
    assert list_handles(client, category="sessions") == ["no_parks"]


@pytest.mark.parametrize(
    ("scope", "expected_handles"),
    [
        ("local", ["same_city"]),
        ("national", ["no_city", "other_city", "same_city"]),
        ("global", ["abroad", "no_city", "other_city", "same_city"]),
    ],
)
def test_scope_follows_the_viewers_home(client, rider, scope, expected_handles):
    update_user(rider, home_city_id=CityFactory().id)
    create_ranked_user(4, handle="abroad", home_country="SE")
    create_ranked_user(3, handle="no_city")
    create_ranked_user(2, handle="other_city", home_city_id=CityFactory().id)
    create_ranked_user(1, handle="same_city", home_city_id=rider.home_city_id)
    run_recompute()

    assert list_handles(client, scope=scope) == expected_handles


def test_local_scope_is_empty_without_a_home_city(client):
    create_ranked_user(3)
    run_recompute()

    assert list_handles(client, scope="local") == []


@pytest.mark.parametrize(
    ("scope", "change"),
    [
        ("global", {"suspended_at": NOW}),
        ("global", {"is_on_leaderboards": False}),
        ("national", {"home_country": "SE"}),
        ("local", {"home_city_id": None}),
    ],
)
def test_rider_who_no_longer_belongs_disappears_at_once(client, rider, scope, change):
    update_user(rider, home_city_id=CityFactory().id)
    users = create_ranked_users(3, home_city_id=rider.home_city_id)
    run_recompute()

    update_user(users[1], **change)

    assert list_ranks(client, scope=scope) == [1, 3]


def test_deleted_rider_disappears_at_once(client):
    users = create_ranked_users(3)
    run_recompute()

    db.delete(users[1])
    db.commit()

    assert list_ranks(client) == [1, 3]


def test_recompute_closes_the_gap_of_an_opted_out_rider(client):
    users = create_ranked_users(3)
    update_user(users[1], is_on_leaderboards=False)
    run_recompute()

    assert list_ranks(client) == [1, 2]


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
def test_blocked_riders_row_is_anonymous(client, rider, is_viewer_blocker):
    user = create_ranked_user(3)
    add_block(*((rider, user) if is_viewer_blocker else (user, rider)))
    run_recompute()

    assert get_page(client)["items"] == [{"rank": 1, "value": 3, "rider": None}]


@pytest.mark.parametrize(
    ("query", "expected_ranks"),
    [
        ({"limit": 100}, range(1, 51)),
        ({"cursor": RANK_CURSOR.encode(45)}, range(46, 51)),
        ({"cursor": RANK_CURSOR.encode(50)}, []),
        ({"fromRank": 49}, [49, 50]),
        ({"fromRank": 51}, []),
        ({"limit": 50}, range(1, 51)),
    ],
)
def test_free_rider_stops_at_rank_50(client, query, expected_ranks):
    create_ranked_users(55)
    run_recompute()

    page = get_page(client, **query)

    assert [item["rank"] for item in page["items"]] == list(expected_ranks)
    assert (page["nextCursor"], page["isLimited"]) == (None, True)


def test_leaderboard_of_exactly_50_is_not_limited(client):
    create_ranked_users(50)
    run_recompute()

    assert get_page(client, limit=50)["isLimited"] is False


def test_pro_rider_pages_to_the_end(client, rider):
    grant_pro(rider)
    create_ranked_users(55)
    run_recompute()

    cursor = get_page(client, limit=50)["nextCursor"]

    assert list_ranks(client, cursor=cursor) == [51, 52, 53, 54, 55]
    assert get_page(client, cursor=cursor)["nextCursor"] is None


def test_pro_rider_starts_at_any_rank(client, rider):
    grant_pro(rider)
    create_ranked_users(55)
    run_recompute()

    assert list_ranks(client, fromRank=53) == [53, 54, 55]


@pytest.mark.parametrize(
    ("field", "value"),
    [("category", "tricks"), ("scope", "galaxy"), ("cursor", "abc"), ("fromRank", 0)],
)
def test_invalid_parameter_is_named(client, field, value):
    response = client.get("/leaderboards", query_string={field: value})

    assert (response.status_code, response.json["params"]) == (422, {"field": field})


def test_friends_scope_ranks_the_viewer_and_friends_without_a_recompute(client, rider):
    update_user(rider, parks_visited=2)
    make_friends(rider, create_ranked_user(3, handle="friend"))
    create_ranked_user(9, handle="stranger")

    assert list_handles(client, scope="friends") == ["friend", rider.handle]


def test_friends_scope_keeps_a_friend_who_left_the_public_leaderboards(client, rider):
    make_friends(rider, create_ranked_user(3, handle="friend", is_on_leaderboards=False))

    assert list_handles(client, scope="friends") == ["friend"]


def test_friends_scope_omits_a_suspended_friend(client, rider):
    make_friends(rider, create_ranked_user(3, suspended_at=NOW))

    assert list_handles(client, scope="friends") == []


def test_friends_scope_stops_at_rank_50_for_a_free_rider(client, rider):
    for friend in create_ranked_users(51):
        make_friends(rider, friend)

    assert list_ranks(client, scope="friends", limit=100)[-1] == 50
