from enum import StrEnum

from pydantic import Field

from rollcall.accounts.riders import RiderSummary
from rollcall.badges.schemas import BadgeDef
from rollcall.core.pagination import Page, PageQuery
from rollcall.core.schemas import ResponseModel


class Relationship(StrEnum):
    """What another rider is to the viewer."""

    SELF = "self"
    NONE = "none"
    FRIEND = "friend"
    REQUEST_SENT = "request_sent"
    REQUEST_RECEIVED = "request_received"


class RequestDirection(StrEnum):
    RECEIVED = "received"
    SENT = "sent"


class RiderSearchQuery(PageQuery):
    # The start of a handle, with or without a leading "@".
    query: str = Field(min_length=1, max_length=64)


class FriendRequestQuery(PageQuery):
    direction: RequestDirection = RequestDirection.RECEIVED


class RelationshipResult(ResponseModel):
    relationship: Relationship


class RiderListItem(RiderSummary):
    relationship: Relationship
    current_streak: int
    total_sessions: int
    parks_visited: int


class RiderPage(Page[RiderListItem]):
    # The length of the whole list; null for a search.
    total_count: int | None


class PublicProfile(RiderListItem):
    longest_streak: int
    badge_count: int
    # The pinned badges of a free rider, or all badges of a Pro rider.
    showcase: list[BadgeDef]


class ParkFriends(ResponseModel):
    """The most recent visitors first."""

    items: list[RiderSummary]
    total_count: int
