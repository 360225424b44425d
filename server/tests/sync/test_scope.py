from uuid import UUID

import pytest
from sqlalchemy import select

from alongside.auth.caller import Actor
from alongside.sync.rows import WRITABLE_ROW_TYPES
from alongside.sync.scope import is_row_visible, select_visible
from tests.sync.factories import create_linked_rows, open_writer


def create_rows_in_every_scope(leader, volunteer):
    for assignee_id in (leader.id, volunteer.id, None):
        create_linked_rows(leader, assigneeId=assignee_id)
    for table in ("people", "tasks"):
        leader.delete_row(table, create_linked_rows(leader, assigneeId=volunteer.id)[table]["id"])
    for member in (leader, volunteer):
        member.create_row("tasks", title="Without a person")
        member.delete_row("tasks", member.create_row("tasks", title="Deleted"))
        person_id = member.create_person(assigneeId=volunteer.id)
        volunteer.create_note(person_id)
        volunteer.create_row("tasks", personId=person_id, title="Done", done=True)
        leader.update_row("people", person_id, assigneeId=leader.id)


@pytest.mark.parametrize("role", ["leader", "staff", "volunteer"])
def test_scope_in_sql_equals_scope_in_memory(request, leader, volunteer, role):
    member = request.getfixturevalue(role)
    actor = Actor(member_id=UUID(member.id), church_id=UUID(member.church_id), role=role)
    create_rows_in_every_scope(leader, volunteer)

    with open_writer(member) as writer:
        for row_type in WRITABLE_ROW_TYPES:
            id_query = select(row_type.model.id).filter_by(church_id=actor.church_id)
            rows = [writer.get_row(row_type, row_id) for row_id in writer.session.scalars(id_query)]
            expected_ids = {row.id for row in rows if is_row_visible(writer, actor, row)}

            instances = writer.session.scalars(select_visible(row_type.model, actor))

            assert {instance.id for instance in instances} == expected_ids != set()
