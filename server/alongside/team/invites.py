from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from alongside.auth.accounts import set_account_password
from alongside.auth.credentials import generate_code, hash_code
from alongside.auth.schemas import AcceptInviteRequest
from alongside.clock import get_current_time
from alongside.errors import ConflictError, InvalidInputError
from alongside.models import Account, Invite, Member, Role
from alongside.sync.writer import open_church_writer

INVITE_LIFETIME = timedelta(days=14)


def create_invite(session: Session, church_id: UUID, email: str, role: Role) -> tuple[Invite, str]:
    """Return a new invite and its code, which is stored only as a hash."""
    invite_code = generate_code()
    invite = Invite(
        church_id=church_id,
        email=email,
        role=role,
        code_hash=hash_code(invite_code),
        expires_at=get_current_time() + INVITE_LIFETIME,
    )
    session.add(invite)
    return invite, invite_code


def accept_invite(session: Session, request: AcceptInviteRequest) -> Account:
    """Consume an invite: set the account's password and give it an active membership."""
    invite = session.scalar(
        delete(Invite)
        .where(
            Invite.code_hash == hash_code(request.invite_code),
            Invite.expires_at > get_current_time(),
        )
        .returning(Invite)
    )
    if invite is None:
        raise InvalidInputError("inviteCode is unknown, used or expired", code="invalid_code")

    account = set_account_password(session, invite.email, request.password)
    memberships = session.scalars(select(Member).where(Member.auth_uid == account.id)).all()
    if any(member.active for member in memberships):
        raise ConflictError("the account already has an active membership", code="already_member")

    with open_church_writer(session, invite.church_id) as writer:
        member = next(
            (member for member in memberships if member.church_id == invite.church_id),
            Member(church_id=invite.church_id, auth_uid=account.id, email=account.email),
        )
        member.display_name = request.display_name
        member.role = invite.role
        member.active = True
        writer.save_model(member)
    return account
