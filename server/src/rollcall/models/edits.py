from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.core.sql import build_constant
from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey


class EditStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class SuggestedEdit(Base):
    __tablename__ = "suggested_edits"
    __table_args__ = (
        Index(
            "ix_suggested_edits_queue",
            "created_at",
            "id",
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"), index=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # The proposed values by column name of `parks`. A null value proposes "unknown".
    changes: Mapped[dict[str, Any]] = mapped_column(JSONB)
    note: Mapped[str | None]
    status: Mapped[EditStatus] = mapped_column(default=EditStatus.PENDING)
    created_at: Mapped[CreatedAt]


IS_EDIT_PENDING = SuggestedEdit.status == build_constant(EditStatus.PENDING)
