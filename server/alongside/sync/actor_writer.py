from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.errors import NoMembershipError
from alongside.models import Member
from alongside.sync.writer import ChurchWriter, open_church_writer

_ROLE_STATEMENT = select(Member.role).where(Member.id == bindparam("member_id"), Member.active)


@contextmanager
def open_actor_writer(session: Session, caller: Actor) -> Iterator[tuple[ChurchWriter, Actor]]:
    """Lock the church, and yield its writer and `caller` with the role read under the lock.

    The previous holder of the lock can have demoted or deactivated `caller`.
    """
    with open_church_writer(session, caller.church_id) as writer:
        role = session.scalar(_ROLE_STATEMENT, {"member_id": caller.member_id})
        if role is None:
            raise NoMembershipError
        yield writer, Actor(caller.member_id, caller.church_id, role)
