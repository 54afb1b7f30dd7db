import itertools

import pytest

from rollcall.core.database import db
from tests.factories import ParkFactory, RideSessionFactory, UserFactory, make_friends

WORLD_PINS = "/parks/pins?west=-180&south=-90&east=180&north=90"


@pytest.mark.parametrize("span", [0.1, 20], ids=["from parks", "from totals"])
def test_park_on_the_edge_of_the_box_has_a_pin(client, span):
    ParkFactory(lat=32, lng=180)

    box = {"west": 180 - span, "south": 32 - span, "east": 180, "north": 32}

    assert len(client.get("/parks/pins", query_string=box).json["items"]) == 1


def test_pin_is_marked_only_for_the_rider_who_visited(client, rider, sign_in):
    RideSessionFactory(user=rider)

    own_pin = client.get(WORLD_PINS).json["items"][0]
    other_pin = sign_in(UserFactory()).get(WORLD_PINS).json["items"][0]

    assert (own_pin["visited"], other_pin["visited"]) == (True, False)


def test_pins_are_bounded_and_account_for_every_park(client):
    positions = list(itertools.product(range(-80, 81, 8), range(-180, 181, 18)))
    db.add_all(ParkFactory.build(lat=lat, lng=lng) for lat, lng in positions)
    db.commit()

    pins = client.get(WORLD_PINS).json["items"]

    assert len(pins) <= 17 * 17 < len(positions)
    assert sum(pin["parkCount"] for pin in pins) == len(positions)


def test_box_that_nearly_circles_the_globe_keeps_its_parks(client):
    ParkFactory(lng=-100)

    pins = client.get("/parks/pins?west=11&south=-80&east=10&north=80").json["items"]

    assert len(pins) == 1


def test_pin_names_the_only_unvisited_park_of_a_cell(client, rider):
    ParkFactory(name="Unvisited", lat=34.5)
    RideSessionFactory(user=rider, park=ParkFactory(lat=33.5))

    pins = client.get(f"{WORLD_PINS}&notVisited=true").json["items"]

    assert [pin["name"] for pin in pins] == ["Unvisited"]


def test_pins_of_friends_visits_omit_a_private_session(client, rider):
    friend = UserFactory()
    make_friends(rider, friend)
    RideSessionFactory(user=friend, park=ParkFactory(name="Shared"))
    RideSessionFactory(user=friend, is_private=True)

    pins = client.get(f"{WORLD_PINS}&friendsVisited=true").json["items"]

    assert [pin["name"] for pin in pins] == ["Shared"]


def test_pins_of_a_search_are_limited_to_the_box(client):
    ParkFactory(name="Venice North", lat=30, lng=10)
    ParkFactory(name="Venice South", lat=-30, lng=10)

    pins = client.get("/parks/pins?west=0&south=20&east=20&north=40&query=venice").json["items"]

    assert [pin["name"] for pin in pins] == ["Venice North"]
