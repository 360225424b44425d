from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.auth.credentials import hash_password, verify_password
from alongside.auth.device_sessions import end_account_sessions
from alongside.auth.rate_limits import (
    SIGN_IN_LIMIT,
    delete_expired_counters,
    limit_failures,
    normalize_client_address,
)
from alongside.errors import UnauthorizedError
from alongside.models import Account


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"
    commits_transaction = True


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


def set_account_password(session: Session, email: str, password: str) -> Account:
    """Set the password of the account for `email`, creating it if needed, and end its sessions."""
    account = find_account(session, email) or Account(email=email)
    account.password_hash = hash_password(password)
    session.add(account)
    session.flush()
    end_account_sessions(session, account.id)
    return account
