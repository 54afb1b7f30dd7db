"""Stores a rider's counts and streaks, under the lock on their row."""

from dataclasses import fields
from uuid import UUID

from sqlalchemy import select

from rollcall.core.database import db, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.models.accounts import USER_ID, User
from rollcall.models.sessions import RideSession
from rollcall.progress.computation import Progress, compute_progress
from rollcall.progress.history import SELECT_HISTORY, SELECT_HISTORY_OF_SESSION

LOCK_USER = (
    select(User)
    .where(User.id == USER_ID)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends; it serializes changes to their history."""
    user = db.scalar(LOCK_USER, {"user_id": user_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def recompute_progress(user_id: UUID) -> User:
    """Call after any change to the user's completed sessions, their parks or their Pro periods."""
    user = lock_user(user_id)
    store_progress(user)
    return user


def store_progress(locked_user: User) -> None:
    db.flush()
    [history] = fetch_rows(SELECT_HISTORY, {"user_id": locked_user.id})
    _write_progress(locked_user, compute_progress(history))


def add_session_to_progress(locked_user: User, session: RideSession) -> None:
    """Store the progress after `session` completed.

    For the rider's latest session the computation resumes from the stored result, so that its cost
    does not grow with the history.
    """
    previous = get_stored_progress(locked_user)
    if not _is_latest_session(session, previous):
        store_progress(locked_user)
        return
    db.flush()
    parameters = {"user_id": locked_user.id, "session_id": session.id}
    [history] = fetch_rows(SELECT_HISTORY_OF_SESSION, parameters)
    _write_progress(locked_user, compute_progress(history, previous))


def get_stored_progress(user: User) -> Progress:
    return Progress(**{field.name: getattr(user, field.name) for field in fields(Progress)})


def _is_latest_session(session: RideSession, progress: Progress) -> bool:
    """Across time zones, the order of starts and the order of dates can differ."""
    last_start, last_date = progress.total_sessions_reached_at, progress.last_session_date
    if last_start is None or last_date is None:
        return False
    return session.started_at >= last_start and session.local_date >= last_date


def _write_progress(locked_user: User, progress: Progress) -> None:
    for column_name, value in vars(progress).items():
        setattr(locked_user, column_name, value)
    db.flush()
