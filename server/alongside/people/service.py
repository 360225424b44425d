from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from alongside.auth.caller import Actor
from alongside.errors import NotFoundError
from alongside.models import Enrollment, Interaction, Note, Person, StepChange, Task, VoiceNote
from alongside.people.schemas import PeoplePage, PersonDetail, Timeline
from alongside.people.search_text import extract_phone_digits, normalize_search_text
from alongside.sync import rows
from alongside.sync.scope import select_visible

RowT = TypeVar("RowT", bound=rows.Row)


def build_search_condition(query: str) -> ColumnElement[bool]:
    """Match people whose name contains every word of `query`, or whose phone has its digits."""
    words = normalize_search_text(query).split()
    condition = and_(
        true(), *(Person.search_name.contains(word, autoescape=True) for word in words)
    )
    digits = extract_phone_digits(query)
    return condition | Person.phone.contains(digits) if digits else condition


def list_people(
    session: Session, actor: Actor, condition: ColumnElement[bool], limit: int, offset: int
) -> PeoplePage:
    matches = select_visible(Person, actor).where(condition)
    page = matches.order_by(Person.search_name, Person.id).limit(limit).offset(offset)
    return PeoplePage(
        people=[rows.PersonRow.from_model(person) for person in session.scalars(page)],
        total_count=session.scalars(select(func.count()).select_from(matches.subquery())).one(),
    )


def list_active_step_ids(
    session: Session, actor: Actor, person_ids: list[UUID]
) -> dict[UUID, list[UUID]]:
    """Return the steps that each of `person_ids` is in, most recently entered first."""
    enrollments = (
        select_visible(Enrollment, actor)
        .where(Enrollment.person_id.in_(person_ids), Enrollment.status == "active")
        .order_by(Enrollment.entered_step_at.desc())
    )
    step_ids_by_person: dict[UUID, list[UUID]] = {person_id: [] for person_id in person_ids}
    for enrollment in session.scalars(enrollments):
        step_ids_by_person[enrollment.person_id].append(enrollment.step_id)
    return step_ids_by_person


def get_visible_person(session: Session, actor: Actor, person_id: UUID) -> Person:
    person = session.scalar(select_visible(Person, actor).where(Person.id == person_id))
    if person is None:
        raise NotFoundError(f"people has no row {person_id}")
    return person


def get_person_detail(session: Session, actor: Actor, person_id: UUID) -> PersonDetail:
    person = rows.PersonRow.from_model(get_visible_person(session, actor, person_id))

    def list_rows(row_type: type[RowT], time_column: InstrumentedAttribute[datetime]) -> list[RowT]:
        statement = select_visible(row_type.model, actor).filter_by(person_id=person_id)
        instances = session.scalars(statement.order_by(time_column.desc()))
        return [row_type.from_model(instance) for instance in instances]

    return PersonDetail(
        **vars(person),
        enrollments=list_rows(rows.EnrollmentRow, Enrollment.entered_step_at),
        timeline=Timeline(
            step_changes=list_rows(rows.StepChangeRow, StepChange.at),
            interactions=list_rows(rows.InteractionRow, Interaction.occurred_at),
            notes=list_rows(rows.NoteRow, Note.created_at),
            voice_notes=list_rows(rows.VoiceNoteRow, VoiceNote.created_at),
            tasks=list_rows(rows.TaskRow, Task.created_at),
        ),
    )
