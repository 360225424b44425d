import logging
from dataclasses import replace

import httpx2
import pytest

from alongside.access_log import install_query_string_filter
from alongside.dependencies import get_database
from tests.auth.anonymous_client import NEW_PASSWORD, get_error, get_mailed_code
from tests.live_server import TIMEOUT_SECONDS, run_live_server, wait_until


@pytest.fixture
def server(database_url, tmp_path, caplog):
    # The test's own HTTP client logs every URL at the INFO level.
    caplog.set_level(logging.WARNING, "httpx2")
    caplog.set_level(logging.INFO)
    install_query_string_filter()
    with run_live_server(database_url, tmp_path) as live_server:
        yield live_server


@pytest.fixture
def member(server, leader):
    base_url = f"http://{server.address}"
    with httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as http_client:
        yield replace(leader, client=http_client)


def test_access_log_omits_the_query_string(member, caplog):
    member.request("GET", "/people", params={"search": "Anna"})

    assert '"GET /people HTTP/1.1" 200' in caplog.text


def test_logs_hold_no_name_or_note(member, caplog):
    member.create_note(member.create_person(firstName="Anna"), text="In hospital")
    member.pull_page()

    assert "/sync/pull" in caplog.text
    assert [text for text in ["Anna", "In hospital"] if text in caplog.text] == []


def test_logs_hold_no_credential(server, member, caplog):
    member.request("POST", "/auth/request-password-reset", json={"email": member.email})
    mailer = server.app.state.mailer
    wait_until(lambda: mailer.sent_mail)
    body = {"resetCode": get_mailed_code(mailer, member.email), "password": NEW_PASSWORD}
    tokens = member.request("POST", "/auth/reset-password", json=body).json()

    credentials = [member.email, member.access_token, *body.values(), *tokens.values()]
    assert "/auth/reset-password" in caplog.text
    assert [credential for credential in credentials if credential in caplog.text] == []


def test_unhandled_error_is_logged_without_its_message(app, leader, caplog, monkeypatch):
    private_text = "Anna is in hospital"

    def raise_error():
        raise ValueError(private_text)

    monkeypatch.setitem(app.dependency_overrides, get_database, raise_error)

    assert get_error(leader.request("GET", "/me")) == (500, "internal_error")
    assert "Unhandled ValueError" in caplog.text
    assert private_text not in caplog.text
