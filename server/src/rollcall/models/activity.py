from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class ActivityType(StrEnum):
    SESSION = "session"
    BADGE = "badge"
    REVIEW = "review"


def _build_unique_index(column: str, *further_columns: str) -> Index:
    """Leaves out the items without `column`, which are most of them."""
    return Index(
        f"uq_activity_items_{column}",
        column,
        *further_columns,
        unique=True,
        postgresql_where=text(f"{column} IS NOT NULL"),
    )


class ActivityItem(Base):
    """A feed entry. Exactly one of `session_id`, `badge_id` and `review_id` is set."""

    __tablename__ = "activity_items"
    __table_args__ = (
        Index(
            "ix_activity_items_feed",
            "actor_id",
            "created_at",
            "id",
            postgresql_include=["type", "session_id", "badge_id", "review_id"],
        ),
        _build_unique_index("badge_id", "actor_id"),
        _build_unique_index("review_id"),
    )

    id: Mapped[UuidPrimaryKey]
    actor_id: Mapped[UserId]
    type: Mapped[ActivityType]
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("ride_sessions.id", ondelete="CASCADE"), unique=True
    )
    badge_id: Mapped[str | None]
    review_id: Mapped[UUID | None] = mapped_column(ForeignKey("reviews.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]


class Cheer(Base):
    __tablename__ = "cheers"

    activity_id: Mapped[UUID] = mapped_column(
        ForeignKey("activity_items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
