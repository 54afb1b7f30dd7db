from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        Index(
            "ix_photos_park_page",
            "park_id",
            "created_at",
            "id",
            postgresql_where=text("is_published AND NOT hidden"),
        ),
        Index(None, "session_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserId] = mapped_column(index=True)
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"))
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("ride_sessions.id", ondelete="CASCADE")
    )
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreatedAt]
    # True for a photo added to a park directly, or shared from a completed session.
    is_published: Mapped[bool]
    hidden: Mapped[bool] = mapped_column(server_default="false")


IS_ON_PARK_PAGE = Photo.is_published & ~Photo.hidden
