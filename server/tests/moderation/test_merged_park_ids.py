"""A merged park's id leads to the survivor on every route of friends and contributions."""

import pytest

from rollcall.models.parks import ParkStatus
from tests.contributions import ConditionReportFactory, ReviewFactory, flag_target
from tests.factories import ParkFactory, RideSessionFactory, UserFactory, make_friends


@pytest.fixture
def duplicate(park):
    return ParkFactory(status=ParkStatus.MERGED, merged_into_id=park.id)


@pytest.mark.parametrize("resource", ["friends", "reviews", "conditions"])
def test_list_holds_the_survivors_items(client, rider, park, duplicate, resource):
    friend = UserFactory()
    make_friends(rider, friend)
    for create_record in (RideSessionFactory, ReviewFactory, ConditionReportFactory):
        create_record(user=friend, park=park)

    assert len(client.get(f"/parks/{duplicate.id}/{resource}").json["items"]) == 1


def test_rating_is_the_survivors(client, park, duplicate):
    ReviewFactory(park=park)

    assert client.get(f"/parks/{duplicate.id}/rating").json["reviewCount"] == 1


def test_review_is_saved_for_the_survivor(client, park, duplicate):
    client.put(f"/parks/{duplicate.id}/review", json={"stars": 5, "text": "Smooth concrete."})

    assert client.get(f"/parks/{park.id}/rating").json["reviewCount"] == 1


def test_review_is_deleted_from_the_survivor(client, rider, park, duplicate):
    ReviewFactory(user=rider, park=park)

    client.delete(f"/parks/{duplicate.id}/review")

    assert client.get(f"/parks/{park.id}/rating").json["reviewCount"] == 0


def test_conditions_are_reported_for_the_survivor(client, park, duplicate):
    position = {"lat": park.lat, "lng": park.lng, "accuracyMeters": 10}
    report = {"crowd": "busy", "vibe": "chill", "surface": "dry", "position": position}

    client.post(f"/parks/{duplicate.id}/conditions", json=report)

    assert len(client.get(f"/parks/{park.id}/conditions").json["items"]) == 1


def test_edit_is_suggested_for_the_survivor(client, park, duplicate):
    client.post(f"/parks/{duplicate.id}/edits", json={"changes": {"lit": True}})

    assert client.get("/me/edits").json["items"][0]["park"]["id"] == str(park.id)


def test_flag_targets_the_survivor(client, moderator_client, park, duplicate):
    flag_target(client, "park", duplicate)

    assert moderator_client.get("/moderation/flags").json["items"][0]["id"] == str(park.id)
