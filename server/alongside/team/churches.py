from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import Church, Invite, Member
from alongside.sync.actor_writer import open_actor_writer
from alongside.sync.rows import ChurchRow, MemberRow
from alongside.team.invites import issue_invite_code
from alongside.team.schemas import ChurchCreate, Membership


def create_church(session: Session, request: ChurchCreate) -> tuple[Church, str]:
    """Return a new church and the invite code of its first leader."""
    church = Church(name=request.name)
    session.add(church)
    session.flush()
    invite = Invite(church_id=church.id, email=request.leader_email, role="leader")
    return church, issue_invite_code(session, invite, invited_by=None)


def rename_church(session: Session, caller: Actor, name: str) -> ChurchRow:
    with open_actor_writer(session, caller) as (writer, actor):
        actor.require_manager()
        church = session.get_one(Church, actor.church_id)
        church.name = name
        writer.save_model(church)
    return ChurchRow.from_model(church)


def get_membership(session: Session, actor: Actor) -> Membership:
    member = MemberRow.from_model(session.get_one(Member, actor.member_id))
    church = ChurchRow.from_model(session.get_one(Church, actor.church_id))
    return Membership(member=member, church=church, role=member.role)
