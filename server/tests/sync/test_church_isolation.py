import pytest

from tests.member_client import build_mutation
from tests.sync.factories import (
    NOT_FOUND,
    create_linked_rows,
    create_media_file,
    get_outcome,
    list_row_ids,
)

REFERENCES = [
    ("steps", "pipelineId", "pipelines"),
    ("people", "assigneeId", "members"),
    ("people", "categoryIds", "categories"),
    ("people", "homeGroupId", "homeGroups"),
    ("people", "departmentId", "departments"),
    ("enrollments", "personId", "people"),
    ("enrollments", "pipelineId", "pipelines"),
    ("enrollments", "stepId", "steps"),
    ("stepChanges", "personId", "people"),
    ("stepChanges", "enrollmentId", "enrollments"),
    ("stepChanges", "fromStepId", "steps"),
    ("stepChanges", "toStepId", "steps"),
    ("interactions", "personId", "people"),
    ("notes", "personId", "people"),
    ("voiceNotes", "personId", "people"),
    ("tasks", "personId", "people"),
    ("tasks", "assigneeId", "members"),
]


def test_pull_holds_no_row_of_another_church(leader, other_church_leader):
    create_linked_rows(other_church_leader)
    rows = create_linked_rows(leader)

    expected_ids = {leader.church_id, leader.id, *(row["id"] for row in rows.values())}
    assert set(list_row_ids(leader.pull_page())) == expected_ids


def test_pull_holds_no_removal_of_another_church(leader, other_church_leader):
    cursor = leader.get_cursor()
    create_linked_rows(leader)

    other_church_leader.delete_row("people", other_church_leader.create_person())

    assert leader.pull_page(cursor)["removals"] == []


@pytest.mark.parametrize("op", ["create", "update", "delete"])
def test_rows_of_another_church_cannot_be_written(leader, other_church_leader, op):
    rows = create_linked_rows(other_church_leader)
    expected_changes = other_church_leader.pull_page()["changes"]

    results = leader.push_mutations([build_mutation(table, op, **rows[table]) for table in rows])

    assert {get_outcome(result) for result in results} == {NOT_FOUND}
    assert not any("serverRow" in result for result in results)
    assert other_church_leader.pull_page()["changes"] == expected_changes


@pytest.mark.parametrize(("table", "field", "referenced_table"), REFERENCES)
def test_reference_to_another_church_is_not_found(
    leader, other_church_leader, table, field, referenced_table
):
    other_rows = create_linked_rows(other_church_leader) | {
        "members": {"id": other_church_leader.id}
    }
    referenced_id = other_rows[referenced_table]["id"]
    fields = create_linked_rows(leader, stop_before=table)[table]
    fields[field] = [referenced_id] if field == "categoryIds" else referenced_id

    assert get_outcome(leader.push_mutation(table, "create", **fields)) == NOT_FOUND


@pytest.mark.parametrize(
    ("table", "field", "kind"),
    [("people", "photoKey", "photo"), ("voiceNotes", "mediaKey", "voice")],
)
def test_media_of_another_church_is_not_found(leader, other_church_leader, table, field, kind):
    media_key = create_media_file(other_church_leader, other_church_leader.create_person(), kind)
    row_id = create_linked_rows(leader)[table]["id"]

    result = leader.push_mutation(table, "update", id=row_id, **{field: media_key})

    assert get_outcome(result) == NOT_FOUND


def test_church_comes_from_the_session(leader, other_church_leader):
    person_id = leader.create_person(churchId=other_church_leader.church_id)

    assert leader.find_row("people", person_id)["churchId"] == leader.church_id
