from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.mail.delivery import MAX_AGE, MIN_RETRY_DELAY
from rollcall.mail.service import queue_mail
from rollcall.mail.smtp import init_mail
from rollcall.mail.tasks import send_due_mail
from tests.concurrency import run_concurrently
from tests.factories import UserFactory
from tests.mailbox import get_body


def send_message(email="remy@example.com", park="Dogtown Bowl", quote=None):
    queue_mail(UserFactory(email=email).id, "park_approved", quote, park=park)
    db.commit()


def test_message_has_a_text_and_an_html_part(mailbox):
    send_message()

    [message] = mailbox.messages
    assert "We approved Dogtown Bowl." in get_body(message, "plain")
    assert "the first session there.</p>" in get_body(message, "html")


def test_message_is_in_the_language_that_the_app_sent(mailbox, sign_in):
    client = sign_in(UserFactory(email="remy@example.com"))
    client.patch("/me", json={"language": "pt-BR"})

    client.delete("/me")

    [message] = mailbox.messages
    assert message["Subject"] == "Sua conta do Rollcall foi excluída"
    assert '<html lang="pt-BR">' in get_body(message, "html")


def test_markup_is_escaped_in_html_only(mailbox):
    send_message(quote="<b>Bowl</b> & rails")

    [message] = mailbox.messages
    assert "<b>Bowl</b> & rails" in get_body(message, "plain")
    assert "&lt;b&gt;Bowl&lt;/b&gt; &amp; rails" in get_body(message, "html")


def test_line_break_in_the_subject_adds_no_header(mailbox):
    send_message(park="Bowl\r\nBcc: other@example.com")

    [message] = mailbox.messages
    assert message["Subject"] == "Bowl Bcc: other@example.com is on the map"
    assert message["Bcc"] is None


def test_long_non_latin_subject_arrives_unchanged(mailbox):
    park = "駒沢オリンピック公園ストリートスポーツ広場 Łódź"

    send_message(park=park)

    assert mailbox.messages[0]["Subject"] == f"{park} is on the map"


def test_user_without_a_verified_address_gets_no_mail(mailbox):
    send_message(email=None)

    assert mailbox.messages == []


def test_rollback_sends_nothing(mailbox):
    queue_mail(UserFactory(email="remy@example.com").id, "account_deleted")
    db.rollback()
    db.commit()

    assert mailbox.messages == []


@pytest.fixture
def refused_message(mailbox):
    mailbox.failure_count = 1
    send_message()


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
    send_message(email="next@example.com")

    assert [message["To"] for message in mailbox.messages] == ["next@example.com"]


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


def test_disconnection_after_acceptance_does_not_repeat_the_message(mailbox, clock):
    mailbox.disconnects_on_quit = True
    send_message()
    clock.shift(MIN_RETRY_DELAY)

    send_due_mail()

    assert len(mailbox.messages) == 1


def test_retry_for_an_unknown_recipient_does_not_delay_other_mail(mailbox, clock):
    mailbox.unknown_recipients.add("unknown@example.com")
    send_message(email="unknown@example.com")
    clock.shift(2 * MIN_RETRY_DELAY)

    send_message(email="next@example.com")

    assert [message["To"] for message in mailbox.messages] == ["next@example.com"]


def test_server_without_required_tls_gets_no_message(mailbox, app, settings):
    update = {"smtp_port": app.config["MAIL_PORT"], "smtp_use_tls": True}
    init_mail(app, settings.model_copy(update=update))

    send_message()

    assert mailbox.messages == []
