import itertools

from rollcall.core.database import db
from rollcall.models.parks import ParkStatus
from tests.factories import ParkFactory, RideSessionFactory, UserFactory

WORLD_PINS = "/parks/pins?west=-180&south=-90&east=180&north=90"


def test_count_follows_a_change_at_once(client):
    park = ParkFactory(status=ParkStatus.PENDING)
    client.get("/parks/count")

    park.status = ParkStatus.APPROVED
    db.commit()

    assert client.get("/parks/count").json["count"] == 1


def test_count_of_unvisited_parks_follows_a_session_at_once(client, rider):
    park = ParkFactory()
    client.get("/parks/count?notVisited=true")

    RideSessionFactory(user=rider, park=park)

    assert client.get("/parks/count?notVisited=true").json["count"] == 0


def test_visited_mark_on_a_pin_is_not_shared_between_riders(client, rider, sign_in):
    RideSessionFactory(user=rider)

    own_pin = client.get(WORLD_PINS).json["items"][0]
    other_pin = sign_in(UserFactory()).get(WORLD_PINS).json["items"][0]

    assert (own_pin["visited"], other_pin["visited"]) == (True, False)


def test_pins_are_bounded_and_account_for_every_park(client):
    positions = list(itertools.product(range(-80, 81, 8), range(-180, 181, 18)))
    db.add_all(ParkFactory.build(lat=lat, lng=lng) for lat, lng in positions)
    db.commit()

    pins = client.get(WORLD_PINS).json["items"]

    assert len(pins) <= 18 * 18 < len(positions)
    assert sum(pin["parkCount"] for pin in pins) == len(positions)


def test_box_that_nearly_circles_the_globe_keeps_its_parks(client):
    ParkFactory(lng=-100)

    pins = client.get("/parks/pins?west=11&south=-80&east=10&north=80").json["items"]

    assert len(pins) == 1


def test_facet_has_the_bounds_of_its_parks(client):
    ParkFactory(lat=30, lng=-120)
    ParkFactory(lat=40, lng=-70)

    facet = client.get("/parks/facets/countries").json["items"][0]

    assert facet["bounds"] == {"west": -120, "south": 30, "east": -70, "north": 40}
