"""Invites. They change under the church lock, so they are consistent with the members' roles."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from alongside.auth.accounts import set_account_password
from alongside.auth.caller import Actor
from alongside.auth.credentials import generate_code, hash_code
from alongside.auth.errors import InvalidCodeError
from alongside.auth.rate_limits import INVITE_CODE_LIMIT, limit_failures, normalize_client_address
from alongside.auth.schemas import AcceptInviteRequest
from alongside.clock import get_current_time
from alongside.errors import ConflictError, InvalidInputError, NotFoundError
from alongside.models import Account, Church, Invite, Member
from alongside.sync.actor_writer import open_actor_writer
from alongside.sync.scope import select_visible
from alongside.sync.writer import ChurchWriter, open_church_writer
from alongside.team.members import change_membership, save_member
from alongside.team.schemas import InviteCreate, InviteList

INVITE_LIFETIME = timedelta(days=14)


@dataclass(frozen=True)
class IssuedInvite:
    """An invite with a new code, and the names that its e-mail needs."""

    invite: Invite
    invite_code: str
    church_name: str
    inviter_name: str


def list_invites(session: Session, actor: Actor) -> InviteList:
    actor.require_manager()
    invites = session.scalars(select_visible(Invite, actor).order_by(Invite.email)).all()
    return InviteList.model_validate({"invites": invites}, from_attributes=True)


def create_invite(session: Session, caller: Actor, request: InviteCreate) -> IssuedInvite:
    """Create the invite for `request.email`, or replace the role and code of its open invite."""
    with open_actor_writer(session, caller) as (_, actor):
        invite = session.scalar(select_visible(Invite, actor).where(Invite.email == request.email))
        if invite is None:
            invite = Invite(church_id=actor.church_id, email=request.email)
        else:
            _check_invite(session, actor, invite)
        invite.role = request.role
        _check_invite(session, actor, invite)
        return _issue_invite(session, actor, invite)


def renew_invite(session: Session, caller: Actor, invite_id: UUID) -> IssuedInvite:
    with open_actor_writer(session, caller) as (_, actor):
        return _issue_invite(session, actor, _get_writable_invite(session, actor, invite_id))


def revoke_invite(session: Session, caller: Actor, invite_id: UUID) -> None:
    with open_actor_writer(session, caller) as (_, actor):
        session.delete(_get_writable_invite(session, actor, invite_id))


def issue_invite_code(session: Session, invite: Invite, invited_by: UUID | None) -> str:
    """Save `invite` with a new code and return the code, which is stored only as a hash."""
    invite_code = generate_code()
    invite.code_hash = hash_code(invite_code)
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    invite.invited_by = invited_by
    invite.sent_at = None
    session.add(invite)
    return invite_code


def mark_invite_sent(session: Session, invite: Invite) -> None:
    """Store the send time, unless `invite` was renewed or deleted while its e-mail was sent."""
    invite.sent_at = get_current_time()
    session.execute(
        update(Invite).where(Invite.code_hash == invite.code_hash).values(sent_at=invite.sent_at)
    )


def accept_invite(session: Session, request: AcceptInviteRequest, client_address: str) -> Account:
    """Consume an invite: set the account's password and give it an active membership."""
    has_code = Invite.code_hash == hash_code(request.invite_code)
    with limit_failures(session, INVITE_CODE_LIMIT, normalize_client_address(client_address)):
        invite = session.scalar(
            select(Invite).where(has_code, Invite.expires_at > get_current_time())
        )
        if invite is None:
            raise InvalidCodeError("inviteCode is unknown, used or expired")

    # Hashing is slow, so it precedes the church lock.
    account = set_account_password(session, invite.email, request.password)
    with open_church_writer(session, invite.church_id) as writer:
        if session.scalar(delete(Invite).where(has_code).returning(Invite.id)) is None:
            # InvalidCodeError would commit the new password.
            raise InvalidInputError("inviteCode is no longer valid", code=InvalidCodeError.code)
        _grant_membership(writer, invite, account, request.display_name)
    return account


def _grant_membership(
    writer: ChurchWriter, invite: Invite, account: Account, display_name: str
) -> None:
    if member := _find_invited_member(writer.session, invite):
        member.display_name = display_name
        change_membership(writer, invite.invited_by, member, role=invite.role, active=True)
    else:
        member = Member(
            church_id=invite.church_id,
            auth_uid=account.id,
            display_name=display_name,
            email=account.email,
            role=invite.role,
        )
        save_member(writer, member)


def _get_writable_invite(session: Session, actor: Actor, invite_id: UUID) -> Invite:
    actor.require_manager()
    invite = session.scalar(select_visible(Invite, actor).where(Invite.id == invite_id))
    if invite is None:
        raise NotFoundError(f"invite {invite_id} does not exist")
    _check_invite(session, actor, invite)
    return invite


def _check_invite(session: Session, actor: Actor, invite: Invite) -> None:
    """Raise unless `actor` may grant what accepting `invite` would grant."""
    actor.require_manager()
    member = _find_invited_member(session, invite)
    if member and member.active:
        raise ConflictError("email belongs to an active member", code="already_member")
    # Accepting replaces the role of a deactivated member.
    if invite.role != "volunteer" or (member and member.role != "volunteer"):
        actor.require_leader()


def _find_invited_member(session: Session, invite: Invite) -> Member | None:
    return session.scalar(
        select(Member).where(Member.church_id == invite.church_id, Member.email == invite.email)
    )


def _issue_invite(session: Session, actor: Actor, invite: Invite) -> IssuedInvite:
    return IssuedInvite(
        invite=invite,
        invite_code=issue_invite_code(session, invite, actor.member_id),
        church_name=session.get_one(Church, actor.church_id).name,
        inviter_name=session.get_one(Member, actor.member_id).display_name,
    )
