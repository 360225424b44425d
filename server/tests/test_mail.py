import asyncio
from datetime import timedelta
from email import message_from_bytes, policy
from string import Formatter

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from alongside.config import Settings
from alongside.i18n import LANGUAGES, load_catalog
from alongside.mail import (
    CATALOG_DIRECTORY,
    Mail,
    MailUnavailableError,
    SmtpMailer,
    build_code_mail,
)

MAIL = Mail("noor@example.com", "Rejoignez l’Église", "Voilà le code\n")
CODE = "ABCD-EFGH-JKLM"


class SmtpInbox:
    """An aiosmtpd handler that delivers through `SmtpMailer` to itself, on loopback."""

    def __init__(self, settings):
        self.settings = settings
        self.envelopes = []
        self.logins = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply

    def deliver_mail(self, mail, **setting_overrides):
        asyncio.run(self._deliver_mail(mail, setting_overrides))

    async def _deliver_mail(self, mail, setting_overrides):
        loop = asyncio.get_running_loop()
        async with await loop.create_server(self._create_protocol, "127.0.0.1", 0) as server:
            smtp_settings = {
                "smtp_host": "127.0.0.1",
                "smtp_port": server.sockets[0].getsockname()[1],
                "smtp_security": "none",
                "mail_from": "Alongside <alongside@example.com>",
            }
            settings = Settings(**self.settings.model_dump() | smtp_settings | setting_overrides)
            await SmtpMailer(settings).send_mail(mail)

    def _create_protocol(self):
        return SMTP(
            self, hostname="localhost", authenticator=self._record_login, auth_require_tls=False
        )

    def _record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)


@pytest.fixture
def inbox(app):
    return SmtpInbox(app.state.settings)


def get_placeholders_by_key(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in load_catalog(CATALOG_DIRECTORY, language).items()
    }


def build_invite_mail(language="en", church="Grace"):
    lifetime = timedelta(days=14)
    return build_code_mail(
        "invite", language, MAIL.recipient, CODE, lifetime, church=church, inviter="Ruth"
    )


def test_mail_arrives_with_its_non_ascii_text(inbox):
    inbox.deliver_mail(MAIL)

    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("alongside@example.com", [MAIL.recipient])
    assert message["Subject"] == MAIL.subject
    assert message.get_content().splitlines() == MAIL.body.splitlines()


def test_mailer_authenticates_with_the_configured_credentials(inbox):
    inbox.deliver_mail(MAIL, smtp_username="church", smtp_password="smtp-password")

    assert inbox.logins == [(b"church", b"smtp-password")]


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_mailer_never_falls_back_to_plain_text(inbox, security):
    with pytest.raises(MailUnavailableError):
        inbox.deliver_mail(MAIL, smtp_security=security)

    assert inbox.envelopes == []


def test_refused_delivery_is_reported(inbox):
    inbox.reply = "550 Refused"

    with pytest.raises(MailUnavailableError, match="SMTPDataError"):
        inbox.deliver_mail(MAIL)


def test_missing_setting_is_reported(inbox):
    with pytest.raises(MailUnavailableError, match="MAIL_FROM"):
        inbox.deliver_mail(MAIL, mail_from=None)


@pytest.mark.parametrize("language", LANGUAGES)
def test_catalog_has_the_keys_and_placeholders_of_the_english_one(language):
    assert get_placeholders_by_key(language) == get_placeholders_by_key("en")


@pytest.mark.parametrize("language", LANGUAGES)
def test_code_is_on_a_line_of_its_own(language):
    assert CODE in build_invite_mail(language).body.splitlines()


def test_church_name_stays_one_line_of_text():
    mail = build_invite_mail(church="Grace\r\nBcc: {code}")

    assert mail.subject == "Join Grace Bcc: {code} on Alongside"
