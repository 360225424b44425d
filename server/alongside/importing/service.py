"""Writes an import through the same rules as a push."""

from collections import defaultdict
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from alongside.audit.service import record_audit_event
from alongside.auth.caller import Actor
from alongside.importing.plan import ImportPlan, ImportRequest, plan_import
from alongside.sync import rows
from alongside.sync.mutations import create_row
from alongside.sync.rules.enrollments import build_enrollment_id
from alongside.sync.writer import ChurchWriter, open_church_writer

#: Bounds the memory that one INSERT takes. All of them run in the same transaction.
ROWS_PER_STATEMENT = 2000

#: The values of new rows, by row type and id.
NewRows = dict[type[rows.WritableRow], dict[UUID, dict[str, Any]]]


def import_people(
    session: Session, actor: Actor, request: ImportRequest, *, is_command_line: bool = False
) -> ImportPlan:
    """Create the people of `request`, and return what became of each row."""
    with open_church_writer(session, actor.church_id) as writer:
        # Planning under the lock makes a concurrent import of the same file find these people.
        plan = plan_import(session, actor, request)
        create_rows(writer, actor, _build_new_rows(plan))
        if plan.people:
            actor_id = None if is_command_line else actor.member_id
            record_audit_event(
                writer, actor_id, "people_imported", details={"count": len(plan.people)}
            )
    return plan


def create_rows(writer: ChurchWriter, actor: Actor, new_rows: NewRows) -> None:
    for row_type in rows.WRITABLE_ROW_TYPES:
        values_by_id = new_rows.get(row_type, {})
        writer.preload_rows(row_type, values_by_id)
        for row_count, (row_id, values) in enumerate(values_by_id.items(), start=1):
            create_row(writer, actor, row_type, row_id, values)
            if row_count % ROWS_PER_STATEMENT == 0:
                writer.flush()


def _build_new_rows(plan: ImportPlan) -> NewRows:
    new_rows: NewRows = defaultdict(dict)
    for row_type, names_by_id in plan.new_classifications.items():
        new_rows[row_type] = {row_id: {"name": name} for row_id, name in names_by_id.items()}
    for person in plan.people:
        new_rows[rows.PersonRow][person.id] = person.values
        if person.record.note:
            new_rows[rows.NoteRow][uuid4()] = {"person_id": person.id, "text": person.record.note}
        for step in person.steps:
            enrollment_id = build_enrollment_id(person.id, step.pipeline_id)
            new_rows[rows.EnrollmentRow][enrollment_id] = {
                "person_id": person.id,
                "pipeline_id": step.pipeline_id,
                "step_id": step.id,
            }
    return new_rows
