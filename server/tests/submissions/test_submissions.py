from uuid import uuid4

import pytest

from rollcall.models.parks import ParkStatus
from tests.contributions import get_error, get_item_ids
from tests.factories import CityFactory, ParkFactory, UserFactory

pytestmark = pytest.mark.usefixtures("geo_data")

SUBMISSION = {"name": "Dogtown Bowl", "lat": 33.9870, "lng": -118.4751}


def submit_park(client, **fields):
    return client.post("/parks", json=SUBMISSION | fields)


def test_submitted_park_is_pending(client):
    assert submit_park(client).json["status"] == "pending"


def test_place_comes_from_reverse_geocoding(client):
    park = submit_park(client).json

    assert (park["country"], park["state"]["name"], park["city"]["name"], park["timeZone"]) == (
        "US",
        "California",
        "Los Angeles",
        "America/Los_Angeles",
    )


def test_rider_overrides_the_city(client):
    city = CityFactory()

    park = submit_park(client, country="US", cityId=city.id).json

    assert (park["city"]["id"], park["state"]["id"]) == (city.id, city.state_id)


def test_omitted_facts_stay_unknown(client):
    park = submit_park(client).json

    assert (park["surface"], park["admission"], park["kidFriendly"]) == (None, None, None)


def test_name_is_stored_on_one_line(client):
    assert submit_park(client, name=" Dogtown\n  Bowl ").json["name"] == "Dogtown Bowl"


def test_repeated_features_are_stored_once(client):
    park = submit_park(client, features=["rails", "bowl", "rails"]).json

    assert park["features"] == ["bowl", "rails"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"name": "x" * 81}, "name"),
        ({"lat": 91}, "lat"),
        ({"surface": "lava"}, "surface"),
        ({"country": "ZZ"}, "country"),
        ({"country": "US", "stateId": "MX-CHH"}, "stateId"),
    ],
)
def test_invalid_submission_is_refused(client, fields, expected_field):
    assert submit_park(client, **fields).json["params"] == {"field": expected_field}


def test_pin_in_the_open_sea_is_refused(client):
    assert submit_park(client, lat=0, lng=-140).json["code"] == "no_land_here"


def test_retry_with_the_same_id_submits_one_park(client):
    park_id = str(uuid4())
    submit_park(client, id=park_id)
    submit_park(client, id=park_id)

    assert get_item_ids(client.get("/me/submissions")) == [park_id]


def test_id_of_another_park_is_refused(client):
    assert get_error(submit_park(client, id=str(ParkFactory().id))) == (409, "id_conflict")


def test_submissions_of_other_riders_are_not_listed(client):
    ParkFactory(status=ParkStatus.PENDING, submitted_by_id=UserFactory().id)

    assert get_item_ids(client.get("/me/submissions")) == []


def test_submissions_are_rate_limited(client):
    for _ in range(20):
        submit_park(client)

    assert get_error(submit_park(client)) == (429, "rate_limited")
