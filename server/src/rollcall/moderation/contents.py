"""Reads any kind of target in one shape, for the flag queue and the audit record."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    case,
    cast,
    false,
    null,
    select,
    true,
    union_all,
)

from rollcall.contributions.columns import PARK_REFERENCE, select_rider_summary
from rollcall.core.sql import build_constant
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.moderation import ActionTargetType
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review

NO_ID = cast(null(), Uuid)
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


SELECT_TARGETS_BY_TYPE = {
    ActionTargetType.PARK: _select_targets(
        Park.id, park_id=Park.id, is_restricted=Park.status == build_constant(ParkStatus.CLOSED)
    ),
    ActionTargetType.USER: _select_targets(
        User.id, author_id=User.id, is_restricted=User.suspended_at.is_not(None)
    ),
    ActionTargetType.REVIEW: _select_targets(
        Review.id,
        park_id=Review.park_id,
        author_id=Review.user_id,
        text=Review.text,
        stars=Review.stars,
        is_restricted=Review.hidden,
    ).where(~Review.is_deleted),
    ActionTargetType.PHOTO: _select_targets(
        Photo.id, park_id=Photo.park_id, author_id=Photo.owner_id, is_restricted=Photo.hidden
    ),
    ActionTargetType.CONDITION: _select_targets(
        ConditionReport.id,
        park_id=ConditionReport.park_id,
        author_id=ConditionReport.user_id,
        text=ConditionReport.note,
        is_restricted=ConditionReport.hidden,
    ),
    ActionTargetType.EDIT: _select_targets(
        SuggestedEdit.id,
        park_id=SuggestedEdit.park_id,
        author_id=SuggestedEdit.user_id,
        is_restricted=false(),
    ),
}


def add_content_columns(
    statement: Select[*tuple[Any, ...]],
    target_type: SQLColumnExpression[Any],
    target_id: SQLColumnExpression[UUID],
) -> Select[*tuple[Any, ...]]:
    """Add the fields of a TargetContent, for `read_content`. Only one table is read for a row."""
    target = union_all(
        *(
            targets.where(
                target_type == build_constant(candidate_type),
                targets.selected_columns.id == target_id,
            )
            for candidate_type, targets in SELECT_TARGETS_BY_TYPE.items()
        )
    ).lateral("target")
    is_target_park = Park.id == target.c.park_id
    park = select(PARK_REFERENCE).where(is_target_park).scalar_subquery()
    return statement.outerjoin(target, true()).add_columns(
        target.c.text,
        target.c.stars,
        target.c.is_restricted,
        select_rider_summary(target.c.author_id).label("author"),
        select(Park.name).where(is_target_park).label("park_name"),
        case((target.c.author_id.is_(None), park)).label("park"),
    )


def read_content(row: dict[str, Any]) -> dict[str, Any] | None:
    """The fields of a TargetContent, or None when the target was deleted."""
    return None if row["is_restricted"] is None else row
