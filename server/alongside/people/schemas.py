from alongside.schemas import ApiModel
from alongside.sync import rows


class PeoplePage(ApiModel):
    people: list[rows.PersonRow]
    total_count: int


class Timeline(ApiModel):
    """Each list is ordered newest first."""

    step_changes: list[rows.StepChangeRow]
    interactions: list[rows.InteractionRow]
    notes: list[rows.NoteRow]
    voice_notes: list[rows.VoiceNoteRow]
    tasks: list[rows.TaskRow]


class PersonDetail(rows.PersonRow):
    enrollments: list[rows.EnrollmentRow]
    timeline: Timeline
