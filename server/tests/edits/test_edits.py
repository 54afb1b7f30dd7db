from uuid import uuid4

import pytest

from rollcall.core.database import db
from rollcall.models.parks import Surface
from tests.contributions import SuggestedEditFactory, get_error, moderate_target
from tests.factories import CityFactory, ParkFactory


@pytest.fixture
def park():
    return ParkFactory(name="Old Name", surface=Surface.CONCRETE, features=["rails", "bowl"])


def suggest_edit(client, park, changes, **fields):
    return client.post(f"/parks/{park.id}/edits", json={"changes": changes, **fields})


def list_own_edits(client):
    return client.get("/me/edits").json["items"]


def approve_changes(moderator_client, park, changes):
    edit = SuggestedEditFactory(park=park, changes=changes)
    moderate_target(moderator_client, "approve", "edit", edit)
    db.refresh(park)


def test_suggestion_does_not_change_the_park(client, park):
    suggest_edit(client, park, {"name": "New Name"})

    assert client.get(f"/parks/{park.id}").json["name"] == "Old Name"


def test_queue_shows_values_before_and_after(client, moderator_client, park):
    suggest_edit(client, park, {"surface": "wood"})

    [edit] = moderator_client.get("/moderation/edits").json["items"]

    assert edit["facts"] == [{"name": "surface", "current": "concrete", "proposed": "wood"}]


def test_moved_pin_is_listed_apart_from_the_facts(client, park):
    suggest_edit(client, park, {"lat": 34.0, "lng": -118.4})

    [edit] = list_own_edits(client)

    assert (edit["proposedPin"], edit["facts"]) == ({"lat": 34.0, "lng": -118.4}, [])


def test_values_that_equal_the_parks_are_dropped(client, park):
    changes = {"name": "Old Name", "features": ["bowl", "rails"], "kidFriendly": False}

    suggest_edit(client, park, changes)

    assert [fact["name"] for fact in list_own_edits(client)[0]["facts"]] == ["kidFriendly"]


def test_edit_without_a_difference_is_refused(client, park):
    assert get_error(suggest_edit(client, park, {"name": "Old Name"})) == (422, "nothing_changed")


@pytest.mark.parametrize("changes", [{"name": None}, {"features": None}, {"lat": 34.0}])
def test_incomplete_changes_are_refused(client, park, changes):
    assert get_error(suggest_edit(client, park, changes)) == (422, "validation_failed")


def test_pin_in_the_open_sea_is_refused(client, park):
    assert suggest_edit(client, park, {"lat": 0, "lng": -140}).json["code"] == "no_land_here"


def test_retry_with_the_same_id_suggests_one_edit(client, park):
    edit_id = str(uuid4())
    suggest_edit(client, park, {"lit": True}, id=edit_id)
    suggest_edit(client, park, {"lit": True}, id=edit_id)

    assert len(list_own_edits(client)) == 1


def test_approval_changes_only_the_suggested_fields(moderator_client, park):
    approve_changes(moderator_client, park, {"features": ["vert"], "lit": True})

    assert (park.name, park.features, park.lit) == ("Old Name", ["vert"], True)


def test_approved_null_makes_a_fact_unknown(moderator_client, park):
    approve_changes(moderator_client, park, {"surface": None})

    assert park.surface is None


def test_approval_marks_the_fields_as_edited(moderator_client):
    park = ParkFactory(edited_fields=["name"])

    approve_changes(moderator_client, park, {"lit": True})

    assert park.edited_fields == ["lit", "name"]


@pytest.mark.usefixtures("geo_data")
def test_pin_moved_abroad_changes_the_country_and_time_zone(moderator_client, park):
    approve_changes(moderator_client, park, {"lat": 41.3831, "lng": 2.1668})

    assert (park.country, park.time_zone) == ("ES", "Europe/Madrid")


def test_small_pin_move_keeps_a_chosen_city(moderator_client):
    city = CityFactory()
    park = ParkFactory(city_id=city.id)

    approve_changes(moderator_client, park, {"lat": park.lat + 0.0001, "lng": park.lng})

    assert park.city_id == city.id


def test_author_sees_the_rejection_reason(client, rider, moderator_client):
    edit = SuggestedEditFactory(user=rider)

    moderate_target(moderator_client, "reject", "edit", edit, reason="It is concrete.")

    [own_edit] = list_own_edits(client)
    assert (own_edit["status"], own_edit["rejectionReason"]) == ("rejected", "It is concrete.")
