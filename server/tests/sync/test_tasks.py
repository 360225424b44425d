import pytest

from tests.member_client import build_time
from tests.sync.factories import NOT_FOUND, get_outcome, update_member


@pytest.fixture
def person_id(leader, volunteer):
    return leader.create_person(client_time=build_time(days=-1), assigneeId=volunteer.id)


def create_task(member, **fields):
    return member.create_row("tasks", title="Call back", **fields)


def get_assignee_id(member, task_id):
    return member.find_row("tasks", task_id)["assigneeId"]


def test_task_without_a_person_is_visible_to_its_assignee_and_managers(
    staff, volunteer, other_volunteer
):
    create_task(volunteer)

    counts = [len(member.list_rows("tasks")) for member in (staff, volunteer, other_volunteer)]

    assert counts == [1, 1, 0]


def test_task_cannot_be_assigned_to_a_member_who_cannot_see_its_person(leader, volunteer):
    task_id = create_task(leader, personId=leader.create_person())

    result = leader.push_mutation("tasks", "update", id=task_id, assigneeId=volunteer.id)

    assert get_outcome(result) == (409, "assignee_out_of_scope")


def test_task_cannot_be_assigned_to_an_inactive_member(leader, volunteer):
    update_member(volunteer, active=False)

    result = leader.push_mutation("tasks", "create", title="Call back", assigneeId=volunteer.id)

    assert get_outcome(result) == (409, "member_inactive")


def test_task_cannot_be_moved_to_a_person_out_of_scope(leader, volunteer):
    task_id = create_task(volunteer)

    result = volunteer.push_mutation("tasks", "update", id=task_id, personId=leader.create_person())

    assert get_outcome(result) == NOT_FOUND


@pytest.mark.parametrize("fields", [{"deleted": True}, {"personId": None}])
def test_task_that_leaves_the_scope_is_removed(leader, volunteer, person_id, fields):
    task_id = create_task(leader, personId=person_id)
    cursor = volunteer.get_cursor()

    leader.update_row("tasks", task_id, **fields)

    assert volunteer.pull_page(cursor)["removals"] == [{"table": "tasks", "id": task_id}]


def test_reassigned_task_without_a_person_is_removed(leader, volunteer):
    task_id = create_task(volunteer)
    cursor = volunteer.get_cursor()

    leader.update_row("tasks", task_id, assigneeId=leader.id)

    assert volunteer.pull_page(cursor)["removals"] == [{"table": "tasks", "id": task_id}]


def test_task_created_for_another_member_is_removed_from_its_author(leader, volunteer):
    cursor = volunteer.get_cursor()

    task_id = create_task(volunteer, assigneeId=leader.id)

    assert volunteer.pull_page(cursor)["removals"] == [{"table": "tasks", "id": task_id}]


def test_reassignment_moves_only_the_former_assignees_open_tasks(
    leader, volunteer, other_volunteer, person_id
):
    open_task_id = create_task(volunteer, personId=person_id)
    done_task_id = create_task(volunteer, personId=person_id, done=True)
    leader_task_id = create_task(leader, personId=person_id)

    leader.update_row("people", person_id, build_time(hours=-1), assigneeId=other_volunteer.id)

    assert get_assignee_id(leader, open_task_id) == other_volunteer.id
    assert get_assignee_id(leader, done_task_id) == volunteer.id
    assert get_assignee_id(leader, leader_task_id) == leader.id


def test_offline_task_assignment_wins_over_an_earlier_reassignment(
    leader, volunteer, other_volunteer, person_id
):
    task_id = create_task(volunteer, client_time=build_time(hours=-3), personId=person_id)
    leader.update_row("people", person_id, build_time(hours=-2), assigneeId=other_volunteer.id)

    leader.update_row("tasks", task_id, build_time(hours=-1), assigneeId=leader.id)

    assert get_assignee_id(leader, task_id) == leader.id


def test_reopened_task_of_a_former_assignee_goes_to_the_actor(leader, volunteer, person_id):
    task_id = create_task(volunteer, personId=person_id, done=True)
    leader.update_row("people", person_id, assigneeId=None)

    leader.update_row("tasks", task_id, done=False)

    assert get_assignee_id(leader, task_id) == leader.id
