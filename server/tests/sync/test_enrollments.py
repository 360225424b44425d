from uuid import uuid4

import pytest

from tests.member_client import build_mutation, build_time
from tests.sync.factories import INVALID_INPUT, create_linked_rows, get_outcome, push_accepted

ARCHIVED = (409, "archived")


@pytest.fixture
def enrollment(leader):
    """The fields of an enrollment from a day ago."""
    fields = create_linked_rows(leader, stop_before="enrollments")["enrollments"]
    leader.create_row("enrollments", build_time(days=-1), **fields)
    return fields


def create_step(member, enrollment, **fields):
    return member.create_row("steps", pipelineId=enrollment["pipelineId"], name="Next", **fields)


def build_move(enrollment, step_id, hours=0):
    time = build_time(hours=hours)
    row_id = enrollment["id"]
    step_change = {"enrollmentId": row_id, "fromStepId": enrollment["stepId"], "toStepId": step_id}
    return [
        build_mutation(
            "enrollments", "update", time, id=row_id, stepId=step_id, enteredStepAt=time
        ),
        build_mutation("stepChanges", "create", time, **step_change),
    ]


def test_two_offline_enrollments_merge(leader, staff, enrollment):
    step_id = create_step(leader, enrollment)

    staff.create_row("enrollments", **enrollment | {"stepId": step_id})

    assert [row["stepId"] for row in leader.list_rows("enrollments")] == [step_id]


def test_enrolling_reactivates_a_finished_enrollment(leader, enrollment):
    leader.update_row("enrollments", enrollment["id"], status="completed")

    leader.create_row("enrollments", **enrollment)

    assert [row["status"] for row in leader.list_rows("enrollments")] == ["active"]


def test_enrollment_id_must_be_derived_from_the_person_and_pipeline(leader, enrollment):
    result = leader.push_mutation("enrollments", "create", **enrollment | {"id": str(uuid4())})

    assert get_outcome(result) == INVALID_INPUT


def test_concurrent_moves_keep_the_latest_and_record_both(leader, staff, enrollment):
    earlier_step_id, later_step_id = (create_step(leader, enrollment) for _ in range(2))

    push_accepted(leader, build_move(enrollment, later_step_id, hours=-1))
    push_accepted(staff, build_move(enrollment, earlier_step_id, hours=-2))

    assert leader.find_row("enrollments", enrollment["id"])["stepId"] == later_step_id
    assert len(leader.list_rows("stepChanges")) == 2


def test_move_to_a_step_of_another_pipeline_is_rejected(leader, enrollment):
    _, [step_id] = leader.create_pipeline(step_count=1)

    results = leader.push_mutations(build_move(enrollment, step_id))

    assert [get_outcome(result) for result in results] == [INVALID_INPUT, INVALID_INPUT]


@pytest.mark.parametrize("is_already_in_step", [False, True])
def test_move_into_an_archived_step_has_both_mutations_rejected(
    leader, enrollment, is_already_in_step
):
    step_id = enrollment["stepId"] if is_already_in_step else create_step(leader, enrollment)
    leader.update_row("steps", step_id, archived=True)

    results = leader.push_mutations(build_move(enrollment, step_id))

    assert [get_outcome(result) for result in results] == [ARCHIVED, ARCHIVED]


def test_person_can_move_out_of_an_archived_step(leader, enrollment):
    step_id = create_step(leader, enrollment)
    leader.update_row("steps", enrollment["stepId"], archived=True)

    push_accepted(leader, build_move(enrollment, step_id))

    assert leader.find_row("enrollments", enrollment["id"])["stepId"] == step_id


@pytest.mark.parametrize("table", ["pipelines", "steps"])
def test_archived_pipeline_or_step_accepts_no_enrollment(leader, table):
    rows = create_linked_rows(leader, stop_before="enrollments")
    leader.update_row(table, rows[table]["id"], archived=True)

    result = leader.push_mutation("enrollments", "create", **rows["enrollments"])

    assert get_outcome(result) == ARCHIVED


def test_step_change_must_name_the_person_of_its_enrollment(leader):
    fields = create_linked_rows(leader, stop_before="stepChanges")["stepChanges"]
    fields["personId"] = leader.create_person()

    assert get_outcome(leader.push_mutation("stepChanges", "create", **fields)) == INVALID_INPUT


def test_rejection_does_not_reveal_whether_a_person_out_of_scope_is_enrolled(leader, volunteer):
    fields = create_linked_rows(leader, stop_before="enrollments")["enrollments"]
    mutations = [
        build_mutation("enrollments", "create", **fields | overrides)
        for overrides in ({}, {"status": "invalid"}, {"personId": volunteer.create_person()})
    ]
    results_before_enrollment = volunteer.push_mutations(mutations)

    leader.create_row("enrollments", **fields)

    assert volunteer.push_mutations(mutations) == results_before_enrollment
