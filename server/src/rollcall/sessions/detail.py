"""Reads of one session of the viewer: by id, with its summary, or the active one."""

from typing import Any
from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import aliased

from rollcall.badges.catalogue import list_badges
from rollcall.core.database import db, fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.sql import build_array, build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.parks import Park
from rollcall.models.sessions import IS_COMPLETED, SESSION_ID, RideSession
from rollcall.photos.queries import select_session_photo_ids
from rollcall.sessions import schemas
from rollcall.visibility import require_in_history

IS_OWN = RideSession.user_id == VIEWER_ID

_park = (
    select(Park.id, Park.name, Park.features, Park.time_zone, Park.cover_photo_id)
    .where(Park.id == RideSession.park_id)
    .correlate(RideSession)
    .subquery("park")
)
SELECT_SESSIONS = select(
    RideSession.id,
    select(func.row_to_json(_park.table_valued())).label("park"),
    case(
        (IS_COMPLETED, build_constant(schemas.SessionState.COMPLETED)),
        else_=build_constant(schemas.SessionState.ACTIVE),
    ).label("state"),
    RideSession.started_at,
    RideSession.ended_at,
    RideSession.local_date,
    RideSession.is_auto_closed,
    RideSession.notes,
    RideSession.trick_tags,
    build_array(select_session_photo_ids(RideSession.id)).label("photo_ids"),
    RideSession.is_private,
    RideSession.shares_photos_with_park,
)

SELECT_SESSION = SELECT_SESSIONS.add_columns(RideSession.outcome).where(
    IS_OWN, RideSession.id == SESSION_ID
)

_visit = aliased(RideSession)
SELECT_ACTIVE_SESSION = SELECT_SESSIONS.add_columns(
    select(func.count() + build_constant(1))
    .where(_visit.user_id == VIEWER_ID, _visit.park_id == RideSession.park_id)
    .where(_visit.ended_at.is_not(None))
    .label("visit_number")
).where(IS_OWN, RideSession.ended_at.is_(None))


def get_session(viewer: Viewer, session_id: UUID) -> schemas.RideSession:
    return schemas.RideSession.model_validate(_fetch_session_in_history(viewer, session_id))


def get_summary(viewer: Viewer, session_id: UUID) -> schemas.SessionSummary:
    return _build_summary(_fetch_session_in_history(viewer, session_id))


def get_active_session(viewer: Viewer) -> schemas.ActiveSession:
    row = fetch_row(SELECT_ACTIVE_SESSION, {"viewer_id": viewer.id})
    return schemas.ActiveSession(session=row, visit_number=row and row["visit_number"])


def describe_check_in(session: RideSession) -> schemas.CheckInResult:
    row = _fetch_written_session(session)
    summary = None if row["outcome"] is None else _build_summary(row)
    return schemas.CheckInResult(session=row, summary=summary)


def describe_end(session: RideSession) -> schemas.SessionSummary:
    return _build_summary(_fetch_written_session(session))


def describe_session(session: RideSession) -> schemas.RideSession:
    return schemas.RideSession.model_validate(_fetch_written_session(session))


def _fetch_session(viewer_id: UUID, session_id: UUID) -> dict[str, Any]:
    row = fetch_row(SELECT_SESSION, {"viewer_id": viewer_id, "session_id": session_id})
    if row is None:
        raise NotFoundError("session", session_id)
    return row


def _fetch_session_in_history(viewer: Viewer, session_id: UUID) -> dict[str, Any]:
    row = _fetch_session(viewer.id, session_id)
    require_in_history(viewer, row["local_date"])
    return row


def _fetch_written_session(session: RideSession) -> dict[str, Any]:
    """The history window does not apply: a late sync may be dated just before it."""
    db.flush()
    return _fetch_session(session.user_id, session.id)


def _build_summary(row: dict[str, Any]) -> schemas.SessionSummary:
    outcome = row["outcome"]
    if outcome is None:
        raise NotFoundError("summary", row["id"])
    return schemas.SessionSummary(**outcome, session=row, badges=list_badges(outcome["badge_ids"]))
