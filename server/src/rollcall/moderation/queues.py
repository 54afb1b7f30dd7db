"""What moderators read: the queues, oldest first, and the audit record, newest first."""

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from rollcall.contributions.columns import PARK_REFERENCE, select_rider_summary
from rollcall.core.database import fetch_row
from rollcall.core.pagination import PageQuery
from rollcall.core.sql import build_constant, build_json_array, build_json_object
from rollcall.core.time_paging import fetch_page, select_page
from rollcall.models.accounts import User
from rollcall.models.edits import IS_EDIT_PENDING
from rollcall.models.moderation import (
    IS_FLAG_OPEN,
    ActionType,
    Flag,
    FlagStatus,
    ModerationAction,
)
from rollcall.models.parks import Park, ParkStatus
from rollcall.moderation.contents import add_content_columns, read_content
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

IS_PARK_PENDING = Park.status == build_constant(ParkStatus.PENDING)

SELECT_COUNTS = select(
    select(func.count()).where(IS_PARK_PENDING).label("parks"),
    select(func.count()).where(IS_EDIT_PENDING).label("edits"),
    select(func.count(Flag.target_id.distinct())).where(IS_FLAG_OPEN).label("flags"),
)

SELECT_PENDING_PARKS = select_page(
    select(
        Park.id,
        Park.created_at,
        PARK_REFERENCE.label("park"),
        select_rider_summary(Park.submitted_by_id).label("submitter"),
    ).where(IS_PARK_PENDING),
    "oldest_first",
)

# A target's position in the queue is that of its first open flag.
_first = aliased(Flag, name="first_flag")
_is_targets_flag = IS_FLAG_OPEN & (Flag.target_id == _first.target_id)
_ordered_flags = select(Flag.id).where(_is_targets_flag).order_by(Flag.created_at, Flag.id)
_is_first = _first.id == _ordered_flags.limit(build_constant(1)).scalar_subquery()
_listed_flags = _ordered_flags.with_only_columns(
    build_json_object(
        id=Flag.id,
        reason=Flag.reason,
        note=Flag.note,
        reporter_handle=select(User.handle).where(User.id == Flag.reporter_id).scalar_subquery(),
    )
).limit(build_constant(MAX_LISTED_FLAGS))
_flagged_targets = select(
    _first.target_id.label("id"),
    _first.target_type.label("type"),
    _first.created_at,
    select(func.count()).where(_is_targets_flag).label("flag_count"),
    build_json_array(_listed_flags).label("flags"),
).where(_first.status == build_constant(FlagStatus.OPEN), _is_first)
SELECT_FLAGGED_TARGETS = select_page(
    add_content_columns(_flagged_targets.select_from(_first), _first.target_type, _first.target_id),
    "oldest_first",
)

_actions = select(
    ModerationAction.id,
    ModerationAction.type,
    ModerationAction.target_type,
    ModerationAction.target_id,
    ModerationAction.reason,
    ModerationAction.created_at,
    select(User.handle).where(User.id == ModerationAction.moderator_id).label("moderator_handle"),
).select_from(ModerationAction)
SELECT_ACTIONS = select_page(
    add_content_columns(_actions, ModerationAction.target_type, ModerationAction.target_id),
    "newest_first",
)


def count_queues() -> QueueCounts:
    return QueueCounts.model_validate(fetch_row(SELECT_COUNTS))


def list_pending_parks(query: PageQuery) -> PendingParkPage:
    rows, next_cursor = fetch_page(SELECT_PENDING_PARKS, query)
    return PendingParkPage(items=rows, next_cursor=next_cursor)


def list_flagged_targets(query: PageQuery) -> FlaggedTargetPage:
    rows, next_cursor = fetch_page(SELECT_FLAGGED_TARGETS, query)
    items = [row | {"content": content} for row in rows if (content := read_content(row))]
    return FlaggedTargetPage(items=items, next_cursor=next_cursor)


def list_actions(query: PageQuery) -> ActionRecordPage:
    rows, next_cursor = fetch_page(SELECT_ACTIONS, query)
    items = [
        row
        | {
            "content": read_content(row),
            "undo_type": UNDO_TYPES.get(row["type"]) if row["is_restricted"] else None,
        }
        for row in rows
    ]
    return ActionRecordPage(items=items, next_cursor=next_cursor)
