"""Creates members who can sign in, without the invite that production requires."""

from functools import cache
from uuid import UUID

from sqlalchemy.orm import Session

from alongside.auth.credentials import hash_password
from alongside.models import Account, Church, Member, Role
from alongside.sync.writer import open_church_writer

TEST_PASSWORD = "walk-alongside"


def create_empty_church(session: Session, name: str) -> Church:
    church = Church(name=name)
    session.add(church)
    session.flush()
    return church


def create_login(
    session: Session, church_id: UUID, role: Role, display_name: str, email: str
) -> Member:
    account = Account(email=email, password_hash=_get_test_password_hash())
    session.add(account)
    session.flush()
    member = Member(
        church_id=church_id, auth_uid=account.id, display_name=display_name, email=email, role=role
    )
    with open_church_writer(session, church_id) as writer:
        writer.save_model(member)
    return member


@cache
def _get_test_password_hash() -> str:
    return hash_password(TEST_PASSWORD)
