"""The Stats view and the Streak Freeze status."""

from datetime import date, timedelta

from sqlalchemy import func, select

from rollcall.core.clock import get_local_date
from rollcall.core.database import fetch_rows
from rollcall.core.sql import build_array
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.progress.status import STREAK_STATUS_COLUMNS, get_viewer_streak_status
from rollcall.progress.streaks import FREEZES_PER_MONTH
from rollcall.stats.history import get_history_totals
from rollcall.stats.schemas import AdvancedStats, BasicStats, FreezeStatus
from rollcall.stats.year_in_review import (
    FIRST_SESSION_DATE,
    SELECT_REVIEW_YEARS,
    get_last_review_year,
)

HISTORY_DAYS = 365

SELECT_BASIC_STATS = select(
    User.total_sessions,
    User.parks_visited,
    build_array(SELECT_REVIEW_YEARS).label("review_years"),
    *STREAK_STATUS_COLUMNS,
).where(User.id == VIEWER_ID)
SELECT_HISTORY_SPAN = select(
    User.longest_streak, FIRST_SESSION_DATE.label("first_session_date"), User.last_session_date
).where(User.id == VIEWER_ID)
SELECT_FREEZES = select(
    User.frozen_dates,
    select(func.max(EntitlementPeriod.ends_at)).filter_by(user_id=VIEWER_ID).label("pro_until"),
    *STREAK_STATUS_COLUMNS,
).where(User.id == VIEWER_ID)


def get_basic_stats(viewer: Viewer) -> BasicStats:
    parameters = {"viewer_id": viewer.id, "last_year": get_last_review_year(viewer.today)}
    [row] = fetch_rows(SELECT_BASIC_STATS, parameters)
    return BasicStats(**row, current_streak=get_viewer_streak_status(viewer, row).current_streak)


def get_advanced_stats(viewer: Viewer) -> AdvancedStats:
    [row] = fetch_rows(SELECT_HISTORY_SPAN, {"viewer_id": viewer.id})
    # A park in a later time zone can date a session after the viewer's today.
    end_date = max(viewer.today, row["last_session_date"] or date.min)
    start_date = end_date - timedelta(days=HISTORY_DAYS - 1)
    totals = get_history_totals(viewer.id, start_date, end_date)

    # A newer rider's rate is over the time since their first session, and at least a week.
    first_date = max(start_date, row["first_session_date"] or start_date)
    week_count = max(((end_date - first_date).days + 1) / 7, 1)
    timed_count = totals.timed_session_count
    return AdvancedStats(
        longest_streak=row["longest_streak"],
        start_date=start_date,
        session_counts=[totals.session_counts.get(index, 0) for index in range(HISTORY_DAYS)],
        average_session_seconds=round(totals.ride_seconds / timed_count) if timed_count else None,
        sessions_per_week=round(sum(totals.session_counts.values()) / week_count, 1),
        top_parks=totals.top_parks,
        top_tricks=totals.top_tricks,
    )


def get_freeze_status(viewer: Viewer) -> FreezeStatus:
    [row] = fetch_rows(SELECT_FREEZES, {"viewer_id": viewer.id})
    streak = get_viewer_streak_status(viewer, row)
    today = viewer.today
    next_month = (today.replace(day=1) + timedelta(days=31)).replace(day=1)
    is_pro_next_month = (
        viewer.is_pro and get_local_date(row["pro_until"], viewer.time_zone) >= next_month
    )
    missed_day_count = (today - row["last_session_date"]).days - 1 if streak.current_streak else 0
    return FreezeStatus(
        freezes_available=streak.freezes_available,
        freezes_per_month=FREEZES_PER_MONTH,
        next_grant_date=next_month if is_pro_next_month else None,
        pending_dates=[today - timedelta(days=days) for days in range(missed_day_count, 0, -1)],
        frozen_dates=sorted(row["frozen_dates"], reverse=True),
    )
