from datetime import datetime, timedelta

import pytest

from rollcall.core.database import db
from rollcall.models.sessions import RideSession
from rollcall.sessions.tasks import close_overdue_sessions
from tests.factories import NOW
from tests.sessions.requests import check_in, end_session, get_days_ago, log_session, start_session


@pytest.fixture
def session_id(client, park):
    return start_session(client, park)


def get_duration(session):
    return datetime.fromisoformat(session["endedAt"]) - datetime.fromisoformat(session["startedAt"])


def test_active_session_does_not_count(client, session_id):
    assert client.get("/me").json["totalSessions"] == 0


def test_end_raises_both_counts(client, session_id):
    end_session(client, session_id)

    me = client.get("/me").json
    assert (me["totalSessions"], me["parksVisited"]) == (1, 1)


def test_session_that_ends_after_midnight_extends_the_previous_streak(client, park, clock):
    log_session(client, park, get_days_ago(1))
    clock.move_to(datetime.fromisoformat("2027-05-15T23:30-07:00").timestamp())
    session_id = start_session(client, park)
    clock.shift(timedelta(hours=1))

    summary = end_session(client, session_id).json

    assert (summary["previousStreak"], summary["currentStreak"]) == (1, 2)


def test_retried_end_does_not_undo_a_later_edit(client, session_id):
    end_session(client, session_id, notes="first")
    client.patch(f"/sessions/{session_id}", json={"notes": "edited"})

    assert end_session(client, session_id, notes="first").json["session"]["notes"] == "edited"


@pytest.mark.parametrize(("emoji_count", "expected_status"), [(500, 200), (501, 422)])
def test_notes_limit_counts_code_points(client, session_id, emoji_count, expected_status):
    assert end_session(client, session_id, notes="🛹" * emoji_count).status_code == expected_status


def test_trick_tags_are_normalized(client, session_id):
    response = end_session(client, session_id, trickTags=["Kickflip", " kickflip", "Tre  Flip", ""])

    assert response.json["session"]["trickTags"] == ["kickflip", "tre flip"]


def test_end_after_six_hours_is_clamped_and_keeps_its_notes(client, session_id, clock):
    clock.shift(timedelta(hours=9))

    session = end_session(client, session_id, notes="long day").json["session"]

    assert (get_duration(session), session["notes"]) == (timedelta(hours=6), "long day")


def test_end_before_the_start_is_clamped(client, session_id):
    session = end_session(client, session_id, NOW - timedelta(hours=1)).json["session"]

    assert get_duration(session) == timedelta(0)


def test_task_closes_a_session_at_six_hours(session_id, clock):
    clock.shift(timedelta(hours=7))

    close_overdue_sessions()

    session = db.get(RideSession, session_id)
    assert (session.ended_at, session.is_auto_closed) == (NOW + timedelta(hours=6), True)


def test_task_leaves_a_younger_session_active(session_id, clock):
    clock.shift(timedelta(hours=5, minutes=59))

    close_overdue_sessions()

    assert db.get(RideSession, session_id).ended_at is None


def test_overdue_session_counts_before_the_task_runs(client, session_id, clock):
    clock.shift(timedelta(hours=7))

    assert client.get("/me").json["totalSessions"] == 1


def test_overdue_session_does_not_block_a_check_in(client, session_id, park, clock):
    clock.shift(timedelta(hours=7))

    assert check_in(client, park).status_code == 200


def test_auto_close_awards_badges(client, session_id, clock):
    clock.shift(timedelta(hours=7))

    assert client.get(f"/sessions/{session_id}/summary").json["badges"] != []


def test_real_end_replaces_the_automatic_one(client, session_id, clock):
    clock.shift(timedelta(hours=7))
    close_overdue_sessions()

    session = end_session(client, session_id, NOW + timedelta(hours=2)).json["session"]

    assert (get_duration(session), session["isAutoClosed"]) == (timedelta(hours=2), False)


def test_corrected_end_clears_the_auto_closed_mark(client, session_id, clock):
    clock.shift(timedelta(hours=7))
    body = {"endedAt": (NOW + timedelta(hours=1)).isoformat()}

    assert client.patch(f"/sessions/{session_id}", json=body).json["isAutoClosed"] is False


def test_late_end_keeps_a_corrected_end(client, session_id, clock):
    clock.shift(timedelta(hours=7))
    body = {"endedAt": (NOW + timedelta(hours=1)).isoformat()}
    client.patch(f"/sessions/{session_id}", json=body)

    session = end_session(client, session_id, NOW + timedelta(hours=7)).json["session"]

    assert (get_duration(session), session["isAutoClosed"]) == (timedelta(hours=1), False)


def test_late_end_adds_its_notes_to_a_corrected_session(client, session_id, clock):
    clock.shift(timedelta(hours=7))
    client.patch(f"/sessions/{session_id}", json={"endedAt": NOW.isoformat()})

    assert end_session(client, session_id, notes="offline").json["session"]["notes"] == "offline"


@pytest.mark.parametrize(
    ("field", "edited_value", "default_value"),
    [
        ("notes", "edited", ""),
        ("trickTags", ["ollie"], []),
        ("isPrivate", True, False),
        ("sharesPhotosWithPark", True, False),
    ],
)
def test_default_in_a_late_end_does_not_undo_an_edit(
    client, session_id, clock, field, edited_value, default_value
):
    clock.shift(timedelta(hours=7))
    client.patch(f"/sessions/{session_id}", json={field: edited_value})

    session = end_session(client, session_id, **{field: default_value}).json["session"]

    assert session[field] == edited_value


@pytest.mark.parametrize("hours", [-1, 7])
def test_corrected_end_outside_the_limits_is_refused(client, session_id, clock, hours):
    clock.shift(timedelta(hours=8))
    body = {"endedAt": (NOW + timedelta(hours=hours)).isoformat()}

    assert client.patch(f"/sessions/{session_id}", json=body).json["code"] == "end_out_of_range"
