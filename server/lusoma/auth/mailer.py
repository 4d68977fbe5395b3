from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from lusoma.config import Settings

_SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    async def send_code(self, *, email: str, code: str) -> None:
        """Deliver `code` to `email`, or raise `MailDeliveryError`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_code(self, *, email: str, code: str) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                _build_message(sender=settings.mail_from, recipient=email, code=code),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=_SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The cause is dropped because SMTP replies quote the recipient.
            raise MailDeliveryError(type(error).__name__) from None


def _build_message(*, sender: str, recipient: str, code: str) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Subject"] = f"{code} is your Lusoma code"
    message.set_content(
        f"Your Lusoma sign-in code is {code}. It works for 10 minutes.\n\n"
        "If you did not ask for it, you can ignore this email.\n"
    )
    return message
