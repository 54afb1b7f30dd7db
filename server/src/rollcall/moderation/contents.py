"""Reads any kind of target in one shape, for the flag queue and the audit record."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    cast,
    false,
    null,
    select,
    union_all,
)

from rollcall.contributions.columns import PARK_REFERENCE, select_rider_summary
from rollcall.core.database import fetch_rows
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review

NO_ID = cast(null(), Park.id.type)
NO_TEXT = cast(null(), Text)
NO_STARS = cast(null(), Integer)


def _select_targets(
    target_id: SQLColumnExpression[UUID],
    *,
    is_restricted: SQLColumnExpression[bool],
    park_id: SQLColumnExpression[UUID] = NO_ID,
    author_id: SQLColumnExpression[UUID] = NO_ID,
    text: SQLColumnExpression[Any] = NO_TEXT,
    stars: SQLColumnExpression[int] = NO_STARS,
) -> Select[*tuple[Any, ...]]:
    return select(
        target_id.label("id"),
        park_id.label("park_id"),
        author_id.label("author_id"),
        text.label("text"),
        stars.label("stars"),
        is_restricted.label("is_restricted"),
    )


TARGETS = union_all(
    _select_targets(Park.id, park_id=Park.id, is_restricted=Park.status == ParkStatus.CLOSED),
    _select_targets(User.id, author_id=User.id, is_restricted=User.suspended_at.is_not(None)),
    _select_targets(
        Review.id,
        park_id=Review.park_id,
        author_id=Review.user_id,
        text=Review.text,
        stars=Review.stars,
        is_restricted=Review.hidden,
    ).where(~Review.is_deleted),
    _select_targets(
        Photo.id, park_id=Photo.park_id, author_id=Photo.owner_id, is_restricted=Photo.hidden
    ),
    _select_targets(
        ConditionReport.id,
        park_id=ConditionReport.park_id,
        author_id=ConditionReport.user_id,
        text=ConditionReport.note,
        is_restricted=ConditionReport.hidden,
    ),
    _select_targets(
        SuggestedEdit.id,
        park_id=SuggestedEdit.park_id,
        author_id=SuggestedEdit.user_id,
        is_restricted=false(),
    ),
).subquery()


def load_contents(target_ids: Collection[UUID]) -> dict[UUID, dict[str, Any]]:
    """Return the fields of a TargetContent for each of `target_ids` that still exists."""
    statement = select(
        TARGETS,
        select(PARK_REFERENCE).where(Park.id == TARGETS.c.park_id).label("park"),
        select_rider_summary(TARGETS.c.author_id).label("author"),
    ).where(TARGETS.c.id.in_(target_ids))
    return {row["id"]: row for row in fetch_rows(statement)}
