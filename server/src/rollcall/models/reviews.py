from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (UniqueConstraint("user_id", "park_id"),)

    id: Mapped[UuidPrimaryKey]
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"))
    user_id: Mapped[UserId]
    stars: Mapped[int]
    text: Mapped[str]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime]
    hidden: Mapped[bool] = mapped_column(server_default="false")
