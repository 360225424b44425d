"""A real Uvicorn server, for what TestClient cannot do: partial bodies and socket timeouts."""

import socket
import threading
import time
from contextlib import contextmanager
from dataclasses import dataclass

import uvicorn
from fastapi import FastAPI

from dev.app import build_dev_app
from dev.mailers import RecordingMailer

TIMEOUT_SECONDS = 30


@dataclass
class LiveServer:
    app: FastAPI
    address: str

    def count_pooled_connections_in_use(self):
        return self.app.state.database.engine.pool.checkedout()


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition was false for {TIMEOUT_SECONDS} s"
        time.sleep(0.01)


@contextmanager
def run_live_server(database_url, media_directory):
    app = build_dev_app(database_url, media_directory, RecordingMailer())
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield LiveServer(app, f"127.0.0.1:{listener.getsockname()[1]}")
        finally:
            server.should_exit = True
            wait_until(lambda: not thread.is_alive())
