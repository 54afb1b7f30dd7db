from datetime import timedelta

import pytest

from tests.factories import CityFactory, make_friends
from tests.leaderboards.factories import (
    create_ranked_user,
    create_ranked_users,
    get_standing,
    run_recompute,
    update_user,
)


def test_free_rider_sees_their_own_rank_beyond_50(sign_in):
    users = create_ranked_users(80)
    run_recompute()

    assert get_standing(sign_in(users[61])) == {
        "computedAt": "2027-05-15T20:00:00Z",
        "riderCount": 80,
        "currentValue": 19,
        "position": {"rank": 62, "value": 19},
        "topPercent": 78,
        "nextPosition": {"rank": 61, "value": 20},
    }


def test_nobody_is_ahead_of_the_leader(sign_in):
    leader, _ = create_ranked_users(2)
    run_recompute()

    assert get_standing(sign_in(leader))["nextPosition"] is None


def test_next_position_skips_a_rider_who_left(sign_in):
    _, second, third = create_ranked_users(3)
    run_recompute()

    update_user(second, is_on_leaderboards=False)

    assert get_standing(sign_in(third))["nextPosition"] == {"rank": 1, "value": 3}


def test_current_value_includes_a_session_that_is_not_counted_yet(sign_in):
    user = create_ranked_user(3)
    run_recompute()

    update_user(user, parks_visited=4)

    standing = get_standing(sign_in(user))
    assert (standing["position"]["value"], standing["currentValue"]) == (3, 4)


def test_rider_is_unranked_before_the_first_recompute(sign_in):
    assert get_standing(sign_in(create_ranked_user(3))) == {
        "computedAt": None,
        "riderCount": 0,
        "currentValue": 3,
        "position": None,
        "topPercent": None,
        "nextPosition": None,
    }


def test_unranked_rider_sees_the_rider_count(client):
    create_ranked_users(3)
    run_recompute()

    assert get_standing(client)["riderCount"] == 3


def test_computed_at_is_the_time_of_the_latest_recompute(client, clock):
    run_recompute()
    clock.shift(timedelta(minutes=15))
    run_recompute()
    clock.shift(timedelta(minutes=4))

    assert get_standing(client)["computedAt"] == "2027-05-15T20:15:00Z"


@pytest.mark.parametrize(("scope", "expected_rank"), [("local", 1), ("national", 2), ("global", 3)])
def test_rank_depends_on_the_scope(sign_in, scope, expected_rank):
    create_ranked_user(3, home_country="SE")
    create_ranked_user(2)
    user = create_ranked_user(1, home_city_id=CityFactory().id)
    run_recompute()

    standing = get_standing(sign_in(user), scope=scope)

    assert (standing["position"]["rank"], standing["riderCount"]) == (expected_rank, expected_rank)


def test_relocated_rider_is_unranked_in_the_new_city_until_a_recompute(sign_in):
    user = create_ranked_user(3, home_city_id=CityFactory().id)
    run_recompute()

    update_user(user, home_city_id=CityFactory().id)

    assert get_standing(sign_in(user), scope="local")["position"] is None


def test_standing_among_friends_is_live(sign_in):
    friend, _, user = create_ranked_users(3)
    make_friends(user, friend)

    standing = get_standing(sign_in(user), scope="friends")

    assert standing["position"] == {"rank": 2, "value": 1}
    assert standing["nextPosition"] == {"rank": 1, "value": 3}
