"""The rows that moderators act on."""

from typing import cast
from uuid import UUID

from sqlalchemy import select

from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.moderation import ActionTargetType, ActionType
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.moderation.schemas import ActionRequest

Content = Review | Photo | ConditionReport
Target = Content | Park | SuggestedEdit | User

TARGET_MODELS: dict[ActionTargetType, type[Target]] = {
    ActionTargetType.PARK: Park,
    ActionTargetType.EDIT: SuggestedEdit,
    ActionTargetType.REVIEW: Review,
    ActionTargetType.PHOTO: Photo,
    ActionTargetType.CONDITION: ConditionReport,
    ActionTargetType.USER: User,
}


def lock_target(request: ActionRequest) -> Target:
    """Lock in the order of riders' writes: users, then parks by id, then the target itself."""
    is_merge = request.type is ActionType.MERGE
    if is_merge:
        _lock_visitors(request.target_id)
    park_ids = {get_park_id(_load_target(request, is_locked=False)), request.into_park_id} - {None}
    db.scalars(
        select(Park)
        .where(Park.id.in_(park_ids))
        .order_by(Park.id)
        # A merge takes FOR UPDATE, which also excludes the shared lock of check-ins and uploads.
        .with_for_update(key_share=not is_merge)
        .execution_options(populate_existing=True)
    ).all()
    return _load_target(request, is_locked=True)


def get_park_id(target: Target) -> UUID | None:
    if isinstance(target, User):
        return None
    return target.id if isinstance(target, Park) else target.park_id


def get_rider_id(target: Target) -> UUID | None:
    """The user that `target` is or belongs to. A park belongs to nobody."""
    match target:
        case Park():
            return None
        case User():
            return target.id
        case Photo():
            return target.owner_id
        case _:
            return target.user_id


def _lock_visitors(park_id: UUID) -> None:
    visitor_ids = select(RideSession.user_id).where(RideSession.park_id == park_id)
    visitors = select(User.id).where(User.id.in_(visitor_ids)).order_by(User.id)
    db.execute(visitors.with_for_update(key_share=True))


def _load_target(request: ActionRequest, *, is_locked: bool) -> Target:
    target = db.get(
        TARGET_MODELS[request.target_type],
        request.target_id,
        with_for_update={"key_share": True} if is_locked else None,
        populate_existing=True,
    )
    if target is None:
        raise NotFoundError(request.target_type, request.target_id)
    return cast(Target, target)
