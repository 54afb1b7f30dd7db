"""Riders' reports of parks, content and profiles."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rollcall.contributions.parks import lock_public_park
from rollcall.core.database import db
from rollcall.core.errors import InvalidFieldError, NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.flags.schemas import FlagRequest
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.moderation import IS_FLAG_OPEN, Flag, FlagReason, FlagTargetType
from rollcall.models.reviews import Review
from rollcall.photos.queries import get_visible_storage_key
from rollcall.visibility import IS_ACTIVE_RIDER

PARK_ONLY_REASONS = (FlagReason.CLOSED, FlagReason.DUPLICATE, FlagReason.WRONG_DETAILS)

VISIBLE_TARGET_IDS = {
    FlagTargetType.REVIEW: (Review.id, ~Review.hidden),
    FlagTargetType.CONDITION: (ConditionReport.id, ~ConditionReport.hidden),
    FlagTargetType.USER: (User.id, IS_ACTIVE_RIDER),
}


def create_flag(request: FlagRequest, viewer: Viewer) -> None:
    """A rider has one open flag a target; a second report replaces its reason and note."""
    if request.reason in PARK_ONLY_REASONS and request.target_type is not FlagTargetType.PARK:
        raise InvalidFieldError("reason", f"{request.reason} applies only to a park")
    target_id = _resolve_target_id(request.target_type, request.target_id, viewer)
    details = {"reason": request.reason, "note": request.note}
    db.execute(
        insert(Flag)
        .values(
            target_type=request.target_type,
            reporter_id=viewer.id,
            **{f"{request.target_type}_id": target_id},
            **details,
        )
        .on_conflict_do_update(
            index_elements=[Flag.target_id, Flag.reporter_id],
            index_where=IS_FLAG_OPEN,
            set_=details,
        )
    )


def _resolve_target_id(target_type: FlagTargetType, target_id: UUID, viewer: Viewer) -> UUID:
    """Raises NotFoundError for a target that `viewer` may not see."""
    if target_type is FlagTargetType.PARK:
        return lock_public_park(target_id, viewer).id
    if target_type is FlagTargetType.PHOTO:
        get_visible_storage_key(viewer, target_id)
        return target_id
    id_column, is_visible = VISIBLE_TARGET_IDS[target_type]
    statement = select(id_column).where(id_column == target_id, is_visible)
    # The lock keeps the target from being deleted before the flag is inserted.
    if db.scalar(statement.with_for_update(read=True, key_share=True)) is None:
        raise NotFoundError(target_type, target_id)
    return target_id
