"""Outgoing e-mail."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from alongside.config import Settings
from alongside.errors import UnavailableError

SMTP_TIMEOUT_SECONDS = 10


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `MailUnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        if settings.smtp_host is None or settings.mail_from is None:
            raise MailUnavailableError("SMTP_HOST and MAIL_FROM must be set to send e-mail")

        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = mail.recipient
        # A subject can contain a church's name, and a header cannot contain a line break.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=settings.smtp_host)
        message.set_content(mail.body)
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from error
