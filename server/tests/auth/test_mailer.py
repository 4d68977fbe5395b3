import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from dev.ports import find_free_port
from lusoma.auth.mailer import MailDeliveryError, SmtpMailer


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_mailer(settings, *, port, security):
    return SmtpMailer(settings.model_copy(update={"smtp_port": port, "smtp_security": security}))


async def test_delivers_the_code(settings, smtp_server):
    mailer = create_mailer(settings, port=smtp_server.port, security="none")

    await mailer.send_code(email="student@example.com", code="048291")

    [message] = smtp_server.handler.messages
    assert message["To"] == "student@example.com"
    assert "048291" in message.get_payload()


async def test_refuses_server_without_starttls(settings, smtp_server):
    mailer = create_mailer(settings, port=smtp_server.port, security="starttls")

    with pytest.raises(MailDeliveryError):
        await mailer.send_code(email="student@example.com", code="048291")


async def test_reports_unreachable_server(settings):
    mailer = create_mailer(settings, port=find_free_port(), security="none")

    with pytest.raises(MailDeliveryError):
        await mailer.send_code(email="student@example.com", code="048291")
