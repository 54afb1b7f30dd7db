from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.core.sql import build_constant
from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class FlagTargetType(StrEnum):
    PARK = "park"
    REVIEW = "review"
    PHOTO = "photo"
    CONDITION = "condition"
    USER = "user"


class FlagReason(StrEnum):
    CLOSED = "closed"
    DUPLICATE = "duplicate"
    WRONG_DETAILS = "wrong_details"
    SPAM = "spam"
    ABUSE = "abuse"
    INAPPROPRIATE = "inappropriate"
    PRIVACY = "privacy"
    MISLEADING = "misleading"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class FlagStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


def _build_target_column(table_name: str) -> Mapped[UUID | None]:
    return mapped_column(ForeignKey(f"{table_name}.id", ondelete="CASCADE"), index=True)


class Flag(Base):
    """A rider's report. Exactly one target column is set, so a flag is deleted with its target."""

    __tablename__ = "flags"
    __table_args__ = (
        Index(
            "uq_flags_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        Index(
            "ix_flags_queue", "created_at", "target_id", postgresql_where=text("status = 'open'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    target_type: Mapped[FlagTargetType]
    park_id: Mapped[UUID | None] = _build_target_column("parks")
    review_id: Mapped[UUID | None] = _build_target_column("reviews")
    photo_id: Mapped[UUID | None] = _build_target_column("photos")
    condition_id: Mapped[UUID | None] = _build_target_column("condition_reports")
    user_id: Mapped[UUID | None] = _build_target_column("users")
    target_id: Mapped[UUID] = mapped_column(
        Computed("COALESCE(park_id, review_id, photo_id, condition_id, user_id)", persisted=True)
    )
    reporter_id: Mapped[UserId] = mapped_column(index=True)
    reason: Mapped[FlagReason]
    note: Mapped[str | None]
    status: Mapped[FlagStatus] = mapped_column(default=FlagStatus.OPEN)
    created_at: Mapped[CreatedAt]


IS_FLAG_OPEN = Flag.status == build_constant(FlagStatus.OPEN)


class ActionType(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    HIDE = "hide"
    UNHIDE = "unhide"
    DISMISS = "dismiss"
    CLOSE = "close"
    REOPEN = "reopen"
    MERGE = "merge"
    SUSPEND = "suspend"
    REINSTATE = "reinstate"


class ActionTargetType(StrEnum):
    PARK = "park"
    EDIT = "edit"
    REVIEW = "review"
    PHOTO = "photo"
    CONDITION = "condition"
    USER = "user"


class ModerationAction(Base):
    """The audit record of one moderator action. It outlives its target and its moderator."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[ActionType]
    target_type: Mapped[ActionTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    # The target, or the park that it belongs to.
    park_id: Mapped[UUID | None] = mapped_column(ForeignKey("parks.id"))
    # The target, or the author of the target content. Null for a park, which outlives its author.
    rider_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
