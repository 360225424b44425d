"""A console session is a device session, named by a signed cookie and checked on each request."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

import jwt
from fastapi import Depends, Request
from sqlalchemy import ColumnElement, exists, update
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from alongside.auth.access_tokens import ALGORITHM, load_signing_key
from alongside.auth.caller import Caller
from alongside.auth.device_sessions import get_caller, start_device_session
from alongside.clock import get_current_time
from alongside.config import Settings
from alongside.console.cookies import SESSION_COOKIE
from alongside.dependencies import DatabaseDependency, SettingsDependency
from alongside.errors import ForbiddenError, UnauthorizedError
from alongside.models import DeviceSession, RefreshToken
from alongside.team.churches import get_membership
from alongside.team.schemas import Membership

SESSION_LIFETIME = timedelta(hours=12)
#: Differs from the API's audience, so that neither token is accepted as the other.
AUDIENCE = "console"

_list_time_zone_names = cache(available_timezones)


@dataclass(frozen=True)
class Viewer:
    """The leader or staff member who is signed in."""

    caller: Caller
    membership: Membership
    time_zone: ZoneInfo


def start_console_session(session: Session, account_id: UUID, device_name: str) -> UUID:
    """Return the id of a new device session. Raise `ForbiddenError` unless it is a manager's."""
    with session.begin_nested():
        device_session = start_device_session(session, account_id, device_name)
        get_caller(session, device_session.id).require_manager()
    # Keeps expired console sessions, which have no refresh token, out of the member's devices.
    _sign_out_sessions(
        session,
        DeviceSession.account_id == account_id,
        DeviceSession.created_at < get_current_time() - SESSION_LIFETIME,
        ~exists().where(RefreshToken.device_session_id == DeviceSession.id),
    )
    return device_session.id


def end_console_session(session: Session, viewer: Viewer) -> None:
    _sign_out_sessions(session, DeviceSession.id == viewer.caller.device_session_id)


def encode_session_token(settings: Settings, device_session_id: UUID, time_zone_name: str) -> str:
    claims = {
        "sub": str(device_session_id),
        "aud": AUDIENCE,
        "exp": get_current_time() + SESSION_LIFETIME,
        "zoneinfo": time_zone_name if time_zone_name in _list_time_zone_names() else "UTC",
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


async def authenticate_viewer(
    request: Request, database: DatabaseDependency, settings: SettingsDependency
) -> Viewer:
    token = request.cookies.get(SESSION_COOKIE, "")
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=AUDIENCE)
        # A session of its own holds no connection while an upload is received.
        async with database.open_session() as session:
            caller = await run_in_threadpool(get_caller, session, UUID(claims["sub"]))
            caller.require_manager()
            membership = await run_in_threadpool(get_membership, session, caller)
    except (jwt.InvalidTokenError, ForbiddenError) as error:
        raise UnauthorizedError("the cookie must name a manager's active session") from error
    viewer = Viewer(caller, membership, ZoneInfo(claims["zoneinfo"]))
    request.state.viewer = viewer
    return viewer


def find_viewer(request: Request) -> Viewer | None:
    """Return the result of `authenticate_viewer`, if it has succeeded for `request`."""
    return getattr(request.state, "viewer", None)


def _sign_out_sessions(session: Session, *conditions: ColumnElement[bool]) -> None:
    statement = update(DeviceSession).where(DeviceSession.status == "active", *conditions)
    session.execute(statement.values(status="signed_out"))


ViewerDependency = Annotated[Viewer, Depends(authenticate_viewer)]
