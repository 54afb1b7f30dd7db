from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Access, Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.edits import listing as edits
from rollcall.edits.schemas import ParkEditPage
from rollcall.moderation import queues, service
from rollcall.moderation.schemas import (
    ActionRecordPage,
    ActionRequest,
    FlaggedTargetPage,
    PendingParkPage,
    QueueCounts,
)

router = Router("moderation")


@router.get("/moderation/counts", access=Access.MODERATOR)
def count_queues() -> QueueCounts:
    return queues.count_queues()


@router.get("/moderation/parks", access=Access.MODERATOR)
def list_pending_parks(query: PageQuery) -> PendingParkPage:
    """Submitted parks that await a decision, oldest first."""
    return queues.list_pending_parks(query)


@router.get("/moderation/edits", access=Access.MODERATOR)
def list_pending_edits(query: PageQuery) -> ParkEditPage:
    """Suggested edits that await a decision, oldest first."""
    return edits.list_pending_edits(query)


@router.get("/moderation/flags", access=Access.MODERATOR)
def list_flagged_targets(query: PageQuery) -> FlaggedTargetPage:
    """Open flags grouped by target, oldest first."""
    return queues.list_flagged_targets(query)


@router.get("/moderation/actions", access=Access.MODERATOR)
def list_actions(query: PageQuery) -> ActionRecordPage:
    """The audit record, newest first."""
    return queues.list_actions(query)


@router.put("/moderation/actions/<id>", access=Access.MODERATOR)
def perform_action(path: IdPath, body: ActionRequest) -> None:
    """Act on a target. The client chooses `id`. A decided item answers 409 `already_moderated`."""
    service.perform_action(path.id, body, get_viewer().id)
