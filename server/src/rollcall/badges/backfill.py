"""Awards badges for existing history, after a change to the catalogue or to a park."""

from uuid import UUID

from sqlalchemy import ColumnElement, literal, select
from sqlalchemy.dialects.postgresql import insert

from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.badges.metrics import METRICS
from rollcall.badges.schemas import BadgeDef
from rollcall.core.clock import NOW
from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.badges import BackfilledBadge, UserBadge
from rollcall.models.sessions import RideSession

BATCH_SIZE = 1000


def backfill_new_badges() -> None:
    """Commits after each batch of users, and is safe to repeat after an interruption."""
    backfilled_ids = set(db.scalars(select(BackfilledBadge.badge_id)))
    for badge in BADGES_BY_ID.values():
        if badge.id not in backfilled_ids:
            _backfill_badge(badge, User.total_sessions > 0)
            db.execute(insert(BackfilledBadge).values(badge_id=badge.id).on_conflict_do_nothing())
            db.commit()


def backfill_park_visitors(park_id: UUID) -> None:
    """Commits after each batch of users."""
    is_visitor = User.id.in_(select(RideSession.user_id).where(RideSession.park_id == park_id))
    for badge in BADGES_BY_ID.values():
        _backfill_badge(badge, is_visitor)


def _backfill_badge(badge: BadgeDef, is_candidate: ColumnElement[bool]) -> None:
    is_earned = METRICS[badge.criteria.metric].value >= badge.criteria.threshold
    last_user_id = UUID(int=0)
    while user_ids := _list_user_ids(is_candidate, after=last_user_id):
        unlocks = select(User.id, literal(badge.id), NOW).where(User.id.in_(user_ids), is_earned)
        # The lock of `lock_user`, so that a session ending now waits and then finds the badge.
        unlocks = unlocks.order_by(User.id).with_for_update(key_share=True, of=User)
        statement = insert(UserBadge).from_select(["user_id", "badge_id", "unlocked_at"], unlocks)
        db.execute(statement.on_conflict_do_nothing())
        db.commit()
        last_user_id = user_ids[-1]


def _list_user_ids(condition: ColumnElement[bool], after: UUID) -> list[UUID]:
    statement = select(User.id).where(User.id > after, condition)
    return list(db.scalars(statement.order_by(User.id).limit(BATCH_SIZE)))
