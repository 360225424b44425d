"""Device sessions and the rotation of their refresh tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from alongside.auth.access_tokens import encode_access_token
from alongside.auth.caller import Caller
from alongside.auth.credentials import generate_token, hash_token
from alongside.auth.schemas import Tokens
from alongside.clock import get_current_time
from alongside.config import Settings
from alongside.errors import NoMembershipError, UnauthorizedError
from alongside.models import Church, DeviceSession, Member, RefreshToken

SESSION_IDLE_TIMEOUT = timedelta(days=90)

_CALLER_STATEMENT = (
    select(
        DeviceSession.status,
        Member.id,
        Member.church_id,
        Member.role,
        Member.active,
        Member.role_change_count,
        Church.sync_epoch,
        Church.last_version,
    )
    .outerjoin_from(DeviceSession, Member)
    .outerjoin(Church)
    .where(DeviceSession.id == bindparam("device_session_id"))
)


class TokenReuseError(UnauthorizedError):
    commits_transaction = True


def get_caller(session: Session, device_session_id: UUID) -> Caller:
    """Return the caller of an active device session.

    The errors that make a device clear its data take precedence over the one that does not.
    """
    row = session.execute(_CALLER_STATEMENT, {"device_session_id": device_session_id}).first()
    if row is None:
        raise UnauthorizedError("the device session does not exist")
    if row.status == "revoked":
        raise UnauthorizedError("the device session was revoked", code="device_revoked")
    if not row.active:
        raise NoMembershipError
    if row.status != "active":
        raise UnauthorizedError("the device session has ended")
    return Caller(
        member_id=row.id,
        church_id=row.church_id,
        role=row.role,
        device_session_id=device_session_id,
        role_change_count=row.role_change_count,
        sync_epoch=row.sync_epoch,
        last_version=row.last_version,
    )


def start_device_session(
    session: Session, account_id: UUID, device_name: str | None
) -> DeviceSession:
    member_id = session.scalar(
        select(Member.id).where(Member.auth_uid == account_id, Member.active)
    )
    device_session = DeviceSession(
        account_id=account_id, member_id=member_id, device_name=device_name
    )
    session.add(device_session)
    session.flush()
    return device_session


def issue_tokens(session: Session, settings: Settings, device_session: DeviceSession) -> Tokens:
    refresh_token = generate_token()
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            device_session_id=device_session.id,
            predecessor_hash=device_session.last_used_token_hash,
        )
    )
    access_token = encode_access_token(settings, device_session.id)
    return Tokens(access_token=access_token, refresh_token=refresh_token)


def sign_in_device(
    session: Session, settings: Settings, account_id: UUID, device_name: str | None
) -> Tokens:
    return issue_tokens(session, settings, start_device_session(session, account_id, device_name))


def rotate_tokens(session: Session, settings: Settings, refresh_token: str) -> Tokens:
    """Exchange `refresh_token` for new tokens.

    A response can be lost, so a token stays usable until one of its successors is used.
    Using it after that indicates theft, and ends the session.
    """
    token = session.get(RefreshToken, hash_token(refresh_token))
    if token is None:
        raise UnauthorizedError("refreshToken is unknown")
    device_session = session.get_one(DeviceSession, token.device_session_id, with_for_update=True)
    get_caller(session, device_session.id)

    if is_session_expired(device_session):
        raise UnauthorizedError("refreshToken has expired")
    if device_session.last_used_token_hash not in (token.token_hash, token.predecessor_hash):
        device_session.status = "ended"
        raise TokenReuseError("refreshToken was used after its successor")

    device_session.last_used_token_hash = token.token_hash
    device_session.refreshed_at = get_current_time()
    return issue_tokens(session, settings, device_session)


def is_session_expired(device_session: DeviceSession) -> bool:
    return get_current_time() - device_session.refreshed_at > SESSION_IDLE_TIMEOUT


def end_device_session(session: Session, refresh_token: str) -> None:
    """Record that the device of `refresh_token` signed out. An unknown token is not an error."""
    session.execute(
        update(DeviceSession)
        .where(
            DeviceSession.status != "revoked",
            DeviceSession.id == RefreshToken.device_session_id,
            RefreshToken.token_hash == hash_token(refresh_token),
        )
        .values(status="signed_out")
    )


def end_account_sessions(
    session: Session, account_id: UUID, kept_session_id: UUID | None = None
) -> None:
    session.execute(
        update(DeviceSession)
        .where(
            DeviceSession.status == "active",
            DeviceSession.account_id == account_id,
            DeviceSession.id.is_distinct_from(kept_session_id),
        )
        .values(status="ended")
    )


def bind_account_sessions(session: Session, member: Member) -> None:
    """Bind to `member` the sessions that their account started while it had no membership."""
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.account_id == member.auth_uid, DeviceSession.member_id.is_(None))
        .values(member_id=member.id)
    )
