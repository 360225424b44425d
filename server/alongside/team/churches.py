from sqlalchemy.orm import Session

from alongside.auth.caller import Actor
from alongside.models import Church, Member
from alongside.sync.rows import ChurchRow, MemberRow
from alongside.team.invites import create_invite
from alongside.team.schemas import ChurchCreate, Membership


def create_church(session: Session, request: ChurchCreate) -> tuple[Church, str]:
    """Return a new church and the invite code of its first leader."""
    church = Church(name=request.name)
    session.add(church)
    session.flush()
    _, invite_code = create_invite(session, church.id, request.leader_email, "leader")
    return church, invite_code


def get_membership(session: Session, actor: Actor) -> Membership:
    member = MemberRow.from_model(session.get_one(Member, actor.member_id))
    church = ChurchRow.from_model(session.get_one(Church, actor.church_id))
    return Membership(member=member, church=church, role=member.role)
