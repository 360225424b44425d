from tests.auth.conftest import anonymous, failing_mailer

__all__ = ["anonymous", "failing_mailer"]
