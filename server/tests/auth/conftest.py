import pytest

from alongside.dependencies import get_mailer
from alongside.mail import MailUnavailableError
from dev.mailers import RecordingMailer
from tests.auth.anonymous_client import AnonymousClient


class FailingMailer(RecordingMailer):
    is_available = False

    async def send_mail(self, mail):
        if not self.is_available:
            raise MailUnavailableError("SMTP delivery failed")
        await super().send_mail(mail)


@pytest.fixture
def anonymous(app):
    return AnonymousClient(app)


@pytest.fixture
def failing_mailer(app, monkeypatch):
    mailer = FailingMailer()
    monkeypatch.setitem(app.dependency_overrides, get_mailer, lambda: mailer)
    return mailer
