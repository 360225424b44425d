"""Reads deleted people, who are outside every member's scope and whom only managers may list."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.errors import NotFoundError
from alongside.models import AuditEvent, Person
from alongside.sync.scope import select_visible


class DeletedPerson(NamedTuple):
    person: Person
    deleted_at: datetime
    deleted_by: UUID | None


def list_deleted_people(
    session: Session, actor: Actor, limit: int, offset: int
) -> list[DeletedPerson]:
    """Return a page of the deleted people, most recently deleted first."""
    deletions = (
        select_visible(AuditEvent, actor)
        .where(AuditEvent.action == "person_deleted")
        .ext(distinct_on(AuditEvent.person_id))
        .order_by(AuditEvent.person_id, AuditEvent.created_at.desc())
        .subquery()
    )
    deleted_at = func.coalesce(deletions.c.created_at, Person.updated_at)
    statement = (
        _select_deleted_people(actor)
        .add_columns(deleted_at, deletions.c.actor_id)
        .outerjoin(deletions, deletions.c.person_id == Person.id)
        .order_by(deleted_at.desc(), Person.id)
    )
    return [DeletedPerson(*row) for row in session.execute(statement.limit(limit).offset(offset))]


def count_deleted_people(session: Session, actor: Actor) -> int:
    return session.scalars(_select_deleted_people(actor).with_only_columns(func.count())).one()


def get_deleted_person(session: Session, actor: Actor, person_id: UUID) -> Person:
    person = session.scalar(_select_deleted_people(actor).where(Person.id == person_id))
    if person is None:
        raise NotFoundError(f"people has no deleted row {person_id}")
    return person


def _select_deleted_people(actor: Actor) -> Select[Person]:
    actor.require_manager()
    return select(Person).where(Person.church_id == actor.church_id, Person.deleted)
