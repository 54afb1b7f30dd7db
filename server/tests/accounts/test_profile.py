import pytest

from tests.factories import CityFactory, StateFactory, UserFactory

PROFILE = {"handle": "remy", "discipline": "bmx", "homeCountry": "US"}


def test_new_user_creates_a_profile(sign_in):
    client = sign_in(UserFactory(handle=None, discipline=None, home_country=None))

    client.post("/profile", json=PROFILE)

    assert client.get("/me").json.items() >= PROFILE.items()


def test_handle_is_unique_whatever_its_case(client):
    UserFactory(handle="Remy")

    response = client.post("/profile", json=PROFILE)

    assert (response.status_code, response.json["params"]) == (409, {"field": "handle"})


def test_saving_the_same_profile_twice_succeeds(client):
    client.post("/profile", json=PROFILE)

    assert client.post("/profile", json=PROFILE).status_code == 200


@pytest.mark.parametrize("handle", ["deleted", "Admin", "moderator", "ROLLCALL"])
def test_reserved_handle_is_refused(client, handle):
    assert client.post("/profile", json={**PROFILE, "handle": handle}).status_code == 409


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "rémy", "two words", "a\x00bc"])
def test_malformed_handle_is_refused(client, handle):
    response = client.post("/profile", json={**PROFILE, "handle": handle})

    assert (response.status_code, response.json["params"]) == (422, {"field": "handle"})


def test_handle_is_trimmed(client):
    assert client.post("/profile", json={**PROFILE, "handle": " remy "}).json["handle"] == "remy"


def test_home_city_implies_its_state(client):
    city = CityFactory()

    me = client.post("/profile", json={**PROFILE, "homeCityId": city.id}).json

    assert (me["homeCity"]["id"], me["homeState"]["id"]) == (city.id, city.state_id)


def test_unassigned_country_code_is_refused(client):
    response = client.post("/profile", json={**PROFILE, "homeCountry": "ZZ"})

    assert (response.status_code, response.json["params"]) == (422, {"field": "homeCountry"})


def test_home_city_in_another_country_is_refused(client):
    response = client.post("/profile", json={**PROFILE, "homeCityId": CityFactory(country="FR").id})

    assert response.json["params"] == {"field": "cityId"}


def test_home_state_in_another_country_is_refused(client):
    state = StateFactory(country="FR")

    response = client.post("/profile", json={**PROFILE, "homeStateId": state.id})

    assert response.json["params"] == {"field": "stateId"}


def test_time_zone_is_updated(client):
    assert client.patch("/me", json={"timeZone": "Asia/Tokyo"}).json["timeZone"] == "Asia/Tokyo"


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../etc", ""])
def test_unknown_time_zone_is_refused(client, time_zone):
    assert client.patch("/me", json={"timeZone": time_zone}).status_code == 422
