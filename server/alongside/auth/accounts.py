from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.auth.credentials import hash_password, verify_password
from alongside.auth.device_sessions import end_account_sessions
from alongside.errors import UnauthorizedError
from alongside.models import Account


def find_account(session: Session, email: str) -> Account | None:
    return session.scalar(select(Account).where(Account.email == email))


def authenticate_account(session: Session, email: str, password: str) -> Account:
    account = find_account(session, email)
    is_verified = verify_password(account.password_hash if account else None, password)
    if account is None or not is_verified:
        raise UnauthorizedError("email or password is incorrect", code="invalid_credentials")
    return account


def set_account_password(session: Session, email: str, password: str) -> Account:
    """Set the password of the account for `email`, creating it if needed, and end its sessions."""
    account = find_account(session, email) or Account(email=email)
    account.password_hash = hash_password(password)
    session.add(account)
    session.flush()
    end_account_sessions(session, account.id)
    return account
