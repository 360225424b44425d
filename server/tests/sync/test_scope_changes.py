from tests.member_client import build_mutation, build_time
from tests.sync.factories import (
    ACCEPTED,
    SCOPED_TABLES,
    create_linked_rows,
    get_outcome,
    list_row_ids,
    push_accepted,
    update_member,
)


def test_new_assignee_pulls_the_full_history(leader, volunteer):
    rows = create_linked_rows(leader)
    cursor = volunteer.get_cursor()

    leader.update_row("people", rows["people"]["id"], assigneeId=volunteer.id)

    expected_ids = [rows[table]["id"] for table in SCOPED_TABLES]
    assert list_row_ids(volunteer.pull_page(cursor)) == expected_ids


def test_republished_rows_have_distinct_versions(leader, volunteer):
    person_id = create_linked_rows(leader)["people"]["id"]
    leader.create_note(person_id)

    leader.update_row("people", person_id, assigneeId=volunteer.id)

    changes = leader.pull_page()["changes"]
    versions = [row["rowVersion"] for rows in changes.values() for row in rows]
    assert len(set(versions)) == len(versions)


def test_only_the_former_assignee_gets_a_removal(leader, volunteer, other_volunteer):
    person_id = leader.create_person(assigneeId=volunteer.id)
    cursors = [(member, member.get_cursor()) for member in (volunteer, other_volunteer, leader)]

    leader.update_row("people", person_id, assigneeId=None)

    removals = [member.pull_page(cursor)["removals"] for member, cursor in cursors]
    assert removals == [[{"table": "people", "id": person_id}], [], []]


def test_former_assignee_pulls_none_of_the_persons_rows(leader, volunteer):
    rows = create_linked_rows(leader, assigneeId=volunteer.id)
    cursor = volunteer.get_cursor()

    leader.update_row("people", rows["people"]["id"], assigneeId=leader.id)

    assert list_row_ids(volunteer.pull_page(cursor)) == []


def test_creator_keeps_a_reassigned_person(leader, volunteer):
    person_id = volunteer.create_person()
    cursor = volunteer.get_cursor()

    leader.update_row("people", person_id, assigneeId=leader.id)

    page = volunteer.pull_page(cursor)
    assert (list_row_ids(page), page["removals"]) == ([person_id], [])


def test_removal_is_omitted_once_the_person_is_back_in_scope(leader, volunteer):
    person_id = leader.create_person(assigneeId=volunteer.id)
    cursor = volunteer.get_cursor()

    leader.update_row("people", person_id, assigneeId=leader.id)
    leader.update_row("people", person_id, assigneeId=volunteer.id)

    page = volunteer.pull_page(cursor)
    assert (list_row_ids(page), page["removals"]) == ([person_id], [])


def test_person_can_be_created_and_reassigned_in_one_batch(leader, volunteer):
    capture = build_mutation("people", "create", firstName="Anna")
    person_id = capture["fields"]["id"]
    reassignments = [
        build_mutation("people", "update", id=person_id, assigneeId=member.id)
        for member in (volunteer, leader, volunteer)
    ]

    push_accepted(leader, [capture, *reassignments])

    assert volunteer.find_row("people", person_id)["assigneeId"] == volunteer.id


def test_person_cannot_be_assigned_to_an_inactive_member(leader, volunteer):
    person_id = leader.create_person()
    update_member(volunteer, active=False)

    result = leader.push_mutation("people", "update", id=person_id, assigneeId=volunteer.id)

    assert get_outcome(result) == (409, "member_inactive")


def test_deletion_sends_everyone_a_removal(leader, volunteer):
    person_id = volunteer.create_person()
    cursors = [(member, member.get_cursor()) for member in (leader, volunteer)]

    leader.delete_row("people", person_id)

    removals = [member.pull_page(cursor)["removals"] for member, cursor in cursors]
    assert removals == [[{"table": "people", "id": person_id}]] * 2


def test_first_pull_holds_nothing_of_a_deleted_person(leader):
    leader.delete_row("people", create_linked_rows(leader)["people"]["id"])

    page = leader.pull_page()

    assert (list_row_ids(page, SCOPED_TABLES), page["removals"]) == ([], [])


def test_second_deletion_is_accepted(leader, staff):
    person_id = leader.create_person()
    leader.delete_row("people", person_id)

    assert get_outcome(staff.push_mutation("people", "delete", id=person_id)) == ACCEPTED


def test_author_of_a_losing_deletion_pulls_the_full_history_again(leader):
    rows = create_linked_rows(leader)
    cursor = leader.get_cursor()

    leader.push_mutation("people", "delete", build_time(days=-1), id=rows["people"]["id"])

    expected_ids = [rows[table]["id"] for table in SCOPED_TABLES]
    assert list_row_ids(leader.pull_page(cursor)) == expected_ids
