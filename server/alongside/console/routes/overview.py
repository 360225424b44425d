from fastapi import APIRouter, Request, Response

from alongside.clock import get_current_time
from alongside.console.rendering import render_page
from alongside.console.sessions import ViewerDependency
from alongside.console.statistics import build_overview
from alongside.dependencies import SessionDependency

router = APIRouter()


@router.get("/")
def show_overview(
    request: Request, viewer: ViewerDependency, session: SessionDependency
) -> Response:
    overview = build_overview(session, viewer.caller, get_current_time(), viewer.time_zone)
    return render_page(request, "overview", overview=overview)
