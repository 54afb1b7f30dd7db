from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Base):
    """A request, or one direction of a friendship: two friends have an accepted row each."""

    __tablename__ = "friendships"
    __table_args__ = (
        UniqueConstraint("from_user_id", "to_user_id"),
        CheckConstraint("from_user_id <> to_user_id", name="distinct_users"),
        Index(None, "to_user_id", "status", "from_user_id"),
        Index(
            "ix_friendships_requests",
            "from_user_id",
            "to_user_id",
            postgresql_where=text("status <> 'accepted'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    from_user_id: Mapped[UserId]
    to_user_id: Mapped[UserId]
    status: Mapped[FriendshipStatus]
    created_at: Mapped[CreatedAt]


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
