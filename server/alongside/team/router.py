from fastapi import APIRouter

from alongside.auth.dependencies import CallerDependency
from alongside.dependencies import SessionDependency
from alongside.team import churches
from alongside.team.schemas import Membership

router = APIRouter(tags=["team"])


@router.get("/me")
def get_membership(caller: CallerDependency, session: SessionDependency) -> Membership:
    return churches.get_membership(session, caller)
