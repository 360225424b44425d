from dev.logins import TEST_PASSWORD
from tests.auth.anonymous_client import (
    NEW_PASSWORD,
    build_device_client,
    get_error,
    get_mailed_code,
)
from tests.team.helpers import list_audit_events, list_invites, send_invite, update_member

FORMER_MEMBER_FIELDS = {
    "authUid": None,
    "active": False,
    "email": "",
    "displayName": "Former member",
}


def delete_account(member, password=TEST_PASSWORD):
    return member.request("POST", "/me/delete", json={"password": password})


def test_church_keeps_the_notes_under_former_member(leader, volunteer):
    note_id = volunteer.create_note(volunteer.create_person())
    cursor = leader.get_cursor()

    delete_account(volunteer)

    [member] = leader.pull_page(cursor)["changes"]["members"]
    assert member.items() >= FORMER_MEMBER_FIELDS.items()
    assert leader.find_row("notes", note_id)["byMemberId"] == member["id"]


def test_deleted_account_cannot_sign_in(anonymous, volunteer):
    delete_account(volunteer)

    assert get_error(anonymous.sign_in(volunteer.email)) == (401, "invalid_credentials")


def test_every_device_is_revoked(anonymous, volunteer):
    tablet = build_device_client(volunteer, anonymous.sign_in(volunteer.email))

    delete_account(volunteer)

    assert get_error(volunteer.request("GET", "/me")) == (401, "device_revoked")
    assert get_error(anonymous.refresh_tokens(tablet.refresh_token)) == (401, "device_revoked")


def test_membership_in_a_former_church_is_anonymized_too(
    anonymous, mailer, leader, volunteer, other_church_leader
):
    send_invite(other_church_leader, volunteer.email)
    update_member(leader, volunteer, active=False)
    response = anonymous.accept_invite(get_mailed_code(mailer, volunteer.email))

    delete_account(build_device_client(volunteer, response), NEW_PASSWORD)

    assert leader.find_row("members", volunteer.id).items() >= FORMER_MEMBER_FIELDS.items()


def test_invites_to_the_address_are_deleted(volunteer, other_church_leader):
    send_invite(other_church_leader, volunteer.email)

    delete_account(volunteer)

    assert list_invites(other_church_leader) == []


def test_open_task_without_a_person_goes_to_a_leader(leader, volunteer):
    task_id = volunteer.create_row("tasks", title="Book the hall")

    delete_account(volunteer)

    assert leader.find_row("tasks", task_id)["assigneeId"] == leader.id


def test_deletion_is_audited(volunteer, session):
    delete_account(volunteer)

    assert ("account_deleted", volunteer.id) in list_audit_events(session, volunteer)


def test_former_member_cannot_be_reactivated(leader, volunteer):
    delete_account(volunteer)

    assert get_error(update_member(leader, volunteer, active=True)) == (409, "account_deleted")


def test_incorrect_password_deletes_nothing(volunteer):
    assert get_error(delete_account(volunteer, "wrong")) == (403, "incorrect_password")
    assert volunteer.request("GET", "/me").status_code == 200


def test_last_leader_cannot_delete_their_account(leader):
    assert get_error(delete_account(leader)) == (409, "last_leader")
    assert leader.request("GET", "/me").status_code == 200
