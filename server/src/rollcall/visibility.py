"""Who may see what, as SQL expressions. Statements that use them take `viewer_id`."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, exists, select, union_all
from sqlalchemy.orm import aliased

from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.friends import Block, Friendship, FriendshipStatus
from rollcall.models.sessions import IS_COMPLETED, RideSession

FREE_HISTORY_DAYS = 30

IS_ACTIVE_RIDER = User.handle.is_not(None) & User.suspended_at.is_(None)


def get_history_start(viewer: Viewer) -> date:
    """The earliest `local_date` of the viewer's own sessions that may be listed."""
    return date.min if viewer.is_pro else viewer.today - timedelta(days=FREE_HISTORY_DAYS - 1)


def require_in_history(viewer: Viewer, local_date: date) -> None:
    if local_date < get_history_start(viewer):
        viewer.require_pro()


def build_is_suspended(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Reads only the small index of suspended users."""
    suspended = aliased(User, name="suspended")
    return exists().where(suspended.id == user_id, suspended.suspended_at.is_not(None))


def select_friend_ids(user_id: SQLColumnExpression[UUID] = VIEWER_ID) -> Select[UUID]:
    """The friends who are not suspended. A block ends a friendship, so none is blocked."""
    return select(Friendship.from_user_id).where(
        Friendship.to_user_id == user_id,
        Friendship.status == build_constant(FriendshipStatus.ACCEPTED),
        ~build_is_suspended(Friendship.from_user_id),
    )


def build_is_friend(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return user_id.in_(select_friend_ids())


def build_is_blocked(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """True when the viewer blocked `user_id` or was blocked by it."""
    return user_id.in_(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
            select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
        )
    )


IS_SESSION_SHARED = IS_COMPLETED & ~RideSession.is_private
IS_FRIENDS_SESSION = IS_SESSION_SHARED & build_is_friend(RideSession.user_id)
