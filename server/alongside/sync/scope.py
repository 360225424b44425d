"""Which rows a member may see.

Reads use `build_scope_condition`. A push decides on rows that it has not yet written to
PostgreSQL, so it uses `is_row_in_scope`, the same rule on rows in memory.
"""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, and_, any_, func, or_, select

from alongside.auth.caller import Actor
from alongside.models import Church, Person, PersonEntity, Task
from alongside.models.base import ChurchEntity, Entity
from alongside.sync.rows import PersonOwnedRow, PersonRow, TaskRow, WritableRow
from alongside.sync.writer import ChurchWriter

EntityT = TypeVar("EntityT", bound=Entity)

#: The models of which a volunteer sees only some of the church's rows.
SCOPED_MODELS = (Person, PersonEntity, Task)


@dataclass(frozen=True)
class ActorParameters:
    """Stands for an actor in a statement that is built once and executed for many actors."""

    church_id: BindParameter[UUID]
    member_id: BindParameter[UUID]
    is_manager: bool


def select_visible(model: type[EntityT], actor: Actor) -> Select[EntityT]:
    return select(model).where(build_scope_condition(model, actor))


def build_scope_condition(
    model: type[Entity], actor: Actor | ActorParameters
) -> ColumnElement[bool]:
    if not issubclass(model, ChurchEntity):
        return Church.id == actor.church_id

    in_church = model.church_id == actor.church_id
    if not actor.is_manager and issubclass(model, SCOPED_MODELS):
        # No index supports this form, so PostgreSQL starts from the volunteer's own people.
        in_church = model.church_id.is_not_distinct_from(actor.church_id)

    if model is Person:
        if actor.is_manager:
            return and_(in_church, ~Person.deleted)
        is_own = or_(Person.assignee_id == actor.member_id, Person.created_by == actor.member_id)
        return and_(in_church, ~Person.deleted, is_own)
    if model is Task:
        without_person: ColumnElement[bool] = Task.person_id.is_(None)
        if not actor.is_manager:
            without_person &= Task.assignee_id == actor.member_id
        return and_(in_church, ~Task.deleted, without_person | _build_person_condition(Task, actor))
    if issubclass(model, PersonEntity):
        return and_(in_church, _build_person_condition(model, actor))
    return in_church


def _build_person_condition(
    model: type[PersonEntity] | type[Task], actor: Actor | ActorParameters
) -> ColumnElement[bool]:
    # Each form lists the smaller set: the deleted people of a church, or the people of a volunteer.
    person_ids = select(Person.id).correlate(None)
    if actor.is_manager:
        deleted_ids = person_ids.where(Person.church_id == actor.church_id, Person.deleted)
        return model.person_id.not_in(deleted_ids)
    visible_ids = person_ids.where(build_scope_condition(Person, actor))
    return model.person_id == any_(func.array(visible_ids.scalar_subquery()))


def is_row_visible(writer: ChurchWriter, actor: Actor, row: WritableRow) -> bool:
    return not is_row_deleted(row) and is_row_in_scope(writer, actor, row)


def is_row_deleted(row: WritableRow) -> bool:
    return isinstance(row, PersonRow | TaskRow) and row.deleted


def is_row_in_scope(writer: ChurchWriter, actor: Actor, row: WritableRow) -> bool:
    """Return whether `actor` may see `row` of their own church, unless it is itself deleted."""
    if isinstance(row, PersonRow):
        return actor.is_manager or actor.member_id in (row.assignee_id, row.created_by)
    if isinstance(row, PersonOwnedRow | TaskRow) and row.person_id is not None:
        person = writer.find_row(PersonRow, row.person_id)
        return person is not None and is_row_visible(writer, actor, person)
    if isinstance(row, TaskRow):
        return actor.is_manager or actor.member_id == row.assignee_id
    return True
