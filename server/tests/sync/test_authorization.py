import pytest

from tests.member_client import build_mutation
from tests.sync.factories import (
    ACCEPTED,
    CONFIGURATION_TABLES,
    FORBIDDEN,
    NOT_FOUND,
    PERSON_TABLES,
    SCOPED_TABLES,
    create_linked_rows,
    get_outcome,
    list_row_ids,
    update_member,
)


@pytest.mark.parametrize("table", CONFIGURATION_TABLES)
def test_staff_create_configuration_and_volunteers_do_not(staff, volunteer, table):
    fields = create_linked_rows(staff, stop_before=table)[table]

    results = [member.push_mutation(table, "create", **fields) for member in (volunteer, staff)]

    assert [get_outcome(result) for result in results] == [FORBIDDEN, ACCEPTED]


@pytest.mark.parametrize("table", CONFIGURATION_TABLES)
def test_volunteer_cannot_update_configuration(leader, volunteer, table):
    row_id = create_linked_rows(leader, stop_before="people")[table]["id"]

    assert get_outcome(volunteer.push_mutation(table, "update", id=row_id, name="A")) == FORBIDDEN


def test_volunteer_pulls_no_row_of_another_members_person(leader, volunteer):
    create_linked_rows(leader)

    assert list_row_ids(volunteer.pull_page(), SCOPED_TABLES) == []


@pytest.mark.parametrize("op", ["create", "update", "delete"])
def test_volunteer_cannot_write_rows_out_of_scope(leader, volunteer, op):
    rows = create_linked_rows(leader)

    results = volunteer.push_mutations(
        [build_mutation(table, op, **rows[table]) for table in SCOPED_TABLES]
    )

    assert {get_outcome(result) for result in results} == {NOT_FOUND}
    assert not any("serverRow" in result for result in results)


@pytest.mark.parametrize("table", PERSON_TABLES)
def test_volunteer_cannot_add_a_row_to_a_person_out_of_scope(leader, volunteer, table):
    fields = create_linked_rows(leader, stop_before=table)[table]

    assert get_outcome(volunteer.push_mutation(table, "create", **fields)) == NOT_FOUND


@pytest.mark.parametrize("op", ["update", "delete"])
def test_row_out_of_scope_is_indistinguishable_from_a_missing_row(leader, volunteer, op):
    rows = create_linked_rows(leader, stop_before="people")
    mutations = [build_mutation(table, op, **rows[table]) for table in SCOPED_TABLES]
    results_while_missing = volunteer.push_mutations(mutations)

    for table in SCOPED_TABLES:
        leader.create_row(table, **rows[table])

    assert volunteer.push_mutations(mutations) == results_while_missing


def test_volunteer_cannot_reassign_their_person(leader, volunteer):
    person_id = volunteer.create_person()

    result = volunteer.push_mutation("people", "update", id=person_id, assigneeId=leader.id)

    assert get_outcome(result) == FORBIDDEN


def test_volunteer_cannot_capture_for_another_member(leader, volunteer):
    result = volunteer.push_mutation("people", "create", firstName="Anna", assigneeId=leader.id)

    assert get_outcome(result) == FORBIDDEN


@pytest.mark.parametrize("op", ["delete", "update"])
def test_volunteer_cannot_delete_their_person(volunteer, op):
    result = volunteer.push_mutation("people", op, id=volunteer.create_person(), deleted=True)

    assert get_outcome(result) == FORBIDDEN


def test_captured_person_is_assigned_to_the_author(volunteer):
    assert volunteer.find_row("people", volunteer.create_person())["assigneeId"] == volunteer.id


def test_author_comes_from_the_session(leader, volunteer):
    person_id = volunteer.create_person(createdBy=leader.id)
    note_id = volunteer.create_note(person_id, byMemberId=leader.id)

    assert leader.find_row("people", person_id)["createdBy"] == volunteer.id
    assert leader.find_row("notes", note_id)["byMemberId"] == volunteer.id


def test_members_and_churches_are_pull_only(leader):
    results = [
        leader.push_mutation("members", "update", id=leader.id, role="staff"),
        leader.push_mutation("churches", "update", id=leader.church_id, name="Renamed"),
    ]

    assert {get_outcome(result) for result in results} == {FORBIDDEN}


@pytest.mark.parametrize(("method", "path"), [("POST", "/sync/push"), ("GET", "/sync/pull")])
def test_deactivated_member_cannot_sync(volunteer, method, path):
    update_member(volunteer, active=False)

    response = volunteer.request(method, path, json={"mutations": []})

    assert (response.status_code, response.json()["code"]) == (403, "no_membership")
