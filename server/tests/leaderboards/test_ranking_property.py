"""The SQL ranking equals a plain sort of the sessions that remain in random histories."""

from datetime import timedelta
from typing import NamedTuple

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete, select

from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.leaderboards import LeaderboardEntry
from rollcall.progress.service import recompute_progress
from tests.factories import NOW, CityFactory, ParkFactory, RideSessionFactory, UserFactory
from tests.leaderboards.factories import run_recompute

USER_COUNT = 5
PARK_COUNT = 3


class Visit(NamedTuple):
    day: int
    hour: int
    park_index: int
    user_index: int
    is_deleted: bool


# Narrow ranges make ties common. The list's order is the sync order, so most sessions sync late.
histories = st.lists(
    st.builds(
        Visit,
        day=st.integers(0, 5),
        hour=st.integers(0, 1),
        park_index=st.integers(0, PARK_COUNT - 1),
        user_index=st.integers(0, USER_COUNT - 1),
        is_deleted=st.sampled_from([False, False, False, True]),
    ),
    min_size=5,
    max_size=20,
    unique_by=lambda visit: (visit.user_index, visit.day, visit.hour),
)


def measure_longest_streak(visits):
    days = {visit.day for visit in visits}
    return max(
        last - first + 1 for first in days for last in days if days >= set(range(first, last + 1))
    )


MEASURES = {
    "parks": lambda visits: len({visit.park_index for visit in visits}),
    "sessions": len,
    "streak": measure_longest_streak,
}


def get_sort_key(user, visits, measure):
    """Replay `visits` in time order to find the one that reached the final value."""
    value = measure(visits)
    reaching_visit = next(
        visit for index, visit in enumerate(visits) if measure(visits[: index + 1]) == value
    )
    return -value, reaching_visit.day, reaching_visit.hour, user.id


def rank_by_plain_sort(users, history):
    """Return (category, user id, value, global rank, national rank, local rank) tuples."""
    remaining_visits = sorted(visit for visit in history if not visit.is_deleted)
    visits_by_user = {}
    for visit in remaining_visits:
        visits_by_user.setdefault(users[visit.user_index], []).append(visit)

    entries = set()
    for category, measure in MEASURES.items():
        keys = {
            user: get_sort_key(user, visits, measure) for user, visits in visits_by_user.items()
        }
        world = sorted(keys, key=keys.get)
        for user in world:
            country = [other for other in world if other.home_country == user.home_country]
            city = [other for other in world if other.home_city_id == user.home_city_id]
            local_rank = city.index(user) + 1 if user.home_city_id else None
            ranks = (world.index(user) + 1, country.index(user) + 1, local_rank)
            entries.add((category, user.id, measure(visits_by_user[user]), *ranks))
    return entries


def store_history(users, parks, history):
    sessions_to_delete = []
    for visit in history:
        session = RideSessionFactory(
            user=users[visit.user_index],
            park=parks[visit.park_index],
            started_at=NOW + timedelta(days=visit.day - 10, hours=visit.hour),
        )
        recompute_progress(session.user_id)
        if visit.is_deleted:
            sessions_to_delete.append(session)
    for session in sessions_to_delete:
        db.delete(session)
        recompute_progress(session.user_id)
    db.commit()


@settings(max_examples=40)
@given(history=histories)
def test_sql_ranking_equals_a_plain_sort(history):
    db.execute(delete(User))
    us_city_id, swedish_city_id = CityFactory().id, CityFactory(country="SE").id
    homes = [("US", us_city_id)] * 2 + [("US", None), ("SE", swedish_city_id), ("SE", None)]
    users = [UserFactory(home_country=country, home_city_id=city) for country, city in homes]
    store_history(users, ParkFactory.create_batch(PARK_COUNT), history)

    run_recompute()

    entries = db.execute(
        select(
            LeaderboardEntry.category,
            LeaderboardEntry.user_id,
            LeaderboardEntry.value,
            LeaderboardEntry.global_rank,
            LeaderboardEntry.national_rank,
            LeaderboardEntry.local_rank,
        )
    )
    assert {tuple(entry) for entry in entries} == rank_by_plain_sort(users, history)
