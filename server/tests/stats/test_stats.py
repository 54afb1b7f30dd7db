from datetime import date

import pytest

from rollcall.core.database import db
from rollcall.entitlements.service import end_pro
from tests.factories import ParkFactory, RideSessionFactory


def get_advanced_stats(client):
    return client.get("/stats/advanced").json


def test_free_rider_gets_three_counts_that_include_hidden_history(client, rider, add_session):
    add_session("2027-01-10", park=ParkFactory())
    add_session("2027-05-14")
    add_session("2027-05-15")
    end_pro(rider.id)
    db.commit()

    assert client.get("/stats").json == {
        "currentStreak": 2,
        "totalSessions": 3,
        "parksVisited": 2,
        "reviewYears": [],
    }


def test_rider_with_no_sessions_has_empty_advanced_stats(client):
    assert get_advanced_stats(client) == {
        "longestStreak": 0,
        "startDate": "2026-05-16",
        "sessionCounts": [0] * 365,
        "averageSessionSeconds": None,
        "sessionsPerWeek": 0,
        "topParks": [],
        "topTricks": [],
    }


def test_heatmap_counts_each_date_of_the_last_twelve_months(client, add_session):
    for local_date in ("2026-05-15", "2026-05-16", "2027-05-15", "2027-05-15"):
        add_session(local_date)

    assert get_advanced_stats(client)["sessionCounts"] == [1, *[0] * 363, 2]


def test_heatmap_reaches_a_session_dated_after_the_riders_today(client, add_session):
    add_session("2027-05-15", park=ParkFactory(time_zone="Pacific/Auckland"))

    stats = get_advanced_stats(client)

    assert (date.fromisoformat(stats["startDate"]), stats["sessionCounts"][-1]) == (
        date(2026, 5, 17),
        1,
    )


def test_active_and_other_riders_sessions_are_left_out(client, rider):
    RideSessionFactory(user=rider, ended_at=None)
    RideSessionFactory()

    assert sum(get_advanced_stats(client)["sessionCounts"]) == 0


def test_average_length_leaves_out_auto_closed_sessions(client, add_session):
    add_session("2027-05-10", minutes=30)
    add_session("2027-05-11", minutes=90)
    add_session("2027-05-12", minutes=360, is_auto_closed=True)

    assert get_advanced_stats(client)["averageSessionSeconds"] == 3600


@pytest.mark.parametrize(
    ("local_dates", "expected_rate"),
    [
        (["2027-05-14", "2027-05-15"], 2),
        (["2027-05-02", "2027-05-09", "2027-05-15"], 1.5),
        (["2020-01-01", *["2027-05-01"] * 5], 0.1),
    ],
    ids=["first_week", "since_first_session", "twelve_months"],
)
def test_sessions_per_week(client, add_session, local_dates, expected_rate):
    for local_date in local_dates:
        add_session(local_date)

    assert get_advanced_stats(client)["sessionsPerWeek"] == expected_rate


def test_top_parks_are_the_five_most_ridden(client, add_session):
    for count in range(1, 7):
        park = ParkFactory(name=f"Ridden {count}")
        for _ in range(count):
            add_session("2027-05-01", park=park)

    top_parks = get_advanced_stats(client)["topParks"]

    assert [(park["name"], park["sessionCount"]) for park in top_parks] == [
        (f"Ridden {count}", count) for count in (6, 5, 4, 3, 2)
    ]


def test_top_tricks_are_ordered_by_count_then_name(client, add_session):
    add_session("2027-05-01", trick_tags=["ollie", "manual"])
    add_session("2027-05-02", trick_tags=["ollie", "kickflip"])

    assert get_advanced_stats(client)["topTricks"] == [
        {"name": "ollie", "sessionCount": 2},
        {"name": "kickflip", "sessionCount": 1},
        {"name": "manual", "sessionCount": 1},
    ]
