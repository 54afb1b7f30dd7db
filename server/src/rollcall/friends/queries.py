"""Reads of other riders, as the viewer may see them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, func, select

from rollcall.badges.service import get_showcase
from rollcall.core.database import db, fetch_row, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import ROW_COUNT, CursorCodec, PageQuery
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.friends.schemas import (
    FriendRequestQuery,
    ParkFriends,
    PublicProfile,
    Relationship,
    RequestDirection,
    RiderPage,
    RiderSearchQuery,
)
from rollcall.models.accounts import User
from rollcall.models.badges import UserBadge
from rollcall.models.entitlements import build_is_pro
from rollcall.models.friends import Block, Friendship, FriendshipStatus
from rollcall.models.sessions import RideSession
from rollcall.progress.status import STREAK_STATUS_COLUMNS, get_streak_status
from rollcall.visibility import IS_FRIENDS_SESSION, build_is_blocked, build_is_friend

CURSOR_CODEC = CursorCodec(str)
MAX_PARK_FRIEND_COUNT = 20

IS_ACTIVE_RIDER = User.handle.is_not(None) & User.suspended_at.is_(None)
IS_VISIBLE_RIDER = IS_ACTIVE_RIDER & ~build_is_blocked(User.id)

# A decline is silent: its sender still sees the request as sent.
HAS_VIEWER_REQUESTED = User.id.in_(
    select(Friendship.to_user_id).where(
        Friendship.from_user_id == VIEWER_ID, Friendship.status != FriendshipStatus.ACCEPTED
    )
)
HAS_REQUESTED_VIEWER = User.id.in_(
    select(Friendship.from_user_id).where(
        Friendship.to_user_id == VIEWER_ID, Friendship.status == FriendshipStatus.PENDING
    )
)
RELATIONSHIP = case(
    (User.id == VIEWER_ID, Relationship.SELF.value),
    (build_is_friend(User.id), Relationship.FRIEND.value),
    (HAS_VIEWER_REQUESTED, Relationship.REQUEST_SENT.value),
    (HAS_REQUESTED_VIEWER, Relationship.REQUEST_RECEIVED.value),
    else_=Relationship.NONE.value,
).label("relationship")

SUMMARY_COLUMNS = (User.id, User.handle, User.discipline, build_is_pro(User.id).label("is_pro"))
SELECT_RIDERS: Select[*tuple[Any, ...]] = select(
    *SUMMARY_COLUMNS, *STREAK_STATUS_COLUMNS, User.total_sessions, User.parks_visited, RELATIONSHIP
)
SELECT_RELATIONSHIP = select(RELATIONSHIP).where(User.id == bindparam("rider_id"), IS_VISIBLE_RIDER)
SELECT_PROFILE = SELECT_RIDERS.add_columns(
    User.longest_streak,
    User.pinned_badge_ids,
    select(func.count()).where(UserBadge.user_id == User.id).label("badge_count"),
).where(User.folded_handle == bindparam("folded_handle"), IS_VISIBLE_RIDER)


def _select_page(
    condition: ColumnElement[bool], *, is_counted: bool = True
) -> Select[*tuple[Any, ...]]:
    statement = (
        SELECT_RIDERS.where(condition, User.folded_handle > bindparam("after_handle"))
        .order_by(User.folded_handle)
        .limit(ROW_COUNT)
    )
    total_count = select(func.count()).select_from(User).where(condition).correlate(None)
    return statement.add_columns(total_count.label("total_count")) if is_counted else statement


SELECT_FRIENDS = _select_page(IS_ACTIVE_RIDER & build_is_friend(User.id))
SELECT_REQUESTS = {
    RequestDirection.RECEIVED: _select_page(IS_ACTIVE_RIDER & HAS_REQUESTED_VIEWER),
    RequestDirection.SENT: _select_page(IS_ACTIVE_RIDER & HAS_VIEWER_REQUESTED),
}
SELECT_BLOCKED_RIDERS = _select_page(
    User.id.in_(select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID))
)
SELECT_SEARCH_RESULTS = _select_page(
    IS_VISIBLE_RIDER
    & (User.id != VIEWER_ID)
    & (User.folded_handle >= bindparam("prefix"))
    & (User.folded_handle < bindparam("prefix_end")),
    is_counted=False,
)

_visits = (
    select(RideSession.user_id, func.max(RideSession.started_at).label("last_visit"))
    .where(RideSession.park_id == bindparam("park_id"), IS_FRIENDS_SESSION)
    .group_by(RideSession.user_id)
    .subquery()
)
SELECT_PARK_FRIENDS = (
    select(*SUMMARY_COLUMNS, func.count().over().label("total_count"))
    .join(_visits, _visits.c.user_id == User.id)
    .where(IS_ACTIVE_RIDER)
    .order_by(_visits.c.last_visit.desc(), User.id)
    .limit(MAX_PARK_FRIEND_COUNT)
)


def find_relationship(viewer: Viewer, rider_id: UUID) -> Relationship | None:
    """None when the rider is blocked, suspended or has no profile."""
    value = db.scalar(SELECT_RELATIONSHIP, {"viewer_id": viewer.id, "rider_id": rider_id})
    return Relationship(value) if value else None


def get_public_profile(viewer: Viewer, handle: str) -> PublicProfile:
    row = fetch_row(SELECT_PROFILE, {"viewer_id": viewer.id, "folded_handle": handle.lower()})
    if row is None:
        raise NotFoundError("rider", handle)
    return PublicProfile(
        **row,
        current_streak=get_streak_status(row).current_streak,
        showcase=get_showcase(row["id"], row["pinned_badge_ids"], row["is_pro"]),
    )


def search_riders(viewer: Viewer, query: RiderSearchQuery) -> RiderPage:
    prefix = query.query.removeprefix("@").lower()
    # "~" sorts after every character that a handle may hold.
    page = _fetch_page(SELECT_SEARCH_RESULTS, viewer, query, prefix=prefix, prefix_end=f"{prefix}~")
    page.total_count = None
    return page


def list_friends(viewer: Viewer, query: PageQuery) -> RiderPage:
    return _fetch_page(SELECT_FRIENDS, viewer, query)


def list_requests(viewer: Viewer, query: FriendRequestQuery) -> RiderPage:
    return _fetch_page(SELECT_REQUESTS[query.direction], viewer, query)


def list_blocked_riders(viewer: Viewer, query: PageQuery) -> RiderPage:
    """A block hides both riders from each other, so their counts read as 0."""
    page = _fetch_page(SELECT_BLOCKED_RIDERS, viewer, query)
    for rider in page.items:
        rider.current_streak = rider.total_sessions = rider.parks_visited = 0
    return page


def list_park_friends(viewer: Viewer, park_id: UUID) -> ParkFriends:
    rows = fetch_rows(SELECT_PARK_FRIENDS, {"viewer_id": viewer.id, "park_id": park_id})
    return ParkFriends(items=rows, total_count=rows[0]["total_count"] if rows else 0)


def _fetch_page(
    statement: Select[*tuple[Any, ...]], viewer: Viewer, query: PageQuery, **parameters: str
) -> RiderPage:
    after_handle = CURSOR_CODEC.decode(query.cursor) if query.cursor else ""
    rows = fetch_rows(
        statement,
        {
            "viewer_id": viewer.id,
            "after_handle": after_handle,
            "row_count": query.limit + 1,
            **parameters,
        },
    )
    items, next_cursor = CURSOR_CODEC.split_page(
        rows, query.limit, lambda row: row["handle"].lower()
    )
    return RiderPage(
        items=[{**row, "current_streak": get_streak_status(row).current_streak} for row in items],
        next_cursor=next_cursor,
        total_count=rows[0].get("total_count") if rows else 0,
    )
