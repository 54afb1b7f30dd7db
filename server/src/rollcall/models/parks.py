from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class ParkStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CLOSED = "closed"
    MERGED = "merged"


class Surface(StrEnum):
    CONCRETE = "concrete"
    WOOD = "wood"
    ASPHALT = "asphalt"
    METAL = "metal"
    MIXED = "mixed"


class Admission(StrEnum):
    FREE = "free"
    PAID = "paid"


class Feature(StrEnum):
    BOWL = "bowl"
    STREET = "street"
    VERT = "vert"
    PUMP_TRACK = "pump_track"
    MINI_RAMP = "mini_ramp"
    RAILS = "rails"
    STAIRS = "stairs"


class Park(Base):
    """A null attribute is unknown."""

    __tablename__ = "parks"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    country: Mapped[str]
    state_id: Mapped[str | None] = mapped_column(ForeignKey("states.id"))
    city_id: Mapped[int | None] = mapped_column(ForeignKey("cities.id"))
    time_zone: Mapped[str]

    surface: Mapped[Surface | None]
    features: Mapped[list[str]] = mapped_column(server_default="{}")
    admission: Mapped[Admission | None]
    admission_note: Mapped[str | None]
    hours_note: Mapped[str | None]
    kid_friendly: Mapped[bool | None]
    indoor: Mapped[bool | None]
    lit: Mapped[bool | None]
    # Names of the columns that people edited; an import leaves them alone.
    edited_fields: Mapped[list[str]] = mapped_column(server_default="{}")

    status: Mapped[ParkStatus]
    closed_at: Mapped[datetime | None]
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("parks.id"))
    submitted_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # True with a null `submitted_by_id` means that the submitter's account was deleted.
    is_rider_submitted: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreatedAt]

    avg_rating: Mapped[float | None]
    review_count: Mapped[int] = mapped_column(server_default="0")
    photo_count: Mapped[int] = mapped_column(server_default="0")
    cover_photo_id: Mapped[UUID | None]


class ParkSource(Base):
    """Ties an imported record, such as `way/123`, to its park."""

    __tablename__ = "park_sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"), index=True)


class SavedPark(Base):
    __tablename__ = "saved_parks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
