"""Check-in, end, edit and deletion. Each holds the lock on the rider's row and can be retried."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.dialects.postgresql import insert

from rollcall.core.clock import get_local_date, get_now
from rollcall.core.database import db
from rollcall.core.errors import ApiError, NotFoundError
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.feed.publishing import withdraw_badges
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.sessions import SESSION_ID, DeletedSession, RideSession
from rollcall.parks.locking import lock_park
from rollcall.photos.service import delete_photos
from rollcall.progress.service import lock_user, store_progress
from rollcall.sessions import rules
from rollcall.sessions.auto_close import auto_close_session, close_overdue_session
from rollcall.sessions.completion import amend_session, complete_session
from rollcall.sessions.schemas import (
    CheckInRequest,
    EditSessionRequest,
    EndSessionRequest,
    SessionDetails,
)
from rollcall.visibility import require_in_history

_is_deleted = exists().where(DeletedSession.user_id == VIEWER_ID, DeletedSession.id == SESSION_ID)
_lookup = select(_is_deleted.label("is_deleted")).subquery()
SELECT_SESSION_OR_DELETION: Select[RideSession | None, bool] = select(
    RideSession, _lookup.c.is_deleted
).outerjoin_from(_lookup, RideSession, RideSession.id == SESSION_ID)


def check_in(viewer: Viewer, session_id: UUID, request: CheckInRequest) -> RideSession:
    user = lock_user(viewer.id)
    session = _find_session_to_sync(viewer, session_id) or _start_session(
        viewer, user, session_id, request
    )
    if request.ended_at is not None:
        _apply_end(viewer, user, session, request.ended_at, request)
    elif session.ended_at is None and rules.is_overdue(session.started_at):
        auto_close_session(user, session)
    return session


def end_session(viewer: Viewer, session_id: UUID, request: EndSessionRequest) -> RideSession:
    user = lock_user(viewer.id)
    session = _find_session_to_sync(viewer, session_id)
    if session is None:
        raise NotFoundError("session", session_id)
    _apply_end(viewer, user, session, request.ended_at, request)
    return session


def edit_session(viewer: Viewer, session_id: UUID, request: EditSessionRequest) -> RideSession:
    lock_user(viewer.id)
    session = db.get(RideSession, session_id)
    if session is None or session.user_id != viewer.id:
        raise NotFoundError("session", session_id)
    require_in_history(viewer, session.local_date)
    _apply_details(session, request)
    if request.ended_at is not None:
        _correct_end(session, request.ended_at)
    if session.ended_at is not None:
        amend_session(session)
    return session


def delete_session(viewer: Viewer, session_id: UUID) -> None:
    """Also records an id that never arrived, so that its delayed check-in is refused."""
    user = lock_user(viewer.id)
    db.execute(
        insert(DeletedSession).values(user_id=viewer.id, id=session_id).on_conflict_do_nothing()
    )
    session = db.get(RideSession, session_id)
    if session is not None and session.user_id == viewer.id:
        delete_photos(Photo.session_id == session_id)
        if session.outcome is not None:
            withdraw_badges(viewer.id, session.outcome["badge_ids"])
        db.delete(session)
        if session.ended_at is not None:
            store_progress(user)


def _find_session_to_sync(viewer: Viewer, session_id: UUID) -> RideSession | None:
    parameters = {"viewer_id": viewer.id, "session_id": session_id}
    session, is_deleted = db.execute(SELECT_SESSION_OR_DELETION, parameters).one()
    if session is None:
        if is_deleted:
            raise ApiError(410, "session_deleted", f"Session {session_id} was deleted")
        return None
    if session.user_id != viewer.id:
        raise NotFoundError("session", session_id)
    if session.started_at < get_now() - rules.MAX_SYNC_DELAY:
        require_in_history(viewer, session.local_date)
    return session


def _start_session(
    viewer: Viewer, locked_user: User, session_id: UUID, request: CheckInRequest
) -> RideSession:
    park = lock_park(request.park_id, viewer, is_shared=True)
    rules.require_recent_start(request.started_at)
    rules.require_open_park(park, request.started_at)
    # A queued check-in may name a park that was merged since; the app measured from its pin.
    rules.require_position_in_range(request.position, [park, db.get_one(Park, request.park_id)])
    if viewer.active_session_started_at:
        close_overdue_session(locked_user)
    will_be_active = request.ended_at is None and not rules.is_overdue(request.started_at)
    rules.require_no_overlap(viewer.id, request.started_at, will_be_active)

    session = RideSession(
        id=session_id,
        user_id=viewer.id,
        park_id=park.id,
        started_at=request.started_at,
        local_date=get_local_date(request.started_at, park.time_zone),
        is_auto_closed=False,
        is_end_received=False,
        is_private=False,
        is_auto_private=False,
        shares_photos_with_park=False,
    )
    _apply_details(session, request)
    db.add(session)
    return session


def _apply_end(
    viewer: Viewer,
    locked_user: User,
    session: RideSession,
    requested_end: datetime,
    details: SessionDetails,
) -> None:
    """An end outside the session's limits is clamped, not refused, so its details are kept."""
    if session.is_end_received:
        return
    session.is_end_received = True
    ended_at = max(session.started_at, min(requested_end, rules.get_latest_end(session.started_at)))
    exceeds_max_duration = requested_end > session.started_at + rules.MAX_DURATION
    if session.ended_at is None:
        session.is_auto_closed = exceeds_max_duration
        _apply_details(session, details)
        complete_session(locked_user, session, ended_at, is_pro=viewer.is_pro)
        return

    # The session was auto-closed. If it is no longer marked so, the rider corrected its end.
    if session.is_auto_closed:
        session.ended_at, session.is_auto_closed = ended_at, exceeds_max_duration
    _apply_late_details(session, details)
    amend_session(session)


def _apply_late_details(session: RideSession, details: SessionDetails) -> None:
    """The app's end carries a default for each untouched field, which must not undo an edit."""
    is_marked_private = session.is_private and not session.is_auto_private
    late_details = SessionDetails(
        notes=details.notes or None,
        trick_tags=details.trick_tags or None,
        is_private=is_marked_private or bool(details.is_private),
        shares_photos_with_park=details.shares_photos_with_park or None,
    )
    _apply_details(session, late_details)


def _correct_end(session: RideSession, ended_at: datetime) -> None:
    if session.ended_at is None:
        raise ApiError(409, "session_active", "End the session before editing its end")
    if not session.started_at <= ended_at <= rules.get_latest_end(session.started_at):
        message = "endedAt must lie within 6 hours after startedAt, and not in the future"
        raise ApiError(422, "end_out_of_range", message, field="endedAt")
    session.ended_at = ended_at
    session.is_auto_closed = False


def _apply_details(session: RideSession, details: SessionDetails) -> None:
    if details.notes is not None:
        session.notes = details.notes or None
    if details.trick_tags is not None:
        session.trick_tags = details.trick_tags
    if details.is_private is not None:
        session.is_private = details.is_private
        session.is_auto_private = False
    if details.shares_photos_with_park is not None:
        session.shares_photos_with_park = details.shares_photos_with_park
