from datetime import datetime
from uuid import UUID

from rollcall.accounts.riders import RiderSummary
from rollcall.badges.schemas import BadgeDef
from rollcall.core.pagination import Page
from rollcall.core.schemas import ResponseModel
from rollcall.models.activity import ActivityType
from rollcall.models.parks import Feature


class FeedPark(ResponseModel):
    id: UUID
    name: str
    lat: float
    lng: float
    features: list[Feature]
    cover_photo_id: UUID | None
    is_new_to_viewer: bool


class FeedSession(ResponseModel):
    id: UUID
    # Null for an auto-closed session.
    duration_seconds: int | None
    trick_tags: list[str]
    photo_ids: list[UUID]


class FeedReview(ResponseModel):
    id: UUID
    stars: int
    text: str


class FeedItem(ResponseModel):
    """`session`, `badge` or `review` is set, as `type` says. A badge has no `park`."""

    id: UUID
    type: ActivityType
    created_at: datetime
    actor: RiderSummary
    park: FeedPark | None
    session: FeedSession | None
    badge: BadgeDef | None
    review: FeedReview | None
    cheer_count: int
    is_cheered_by_viewer: bool
    # The latest three, on the viewer's own items only.
    cheerer_handles: list[str]


class FeedPage(Page[FeedItem]):
    pass


class CheerState(ResponseModel):
    cheer_count: int
    is_cheered_by_viewer: bool


class CheererPage(Page[RiderSummary]):
    pass
