"""A rider's cheers for their friends' feed items."""

from uuid import UUID

from sqlalchemy import delete, func, select, true
from sqlalchemy.dialects.postgresql import insert

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.core.database import db
from rollcall.core.errors import ApiError, NotFoundError
from rollcall.core.pagination import PageQuery
from rollcall.core.time_paging import fetch_page, select_page
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.feed.access import (
    ACTIVITY_ID,
    REQUESTED_ITEM,
    SELECT_ACTOR_ID,
    get_actor_id,
    get_viewer_parameters,
)
from rollcall.feed.schemas import CheererPage, CheerState
from rollcall.models.accounts import User
from rollcall.models.activity import Cheer
from rollcall.realtime.events import emit_to_user
from rollcall.realtime.schemas import CheerEvent
from rollcall.visibility import build_is_suspended

IS_ITEM_CHEER = Cheer.activity_id == ACTIVITY_ID

INSERT_CHEER = insert(Cheer).on_conflict_do_nothing().returning(Cheer.user_id)
DELETE_CHEER = delete(Cheer).where(IS_ITEM_CHEER, Cheer.user_id == VIEWER_ID)
SELECT_CHEER_COUNT = select(func.count()).where(IS_ITEM_CHEER, ~build_is_suspended(Cheer.user_id))

_cheerers = select_page(
    select(Cheer.created_at, User.id, RIDER_SUMMARY.label("rider"))
    .join_from(Cheer, User, User.id == Cheer.user_id)
    .where(IS_ITEM_CHEER, User.suspended_at.is_(None)),
    "newest_first",
).subquery()
# An own item without cheers gives one row of nulls, and any other rider's item gives none.
SELECT_CHEERERS = (
    SELECT_ACTOR_ID.with_only_columns(_cheerers)
    .outerjoin(_cheerers, true())
    .where(REQUESTED_ITEM.c.actor_id == VIEWER_ID)
    .order_by(_cheerers.c.created_at.desc(), _cheerers.c.id.desc())
)


def add_cheer(viewer: Viewer, activity_id: UUID) -> CheerState:
    actor_id = get_actor_id(viewer, activity_id)
    if actor_id == viewer.id:
        raise ApiError(422, "own_activity", "A rider cannot cheer their own activity")
    cheer = {"activity_id": activity_id, "user_id": viewer.id}
    is_new = db.connection().scalar(INSERT_CHEER, cheer) is not None
    cheer_count = _count_cheers(activity_id)
    if is_new:
        event = CheerEvent(activity_id=activity_id, cheer_count=cheer_count, handle=viewer.handle)
        emit_to_user(actor_id, event)
    return CheerState(cheer_count=cheer_count, is_cheered_by_viewer=True)


def remove_cheer(viewer: Viewer, activity_id: UUID) -> CheerState:
    get_actor_id(viewer, activity_id)
    db.connection().execute(DELETE_CHEER, {"activity_id": activity_id, "viewer_id": viewer.id})
    return CheerState(cheer_count=_count_cheers(activity_id), is_cheered_by_viewer=False)


def list_cheerers(viewer: Viewer, activity_id: UUID, query: PageQuery) -> CheererPage:
    """Only the item's actor may ask, since the list shows who their friends are."""
    rows, next_cursor = fetch_page(
        SELECT_CHEERERS, query, activity_id=activity_id, **get_viewer_parameters(viewer)
    )
    if not rows:
        raise NotFoundError("activity", activity_id)
    return CheererPage(items=[row["rider"] for row in rows if row["id"]], next_cursor=next_cursor)


def _count_cheers(activity_id: UUID) -> int:
    return db.connection().scalars(SELECT_CHEER_COUNT, {"activity_id": activity_id}).one()
