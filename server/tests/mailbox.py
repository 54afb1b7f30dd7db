"""A real SMTP server on loopback, for the tests that read mail."""

import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from rollcall.mail.smtp import init_mail


class Mailbox:
    def __init__(self):
        self.messages = []
        # The number of deliveries to refuse with a temporary error before one is accepted.
        self.failure_count = 0
        self.unknown_recipients = set()
        self.disconnects_on_quit = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.unknown_recipients:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        if self.disconnects_on_quit:
            server.transport.abort()
        return "221 Bye"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def mailbox(app, settings):
    mailbox = Mailbox()
    server = Controller(mailbox, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    server.start()
    init_mail(app, settings.model_copy(update={"smtp_port": server.port}))
    yield mailbox
    init_mail(app, settings)
    server.stop()
