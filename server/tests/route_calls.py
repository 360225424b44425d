"""Builds a valid request for any route, as any kind of caller."""

from starlette.websockets import WebSocketDisconnect

from alongside.auth.access_tokens import decode_access_token
from alongside.console.cookies import CSRF_COOKIE, SESSION_COOKIE
from alongside.console.sessions import encode_session_token
from dev.logins import TEST_PASSWORD
from tests.auth.anonymous_client import NEW_PASSWORD, build_email
from tests.console.console_client import ConsoleClient
from tests.media.files import JPEG, upload_file
from tests.member_client import MemberClient, create_member_client
from tests.team.helpers import send_invite, update_member

CSRF_TOKEN = "csrf-token"
SPREADSHEET_FILES = {"file": ("people.csv", b"Name\nAnna King\n")}


def create_caller(kind, leader):
    client = leader.client
    if kind == "anonymous":
        return MemberClient(client, "", "", build_email(), access_token="", refresh_token="")
    if kind == "other_church":
        return create_member_client(client, "leader")
    if kind == "deactivated":
        member = create_member_client(client, "leader", leader.church_id)
        update_member(leader, member, active=False)
        return member
    return create_member_client(client, kind, leader.church_id)


def call_route(route, caller, leader, owner):
    """Return the status of `route` on the rows of `owner`, or the path of a sign-in redirect."""
    method, path_format = route.split()
    if method == "WEBSOCKET":
        return _ping_socket(caller, path_format)
    path = path_format.format(**_create_path_rows(path_format, leader, owner))
    options = {} if method == "GET" else _build_body_options(path, caller, leader, owner)
    response = _open_client(caller).request(method, path, follow_redirects=False, **options)
    location = response.headers.get("location", "")
    return location if location.endswith("/sign-in") else response.status_code


def _open_client(member):
    """Return a client with both credentials of `member`: the API's and the console's."""
    client = ConsoleClient(member.client.app)
    client.cookies.set(CSRF_COOKIE, CSRF_TOKEN)
    if member.access_token:
        token = encode_session_token(client.app.state.settings, _get_device_id(member), "UTC")
        client.cookies.set(SESSION_COOKIE, token)
        client.headers["Authorization"] = f"Bearer {member.access_token}"
    return client


def _get_device_id(member):
    return decode_access_token(member.client.app.state.settings, member.access_token)


def _create_path_rows(path_format, leader, owner):
    if "{" not in path_format:
        return {}
    person_id = owner.create_person()
    parameters = {
        "id": person_id,
        "person_id": person_id,
        "key": upload_file(owner, person_id),
        "member_id": owner.id,
        "device_id": _get_device_id(owner),
        "invite_id": send_invite(leader, build_email()).json()["id"],
    }
    if "/deleted/" in path_format:
        leader.delete_row("people", person_id)
    return parameters


def _build_body_options(path, caller, leader, owner):
    credentials = {"email": caller.email, "password": TEST_PASSWORD}
    form = {"csrf_token": CSRF_TOKEN, "confirmed": "on", "region": "GB", **credentials}
    if path == "/media":
        fields = {"kind": "photo", "personId": owner.create_person()}
        return {"data": fields, "files": {"file": JPEG}}
    if path == "/console/import":
        return {"data": form, "files": SPREADSHEET_FILES}
    if path.startswith("/console/import/"):
        console = _open_client(leader)
        page = console.submit_form(
            console.open_page("/import"), "/import", SPREADSHEET_FILES, **form
        )
        return {"data": page.fields | form}
    if path.startswith("/console/"):
        return {"data": form}
    # The API ignores the keys that a route does not declare, so one body suits every route.
    return {
        "json": {
            **credentials,
            "email": build_email() if path == "/invites" else caller.email,
            "currentPassword": TEST_PASSWORD,
            "newPassword": NEW_PASSWORD,
            "refreshToken": caller.refresh_token,
            "inviteCode": "AAAA-AAAA-AAAA",
            "resetCode": "AAAA-AAAA-AAAA",
            "displayName": "Noor",
            "name": "Riverside",
            "role": "volunteer",
            "active": False,
            "mutations": [],
        }
    }


def _ping_socket(caller, path):
    with caller.client.websocket_connect(path) as socket:
        socket.send_json({"type": "auth", "accessToken": caller.access_token})
        socket.send_json({"type": "ping"})
        try:
            while (message_type := socket.receive_json()["type"]) == "changed":
                pass
        except WebSocketDisconnect as disconnect:
            return disconnect.code
        return message_type
