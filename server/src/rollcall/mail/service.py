"""Stores a message in the transaction that causes it, so that no outage loses it."""

from collections.abc import Sequence

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.jobs import enqueue_after_commit
from rollcall.mail.tasks import send_due_mail
from rollcall.models.mail import PendingMail


def queue_mail(
    recipient: str | None, subject: str, paragraphs: Sequence[str], quote: str | None = None
) -> None:
    """Send a message after the transaction commits, unless `recipient` is None.

    Pass `User.email`, which holds only a verified address. All arguments are plain text.
    `quote` is set apart after the first paragraph.
    """
    if recipient is None:
        return
    db.add(
        PendingMail(
            recipient=recipient,
            subject=" ".join(subject.split()),
            paragraphs=list(paragraphs),
            quote=quote,
            next_attempt_at=get_now(),
        )
    )
    enqueue_after_commit(send_due_mail)
