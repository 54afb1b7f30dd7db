"""What another rider is to the viewer."""

from uuid import UUID

from sqlalchemy import bindparam, case, select

from rollcall.core.database import fetch_row
from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.friends.schemas import Relationship
from rollcall.models.accounts import User
from rollcall.models.friends import Friendship, FriendshipStatus
from rollcall.visibility import IS_ACTIVE_RIDER, build_is_blocked, build_is_friend

IS_VISIBLE_RIDER = IS_ACTIVE_RIDER & ~build_is_blocked(User.id)

# A decline is silent: its sender still sees the request as sent.
HAS_VIEWER_REQUESTED = User.id.in_(
    select(Friendship.to_user_id).where(
        Friendship.from_user_id == VIEWER_ID,
        Friendship.status != build_constant(FriendshipStatus.ACCEPTED),
    )
)
HAS_REQUESTED_VIEWER = User.id.in_(
    select(Friendship.from_user_id).where(
        Friendship.to_user_id == VIEWER_ID,
        Friendship.status == build_constant(FriendshipStatus.PENDING),
    )
)
RELATIONSHIP = case(
    (User.id == VIEWER_ID, build_constant(Relationship.SELF)),
    (build_is_friend(User.id), build_constant(Relationship.FRIEND)),
    (HAS_VIEWER_REQUESTED, build_constant(Relationship.REQUEST_SENT)),
    (HAS_REQUESTED_VIEWER, build_constant(Relationship.REQUEST_RECEIVED)),
    else_=build_constant(Relationship.NONE),
).label("relationship")

SELECT_RELATIONSHIP = select(RELATIONSHIP).where(User.id == bindparam("rider_id"), IS_VISIBLE_RIDER)


def find_relationship(viewer: Viewer, rider_id: UUID) -> Relationship | None:
    """None when the rider is blocked, suspended or has no profile."""
    row = fetch_row(SELECT_RELATIONSHIP, {"viewer_id": viewer.id, "rider_id": rider_id})
    return Relationship(row["relationship"]) if row else None
