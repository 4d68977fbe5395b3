import pytest

from dev.ports import find_free_port
from dev.stack.smtp import run_smtp_server
from lusoma.auth.mailer import MailDeliveryError, SmtpMailer


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


def create_mailer(settings, *, port, security):
    return SmtpMailer(settings.model_copy(update={"smtp_port": port, "smtp_security": security}))


async def test_delivers_the_code(settings, inbox):
    mailer = create_mailer(settings, port=inbox.port, security="none")

    await mailer.send_code(email="student@example.com", code="048291")

    [message] = inbox.messages
    assert message["To"] == "student@example.com"
    assert "048291" in message.get_payload()


async def test_refuses_server_without_starttls(settings, inbox):
    mailer = create_mailer(settings, port=inbox.port, security="starttls")

    with pytest.raises(MailDeliveryError):
        await mailer.send_code(email="student@example.com", code="048291")


async def test_reports_unreachable_server(settings):
    mailer = create_mailer(settings, port=find_free_port(), security="none")

    with pytest.raises(MailDeliveryError):
        await mailer.send_code(email="student@example.com", code="048291")
