"""Renders a message and hands it to the SMTP server."""

import smtplib
import ssl
from contextlib import suppress
from typing import Any

from flask import Flask, current_app, render_template
from flask_mail import Connection, Mail, Message

from rollcall.core.settings import Settings
from rollcall.mail.catalogues import load_catalogue
from rollcall.models.mail import PendingMail

SMTP_TIMEOUT_SECONDS = 15


class VerifiedConnection(Connection):
    """Adds the socket timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host

    def __exit__(self, *exception_info: Any) -> None:
        # A failed QUIT does not withdraw an accepted message, so it must not cause a retry.
        with suppress(OSError):
            super().__exit__(*exception_info)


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


def send_message(mail: PendingMail) -> None:
    context = {"mail": mail, "tagline": load_catalogue(mail.language)["tagline"]}
    message = Message(
        subject=mail.subject,
        recipients=[mail.recipient],
        body=render_template("mail.txt", **context),
        html=render_template("mail.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
