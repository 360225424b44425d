from uuid import UUID

import pytest
from sqlalchemy import update

from alongside.clock import get_current_time
from alongside.dependencies import get_mailer
from alongside.models import Invite
from tests.auth.anonymous_client import (
    NEW_PASSWORD,
    AnonymousClient,
    build_device_client,
    build_email,
    get_error,
    get_mailed_code,
    list_mail,
)
from tests.member_client import create_member_client
from tests.team.helpers import list_invites, race_requests, send_invite, update_member


@pytest.fixture
def email():
    return build_email()


def resend_invite(member, invite):
    return member.request("POST", f"/invites/{invite['id']}/resend")


def revoke_invite(member, invite):
    return member.request("DELETE", f"/invites/{invite['id']}")


def replace_invite(member, invite):
    return send_invite(member, invite["email"])


def test_invite_is_listed_without_its_code(leader, email):
    invite = send_invite(leader, f" {email.upper()} ", "staff").json()

    assert list_invites(leader) == [invite]
    assert (invite["email"], invite["role"]) == (email, "staff")
    assert set(invite) == {"id", "email", "role", "createdAt", "expiresAt", "sentAt"}


def test_invite_mail_uses_the_language_of_the_request(leader, mailer, email):
    send_invite(leader, email, headers={"Accept-Language": "fr-FR"})

    assert list_mail(mailer, email)[0].subject == "Rejoignez Church sur Alongside"


def test_invalid_address_is_rejected(leader):
    assert get_error(send_invite(leader, "not an address")) == (422, "invalid_input")


def test_active_member_cannot_be_invited(leader, volunteer):
    assert get_error(send_invite(leader, volunteer.email)) == (409, "already_member")


def test_second_invite_to_an_address_replaces_the_first(leader, email):
    send_invite(leader, email, "volunteer")

    send_invite(leader, email, "staff")

    assert [invite["role"] for invite in list_invites(leader)] == ["staff"]


@pytest.mark.parametrize("change_invite", [resend_invite, revoke_invite, replace_invite])
def test_changing_an_invite_invalidates_its_code(anonymous, staff, mailer, email, change_invite):
    invite = send_invite(staff, email).json()
    invite_code = get_mailed_code(mailer, email)

    change_invite(staff, invite)

    assert get_error(anonymous.accept_invite(invite_code)) == (422, "invalid_code")


def test_failed_send_is_reported_and_listed_as_unsent(leader, failing_mailer, email):
    response = send_invite(leader, email)

    assert get_error(response) == (503, "mail_unavailable")
    assert [invite["sentAt"] for invite in list_invites(leader)] == [None]


def test_unsent_invite_can_be_resent(anonymous, leader, failing_mailer, email):
    send_invite(leader, email)
    failing_mailer.is_available = True

    resend_invite(leader, list_invites(leader)[0])

    assert list_invites(leader)[0]["sentAt"] is not None
    assert anonymous.accept_invite(get_mailed_code(failing_mailer, email)).status_code == 200


def test_sending_holds_no_database_connection(app, leader, email, monkeypatch):
    connection_counts = []

    class ConnectionCountingMailer:
        async def send_mail(self, mail):
            connection_counts.append(app.state.database.engine.pool.checkedout())

    monkeypatch.setitem(app.dependency_overrides, get_mailer, ConnectionCountingMailer)

    send_invite(leader, email)

    assert connection_counts == [0]


@pytest.mark.parametrize("role", ["leader", "staff"])
def test_staff_can_invite_only_volunteers(staff, email, role):
    assert get_error(send_invite(staff, email, role)) == (403, "forbidden")


@pytest.mark.parametrize("change_invite", [resend_invite, revoke_invite, replace_invite])
def test_staff_cannot_change_an_invite_for_a_leader(leader, staff, email, change_invite):
    invite = send_invite(leader, email, "leader").json()

    assert get_error(change_invite(staff, invite)) == (403, "forbidden")
    assert list_invites(leader) == [invite]


@pytest.mark.parametrize("role", ["leader", "staff"])
def test_staff_cannot_invite_a_deactivated_manager(client, leader, staff, role):
    member = create_member_client(client, role, leader.church_id)
    update_member(leader, member, active=False)

    assert get_error(send_invite(staff, member.email, "volunteer")) == (403, "forbidden")


