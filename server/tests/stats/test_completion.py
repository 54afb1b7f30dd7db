from rollcall.models.parks import ParkStatus
from tests.factories import ParkFactory, RideSessionFactory, StateFactory


def create_parks(state, count, **fields):
    return ParkFactory.create_batch(count, country=state.country, state_id=state.id, **fields)


def get_rows(client, country="US"):
    items = client.get(f"/stats/countries/{country}").json["items"]
    return [(item["id"], item["visitedCount"], item["parkCount"]) for item in items]


def test_states_are_ranked_by_the_share_visited(client, add_session):
    large, small, unvisited = StateFactory.create_batch(3)
    for park in create_parks(large, 5)[:2] + create_parks(small, 2)[:1]:
        add_session("2027-05-01", park=park)
    create_parks(unvisited, 1)

    assert get_rows(client) == [(small.id, 1, 2), (large.id, 2, 5), (unvisited.id, 0, 1)]


def test_repeat_visits_count_once(client, add_session):
    state = StateFactory()
    [park] = create_parks(state, 1)
    add_session("2027-05-01", park=park)
    add_session("2027-05-02", park=park)

    assert get_rows(client) == [(state.id, 1, 1)]


def test_only_approved_parks_count(client, add_session):
    state = StateFactory()
    create_parks(state, 1)
    create_parks(state, 1, status=ParkStatus.PENDING)
    add_session("2027-05-01", park=create_parks(state, 1, status=ParkStatus.CLOSED)[0])

    assert get_rows(client) == [(state.id, 0, 1)]


def test_another_riders_visit_does_not_count(client):
    state = StateFactory()
    RideSessionFactory(park=create_parks(state, 1)[0])

    assert get_rows(client) == [(state.id, 0, 1)]


def test_country_code_selects_the_states_in_any_case(client):
    french_state = StateFactory(country="FR")
    create_parks(french_state, 1)
    create_parks(StateFactory(), 1)

    assert get_rows(client, "fr") == [(french_state.id, 0, 1)]
