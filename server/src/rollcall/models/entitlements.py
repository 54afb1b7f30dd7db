from datetime import datetime
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, select
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.core.clock import NOW
from rollcall.core.sql import build_constant
from rollcall.models.base import Base, UserId, UuidPrimaryKey


class EntitlementPeriod(Base):
    """A span of Pro, from `starts_at` inclusive to `ends_at` exclusive."""

    __tablename__ = "entitlement_periods"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]


def build_is_pro(user_id: SQLColumnExpression[UUID]) -> Exists:
    current_periods = select(EntitlementPeriod.id).where(
        EntitlementPeriod.user_id == user_id,
        EntitlementPeriod.starts_at <= NOW,
        EntitlementPeriod.ends_at > NOW,
    )
    # OFFSET 0 keeps this an index probe; PostgreSQL may otherwise hash the whole table for a page.
    return current_periods.offset(build_constant(0)).correlate_except(EntitlementPeriod).exists()