@pytest.mark.parametrize("change_invite", [resend_invite, revoke_invite])
def test_invite_of_another_church_is_not_found(leader, other_church_leader, email, change_invite):
    invite = send_invite(leader, email).json()

    assert get_error(change_invite(other_church_leader, invite)) == (404, "not_found")
    assert list_invites(other_church_leader) == []


@pytest.mark.parametrize(
    ("change", "expected_roles"),
    [({"active": False}, []), ({"role": "volunteer"}, []), ({"role": "staff"}, ["volunteer"])],
)
def test_invites_do_not_outlast_the_right_to_send_them(client, leader, change, expected_roles):
    inviter = create_member_client(client, "leader", leader.church_id)
    for role in ["leader", "staff", "volunteer"]:
        send_invite(inviter, build_email(), role)

    update_member(leader, inviter, **change)

    assert [invite["role"] for invite in list_invites(leader)] == expected_roles


def test_accepting_signs_in_with_the_invited_role(anonymous, leader, mailer, email):
    send_invite(leader, email, "staff")

    response = anonymous.accept_invite(get_mailed_code(mailer, email))

    member = build_device_client(leader, response).request("GET", "/me").json()["member"]
    assert (member["displayName"], member["email"], member["role"]) == ("Noor", email, "staff")
    assert leader.find_row("members", member["id"]) == member


def test_code_ignores_case_and_spaces(anonymous, leader, mailer, email):
    send_invite(leader, email)

    anonymous.accept_invite(get_mailed_code(mailer, email).lower().replace("-", " "))

    assert anonymous.sign_in(email, NEW_PASSWORD).status_code == 200


def test_expired_code_is_rejected(anonymous, leader, mailer, email, session):
    invite_id = UUID(send_invite(leader, email).json()["id"])
    session.execute(update(Invite).filter_by(id=invite_id).values(expires_at=get_current_time()))
    session.commit()

    response = anonymous.accept_invite(get_mailed_code(mailer, email))

    assert get_error(response) == (422, "invalid_code")


def test_code_works_once_for_concurrent_requests(app, anonymous, leader, mailer, email, session):
    send_invite(leader, email)
    invite_code = get_mailed_code(mailer, email)

    _, second = race_requests(
        session,
        leader.church_id,
        lambda: AnonymousClient(app).accept_invite(invite_code, "first-password"),
        lambda: AnonymousClient(app).accept_invite(invite_code, "second-password"),
    )

    assert get_error(second) == (422, "invalid_code")
    assert anonymous.sign_in(email, "first-password").status_code == 200


def test_invalid_codes_block_only_their_client_address(app, anonymous, leader, mailer, email):
    send_invite(leader, email)
    invite_code = get_mailed_code(mailer, email)
    for _ in range(20):
        anonymous.accept_invite("AAAA-AAAA-AAAA")

    assert get_error(anonymous.accept_invite(invite_code)) == (429, "rate_limited")
    assert AnonymousClient(app).accept_invite(invite_code).status_code == 200


def test_returning_member_keeps_their_id_and_not_their_sessions(anonymous, leader, staff, mailer):
    update_member(leader, staff, active=False)
    send_invite(leader, staff.email, "volunteer")

    anonymous.accept_invite(get_mailed_code(mailer, staff.email))

    member = leader.find_row("members", staff.id)
    assert (member["active"], member["role"]) == (True, "volunteer")
    assert get_error(anonymous.refresh_tokens(staff.refresh_token)) == (401, "invalid_token")


def test_deactivated_member_cannot_return_on_an_earlier_invite(anonymous, leader, staff, mailer):
    update_member(leader, staff, active=False)
    send_invite(leader, staff.email)
    update_member(leader, staff, active=True)
    update_member(leader, staff, active=False)

    response = anonymous.accept_invite(get_mailed_code(mailer, staff.email))

    assert get_error(response) == (422, "invalid_code")


def test_member_of_another_church_cannot_accept(anonymous, leader, other_church_leader, mailer):
    send_invite(other_church_leader, leader.email)

    response = anonymous.accept_invite(get_mailed_code(mailer, leader.email))

    assert get_error(response) == (409, "already_member")
    assert anonymous.sign_in(leader.email).status_code == 200
    assert len(list_invites(other_church_leader)) == 1
