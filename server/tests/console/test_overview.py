from datetime import UTC, date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from alongside.auth.caller import Actor
from alongside.console.statistics import build_overview

NOW = datetime(2025, 3, 20, 12, tzinfo=UTC)


@pytest.fixture
def get_overview(session, leader):
    actor = Actor(UUID(leader.id), UUID(leader.church_id), "leader")
    return lambda: build_overview(session, actor, NOW, ZoneInfo("America/New_York"))


def build_march_time(day):
    return f"2025-03-{day:02}T12:00:00Z"


def create_call(member, person_id, day, **fields):
    time = build_march_time(day)
    member.create_row("interactions", personId=person_id, type="call", occurredAt=time, **fields)


def test_page_counts_active_enrollments_of_people_who_are_not_deleted(console, leader):
    pipeline_id, step_ids = leader.create_pipeline(step_count=2)
    person_ids = [leader.create_person() for _ in range(3)]
    enrollment_ids = [leader.enroll_person(item, pipeline_id, step_ids[0]) for item in person_ids]
    leader.update_row("enrollments", enrollment_ids[0], status="completed")
    leader.delete_row("people", person_ids[1])

    assert "Step 1 1 Step 2 0" in console.open_page("/").text


def test_archived_step_is_listed_only_while_it_has_people(get_overview, leader):
    pipeline_id, step_ids = leader.create_pipeline(step_count=2)
    leader.enroll_person(leader.create_person(), pipeline_id, step_ids[0])
    for step_id in step_ids:
        leader.update_row("steps", step_id, archived=True)

    [counts_by_step] = get_overview().people_counts_by_step.values()

    assert [step.name for step in counts_by_step] == ["Step 1"]


def test_week_starts_on_monday_in_the_time_zone_of_the_viewer(get_overview, leader):
    leader.create_person(createdAt="2025-03-17T03:59:00Z")
    leader.create_person(createdAt="2025-03-17T04:00:00Z")

    weeks = list(get_overview().new_people_by_week.items())

    assert weeks[-2:] == [(date(2025, 3, 10), 1), (date(2025, 3, 17), 1)]


def test_imported_person_is_not_new(get_overview, leader):
    leader.create_person(createdAt=build_march_time(18), imported=True)

    assert sum(get_overview().new_people_by_week.values()) == 0


def test_median_uses_the_first_interaction_of_each_person(get_overview, leader):
    for call_days in [(2, 19), (4,), (15,)]:
        person_id = leader.create_person(createdAt=build_march_time(1))
        for day in call_days:
            create_call(leader, person_id, day)

    assert get_overview().median_days_to_contact == 3


def test_unanswered_call_is_no_contact(get_overview, leader):
    person_id = leader.create_person(createdAt=build_march_time(1))
    create_call(leader, person_id, 2, callOutcome="noAnswer")

    overview = get_overview()

    assert (overview.median_days_to_contact, overview.uncontacted_count) == (None, 1)


def test_workload_counts_open_tasks_that_are_past_due(get_overview, leader):
    for day, done in [(19, False), (19, True), (21, False)]:
        leader.create_row("tasks", title="Call", dueAt=build_march_time(day), done=done)

    assert [workload.overdue_task_count for workload in get_overview().workloads] == [1]


def test_unassigned_people_are_the_last_workload(get_overview, leader):
    leader.create_person(assigneeId=None)

    workload = get_overview().workloads[-1]

    assert (workload.member, workload.people_count) == (None, 1)
