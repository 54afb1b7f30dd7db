"""Transactional mail, sent over SMTP from a Celery task."""

import smtplib
import ssl
from collections.abc import Sequence

from celery import shared_task
from celery.exceptions import SoftTimeLimitExceeded
from flask import Flask, current_app, render_template
from flask_mail import Connection, Mail, Message

from rollcall.core.jobs import enqueue_after_commit
from rollcall.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15
TASK_TIME_LIMIT_SECONDS = 60


class VerifiedConnection(Connection):
    """Adds the socket timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USE_TLS=settings.smtp_use_tls,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password and settings.smtp_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    Mail(app)


def queue_mail(
    recipient: str | None, subject: str, paragraphs: Sequence[str], quote: str | None = None
) -> None:
    """Send a message after the transaction commits, unless `recipient` is None.

    Pass `User.email`, which holds only a verified address. All arguments are plain text.
    `quote` is set apart after the first paragraph.
    """
    if recipient is not None:
        single_line_subject = " ".join(subject.split())
        enqueue_after_commit(send_mail, recipient, single_line_subject, list(paragraphs), quote)


# SMTPException is an OSError. The retries span up to about three hours.
@shared_task(
    autoretry_for=(OSError, SoftTimeLimitExceeded),
    max_retries=12,
    retry_backoff=5,
    retry_backoff_max=3600,
    soft_time_limit=TASK_TIME_LIMIT_SECONDS,
    time_limit=TASK_TIME_LIMIT_SECONDS + SMTP_TIMEOUT_SECONDS,
)
def send_mail(recipient: str, subject: str, paragraphs: list[str], quote: str | None) -> None:
    context = {"subject": subject, "paragraphs": paragraphs, "quote": quote}
    message = Message(
        subject=subject,
        recipients=[recipient],
        body=render_template("mail.txt", **context),
        html=render_template("mail.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
