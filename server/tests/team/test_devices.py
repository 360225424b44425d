import psycopg

from alongside.sync.writer import CHANGE_CHANNEL
from tests.auth.anonymous_client import build_device_client, get_error, get_mailed_code
from tests.team.helpers import list_audit_events, update_member


def request_devices(actor, member):
    return actor.request("GET", f"/members/{member.id}/devices")


def list_devices(actor, member):
    return request_devices(actor, member).json()["devices"]


def revoke_device(actor, device):
    return actor.request("DELETE", f"/devices/{device['id']}")


def test_list_marks_the_current_device(anonymous, volunteer):
    anonymous.sign_in(volunteer.email, deviceName="Tablet")

    devices = list_devices(volunteer, volunteer)

    summaries = [(item["deviceName"], item["current"], item["signedIn"]) for item in devices]
    assert summaries == [("Tablet", False, True), ("Test phone", True, True)]


def test_refresh_updates_the_last_seen_time(anonymous, volunteer):
    anonymous.sign_in(volunteer.email, deviceName="Tablet")

    anonymous.refresh_tokens(volunteer.refresh_token)

    [device] = (item for item in list_devices(volunteer, volunteer) if item["current"])
    assert device["lastSeenAt"] > device["signedInAt"]


def test_signed_out_device_is_not_listed(anonymous, leader, volunteer):
    anonymous.sign_out(volunteer.refresh_token)

    assert list_devices(leader, volunteer) == []


def test_revoked_device_is_told_on_a_request_and_on_a_refresh(anonymous, staff, volunteer):
    revoke_device(staff, list_devices(staff, volunteer)[0])

    assert get_error(volunteer.request("GET", "/sync/pull")) == (401, "device_revoked")
    assert get_error(anonymous.refresh_tokens(volunteer.refresh_token)) == (401, "device_revoked")


def test_member_revokes_one_of_their_own_devices(anonymous, volunteer):
    [lost_device] = list_devices(volunteer, volunteer)
    tablet = build_device_client(volunteer, anonymous.sign_in(volunteer.email, deviceName="Tablet"))

    revoke_device(tablet, lost_device)

    assert [device["deviceName"] for device in list_devices(tablet, volunteer)] == ["Tablet"]


def test_device_stays_revocable_after_a_password_reset(anonymous, mailer, leader, volunteer):
    anonymous.request_password_reset(volunteer.email)
    anonymous.reset_password(get_mailed_code(mailer, volunteer.email))
    [lost_device] = (item for item in list_devices(leader, volunteer) if not item["signedIn"])

    revoke_device(leader, lost_device)

    assert get_error(anonymous.refresh_tokens(volunteer.refresh_token)) == (401, "device_revoked")


def test_device_of_a_deactivated_member_can_be_revoked(leader, volunteer):
    update_member(leader, volunteer, active=False)

    revoke_device(leader, list_devices(leader, volunteer)[0])

    assert get_error(volunteer.request("GET", "/me")) == (401, "device_revoked")


def test_sign_out_does_not_undo_a_revocation(anonymous, leader, volunteer):
    revoke_device(leader, list_devices(leader, volunteer)[0])

    anonymous.sign_out(volunteer.refresh_token)

    assert get_error(volunteer.request("GET", "/me")) == (401, "device_revoked")


def test_repeated_revocation_succeeds_and_is_audited_once(leader, volunteer, session):
    [device] = list_devices(leader, volunteer)

    statuses = [revoke_device(leader, device).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_audit_events(session, volunteer) == [("device_revoked", leader.id)]


def test_revocation_notifies_the_listeners_of_the_church(database_url, leader, volunteer):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {CHANGE_CHANNEL}")

        revoke_device(leader, list_devices(leader, volunteer)[0])

        [notification] = connection.notifies(timeout=30, stop_after=1)
    assert notification.payload == leader.church_id


def test_volunteer_cannot_manage_the_devices_of_others(leader, volunteer):
    [device] = list_devices(leader, leader)

    assert get_error(request_devices(volunteer, leader)) == (403, "forbidden")
    assert get_error(revoke_device(volunteer, device)) == (403, "forbidden")


def test_devices_of_another_church_are_not_found(leader, other_church_leader):
    [device] = list_devices(leader, leader)

    assert get_error(request_devices(other_church_leader, leader)) == (404, "not_found")
    assert get_error(revoke_device(other_church_leader, device)) == (404, "not_found")
