"""What each moderator action does to its target, whose row is locked when the function runs."""

from collections.abc import Callable
from typing import Any

from rollcall.accounts.service import revoke_user_tokens
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.errors import ApiError, InvalidFieldError
from rollcall.edits.service import apply_edit
from rollcall.mail.catalogues import MessageName
from rollcall.mail.service import queue_mail
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import EditStatus, SuggestedEdit
from rollcall.models.moderation import ActionType
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.moderation.merging import merge_parks
from rollcall.moderation.schemas import ActionRequest
from rollcall.moderation.targets import Content, get_rider_id
from rollcall.photos.service import refresh_park_photos
from rollcall.reviews.ratings import refresh_park_ratings

HIDDEN_MESSAGE_NAMES: dict[type[Content], MessageName] = {
    Review: "review_hidden",
    Photo: "photo_hidden",
    ConditionReport: "condition_hidden",
}


def require_expected_state(is_expected: bool) -> None:
    """Refuses the second of two moderators who act on one item."""
    if not is_expected:
        raise ApiError(409, "already_moderated", "The target's state no longer allows the action")


def _approve_park(park: Park, _request: ActionRequest) -> None:
    require_expected_state(park.status is ParkStatus.PENDING)
    park.status = ParkStatus.APPROVED
    queue_mail(park.submitted_by_id, "park_approved", park=park.name)


def _reject_park(park: Park, request: ActionRequest) -> None:
    require_expected_state(park.status is ParkStatus.PENDING)
    park.status = ParkStatus.REJECTED
    queue_mail(park.submitted_by_id, "park_rejected", request.reason, park=park.name)


def _close_park(park: Park, _request: ActionRequest) -> None:
    require_expected_state(park.status is ParkStatus.APPROVED)
    park.status = ParkStatus.CLOSED
    park.closed_at = get_now()


def _reopen_park(park: Park, _request: ActionRequest) -> None:
    require_expected_state(park.status is ParkStatus.CLOSED)
    park.status = ParkStatus.APPROVED
    park.closed_at = None
    # Without this mark, the next import of a record tagged as disused would close the park again.
    park.edited_fields = sorted({*park.edited_fields, "status"})


def _merge_park(park: Park, request: ActionRequest) -> None:
    require_expected_state(park.status not in (ParkStatus.MERGED, ParkStatus.REJECTED))
    survivor = db.get(Park, request.into_park_id)
    if survivor is None or survivor is park or survivor.status is not ParkStatus.APPROVED:
        raise InvalidFieldError("intoParkId", "must be the id of another approved park")
    if park.status is ParkStatus.PENDING:
        queue_mail(
            park.submitted_by_id, "park_duplicate", park=park.name, listed_park=survivor.name
        )
    merge_parks(park, survivor)


def _approve_edit(edit: SuggestedEdit, _request: ActionRequest) -> None:
    require_expected_state(edit.status is EditStatus.PENDING)
    edit.status = EditStatus.APPROVED
    apply_edit(edit, db.get_one(Park, edit.park_id))


def _reject_edit(edit: SuggestedEdit, _request: ActionRequest) -> None:
    require_expected_state(edit.status is EditStatus.PENDING)
    edit.status = EditStatus.REJECTED


def _hide_content(content: Content, request: ActionRequest) -> None:
    require_expected_state(not content.hidden)
    content.hidden = True
    _refresh_park_totals(content)
    message_name = HIDDEN_MESSAGE_NAMES[type(content)]
    park = db.get_one(Park, content.park_id)
    queue_mail(get_rider_id(content), message_name, request.reason, park=park.name)


def _unhide_content(content: Content, _request: ActionRequest) -> None:
    require_expected_state(content.hidden)
    if isinstance(content, Review) and content.is_deleted:
        db.delete(content)
    else:
        content.hidden = False
        _refresh_park_totals(content)


def _refresh_park_totals(content: Content) -> None:
    if isinstance(content, Review):
        refresh_park_ratings([content.park_id])
    elif isinstance(content, Photo):
        refresh_park_photos(content.park_id)


def _suspend_user(user: User, _request: ActionRequest) -> None:
    require_expected_state(user.suspended_at is None)
    if user.is_moderator:
        raise ApiError(409, "cannot_suspend_moderator", "Revoke the moderator flag first")
    user.suspended_at = get_now()
    revoke_user_tokens(user.id)


def _reinstate_user(user: User, _request: ActionRequest) -> None:
    require_expected_state(user.suspended_at is not None)
    user.suspended_at = None


Decision = Callable[[Any, ActionRequest], None]

CONTENT_DECISIONS: dict[ActionType, Decision] = {
    ActionType.HIDE: _hide_content,
    ActionType.UNHIDE: _unhide_content,
}
# A dismissal is absent: it resolves a target's flags and leaves the target as it is.
DECISIONS_BY_MODEL: dict[type, dict[ActionType, Decision]] = {
    Park: {
        ActionType.APPROVE: _approve_park,
        ActionType.REJECT: _reject_park,
        ActionType.CLOSE: _close_park,
        ActionType.REOPEN: _reopen_park,
        ActionType.MERGE: _merge_park,
    },
    SuggestedEdit: {ActionType.APPROVE: _approve_edit, ActionType.REJECT: _reject_edit},
    User: {ActionType.SUSPEND: _suspend_user, ActionType.REINSTATE: _reinstate_user},
    Review: CONTENT_DECISIONS,
    Photo: CONTENT_DECISIONS,
    ConditionReport: CONTENT_DECISIONS,
}
