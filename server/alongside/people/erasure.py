"""Restoring a deleted person, and erasing a person permanently."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from alongside.audit.service import record_audit_event
from alongside.auth.caller import Actor
from alongside.errors import NotFoundError
from alongside.models import Person
from alongside.sync.actor_writer import open_actor_writer
from alongside.sync.fields import override_field
from alongside.sync.rows import PERSON_ROW_TYPES, PersonRow
from alongside.sync.scope import is_row_in_scope
from alongside.sync.statements import get_table
from alongside.sync.writer import ChurchWriter


def restore_person(session: Session, actor: Actor, person_id: UUID) -> None:
    """Undo the deletion of `person_id`, timeline included. Repeating it changes nothing."""
    with open_actor_writer(session, actor) as (writer, current_actor):
        person = _get_managed_person(writer, current_actor, person_id)
        if not person.deleted:
            return
        person.updated_at = writer.now
        # An earlier deletion that is still in a device's outbox must lose to this write.
        writer.save_row(override_field(person, "deleted", False, writer.now))
        writer.republish_person_rows(person_id)
        record_audit_event(writer, actor.member_id, "person_restored", person_id=person_id)


def erase_person(session: Session, actor: Actor, person_id: UUID) -> None:
    """Delete every row about `person_id`, and keep only the ids, which no push can write again.

    The person's files are discarded. Call `delete_discarded_files` after the commit.
    """
    with open_actor_writer(session, actor) as (writer, current_actor):
        _get_managed_person(writer, current_actor, person_id)
        writer.record_removal(PersonRow, person_id, erased=True)
        for row_type in reversed(PERSON_ROW_TYPES):
            table = get_table(row_type)
            statement = delete(table).where(table.c.person_id == person_id).returning(table.c.id)
            for row_id in session.scalars(statement).all():
                writer.record_removal(row_type, row_id, erased=True)
        # Foreign keys delete the person's former assignments and discard their media files.
        session.execute(delete(Person).where(Person.id == person_id))
        record_audit_event(writer, actor.member_id, "person_erased", person_id=person_id)


def _get_managed_person(writer: ChurchWriter, actor: Actor, person_id: UUID) -> PersonRow:
    """Return the person, deleted or not. Out of scope is 404, and a volunteer in scope gets 403."""
    person = writer.find_row(PersonRow, person_id)
    if person is None or not is_row_in_scope(writer, actor, person):
        raise NotFoundError(f"people has no row {person_id}")
    actor.require_manager()
    return person
