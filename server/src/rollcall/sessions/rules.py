"""The conditions under which a check-in is accepted, and the limits on a session's end."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, union_all

from rollcall.core.clock import get_now
from rollcall.core.database import fetch_rows
from rollcall.core.distance import compute_distance_meters
from rollcall.core.errors import ApiError
from rollcall.core.schemas import Position
from rollcall.models.accounts import USER_ID
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.sessions import RideSession

CHECK_IN_RANGE_METERS = 300
MAX_ACCURACY_METERS = 300
MAX_DURATION = timedelta(hours=6)
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_SYNC_DELAY = timedelta(days=30)

_select_own_sessions = select(RideSession.id, RideSession.started_at, RideSession.ended_at).where(
    RideSession.user_id == USER_ID
)
SELECT_ACTIVE_OR_ENCLOSING_SESSIONS = union_all(
    _select_own_sessions.where(RideSession.ended_at.is_(None)),
    _select_own_sessions.where(
        RideSession.started_at.between(bindparam("earliest_start"), bindparam("started_at")),
        RideSession.ended_at > bindparam("started_at"),
        # An auto-closed session has no real span, so it refuses nothing.
        ~RideSession.is_auto_closed,
    ),
)


def is_overdue(started_at: datetime) -> bool:
    return started_at + MAX_DURATION <= get_now()


def get_latest_end(started_at: datetime) -> datetime:
    return min(started_at + MAX_DURATION, get_now() + MAX_CLOCK_SKEW)


def require_open_park(park: Park, started_at: datetime) -> None:
    if park.status == ParkStatus.CLOSED:
        if park.closed_at is None or started_at >= park.closed_at:
            raise ApiError(409, "park_closed", f"Park {park.id} is closed")
    elif park.status != ParkStatus.APPROVED:
        raise ApiError(409, "park_not_approved", f"Park {park.id} is {park.status}")


def require_recent_start(started_at: datetime) -> None:
    if started_at > get_now() + MAX_CLOCK_SKEW:
        raise ApiError(422, "start_in_future", "startedAt is more than 5 minutes in the future")
    if started_at < get_now() - MAX_SYNC_DELAY:
        raise ApiError(422, "start_too_old", "startedAt is more than 30 days ago")


def require_position_in_range(position: Position, parks: list[Park]) -> None:
    if position.accuracy_meters > MAX_ACCURACY_METERS:
        message = f"accuracyMeters exceeds {MAX_ACCURACY_METERS}"
        accuracy_meters = math.ceil(position.accuracy_meters)
        raise ApiError(422, "position_imprecise", message, accuracy_meters=accuracy_meters)
    distance = min(
        compute_distance_meters(position.lat, position.lng, park.lat, park.lng) for park in parks
    )
    if distance > CHECK_IN_RANGE_METERS:
        message = f"The position is {distance:.0f} m from the park, over {CHECK_IN_RANGE_METERS} m"
        raise ApiError(422, "too_far", message, distance_meters=round(distance))


def require_no_overlap(user_id: UUID, started_at: datetime, will_be_active: bool) -> None:
    parameters = {
        "user_id": user_id,
        "started_at": started_at,
        "earliest_start": started_at - MAX_DURATION,
    }
    for other in fetch_rows(SELECT_ACTIVE_OR_ENCLOSING_SESSIONS, parameters):
        other_id = str(other["id"])
        if other["ended_at"] is not None:
            message = f"startedAt lies inside session {other_id}"
            raise ApiError(409, "session_overlap", message, session_id=other_id)
        if will_be_active or started_at >= other["started_at"]:
            message = f"Session {other_id} is still active"
            raise ApiError(409, "session_active", message, session_id=other_id)
