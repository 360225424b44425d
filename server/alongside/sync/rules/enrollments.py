from typing import Any
from uuid import UUID, uuid5

from alongside.errors import ConflictError, InvalidInputError
from alongside.sync.fields import parse_row_id
from alongside.sync.rows import EnrollmentRow, PersonRow, PipelineRow, StepChangeRow, StepRow
from alongside.sync.rules.base import TableRules
from alongside.sync.writer import ChurchWriter


def build_enrollment_id(person_id: UUID, pipeline_id: UUID) -> UUID:
    """Return the id that every device derives for this pair, so that offline enrollments merge."""
    return uuid5(person_id, str(pipeline_id))


class EnrollmentRules(TableRules[EnrollmentRow]):
    row_type = EnrollmentRow
    immutable_fields = frozenset({"person_id", "pipeline_id"})

    def create_row(self, row_id: UUID, values: dict[str, Any]) -> None:
        # Anyone can derive `row_id`, so these errors must not depend on whether the row exists.
        person_id = parse_row_id(values.get("person_id"), "personId")
        pipeline_id = parse_row_id(values.get("pipeline_id"), "pipelineId")
        self.get_visible_row(PersonRow, person_id)
        _require_not_archived(self.writer.get_row(PipelineRow, pipeline_id))
        if row_id != build_enrollment_id(person_id, pipeline_id):
            raise InvalidInputError("id must be UUIDv5(namespace personId, name pipelineId)")

        if self.writer.is_id_taken(EnrollmentRow, row_id):
            self.update_row(row_id, self.get_default_values(values) | values)
        else:
            super().create_row(row_id, values)

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        return {"entered_step_at": self.write_time, "status": "active"}

    def check_write(
        self, row: EnrollmentRow, previous: EnrollmentRow | None, changed_fields: set[str]
    ) -> None:
        pipeline = self.writer.get_row(PipelineRow, row.pipeline_id)
        step = _get_pipeline_step(self.writer, pipeline, row.step_id)
        is_enrolling = row.status == "active" and "status" in changed_fields
        if is_enrolling:
            _require_not_archived(pipeline)
        if is_enrolling or changed_fields & {"step_id", "entered_step_at"}:
            _require_not_archived(step)


class StepChangeRules(TableRules[StepChangeRow]):
    row_type = StepChangeRow
    immutable_fields = frozenset(StepChangeRow.model_fields)

    def get_default_values(self, values: dict[str, Any]) -> dict[str, Any]:
        enrollment_id = parse_row_id(values.get("enrollment_id"), "enrollmentId")
        return {
            "person_id": self.get_visible_row(EnrollmentRow, enrollment_id).person_id,
            "by_member_id": self.actor.member_id,
            "at": self.write_time,
        }

    def check_write(
        self, row: StepChangeRow, previous: StepChangeRow | None, changed_fields: set[str]
    ) -> None:
        if previous is not None:
            return
        self.get_visible_row(PersonRow, row.person_id)
        enrollment = self.get_visible_row(EnrollmentRow, row.enrollment_id)
        if enrollment.person_id != row.person_id:
            raise InvalidInputError("personId must be the personId of the enrollment")

        pipeline = self.writer.get_row(PipelineRow, enrollment.pipeline_id)
        _require_not_archived(_get_pipeline_step(self.writer, pipeline, row.to_step_id))
        if row.from_step_id is None:
            _require_not_archived(pipeline)
        else:
            _get_pipeline_step(self.writer, pipeline, row.from_step_id)


def _get_pipeline_step(writer: ChurchWriter, pipeline: PipelineRow, step_id: UUID) -> StepRow:
    step = writer.get_row(StepRow, step_id)
    if step.pipeline_id != pipeline.id:
        raise InvalidInputError(f"step {step_id} does not belong to pipeline {pipeline.id}")
    return step


def _require_not_archived(row: PipelineRow | StepRow) -> None:
    if row.archived:
        raise ConflictError(f"row {row.id} of {row.table_name} is archived", code="archived")
