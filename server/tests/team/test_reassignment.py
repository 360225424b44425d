import pytest

from tests.auth.anonymous_client import get_error
from tests.member_client import create_member_client
from tests.team.helpers import update_member


def create_task(member, **fields):
    return member.create_row("tasks", title="Call", **fields)


def deactivate_member(actor, member, replacement):
    return update_member(actor, member, active=False, replacementMemberId=replacement.id)


def test_replacement_pulls_the_people_with_their_history(leader, volunteer, other_volunteer):
    person_id = volunteer.create_person()
    note_id = volunteer.create_note(person_id)
    cursor = other_volunteer.get_cursor()

    deactivate_member(leader, volunteer, other_volunteer)

    changes = other_volunteer.pull_page(cursor)["changes"]
    assert [person["id"] for person in changes["people"]] == [person_id]
    assert [note["id"] for note in changes["notes"]] == [note_id]


@pytest.mark.parametrize("has_person", [True, False])
def test_replacement_gets_only_the_open_tasks(leader, volunteer, other_volunteer, has_person):
    person_id = volunteer.create_person() if has_person else None
    open_task_id = create_task(volunteer, personId=person_id)
    done_task_id = create_task(volunteer, personId=person_id, done=True)

    deactivate_member(leader, volunteer, other_volunteer)

    assert other_volunteer.find_row("tasks", open_task_id)["assigneeId"] == other_volunteer.id
    assert leader.find_row("tasks", done_task_id)["assigneeId"] == volunteer.id


def test_task_that_the_replacement_cannot_see_goes_to_the_assignee_of_its_person(
    leader, staff, volunteer, other_volunteer
):
    task_id = create_task(staff, personId=other_volunteer.create_person())

    deactivate_member(leader, staff, volunteer)

    assert leader.find_row("tasks", task_id)["assigneeId"] == other_volunteer.id
    assert volunteer.list_rows("people") == []


def test_task_on_an_unassigned_person_falls_back_to_the_actor(leader, staff, volunteer):
    task_id = create_task(staff, personId=leader.create_person(assigneeId=None))

    deactivate_member(leader, staff, volunteer)

    assert leader.find_row("tasks", task_id)["assigneeId"] == leader.id


def test_deleted_rows_do_not_block_deactivation(leader, staff, volunteer):
    person_id = staff.create_person()
    create_task(staff, personId=person_id)
    staff.delete_row("people", person_id)
    staff.delete_row("tasks", create_task(staff))

    assert deactivate_member(leader, staff, volunteer).status_code == 200


def test_without_a_replacement_a_task_without_a_person_goes_to_the_actor(staff, volunteer):
    task_id = create_task(volunteer)

    update_member(staff, volunteer, active=False)

    assert staff.find_row("tasks", task_id)["assigneeId"] == staff.id


def test_without_a_replacement_reactivation_restores_people_and_their_tasks(leader, volunteer):
    task_id = create_task(volunteer, personId=leader.create_person(assigneeId=volunteer.id))
    update_member(leader, volunteer, active=False)

    update_member(leader, volunteer, active=True)

    assert volunteer.find_row("tasks", task_id)["assigneeId"] == volunteer.id


def test_replacement_can_be_named_after_the_deactivation(leader, volunteer, other_volunteer):
    task_id = create_task(volunteer, personId=volunteer.create_person())
    update_member(leader, volunteer, active=False)

    update_member(leader, volunteer, replacementMemberId=other_volunteer.id)

    assert other_volunteer.find_row("tasks", task_id)["assigneeId"] == other_volunteer.id


def test_manager_can_name_their_own_replacement(staff, volunteer):
    task_id = create_task(staff, personId=staff.create_person())

    deactivate_member(staff, staff, volunteer)

    assert volunteer.find_row("tasks", task_id)["assigneeId"] == volunteer.id


def test_demotion_moves_only_the_tasks_that_the_member_no_longer_sees(leader, staff, volunteer):
    expected_assignees = {
        create_task(staff): staff.id,
        create_task(staff, personId=staff.create_person()): staff.id,
        create_task(staff, personId=staff.create_person(assigneeId=leader.id)): staff.id,
        create_task(staff, personId=volunteer.create_person()): volunteer.id,
    }

    update_member(leader, staff, role="volunteer")

    assignees = {task["id"]: task["assigneeId"] for task in leader.list_rows("tasks")}
    assert assignees == expected_assignees


def test_task_falls_back_to_a_leader_when_the_actor_demotes_themselves(client, leader):
    actor = create_member_client(client, "leader", leader.church_id)
    task_id = create_task(actor, personId=leader.create_person(assigneeId=None))

    update_member(actor, actor, role="volunteer")

    assert leader.find_row("tasks", task_id)["assigneeId"] == leader.id


def test_inactive_replacement_is_rejected_and_changes_nothing(leader, volunteer, other_volunteer):
    update_member(leader, other_volunteer, active=False)

    response = deactivate_member(leader, volunteer, other_volunteer)

    assert get_error(response) == (409, "member_inactive")
    assert leader.find_row("members", volunteer.id)["active"] is True


def test_replacement_from_another_church_is_not_found(leader, volunteer, other_church_leader):
    response = deactivate_member(leader, volunteer, other_church_leader)

    assert get_error(response) == (404, "not_found")


def test_member_cannot_be_their_own_replacement(leader, volunteer):
    assert get_error(deactivate_member(leader, volunteer, volunteer)) == (422, "invalid_input")


def test_active_member_cannot_be_replaced(leader, volunteer):
    response = update_member(leader, volunteer, replacementMemberId=leader.id)

    assert get_error(response) == (422, "invalid_input")
