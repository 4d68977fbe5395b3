"""A loopback SMTP server that keeps the messages it receives."""

from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.ports import find_free_port
from dev.stack.process import TIMEOUT_SECONDS


class Inbox(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.port = find_free_port()
        self.messages: list[Message] = []
        self.last_code: str | None = None
        self.is_rejecting = False

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)
        self.last_code = str(message["Subject"]).split()[0]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        reply = await super().handle_DATA(server, session, envelope)
        if self.is_rejecting:
            # A spam filter's reply can quote the recipient and the subject.
            return f"554 Rejected for {envelope.rcpt_tos[0]}: {self.messages[-1]['Subject']}"
        return reply


@contextmanager
def run_smtp_server() -> Iterator[Inbox]:
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=inbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
