"""Reads of other riders, as the viewer may see them."""

from typing import Any

from sqlalchemy import ColumnElement, Select, bindparam, func, select

from rollcall.badges.service import build_showcase
from rollcall.core.database import fetch_row, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import ROW_COUNT, CursorCodec, PageQuery
from rollcall.core.sql import build_array, build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.friends.relationships import (
    HAS_REQUESTED_VIEWER,
    HAS_VIEWER_REQUESTED,
    IS_VISIBLE_RIDER,
    RELATIONSHIP,
)
from rollcall.friends.schemas import (
    FriendRequestQuery,
    PublicProfile,
    Relationship,
    RequestDirection,
    RiderPage,
    RiderSearchQuery,
)
from rollcall.models.accounts import User
from rollcall.models.badges import UserBadge
from rollcall.models.entitlements import build_is_pro
from rollcall.models.friends import Block
from rollcall.progress.status import STREAK_STATUS_COLUMNS, get_streak_status
from rollcall.visibility import IS_ACTIVE_RIDER, build_is_friend

CURSOR_CODEC = CursorCodec(str)

RIDER_COLUMNS = (
    User.id,
    User.handle,
    User.discipline,
    build_is_pro(User.id).label("is_pro"),
    User.total_sessions,
    User.parks_visited,
    *STREAK_STATUS_COLUMNS,
)
SELECT_PROFILE = select(
    *RIDER_COLUMNS,
    RELATIONSHIP,
    User.longest_streak,
    User.pinned_badge_ids,
    build_array(select(UserBadge.badge_id).where(UserBadge.user_id == User.id)).label("badge_ids"),
).where(User.folded_handle == bindparam("folded_handle"), IS_VISIBLE_RIDER)


def _select_list(
    condition: ColumnElement[bool], relationship: Relationship
) -> Select[*tuple[Any, ...]]:
    """A page of the riders who meet `condition`, which implies `relationship`."""
    riders = select(User.id, User.folded_handle).where(condition).cte()
    page = (
        select(riders.c.id)
        .where(riders.c.folded_handle > bindparam("after_handle"))
        .order_by(riders.c.folded_handle)
        .limit(ROW_COUNT)
    )
    return (
        select(
            *RIDER_COLUMNS,
            build_constant(relationship).label("relationship"),
            select(func.count()).select_from(riders).label("total_count"),
        )
        .where(User.id.in_(page))
        .order_by(User.folded_handle)
    )


SELECT_FRIENDS = _select_list(build_is_friend(User.id), Relationship.FRIEND)
SELECT_REQUESTS = {
    RequestDirection.RECEIVED: _select_list(
        IS_ACTIVE_RIDER & HAS_REQUESTED_VIEWER, Relationship.REQUEST_RECEIVED
    ),
    RequestDirection.SENT: _select_list(
        IS_ACTIVE_RIDER & HAS_VIEWER_REQUESTED, Relationship.REQUEST_SENT
    ),
}
SELECT_BLOCKED_RIDERS = _select_list(
    User.id.in_(select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID)), Relationship.NONE
)
SELECT_SEARCH_RESULTS = (
    select(*RIDER_COLUMNS, RELATIONSHIP)
    .where(
        IS_VISIBLE_RIDER,
        User.id != VIEWER_ID,
        User.folded_handle >= bindparam("prefix"),
        User.folded_handle < bindparam("prefix_end"),
        User.folded_handle > bindparam("after_handle"),
    )
    .order_by(User.folded_handle)
    .limit(ROW_COUNT)
)


def get_public_profile(viewer: Viewer, handle: str) -> PublicProfile:
    row = fetch_row(SELECT_PROFILE, {"viewer_id": viewer.id, "folded_handle": handle.lower()})
    if row is None:
        raise NotFoundError("rider", handle)
    return PublicProfile(
        **row,
        current_streak=get_streak_status(row).current_streak,
        badge_count=len(row["badge_ids"]),
        showcase=build_showcase(row["badge_ids"], row["pinned_badge_ids"], row["is_pro"]),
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
