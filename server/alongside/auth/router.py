from fastapi import APIRouter, BackgroundTasks

from alongside.auth import accounts, device_sessions, password_resets
from alongside.auth.dependencies import CallerDependency, ClientAddressDependency
from alongside.auth.schemas import (
    AcceptInviteRequest,
    ChangePasswordRequest,
    RefreshTokenRequest,
    ResetCodeRequest,
    ResetPasswordRequest,
    SignInRequest,
    Tokens,
)
from alongside.dependencies import (
    DatabaseDependency,
    MailerDependency,
    SessionDependency,
    SettingsDependency,
)
from alongside.i18n import LanguageDependency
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
    return device_sessions.sign_in_device(session, settings, account.id, body.device_name)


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
    body: AcceptInviteRequest,
    client_address: ClientAddressDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> Tokens:
    account = invites.accept_invite(session, body, client_address)
    return device_sessions.sign_in_device(session, settings, account.id, body.device_name)


@router.post("/request-password-reset", status_code=204)
def request_password_reset(
    body: ResetCodeRequest,
    client_address: ClientAddressDependency,
    language: LanguageDependency,
    session: SessionDependency,
    database: DatabaseDependency,
    mailer: MailerDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """E-mail a reset code. The answer is the same for an address that has no account."""
    password_resets.count_reset_request(session, body.email, client_address)
    # The account is looked up after the response, whose timing therefore reveals nothing.
    background_tasks.add_task(
        password_resets.send_reset_code, database, mailer, body.email, language
    )


@router.post("/reset-password")
def reset_password(
    body: ResetPasswordRequest,
    client_address: ClientAddressDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> Tokens:
    account = password_resets.reset_password(session, body, client_address)
    return device_sessions.sign_in_device(session, settings, account.id, body.device_name)


@router.post("/change-password", status_code=204)
def change_password(
    body: ChangePasswordRequest, caller: CallerDependency, session: SessionDependency
) -> None:
    """Set a new password, and end the account's other sessions."""
    accounts.change_password(session, caller, body)
