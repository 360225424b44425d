from sqlalchemy import event, update

from alongside.clock import get_current_time
from alongside.models import PasswordReset
from dev.logins import TEST_PASSWORD
from tests.auth.anonymous_client import (
    NEW_PASSWORD,
    AnonymousClient,
    build_device_client,
    build_email,
    get_error,
    get_mailed_code,
    list_mail,
)


def request_reset_code(anonymous, mailer, member):
    anonymous.request_password_reset(member.email)
    return get_mailed_code(mailer, member.email)


def change_password(member, current_password=TEST_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return member.request("POST", "/auth/change-password", json=body)


def test_reset_replaces_the_password(anonymous, mailer, leader):
    anonymous.reset_password(request_reset_code(anonymous, mailer, leader))

    assert anonymous.sign_in(leader.email, TEST_PASSWORD).status_code == 401
    assert anonymous.sign_in(leader.email, NEW_PASSWORD).status_code == 200


def test_reset_leaves_only_its_own_session(anonymous, mailer, leader):
    response = anonymous.reset_password(request_reset_code(anonymous, mailer, leader))

    assert build_device_client(leader, response).request("GET", "/me").status_code == 200
    assert get_error(anonymous.refresh_tokens(leader.refresh_token)) == (401, "invalid_token")


def test_reset_invalidates_every_code_of_the_account(anonymous, mailer, leader):
    reset_codes = [request_reset_code(anonymous, mailer, leader) for _ in range(2)]
    anonymous.reset_password(reset_codes[0])

    errors = [get_error(anonymous.reset_password(reset_code)) for reset_code in reset_codes]

    assert errors == [(422, "invalid_code")] * 2


def test_expired_reset_code_is_rejected(anonymous, mailer, leader, session):
    reset_code = request_reset_code(anonymous, mailer, leader)
    session.execute(update(PasswordReset).values(expires_at=get_current_time()))
    session.commit()

    assert get_error(anonymous.reset_password(reset_code)) == (422, "invalid_code")


def test_short_password_does_not_consume_the_reset_code(anonymous, mailer, leader):
    reset_code = request_reset_code(anonymous, mailer, leader)

    assert get_error(anonymous.reset_password(reset_code, "short")) == (422, "invalid_input")
    assert anonymous.reset_password(reset_code).status_code == 200


def test_reset_mail_uses_the_language_of_the_request(anonymous, mailer, leader):
    anonymous.request_password_reset(leader.email, headers={"Accept-Language": "es-MX"})

    assert "caduca en 1 hora" in list_mail(mailer, leader.email)[0].body


def test_unknown_address_gets_the_same_answer_and_no_mail(anonymous, mailer, leader):
    unknown_email = build_email()

    known = anonymous.request_password_reset(leader.email)
    unknown = anonymous.request_password_reset(unknown_email)

    assert (unknown.status_code, unknown.headers) == (known.status_code, known.headers)
    assert list_mail(mailer, unknown_email) == []


def test_reset_request_is_answered_before_the_account_is_looked_up(app, leader):
    steps = []

    def record_lookup(statement, **_):
        if "FROM accounts" in statement:
            steps.append("account lookup")

    async def record_response(scope, receive, send):
        async def send_and_record(message):
            steps.append(message["type"])
            await send(message)

        await app(scope, receive, send_and_record)

    listener = (app.state.database.engine, "before_cursor_execute", record_lookup)
    event.listen(*listener, named=True)
    AnonymousClient(record_response).request_password_reset(leader.email)
    event.remove(*listener)

    assert steps == ["http.response.start", "http.response.body", "account lookup"]


def test_failed_reset_mail_is_reported_only_in_the_log(anonymous, leader, failing_mailer, caplog):
    response = anonymous.request_password_reset(leader.email)

    assert response.status_code == 204
    assert "Password reset e-mail not sent: SMTP delivery failed" in caplog.messages


def test_member_can_reset_after_others_exhaust_the_mail_limit(app, anonymous, mailer, leader):
    reset_codes = [request_reset_code(AnonymousClient(app), mailer, leader) for _ in range(5)]

    assert get_error(anonymous.request_password_reset(leader.email)) == (429, "rate_limited")
    assert anonymous.reset_password(reset_codes[0]).status_code == 200


def test_reset_requests_are_limited_per_client_address(anonymous):
    statuses = [anonymous.request_password_reset(build_email()).status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]


def test_invalid_reset_codes_are_limited(anonymous):
    statuses = [anonymous.reset_password("AAAA-AAAA-AAAA").status_code for _ in range(21)]

    assert statuses == [422] * 20 + [429]


def test_change_replaces_the_password(anonymous, leader):
    change_password(leader)

    assert anonymous.sign_in(leader.email, TEST_PASSWORD).status_code == 401
    assert anonymous.sign_in(leader.email, NEW_PASSWORD).status_code == 200


def test_change_ends_only_the_other_sessions(anonymous, leader):
    other_device = build_device_client(leader, anonymous.sign_in(leader.email))

    change_password(leader)

    assert leader.request("GET", "/me").status_code == 200
    assert get_error(other_device.request("GET", "/me")) == (401, "invalid_token")


def test_incorrect_current_password_changes_nothing(anonymous, leader):
    response = change_password(leader, "wrong")

    assert get_error(response) == (403, "incorrect_password")
    assert anonymous.sign_in(leader.email, TEST_PASSWORD).status_code == 200


def test_incorrect_current_passwords_are_limited_per_device(anonymous, leader):
    other_device = build_device_client(leader, anonymous.sign_in(leader.email))
    for _ in range(10):
        change_password(other_device, "wrong")

    assert get_error(change_password(other_device)) == (429, "rate_limited")
    assert change_password(leader).status_code == 204
