"""Reads the audit log."""

from typing import NamedTuple

from sqlalchemy import func
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import AuditEvent, Person
from alongside.sync.scope import select_visible


class AuditEntry(NamedTuple):
    event: AuditEvent
    #: None if the event has no person, or the person was erased.
    person: Person | None


class AuditPage(NamedTuple):
    entries: list[AuditEntry]
    total_count: int


def list_audit_entries(session: Session, actor: Actor, limit: int, offset: int) -> AuditPage:
    """Return a page of the church's events, newest first."""
    actor.require_manager()
    events = select_visible(AuditEvent, actor)
    page = (
        events.add_columns(Person)
        # Another church can create a person with the id of one whom this church erased.
        .outerjoin(
            Person, (Person.id == AuditEvent.person_id) & (Person.church_id == actor.church_id)
        )
        .order_by(AuditEvent.created_at.desc(), AuditEvent.id)
        .limit(limit)
        .offset(offset)
    )
    return AuditPage(
        entries=[AuditEntry(*row) for row in session.execute(page)],
        total_count=session.scalars(events.with_only_columns(func.count())).one(),
    )
