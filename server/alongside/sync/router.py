from fastapi import APIRouter, Response
from sqlalchemy.orm import Session

from alongside.auth.dependencies import BearerCredentials, CallerDependency, authenticate_request
from alongside.dependencies import DatabaseDependency, SessionDependency, SettingsDependency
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
async def pull_changes(
    database: DatabaseDependency,
    settings: SettingsDependency,
    bearer: BearerCredentials,
    since: str | None = None,
) -> Response:
    """Return the rows in the caller's scope that changed after the cursor `since`."""

    # Most pulls are one query, for which `CallerDependency`'s transaction would double the time.
    def read_page(session: Session) -> str:
        return pull.pull_changes(session, authenticate_request(session, settings, bearer), since)

    return Response(await database.run_read(read_page), media_type="application/json")
