from datetime import date
from uuid import UUID

from pydantic import Field

from rollcall.badges.schemas import BadgeDef
from rollcall.core.schemas import CountryCode, RequestModel, ResponseModel
from rollcall.models.parks import Feature


class CountryPath(RequestModel):
    country: CountryCode


class YearQuery(RequestModel):
    year: int | None = Field(default=None, ge=1970, le=3000)


class BasicStats(ResponseModel):
    current_streak: int
    total_sessions: int
    parks_visited: int
    # The years that have a Year in Review, newest first.
    review_years: list[int]


class TopPark(ResponseModel):
    id: UUID
    name: str
    features: list[Feature]
    session_count: int


class TopTrick(ResponseModel):
    name: str
    session_count: int


class AdvancedStats(ResponseModel):
    """Everything but `longestStreak` describes the last 12 months."""

    longest_streak: int
    start_date: date
    # One count for each date from `start_date` through today.
    session_counts: list[int]
    # Null until a session has an end that the rider gave.
    average_session_seconds: int | None
    sessions_per_week: float
    top_parks: list[TopPark]
    top_tricks: list[TopTrick]


class FreezeStatus(ResponseModel):
    freezes_available: int
    freezes_per_month: int
    # Null unless Pro lasts into next month.
    next_grant_date: date | None
    # The missed days that a session today would spend freezes on.
    pending_dates: list[date]
    # Newest first.
    frozen_dates: list[date]


class StateCompletion(ResponseModel):
    id: str
    name: str
    park_count: int
    visited_count: int


class CountryCompletion(ResponseModel):
    """The states that have approved parks, most complete first."""

    items: list[StateCompletion]


class StateMapShape(ResponseModel):
    id: str
    name: str
    # SVG path data, to be filled with the even-odd rule.
    path: str


class StateMapInset(ResponseModel):
    """The frame of remote states that are drawn out of position and scale."""

    x: int
    y: int
    width: int
    height: int


class StateMap(ResponseModel):
    width: int
    height: int
    states: list[StateMapShape]
    insets: list[StateMapInset]


class YearInReview(ResponseModel):
    year: int
    session_count: int
    ride_day_count: int
    ride_seconds: int
    longest_streak: int
    # Twelve counts, January first.
    sessions_by_month: list[int]
    park_count: int
    # Parks first ridden in this year.
    new_park_count: int
    top_parks: list[TopPark]
    top_tricks: list[TopTrick]
    badges: list[BadgeDef]
