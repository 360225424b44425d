from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from alongside.auth.caller import Caller
from alongside.auth.credentials import hash_password, verify_password
from alongside.auth.device_sessions import end_account_sessions
from alongside.auth.errors import IncorrectPasswordError, InvalidCredentialsError
from alongside.auth.rate_limits import (
    PASSWORD_CONFIRMATION_LIMIT,
    SIGN_IN_LIMIT,
    delete_expired_counters,
    limit_failures,
    normalize_client_address,
)
from alongside.auth.schemas import ChangePasswordRequest
from alongside.models import Account, Member, PasswordReset


def find_account(session: Session, email: str) -> Account | None:
    return session.scalar(select(Account).where(Account.email == email))


def authenticate_account(
    session: Session, email: str, password: str, client_address: str
) -> Account:
    """Return the account for `email`, an `AccountEmail`, if `password` is its password.

    Failures count per e-mail and client address, so guesses from elsewhere lock nobody out.
    """
    with limit_failures(session, SIGN_IN_LIMIT, email, normalize_client_address(client_address)):
        # The lock makes a concurrent password change wait, and then end this sign-in's session.
        account = session.scalar(
            select(Account).where(Account.email == email).with_for_update(read=True)
        )
        is_verified = verify_password(account.password_hash if account else None, password)
        if account is None or not is_verified:
            raise InvalidCredentialsError("email or password is incorrect")
    delete_expired_counters(session)
    return account


def confirm_password(session: Session, caller: Caller, password: str) -> Account:
    """Lock and return the account of `caller`, if `password` is its password."""
    with limit_failures(session, PASSWORD_CONFIRMATION_LIMIT, str(caller.device_session_id)):
        account = session.scalar(
            select(Account)
            .join(Member)
            .where(Member.id == caller.member_id)
            .with_for_update(of=Account)
        )
        if account is None or not verify_password(account.password_hash, password):
            raise IncorrectPasswordError("the current password is incorrect")
    return account


def set_account_password(
    session: Session, email: str, password: str, kept_session_id: UUID | None = None
) -> Account:
    """Set the password of the account for `email`, creating the account if needed.

    This invalidates its reset codes, and ends its sessions except `kept_session_id`.
    """
    values = {"password_hash": hash_password(password)}
    account = session.scalars(
        insert(Account)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[Account.email], set_=values)
        .returning(Account)
        .execution_options(populate_existing=True)
    ).one()
    session.execute(delete(PasswordReset).where(PasswordReset.account_id == account.id))
    end_account_sessions(session, account.id, kept_session_id)
    return account


def change_password(session: Session, caller: Caller, request: ChangePasswordRequest) -> None:
    account = confirm_password(session, caller, request.current_password)
    set_account_password(session, account.email, request.new_password, caller.device_session_id)
