import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from rollcall.badges.schemas import BadgeDef
from rollcall.core.pagination import Page, PageQuery
from rollcall.core.schemas import Position, RequestModel, ResponseModel, Timestamp
from rollcall.models.parks import Feature

MAX_NOTES_LENGTH = 500
MAX_TRICK_COUNT = 20
MAX_TRICK_LENGTH = 40


def normalize_trick(name: str) -> str:
    return " ".join(name.lower().split())


def _normalize_tricks(names: list[str]) -> list[str]:
    return [name for name in dict.fromkeys(map(normalize_trick, names)) if name]


Notes = Annotated[str, Field(max_length=MAX_NOTES_LENGTH)]
Trick = Annotated[str, Field(max_length=MAX_TRICK_LENGTH)]
TrickTags = Annotated[
    list[Trick], Field(max_length=MAX_TRICK_COUNT), AfterValidator(_normalize_tricks)
]


class SessionDetails(RequestModel):
    """An omitted or null field keeps its value; empty `notes` clear them."""

    notes: Notes | None = None
    trick_tags: TrickTags | None = None
    is_private: bool | None = None
    shares_photos_with_park: bool | None = None


class CheckInRequest(SessionDetails):
    """A session that already ended offline also carries `endedAt` and its details."""

    park_id: UUID
    started_at: Timestamp
    position: Position
    ended_at: Timestamp | None = None


class EndSessionRequest(SessionDetails):
    ended_at: Timestamp


class EditSessionRequest(SessionDetails):
    ended_at: Timestamp | None = None


class LogQuery(PageQuery):
    # Matches notes, tricks and park names.
    query: str | None = Field(default=None, max_length=100)
    park_id: UUID | None = None
    trick: Annotated[Trick, AfterValidator(normalize_trick)] | None = None
    date: dt.date | None = None


class SessionState(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"


class SessionPark(ResponseModel):
    id: UUID
    name: str
    features: list[Feature]
    time_zone: str
    cover_photo_id: UUID | None


class RideSession(ResponseModel):
    id: UUID
    park: SessionPark
    state: SessionState
    started_at: dt.datetime
    ended_at: dt.datetime | None
    local_date: dt.date
    is_auto_closed: bool
    notes: str | None
    trick_tags: list[str]
    photo_ids: list[UUID]
    is_private: bool
    shares_photos_with_park: bool


class SessionOutcome(ResponseModel):
    """The rider's progress right after the session completed, and what the session changed."""

    previous_streak: int
    current_streak: int
    # The missed dates that freezes covered because of this session.
    frozen_dates: list[dt.date]
    freezes_available: int
    total_sessions: int
    parks_visited: int
    is_first_visit: bool
    badge_ids: list[str]


class SessionSummary(SessionOutcome):
    session: RideSession
    badges: list[BadgeDef]


class CheckInResult(ResponseModel):
    session: RideSession
    # Null while the session is active.
    summary: SessionSummary | None


class ActiveSession(ResponseModel):
    session: RideSession | None
    # The count of the viewer's sessions at its park, this one included.
    visit_number: int | None


class MonthTotal(ResponseModel):
    # Such as "2027-05".
    month: str
    session_count: int
    # Leaves out auto-closed sessions, whose real length is unknown.
    duration_seconds: int


class LogPage(Page[RideSession]):
    # Totals, under the same filters, of each month that the page touches.
    months: list[MonthTotal]
    # Sessions before a free rider's history window, whatever the filters; 0 for Pro.
    older_session_count: int


class LoggedPark(ResponseModel):
    id: UUID
    name: str
    session_count: int


class LoggedParks(ResponseModel):
    items: list[LoggedPark]


class TrickHistory(ResponseModel):
    name: str
    session_count: int
    first_date: dt.date
    last_date: dt.date


class TrickHistories(ResponseModel):
    items: list[TrickHistory]


class StreakCalendar(ResponseModel):
    """`riddenDates` and `frozenDates` cover the last 14 days."""

    today: dt.date
    current_streak: int
    freezes_available: int
    ridden_dates: list[dt.date]
    frozen_dates: list[dt.date]


class ProgressCounts(ResponseModel):
    total_sessions: int
    parks_visited: int
    current_streak: int
    longest_streak: int


class DeletionPreview(ResponseModel):
    before: ProgressCounts
    after: ProgressCounts
