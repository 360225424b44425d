"""Profiles, roles and deactivation."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from alongside.audit.service import record_audit_event
from alongside.auth.caller import Actor
from alongside.auth.device_sessions import bind_account_sessions
from alongside.errors import ConflictError, InvalidInputError, NotFoundError
from alongside.models import AuditAction, Invite, Member, Role
from alongside.sync.actor_writer import open_actor_writer
from alongside.sync.rows import MemberRow
from alongside.sync.scope import select_visible
from alongside.sync.writer import ChurchWriter
from alongside.team.reassignment import reassign_open_tasks, reassign_people
from alongside.team.schemas import MemberUpdate


def get_member(session: Session, actor: Actor, member_id: UUID) -> Member:
    member = session.scalar(select_visible(Member, actor).where(Member.id == member_id))
    if member is None:
        raise NotFoundError(f"member {member_id} does not exist")
    return member


def update_profile(session: Session, caller: Actor, display_name: str) -> MemberRow:
    with open_actor_writer(session, caller) as (writer, actor):
        member = get_member(session, actor, actor.member_id)
        member.display_name = display_name
        writer.save_model(member)
    return MemberRow.from_model(member)


def update_member(
    session: Session, caller: Actor, member_id: UUID, request: MemberUpdate
) -> MemberRow:
    with open_actor_writer(session, caller) as (writer, actor):
        member = get_member(session, actor, member_id)
        role = request.role or member.role
        active = member.active if request.active is None else request.active
        replacement_id = request.replacement_member_id

        actor.require_manager()
        if role != member.role or (active != member.active and member.role == "leader"):
            actor.require_leader()
        if active and member.auth_uid is None:
            raise ConflictError(f"member {member_id} has no account", code="account_deleted")
        if replacement_id:
            _check_replacement(get_member(session, actor, replacement_id), member, active)

        if active and not member.active:
            bind_account_sessions(session, member)
        change_membership(writer, actor.member_id, member, role=role, active=active)
        if replacement_id:
            reassign_people(writer, actor, member.id, replacement_id)
        reassign_open_tasks(writer, actor.member_id, member.id, replacement_id)
    return MemberRow.from_model(member)


def change_membership(
    writer: ChurchWriter, actor_id: UUID | None, member: Member, *, role: Role, active: bool
) -> None:
    """Save and audit the `role` and `active` of `member`, unless no active leader would remain."""
    if member.active and member.role == "leader" and not (active and role == "leader"):
        _require_other_leader(writer.session, member)
    if (role, active) != (member.role, member.active):
        _delete_outdated_invites(writer.session, member, role if active else None)
    if role != member.role:
        member.role_change_count += 1
        details: dict[str, str | int] = {"from": member.role, "to": role}
        record_audit_event(writer, actor_id, "role_changed", member_id=member.id, details=details)
    if active != member.active:
        action: AuditAction = "member_reactivated" if active else "member_deactivated"
        record_audit_event(writer, actor_id, action, member_id=member.id)
    member.role = role
    member.active = active
    save_member(writer, member)


def save_member(writer: ChurchWriter, member: Member) -> None:
    """Write `member` now. Only the unique index sees a concurrent activation in another church."""
    writer.save_model(member)
    try:
        writer.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        message = "the account already has an active membership"
        raise ConflictError(message, code="already_member") from error


def _check_replacement(replacement: Member, member: Member, active: bool) -> None:
    if active:
        raise InvalidInputError("replacementMemberId requires active to be false")
    if replacement.id == member.id:
        raise InvalidInputError(f"replacementMemberId must differ from member {member.id}")
    if not replacement.active:
        raise ConflictError(f"member {replacement.id} is inactive", code="member_inactive")


def _require_other_leader(session: Session, member: Member) -> None:
    other_leader_ids = select(Member.id).where(
        Member.church_id == member.church_id,
        Member.id != member.id,
        Member.role == "leader",
        Member.active,
    )
    if session.scalar(other_leader_ids.limit(1)) is None:
        raise ConflictError(f"member {member.id} is the last active leader", code="last_leader")


def _delete_outdated_invites(session: Session, member: Member, new_role: Role | None) -> None:
    """Delete the invites that could undo the change to `new_role`, which is None if inactive.

    These are the invite to `member`, and those from `member` that `new_role` could not send,
    which can be addressed to a second e-mail address of their own.
    """
    church_invites = delete(Invite).where(Invite.church_id == member.church_id)
    session.execute(church_invites.where(Invite.email == member.email))
    sent_invites = church_invites.where(Invite.invited_by == member.id)
    if new_role == "staff":
        session.execute(sent_invites.where(Invite.role != "volunteer"))
    elif new_role != "leader":
        session.execute(sent_invites)
