from fastapi import APIRouter, Response

from alongside.auth.dependencies import CallerDependency
from alongside.dependencies import SessionDependency
from alongside.sync import pull, push
from alongside.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", response_model_exclude_unset=True)
def push_mutations(
    body: PushRequest, caller: CallerDependency, session: SessionDependency
) -> PushResponse:
    """Apply the mutations in order. `results` has one item per mutation, in the same order."""
    return push.push_mutations(session, caller, body.mutations)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    caller: CallerDependency, session: SessionDependency, since: str | None = None
) -> Response:
    """Return the rows in the caller's scope that changed after the cursor `since`."""
    return Response(pull.pull_changes(session, caller, since), media_type="application/json")
