from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from alongside.auth import access_tokens
from alongside.models import DeviceSession, Member
from alongside.realtime import connection
from alongside.sync.writer import notify_church_changed
from tests.member_client import create_member_client
from tests.realtime.sockets import receive_close_code, receive_pending_messages, send_message


def set_session_status(session, member, status):
    session.execute(update(DeviceSession).filter_by(member_id=member.id).values(status=status))
    session.commit()


def deactivate_member(session, member):
    session.execute(update(Member).filter_by(id=member.id).values(active=False))
    notify_church_changed(session, UUID(member.church_id))
    session.commit()


@pytest.mark.parametrize(
    "frame", ['{"type":"auth","accessToken":"x"}', '{"type":"ping"}', "not json", b"binary"]
)
def test_first_message_must_hold_a_valid_token(open_socket, frame):
    socket = open_socket()

    socket.send(frame)

    assert receive_close_code(socket) == 4401


def test_socket_that_sends_nothing_is_closed(monkeypatch, open_socket):
    monkeypatch.setattr(connection, "AUTH_TIMEOUT_SECONDS", 0.01)

    assert receive_close_code(open_socket()) == 4401


def test_unknown_message_closes_the_socket(open_socket, leader):
    socket = open_socket(leader)

    send_message(socket, type="subscribe")

    assert receive_close_code(socket) == 1008


def test_deactivated_member_cannot_connect(session, open_socket, volunteer):
    deactivate_member(session, volunteer)
    socket = open_socket()

    send_message(socket, type="auth", accessToken=volunteer.access_token)

    assert receive_close_code(socket) == 4401


def test_deactivation_closes_only_that_members_socket(session, open_socket, leader, volunteer):
    leader_socket, volunteer_socket = open_socket(leader), open_socket(volunteer)

    deactivate_member(session, volunteer)

    assert receive_close_code(volunteer_socket) == 4401
    assert receive_pending_messages(leader_socket) == []


@pytest.mark.parametrize("status", ["revoked", "ended"])
def test_change_closes_the_socket_of_an_inactive_session(
    session, open_socket, leader, volunteer, status
):
    socket = open_socket(volunteer)
    set_session_status(session, volunteer, status)

    leader.create_person()

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("full_check_interval_seconds", [0.1])
def test_sign_out_closes_the_socket_without_a_change(client, open_socket, leader):
    socket = open_socket(leader)

    client.post("/auth/sign-out", json={"refreshToken": leader.refresh_token})

    assert receive_close_code(socket) == 4401


def test_socket_closes_when_its_token_expires(monkeypatch, client, open_socket):
    monkeypatch.setattr(access_tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=2))
    member = create_member_client(client, "leader")
    socket = open_socket()

    send_message(socket, type="auth", accessToken=member.access_token)

    assert receive_close_code(socket) == 4401
