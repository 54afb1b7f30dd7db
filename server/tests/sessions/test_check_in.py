from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from rollcall.models.parks import ParkStatus
from tests.concurrency import run_concurrently
from tests.factories import NOW, ParkFactory, UserFactory
from tests.sessions.requests import check_in, end_session, get_days_ago, log_session, start_session


def test_check_in_at_299_meters_starts_a_session(client, park):
    assert check_in(client, park, distance=299).json["session"]["state"] == "active"


def test_check_in_at_301_meters_is_refused_with_the_distance(client, park):
    error = check_in(client, park, distance=301).json

    assert (error["code"], error["params"]) == ("too_far", {"distanceMeters": 301})


def test_refused_check_in_creates_no_session(client, park):
    check_in(client, park, distance=2000)

    assert client.get("/sessions/active").json["session"] is None


def test_imprecise_position_is_not_called_too_far(client, park):
    assert check_in(client, park, distance=2000, accuracy=3000).json["code"] == "position_imprecise"


def test_local_date_follows_the_park_time_zone(client, clock):
    clock.move_to(datetime(2026, 12, 31, 23, 30, tzinfo=UTC))

    response = check_in(client, ParkFactory(time_zone="Europe/Paris"))

    assert response.json["session"]["localDate"] == "2027-01-01"


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [(timedelta(minutes=6), "start_in_future"), (timedelta(days=-31), "start_too_old")],
)
def test_start_outside_the_accepted_times_is_refused(client, park, offset, expected_code):
    assert check_in(client, park, started_at=NOW + offset).json["code"] == expected_code


def test_session_queued_for_29_days_keeps_its_real_end(client, park):
    assert log_session(client, park, get_days_ago(29))["session"]["isAutoClosed"] is False


def test_start_inside_another_session_is_refused(client, park):
    log_session(client, park, NOW - timedelta(hours=2))

    response = check_in(client, park, started_at=NOW - timedelta(minutes=90))

    assert response.json["code"] == "session_overlap"


def test_start_inside_an_auto_closed_session_is_accepted(client, park):
    check_in(client, park, started_at=NOW - timedelta(hours=8))

    assert log_session(client, park, NOW - timedelta(hours=5))["totalSessions"] == 2


def test_earlier_completed_session_syncs_while_another_is_active(client, park):
    start_session(client, park)

    assert log_session(client, park, get_days_ago(1))["totalSessions"] == 1


def test_earlier_overdue_session_syncs_while_another_is_active(client, park):
    start_session(client, park)

    assert check_in(client, park, started_at=get_days_ago(1)).json["session"]["isAutoClosed"]


def test_concurrent_check_ins_with_one_id_give_one_session(sign_in, rider, park):
    session_id = uuid4()
    first, second = sign_in(rider), sign_in(rider)

    responses = run_concurrently(
        lambda: check_in(first, park, id=session_id), lambda: check_in(second, park, id=session_id)
    )

    assert [response.json["session"]["id"] for response in responses] == [str(session_id)] * 2


def test_concurrent_check_ins_with_two_ids_refuse_one(sign_in, rider, park):
    first, second = sign_in(rider), sign_in(rider)

    responses = run_concurrently(lambda: check_in(first, park), lambda: check_in(second, park))

    assert {response.json.get("code") for response in responses} == {None, "session_active"}


def test_retry_returns_the_same_summary_with_its_badges(client, park):
    session_id = uuid4()
    summary = log_session(client, park, id=session_id)

    assert summary["badges"] != []
    assert log_session(client, park, id=session_id) == summary


def test_late_retry_does_not_restore_a_discarded_session(client, park):
    session_id = start_session(client, park)
    client.delete(f"/sessions/{session_id}")

    assert check_in(client, park, id=session_id).json["code"] == "session_deleted"


def test_discard_that_overtakes_its_check_in_still_holds(client, park):
    session_id = uuid4()
    client.delete(f"/sessions/{session_id}")

    assert check_in(client, park, id=session_id).status_code == 410


def test_id_of_another_riders_session_is_refused(client, sign_in, park):
    session_id = start_session(sign_in(UserFactory()), park)

    assert check_in(client, park, id=session_id).status_code == 404
    assert end_session(client, session_id).status_code == 404


def test_pending_park_refuses_its_submitter(client, rider):
    park = ParkFactory(status=ParkStatus.PENDING, submitted_by_id=rider.id)

    assert check_in(client, park).json["code"] == "park_not_approved"


def test_closed_park_refuses_a_start_after_the_closure(client):
    park = ParkFactory(status=ParkStatus.CLOSED, closed_at=get_days_ago(1))

    assert check_in(client, park).json["code"] == "park_closed"


def test_closed_park_counts_a_start_before_the_closure(client):
    park = ParkFactory(status=ParkStatus.CLOSED, closed_at=get_days_ago(1))

    assert log_session(client, park, get_days_ago(2))["parksVisited"] == 1


def test_merged_park_id_resolves_to_the_surviving_park(client, park):
    merged_park = ParkFactory(status=ParkStatus.MERGED, merged_into_id=park.id)

    assert check_in(client, merged_park).json["session"]["park"]["id"] == str(park.id)


def test_queued_check_in_at_a_merged_park_is_measured_from_that_park(client, park):
    merged_park = ParkFactory(
        status=ParkStatus.MERGED, merged_into_id=park.id, lat=park.lat + 0.002
    )

    assert check_in(client, merged_park, distance=200).status_code == 200


def test_active_session_counts_the_visits_to_its_park(client, park):
    log_session(client, park, get_days_ago(1))
    start_session(client, park)

    assert client.get("/sessions/active").json["visitNumber"] == 2
