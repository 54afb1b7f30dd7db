"""The streak and freeze balance as of today, derived from the stored progress."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any

from rollcall.core.clock import get_local_date, get_now
from rollcall.core.viewer import Viewer
from rollcall.models.accounts import User
from rollcall.progress.streaks import FREEZES_PER_MONTH, format_month

STREAK_STATUS_COLUMNS = (
    User.time_zone,
    User.latest_streak,
    User.last_session_date,
    User.freezes_spent_by_month,
)


@dataclass(frozen=True)
class StreakStatus:
    current_streak: int
    freezes_available: int


def get_streak_status(row: Mapping[str, Any], today: date | None = None) -> StreakStatus:
    """`row` holds STREAK_STATUS_COLUMNS and `is_pro`. `today` defaults to the rider's.

    The streak is 0 once a session today could no longer continue it.
    """
    today = today or get_local_date(get_now(), row["time_zone"])
    spent_count = row["freezes_spent_by_month"].get(format_month(today), 0)
    freezes_available = FREEZES_PER_MONTH - spent_count if row["is_pro"] else 0

    last_session_date = row["last_session_date"]
    missed_day_count = (today - last_session_date).days - 1 if last_session_date else 0
    can_continue = missed_day_count <= freezes_available
    return StreakStatus(row["latest_streak"] if can_continue else 0, freezes_available)


def get_viewer_streak_status(viewer: Viewer, row: Mapping[str, Any]) -> StreakStatus:
    return get_streak_status({**row, "is_pro": viewer.is_pro})


def get_user_streak_status(user: User, is_pro: bool, today: date | None = None) -> StreakStatus:
    row = {column.key: getattr(user, column.key) for column in STREAK_STATUS_COLUMNS}
    return get_streak_status({**row, "is_pro": is_pro}, today)
