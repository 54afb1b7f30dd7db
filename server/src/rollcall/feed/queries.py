"""The feed: the newest activity of the viewer and their friends."""

from datetime import UTC, datetime, time, timedelta, timezone
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Integer,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    cast,
    exists,
    func,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.orm import aliased

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.core.database import fetch_row, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import ROW_COUNT, CursorCodec, PageQuery
from rollcall.core.sql import build_array, build_constant, build_json_object
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.feed.schemas import FeedItem, FeedPage
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem, ActivityType, Cheer
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.photos.queries import select_session_photo_ids
from rollcall.visibility import (
    IS_SESSION_SHARED,
    build_is_friend,
    get_history_start,
    select_friend_ids,
)

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])
FIRST_PAGE_KEY = (datetime.max.replace(tzinfo=UTC), UUID(int=0))

IS_OWN_ITEM = ActivityItem.actor_id == VIEWER_ID
IS_ITEM_VISIBLE = User.suspended_at.is_(None) & case(
    (
        ActivityItem.type == ActivityType.SESSION,
        IS_SESSION_SHARED & (~IS_OWN_ITEM | (RideSession.local_date >= bindparam("history_start"))),
    ),
    (ActivityItem.type == ActivityType.REVIEW, ~Review.hidden),
    else_=true(),
)

_own_session = aliased(RideSession)
_cheerer = aliased(User)
_is_item_cheer = Cheer.activity_id == ActivityItem.id
_duration_seconds = cast(
    func.date_part("epoch", RideSession.ended_at - RideSession.started_at), Integer
)

_park = build_json_object(
    id=Park.id,
    name=Park.name,
    lat=Park.lat,
    lng=Park.lng,
    features=Park.features,
    cover_photo_id=Park.cover_photo_id,
    is_new_to_viewer=~exists().where(
        _own_session.user_id == VIEWER_ID,
        _own_session.park_id == Park.id,
        _own_session.ended_at.is_not(None),
    ),
)
_session = build_json_object(
    id=RideSession.id,
    duration_seconds=case((~RideSession.is_auto_closed, _duration_seconds)),
    trick_tags=RideSession.trick_tags,
    photo_ids=build_array(select_session_photo_ids(RideSession.id).where(~Photo.hidden)),
)
_review = build_json_object(id=Review.id, stars=Review.stars, text=Review.text)

SELECT_ITEMS = (
    select(
        ActivityItem.id,
        ActivityItem.type,
        ActivityItem.created_at,
        ActivityItem.badge_id,
        IS_ITEM_VISIBLE.label("is_visible"),
        RIDER_SUMMARY.label("actor"),
        case((Park.id.is_not(None), _park)).label("park"),
        case((RideSession.id.is_not(None), _session)).label("session"),
        case((Review.id.is_not(None), _review)).label("review"),
        select(func.count()).where(_is_item_cheer).label("cheer_count"),
        exists().where(_is_item_cheer, Cheer.user_id == VIEWER_ID).label("is_cheered_by_viewer"),
        build_array(
            select(_cheerer.handle)
            .join(Cheer, Cheer.user_id == _cheerer.id)
            .where(_is_item_cheer, IS_OWN_ITEM, _cheerer.suspended_at.is_(None))
            .order_by(Cheer.created_at.desc())
            .limit(build_constant(3))
        ).label("cheerer_handles"),
    )
    .join_from(ActivityItem, User, User.id == ActivityItem.actor_id)
    .outerjoin(RideSession, RideSession.id == ActivityItem.session_id)
    .outerjoin(Review, Review.id == ActivityItem.review_id)
    .outerjoin(Park, Park.id == func.coalesce(RideSession.park_id, Review.park_id))
)
SELECT_ITEM = SELECT_ITEMS.where(
    ActivityItem.id == bindparam("activity_id"),
    IS_OWN_ITEM | build_is_friend(ActivityItem.actor_id),
)


def _select_keys_before_cursor(actor_id: SQLColumnExpression[UUID]) -> Select[datetime, UUID]:
    """Reads the index only. It skips the viewer's sessions from well before their history."""
    item = aliased(ActivityItem)
    return (
        select(item.created_at, item.id)
        .where(
            item.actor_id == actor_id,
            tuple_(item.created_at, item.id)
            < tuple_(bindparam("before_time"), bindparam("before_id")),
            (item.actor_id != VIEWER_ID)
            | (item.type != ActivityType.SESSION)
            | (item.created_at >= bindparam("history_start_time")),
        )
        .order_by(item.created_at.desc(), item.id.desc())
    )


def _select_page_keys() -> Select[datetime, UUID]:
    """The N newest items all belong to the N actors whose own newest items are the newest.

    So the cost is one index probe a friend, however many items the friends have.
    """
    actors = union_all(select(VIEWER_ID.label("id")), select_friend_ids()).subquery()
    newest = _select_keys_before_cursor(actors.c.id).limit(build_constant(1)).lateral()
    leading_actors = (
        select(actors.c.id)
        .join_from(actors, newest, true())
        .order_by(newest.c.created_at.desc(), newest.c.id.desc())
        .limit(ROW_COUNT)
        .subquery()
    )
    keys = _select_keys_before_cursor(leading_actors.c.id).limit(ROW_COUNT).lateral()
    return (
        select(keys.c.created_at, keys.c.id)
        .join_from(leading_actors, keys, true())
        .order_by(keys.c.created_at.desc(), keys.c.id.desc())
        .limit(ROW_COUNT)
    )


_page_keys = _select_page_keys().subquery()
SELECT_PAGE = SELECT_ITEMS.join(_page_keys, _page_keys.c.id == ActivityItem.id).order_by(
    ActivityItem.created_at.desc(), ActivityItem.id.desc()
)


def _get_viewer_parameters(viewer: Viewer) -> dict[str, Any]:
    history_start = get_history_start(viewer)
    # A local date begins up to 14 hours before the same UTC date.
    earliest_time_zone = timezone(timedelta(hours=14))
    return {
        "viewer_id": viewer.id,
        "history_start": history_start,
        "history_start_time": datetime.combine(history_start, time.min, earliest_time_zone),
    }


def _add_badge(row: dict[str, Any]) -> dict[str, Any]:
    return {**row, "badge": BADGES_BY_ID.get(row["badge_id"])}


def list_feed(viewer: Viewer, query: PageQuery) -> FeedPage:
    """Hidden and private items are dropped after paging, so a page may be short of `limit`."""
    parameters = {**_get_viewer_parameters(viewer), "row_count": query.limit + 1}
    cursor = query.cursor
    while True:
        key = CURSOR_CODEC.decode(cursor) if cursor else FIRST_PAGE_KEY
        rows = fetch_rows(SELECT_PAGE, {**parameters, "before_time": key[0], "before_id": key[1]})
        rows, cursor = CURSOR_CODEC.split_page(
            rows, query.limit, lambda row: (row["created_at"], row["id"])
        )
        items = [_add_badge(row) for row in rows if row["is_visible"]]
        if items or cursor is None:
            return FeedPage(items=items, next_cursor=cursor)


def get_feed_item(viewer: Viewer, activity_id: UUID) -> FeedItem:
    row = fetch_row(SELECT_ITEM, {**_get_viewer_parameters(viewer), "activity_id": activity_id})
    if row is None or not row["is_visible"]:
        raise NotFoundError("activity", activity_id)
    return FeedItem.model_validate(_add_badge(row))
