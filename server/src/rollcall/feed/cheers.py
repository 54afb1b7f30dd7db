from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.core.database import db, fetch_rows
from rollcall.core.errors import ApiError, NotFoundError
from rollcall.core.pagination import CursorCodec, PageQuery
from rollcall.core.viewer import Viewer
from rollcall.feed.queries import get_feed_item
from rollcall.feed.schemas import CheererPage, CheerState
from rollcall.models.accounts import User
from rollcall.models.activity import Cheer
from rollcall.realtime.events import emit_to_user
from rollcall.realtime.schemas import CheerEvent

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])


def add_cheer(viewer: Viewer, activity_id: UUID) -> CheerState:
    actor_id = get_feed_item(viewer, activity_id).actor.id
    if actor_id == viewer.id:
        raise ApiError(422, "own_activity", "A rider cannot cheer their own activity")
    is_new = db.scalar(
        insert(Cheer)
        .values(activity_id=activity_id, user_id=viewer.id)
        .on_conflict_do_nothing()
        .returning(Cheer.user_id)
    )
    cheer_count = _count_cheers(activity_id)
    if is_new:
        event = CheerEvent(activity_id=activity_id, cheer_count=cheer_count, handle=viewer.handle)
        emit_to_user(actor_id, event)
    return CheerState(cheer_count=cheer_count, is_cheered_by_viewer=True)


def remove_cheer(viewer: Viewer, activity_id: UUID) -> CheerState:
    get_feed_item(viewer, activity_id)
    db.execute(delete(Cheer).where(Cheer.activity_id == activity_id, Cheer.user_id == viewer.id))
    return CheerState(cheer_count=_count_cheers(activity_id), is_cheered_by_viewer=False)


def list_cheerers(viewer: Viewer, activity_id: UUID, query: PageQuery) -> CheererPage:
    """Only the item's actor may ask, since the list shows who their friends are."""
    if get_feed_item(viewer, activity_id).actor.id != viewer.id:
        raise NotFoundError("activity", activity_id)
    statement = (
        select(RIDER_SUMMARY.label("rider"), Cheer.created_at, Cheer.user_id)
        .join_from(Cheer, User, User.id == Cheer.user_id)
        .where(Cheer.activity_id == activity_id, User.suspended_at.is_(None))
        .order_by(Cheer.created_at.desc(), Cheer.user_id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        key = CURSOR_CODEC.decode(query.cursor)
        statement = statement.where(tuple_(Cheer.created_at, Cheer.user_id) < key)
    rows, next_cursor = CURSOR_CODEC.split_page(
        fetch_rows(statement), query.limit, lambda row: (row["created_at"], row["user_id"])
    )
    return CheererPage(items=[row["rider"] for row in rows], next_cursor=next_cursor)


def _count_cheers(activity_id: UUID) -> int:
    return db.execute(select(func.count()).where(Cheer.activity_id == activity_id)).scalar_one()
