"""Adds items to the feed and announces them to the actor's friends."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rollcall.core.database import db
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.realtime.events import emit_after_commit
from rollcall.realtime.schemas import ActivityEvent
from rollcall.visibility import select_friend_ids

INSERT_ITEM = insert(ActivityItem).on_conflict_do_nothing().returning(ActivityItem.id)


def publish_session(session: RideSession) -> None:
    """Does nothing for an active, a private or an already published session."""
    if session.ended_at is not None and not session.is_private:
        _publish_item(
            session.user_id, ActivityType.SESSION, session.ended_at, session_id=session.id
        )


def publish_badge(user_id: UUID, badge_id: str, unlocked_at: datetime) -> None:
    _publish_item(user_id, ActivityType.BADGE, unlocked_at, badge_id=badge_id)


def publish_review(review: Review) -> None:
    if not review.hidden:
        _publish_item(review.user_id, ActivityType.REVIEW, review.created_at, review_id=review.id)


def _publish_item(
    actor_id: UUID, item_type: ActivityType, created_at: datetime, **reference: UUID | str
) -> None:
    db.flush()
    values = {"actor_id": actor_id, "type": item_type, "created_at": created_at, **reference}
    activity_id = db.connection().scalar(INSERT_ITEM, values)
    if activity_id is not None:
        event = ActivityEvent(activity_id=activity_id, actor_id=actor_id)
        emit_after_commit(event, select_friend_ids(actor_id))
