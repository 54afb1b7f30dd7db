"""The Pro features that lift a limit of a route that every rider may call."""

from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.models.badges import UserBadge
from rollcall.progress.service import recompute_progress
from tests.factories import NOW, RideSessionFactory, grant_pro
from tests.leaderboards.factories import create_ranked_users, list_ranks, run_recompute


def has_full_history(client, rider):
    RideSessionFactory(user=rider, started_at=NOW - timedelta(days=45))
    return len(client.get("/sessions").json["items"]) == 1


def has_streak_freeze(client, rider):
    for days in (2, 0):
        RideSessionFactory(user=rider, started_at=NOW - timedelta(days=days, hours=2))
    recompute_progress(rider.id)
    db.commit()
    return client.get("/stats").json["currentStreak"] == 2


def has_full_leaderboard(client, _rider):
    create_ranked_users(51)
    run_recompute()
    return 51 in list_ranks(client, category="parks", scope="global", limit=60)


def has_full_showcase(client, rider):
    db.add(UserBadge(user_id=rider.id, badge_id="first_drop", unlocked_at=NOW))
    db.commit()
    return len(client.get(f"/riders/{rider.handle}").json["showcase"]) == 1


def has_pro_badge(client, rider):
    return client.get(f"/riders/{rider.handle}").json["isPro"]


@pytest.mark.parametrize(
    "has_feature",
    [has_full_history, has_streak_freeze, has_full_leaderboard, has_full_showcase, has_pro_badge],
)
@pytest.mark.parametrize(
    ("period", "is_expected"),
    [(None, False), ({"ends_at": NOW - timedelta(days=7)}, False), ({}, True)],
    ids=["free", "lapsed", "pro"],
)
def test_only_a_current_pro_rider_has_the_feature(client, rider, has_feature, period, is_expected):
    if period is not None:
        grant_pro(rider, **period)

    assert has_feature(client, rider) is is_expected
