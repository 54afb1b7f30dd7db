from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.models.badges import UserBadge
from rollcall.progress.service import recompute_progress
from tests.factories import (
    NOW,
    ParkFactory,
    RideSessionFactory,
    UserFactory,
    grant_pro,
    make_friends,
)


def unlock_badges(user, *badge_ids):
    db.add_all(UserBadge(user_id=user.id, badge_id=id_, unlocked_at=NOW) for id_ in badge_ids)
    db.commit()


def get_statuses(client):
    return {item["badge"]["id"]: item for item in client.get("/badges").json["items"]}


def get_showcase_ids(client):
    return [badge["id"] for badge in client.get("/badges").json["showcase"]]


def test_new_rider_has_every_badge_locked(client):
    statuses = get_statuses(client).values()

    assert {(status["unlockedAt"], status["progress"]) for status in statuses} == {(None, 0)}


def test_locked_badge_reports_its_criteria_and_progress(client, rider):
    for country in ("US", "FR"):
        RideSessionFactory(user=rider, park=ParkFactory(country=country))
    recompute_progress(rider.id)
    db.commit()

    status = get_statuses(client)["passport"]

    assert status["badge"]["criteria"] == {"metric": "countries", "threshold": 5}
    assert status["progress"] == 2


def test_unlocked_badge_reports_when(client, rider):
    unlock_badges(rider, "scout")

    assert get_statuses(client)["scout"]["unlockedAt"] == "2027-05-15T20:00:00Z"


def test_badge_that_left_the_catalogue_is_ignored(client, rider):
    unlock_badges(grant_pro(rider), "removed")

    assert get_showcase_ids(client) == []


def test_free_showcase_holds_the_pinned_badges_in_order(client, rider):
    unlock_badges(rider, "first_drop", "scout", "passport")

    client.put("/badges/pins", json={"badgeIds": ["scout", "first_drop"]})

    assert get_showcase_ids(client) == ["scout", "first_drop"]


def test_pro_showcase_holds_pinned_badges_then_the_rest_rarest_first(client, rider):
    unlock_badges(grant_pro(rider), "first_drop", "scout", "full_week", "passport")

    client.put("/badges/pins", json={"badgeIds": ["scout"]})

    assert get_showcase_ids(client) == ["scout", "passport", "full_week", "first_drop"]


def test_showcase_shrinks_to_the_pins_when_pro_lapses(client, rider, clock):
    unlock_badges(grant_pro(rider, ends_at=NOW + timedelta(days=1)), "first_drop", "scout")
    client.put("/badges/pins", json={"badgeIds": ["scout"]})

    clock.shift(timedelta(days=1))

    assert get_showcase_ids(client) == ["scout"]


def test_fourth_pin_is_refused(client, rider):
    badge_ids = ["first_drop", "scout", "ten_parks", "hooked"]
    unlock_badges(rider, *badge_ids)

    response = client.put("/badges/pins", json={"badgeIds": badge_ids})

    assert (response.status_code, response.json["params"]) == (422, {"field": "badgeIds"})


@pytest.mark.parametrize("badge_id", ["passport", "unknown"])
def test_badge_that_the_rider_lacks_cannot_be_pinned(client, badge_id):
    response = client.put("/badges/pins", json={"badgeIds": [badge_id]})

    assert (response.status_code, response.json["code"]) == (409, "badge_locked")


def test_repeated_pin_is_stored_once(client, rider):
    unlock_badges(rider, "scout")

    client.put("/badges/pins", json={"badgeIds": ["scout", "scout"]})

    assert client.get("/me").json["pinnedBadgeIds"] == ["scout"]


def test_comparison_marks_who_holds_each_badge(client, rider):
    friend = UserFactory(handle="Mika")
    make_friends(rider, friend)
    unlock_badges(rider, "first_drop", "scout")
    unlock_badges(friend, "first_drop", "passport")

    items = client.get("/badges/comparison/mika").json["items"]

    assert [row["badge"]["id"] for row in items if row["viewerHasBadge"]] == ["first_drop", "scout"]
    assert [row["badge"]["id"] for row in items if row["friendHasBadge"]] == [
        "first_drop",
        "passport",
    ]


def test_comparison_with_a_stranger_is_not_found(client):
    stranger = UserFactory()

    assert client.get(f"/badges/comparison/{stranger.handle}").status_code == 404
