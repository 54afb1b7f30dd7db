"""Stores a message in the transaction that causes it, so that no outage loses it."""

from uuid import UUID

from sqlalchemy import select

from rollcall.core.clock import get_now
from rollcall.core.database import db, fetch_row
from rollcall.core.jobs import enqueue_after_commit
from rollcall.mail.catalogues import MessageName, load_catalogue
from rollcall.mail.tasks import send_due_mail
from rollcall.models.accounts import USER_ID, User
from rollcall.models.mail import PendingMail

SELECT_RECIPIENT = select(User.email, User.language).where(
    User.id == USER_ID, User.email.is_not(None)
)


def queue_mail(
    user_id: UUID | None, name: MessageName, quote: str | None = None, **values: str
) -> None:
    """Send the message `name` after the commit, if the user has a verified address.

    `values` fill the message's placeholders. `quote` is set apart after its first paragraph.
    """
    recipient = fetch_row(SELECT_RECIPIENT, {"user_id": user_id})
    if recipient is None:
        return
    message = load_catalogue(recipient["language"])[name]
    db.add(
        PendingMail(
            recipient=recipient["email"],
            language=recipient["language"],
            subject=" ".join(message["subject"].format(**values).split()),
            paragraphs=[paragraph.format(**values) for paragraph in message["paragraphs"]],
            quote=quote,
            next_attempt_at=get_now(),
        )
    )
    enqueue_after_commit(send_due_mail)
