"""Adds items to the feed and announces them to the actor's friends."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.dialects.postgresql import insert

from rollcall.core.database import db
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.sessions import RideSession
from rollcall.realtime.events import emit_to_friends
from rollcall.realtime.schemas import ActivityEvent

INSERT_ITEMS = insert(ActivityItem).on_conflict_do_nothing().returning(ActivityItem.id)


def publish_session(session: RideSession, badge_ids: Sequence[str] = ()) -> None:
    """Publish the session, unless it already is, and the badges that it unlocked.

    An active or private session publishes nothing: a badge's item would reveal when it took place.
    """
    if session.ended_at is None or session.is_private:
        return
    items: list[dict[str, Any]] = [
        {"type": ActivityType.SESSION, "session_id": session.id, "badge_id": None},
        *({"type": ActivityType.BADGE, "session_id": None, "badge_id": id} for id in badge_ids),
    ]
    _publish_items(session.user_id, session.ended_at, items)


def republish_session(session: RideSession, badge_ids: Sequence[str]) -> None:
    """Follow a change to the session's privacy or end. `badge_ids` are all that it unlocked.

    The item of a private session stays, with its cheers; the feed drops it on read.
    """
    if session.is_private:
        withdraw_badges(session.user_id, badge_ids)
        return
    db.execute(
        update(ActivityItem)
        .where(
            _build_is_badge_item(session.user_id, badge_ids)
            | (ActivityItem.session_id == session.id)
        )
        .values(created_at=session.ended_at)
    )
    publish_session(session, badge_ids)


def withdraw_badges(actor_id: UUID, badge_ids: Sequence[str]) -> None:
    """For a private or deleted session, whose time these items would reveal."""
    db.execute(delete(ActivityItem).where(_build_is_badge_item(actor_id, badge_ids)))


def _build_is_badge_item(actor_id: UUID, badge_ids: Sequence[str]) -> ColumnElement[bool]:
    return (ActivityItem.actor_id == actor_id) & ActivityItem.badge_id.in_(badge_ids)


def publish_review(review_id: UUID, author_id: UUID, created_at: datetime) -> None:
    _publish_items(author_id, created_at, [{"type": ActivityType.REVIEW, "review_id": review_id}])


def _publish_items(actor_id: UUID, created_at: datetime, items: list[dict[str, Any]]) -> None:
    db.flush()
    rows = [{"actor_id": actor_id, "created_at": created_at, **item} for item in items]
    activity_ids = db.connection().scalars(INSERT_ITEMS, rows).all()
    if activity_ids:
        events = [ActivityEvent(activity_id=id, actor_id=actor_id) for id in activity_ids]
        emit_to_friends(actor_id, events)
