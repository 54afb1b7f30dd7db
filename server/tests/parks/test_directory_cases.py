"""The cases that src/lib/offline/parkStore.test.ts also runs against SQLite."""

import json
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from rollcall.core.database import db
from rollcall.models.geo import City, State
from tests.factories import ParkFactory, RideSessionFactory, UserFactory, make_friends

CASES = json.loads(Path(__file__).with_name("directory_cases.json").read_text(encoding="utf-8"))
NON_COLUMN_KEYS = ("state", "city", "visited", "friendsVisited")


def parametrize_cases(kind):
    return pytest.mark.parametrize("case", CASES[kind], ids=lambda case: case["title"])


def create_park(record):
    columns = {to_snake(key): record[key] for key in record if key not in NON_COLUMN_KEYS}
    if "city" in record:
        country, state, city = record["country"], record["state"], record["city"]
        db.merge(State(country=country, **state))
        db.merge(City(country=country, state_id=state["id"], lat=0, lng=0, population=0, **city))
        db.flush()
        columns |= {"state_id": state["id"], "city_id": city["id"]}
    return ParkFactory(**columns)


@pytest.fixture(autouse=True)
def parks(rider):
    friend = UserFactory()
    make_friends(rider, friend)
    for record in CASES["parks"]:
        park = create_park(record)
        if record.get("visited"):
            RideSessionFactory(user=rider, park=park)
        if record.get("friendsVisited"):
            RideSessionFactory(user=friend, park=park)


@pytest.fixture
def get_items(client):
    return lambda path, case: client.get(path, query_string=case["query"]).json["items"]


@parametrize_cases("lists")
def test_list(get_items, case):
    assert [park["name"] for park in get_items("/parks", case)] == case["expected"]


@parametrize_cases("counts")
def test_count(client, case):
    assert client.get("/parks/count", query_string=case["query"]).json == case["expected"]


@parametrize_cases("pins")
def test_pins(get_items, case):
    labels = [pin["name"] or f"{pin['parkCount']} parks" for pin in get_items("/parks/pins", case)]

    assert sorted(labels) == case["expected"]


@parametrize_cases("countries")
def test_country_facets(client, case):
    facets = client.get("/parks/facets/countries").json["items"]

    assert [[facet["country"], facet["parkCount"]] for facet in facets] == case["expected"]


@parametrize_cases("states")
def test_state_facets(get_items, case):
    facets = get_items("/parks/facets/states", case)

    assert [[facet["name"], facet["parkCount"]] for facet in facets] == case["expected"]


@parametrize_cases("cities")
def test_city_facets(get_items, case):
    facets = get_items("/parks/facets/cities", case)

    assert [[facet["name"], facet["parkCount"]] for facet in facets] == case["expected"]
