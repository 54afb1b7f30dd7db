"""Closes sessions that are still active after MAX_DURATION."""

from uuid import UUID

from flask import current_app, g, request
from sqlalchemy import Select, select

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.viewer import get_viewer
from rollcall.models.accounts import USER_ID, User
from rollcall.models.entitlements import build_is_pro
from rollcall.models.sessions import RideSession
from rollcall.progress.service import lock_user
from rollcall.sessions.completion import complete_session
from rollcall.sessions.rules import MAX_DURATION, is_overdue

# These requests bring the session's real end and privacy, which an auto-close would pre-empt.
ENDING_ENDPOINTS = {"sessions_check_in", "sessions_end_session", "sessions_delete_session"}

SELECT_IS_PRO = select(build_is_pro(USER_ID))


def auto_close_session(locked_user: User, session: RideSession) -> None:
    """The app may hold an end that marks the session private, so it is private until that syncs."""
    session.is_auto_closed = True
    session.is_auto_private = not session.is_private
    session.is_private = True
    is_pro = db.connection().scalars(SELECT_IS_PRO, {"user_id": locked_user.id}).one()
    complete_session(locked_user, session, session.started_at + MAX_DURATION, is_pro=is_pro)


def _select_overdue_sessions() -> Select[RideSession]:
    return select(RideSession).where(
        RideSession.ended_at.is_(None), RideSession.started_at <= get_now() - MAX_DURATION
    )


def close_overdue_session(locked_user: User) -> None:
    session = db.scalar(_select_overdue_sessions().where(RideSession.user_id == locked_user.id))
    if session:
        auto_close_session(locked_user, session)


def _close_and_commit(user_id: UUID) -> None:
    # Its own application context has a writable database session, also during a GET request.
    with current_app.app_context():
        close_overdue_session(lock_user(user_id))
        db.commit()


def close_all_overdue_sessions() -> None:
    statement = _select_overdue_sessions().with_only_columns(RideSession.user_id)
    for user_id in db.scalars(statement).all():
        _close_and_commit(user_id)


def close_overdue_session_of_viewer() -> None:
    """Runs before each request, so a rider's reads are right even when the task is late."""
    if "viewer" not in g or request.endpoint in ENDING_ENDPOINTS:
        return
    started_at = get_viewer().active_session_started_at
    if started_at and is_overdue(started_at):
        _close_and_commit(get_viewer().id)
