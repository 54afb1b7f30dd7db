"""A rider's counts and streaks, as a pure function of their history."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from rollcall.progress.streaks import Streaks, compute_streaks


@dataclass
class Progress(Streaks):
    """Each field is stored in the column of User that has its name."""

    total_sessions: int = 0
    total_sessions_reached_at: datetime | None = None
    parks_visited: int = 0
    parks_visited_reached_at: datetime | None = None


def compute_progress(history: Mapping[str, Any], previous: Progress | None = None) -> Progress:
    """`history` is a row of `progress.history`.

    `previous` is the result for the sessions that precede all of those in `history`.
    """
    previous = previous or Progress()
    streaks = compute_streaks(
        zip(history["ordinals"] or [], history["first_starts"] or [], strict=True),
        list(zip(history["pro_starts"] or [], history["pro_ends"] or [], strict=True)),
        previous,
    )
    return Progress(
        **vars(streaks),
        total_sessions=previous.total_sessions + history["session_count"],
        total_sessions_reached_at=history["last_start"] or previous.total_sessions_reached_at,
        parks_visited=previous.parks_visited + history["park_count"],
        parks_visited_reached_at=history["last_first_visit"] or previous.parks_visited_reached_at,
    )
