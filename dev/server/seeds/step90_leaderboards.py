"""Ranks the seeded riders, so that the leaderboards are filled before Celery beat's first run."""

from rollcall.leaderboards.recompute import recompute_leaderboards


def seed() -> None:
    recompute_leaderboards()
