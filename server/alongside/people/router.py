from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from starlette.concurrency import run_in_threadpool

from alongside.auth.dependencies import CallerDependency, DetachedCallerDependency
from alongside.dependencies import DatabaseDependency, SessionDependency, SettingsDependency
from alongside.media.storage import delete_discarded_files
from alongside.people import erasure, service
from alongside.people.schemas import PeoplePage, PersonDetail
from alongside.schemas import Text

router = APIRouter(prefix="/people", tags=["people"])


@router.get("")
def list_people(
    caller: CallerDependency,
    session: SessionDependency,
    search: Annotated[Text, Query(max_length=200)] = "",
    limit: Annotated[int, Query(ge=1, le=500)] = 100,
    offset: Annotated[int, Query(ge=0, le=10_000_000)] = 0,
) -> PeoplePage:
    """List the people in the caller's scope, in alphabetical order."""
    condition = service.build_search_condition(search)
    return service.list_people(session, caller, condition, limit, offset)


@router.get("/{id}")
def get_person(id: UUID, caller: CallerDependency, session: SessionDependency) -> PersonDetail:
    return service.get_person_detail(session, caller, id)


@router.post("/{id}/erase", status_code=204)
async def erase_person(
    id: UUID,
    caller: DetachedCallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> None:
    """Permanently delete every row and file about a person. Leaders and staff only."""
    async with database.open_session() as session:
        await run_in_threadpool(erasure.erase_person, session, caller, id)
    await delete_discarded_files(database, settings.media_directory)
