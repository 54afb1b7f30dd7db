"""The conditions under which a check-in is accepted, and the limits on a session's end."""

import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.distance import compute_distance_meters
from rollcall.core.errors import ApiError
from rollcall.core.schemas import Position
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.sessions import RideSession

CHECK_IN_RANGE_METERS = 300
MAX_ACCURACY_METERS = 300
MAX_DURATION = timedelta(hours=6)
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_SYNC_DELAY = timedelta(days=30)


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
    """An auto-closed session has no real span, so it refuses nothing."""
    is_own = RideSession.user_id == user_id
    active_session = db.scalar(select(RideSession).where(is_own, RideSession.ended_at.is_(None)))
    if active_session and (will_be_active or started_at >= active_session.started_at):
        message = f"Session {active_session.id} is still active"
        raise ApiError(409, "session_active", message, session_id=str(active_session.id))

    enclosing_session_id = db.scalar(
        select(RideSession.id).where(
            is_own,
            RideSession.started_at.between(started_at - MAX_DURATION, started_at),
            RideSession.ended_at > started_at,
            ~RideSession.is_auto_closed,
        )
    )
    if enclosing_session_id:
        message = f"startedAt lies inside session {enclosing_session_id}"
        raise ApiError(409, "session_overlap", message, session_id=str(enclosing_session_id))
