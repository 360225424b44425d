from fastapi import APIRouter, Request, Response

from alongside.auth.device_sessions import get_caller
from alongside.console import import_wizard
from alongside.console.forms import MAX_FIELD_BYTES, FormDependency, get_text_field
from alongside.console.rendering import build_redirect, build_translator, render_page
from alongside.console.sessions import ViewerDependency
from alongside.dependencies import SessionDependency
from alongside.importing.columns import HEADERS_BY_FIELD, has_name_field
from alongside.importing.errors import SpreadsheetError
from alongside.importing.file_formats import MAX_FILE_BYTES
from alongside.importing.plan import plan_import
from alongside.importing.service import import_people

#: Room for the fields that accompany the file in a multipart body, one for each column.
OTHER_FIELDS_BYTES = 128 * 1024

MAX_IMPORT_BYTES_BY_PATH = {
    "/console/import": MAX_FILE_BYTES + OTHER_FIELDS_BYTES,
    "/console/import/columns": MAX_FIELD_BYTES + OTHER_FIELDS_BYTES,
    "/console/import/preview": MAX_FIELD_BYTES + OTHER_FIELDS_BYTES,
    "/console/import/confirm": MAX_FIELD_BYTES + OTHER_FIELDS_BYTES,
}

router = APIRouter(prefix="/import")


@router.get("")
def show_upload(request: Request) -> Response:
    return _render_upload(request, region="", error=None)


@router.post("")
def upload_file(request: Request, form: FormDependency) -> Response:
    try:
        state = import_wizard.read_uploaded_state(form)
    except SpreadsheetError as error:
        return _render_upload(request, get_text_field(form, "region"), error)
    return _render_columns(request, state)


@router.post("/columns")
def show_columns(request: Request, form: FormDependency) -> Response:
    return _render_columns(request, import_wizard.read_submitted_state(form))


@router.post("/preview")
def preview_import(
    request: Request, form: FormDependency, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    state = import_wizard.read_submitted_state(form)
    if not has_name_field(state.import_request.mapping):
        return _render_columns(request, state, SpreadsheetError.status_code)
    plan = plan_import(session, viewer.caller, state.import_request)
    return render_page(request, "import/preview", state=state, plan=plan)


@router.post("/confirm")
def confirm_import(
    request: Request, form: FormDependency, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    state = import_wizard.read_submitted_state(form)
    # The viewer can have lost their session or role while the body was being received.
    caller = get_caller(session, viewer.caller.device_session_id)
    plan = import_people(session, caller, state.import_request)
    return render_page(request, "import/result", state=state, plan=plan)


@router.get("/columns")
@router.get("/preview")
@router.get("/confirm")
def restart_wizard() -> Response:
    return build_redirect("/console/import")


def _render_upload(request: Request, region: str, error: SpreadsheetError | None) -> Response:
    return render_page(
        request,
        "import/upload",
        error.status_code if error else 200,
        countries=import_wizard.list_country_names(build_translator(request).locale),
        region=region,
        max_file_bytes=MAX_FILE_BYTES,
        error=error,
    )


def _render_columns(
    request: Request, state: import_wizard.WizardState, status_code: int = 200
) -> Response:
    return render_page(
        request,
        "import/columns",
        status_code,
        state=state,
        fields=list(HEADERS_BY_FIELD),
        has_name_column=has_name_field(state.import_request.mapping),
    )
