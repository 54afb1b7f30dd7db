"""What deleting a session would do to the viewer's counts and streaks."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import select, true

from rollcall.core.database import fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.models.accounts import USER_ID, User
from rollcall.models.sessions import SESSION_ID, RideSession
from rollcall.progress.computation import compute_progress
from rollcall.progress.history import SELECT_HISTORY_WITHOUT_SESSION
from rollcall.progress.status import STREAK_STATUS_COLUMNS, get_viewer_streak_status
from rollcall.sessions.schemas import DeletionPreview, ProgressCounts
from rollcall.visibility import require_in_history

_history = SELECT_HISTORY_WITHOUT_SESSION.subquery()
SELECT_PREVIEW = (
    select(
        RideSession.local_date,
        User.total_sessions,
        User.parks_visited,
        User.longest_streak,
        *STREAK_STATUS_COLUMNS,
        _history,
    )
    .join_from(RideSession, User)
    .join(_history, true())
    .where(RideSession.id == SESSION_ID, RideSession.user_id == USER_ID)
)


def preview_deletion(viewer: Viewer, session_id: UUID) -> DeletionPreview:
    row = fetch_row(SELECT_PREVIEW, {"user_id": viewer.id, "session_id": session_id})
    if row is None:
        raise NotFoundError("session", session_id)
    require_in_history(viewer, row["local_date"])
    return DeletionPreview(
        before=_describe_counts(viewer, row),
        after=_describe_counts(viewer, row | vars(compute_progress(row))),
    )


def _describe_counts(viewer: Viewer, progress: Mapping[str, Any]) -> ProgressCounts:
    status = get_viewer_streak_status(viewer, progress)
    return ProgressCounts(**progress, current_streak=status.current_streak)
