"""Counts, facets and wide maps, whose stored totals follow every write to a park."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from rollcall.core.database import db, get_engine
from rollcall.models.parks import Park, ParkStatus
from tests.factories import CityFactory, ParkFactory, RideSessionFactory

WORLD_PINS = "/parks/pins?west=-180&south=-90&east=180&north=90"
LISTS = [
    WORLD_PINS,
    "/parks/facets/countries",
    "/parks/facets/states?country=US",
    "/parks/facets/cities",
]


@pytest.fixture
def place():
    city = CityFactory()
    return {"state_id": city.state_id, "city_id": city.id}


def update_park(park, **values):
    db.execute(update(Park).where(Park.id == park.id).values(values))
    db.commit()


def list_counts(client, path):
    return [item["parkCount"] for item in client.get(path).json["items"]]


@pytest.mark.parametrize("path", LISTS)
def test_approval_adds_the_park(client, place, path):
    ParkFactory(**place)

    update_park(ParkFactory(status=ParkStatus.PENDING, **place), status=ParkStatus.APPROVED)

    assert list_counts(client, path) == [2]


@pytest.mark.parametrize("path", LISTS)
def test_closing_the_last_park_removes_the_total(client, place, path):
    update_park(ParkFactory(**place), status=ParkStatus.CLOSED)

    assert list_counts(client, path) == []


def test_count_follows_an_edited_attribute(client):
    update_park(ParkFactory(lit=None), lit=True)

    assert client.get("/parks/count?lit=true").json == {"count": 1, "unknownCount": 0}


def test_count_of_unvisited_parks_subtracts_a_park_once(client, rider):
    ParkFactory()
    RideSessionFactory.create_batch(2, user=rider, park=ParkFactory())

    assert client.get("/parks/count?notVisited=true").json["count"] == 1


def test_park_that_moves_changes_city(client, place):
    city = CityFactory()

    update_park(ParkFactory(**place), city_id=city.id)

    assert [item["id"] for item in client.get("/parks/facets/cities").json["items"]] == [city.id]


def test_pin_follows_a_moved_park(client):
    update_park(ParkFactory(), lat=-40.25, lng=175.5)

    [pin] = client.get(WORLD_PINS).json["items"]

    assert (pin["lat"], pin["lng"]) == (-40.25, 175.5)


def test_pin_names_the_park_that_remains_in_a_cell(client):
    ParkFactory(name="Remaining", lat=33.123456789)

    update_park(ParkFactory(lat=34.987654321), status=ParkStatus.CLOSED)

    assert [pin["name"] for pin in client.get(WORLD_PINS).json["items"]] == ["Remaining"]


def test_facet_has_the_bounds_of_its_parks(client):
    ParkFactory(lat=30, lng=-120)
    ParkFactory(lat=40, lng=-70)

    facet = client.get("/parks/facets/countries").json["items"][0]

    assert facet["bounds"] == {"west": -120, "south": 30, "east": -70, "north": 40}


def test_bounds_shrink_when_the_outermost_park_closes(client):
    ParkFactory(lat=30)

    update_park(ParkFactory(lat=40), status=ParkStatus.CLOSED)

    assert client.get("/parks/facets/countries").json["items"][0]["bounds"]["north"] == 30


def test_concurrent_approvals_are_all_counted(client):
    parks = ParkFactory.create_batch(8, status=ParkStatus.PENDING)
    engine = get_engine()

    def approve_park(park):
        with engine.begin() as connection:
            connection.execute(
                update(Park).filter_by(id=park.id).values(status=ParkStatus.APPROVED)
            )

    with ThreadPoolExecutor(len(parks)) as executor:
        list(executor.map(approve_park, parks))

    assert list_counts(client, "/parks/facets/countries") == [8]
