from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import (
    Computed,
    Date,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    Uuid,
    bindparam,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class Discipline(StrEnum):
    SKATEBOARD = "skateboard"
    BMX = "bmx"
    INLINE = "inline"
    SCOOTER = "scooter"


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"
    SPANISH = "es"
    FRENCH = "fr"
    BRAZILIAN_PORTUGUESE = "pt-BR"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("issuer", "subject"),
        Index("ix_users_suspended", "id", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    issuer: Mapped[str]
    subject: Mapped[str]
    # Set only while the sign-in provider reports the address as verified.
    email: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    is_moderator: Mapped[bool] = mapped_column(server_default="false")
    suspended_at: Mapped[datetime | None]

    # The profile. Handle, discipline and home country are null until Profile Setup.
    handle: Mapped[str | None]
    folded_handle: Mapped[str | None] = mapped_column(
        Text(collation="C"), Computed("lower(handle)", persisted=True), unique=True
    )
    discipline: Mapped[Discipline | None]
    home_country: Mapped[str | None]
    home_state_id: Mapped[str | None] = mapped_column(ForeignKey("states.id"))
    home_city_id: Mapped[int | None] = mapped_column(ForeignKey("cities.id"))
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    # The language of the user's mail.
    language: Mapped[Language] = mapped_column(server_default="en")
    is_on_leaderboards: Mapped[bool] = mapped_column(server_default="true")
    pinned_badge_ids: Mapped[list[str]] = mapped_column(server_default="{}")

    # Progress, written only by `progress.service`. A `*_reached_at` column holds the start of
    # the session that reached the value; leaderboards break ties with it.
    total_sessions: Mapped[int] = mapped_column(server_default="0")
    total_sessions_reached_at: Mapped[datetime | None]
    parks_visited: Mapped[int] = mapped_column(server_default="0")
    parks_visited_reached_at: Mapped[datetime | None]
    longest_streak: Mapped[int] = mapped_column(server_default="0")
    longest_streak_reached_at: Mapped[datetime | None]
    # The streak on `last_session_date`; `get_streak_status` derives today's from it.
    latest_streak: Mapped[int] = mapped_column(server_default="0")
    last_session_date: Mapped[date | None]
    frozen_dates: Mapped[list[date]] = mapped_column(ARRAY(Date()), server_default="{}")
    # Keys are months such as "2027-05".
    freezes_spent_by_month: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")


USER_ID = bindparam("user_id", type_=Uuid())


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
