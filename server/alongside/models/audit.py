from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from alongside.models.base import ChurchEntity

AuditAction = Literal[
    "role_changed",
    "member_deactivated",
    "member_reactivated",
    "account_deleted",
    "device_revoked",
    "person_reassigned",
    "person_deleted",
    "person_restored",
    "person_erased",
    "people_imported",
]


class AuditEvent(ChurchEntity):
    """Who did what, and when. It holds ids, roles and counts, and never a name or a note."""

    __tablename__ = "audit_events"

    action: Mapped[AuditAction]
    #: None for the command line.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    #: Not a foreign key, because the event outlives an erased person.
    person_id: Mapped[UUID | None]
    #: The member acted on, or a person's new assignee.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    details: Mapped[dict[str, str | int]] = mapped_column(JSONB)
    created_at: Mapped[datetime]


Index(None, AuditEvent.church_id, AuditEvent.created_at)
