"""Renders the templates. Autoescaping is on, so that users' text stays text."""

from zoneinfo import ZoneInfo

import jinja2
from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse

from alongside.auth.credentials import generate_token
from alongside.console.cookies import CSRF_COOKIE, set_cookie
from alongside.console.sessions import find_viewer
from alongside.console.translation import Translator
from alongside.i18n import negotiate_language
from alongside.models import Person
from alongside.people.phone_numbers import format_phone_number
from alongside.sync.rows import PersonRow


def format_full_name(person: Person | PersonRow) -> str:
    return f"{person.first_name} {person.last_name or ''}".strip()


_environment = jinja2.Environment(
    loader=jinja2.PackageLoader("alongside.console"),
    autoescape=True,
    undefined=jinja2.StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters["format_full_name"] = format_full_name
_environment.filters["format_phone_number"] = format_phone_number


def build_translator(request: Request) -> Translator:
    viewer = find_viewer(request)
    language = negotiate_language(request.headers.get("Accept-Language"))
    return Translator(language, viewer.time_zone if viewer else ZoneInfo("UTC"))


def render_page(
    request: Request, template_name: str, status_code: int = 200, **context: object
) -> HTMLResponse:
    translator = build_translator(request)
    csrf_token = request.cookies.get(CSRF_COOKIE) or generate_token()
    html = _environment.get_template(f"{template_name}.html.jinja").render(
        request=request,
        viewer=find_viewer(request),
        csrf_token=csrf_token,
        translator=translator,
        t=translator.translate,
        **context,
    )
    response = HTMLResponse(html, status_code)
    if csrf_token != request.cookies.get(CSRF_COOKIE):
        set_cookie(response, CSRF_COOKIE, csrf_token)
    return response


def build_redirect(path: str) -> RedirectResponse:
    return RedirectResponse(path, status_code=303)
