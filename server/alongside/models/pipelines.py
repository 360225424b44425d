from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import SyncedEntity
from alongside.models.people import PersonEntity

EnrollmentStatus = Literal["active", "completed", "left"]


class Pipeline(SyncedEntity):
    __tablename__ = "pipelines"

    name: Mapped[str]
    order: Mapped[int]
    archived: Mapped[bool]


class Step(SyncedEntity):
    __tablename__ = "steps"

    pipeline_id: Mapped[UUID] = mapped_column(ForeignKey("pipelines.id"))
    name: Mapped[str]
    order: Mapped[int]
    action_needed: Mapped[bool]
    stale_after_days: Mapped[int | None]
    archived: Mapped[bool]


class Enrollment(PersonEntity):
    __tablename__ = "enrollments"

    pipeline_id: Mapped[UUID] = mapped_column(ForeignKey("pipelines.id"))
    step_id: Mapped[UUID] = mapped_column(ForeignKey("steps.id"))
    entered_step_at: Mapped[datetime]
    status: Mapped[EnrollmentStatus]
