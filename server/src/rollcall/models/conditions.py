from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.core.clock import NOW
from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey

CONDITION_LIFETIME = timedelta(hours=6)


class Crowd(StrEnum):
    EMPTY = "empty"
    QUIET = "quiet"
    BUSY = "busy"
    PACKED = "packed"


class Vibe(StrEnum):
    CHILL = "chill"
    MIXED = "mixed"
    TENSE = "tense"


class SurfaceCondition(StrEnum):
    DRY = "dry"
    DAMP = "damp"
    WET = "wet"
    DEBRIS = "debris"
    DAMAGED = "damaged"


class ConditionReport(Base):
    __tablename__ = "condition_reports"
    __table_args__ = (Index(None, "park_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"))
    user_id: Mapped[UserId] = mapped_column(index=True)
    crowd: Mapped[Crowd]
    vibe: Mapped[Vibe]
    surface: Mapped[SurfaceCondition]
    note: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    hidden: Mapped[bool] = mapped_column(server_default="false")


IS_CONDITION_CURRENT = ~ConditionReport.hidden & (
    ConditionReport.created_at > NOW - CONDITION_LIFETIME
)
