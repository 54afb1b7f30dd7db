"""Which feed items the viewer may see."""

from datetime import datetime, time, timedelta, timezone
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, Select, bindparam, case, select, true

from rollcall.core.database import fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.visibility import IS_SESSION_SHARED, build_is_friend, get_history_start

# A local date begins up to 14 hours before the same UTC date.
EARLIEST_TIME_ZONE = timezone(timedelta(hours=14))
ACTIVITY_ID = bindparam("activity_id", type_=ActivityItem.id.type)

ITEM_COLUMNS = (
    ActivityItem.id,
    ActivityItem.created_at,
    ActivityItem.actor_id,
    ActivityItem.type,
    ActivityItem.session_id,
    ActivityItem.badge_id,
    ActivityItem.review_id,
)
# The item with `activity_id`, if it is the viewer's or a friend's.
REQUESTED_ITEM = (
    select(*ITEM_COLUMNS)
    .where(
        ActivityItem.id == ACTIVITY_ID,
        (ActivityItem.actor_id == VIEWER_ID) | build_is_friend(ActivityItem.actor_id),
    )
    .subquery("item")
)


def select_with_subjects(items: FromClause, *columns: Any) -> Select[*tuple[Any, ...]]:
    """Select `columns` from `items`, which has ITEM_COLUMNS, and their sessions and reviews."""
    return (
        select(*columns)
        .select_from(items)
        .outerjoin(RideSession, RideSession.id == items.c.session_id)
        .outerjoin(Review, Review.id == items.c.review_id)
    )


def build_is_visible(items: FromClause) -> ColumnElement[bool]:
    """For `select_with_subjects`. It takes the parameters of `get_viewer_parameters`."""
    is_in_history = (items.c.actor_id != VIEWER_ID) | (
        RideSession.local_date >= bindparam("history_start")
    )
    return case(
        (items.c.type == build_constant(ActivityType.SESSION), IS_SESSION_SHARED & is_in_history),
        (items.c.type == build_constant(ActivityType.REVIEW), ~Review.hidden),
        else_=true(),
    )


SELECT_ACTOR_ID = select_with_subjects(REQUESTED_ITEM, REQUESTED_ITEM.c.actor_id).where(
    build_is_visible(REQUESTED_ITEM)
)


def get_viewer_parameters(viewer: Viewer) -> dict[str, Any]:
    history_start = get_history_start(viewer)
    return {
        "viewer_id": viewer.id,
        "history_start": history_start,
        "history_start_time": datetime.combine(history_start, time.min, EARLIEST_TIME_ZONE),
    }


def get_actor_id(viewer: Viewer, activity_id: UUID) -> UUID:
    """Raises NotFoundError for an item that `viewer` may not see."""
    row = fetch_row(SELECT_ACTOR_ID, {**get_viewer_parameters(viewer), "activity_id": activity_id})
    if row is None:
        raise NotFoundError("activity", activity_id)
    actor_id: UUID = row["actor_id"]
    return actor_id
