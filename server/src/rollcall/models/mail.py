from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.accounts import Language
from rollcall.models.base import Base, CreatedAt, UuidPrimaryKey


class PendingMail(Base):
    """A message that the SMTP server has not accepted yet. It outlives its recipient's account."""

    __tablename__ = "pending_mail"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    language: Mapped[Language] = mapped_column(server_default="en")
    subject: Mapped[str]
    paragraphs: Mapped[list[str]]
    quote: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
