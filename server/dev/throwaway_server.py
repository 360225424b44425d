"""Serves the API on a throwaway database, for the app's integration and end-to-end tests.

Prints one JSON line with its addresses, and stops when standard input closes. Given the database
URL and the media directory of a running server as arguments, it is a second worker of that server.
"""

import json
import signal
import socket
import sys
import tempfile
import threading
from pathlib import Path
from typing import cast
from uuid import UUID, uuid4

import uvicorn
from fastapi import APIRouter
from sqlalchemy import event, select
from sqlalchemy.orm import Session

from alongside.auth.device_sessions import issue_tokens, start_device_session
from alongside.auth.schemas import Tokens
from alongside.dependencies import (
    DatabaseDependency,
    MailerDependency,
    SessionDependency,
    SettingsDependency,
)
from alongside.mail import Mail
from alongside.models import Note, Role
from alongside.schemas import ApiModel
from dev.app import build_dev_app
from dev.databases import create_throwaway_database
from dev.logins import TEST_PASSWORD, create_empty_church, create_login
from dev.mailers import RecordingMailer
from dev.seed import seed_database

router = APIRouter(prefix="/dev")
#: Not served by the first process, which must live to drop the database.
worker_router = APIRouter(prefix="/dev")


class LoginRequest(ApiModel):
    role: Role
    display_name: str
    #: Omitted to create a new church.
    church_id: UUID | None = None


class Login(ApiModel):
    church_id: UUID
    member_id: UUID
    email: str
    password: str
    tokens: Tokens


class KillRequest(ApiModel):
    table_name: str
    after_commit: bool


@router.post("/logins")
def create_test_login(
    body: LoginRequest, session: SessionDependency, settings: SettingsDependency
) -> Login:
    church_id = body.church_id or create_empty_church(session, "Test Church").id
    email = f"{uuid4().hex[:12]}@example.com"
    member = create_login(session, church_id, body.role, body.display_name, email)
    device_session = start_device_session(session, cast(UUID, member.auth_uid), "Test client")
    return Login(
        church_id=church_id,
        member_id=member.id,
        email=email,
        password=TEST_PASSWORD,
        tokens=issue_tokens(session, settings, device_session),
    )


@router.post("/seed", status_code=204)
def seed_sample_church(session: SessionDependency) -> None:
    seed_database(session)


@router.get("/churches/{church_id}/note-texts")
def list_note_texts(church_id: UUID, session: SessionDependency) -> list[str]:
    """List the text of every note, including those of deleted people, which no member can pull."""
    return list(session.scalars(select(Note.text).where(Note.church_id == church_id)))


@router.get("/mail")
def list_sent_mail(recipient: str, mailer: MailerDependency) -> list[Mail]:
    return [mail for mail in cast(RecordingMailer, mailer).sent_mail if mail.recipient == recipient]


@worker_router.post("/kill", status_code=204)
def schedule_kill(body: KillRequest, database: DatabaseDependency) -> None:
    """Send this process SIGKILL after its next insert into `table_name`, or after that commits."""

    def kill_process(*_: object) -> None:
        signal.raise_signal(signal.SIGKILL)

    def check_statement(statement: str, **_: object) -> None:
        if not statement.startswith(f"INSERT INTO {body.table_name} "):
            return
        if body.after_commit:
            event.listen(Session, "after_commit", kill_process)
        else:
            kill_process()

    event.listen(database.engine, "after_cursor_execute", check_statement, named=True)


def stop_when_stdin_closes(server: uvicorn.Server) -> None:
    sys.stdin.read()
    server.should_exit = True


def run_server(database_url: str, media_directory: str, dev_router: APIRouter) -> None:
    app = build_dev_app(database_url, Path(media_directory), RecordingMailer())
    app.include_router(dev_router)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=120))
    threading.Thread(target=stop_when_stdin_closes, args=[server], daemon=True).start()
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # asyncio sets this only on sockets that it creates. Without it a response takes 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        addresses = {
            "url": f"http://127.0.0.1:{listener.getsockname()[1]}",
            "databaseUrl": database_url,
            "mediaDirectory": media_directory,
        }
        print(json.dumps(addresses), flush=True)
        server.run([listener])


def main() -> None:
    if len(sys.argv) > 1:
        run_server(sys.argv[1], sys.argv[2], worker_router)
        return
    with create_throwaway_database() as database_url, tempfile.TemporaryDirectory() as directory:
        run_server(database_url, directory, router)


if __name__ == "__main__":
    main()
