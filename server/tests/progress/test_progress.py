from datetime import UTC, datetime, timedelta
from itertools import permutations
from random import Random
from zoneinfo import ZoneInfo

import pytest

from rollcall.core.database import db
from rollcall.progress.service import get_stored_progress, lock_user, recompute_progress
from tests.factories import NOW, ParkFactory, UserFactory, grant_pro
from tests.sessions.requests import get_days_ago, log_session


@pytest.fixture
def log_days(client, park):
    """Log a session for each count of days ago, and return the last summary."""
    return lambda *day_counts: [
        log_session(client, park, get_days_ago(day_count)) for day_count in day_counts
    ][-1]


def test_pro_rider_with_one_freeze_bridges_one_missed_day(rider, log_days):
    grant_pro(rider)
    previous = log_days(7, 5, 4, 3, 2)

    summary = log_days(0)

    assert (previous["currentStreak"], previous["freezesAvailable"]) == (5, 1)
    assert (summary["currentStreak"], summary["freezesAvailable"]) == (6, 0)


def test_summary_names_only_the_dates_that_its_session_froze(rider, log_days):
    grant_pro(rider)

    assert log_days(4, 2, 0)["frozenDates"] == ["2027-05-14"]


def test_free_riders_streak_resets_after_one_missed_day(log_days):
    assert log_days(6, 5, 4, 3, 2, 0)["currentStreak"] == 1


def test_second_session_on_a_date_raises_only_the_total(client, park):
    log_session(client, park, NOW - timedelta(hours=3))

    summary = log_session(client, park)

    assert (summary["totalSessions"], summary["parksVisited"], summary["currentStreak"]) == (
        2,
        1,
        1,
    )


def test_late_session_returns_the_freeze(rider, log_days):
    grant_pro(rider)

    summary = log_days(2, 0, 1)

    assert (summary["currentStreak"], summary["freezesAvailable"]) == (3, 2)


def test_any_order_of_arrival_gives_the_same_progress(sign_in, park):
    results = set()
    for day_counts in permutations([7, 5, 3, 0]):
        client = sign_in(grant_pro(UserFactory()))
        for day_count in day_counts:
            log_session(client, park, get_days_ago(day_count))
        me = client.get("/me").json
        results.add((me["currentStreak"], me["longestStreak"], me["freezesAvailable"]))

    assert results == {(1, 3, 0)}


@pytest.mark.parametrize("seed", range(3))
def test_stored_progress_equals_a_recompute_after_each_session(client, rider, seed):
    random = Random(seed)
    grant_pro(rider, starts_at=get_days_ago(20))
    time_zones = ["America/Los_Angeles", "Pacific/Auckland", "Pacific/Honolulu"] * 2
    parks = [ParkFactory(time_zone=time_zone) for time_zone in time_zones]
    hours_ago = sorted(random.sample(range(2, 29 * 24, 2), 25), reverse=True)
    late_hours_ago = hours_ago.pop(10)

    for hours in [*hours_ago, late_hours_ago]:
        log_session(client, random.choice(parks), NOW - timedelta(hours=hours))

        stored_progress = get_stored_progress(lock_user(rider.id))
        assert stored_progress == get_stored_progress(recompute_progress(rider.id))
        db.rollback()


def test_streak_counts_dates_across_a_clock_change(sign_in, rider, clock):
    new_york = ZoneInfo("America/New_York")
    clock.move_to(datetime(2026, 11, 2, 7, tzinfo=UTC))
    client, park = sign_in(rider), ParkFactory(time_zone=new_york.key)

    log_session(client, park, datetime(2026, 10, 31, 0, 10, tzinfo=new_york))
    summary = log_session(client, park, datetime(2026, 11, 1, 23, 50, tzinfo=new_york))

    assert summary["currentStreak"] == 2


def test_streak_counts_dates_across_the_date_line(sign_in, rider, clock):
    auckland, honolulu = ZoneInfo("Pacific/Auckland"), ZoneInfo("Pacific/Honolulu")
    clock.move_to(datetime(2027, 3, 3, 8, tzinfo=UTC))
    client = sign_in(rider)

    log_session(
        client, ParkFactory(time_zone=auckland.key), datetime(2027, 3, 3, 8, tzinfo=auckland)
    )
    summary = log_session(
        client, ParkFactory(time_zone=honolulu.key), datetime(2027, 3, 2, 20, tzinfo=honolulu)
    )

    assert summary["currentStreak"] == 2


@pytest.mark.parametrize(
    ("is_pro", "day_count", "expected_streak"),
    [(False, 1, 1), (False, 2, 0), (True, 3, 1), (True, 4, 0)],
)
def test_streak_shows_until_today_could_not_continue_it(
    client, rider, log_days, is_pro, day_count, expected_streak
):
    if is_pro:
        grant_pro(rider)
    log_days(day_count)

    assert client.get("/me").json["currentStreak"] == expected_streak


def test_balance_returns_to_two_in_a_new_month(client, rider, log_days, clock):
    grant_pro(rider)
    log_days(3, 0)
    clock.shift(timedelta(days=17))

    assert client.get("/me").json["freezesAvailable"] == 2


def test_time_zone_change_keeps_the_history(client, log_days):
    log_days(2, 1, 0)

    assert client.patch("/me", json={"timeZone": "Pacific/Kiritimati"}).json["longestStreak"] == 3


def test_deleting_a_session_keeps_its_badges(client, log_days):
    summary = log_days(0)

    client.delete(f"/sessions/{summary['session']['id']}")

    badges = client.get("/badges").json["items"]
    assert {item["badge"]["id"] for item in badges if item["unlockedAt"]} == set(
        summary["badgeIds"]
    )
