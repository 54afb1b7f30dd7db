"""A copy of everything that is stored about an account."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, inspect, select
from sqlalchemy.orm import InstrumentedAttribute

from rollcall.core.clock import get_now
from rollcall.core.database import fetch_rows
from rollcall.core.viewer import VIEWER_ID
from rollcall.export.schemas import AccountExport
from rollcall.models.accounts import AuthSession, User
from rollcall.models.activity import ActivityItem, Cheer
from rollcall.models.badges import UserBadge
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.models.friends import Block, Friendship, FriendshipStatus
from rollcall.models.leaderboards import LeaderboardEntry
from rollcall.models.moderation import ActionType, Flag, ModerationAction
from rollcall.models.parks import Park, SavedPark
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.models.sessions import DeletedSession, RideSession

Statement = Select[*tuple[Any, ...]]


def _select_owned_rows(owner: InstrumentedAttribute[Any], *omitted_names: str) -> Statement:
    """The rows whose `owner` column is the viewer, with the name of the park they refer to."""
    mapper = inspect(owner.class_)
    columns = [
        attribute.class_attribute.label(to_camel(attribute.key))
        for attribute in mapper.column_attrs
        if not attribute.deferred and attribute.key not in (owner.key, *omitted_names)
    ]
    statement = select(*columns).where(owner == VIEWER_ID)
    if "park_id" not in mapper.columns:
        return statement
    return statement.add_columns(Park.name.label("parkName")).outerjoin(
        Park, Park.id == mapper.columns.park_id
    )


def _select_riders(
    owner: InstrumentedAttribute[UUID], other_user: InstrumentedAttribute[UUID]
) -> Statement:
    """The handles of the riders that rows owned by the viewer refer to."""
    return (
        select(User.handle, owner.class_.created_at.label("createdAt"))
        .join_from(owner.class_, User, User.id == other_user)
        .where(owner == VIEWER_ID)
    )


_sent_friendships = _select_riders(Friendship.from_user_id, Friendship.to_user_id)
_received_friendships = _select_riders(Friendship.to_user_id, Friendship.from_user_id)
_is_accepted = Friendship.status == FriendshipStatus.ACCEPTED

SELECT_ACCOUNT = _select_owned_rows(User.id, "folded_handle").add_columns(User.id)

# Blocks and flags against the rider, and the moderator behind an action, are other people's data.
RECORD_STATEMENTS: dict[str, Statement] = {
    "sessions": _select_owned_rows(RideSession.user_id, "outcome", "folded_notes").order_by(
        RideSession.started_at
    ),
    "deletedSessions": _select_owned_rows(DeletedSession.user_id),
    "photos": _select_owned_rows(Photo.owner_id, "storage_key"),
    "badges": _select_owned_rows(UserBadge.user_id),
    "leaderboardEntries": _select_owned_rows(LeaderboardEntry.user_id),
    "savedParks": _select_owned_rows(SavedPark.user_id),
    "reviews": _select_owned_rows(Review.user_id).where(~Review.is_deleted),
    "conditionReports": _select_owned_rows(ConditionReport.user_id),
    "submittedParks": _select_owned_rows(Park.submitted_by_id),
    "suggestedEdits": _select_owned_rows(SuggestedEdit.user_id),
    "flags": _select_owned_rows(Flag.reporter_id),
    # A dismissal changes nothing for the rider, and would only reveal that someone flagged them.
    "moderationActions": _select_owned_rows(ModerationAction.rider_id, "moderator_id").where(
        ModerationAction.type != ActionType.DISMISS
    ),
    "friends": _sent_friendships.where(_is_accepted),
    # A decline is silent, so a declined request is listed like one that is waiting.
    "sentFriendRequests": _sent_friendships.where(~_is_accepted),
    "receivedFriendRequests": _received_friendships.where(~_is_accepted),
    "blockedRiders": _select_riders(Block.blocker_id, Block.blocked_id),
    "activity": _select_owned_rows(ActivityItem.actor_id),
    "cheers": _select_owned_rows(Cheer.user_id),
    "proPeriods": _select_owned_rows(EntitlementPeriod.user_id),
    "signIns": _select_owned_rows(AuthSession.user_id, "id"),
}


def build_account_export(user_id: UUID) -> AccountExport:
    parameters = {"viewer_id": user_id}
    return AccountExport(
        exported_at=get_now(),
        account=fetch_rows(SELECT_ACCOUNT, parameters)[0],
        records={
            name: fetch_rows(statement, parameters) for name, statement in RECORD_STATEMENTS.items()
        },
    )
