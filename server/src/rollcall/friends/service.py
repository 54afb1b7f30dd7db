"""Friend requests, friendships and blocks. Each change can be retried."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from rollcall.core.database import db
from rollcall.core.errors import ApiError, NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.friends.relationships import find_relationship
from rollcall.friends.schemas import Relationship
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem, Cheer
from rollcall.models.friends import Block, Friendship, FriendshipStatus
from rollcall.realtime.events import emit_to_user
from rollcall.realtime.schemas import FriendRequestEvent


def send_request(viewer: Viewer, rider_id: UUID) -> Relationship:
    """Two crossed requests make a friendship."""
    relationship = _lock_relationship(viewer, rider_id)
    if relationship in (Relationship.FRIEND, Relationship.REQUEST_SENT):
        return relationship
    # A request that the viewer declined still looks pending to its sender, so it counts too.
    if _find_request(rider_id, viewer.id):
        return _start_friendship(viewer, rider_id)
    db.add(Friendship(from_user_id=viewer.id, to_user_id=rider_id, status=FriendshipStatus.PENDING))
    emit_to_user(rider_id, FriendRequestEvent(handle=viewer.handle, is_accepted=False))
    return Relationship.REQUEST_SENT


def cancel_request(viewer: Viewer, rider_id: UUID) -> Relationship:
    relationship = _lock_relationship(viewer, rider_id)
    if relationship is not Relationship.REQUEST_SENT:
        return relationship
    db.execute(delete(Friendship).where(_build_is_direction(viewer.id, rider_id)))
    return Relationship.NONE


def accept_request(viewer: Viewer, rider_id: UUID) -> Relationship:
    relationship = _lock_relationship(viewer, rider_id)
    if relationship is Relationship.FRIEND:
        return relationship
    if relationship is not Relationship.REQUEST_RECEIVED:
        raise ApiError(409, "request_withdrawn", f"Rider {rider_id} has no pending request")
    return _start_friendship(viewer, rider_id)


def decline_request(viewer: Viewer, rider_id: UUID) -> Relationship:
    relationship = _lock_relationship(viewer, rider_id)
    request = _find_request(rider_id, viewer.id)
    if request is None:
        return relationship
    request.status = FriendshipStatus.DECLINED
    return Relationship.NONE


def remove_friend(viewer: Viewer, rider_id: UUID) -> Relationship:
    relationship = _lock_relationship(viewer, rider_id)
    if relationship is not Relationship.FRIEND:
        return relationship
    _delete_friendship(viewer.id, rider_id)
    return Relationship.NONE


def block_rider(viewer: Viewer, rider_id: UUID) -> None:
    """Also ends the riders' friendship and requests, and removes their cheers for each other."""
    _lock_pair(viewer.id, rider_id)
    db.execute(
        insert(Block).values(blocker_id=viewer.id, blocked_id=rider_id).on_conflict_do_nothing()
    )
    _delete_friendship(viewer.id, rider_id)
    for cheerer_id, actor_id in ((viewer.id, rider_id), (rider_id, viewer.id)):
        db.execute(
            delete(Cheer).where(
                Cheer.user_id == cheerer_id,
                Cheer.activity_id == ActivityItem.id,
                ActivityItem.actor_id == actor_id,
            )
        )


def unblock_rider(viewer: Viewer, rider_id: UUID) -> None:
    db.execute(delete(Block).where(Block.blocker_id == viewer.id, Block.blocked_id == rider_id))


def _lock_pair(viewer_id: UUID, rider_id: UUID) -> None:
    """Lock both users in id order, so that two riders acting at once cannot deadlock."""
    if rider_id == viewer_id:
        raise ApiError(422, "own_account", "The rider id is the viewer's own")
    locked_ids = db.scalars(
        select(User.id)
        .where(User.id.in_([viewer_id, rider_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if rider_id not in locked_ids:
        raise NotFoundError("rider", rider_id)


def _lock_relationship(viewer: Viewer, rider_id: UUID) -> Relationship:
    _lock_pair(viewer.id, rider_id)
    relationship = find_relationship(viewer, rider_id)
    if relationship is None:
        raise NotFoundError("rider", rider_id)
    return relationship


def _build_is_direction(from_user_id: UUID, to_user_id: UUID) -> ColumnElement[bool]:
    return (Friendship.from_user_id == from_user_id) & (Friendship.to_user_id == to_user_id)


def _find_request(from_user_id: UUID, to_user_id: UUID) -> Friendship | None:
    return db.scalar(
        select(Friendship).where(
            _build_is_direction(from_user_id, to_user_id),
            Friendship.status != FriendshipStatus.ACCEPTED,
        )
    )


def _delete_friendship(user_id: UUID, other_user_id: UUID) -> None:
    db.execute(
        delete(Friendship).where(
            _build_is_direction(user_id, other_user_id)
            | _build_is_direction(other_user_id, user_id)
        )
    )


def _start_friendship(viewer: Viewer, rider_id: UUID) -> Relationship:
    _delete_friendship(viewer.id, rider_id)
    db.add_all(
        Friendship(from_user_id=from_id, to_user_id=to_id, status=FriendshipStatus.ACCEPTED)
        for from_id, to_id in ((viewer.id, rider_id), (rider_id, viewer.id))
    )
    emit_to_user(rider_id, FriendRequestEvent(handle=viewer.handle, is_accepted=True))
    return Relationship.FRIEND
