import pytest

from tests.auth.anonymous_client import build_device_client, get_error, get_mailed_code
from tests.member_client import create_member_client
from tests.team.helpers import list_audit_events, race_requests, send_invite, update_member


@pytest.fixture
def second_leader(client, leader):
    return create_member_client(client, "leader", leader.church_id)


def test_me_returns_the_member_the_church_and_the_role(volunteer):
    assert volunteer.request("GET", "/me").json() == {
        "member": volunteer.find_row("members", volunteer.id),
        "church": volunteer.find_row("churches", volunteer.church_id),
        "role": "volunteer",
    }


@pytest.mark.parametrize(
    ("path", "field", "table"), [("/me", "displayName", "members"), ("/church", "name", "churches")]
)
def test_new_name_reaches_other_members(staff, volunteer, path, field, table):
    cursor = volunteer.get_cursor()

    row = staff.request("PATCH", path, json={field: " Grace "}).json()

    assert row[field] == "Grace"
    assert volunteer.pull_page(cursor)["changes"][table] == [row]


@pytest.mark.parametrize(("path", "field"), [("/me", "displayName"), ("/church", "name")])
def test_blank_name_is_rejected(leader, path, field):
    assert get_error(leader.request("PATCH", path, json={field: " "})) == (422, "invalid_input")


def test_volunteer_cannot_rename_the_church(volunteer):
    response = volunteer.request("PATCH", "/church", json={"name": "Grace"})

    assert get_error(response) == (403, "forbidden")


def test_role_change_applies_to_the_current_access_token(leader, volunteer):
    update_member(leader, volunteer, role="staff")

    assert volunteer.request("GET", "/me").json()["role"] == "staff"


def test_member_change_reaches_other_members(leader, staff, volunteer):
    cursor = leader.get_cursor()

    row = update_member(staff, volunteer, role="volunteer", active=False).json()

    assert row["active"] is False
    assert leader.pull_page(cursor)["changes"]["members"] == [row]


def test_deactivated_member_has_no_membership(anonymous, leader, volunteer):
    update_member(leader, volunteer, active=False)

    assert get_error(volunteer.request("GET", "/me")) == (403, "no_membership")
    assert get_error(anonymous.refresh_tokens(volunteer.refresh_token)) == (403, "no_membership")


def test_reactivation_applies_to_a_session_started_while_inactive(anonymous, leader, volunteer):
    update_member(leader, volunteer, active=False)
    device = build_device_client(volunteer, anonymous.sign_in(volunteer.email))

    update_member(leader, volunteer, active=True)

    assert device.request("GET", "/me").json()["member"]["id"] == volunteer.id


def test_member_of_another_church_cannot_be_reactivated(
    anonymous, leader, volunteer, other_church_leader, mailer
):
    update_member(leader, volunteer, active=False)
    send_invite(other_church_leader, volunteer.email)
    anonymous.accept_invite(get_mailed_code(mailer, volunteer.email))

    assert get_error(update_member(leader, volunteer, active=True)) == (409, "already_member")


def test_each_change_is_audited_once(leader, volunteer, session):
    for change in [{"role": "staff"}, {"active": False}, {"active": False}, {"active": True}]:
        update_member(leader, volunteer, **change)

    assert list_audit_events(session, volunteer) == [
        ("member_deactivated", leader.id),
        ("member_reactivated", leader.id),
        ("role_changed", leader.id),
    ]


def test_volunteer_cannot_deactivate(volunteer, other_volunteer):
    assert get_error(update_member(volunteer, other_volunteer, active=False)) == (403, "forbidden")


def test_staff_cannot_change_a_role(staff, volunteer):
    assert get_error(update_member(staff, volunteer, role="staff")) == (403, "forbidden")


@pytest.mark.parametrize("active", [False, True])
def test_staff_cannot_deactivate_or_reactivate_a_leader(leader, second_leader, staff, active):
    update_member(leader, second_leader, active=not active)

    assert get_error(update_member(staff, second_leader, active=active)) == (403, "forbidden")


def test_member_of_another_church_is_not_found(other_church_leader, volunteer):
    response = update_member(other_church_leader, volunteer, active=False)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("change", [{"role": "staff"}, {"active": False}])
def test_last_active_leader_stays(leader, second_leader, change):
    update_member(leader, second_leader, active=False)

    assert get_error(update_member(leader, leader, **change)) == (409, "last_leader")


def test_one_of_two_leaders_who_resign_concurrently_stays(leader, second_leader, session):
    responses = race_requests(
        session,
        leader.church_id,
        lambda: update_member(leader, leader, role="staff"),
        lambda: update_member(second_leader, second_leader, active=False),
    )

    assert [response.status_code for response in responses] == [200, 409]


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [({"role": "staff"}, "forbidden"), ({"active": False}, "no_membership")],
)
def test_concurrent_request_cannot_undo_the_loss_of_a_role(
    leader, second_leader, session, change, expected_code
):
    _, response = race_requests(
        session,
        leader.church_id,
        lambda: update_member(leader, second_leader, **change),
        lambda: update_member(second_leader, second_leader, role="leader", active=True),
    )

    assert get_error(response) == (403, expected_code)
