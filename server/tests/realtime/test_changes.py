import psycopg
from websockets.sync.client import connect

from tests.live_server import run_live_server, wait_until
from tests.realtime.sockets import (
    build_changed_message,
    receive_close_code,
    receive_message,
    receive_pending_messages,
    send_message,
)


def terminate_backends(database_url):
    """Close every connection to the test database, as a PostgreSQL restart does."""
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, timeout => 30000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = current_user"
            " AND pid <> pg_backend_pid()"
            # The listeners go last, so that they are still disconnected when this returns.
            " ORDER BY starts_with(query, 'LISTEN')"
        )


def test_push_sends_each_member_their_own_cursor(open_socket, leader, volunteer):
    leader_socket, volunteer_socket = open_socket(leader), open_socket(volunteer)

    leader.create_person()

    assert receive_message(leader_socket) == build_changed_message(leader)
    assert receive_message(volunteer_socket) == build_changed_message(volunteer)


def test_another_church_receives_nothing(open_socket, leader, other_church_leader):
    socket, other_socket = open_socket(leader), open_socket(other_church_leader)

    leader.create_person()
    receive_message(socket)

    assert receive_pending_messages(other_socket) == []


def test_idle_socket_holds_no_pooled_connection(server, open_socket, leader):
    open_socket(leader)

    wait_until(lambda: server.count_pooled_connections_in_use() == 0)


def test_change_during_a_database_restart_is_delivered(database_url, open_socket, leader):
    socket = open_socket(leader)

    terminate_backends(database_url)
    leader.create_person()

    assert receive_message(socket) == build_changed_message(leader)


def test_notifications_resume_after_a_database_restart(database_url, open_socket, leader):
    socket = open_socket(leader)
    terminate_backends(database_url)
    leader.create_person()
    receive_message(socket)

    leader.create_person()

    assert receive_message(socket) == build_changed_message(leader)


def test_server_without_a_database_starts_and_asks_sockets_to_retry(tmp_path, leader):
    # `host` names a directory in which no PostgreSQL socket exists.
    with (
        run_live_server(f"postgresql:///alongside?host={tmp_path}", tmp_path) as server,
        connect(f"ws://{server.address}/ws", proxy=None) as socket,
    ):
        send_message(socket, type="auth", accessToken=leader.access_token)

        assert receive_close_code(socket) == 1013
