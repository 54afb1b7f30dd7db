"""What moderators read: the queues, oldest first, and the audit record, newest first."""

from sqlalchemy import (
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by

from rollcall.contributions.columns import PARK_REFERENCE, select_rider_summary
from rollcall.contributions.paging import fetch_page
from rollcall.core.database import fetch_row
from rollcall.core.pagination import PageQuery
from rollcall.core.sql import build_json_object
from rollcall.models.accounts import User
from rollcall.models.edits import EditStatus, SuggestedEdit
from rollcall.models.moderation import ActionType, Flag, FlagStatus, ModerationAction
from rollcall.models.parks import Park, ParkStatus
from rollcall.moderation.contents import load_contents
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

SELECT_COUNTS = select(
    select(func.count()).where(IS_PARK_PENDING).label("parks"),
    select(func.count()).where(SuggestedEdit.status == EditStatus.PENDING).label("edits"),
    select(func.count(Flag.target_id.distinct())).where(IS_FLAG_OPEN).label("flags"),
)

SELECT_PENDING_PARKS = select(
    Park.id,
    Park.created_at,
    PARK_REFERENCE.label("park"),
    select_rider_summary(Park.submitted_by_id).label("submitter"),
).where(IS_PARK_PENDING)

FLAG_DETAILS = build_json_object(
    id=Flag.id, reason=Flag.reason, note=Flag.note, reporter_handle=User.handle
)
ORDERED_FLAGS = func.array_agg(
    aggregate_order_by(cast(FLAG_DETAILS, JSON), Flag.created_at, Flag.id)
)
SELECT_FLAGGED_TARGETS = select(
    select(
        Flag.target_id.label("id"),
        Flag.target_type.label("type"),
        func.min(Flag.created_at).label("created_at"),
        func.count().label("flag_count"),
        ORDERED_FLAGS[1:MAX_LISTED_FLAGS].label("flags"),
    )
    .join(User, User.id == Flag.reporter_id)
    .where(IS_FLAG_OPEN)
    .group_by(Flag.target_id, Flag.target_type)
    .subquery()
)

SELECT_ACTIONS = select(
    ModerationAction.id,
    ModerationAction.type,
    ModerationAction.target_type,
    ModerationAction.target_id,
    ModerationAction.reason,
    ModerationAction.created_at,
    User.handle.label("moderator_handle"),
).outerjoin(User, User.id == ModerationAction.moderator_id)


def count_queues() -> QueueCounts:
    return QueueCounts.model_validate(fetch_row(SELECT_COUNTS))


def list_pending_parks(query: PageQuery) -> PendingParkPage:
    return PendingParkPage.model_validate(fetch_page(SELECT_PENDING_PARKS, query, "oldest_first"))


def list_flagged_targets(query: PageQuery) -> FlaggedTargetPage:
    page = fetch_page(SELECT_FLAGGED_TARGETS, query, "oldest_first")
    contents = load_contents([row["id"] for row in page["items"]])
    # A target that was deleted between the two statements has taken its flags with it.
    page["items"] = [
        row | {"content": contents[row["id"]]} for row in page["items"] if row["id"] in contents
    ]
    return FlaggedTargetPage.model_validate(page)


def list_actions(query: PageQuery) -> ActionRecordPage:
    page = fetch_page(SELECT_ACTIONS, query, "newest_first")
    contents = load_contents([row["target_id"] for row in page["items"]])
    for row in page["items"]:
        content = row["content"] = contents.get(row["target_id"])
        is_in_effect = content is not None and content["is_restricted"]
        row["undo_type"] = UNDO_TYPES.get(row["type"]) if is_in_effect else None
    return ActionRecordPage.model_validate(page)
