"""Outgoing e-mail."""

from dataclasses import dataclass
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from pathlib import Path
from typing import Protocol

import aiosmtplib
from babel.dates import format_timedelta

from alongside.config import Settings
from alongside.errors import UnavailableError
from alongside.i18n import Language, load_catalog

CATALOG_DIRECTORY = Path(__file__).parent / "mail_catalogs"
SMTP_TIMEOUT_SECONDS = 10


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


def build_code_mail(
    template_name: str,
    language: Language,
    recipient: str,
    code: str,
    lifetime: timedelta,
    **names: str,
) -> Mail:
    """Return the e-mail that delivers `code`. `names` fill the template's other placeholders."""
    catalog = load_catalog(CATALOG_DIRECTORY, language)
    values = {
        "code": code,
        "lifetime": format_timedelta(lifetime, locale=language),
        # A line break in a name is invalid in the subject, and could forge a line of the body.
        **{placeholder: " ".join(name.split()) for placeholder, name in names.items()},
    }
    return Mail(
        recipient=recipient,
        subject=catalog[f"{template_name}.subject"].format_map(values),
        body=catalog[f"{template_name}.body"].format_map(values),
    )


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
        message["Subject"] = mail.subject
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
