from fastapi import APIRouter

from alongside.auth import accounts, device_sessions
from alongside.auth.dependencies import ClientAddressDependency
from alongside.auth.schemas import AcceptInviteRequest, RefreshTokenRequest, SignInRequest, Tokens
from alongside.dependencies import SessionDependency, SettingsDependency
from alongside.team import invites

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-in")
def sign_in(
    body: SignInRequest,
    client_address: ClientAddressDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> Tokens:
    account = accounts.authenticate_account(session, body.email, body.password, client_address)
    device_session = device_sessions.start_device_session(session, account.id, body.device_name)
    return device_sessions.issue_tokens(session, settings, device_session)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: SessionDependency, settings: SettingsDependency
) -> Tokens:
    return device_sessions.rotate_tokens(session, settings, body.refresh_token)


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, session: SessionDependency) -> None:
    device_sessions.end_device_session(session, body.refresh_token)


@router.post("/accept-invite")
def accept_invite(
    body: AcceptInviteRequest, session: SessionDependency, settings: SettingsDependency
) -> Tokens:
    account = invites.accept_invite(session, body)
    device_session = device_sessions.start_device_session(session, account.id, body.device_name)
    return device_sessions.issue_tokens(session, settings, device_session)
