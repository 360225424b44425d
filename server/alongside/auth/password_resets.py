import logging

from sqlalchemy import delete
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from alongside.auth.accounts import find_account, set_account_password
from alongside.auth.credentials import generate_code, hash_code
from alongside.auth.errors import InvalidCodeError
from alongside.auth.rate_limits import (
    RESET_CLIENT_LIMIT,
    RESET_CODE_LIMIT,
    RESET_RECIPIENT_LIMIT,
    count_attempt,
    limit_failures,
    normalize_client_address,
)
from alongside.auth.schemas import ResetPasswordRequest
from alongside.clock import get_current_time
from alongside.database import Database
from alongside.i18n import Language
from alongside.mail import Mailer, MailUnavailableError, build_code_mail
from alongside.models import Account, PasswordReset

# A member whose limit was exhausted by someone else's requests still has valid codes.
RESET_CODE_LIFETIME = RESET_RECIPIENT_LIMIT.window

logger = logging.getLogger(__name__)


def count_reset_request(session: Session, email: str, client_address: str) -> None:
    count_attempt(session, RESET_CLIENT_LIMIT, normalize_client_address(client_address))
    count_attempt(session, RESET_RECIPIENT_LIMIT, email)


def create_reset_code(session: Session, email: str) -> str | None:
    """Return a new reset code, or None if `email` has no account. Earlier codes stay valid."""
    account = find_account(session, email)
    if account is None:
        return None
    now = get_current_time()
    session.execute(
        delete(PasswordReset).where(
            PasswordReset.account_id == account.id, PasswordReset.expires_at <= now
        )
    )
    reset_code = generate_code()
    session.add(
        PasswordReset(
            code_hash=hash_code(reset_code),
            account_id=account.id,
            expires_at=now + RESET_CODE_LIFETIME,
        )
    )
    return reset_code


async def send_reset_code(
    database: Database, mailer: Mailer, email: str, language: Language
) -> None:
    async with database.open_session() as session:
        reset_code = await run_in_threadpool(create_reset_code, session, email)
    if reset_code is None:
        return
    mail = build_code_mail("passwordReset", language, email, reset_code, RESET_CODE_LIFETIME)
    try:
        await mailer.send_mail(mail)
    except MailUnavailableError as error:
        logger.warning("Password reset e-mail not sent: %s", error.message)


def reset_password(session: Session, request: ResetPasswordRequest, client_address: str) -> Account:
    """Consume a reset code: set its account's password and end the account's sessions."""
    with limit_failures(session, RESET_CODE_LIMIT, normalize_client_address(client_address)):
        account_id = session.scalar(
            delete(PasswordReset)
            .where(
                PasswordReset.code_hash == hash_code(request.reset_code),
                PasswordReset.expires_at > get_current_time(),
            )
            .returning(PasswordReset.account_id)
        )
        if account_id is None:
            raise InvalidCodeError("resetCode is unknown, used or expired")
    account = session.get_one(Account, account_id)
    return set_account_password(session, account.email, request.password)
