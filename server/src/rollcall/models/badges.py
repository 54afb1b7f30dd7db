from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base, UserId


class UserBadge(Base):
    __tablename__ = "user_badges"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    badge_id: Mapped[str] = mapped_column(primary_key=True)
    unlocked_at: Mapped[datetime]


class BackfilledBadge(Base):
    """A badge that has been awarded for all the history that preceded it in the catalogue."""

    __tablename__ = "backfilled_badges"

    badge_id: Mapped[str] = mapped_column(primary_key=True)
