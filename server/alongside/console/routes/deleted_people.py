from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request, Response
from starlette.concurrency import run_in_threadpool

from alongside.console import deleted_people
from alongside.console.church_names import ChurchNames
from alongside.console.forms import VERIFIED_FORM, FormDependency
from alongside.console.pagination import PaginationDependency
from alongside.console.rendering import build_redirect, build_translator, render_page
from alongside.console.sessions import ViewerDependency
from alongside.dependencies import DatabaseDependency, SessionDependency, SettingsDependency
from alongside.errors import InvalidInputError
from alongside.media.storage import delete_discarded_files
from alongside.people import erasure

router = APIRouter(prefix="/deleted")


@router.get("")
def list_deleted_people(
    request: Request,
    pagination: PaginationDependency,
    viewer: ViewerDependency,
    session: SessionDependency,
    result: Literal["restored", "erased"] | None = None,
) -> Response:
    caller = viewer.caller
    entries = deleted_people.list_deleted_people(
        session, caller, pagination.limit, pagination.offset
    )
    return render_page(
        request,
        "deleted_people",
        result=result,
        pagination=pagination,
        entries=entries,
        total_count=deleted_people.count_deleted_people(session, caller),
        names=ChurchNames(session, caller, build_translator(request)),
    )


@router.post("/{person_id:uuid}/restore", dependencies=[VERIFIED_FORM])
def restore_person(
    person_id: UUID, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    erasure.restore_person(session, viewer.caller, person_id)
    return build_redirect("/console/deleted?result=restored")


@router.get("/{person_id:uuid}/erase")
def show_erase_confirmation(
    request: Request, person_id: UUID, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    person = deleted_people.get_deleted_person(session, viewer.caller, person_id)
    return render_page(request, "erase_person", person=person)


@router.post("/{person_id:uuid}/erase")
async def erase_person(
    person_id: UUID,
    form: FormDependency,
    viewer: ViewerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> Response:
    if "confirmed" not in form:
        raise InvalidInputError("confirmed is required")
    async with database.open_session() as session:
        # Someone can have restored the person since the confirmation page was shown.
        await run_in_threadpool(
            deleted_people.get_deleted_person, session, viewer.caller, person_id
        )
        await run_in_threadpool(erasure.erase_person, session, viewer.caller, person_id)
    await delete_discarded_files(database, settings.media_directory)
    return build_redirect("/console/deleted?result=erased")
