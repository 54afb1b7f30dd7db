from rollcall.core.database import db
from rollcall.core.mail import init_mail, queue_mail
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


def test_temporary_refusal_is_retried(mailbox):
    mailbox.failure_count = 2

    send_message()

    assert len(mailbox.messages) == 1


def test_server_without_required_tls_gets_no_message(mailbox, app, settings):
    update = {"smtp_port": app.config["MAIL_PORT"], "smtp_use_tls": True}
    init_mail(app, settings.model_copy(update=update))

    send_message()

    assert mailbox.messages == []
