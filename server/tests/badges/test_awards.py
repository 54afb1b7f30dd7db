from datetime import UTC, datetime, timedelta

import pytest

from rollcall.badges.awards import award_badges
from rollcall.badges.backfill import backfill_new_badges
from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.badges.service import get_unlock_times
from rollcall.models.parks import ParkStatus
from rollcall.progress.service import recompute_progress
from tests.factories import NOW, CityFactory, ParkFactory, RideSessionFactory, StateFactory


@pytest.fixture
def complete_session(rider):
    """Stores a session and returns the ids of the badges that it unlocks."""

    def complete(**fields):
        session = RideSessionFactory(user=rider, **fields)
        recompute_progress(rider.id)
        return award_badges(session)

    return complete


def test_first_session_unlocks_first_drop(complete_session):
    assert complete_session() == ["first_drop"]


def test_badge_is_awarded_once(complete_session):
    complete_session()

    assert complete_session() == []


def test_tenth_park_unlocks_ten_parks(complete_session):
    unlocks = [complete_session() for _ in range(10)]

    assert unlocks[-1] == ["ten_parks"]


def test_seventh_consecutive_day_unlocks_full_week(complete_session):
    park = ParkFactory()

    unlocks = [complete_session(park=park, started_at=NOW - timedelta(days=n)) for n in range(1, 8)]

    assert unlocks[-1] == ["full_week"]


def test_fifth_country_unlocks_passport(complete_session):
    countries = ["US", "FR", "ES", "JP", "NZ"]

    unlocks = [complete_session(park=ParkFactory(country=country)) for country in countries]

    assert "passport" in unlocks[-1]
    assert not any("passport" in badge_ids for badge_ids in unlocks[:-1])


def test_second_state_unlocks_state_line(complete_session):
    complete_session(park=ParkFactory(state_id=StateFactory().id))

    assert complete_session(park=ParkFactory(state_id=StateFactory().id)) == ["state_line"]


def test_park_without_a_state_is_not_a_second_state(complete_session):
    complete_session(park=ParkFactory(state_id=StateFactory().id))

    assert complete_session(park=ParkFactory(state_id=None)) == []


def test_fifth_city_unlocks_city_hopper(complete_session):
    unlocks = [complete_session(park=ParkFactory(city_id=CityFactory().id)) for _ in range(5)]

    assert "city_hopper" in unlocks[-1]


def test_closed_park_still_counts_its_country(complete_session):
    complete_session(park=ParkFactory(country="FR", status=ParkStatus.CLOSED))

    assert complete_session() == ["border_run"]


@pytest.mark.parametrize(
    ("local_time", "expected_ids"),
    [
        ("03:59", []),
        ("04:00", ["dawn_patrol"]),
        ("06:59", ["dawn_patrol"]),
        ("07:00", []),
        ("20:59", []),
        ("21:00", ["night_owl"]),
    ],
)
def test_time_of_day_is_read_in_the_parks_time_zone(complete_session, local_time, expected_ids):
    park = ParkFactory(time_zone="Asia/Tokyo")
    started_at = datetime.fromisoformat(f"2027-05-10T{local_time}+09:00").astimezone(UTC)

    assert complete_session(park=park, started_at=started_at) == ["first_drop", *expected_ids]


@pytest.mark.parametrize(
    ("minutes", "is_auto_closed", "is_expected"),
    [(179, False, False), (180, False, True), (360, True, False)],
)
def test_marathon_needs_three_real_hours(complete_session, minutes, is_auto_closed, is_expected):
    started_at = NOW - timedelta(days=1)
    ended_at = started_at + timedelta(minutes=minutes)

    unlocks = complete_session(
        started_at=started_at, ended_at=ended_at, is_auto_closed=is_auto_closed
    )

    assert ("marathon" in unlocks) is is_expected


def test_trick_bag_counts_distinct_tricks_across_sessions(complete_session):
    tricks = [f"trick {index}" for index in range(10)]
    complete_session(trick_tags=tricks[:6])

    assert complete_session(trick_tags=tricks[3:9]) == []
    assert complete_session(trick_tags=tricks[9:]) == ["trick_bag"]


def test_one_new_trick_among_repeated_ones_unlocks_trick_bag(complete_session):
    tricks = [f"trick {index}" for index in range(10)]
    complete_session(trick_tags=tricks[:9])

    assert complete_session(trick_tags=tricks[7:]) == ["trick_bag"]


@pytest.mark.parametrize("badge_id", ["local_legend", "time_served"])
def test_fifty_two_hour_sessions_at_one_park_unlock(rider, complete_session, badge_id):
    fields = {"park": ParkFactory(), "ended_at": NOW}
    RideSessionFactory.create_batch(48, user=rider, **fields)

    assert badge_id not in complete_session(**fields)
    assert badge_id in complete_session(**fields)


def test_active_session_earns_nothing(complete_session):
    assert complete_session(ended_at=None) == []


def test_other_riders_sessions_do_not_count(complete_session):
    RideSessionFactory(park=ParkFactory(country="FR"), started_at=NOW - timedelta(hours=8))

    assert complete_session() == ["first_drop"]


def test_badge_added_to_the_catalogue_is_awarded_for_existing_history(
    rider, complete_session, monkeypatch
):
    complete_session(park=ParkFactory(country="FR"))
    complete_session(park=ParkFactory(country="ES"))
    backfill_new_badges()
    new_badge = BADGES_BY_ID["border_run"].model_copy(update={"id": "new_badge"})
    monkeypatch.setitem(BADGES_BY_ID, new_badge.id, new_badge)

    backfill_new_badges()

    assert set(get_unlock_times(rider.id)) == {"first_drop", "border_run", "new_badge"}


def test_backfill_reaches_riders_in_every_batch(monkeypatch):
    monkeypatch.setattr("rollcall.badges.backfill.BATCH_SIZE", 2)
    user_ids = [RideSessionFactory().user_id for _ in range(5)]
    for user_id in user_ids:
        recompute_progress(user_id)

    backfill_new_badges()

    assert [list(get_unlock_times(user_id)) for user_id in user_ids] == [["first_drop"]] * 5
