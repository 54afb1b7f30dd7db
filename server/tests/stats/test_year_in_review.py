from datetime import UTC, datetime

import pytest

from rollcall.core.database import db
from rollcall.models.badges import UserBadge
from tests.factories import ParkFactory


def get_review(client):
    return client.get("/stats/year-in-review?year=2026").json


@pytest.mark.parametrize(
    ("local_time", "expected_status", "expected_years"),
    [("2027-11-30T23:59", 409, []), ("2027-12-01T00:00", 200, [2027])],
)
def test_review_opens_on_1_december_in_the_riders_time_zone(
    sign_in, rider, add_session, clock, local_time, expected_status, expected_years
):
    add_session("2027-05-01")
    clock.move_to(datetime.fromisoformat(f"{local_time}-08:00").astimezone(UTC))
    client = sign_in(rider)

    assert client.get("/stats/year-in-review?year=2027").status_code == expected_status
    assert client.get("/stats").json["reviewYears"] == expected_years


def test_earlier_years_with_a_session_stay_available(client, add_session):
    for local_date in ("2023-12-31", "2025-01-01", "2026-06-01"):
        add_session(local_date)

    assert client.get("/stats").json["reviewYears"] == [2026, 2025, 2023]


def test_default_year_is_the_newest_released_one_with_a_session(client, add_session):
    for local_date in ("2024-06-01", "2025-06-01", "2027-01-01"):
        add_session(local_date)

    assert client.get("/stats/year-in-review").json["year"] == 2025


def test_default_review_is_empty_before_the_first_one(client, add_session):
    add_session("2027-01-01")

    assert client.get("/stats/year-in-review").json["sessionCount"] == 0


def test_totals_cover_only_that_calendar_year(client, add_session):
    for local_date in ("2025-12-31", "2026-01-01", "2026-12-31", "2026-12-31", "2027-01-01"):
        add_session(local_date, minutes=30)

    review = get_review(client)

    assert (review["sessionCount"], review["rideDayCount"], review["rideSeconds"]) == (3, 2, 5400)
    assert review["sessionsByMonth"] == [1, *[0] * 10, 2]


def test_park_ridden_in_an_earlier_year_is_not_new(client, add_session):
    add_session("2025-06-01")
    add_session("2026-06-01")
    add_session("2026-06-02", park=ParkFactory())

    review = get_review(client)

    assert (review["parkCount"], review["newParkCount"]) == (2, 1)


def test_frozen_date_bridges_the_years_streak_and_adds_nothing(client, add_session):
    for local_date in ("2026-08-01", "2026-08-02", "2026-08-04", "2026-08-20"):
        add_session(local_date)

    assert get_review(client)["longestStreak"] == 3


def test_badges_are_those_unlocked_in_the_year_rarest_first(client, rider):
    for badge_id, year in (("first_drop", 2025), ("scout", 2026), ("passport", 2026)):
        unlocked_at = datetime(year, 6, 1, tzinfo=UTC)
        db.add(UserBadge(user_id=rider.id, badge_id=badge_id, unlocked_at=unlocked_at))
    db.commit()

    assert [badge["id"] for badge in get_review(client)["badges"]] == ["passport", "scout"]


def test_year_with_no_sessions_is_empty(client):
    review = get_review(client)

    assert (review["sessionCount"], review["longestStreak"], review["topParks"]) == (0, 0, [])
