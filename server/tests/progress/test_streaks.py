from datetime import date
from math import inf

from hypothesis import given
from hypothesis import strategies as st

from rollcall.progress.streaks import FREEZES_PER_MONTH, compute_streaks

SECONDS_PER_DAY = 86_400
FIRST_ORDINAL = date(2027, 5, 1).toordinal()
ALWAYS_PRO = [(-inf, inf)]


def build_ride_days(days):
    """Day 1 is 1 May 2027; each ride starts at the timestamp `day * SECONDS_PER_DAY`."""
    return [(FIRST_ORDINAL + day - 1, float(day * SECONDS_PER_DAY)) for day in days]


day_lists = st.lists(st.integers(1, 100), unique=True, max_size=80)
pro_period_lists = st.lists(
    st.tuples(st.floats(0, 100 * SECONDS_PER_DAY), st.floats(0, 100 * SECONDS_PER_DAY)), max_size=3
)


def test_frozen_date_bridges_the_streak_and_adds_nothing():
    streaks = compute_streaks(build_ride_days([1, 3]), ALWAYS_PRO)

    assert (streaks.latest_streak, streaks.frozen_dates) == (2, [date(2027, 5, 2)])


def test_gap_longer_than_the_balance_spends_no_freeze():
    streaks = compute_streaks(build_ride_days([1, 5]), ALWAYS_PRO)

    assert (streaks.latest_streak, streaks.freezes_spent_by_month) == (1, {})


def test_freezes_come_from_the_month_of_the_session_that_ends_the_gap():
    streaks = compute_streaks(build_ride_days([26, 29, 32]), ALWAYS_PRO)

    assert streaks.freezes_spent_by_month == {"2027-05": 2, "2027-06": 2}


def test_session_after_a_lapse_spends_no_freeze():
    assert compute_streaks(build_ride_days([1, 3]), [(0, 2 * SECONDS_PER_DAY)]).latest_streak == 1


def test_dates_covered_before_a_lapse_stay_covered():
    streaks = compute_streaks(build_ride_days([1, 3, 4, 5]), [(0, 4 * SECONDS_PER_DAY)])

    assert streaks.latest_streak == 4


def test_longest_streak_is_reached_by_its_first_occurrence():
    streaks = compute_streaks(build_ride_days([1, 2, 10, 11]), [])

    assert streaks.longest_streak_reached_at.timestamp() == 2 * SECONDS_PER_DAY


@given(day_lists, pro_period_lists, st.randoms())
def test_order_of_arrival_changes_nothing(days, pro_periods, random):
    shuffled_days = random.sample(days, len(days))

    assert compute_streaks(build_ride_days(shuffled_days), pro_periods) == compute_streaks(
        build_ride_days(sorted(days)), pro_periods
    )


@given(day_lists, pro_period_lists, st.integers(0, 80))
def test_resuming_from_any_date_equals_one_pass(days, pro_periods, index):
    ride_days = build_ride_days(sorted(days))
    previous = compute_streaks(ride_days[: index + 1], pro_periods)

    resumed = compute_streaks(ride_days[index:], pro_periods, previous)

    assert resumed == compute_streaks(ride_days, pro_periods)


@given(day_lists)
def test_free_longest_streak_is_the_longest_run_of_dates(days):
    calendar = "".join("x" if day in days else " " for day in range(1, 101))

    expected = max(map(len, calendar.split()), default=0)
    assert compute_streaks(build_ride_days(days), []).longest_streak == expected


@given(day_lists, pro_period_lists)
def test_no_month_spends_more_than_its_freezes(days, pro_periods):
    spent_counts = compute_streaks(build_ride_days(days), pro_periods).freezes_spent_by_month

    assert max(spent_counts.values(), default=0) <= FREEZES_PER_MONTH


@given(day_lists, pro_period_lists)
def test_each_spent_freeze_covers_one_missed_date(days, pro_periods):
    ride_days = build_ride_days(days)
    streaks = compute_streaks(ride_days, pro_periods)

    missed_ordinals = {day.toordinal() for day in streaks.frozen_dates} - dict(ride_days).keys()
    assert len(missed_ordinals) == sum(streaks.freezes_spent_by_month.values())


@given(day_lists, pro_period_lists)
def test_pro_never_shortens_the_longest_streak(days, pro_periods):
    ride_days = build_ride_days(days)

    free_longest = compute_streaks(ride_days, []).longest_streak
    assert compute_streaks(ride_days, pro_periods).longest_streak >= free_longest
