from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import SyncedEntity
from alongside.models.people import PersonEntity

InteractionType = Literal["call", "visit", "meeting", "message"]
CallOutcome = Literal["reached", "noAnswer", "leftMessage"]
NoteKind = Literal["note", "comment", "prayer"]
PrayerStatus = Literal["open", "answered"]


class TimelineEntry(PersonEntity):
    __abstract__ = True

    by_member_id: Mapped[UUID]


class StepChange(TimelineEntry):
    __tablename__ = "step_changes"

    enrollment_id: Mapped[UUID] = mapped_column(ForeignKey("enrollments.id"), index=True)
    from_step_id: Mapped[UUID | None] = mapped_column(ForeignKey("steps.id"))
    to_step_id: Mapped[UUID] = mapped_column(ForeignKey("steps.id"))
    at: Mapped[datetime]


class Interaction(TimelineEntry):
    __tablename__ = "interactions"

    type: Mapped[InteractionType]
    occurred_at: Mapped[datetime]
    duration_min: Mapped[int | None]
    summary: Mapped[str | None]
    call_outcome: Mapped[CallOutcome | None]


class RetractableEntry(TimelineEntry):
    __abstract__ = True

    created_at: Mapped[datetime]
    retracted_at: Mapped[datetime | None]
    retracted_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))


class Note(RetractableEntry):
    __tablename__ = "notes"

    kind: Mapped[NoteKind]
    text: Mapped[str]
    prayer_status: Mapped[PrayerStatus | None]


class VoiceNote(RetractableEntry):
    __tablename__ = "voice_notes"

    media_key: Mapped[str | None]
    duration_sec: Mapped[int]
    caption: Mapped[str | None]


class Task(SyncedEntity):
    __tablename__ = "tasks"

    person_id: Mapped[UUID | None] = mapped_column(ForeignKey("people.id"), index=True)
    title: Mapped[str]
    due_at: Mapped[datetime | None]
    reminder_minutes_before: Mapped[int | None]
    assignee_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    done: Mapped[bool]
    done_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted: Mapped[bool]
