from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.sessions import deletion_preview, detail, log, overview, schemas, service

router = Router("sessions")


@router.put("/sessions/<id>")
def check_in(path: IdPath, body: schemas.CheckInRequest) -> schemas.CheckInResult:
    """Start the session with this client-chosen id. The position is checked, then discarded."""
    return detail.describe_check_in(service.check_in(get_viewer(), path.id, body))


@router.post("/sessions/<id>/end")
def end_session(path: IdPath, body: schemas.EndSessionRequest) -> schemas.SessionSummary:
    """End the session, or replace its automatic end. A retry returns the same summary."""
    return detail.describe_end(service.end_session(get_viewer(), path.id, body))


@router.patch("/sessions/<id>")
def edit_session(path: IdPath, body: schemas.EditSessionRequest) -> schemas.RideSession:
    return detail.describe_session(service.edit_session(get_viewer(), path.id, body))


@router.delete("/sessions/<id>")
def delete_session(path: IdPath) -> None:
    """Discard an active session, or delete a completed one with its photos."""
    service.delete_session(get_viewer(), path.id)


@router.get("/sessions")
def list_sessions(query: schemas.LogQuery) -> schemas.LogPage:
    """The viewer's completed sessions, newest first; for a free rider, of the last 30 dates."""
    return log.list_sessions(get_viewer(), query)


@router.get("/sessions/active")
def get_active_session() -> schemas.ActiveSession:
    return detail.get_active_session(get_viewer())


@router.get("/sessions/parks")
def list_logged_parks() -> schemas.LoggedParks:
    """The 200 parks with the most sessions in the viewer's Log."""
    return overview.list_logged_parks(get_viewer())


@router.get("/sessions/tricks")
def list_tricks() -> schemas.TrickHistories:
    """The viewer's 200 most practised tricks."""
    return overview.list_tricks(get_viewer())


@router.get("/sessions/calendar")
def get_streak_calendar() -> schemas.StreakCalendar:
    return overview.get_streak_calendar(get_viewer())


@router.get("/sessions/<id>")
def get_session(path: IdPath) -> schemas.RideSession:
    return detail.get_session(get_viewer(), path.id)


@router.get("/sessions/<id>/summary")
def get_session_summary(path: IdPath) -> schemas.SessionSummary:
    return detail.get_summary(get_viewer(), path.id)


@router.get("/sessions/<id>/deletion-preview")
def preview_deletion(path: IdPath) -> schemas.DeletionPreview:
    """The viewer's counts and streaks with and without this session."""
    return deletion_preview.preview_deletion(get_viewer(), path.id)
