from uuid import UUID

from rollcall.contributions.schemas import ModerationNote
from rollcall.core.schemas import RequestModel
from rollcall.models.moderation import FlagReason, FlagTargetType


class FlagRequest(RequestModel):
    target_type: FlagTargetType
    target_id: UUID
    reason: FlagReason
    note: ModerationNote = None
