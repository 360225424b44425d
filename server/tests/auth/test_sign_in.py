from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select, update

from alongside.clock import get_current_time
from alongside.models import RateLimitCounter
from dev.app import build_dev_app
from tests.auth.anonymous_client import (
    AnonymousClient,
    build_device_client,
    build_email,
    get_error,
)


def fail_sign_ins(anonymous, email, attempt_count=10):
    for _ in range(attempt_count):
        assert anonymous.sign_in(email, "wrong").status_code == 401


def expire_counters(session):
    session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))
    session.commit()


def test_sign_in_returns_tokens_for_the_member(anonymous, volunteer):
    device = build_device_client(volunteer, anonymous.sign_in(volunteer.email))

    assert device.request("GET", "/me").json()["member"]["id"] == volunteer.id


def test_email_ignores_case_and_outer_spaces(anonymous, leader):
    assert anonymous.sign_in(f" {leader.email.upper()} ").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_answer(anonymous, leader):
    wrong_password = anonymous.sign_in(leader.email, "wrong")
    unknown_email = anonymous.sign_in(build_email())

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_ten_failures_block_even_the_correct_password(anonymous, leader):
    fail_sign_ins(anonymous, leader.email)

    response = anonymous.sign_in(leader.email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_successful_sign_ins_do_not_count(anonymous, leader):
    fail_sign_ins(anonymous, leader.email, attempt_count=9)
    anonymous.sign_in(leader.email)

    assert anonymous.sign_in(leader.email).status_code == 200


def test_failures_for_another_email_do_not_block(anonymous, leader):
    fail_sign_ins(anonymous, build_email())

    assert anonymous.sign_in(leader.email).status_code == 200


@pytest.mark.parametrize(
    ("failing_address", "address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_failures_block_only_their_own_network(
    app, leader, failing_address, address, expected_status
):
    fail_sign_ins(AnonymousClient(app, failing_address), leader.email)

    assert AnonymousClient(app, address).sign_in(leader.email).status_code == expected_status


def test_limit_ends_with_its_window(anonymous, leader, session):
    fail_sign_ins(anonymous, leader.email)
    expire_counters(session)

    assert anonymous.sign_in(leader.email).status_code == 200


def test_sign_in_deletes_expired_counters(anonymous, leader, session):
    fail_sign_ins(anonymous, build_email(), attempt_count=1)
    expire_counters(session)

    anonymous.sign_in(leader.email)

    assert session.scalar(select(func.count()).select_from(RateLimitCounter)) == 1


def test_limit_holds_for_concurrent_attempts_on_two_workers(database_url, mailer, leader, tmp_path):
    apps = [build_dev_app(database_url, tmp_path, mailer) for _ in range(2)]
    with (
        AnonymousClient(apps[0], "192.0.2.1") as first,
        AnonymousClient(apps[1], "192.0.2.1") as second,
        ThreadPoolExecutor(16) as executor,
    ):
        responses = executor.map(
            lambda client: client.sign_in(leader.email, "wrong"), [first, second] * 8
        )
        statuses = sorted(response.status_code for response in responses)

    assert statuses == [401] * 10 + [429] * 6
