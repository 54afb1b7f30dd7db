from uuid import uuid4

import pytest

from rollcall.models.parks import ParkStatus
from tests.factories import CityFactory, ParkFactory, UserFactory


def list_saved_names(client):
    return [park["name"] for park in client.get("/saved-parks").json["items"]]


def test_unknown_attributes_are_null(client):
    detail = client.get(f"/parks/{ParkFactory().id}").json

    keys = ("surface", "admission", "kidFriendly", "indoor", "lit", "state", "city")
    assert {detail[key] for key in keys} == {None}


def test_unknown_id_is_not_found(client):
    assert client.get(f"/parks/{uuid4()}").status_code == 404


def test_merged_id_resolves_to_the_surviving_park(client):
    survivor = ParkFactory()
    merged = ParkFactory(status=ParkStatus.MERGED, merged_into_id=survivor.id)
    merged_earlier = ParkFactory(status=ParkStatus.MERGED, merged_into_id=merged.id)

    assert client.get(f"/parks/{merged_earlier.id}").json["id"] == str(survivor.id)


def test_closed_park_still_has_a_detail(client):
    park = ParkFactory(status=ParkStatus.CLOSED)

    assert client.get(f"/parks/{park.id}").json["status"] == "closed"


@pytest.mark.parametrize(
    ("role", "expected"), [("submitter", 200), ("moderator", 200), ("stranger", 404)]
)
def test_pending_park_is_visible_to_its_submitter_and_moderators(sign_in, role, expected):
    submitter = UserFactory()
    park = ParkFactory(status=ParkStatus.PENDING, submitted_by_id=submitter.id)
    viewer = submitter if role == "submitter" else UserFactory(is_moderator=role == "moderator")

    assert sign_in(viewer).get(f"/parks/{park.id}").status_code == expected


def test_saving_twice_saves_once(client):
    park = ParkFactory()

    client.put(f"/saved-parks/{park.id}")
    client.put(f"/saved-parks/{park.id}")

    assert list_saved_names(client) == [park.name]


def test_detail_says_that_the_park_is_saved(client):
    park = ParkFactory()

    client.put(f"/saved-parks/{park.id}")

    assert client.get(f"/parks/{park.id}").json["saved"] is True


def test_unsaving_removes_the_park(client):
    park = ParkFactory()
    client.put(f"/saved-parks/{park.id}")

    client.delete(f"/saved-parks/{park.id}")

    assert list_saved_names(client) == []


def test_saved_parks_are_private(client, sign_in):
    client.put(f"/saved-parks/{ParkFactory().id}")

    assert list_saved_names(sign_in(UserFactory())) == []


def test_saved_parks_are_grouped_by_city(client):
    austin, boston = CityFactory(name="Austin"), CityFactory(name="Boston")
    for name, city in (("A", boston), ("B", austin), ("C", boston), ("D", austin)):
        client.put(f"/saved-parks/{ParkFactory(name=name, city_id=city.id).id}")

    assert list_saved_names(client) == ["B", "D", "A", "C"]
