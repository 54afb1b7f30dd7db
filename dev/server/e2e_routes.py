"""Routes with which end-to-end tests arrange data. Only dev/server/e2e.py mounts them."""

from datetime import timedelta
from uuid import UUID

from flask import Response, current_app, request
from pydantic import JsonValue

from dev.server import records
from dev.server.sample_parks import get_home_park
from rollcall.accounts.tokens import create_token
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.core.routing import Access, Router
from rollcall.core.schemas import RequestModel, ResponseModel, Timestamp
from rollcall.models.friends import FriendshipStatus
from rollcall.models.parks import Park
from rollcall.progress.service import recompute_progress

router = Router("e2e")

# A session of `days_ago=0` has ended an hour before the present.
SESSION_START_OFFSET = timedelta(hours=2)


class ClockRequest(RequestModel):
    time: Timestamp


class RiderRequest(RequestModel):
    handle: str
    is_pro: bool = False
    is_moderator: bool = False
    home_country: str = "US"
    home_city_id: int | None = None


class Rider(ResponseModel):
    id: UUID
    handle: str
    token: str


class SessionFields(RequestModel):
    days_ago: float
    park_id: UUID | None = None
    notes: str | None = None
    trick_tags: tuple[str, ...] = ()
    is_private: bool = False


class SessionsRequest(RequestModel):
    handle: str
    sessions: list[SessionFields]


class SessionIds(ResponseModel):
    ids: list[UUID]


class FriendshipRequest(RequestModel):
    from_handle: str
    to_handle: str
    status: FriendshipStatus


class TaskRequest(RequestModel):
    name: str
    arguments: list[JsonValue]


def record_modification(response: Response) -> Response:
    """Most scenes only read, and the next test can then skip restoring the snapshot."""
    is_read = request.method in ("GET", "OPTIONS")
    if not is_read and request.path not in ("/dev/reset", "/dev/clock", "/dev/riders"):
        current_app.extensions["snapshot"].is_modified = True
    return response


@router.post("/dev/reset", access=Access.PUBLIC)
def restore_snapshot() -> None:
    current_app.extensions["snapshot"].restore()


@router.put("/dev/clock", access=Access.PUBLIC)
def set_clock(body: ClockRequest) -> None:
    """The clock runs on from `time`."""
    current_app.extensions["clock"].move_to(body.time.timestamp(), tick=True)


@router.post("/dev/riders", access=Access.PUBLIC)
def get_or_create_rider(body: RiderRequest) -> Rider:
    if records.find_rider(body.handle) is None:
        current_app.extensions["snapshot"].is_modified = True
    user = records.get_or_create_rider(**body.model_dump())
    return Rider(id=user.id, handle=user.handle, token=create_token(user.id))


@router.post("/dev/sessions", access=Access.PUBLIC)
def create_sessions(body: SessionsRequest) -> SessionIds:
    user = records.get_or_create_rider(body.handle)
    sessions = [
        records.add_session(
            user,
            db.get_one(Park, fields.park_id) if fields.park_id else get_home_park(),
            get_now() - timedelta(days=fields.days_ago) - SESSION_START_OFFSET,
            **fields.model_dump(exclude={"days_ago", "park_id"}),
        )
        for fields in body.sessions
    ]
    recompute_progress(user.id)
    for session in sessions:
        records.add_session_activity(session)
    return SessionIds(ids=[session.id for session in sessions])


@router.post("/dev/friendships", access=Access.PUBLIC)
def create_friendship(body: FriendshipRequest) -> None:
    from_user, to_user = map(records.get_or_create_rider, (body.from_handle, body.to_handle))
    records.add_friendship(from_user, to_user, body.status)


@router.post("/dev/tasks", access=Access.PUBLIC)
def run_task(body: TaskRequest) -> None:
    """Run the Celery task whose function is called `name`, in this process."""
    for task_name, task in current_app.extensions["celery"].tasks.items():
        if task_name.endswith(f".{body.name}"):
            task(*body.arguments)
            return
    raise NotFoundError("task", body.name)
