from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("user_id", "park_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_in_range"),
        Index(None, "park_id", "created_at", "id"),
        Index(
            "ix_reviews_by_stars",
            "park_id",
            "stars",
            "created_at",
            "id",
            postgresql_where=sql_text("NOT hidden"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"))
    user_id: Mapped[UserId]
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]
    hidden: Mapped[bool] = mapped_column(server_default="false")
    # Deleting a hidden review erases its text and keeps the row, so that a rewrite stays hidden.
    is_deleted: Mapped[bool] = mapped_column(server_default="false")


class RatingDistribution(Base):
    """Written only by `refresh_park_ratings`. A park that was never reviewed has no row."""

    __tablename__ = "rating_distributions"

    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"), primary_key=True)
    # The numbers of visible reviews with 1, 2, 3, 4 and 5 stars.
    star_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer()))
