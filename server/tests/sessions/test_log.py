from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.progress.service import recompute_progress
from tests.factories import NOW, ParkFactory, RideSessionFactory, grant_pro
from tests.sessions.requests import check_in, end_session, get_days_ago


@pytest.fixture
def add_session(rider, park):
    def add(day_count, **fields):
        started_at = get_days_ago(day_count)
        session = RideSessionFactory(**{"park": park, **fields}, user=rider, started_at=started_at)
        recompute_progress(rider.id)
        db.commit()
        return str(session.id)

    return add


def list_ids(client, **query):
    return [item["id"] for item in client.get("/sessions", query_string=query).json["items"]]


def test_log_pages_newest_first(client, add_session):
    expected_ids = [add_session(day_count) for day_count in range(3)]

    first_page = client.get("/sessions?limit=2").json

    first_ids = [item["id"] for item in first_page["items"]]
    assert first_ids + list_ids(client, cursor=first_page["nextCursor"]) == expected_ids


def test_log_holds_no_other_riders_session(client):
    RideSessionFactory()

    assert list_ids(client) == []


def test_free_rider_sees_the_last_30_dates(client, add_session):
    recent_id = add_session(29)
    add_session(30)

    assert list_ids(client) == [recent_id]


def test_free_rider_gets_the_count_of_older_sessions(client, add_session):
    for day_count in (10, 45, 60):
        add_session(day_count)

    assert client.get("/sessions").json["olderSessionCount"] == 2


def test_pro_rider_sees_older_sessions(client, rider, add_session):
    grant_pro(rider)
    old_id = add_session(45)

    assert list_ids(client) == [old_id]


@pytest.mark.parametrize("query", [{"query": "ollie"}, {"trick": "ollie"}, {"date": "2027-03-31"}])
def test_no_filter_returns_an_older_session_to_a_free_rider(client, add_session, query):
    add_session(45, notes="ollie", trick_tags=["ollie"])

    assert list_ids(client, **query) == []


@pytest.mark.parametrize(
    "send_request",
    [
        lambda client, _park, id: client.get(f"/sessions/{id}"),
        lambda client, _park, id: client.get(f"/sessions/{id}/summary"),
        lambda client, _park, id: client.get(f"/sessions/{id}/deletion-preview"),
        lambda client, _park, id: client.patch(f"/sessions/{id}", json={}),
        lambda client, _park, id: end_session(client, id),
        lambda client, park, id: check_in(client, park, id=id),
    ],
)
def test_no_route_returns_an_older_session_by_id(client, park, add_session, send_request):
    assert send_request(client, park, add_session(45)).json["code"] == "pro_required"


@pytest.mark.parametrize(
    "query", ["CAFE", "lodz", "100%", "heelflip", "queens", "queen’s", "ledge lodz"]
)
def test_search_matches_notes_park_names_and_tricks(client, add_session, query):
    park = ParkFactory(name="Queen's Plaza Łódź")
    expected_id = add_session(1, notes="Café ledge, 100%", trick_tags=["heelflip"], park=park)
    add_session(2, notes="1000 tries")

    assert list_ids(client, query=query) == [expected_id]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_search_treats_a_wildcard_as_text(client, add_session, query):
    expected_id = add_session(1, notes=f"a {query} b")
    add_session(2, notes="a b")

    assert list_ids(client, query=query) == [expected_id]


def test_filter_by_park(client, add_session):
    other_park = ParkFactory()
    expected_id = add_session(1, park=other_park)
    add_session(2)

    assert list_ids(client, parkId=other_park.id) == [expected_id]


def test_filter_by_trick_ignores_case(client, add_session):
    expected_id = add_session(1, trick_tags=["tre flip"])
    add_session(2, trick_tags=["flip"])

    assert list_ids(client, trick="Tre Flip") == [expected_id]


def test_month_total_covers_sessions_beyond_the_page(client, add_session):
    for day_count in (1, 2, 20):
        add_session(day_count)

    months = client.get("/sessions?limit=1").json["months"]

    assert months == [{"month": "2027-05", "sessionCount": 2, "durationSeconds": 7200}]


def test_month_totals_leave_out_the_month_of_the_next_page(client, add_session):
    for day_count in (1, 20):
        add_session(day_count)

    months = client.get("/sessions?limit=1").json["months"]

    assert [total["month"] for total in months] == ["2027-05"]


def test_month_totals_follow_the_search(client, add_session):
    add_session(1, notes="bowl")
    add_session(2)

    assert client.get("/sessions?query=bowl").json["months"][0]["sessionCount"] == 1


def test_empty_page_has_the_count_of_older_sessions(client, add_session):
    add_session(45)

    assert client.get("/sessions").json["olderSessionCount"] == 1


def test_trick_history_gives_count_and_first_date(client, add_session):
    add_session(1, trick_tags=["ollie"])
    add_session(5, trick_tags=["ollie", "manual"])

    [ollie, _manual] = client.get("/sessions/tricks").json["items"]

    assert (ollie["sessionCount"], ollie["firstDate"]) == (2, "2027-05-10")


def test_trick_history_of_a_free_rider_counts_older_sessions(client, add_session):
    for day_count in (1, 45):
        add_session(day_count, trick_tags=["ollie"])

    assert client.get("/sessions/tricks").json["items"][0]["sessionCount"] == 2


def test_logged_parks_leave_out_older_sessions(client, park, add_session):
    add_session(1)
    add_session(45, park=ParkFactory())

    assert [item["id"] for item in client.get("/sessions/parks").json["items"]] == [str(park.id)]


def test_calendar_marks_ridden_and_frozen_dates(client, rider, add_session):
    grant_pro(rider)
    add_session(0)
    add_session(2)

    calendar = client.get("/sessions/calendar").json

    assert calendar["riddenDates"] == ["2027-05-13", "2027-05-15"]
    assert calendar["frozenDates"] == ["2027-05-14"]


def test_deletion_preview_equals_the_result_of_deleting(client, add_session):
    add_session(0)
    middle_id = add_session(1, park=ParkFactory())
    add_session(2)

    after = client.get(f"/sessions/{middle_id}/deletion-preview").json["after"]
    client.delete(f"/sessions/{middle_id}")

    assert after == {"totalSessions": 2, "parksVisited": 1, "currentStreak": 1, "longestStreak": 1}
    assert client.get("/me").json.items() >= after.items()


def test_deleting_another_riders_session_changes_nothing(client, sign_in):
    session = RideSessionFactory(started_at=NOW - timedelta(hours=2))

    client.delete(f"/sessions/{session.id}")

    db.refresh(session)
    assert session.ended_at is not None
