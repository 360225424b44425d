"""Sockets connect to a second server, so every change reaches them from another worker."""

from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from alongside.realtime import listener
from tests.live_server import run_live_server
from tests.realtime.sockets import receive_pending_messages, send_message


@pytest.fixture
def full_check_interval_seconds():
    """Longer than any test, so that the periodic check cannot hide a lost notification."""
    return 3600


@pytest.fixture
def server(app, database_url, monkeypatch, full_check_interval_seconds):
    monkeypatch.setattr(listener, "FULL_CHECK_INTERVAL_SECONDS", full_check_interval_seconds)
    with run_live_server(database_url, app.state.settings.media_directory) as live_server:
        yield live_server


@pytest.fixture
def open_socket(server):
    """Return a function that opens a socket, authenticated when it is given a member."""
    with ExitStack() as sockets:

        def open_member_socket(member=None):
            socket = sockets.enter_context(connect(f"ws://{server.address}/ws", proxy=None))
            if member:
                send_message(socket, type="auth", accessToken=member.access_token)
                assert receive_pending_messages(socket) == []
            return socket

        yield open_member_socket
