"""Performs a moderator's action and writes its audit record in one transaction."""

from uuid import UUID

from sqlalchemy import select, update

from rollcall.core.database import db
from rollcall.core.errors import InvalidFieldError
from rollcall.models.moderation import IS_FLAG_OPEN, ActionType, Flag, FlagStatus, ModerationAction
from rollcall.moderation.decisions import DECISIONS_BY_MODEL, require_expected_state
from rollcall.moderation.locking import lock_target
from rollcall.moderation.schemas import ActionRequest
from rollcall.moderation.targets import Target, get_park_id, get_rider_id

FLAG_RESOLVING_TYPES = (
    ActionType.DISMISS,
    ActionType.HIDE,
    ActionType.CLOSE,
    ActionType.MERGE,
    ActionType.SUSPEND,
)


def perform_action(action_id: UUID, request: ActionRequest, moderator_id: UUID) -> None:
    """Does nothing when `action_id` is already recorded, so a retry succeeds."""
    target = lock_target(request, moderator_id)
    if db.get(ModerationAction, action_id) is not None:
        return

    is_open_flag = (Flag.target_id == target.id) & IS_FLAG_OPEN
    open_flag_ids = db.scalars(select(Flag.id).where(is_open_flag)).all()
    require_expected_state(request.flag_id is None or request.flag_id in open_flag_ids)
    if request.type is ActionType.DISMISS:
        require_expected_state(bool(open_flag_ids))
    else:
        _apply_decision(target, request)
    if request.type in FLAG_RESOLVING_TYPES:
        db.execute(update(Flag).where(is_open_flag).values(status=FlagStatus.RESOLVED))

    db.add(
        ModerationAction(
            id=action_id,
            moderator_id=moderator_id,
            type=request.type,
            target_type=request.target_type,
            target_id=target.id,
            park_id=get_park_id(target),
            rider_id=get_rider_id(target),
            reason=request.reason,
        )
    )


def _apply_decision(target: Target, request: ActionRequest) -> None:
    decide = DECISIONS_BY_MODEL[type(target)].get(request.type)
    if decide is None:
        raise InvalidFieldError("type", f"{request.type} does not apply to a {request.target_type}")
    decide(target, request)
