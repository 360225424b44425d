"""Writes the sample church through the same rules as a push."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import Church
from alongside.sync import rows
from alongside.sync.mutations import create_row
from alongside.sync.rules.enrollments import build_enrollment_id
from alongside.sync.writer import ChurchWriter, open_church_writer
from dev import seed_data
from dev.logins import create_empty_church, create_login

DAYS_PER_STEP = 9
MAX_DAYS_BY_STEP = (4, 13, 24, 53)


def seed_database(session: Session) -> None:
    """Create the sample church and the empty church, unless the database has a church."""
    if session.scalar(select(Church.id).limit(1)):
        return
    church_ids = {
        name: create_empty_church(session, name).id
        for name in (seed_data.SAMPLE_CHURCH_NAME, seed_data.EMPTY_CHURCH_NAME)
    }
    members = [
        create_login(session, church_ids[church_name], role, display_name, email)
        for church_name, role, display_name, email in seed_data.LOGINS
    ]
    church_id = church_ids[seed_data.SAMPLE_CHURCH_NAME]
    actors = [
        Actor(item.id, church_id, item.role) for item in members if item.church_id == church_id
    ]
    with open_church_writer(session, church_id) as writer:
        seeder = ChurchSeeder(writer, leader=actors[0])
        for index, full_name in enumerate(seed_data.NAMES.split(",")):
            seeder.create_person(actors[index % len(actors)], index, full_name)


class ChurchSeeder:
    """Creates the church's configuration, then people whose details derive from their index."""

    def __init__(self, writer: ChurchWriter, leader: Actor) -> None:
        self.writer = writer
        self.leader = leader
        self.category_ids = self._create_named_rows(rows.CategoryRow, seed_data.CATEGORIES)
        self.home_group_ids = self._create_named_rows(rows.HomeGroupRow, seed_data.HOME_GROUPS)
        self.department_ids = self._create_named_rows(rows.DepartmentRow, seed_data.DEPARTMENTS)
        self.newcomer_step_ids, self.baptism_step_ids = (
            self._create_pipeline(order, name) for order, name in enumerate(seed_data.PIPELINES)
        )

    def create_person(self, actor: Actor, index: int, full_name: str) -> None:
        first_name, last_name = full_name.split()
        story = seed_data.STORIES[index % len(seed_data.STORIES)]
        step_count = (1, 2, 3, 4, 4, 3, 2, 4, 3, 4)[index % 10]
        days_in_step = index * 5 % MAX_DAYS_BY_STEP[step_count - 1]
        age = timedelta(days=(step_count - 1) * DAYS_PER_STEP + days_in_step, minutes=30 + index)
        met_at = self.writer.now - age
        is_settled = step_count == len(self.newcomer_step_ids)
        person_id = self._create_row(
            actor,
            rows.PersonRow,
            met_at,
            first_name=first_name,
            last_name=last_name,
            phone=f"+4420794601{index:02}",
            social_handle=f"@sample.person{index}" if index % 5 == 4 else None,
            social_network="instagram" if index % 5 == 4 else None,
            pinned_note=story.pinned_note,
            category_ids=[self.category_ids[index % len(self.category_ids)]],
            home_group_id=self.home_group_ids[index % 3] if is_settled else None,
            department_id=self.department_ids[index % 3] if is_settled and index % 2 else None,
        )
        self._enroll_person(actor, person_id, self.newcomer_step_ids[:step_count], met_at)
        if is_settled and index % 2 == 1:
            step_ids = self.baptism_step_ids[: index // 3 % 3 + 1]
            days_enrolled = len(step_ids) * DAYS_PER_STEP + index % 8
            enrolled_at = self.writer.now - timedelta(days=days_enrolled)
            self._enroll_person(actor, person_id, step_ids, max(met_at, enrolled_at))
        self._create_row(actor, rows.NoteRow, met_at, person_id=person_id, text=story.note)
        if step_count > 1:
            self._create_call(actor, person_id, story, met_at + timedelta(days=DAYS_PER_STEP))
        if story.task_title and index < 20:
            due_at = self.writer.now.replace(hour=17, minute=0) + timedelta(days=index // 3 - 1)
            task = {"person_id": person_id, "title": story.task_title, "due_at": due_at}
            self._create_row(actor, rows.TaskRow, met_at, **task)

    def _create_call(
        self, actor: Actor, person_id: UUID, story: seed_data.SeedStory, called_at: datetime
    ) -> None:
        call = {"type": "call", "call_outcome": "reached", "summary": story.call_summary}
        self._create_row(actor, rows.InteractionRow, called_at, person_id=person_id, **call)
        if story.prayer:
            prayer = {"kind": "prayer", "text": story.prayer}
            self._create_row(actor, rows.NoteRow, called_at, person_id=person_id, **prayer)

    def _enroll_person(
        self, actor: Actor, person_id: UUID, step_ids: list[UUID], enrolled_at: datetime
    ) -> None:
        pipeline_id = self.writer.get_row(rows.StepRow, step_ids[0]).pipeline_id
        enrollment_id = build_enrollment_id(person_id, pipeline_id)
        for index, step_id in enumerate(step_ids):
            moved_at = enrolled_at + timedelta(days=index * DAYS_PER_STEP)
            values = {"person_id": person_id, "pipeline_id": pipeline_id, "step_id": step_id}
            create_row(self.writer, actor, rows.EnrollmentRow, enrollment_id, values, moved_at)
            self._create_row(
                actor,
                rows.StepChangeRow,
                moved_at,
                enrollment_id=enrollment_id,
                from_step_id=step_ids[index - 1] if index else None,
                to_step_id=step_id,
            )

    def _create_pipeline(self, order: int, name: str) -> list[UUID]:
        now = self.writer.now
        pipeline_id = self._create_row(self.leader, rows.PipelineRow, now, name=name, order=order)
        return [
            self._create_row(
                self.leader,
                rows.StepRow,
                now,
                pipeline_id=pipeline_id,
                order=index,
                **step._asdict(),
            )
            for index, step in enumerate(seed_data.PIPELINES[name])
        ]

    def _create_named_rows(self, row_type: type[rows.WritableRow], names: list[str]) -> list[UUID]:
        return [
            self._create_row(self.leader, row_type, self.writer.now, name=name) for name in names
        ]

    def _create_row(
        self, actor: Actor, row_type: type[rows.WritableRow], write_time: datetime, **values: object
    ) -> UUID:
        row_id = uuid4()
        create_row(self.writer, actor, row_type, row_id, values, write_time)
        return row_id
