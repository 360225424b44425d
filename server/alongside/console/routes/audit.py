from fastapi import APIRouter, Request, Response

from alongside.audit.log import list_audit_entries
from alongside.console.church_names import ChurchNames
from alongside.console.pagination import PaginationDependency
from alongside.console.rendering import build_translator, render_page
from alongside.console.sessions import ViewerDependency
from alongside.dependencies import SessionDependency

router = APIRouter()


@router.get("/audit")
def show_audit_log(
    request: Request,
    pagination: PaginationDependency,
    viewer: ViewerDependency,
    session: SessionDependency,
) -> Response:
    page = list_audit_entries(session, viewer.caller, pagination.limit, pagination.offset)
    names = ChurchNames(session, viewer.caller, build_translator(request))
    return render_page(request, "audit_log", pagination=pagination, page=page, names=names)
