from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base


class LeaderboardCategory(StrEnum):
    PARKS = "parks"
    STREAK = "streak"
    SESSIONS = "sessions"


class LeaderboardScope(StrEnum):
    LOCAL = "local"
    NATIONAL = "national"
    GLOBAL = "global"
    FRIENDS = "friends"


class LeaderboardEntry(Base):
    """A user's three ranks in one category. Each recompute replaces the whole table.

    `user_id` has no foreign key, because replacing a referencing table would lock `users`.
    Account deletion calls `delete_leaderboard_entries` instead.
    """

    __tablename__ = "leaderboard_entries"
    __table_args__ = (
        # `category` comes last, because sorting is slow on a leading column with few values.
        Index(None, "global_rank", "category"),
        Index(None, "country", "national_rank", "category"),
        Index(
            None, "city_id", "local_rank", "category", postgresql_where=text("city_id IS NOT NULL")
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    value: Mapped[int]
    global_rank: Mapped[int]
    national_rank: Mapped[int]
    local_rank: Mapped[int | None]
    city_id: Mapped[int | None]
    # The "C" collation compares bytes, which makes the index builds faster.
    country: Mapped[str] = mapped_column(Text(collation="C"))
    category: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)


class LeaderboardRun(Base):
    """The recompute that produced the current entries. The table holds at most one row."""

    __tablename__ = "leaderboard_runs"

    computed_at: Mapped[datetime] = mapped_column(primary_key=True)
