import pytest

from rollcall.core.database import db
from rollcall.geo.loading import load_places
from rollcall.geo.states import list_state_outlines, list_state_shapes
from tests.factories import CityFactory, UserFactory


@pytest.fixture(autouse=True)
def iceland():
    load_places({"IS"})
    db.commit()


def list_names(response):
    return [item["name"] for item in response.json["items"]]


def test_loading_again_inserts_nothing():
    assert load_places({"IS"}) == 0


def test_state_ids_are_unique():
    state_ids = [state.id for state in list_state_shapes()]

    assert len(set(state_ids)) == len(state_ids)


def test_outlines_are_at_the_level_of_the_states():
    outlines = list_state_outlines("GB", tolerance_degrees=0.05)

    assert [state.name for state in outlines] == [
        "England",
        "Northern Ireland",
        "Scotland",
        "Wales",
    ]


def test_states_are_sorted_by_name(client):
    assert list_names(client.get("/geo/states?country=is"))[0] == "Austurland"


def test_cities_are_most_populous_first(client):
    assert list_names(client.get("/geo/cities?country=IS&limit=1")) == ["Reykjavík"]


def test_city_search_ignores_accents(client):
    assert list_names(client.get("/geo/cities?country=IS&query=ISAFJORD")) == ["Ísafjörður"]


def test_city_search_accepts_an_alias(client):
    query = {"stateId": CityFactory(name="Munich").state_id, "query": "München"}

    assert list_names(client.get("/geo/cities", query_string=query)) == ["Munich"]


def test_city_pages_continue_each_other(client):
    first_page = client.get("/geo/cities?country=IS&limit=3")
    second_page = client.get(
        f"/geo/cities?country=IS&limit=3&cursor={first_page.json['nextCursor']}"
    )

    expected = list_names(client.get("/geo/cities?country=IS&limit=6"))
    assert list_names(first_page) + list_names(second_page) == expected


def test_cities_are_available_before_profile_setup(sign_in):
    client = sign_in(UserFactory(handle=None, discipline=None, home_country=None))

    assert client.get("/geo/cities?country=IS").status_code == 200


@pytest.mark.parametrize("path", ["/geo/states?country=IS", "/geo/cities?country=IS"])
def test_unchanged_list_is_not_sent_again(client, path):
    etag = client.get(path).headers["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304
