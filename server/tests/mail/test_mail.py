from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.mail.delivery import MAX_AGE, MIN_RETRY_DELAY
from rollcall.mail.service import queue_mail
from rollcall.mail.smtp import init_mail
from rollcall.mail.tasks import send_due_mail
from tests.concurrency import run_concurrently
from tests.mailbox import get_body


def send_message(recipient="remy@example.com", subject="Hello", text="First line.", quote=None):
    queue_mail(recipient, subject, [text], quote)
    db.commit()


def test_message_has_a_text_and_an_html_part(mailbox):
    send_message(text="Your park is live.")

    [message] = mailbox.messages
    assert "Your park is live." in get_body(message, "plain")
    assert "Your park is live.</p>" in get_body(message, "html")


def test_markup_is_escaped_in_html_only(mailbox):
    send_message(quote="<b>Bowl</b> & rails")

    [message] = mailbox.messages
    assert "<b>Bowl</b> & rails" in get_body(message, "plain")
    assert "&lt;b&gt;Bowl&lt;/b&gt; &amp; rails" in get_body(message, "html")


def test_line_break_in_the_subject_adds_no_header(mailbox):
    send_message(subject="Bowl\r\nBcc: other@example.com")

    [message] = mailbox.messages
    assert (message["Subject"], message["Bcc"]) == ("Bowl Bcc: other@example.com", None)


def test_long_non_latin_subject_arrives_unchanged(mailbox):
    subject = "駒沢オリンピック公園ストリートスポーツ広場 Łódź is on the map"

    send_message(subject=subject)

    assert mailbox.messages[0]["Subject"] == subject


def test_user_without_a_verified_address_gets_no_mail(mailbox):
    send_message(recipient=None)

    assert mailbox.messages == []


def test_rollback_sends_nothing(mailbox):
    queue_mail("remy@example.com", "Hello", ["First line."])
    db.rollback()
    db.commit()

    assert mailbox.messages == []


@pytest.fixture
def refused_message(mailbox):
    mailbox.failure_count = 1
    send_message(subject="Refused")


@pytest.mark.usefixtures("refused_message")
@pytest.mark.parametrize(
    ("delay", "expected_count"),
    [(timedelta(seconds=1), 0), (MIN_RETRY_DELAY, 1), (MAX_AGE + timedelta(seconds=1), 0)],
    ids=["too early", "due", "expired"],
)
def test_refused_message_is_retried_while_it_is_due(mailbox, clock, delay, expected_count):
    clock.shift(delay)

    send_due_mail()

    assert len(mailbox.messages) == expected_count


@pytest.mark.usefixtures("refused_message")
def test_refused_message_does_not_block_the_next(mailbox):
    send_message(subject="Next")

    assert [message["Subject"] for message in mailbox.messages] == ["Next"]


@pytest.mark.usefixtures("refused_message")
def test_concurrent_workers_send_a_message_once(mailbox, clock, app):
    task = app.extensions["celery"].tasks[send_due_mail.name]
    clock.shift(MIN_RETRY_DELAY)

    run_concurrently(task, task)

    assert len(mailbox.messages) == 1


def test_delivered_message_is_not_sent_again(mailbox, clock):
    send_message()
    clock.shift(MIN_RETRY_DELAY)

    send_due_mail()

    assert len(mailbox.messages) == 1


def test_server_without_required_tls_gets_no_message(mailbox, app, settings):
    update = {"smtp_port": app.config["MAIL_PORT"], "smtp_use_tls": True}
    init_mail(app, settings.model_copy(update=update))

    send_message()

    assert mailbox.messages == []
