from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, SkipValidation, StringConstraints

from alongside.schemas import ApiModel, Text, Timestamp
from alongside.sync import rows

MAX_PUSH_BYTES = 16 * 1024 * 1024
MAX_PUSH_MUTATIONS = 500

MutationId = Annotated[Text, StringConstraints(min_length=1, max_length=100)]


class Mutation(ApiModel):
    """One write. `id` identifies the mutation, and `fields.id` the row."""

    id: MutationId
    table: Annotated[Text, StringConstraints(max_length=40)]
    op: Literal["create", "update", "delete"]
    fields: dict[str, Any]
    client_time: AwareDatetime


class PushRequest(ApiModel):
    # `push_mutations` validates each item, so that an invalid one does not fail the others.
    mutations: list[SkipValidation[Mutation]] = Field(max_length=MAX_PUSH_MUTATIONS)


class MutationResult(ApiModel, json_schema_serialization_defaults_required=False):
    id: str | None
    status_code: int
    error_code: str | None = None
    message: str | None = None
    server_row: dict[str, Any] | None = Field(
        default=None, description="The row of a rejected mutation, when the member may see it."
    )


class PushResponse(ApiModel):
    results: list[MutationResult]
    server_time: Timestamp


class Changes(ApiModel):
    churches: list[rows.ChurchRow]
    members: list[rows.MemberRow]
    categories: list[rows.CategoryRow]
    home_groups: list[rows.HomeGroupRow]
    departments: list[rows.DepartmentRow]
    pipelines: list[rows.PipelineRow]
    steps: list[rows.StepRow]
    people: list[rows.PersonRow]
    enrollments: list[rows.EnrollmentRow]
    step_changes: list[rows.StepChangeRow]
    interactions: list[rows.InteractionRow]
    notes: list[rows.NoteRow]
    voice_notes: list[rows.VoiceNoteRow]
    tasks: list[rows.TaskRow]


class RowRemoval(ApiModel, json_schema_serialization_defaults_required=False):
    """A row to delete. Removing a person removes every row with their `personId`."""

    table: Literal["people", "tasks"]
    id: UUID
    erased: Literal[True] | None = None


class PullResponse(ApiModel):
    changes: Changes
    removals: list[RowRemoval]
    cursor: str
    has_more: bool
    reset_required: bool
    progress: float = Field(description="The share of the church's history read so far, 0 to 1.")
    server_time: Timestamp
