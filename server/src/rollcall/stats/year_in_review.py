from collections.abc import Collection
from datetime import date, timedelta

from sqlalchemy import Integer, bindparam, cast, exists, extract, func, select

from rollcall.badges.catalogue import list_rarest_first
from rollcall.badges.service import get_unlock_times
from rollcall.core.clock import get_local_date
from rollcall.core.database import fetch_row, fetch_rows
from rollcall.core.errors import ApiError
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.sessions import RideSession
from rollcall.stats.history import IS_IN_RANGE, IS_VIEWERS_SESSION, START_DATE, get_history_totals
from rollcall.stats.schemas import YearInReview

RELEASE_MONTH = 12

FIRST_SESSION_DATE = (
    select(func.min(RideSession.local_date)).where(IS_VIEWERS_SESSION).scalar_subquery()
)

_year = func.generate_series(
    cast(extract("year", FIRST_SESSION_DATE), Integer), bindparam("last_year", type_=Integer())
).column_valued("year")
_first_day, _last_day = func.make_date(_year, 1, 1), func.make_date(_year, 12, 31)
_is_ridden = (
    exists()
    .where(IS_VIEWERS_SESSION, RideSession.local_date.between(_first_day, _last_day))
    .correlate_except(RideSession)
)
# The years with a session, up to the parameter `last_year`, newest first.
SELECT_REVIEW_YEARS = select(_year).where(_is_ridden).order_by(_year.desc())

_parks = select(RideSession.park_id).where(IS_IN_RANGE).distinct().subquery()
_is_new_park = ~exists().where(
    IS_VIEWERS_SESSION, RideSession.park_id == _parks.c.park_id, RideSession.local_date < START_DATE
)
SELECT_YEAR_DETAILS = select(
    func.count().label("park_count"),
    func.count().filter(_is_new_park).label("new_park_count"),
    select(User.frozen_dates).where(User.id == VIEWER_ID).label("frozen_dates"),
).select_from(_parks)


def get_last_review_year(today: date) -> int:
    return today.year if today.month >= RELEASE_MONTH else today.year - 1


def _choose_year(viewer: Viewer, requested_year: int | None) -> int:
    last_year = get_last_review_year(viewer.today)
    if requested_year is None:
        row = fetch_row(SELECT_REVIEW_YEARS, {"viewer_id": viewer.id, "last_year": last_year})
        return row["year"] if row else last_year
    if requested_year > last_year:
        message = f"The review of {requested_year} is available from 1 December {requested_year}"
        raise ApiError(409, "review_not_ready", message, year=requested_year)
    return requested_year


def _compute_longest_streak(ride_dates: Collection[date], frozen_dates: Collection[date]) -> int:
    longest_streak = streak = 0
    previous_date = date.min
    for day in sorted({*ride_dates, *frozen_dates}):
        if (day - previous_date).days > 1:
            streak = 0
        if day in ride_dates:
            streak += 1
        longest_streak = max(longest_streak, streak)
        previous_date = day
    return longest_streak


def get_year_in_review(viewer: Viewer, requested_year: int | None) -> YearInReview:
    year = _choose_year(viewer, requested_year)
    start_date, end_date = date(year, 1, 1), date(year, 12, 31)
    totals = get_history_totals(viewer.id, start_date, end_date)
    parameters = {"viewer_id": viewer.id, "start_date": start_date, "end_date": end_date}
    [details] = fetch_rows(SELECT_YEAR_DETAILS, parameters)
    counts_by_date = {
        start_date + timedelta(days=index): count for index, count in totals.session_counts.items()
    }
    sessions_by_month = [0] * 12
    for day, count in counts_by_date.items():
        sessions_by_month[day.month - 1] += count
    badge_ids = {
        badge_id
        for badge_id, unlocked_at in get_unlock_times(viewer.id).items()
        if get_local_date(unlocked_at, viewer.time_zone).year == year
    }
    return YearInReview(
        year=year,
        session_count=sum(sessions_by_month),
        ride_day_count=len(counts_by_date),
        ride_seconds=totals.ride_seconds,
        longest_streak=_compute_longest_streak(counts_by_date, details["frozen_dates"]),
        sessions_by_month=sessions_by_month,
        park_count=details["park_count"],
        new_park_count=details["new_park_count"],
        top_parks=totals.top_parks,
        top_tricks=totals.top_tricks,
        badges=list_rarest_first(badge_ids),
    )
