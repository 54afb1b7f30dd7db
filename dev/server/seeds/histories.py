"""Generates a plausible session history for a sample rider."""

from collections.abc import Iterable, Sequence
from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.server.records import add_session
from rollcall.core.clock import get_local_date, get_now
from rollcall.models.accounts import Discipline, User
from rollcall.models.parks import Park

TRICKS = {
    Discipline.SKATEBOARD: ["kickflip", "50-50", "rock to fakie", "boardslide", "manual", "ollie"],
    Discipline.BMX: ["barspin", "tabletop", "feeble", "manual", "180"],
    Discipline.INLINE: ["soul grind", "royale", "mizou", "360"],
    Discipline.SCOOTER: ["tailwhip", "barspin", "bri flip", "manual"],
}
NOTES = [
    "Three in a row before the light went.",
    "Still leaning back on the way in. Shoulders over the front foot next time.",
    "Quiet morning, had the whole place to myself.",
    "Linked a full line for the first time.",
    "Took a slam early, kept it mellow after that.",
    "Worked on carrying speed through the corners.",
    "Windy, but the last try stuck.",
]
HOME_PARK_SHARE = 0.7


def pick_riding_days(random: Random, session_count: int, day_span: int) -> list[int]:
    """Distinct day offsets from 1 to `day_span`, in runs of consecutive days."""
    days: set[int] = set()
    while len(days) < session_count:
        first_day = random.randint(1, day_span)
        run_length = min(1 + int(random.expovariate(0.45)), session_count - len(days))
        days.update(range(first_day, min(first_day + run_length, day_span + 1)))
    return sorted(days)


def pick_park(random: Random, home_parks: Sequence[Park], trip_parks: Sequence[Park]) -> Park:
    """A rider returns to the first of `home_parks` most often."""
    if trip_parks and random.random() > HOME_PARK_SHARE:
        return random.choice(trip_parks)
    weights = [1 / rank for rank in range(1, len(home_parks) + 1)]
    return random.choices(home_parks, weights)[0]


def add_history(random: Random, user: User, visits: Iterable[tuple[int, Park]]) -> None:
    """Add one session for each pair of days ago and park, in daylight at that park."""
    today = get_local_date(get_now(), user.time_zone)
    tricks = TRICKS[user.discipline or Discipline.SKATEBOARD]
    for days_ago, park in visits:
        start_time = time(
            random.randint(9, 18), random.randint(0, 59), tzinfo=ZoneInfo(park.time_zone)
        )
        started_at = datetime.combine(today - timedelta(days=days_ago), start_time)
        # Far west of the rider's time zone, yesterday evening may not have come yet.
        if started_at < get_now() - timedelta(hours=3):
            add_session(
                user,
                park,
                started_at,
                minutes=random.randint(35, 160),
                notes=random.choice(NOTES) if random.random() < 0.6 else None,
                trick_tags=random.sample(tricks, random.randint(0, 3)),
            )
