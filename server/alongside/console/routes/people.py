"""Each route loads `ChurchNames` after the rows, so that it has every id that they reference."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import StreamingResponse

from alongside.console import person_export
from alongside.console.church_names import ChurchNames
from alongside.console.pagination import PaginationDependency
from alongside.console.people_filters import PeopleFilters
from alongside.console.rendering import build_translator, render_page
from alongside.console.sessions import ViewerDependency
from alongside.console.timeline import merge_timeline
from alongside.dependencies import SessionDependency, SettingsDependency
from alongside.media import router as media_api
from alongside.people import service
from alongside.sync.rows import MediaKey

router = APIRouter()


@router.get("/people")
def list_people(
    request: Request,
    filters: Annotated[PeopleFilters, Query()],
    pagination: PaginationDependency,
    viewer: ViewerDependency,
    session: SessionDependency,
) -> Response:
    caller = viewer.caller
    condition = filters.build_condition(caller)
    page = service.list_people(session, caller, condition, pagination.limit, pagination.offset)
    person_ids = [person.id for person in page.people]
    return render_page(
        request,
        "people",
        filters=filters,
        pagination=pagination,
        page=page,
        step_ids_by_person=service.list_active_step_ids(session, caller, person_ids),
        names=ChurchNames(session, caller, build_translator(request)),
    )


@router.get("/people/{person_id:uuid}")
def show_person(
    request: Request, person_id: UUID, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    person = service.get_person_detail(session, viewer.caller, person_id)
    names = ChurchNames(session, viewer.caller, build_translator(request))
    entries = merge_timeline(person.timeline)
    return render_page(request, "person", person=person, entries=entries, names=names)


@router.get("/people/{person_id:uuid}/export.json")
def export_person_json(
    request: Request, person_id: UUID, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    translator = build_translator(request)
    person_json = person_export.build_person_json(session, viewer.caller, person_id, translator)
    headers = _build_download_headers(f"person-{person_id}.json")
    return Response(person_json, media_type="application/json", headers=headers)


@router.get("/people/{person_id:uuid}/export.zip")
def export_person_archive(
    request: Request,
    person_id: UUID,
    viewer: ViewerDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> Response:
    caller = viewer.caller
    archive = person_export.stream_archive(
        person_export.build_person_json(session, caller, person_id, build_translator(request)),
        person_export.list_media_paths(session, caller, person_id, settings.media_directory),
    )
    headers = _build_download_headers(f"person-{person_id}.zip")
    return StreamingResponse(archive, media_type="application/zip", headers=headers)


@router.get("/media/{key}")
def download_media(
    key: MediaKey,
    viewer: ViewerDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> Response:
    return media_api.download_media(key, viewer.caller, session, settings)


def _build_download_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}
