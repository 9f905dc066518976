from collections.abc import Iterator
from email import message_from_bytes, policy
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from halka import jobs
from halka.settings import Settings
from tests.servers import find_free_port

OPERATOR_EMAIL = "operator@example.org"


class Mailbox:
    """An aiosmtpd handler that keeps messages, after refusing the first `refusal_count`."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []
        self.refusal_count = 0

    async def handle_DATA(self, _: object, __: object, envelope: Envelope) -> str:  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return "451 Try again later"
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def get_only_body(self) -> str:
        [message] = self.messages
        body = message.get_body(("plain",))
        assert body is not None
        return str(body.get_content())


@pytest.fixture
def mailbox(settings: Settings, monkeypatch: pytest.MonkeyPatch) -> Iterator[Mailbox]:
    """A loopback SMTP server, to which the in-process app mails at once instead of by a worker."""
    handler = Mailbox()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port, ready_timeout=60)
    monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
    monkeypatch.setattr(settings, "smtp_port", handler.port)
    monkeypatch.setattr(settings, "smtp_security", "none")
    monkeypatch.setattr(settings, "operator_email", OPERATOR_EMAIL)
    monkeypatch.setitem(jobs.app.conf, "task_always_eager", True)
    controller.start()
    yield handler
    controller.stop()
