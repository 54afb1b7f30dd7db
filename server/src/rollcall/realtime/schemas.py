from uuid import UUID

from pydantic import Field

from rollcall.core.schemas import ResponseModel


class ActivityEvent(ResponseModel):
    activity_id: UUID
    actor_id: UUID


class CheerEvent(ResponseModel):
    activity_id: UUID
    cheer_count: int
    handle: str


class FriendRequestEvent(ResponseModel):
    """`handle` sent the recipient a request or, with `isAccepted`, accepted the recipient's."""

    handle: str
    is_accepted: bool


class RealtimeEvents(ResponseModel):
    """The payload of each Socket.IO event, by event name."""

    activity: ActivityEvent = Field(alias="activity:new")
    cheer: CheerEvent = Field(alias="cheer:new")
    friend_request: FriendRequestEvent = Field(alias="friend:request")
