"""The app's side of /ws."""

import json

from websockets.exceptions import ConnectionClosed

from tests.live_server import TIMEOUT_SECONDS


def send_message(socket, **message):
    socket.send(json.dumps(message))


def receive_message(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def receive_pending_messages(socket):
    """Send a ping, and return the messages that precede its pong."""
    send_message(socket, type="ping")
    return list(iter(lambda: receive_message(socket), {"type": "pong"}))


def receive_close_code(socket):
    """Return the close code, and fail if a message arrives instead."""
    try:
        message = receive_message(socket)
    except ConnectionClosed as error:
        return error.rcvd.code
    raise AssertionError(f"expected the socket to close, received {message}")


def build_changed_message(member):
    return {"type": "changed", "cursor": member.get_cursor()}
