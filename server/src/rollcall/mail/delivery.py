"""Sends the pending mail, with retries. Each function commits its own work."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from sqlalchemy import delete, select

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.mail.smtp import send_message
from rollcall.models.mail import PendingMail

logger = logging.getLogger(__name__)

# Longer than one SMTP exchange, so that no second worker takes a message that is being sent.
MIN_RETRY_DELAY = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_AGE = timedelta(days=3)


def send_due_mail() -> None:
    """A failure other than a refused recipient ends the run: the next message would fail too."""
    while mail := _claim_due_mail():
        try:
            send_message(mail)
        except OSError as error:  # SMTPException is an OSError. Its text may hold the address.
            logger.warning("Sending mail %s failed: %s", mail.id, type(error).__name__)
            if isinstance(error, SMTPRecipientsRefused):
                continue
            return
        db.delete(mail)
        db.commit()


def delete_expired_mail() -> None:
    expired_mail = delete(PendingMail).where(PendingMail.created_at < get_now() - MAX_AGE)
    for mail_id in db.scalars(expired_mail.returning(PendingMail.id)):
        logger.error("Mail %s was dropped after %s without a delivery", mail_id, MAX_AGE)
    db.commit()


def _claim_due_mail() -> PendingMail | None:
    """Schedule the retry before the attempt, which also covers a worker that is killed."""
    now = get_now()
    mail = db.scalar(
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= now)
        .order_by(PendingMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is not None:
        age = now - mail.created_at
        mail.next_attempt_at = now + min(max(age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
    db.commit()
    return mail
