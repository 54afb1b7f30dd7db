"""What moderators read: the queues, oldest first, and the audit record, newest first."""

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
    func,
    null,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by

from rollcall.contributions.columns import PARK_REFERENCE, select_rider_summary
from rollcall.contributions.paging import fetch_page
from rollcall.core.database import fetch_row, fetch_rows
from rollcall.core.pagination import PageQuery
from rollcall.core.sql import build_json_object
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import EditStatus, SuggestedEdit
from rollcall.models.moderation import ActionType, Flag, FlagStatus, ModerationAction
from rollcall.models.parks import Park, ParkStatus
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.moderation.schemas import (
    ActionRecordPage,
    FlaggedTargetPage,
    PendingParkPage,
    QueueCounts,
)

MAX_LISTED_FLAGS = 5
UNDO_TYPES = {
    ActionType.HIDE: ActionType.UNHIDE,
    ActionType.CLOSE: ActionType.REOPEN,
    ActionType.SUSPEND: ActionType.REINSTATE,
}

IS_PARK_PENDING = Park.status == ParkStatus.PENDING
IS_FLAG_OPEN = Flag.status == FlagStatus.OPEN
NO_ID = cast(null(), Park.id.type)
NO_TEXT = cast(null(), Text)
NO_STARS = cast(null(), Integer)


def count_queues() -> QueueCounts:
    statement = select(
        select(func.count()).where(IS_PARK_PENDING).label("parks"),
        select(func.count()).where(SuggestedEdit.status == EditStatus.PENDING).label("edits"),
        select(func.count(Flag.target_id.distinct())).where(IS_FLAG_OPEN).label("flags"),
    )
    return QueueCounts.model_validate(fetch_row(statement))


def list_pending_parks(query: PageQuery) -> PendingParkPage:
    statement = select(
        Park.id,
        Park.created_at,
        PARK_REFERENCE.label("park"),
        select_rider_summary(Park.submitted_by_id).label("submitter"),
    ).where(IS_PARK_PENDING)
    return PendingParkPage.model_validate(fetch_page(statement, query, "oldest_first"))


def list_flagged_targets(query: PageQuery) -> FlaggedTargetPage:
    details = build_json_object(
        id=Flag.id, reason=Flag.reason, note=Flag.note, reporter_handle=User.handle
    )
    flags = func.array_agg(aggregate_order_by(cast(details, JSON), Flag.created_at, Flag.id))
    targets = (
        select(
            Flag.target_id.label("id"),
            Flag.target_type.label("type"),
            func.min(Flag.created_at).label("created_at"),
            func.count().label("flag_count"),
            flags[1:MAX_LISTED_FLAGS].label("flags"),
        )
        .join(User, User.id == Flag.reporter_id)
        .where(IS_FLAG_OPEN)
        .group_by(Flag.target_id, Flag.target_type)
        .subquery()
    )
    page = fetch_page(select(targets), query, "oldest_first")
    contents = _load_contents([row["id"] for row in page["items"]])
    # A target that was deleted between the two statements has taken its flags with it.
    page["items"] = [
        row | {"content": contents[row["id"]]} for row in page["items"] if row["id"] in contents
    ]
    return FlaggedTargetPage.model_validate(page)


def list_actions(query: PageQuery) -> ActionRecordPage:
    statement = select(
        ModerationAction.id,
        ModerationAction.type,
        ModerationAction.target_type,
        ModerationAction.target_id,
        ModerationAction.reason,
        ModerationAction.created_at,
        User.handle.label("moderator_handle"),
    ).outerjoin(User, User.id == ModerationAction.moderator_id)
    page = fetch_page(statement, query, "newest_first")
    contents = _load_contents([row["target_id"] for row in page["items"]])
    for row in page["items"]:
        content = row["content"] = contents.get(row["target_id"])
        is_in_effect = content is not None and content["is_restricted"]
        row["undo_type"] = UNDO_TYPES.get(row["type"]) if is_in_effect else None
    return ActionRecordPage.model_validate(page)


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


def _load_contents(target_ids: Collection[UUID]) -> dict[UUID, dict[str, Any]]:
    """Return the fields of a TargetContent for each of `target_ids` that still exists."""
    statement = select(
        TARGETS,
        select(PARK_REFERENCE).where(Park.id == TARGETS.c.park_id).label("park"),
        select_rider_summary(TARGETS.c.author_id).label("author"),
    ).where(TARGETS.c.id.in_(target_ids))
    return {row["id"]: row for row in fetch_rows(statement)}
