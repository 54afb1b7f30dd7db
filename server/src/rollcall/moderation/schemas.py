from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from rollcall.accounts.riders import RiderSummary
from rollcall.contributions.schemas import ModerationNote, ParkReference
from rollcall.core.pagination import Page
from rollcall.core.schemas import RequestModel, ResponseModel
from rollcall.models.moderation import ActionTargetType, ActionType, FlagReason, FlagTargetType


class ActionRequest(RequestModel):
    type: ActionType
    target_type: ActionTargetType
    target_id: UUID
    reason: ModerationNote = Field(default=None, description="The rider sees it. Needed to reject.")
    into_park_id: UUID | None = Field(default=None, description="The park that survives a merge.")
    flag_id: UUID | None = Field(
        default=None,
        description="An open flag that the action answers. Once it is resolved, the action fails.",
    )

    @model_validator(mode="after")
    def require_arguments(self) -> Self:
        if self.type is ActionType.REJECT and self.reason is None:
            raise ValueError("reason is required to reject")
        if self.type is ActionType.MERGE and self.into_park_id is None:
            raise ValueError("intoParkId is required to merge")
        return self


class QueueCounts(ResponseModel):
    parks: int
    edits: int
    flags: int


class PendingPark(ResponseModel):
    id: UUID
    park: ParkReference
    submitter: RiderSummary | None = Field(description="Null when the account was deleted.")
    created_at: datetime


class PendingParkPage(Page[PendingPark]):
    pass


class TargetContent(ResponseModel):
    """A target in its context. A profile has no park, and a park has no author."""

    park: ParkReference | None = Field(description="Set when the target is a park.")
    park_name: str | None
    author: RiderSummary | None
    text: str | None
    stars: int | None
    is_restricted: bool = Field(description="The target is hidden, closed or suspended.")


class FlagDetails(ResponseModel):
    id: UUID
    reason: FlagReason
    note: str | None
    reporter_handle: str


class FlaggedTarget(ResponseModel):
    id: UUID
    type: FlagTargetType
    content: TargetContent
    flag_count: int
    flags: list[FlagDetails] = Field(description="The first few of the open flags.")
    created_at: datetime = Field(description="The time of the first open flag.")


class FlaggedTargetPage(Page[FlaggedTarget]):
    pass


class ActionRecord(ResponseModel):
    id: UUID
    type: ActionType
    target_type: ActionTargetType
    target_id: UUID
    content: TargetContent | None = Field(description="Null when the target was deleted.")
    moderator_handle: str | None = Field(description="Null when the account was deleted.")
    reason: str | None
    undo_type: ActionType | None = Field(description="The action that reverses this one, if any.")
    created_at: datetime


class ActionRecordPage(Page[ActionRecord]):
    pass
