"""The feed: the newest activity of the viewer and their friends."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    FromClause,
    Integer,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    cast,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.core.database import fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import ROW_COUNT, PageQuery
from rollcall.core.sql import build_array, build_constant, build_json_object
from rollcall.core.time_paging import encode_cursor, fetch_page, select_page
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.feed.access import (
    ITEM_COLUMNS,
    REQUESTED_ITEM,
    build_is_visible,
    get_viewer_parameters,
    select_with_subjects,
)
from rollcall.feed.schemas import FeedItem, FeedPage
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem, ActivityType, Cheer
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.parks.visits import build_is_visited
from rollcall.photos.queries import select_session_photo_ids
from rollcall.visibility import build_is_suspended, select_friend_ids

MAX_CHEERER_HANDLES = 3

_duration_seconds = cast(
    func.date_part(build_constant("epoch"), RideSession.ended_at - RideSession.started_at), Integer
)

FEED_PARK = build_json_object(
    id=Park.id,
    name=Park.name,
    lat=Park.lat,
    lng=Park.lng,
    features=Park.features,
    cover_photo_id=Park.cover_photo_id,
    is_new_to_viewer=~build_is_visited(Park.id),
)
FEED_SESSION = build_json_object(
    id=RideSession.id,
    duration_seconds=case((~RideSession.is_auto_closed, _duration_seconds)),
    trick_tags=RideSession.trick_tags,
    photo_ids=build_array(select_session_photo_ids(RideSession.id).where(~Photo.hidden)),
)
FEED_REVIEW = build_json_object(id=Review.id, stars=Review.stars, text=Review.text)


def _select_feed_items(items: FromClause) -> Select[*tuple[Any, ...]]:
    """The fields of a FeedItem, and `is_visible`, for `items`, which has ITEM_COLUMNS."""
    cheerer = aliased(User, name="cheerer")
    cheerer_handles = (
        select(cheerer.handle)
        .join(Cheer, Cheer.user_id == cheerer.id)
        .where(Cheer.activity_id == items.c.id, cheerer.suspended_at.is_(None))
        .order_by(Cheer.created_at.desc())
        .limit(build_constant(MAX_CHEERER_HANDLES))
    )
    cheers = (
        select(
            func.count().label("cheer_count"),
            func.bool_or(Cheer.user_id == VIEWER_ID).is_(True).label("is_cheered_by_viewer"),
        )
        .where(Cheer.activity_id == items.c.id, ~build_is_suspended(Cheer.user_id))
        .lateral("totals")
    )
    return (
        select_with_subjects(
            items,
            items.c.id,
            items.c.type,
            items.c.created_at,
            items.c.badge_id,
            build_is_visible(items).label("is_visible"),
            RIDER_SUMMARY.label("actor"),
            case((Park.id.is_not(None), FEED_PARK)).label("park"),
            case((RideSession.id.is_not(None), FEED_SESSION)).label("session"),
            case((Review.id.is_not(None), FEED_REVIEW)).label("review"),
            cheers,
            case((items.c.actor_id == VIEWER_ID, build_array(cheerer_handles))).label("cheerers"),
        )
        .join(User, User.id == items.c.actor_id)
        .outerjoin(Park, Park.id == func.coalesce(RideSession.park_id, Review.park_id))
        .join(cheers, true())
    )


def _select_actor_page(actor_id: SQLColumnExpression[UUID]) -> Select[*tuple[Any, ...]]:
    """Reads the index only. It skips the viewer's sessions from well before their history."""
    items = select(*ITEM_COLUMNS).where(
        ActivityItem.actor_id == actor_id,
        (ActivityItem.actor_id != VIEWER_ID)
        | (ActivityItem.type != build_constant(ActivityType.SESSION))
        | (ActivityItem.created_at >= bindparam("history_start_time")),
    )
    return select_page(items, "newest_first")


def _select_feed_page() -> Select[*tuple[Any, ...]]:
    """The N newest items all belong to the N actors whose own newest items are the newest.

    So the cost is one index probe a friend, however many items the friends have.
    """
    actors = union_all(select(VIEWER_ID.label("id")), select_friend_ids()).subquery("actor")
    newest = (
        _select_actor_page(actors.c.id)
        .with_only_columns(ActivityItem.created_at, ActivityItem.id)
        .limit(build_constant(1))
        .lateral("newest")
    )
    leaders = (
        select(actors.c.id)
        .join_from(actors, newest, true())
        .order_by(newest.c.created_at.desc(), newest.c.id.desc())
        .limit(ROW_COUNT)
        .subquery("leader")
    )
    candidates = _select_actor_page(leaders.c.id).lateral("candidate")
    items = (
        select(candidates)
        .join_from(leaders, candidates, true())
        .order_by(candidates.c.created_at.desc(), candidates.c.id.desc())
        .limit(ROW_COUNT)
        .subquery("item")
    )
    return _select_feed_items(items).order_by(items.c.created_at.desc(), items.c.id.desc())


SELECT_PAGE = _select_feed_page()
SELECT_ITEM = _select_feed_items(REQUESTED_ITEM)


def list_feed(viewer: Viewer, query: PageQuery) -> FeedPage:
    """Hidden and private items are dropped after paging, so a page may be short of `limit`."""
    while True:
        rows, next_cursor = fetch_page(SELECT_PAGE, query, **get_viewer_parameters(viewer))
        items = [_complete_item(row) for row in rows if row["is_visible"]]
        if next_cursor is None:
            return FeedPage(items=items, next_cursor=None)
        if items:
            # `next_cursor` may hold the time of a private session, and a client can decode it.
            return FeedPage(items=items, next_cursor=encode_cursor(items[-1]))
        query = PageQuery(cursor=next_cursor, limit=query.limit)


def get_feed_item(viewer: Viewer, activity_id: UUID) -> FeedItem:
    row = fetch_row(SELECT_ITEM, {**get_viewer_parameters(viewer), "activity_id": activity_id})
    if row is None or not row["is_visible"]:
        raise NotFoundError("activity", activity_id)
    return FeedItem.model_validate(_complete_item(row))


def _complete_item(row: dict[str, Any]) -> dict[str, Any]:
    badge = BADGES_BY_ID.get(row["badge_id"])
    return row | {"badge": badge, "cheerer_handles": row["cheerers"] or []}
