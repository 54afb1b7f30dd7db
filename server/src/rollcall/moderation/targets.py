"""The rows that moderators act on."""

from uuid import UUID

from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.moderation import ActionTargetType
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review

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
