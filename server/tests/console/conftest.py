import pytest

from alongside.auth.accounts import find_account
from alongside.console.cookies import SESSION_COOKIE
from alongside.console.sessions import encode_session_token, start_console_session
from tests.console.console_client import ConsoleClient


@pytest.fixture
def browser(app):
    """A client that is not signed in."""
    return ConsoleClient(app)


@pytest.fixture
def console(app, leader, session):
    """A client that is signed in as `leader`, without the cost of a password hash."""
    account = find_account(session, leader.email)
    device_session_id = start_console_session(session, account.id, "Web console")
    session.commit()
    console_client = ConsoleClient(app)
    token = encode_session_token(app.state.settings, device_session_id, "UTC")
    console_client.cookies.set(SESSION_COOKIE, token)
    return console_client
