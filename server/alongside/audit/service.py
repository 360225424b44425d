from uuid import UUID

from alongside.models import AuditAction, AuditEvent
from alongside.sync.writer import ChurchWriter


def record_audit_event(
    writer: ChurchWriter,
    actor_id: UUID | None,
    action: AuditAction,
    *,
    person_id: UUID | None = None,
    member_id: UUID | None = None,
    details: dict[str, str | int] | None = None,
) -> None:
    writer.session.add(
        AuditEvent(
            church_id=writer.church_id,
            action=action,
            actor_id=actor_id,
            person_id=person_id,
            member_id=member_id,
            details=details or {},
            created_at=writer.now,
        )
    )
