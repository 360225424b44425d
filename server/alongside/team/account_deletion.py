from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from alongside.audit.service import record_audit_event
from alongside.auth.accounts import confirm_password
from alongside.auth.caller import Caller
from alongside.models import DeviceSession, Invite, Member
from alongside.sync.writer import ChurchWriter, open_church_writer
from alongside.team.members import change_membership
from alongside.team.reassignment import reassign_open_tasks

FORMER_MEMBER_NAME = "Former member"


def delete_account(session: Session, caller: Caller, password: str) -> None:
    """Delete the account of `caller`, and anonymize its membership in every church."""
    account = confirm_password(session, caller, password)
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.account_id == account.id)
        .values(status="revoked", device_name=None)
    )
    # A fixed lock order keeps two concurrent deletions from deadlocking.
    memberships = session.execute(
        select(Member.id, Member.church_id)
        .where(Member.auth_uid == account.id)
        .order_by(Member.church_id)
    ).all()
    for member_id, church_id in memberships:
        with open_church_writer(session, church_id) as writer:
            _anonymize_member(writer, member_id)
    session.execute(delete(Invite).where(Invite.email == account.email))
    session.delete(account)


def _anonymize_member(writer: ChurchWriter, member_id: UUID) -> None:
    member = writer.session.get_one(Member, member_id)
    change_membership(writer, member.id, member, role=member.role, active=False)
    reassign_open_tasks(writer, actor_id=member.id, member_id=member.id)
    member.auth_uid = None
    member.email = ""
    member.display_name = FORMER_MEMBER_NAME
    writer.save_model(member)
    record_audit_event(writer, member.id, "account_deleted", member_id=member.id)
