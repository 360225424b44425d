from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from alongside.auth.rate_limits import SIGN_IN_LIMIT
from alongside.clock import get_current_time
from alongside.console import sessions
from alongside.console.cookies import SESSION_COOKIE
from alongside.models import DeviceSession
from dev.logins import TEST_PASSWORD
from tests.auth.anonymous_client import get_mailed_code

PAGE_PATHS = [
    "/",
    "/people",
    "/people/{id}",
    "/people/{id}/export.json",
    "/people/{id}/export.zip",
    "/media/{id}",
    "/import",
    "/deleted",
    "/deleted/{id}/erase",
    "/audit",
]
FORM_PATHS = [
    "/sign-out",
    "/import",
    "/import/columns",
    "/import/preview",
    "/import/confirm",
    "/deleted/{id}/restore",
    "/deleted/{id}/erase",
]


def list_console_devices(member):
    devices = member.request("GET", f"/members/{member.id}/devices").json()["devices"]
    return [device for device in devices if device["deviceName"] == "Web console"]


def test_staff_sign_in_with_any_case_of_their_email(browser, staff):
    browser.submit_sign_in(staff.email.upper())

    assert browser.is_signed_in()


def test_volunteer_is_refused_and_gets_no_session(browser, volunteer):
    page = browser.submit_sign_in(volunteer.email)

    assert "The console is for leaders and staff" in page.text
    assert list_console_devices(volunteer) == []


@pytest.mark.parametrize("password", ["wrong", "\x00", "x" * 1000], ids=["wrong", "NUL", "long"])
def test_wrong_password_is_refused_and_keeps_the_email(browser, leader, password):
    page = browser.submit_sign_in(leader.email, password)

    assert (page.response.status_code, page.fields["email"]) == (401, leader.email)


def test_failures_share_the_rate_limit_of_the_api(browser, leader):
    browser.sign_in(leader.email, "wrong")
    for _ in range(SIGN_IN_LIMIT.max_attempts - 1):
        browser.submit_sign_in(leader.email, "wrong")

    assert "Too many attempts" in browser.submit_sign_in(leader.email).text


def test_cookies_are_http_only_secure_and_same_site(browser, leader):
    [redirect] = browser.submit_sign_in(leader.email).response.history

    attributes = [cookie.partition("; ")[2] for cookie in redirect.headers.get_list("set-cookie")]
    assert attributes == ["HttpOnly; Path=/; SameSite=lax; Secure"] * 2


@pytest.mark.parametrize("path", ["/sign-in", "/unknown"])
def test_policy_allows_no_inline_code(browser, path):
    policy = browser.open_page(path).response.headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'; script-src 'self'; style-src 'self';")


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", path) for path in PAGE_PATHS] + [("POST", path) for path in FORM_PATHS],
)
def test_route_requires_a_session(browser, method, path):
    response = browser.request(method, "/console" + path.format(id=uuid4()))

    assert response.url.path == "/console/sign-in"


@pytest.mark.parametrize("path", FORM_PATHS)
def test_form_requires_the_csrf_token(console, path):
    response = console.post("/console" + path.format(id=uuid4()), data={"csrf_token": "é"})

    assert response.status_code == 403


def test_sign_in_requires_a_csrf_cookie(browser, leader):
    fields = {"email": leader.email, "password": TEST_PASSWORD, "csrf_token": ""}

    assert browser.post("/console/sign-in", data=fields).status_code == 403


def test_sign_out_invalidates_a_copy_of_the_cookie(console, browser):
    browser.cookies.set(SESSION_COOKIE, console.cookies[SESSION_COOKIE])
    assert browser.is_signed_in()

    console.submit_form(console.open_page("/"), "/sign-out")

    assert not browser.is_signed_in()


@pytest.mark.parametrize("change", [{"role": "volunteer"}, {"active": False}])
def test_demotion_or_deactivation_applies_at_once(browser, leader, staff, change):
    browser.submit_sign_in(staff.email)

    leader.request("PATCH", f"/members/{staff.id}", json=change)

    assert not browser.is_signed_in()


def test_revocation_applies_at_once(console, leader):
    [device] = list_console_devices(leader)

    leader.request("DELETE", f"/devices/{device['id']}")

    assert not console.is_signed_in()


def test_password_reset_applies_at_once(console, browser, leader, mailer):
    browser.request_password_reset(leader.email)

    browser.reset_password(get_mailed_code(mailer, leader.email))

    assert not console.is_signed_in()


def test_session_expires(browser, leader, monkeypatch):
    monkeypatch.setattr(
        sessions, "get_current_time", lambda: get_current_time() - timedelta(days=1)
    )

    browser.submit_sign_in(leader.email)

    assert not browser.is_signed_in()


def test_sign_in_unlists_expired_console_sessions_and_keeps_phones(console, leader, session):
    yesterday = get_current_time() - timedelta(days=1)
    session.execute(
        update(DeviceSession).filter_by(member_id=leader.id).values(created_at=yesterday)
    )
    session.commit()

    console.submit_sign_in(leader.email)

    assert len(list_console_devices(leader)) == 1


def test_access_token_is_no_session_cookie(browser, leader):
    browser.cookies.set(SESSION_COOKIE, leader.access_token)

    assert not browser.is_signed_in()


def test_session_cookie_is_no_access_token(console):
    headers = {"Authorization": f"Bearer {console.cookies[SESSION_COOKIE]}"}

    assert console.get("/me", headers=headers).status_code == 401
