"""Streaks and freezes, as a pure function of a rider's ride days and Pro periods.

In the input, dates are proleptic Gregorian ordinals and instants are POSIX timestamps: PostgreSQL
returns thousands of them several times faster as numbers than as dates.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime

FREEZES_PER_MONTH = 2

# A date with a completed session, and the start of its first session.
RideDay = tuple[int, float]
# From the first instant, inclusive, to the second, exclusive.
ProPeriod = tuple[float, float]


@dataclass
class Streaks:
    latest_streak: int = 0
    longest_streak: int = 0
    longest_streak_reached_at: datetime | None = None
    last_session_date: date | None = None
    frozen_dates: list[date] = field(default_factory=list)
    freezes_spent_by_month: dict[str, int] = field(default_factory=dict)


def format_month(day: date) -> str:
    return day.isoformat()[:7]


def compute_streaks(
    ride_days: Iterable[RideDay], pro_periods: Sequence[ProPeriod], previous: Streaks | None = None
) -> Streaks:
    """`ride_days` holds each date once, in any order.

    `previous` is the result for earlier sessions. Its last date may be the first of `ride_days`.
    """
    previous = previous or Streaks()
    streaks = Streaks(
        latest_streak=previous.latest_streak,
        longest_streak=previous.longest_streak,
        longest_streak_reached_at=previous.longest_streak_reached_at,
        frozen_dates=list(previous.frozen_dates),
        freezes_spent_by_month=dict(previous.freezes_spent_by_month),
    )
    last_ordinal = previous.last_session_date.toordinal() if previous.last_session_date else None
    for ordinal, started_at in sorted(ride_days):
        if ordinal == last_ordinal:
            continue
        missed_day_count = 0 if last_ordinal is None else ordinal - last_ordinal - 1
        if missed_day_count > 0:
            is_pro = any(start <= started_at < end for start, end in pro_periods)
            if not (is_pro and _spend_freezes(streaks, ordinal, missed_day_count)):
                streaks.latest_streak = 0
        streaks.latest_streak += 1
        if streaks.latest_streak > streaks.longest_streak:
            streaks.longest_streak = streaks.latest_streak
            streaks.longest_streak_reached_at = datetime.fromtimestamp(started_at, UTC)
        last_ordinal = ordinal

    if last_ordinal is not None:
        streaks.last_session_date = date.fromordinal(last_ordinal)
    return streaks


def _spend_freezes(streaks: Streaks, ordinal: int, missed_day_count: int) -> bool:
    """Freeze the missed days before `ordinal` if its month's balance covers all of them."""
    month = format_month(date.fromordinal(ordinal))
    spent_count = streaks.freezes_spent_by_month.get(month, 0) + missed_day_count
    if spent_count > FREEZES_PER_MONTH:
        return False
    streaks.freezes_spent_by_month[month] = spent_count
    streaks.frozen_dates += map(date.fromordinal, range(ordinal - missed_day_count, ordinal))
    return True
