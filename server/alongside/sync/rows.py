"""The synced rows as they travel. Each class declares its table's field rules once."""

from datetime import date
from typing import Annotated, ClassVar, Self
from uuid import UUID

from pydantic import Field, StringConstraints
from pydantic.json_schema import SkipJsonSchema

from alongside import models
from alongside.models.base import Entity
from alongside.schemas import ApiModel, Name, Text, Timestamp, TrimmedText

Order = Annotated[int, Field(ge=-1_000_000, le=1_000_000)]
ShortText = Annotated[TrimmedText, StringConstraints(max_length=80)]
LongText = Annotated[Text, StringConstraints(max_length=5000)]
MediaKey = Annotated[Text, StringConstraints(max_length=80)]
PhoneNumber = Annotated[str, StringConstraints(pattern=r"^\+[1-9][0-9]{4,14}$")]


class Row(ApiModel):
    table_name: ClassVar[str]
    model: ClassVar[type[Entity]]

    id: UUID
    row_version: int = 0

    @classmethod
    def from_model(cls, instance: Entity) -> Self:
        return cls.model_validate(instance, from_attributes=True)


class ChurchRow(Row):
    table_name = "churches"
    model = models.Church

    name: str
    created_at: Timestamp


class ChurchOwnedRow(Row):
    church_id: UUID


class MemberRow(ChurchOwnedRow):
    table_name = "members"
    model = models.Member

    auth_uid: UUID | None
    display_name: str
    email: str
    role: models.Role
    active: bool


class WritableRow(ChurchOwnedRow):
    field_times: SkipJsonSchema[dict[str, int]] = Field(default_factory=dict, exclude=True)


class ClassificationRow(WritableRow):
    name: Name
    archived: bool = False


class CategoryRow(ClassificationRow):
    table_name = "categories"
    model = models.Category


class HomeGroupRow(ClassificationRow):
    table_name = "homeGroups"
    model = models.HomeGroup


class DepartmentRow(ClassificationRow):
    table_name = "departments"
    model = models.Department


class PipelineRow(WritableRow):
    table_name = "pipelines"
    model = models.Pipeline

    name: Name
    order: Order = 0
    archived: bool = False


class StepRow(WritableRow):
    table_name = "steps"
    model = models.Step

    pipeline_id: UUID
    name: Name
    order: Order = 0
    action_needed: bool = False
    stale_after_days: Annotated[int, Field(ge=1, le=365)] | None = None
    archived: bool = False


class PersonRow(WritableRow):
    table_name = "people"
    model = models.Person

    first_name: Name
    last_name: ShortText | None = None
    search_name: SkipJsonSchema[str] = Field(default="", exclude=True)
    phone: PhoneNumber | None = None
    social_handle: Annotated[TrimmedText, StringConstraints(max_length=200)] | None = None
    social_network: ShortText | None = None
    email: Annotated[TrimmedText, StringConstraints(max_length=254)] | None = None
    photo_key: MediaKey | None = None
    assignee_id: UUID | None
    category_ids: list[UUID] = Field(default_factory=list, max_length=100)
    home_group_id: UUID | None = None
    department_id: UUID | None = None
    device_contact_id: Annotated[Text, StringConstraints(max_length=300)] | None = None
    pinned_note: Annotated[Text, StringConstraints(max_length=280)] | None = None
    snoozed_until: date | None = None
    imported: bool = False
    created_by: UUID | None
    created_at: Timestamp
    updated_at: Timestamp
    deleted: bool = False


class PersonOwnedRow(WritableRow):
    person_id: UUID


class EnrollmentRow(PersonOwnedRow):
    table_name = "enrollments"
    model = models.Enrollment

    pipeline_id: UUID
    step_id: UUID
    entered_step_at: Timestamp
    status: models.EnrollmentStatus = "active"


class TimelineRow(PersonOwnedRow):
    by_member_id: UUID


class StepChangeRow(TimelineRow):
    table_name = "stepChanges"
    model = models.StepChange

    enrollment_id: UUID
    from_step_id: UUID | None = None
    to_step_id: UUID
    at: Timestamp


class InteractionRow(TimelineRow):
    table_name = "interactions"
    model = models.Interaction

    type: models.InteractionType
    occurred_at: Timestamp
    duration_min: Annotated[int, Field(ge=0, le=1440)] | None = None
    summary: LongText | None = None
    call_outcome: models.CallOutcome | None = None


class RetractableRow(TimelineRow):
    created_at: Timestamp
    retracted_at: Timestamp | None = None
    retracted_by: UUID | None = None


class NoteRow(RetractableRow):
    table_name = "notes"
    model = models.Note

    kind: models.NoteKind = "note"
    text: LongText
    prayer_status: models.PrayerStatus | None = None


class VoiceNoteRow(RetractableRow):
    table_name = "voiceNotes"
    model = models.VoiceNote

    media_key: MediaKey | None = None
    duration_sec: int = Field(ge=0, le=600)
    caption: Annotated[Text, StringConstraints(max_length=500)] | None = None


class TaskRow(WritableRow):
    table_name = "tasks"
    model = models.Task

    person_id: UUID | None = None
    title: Annotated[TrimmedText, StringConstraints(min_length=1, max_length=200)]
    due_at: Timestamp | None = None
    reminder_minutes_before: Annotated[int, Field(ge=0, le=525_600)] | None = None
    assignee_id: UUID
    done: bool = False
    done_at: Timestamp | None = None
    created_at: Timestamp
    deleted: bool = False


#: The tables whose rows can belong to a person, each after the tables that it references.
PERSON_ROW_TYPES: tuple[type[WritableRow], ...] = (
    EnrollmentRow,
    StepChangeRow,
    InteractionRow,
    NoteRow,
    VoiceNoteRow,
    TaskRow,
)

#: The tables that a push can write, each after the tables that it references.
WRITABLE_ROW_TYPES: tuple[type[WritableRow], ...] = (
    CategoryRow,
    HomeGroupRow,
    DepartmentRow,
    PipelineRow,
    StepRow,
    PersonRow,
    *PERSON_ROW_TYPES,
)

ROW_TYPES: tuple[type[Row], ...] = (ChurchRow, MemberRow, *WRITABLE_ROW_TYPES)
