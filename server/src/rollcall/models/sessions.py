from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Uuid, bindparam, exists, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, UserId, UuidPrimaryKey


class RideSession(Base):
    """A visit to a park. It is active while `ended_at` is null, and completed afterwards."""

    __tablename__ = "ride_sessions"
    __table_args__ = (
        CheckConstraint("ended_at >= started_at", name="end_follows_start"),
        Index(
            "uq_ride_sessions_active",
            "user_id",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
        Index(
            "ix_ride_sessions_log",
            "user_id",
            "local_date",
            "started_at",
            "id",
            postgresql_include=["ended_at", "is_auto_closed"],
            postgresql_where=text("ended_at IS NOT NULL"),
        ),
        Index(
            "ix_ride_sessions_visits",
            "user_id",
            "park_id",
            "started_at",
            postgresql_include=["id", "is_private"],
            postgresql_where=text("ended_at IS NOT NULL"),
        ),
        Index(None, "user_id", "started_at"),
        Index(None, "park_id", "user_id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    # The date of `started_at` in the park's time zone.
    local_date: Mapped[date]
    # True while `ended_at` is the 6-hour limit and not an end that the rider gave.
    is_auto_closed: Mapped[bool] = mapped_column(server_default="false")
    # True once the app's end request was applied; a retry of it then changes nothing.
    is_end_received: Mapped[bool] = mapped_column(server_default="false")
    notes: Mapped[str | None]
    folded_notes: Mapped[str | None] = mapped_column(Computed("fold_text(notes)", persisted=True))
    trick_tags: Mapped[list[str]] = mapped_column(server_default="{}")
    is_private: Mapped[bool] = mapped_column(server_default="false")
    # True while the session is private only because it closed before the app sent its end.
    is_auto_private: Mapped[bool] = mapped_column(server_default="false")
    shares_photos_with_park: Mapped[bool] = mapped_column(server_default="false")
    # What completing the session changed, kept so that a retried request gets the same summary.
    outcome: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


SESSION_ID = bindparam("session_id", type_=Uuid())
IS_COMPLETED = RideSession.ended_at.is_not(None)

_other = RideSession.__table__.alias("other_sessions")
# True when the rider has no other completed session at the session's park.
IS_FIRST_VISIT = ~exists().where(
    _other.c.user_id == RideSession.user_id,
    _other.c.park_id == RideSession.park_id,
    _other.c.ended_at.is_not(None),
    _other.c.id != RideSession.id,
)


class DeletedSession(Base):
    """The id of a discarded or deleted session, so that a late retry cannot restore it."""

    __tablename__ = "deleted_sessions"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
