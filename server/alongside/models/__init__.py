"""The SQLAlchemy models."""

from alongside.models.accounts import (
    Account,
    DeviceSession,
    PasswordReset,
    RateLimitCounter,
    RefreshToken,
)
from alongside.models.audit import AuditAction, AuditEvent
from alongside.models.base import Base, SyncedEntity, VersionedEntity
from alongside.models.churches import Church, Invite, Member, Role
from alongside.models.media import MediaFile, MediaKind
from alongside.models.people import (
    Category,
    Classification,
    Department,
    HomeGroup,
    Person,
    PersonEntity,
)
from alongside.models.pipelines import Enrollment, EnrollmentStatus, Pipeline, Step
from alongside.models.sync import AppliedMutation, FormerAssignment, Removal
from alongside.models.timeline import (
    CallOutcome,
    Interaction,
    InteractionType,
    Note,
    NoteKind,
    PrayerStatus,
    StepChange,
    Task,
    VoiceNote,
)

__all__ = [
    "Account",
    "AppliedMutation",
    "AuditAction",
    "AuditEvent",
    "Base",
    "CallOutcome",
    "Category",
    "Church",
    "Classification",
    "Department",
    "DeviceSession",
    "Enrollment",
    "EnrollmentStatus",
    "FormerAssignment",
    "HomeGroup",
    "Interaction",
    "InteractionType",
    "Invite",
    "MediaFile",
    "MediaKind",
    "Member",
    "Note",
    "NoteKind",
    "PasswordReset",
    "Person",
    "PersonEntity",
    "Pipeline",
    "PrayerStatus",
    "RateLimitCounter",
    "RefreshToken",
    "Removal",
    "Role",
    "Step",
    "StepChange",
    "SyncedEntity",
    "Task",
    "VersionedEntity",
    "VoiceNote",
]
