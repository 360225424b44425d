"""Moves the people and tasks of a deactivated or demoted member, through the rules of a push."""

from uuid import UUID

from sqlalchemy import select

from alongside.auth.caller import Actor
from alongside.models import Member, Person, Task
from alongside.sync.mutations import update_row
from alongside.sync.rows import PersonRow, TaskRow
from alongside.sync.scope import build_scope_condition, is_row_in_scope
from alongside.sync.writer import ChurchWriter


def reassign_people(
    writer: ChurchWriter, actor: Actor, member_id: UUID, replacement_id: UUID
) -> None:
    """Assign the people of `member_id`, and with them their open tasks, to `replacement_id`."""
    person_ids = writer.session.scalars(
        select(Person.id).where(
            build_scope_condition(Person, actor), Person.assignee_id == member_id
        )
    ).all()
    writer.preload_rows(PersonRow, person_ids)
    # Autoflush would insert the audit events and the removals one person at a time.
    with writer.session.no_autoflush:
        for person_id in person_ids:
            update_row(writer, actor, PersonRow, person_id, {"assignee_id": replacement_id})
    writer.flush()


def reassign_open_tasks(
    writer: ChurchWriter, actor_id: UUID, member_id: UUID, replacement_id: UUID | None = None
) -> None:
    """Give each open task of `member_id` an active assignee who can see it.

    The first who qualifies gets it: `member_id`, `replacement_id`, the person's assignee, then
    `actor_id` or a leader. A task on a person who is still assigned to `member_id` stays, and
    moves when that person is reassigned.
    """
    actors_by_id = _load_active_actors(writer)
    manager = _get_fallback_manager(actors_by_id, actor_id)
    tasks = writer.session.execute(
        select(Task.id, Task.person_id, Person.assignee_id)
        .outerjoin_from(Task, Person)
        .where(
            build_scope_condition(Task, manager),
            ~Task.done,
            Task.assignee_id == member_id,
            Person.assignee_id.is_distinct_from(member_id),
        )
    ).all()
    writer.preload_rows(TaskRow, [task.id for task in tasks])
    writer.preload_rows(PersonRow, [task.person_id for task in tasks if task.person_id])

    for task_id, person_id, person_assignee_id in tasks:
        person = writer.get_row(PersonRow, person_id) if person_id else None
        assignee_id = next(
            candidate_id
            for candidate_id in (member_id, replacement_id, person_assignee_id, manager.member_id)
            if candidate_id in actors_by_id
            and (person is None or is_row_in_scope(writer, actors_by_id[candidate_id], person))
        )
        if assignee_id != member_id:
            update_row(writer, manager, TaskRow, task_id, {"assignee_id": assignee_id})


def _load_active_actors(writer: ChurchWriter) -> dict[UUID, Actor]:
    members = writer.session.scalars(
        select(Member)
        .where(Member.church_id == writer.church_id, Member.active)
        .order_by(Member.id)
    )
    return {member.id: Actor(member.id, member.church_id, member.role) for member in members}


def _get_fallback_manager(actors_by_id: dict[UUID, Actor], actor_id: UUID) -> Actor:
    """Return the actor, or a leader if the actor has just left or become a volunteer."""
    actor = actors_by_id.get(actor_id)
    if actor and actor.is_manager:
        return actor
    return next(other for other in actors_by_id.values() if other.role == "leader")
