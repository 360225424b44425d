from fastapi import APIRouter, Depends, Request, Response
from pydantic import ValidationError

from alongside.auth.accounts import authenticate_account
from alongside.auth.credentials import generate_token
from alongside.auth.dependencies import ClientAddressDependency
from alongside.auth.errors import InvalidCredentialsError
from alongside.auth.rate_limits import RateLimitedError
from alongside.auth.schemas import SignInRequest
from alongside.console import sessions
from alongside.console.cookies import CSRF_COOKIE, SESSION_COOKIE, delete_cookie, set_cookie
from alongside.console.forms import VERIFIED_FORM, FormDependency, get_text_field
from alongside.console.rendering import build_redirect, build_translator, render_page
from alongside.dependencies import SessionDependency, SettingsDependency
from alongside.errors import ForbiddenError

router = APIRouter()


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in", email="", error_code=None)


@router.post("/sign-in")
def sign_in(
    request: Request,
    form: FormDependency,
    client_address: ClientAddressDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> Response:
    email = get_text_field(form, "email")
    device_name = build_translator(request).translate("device_name")
    try:
        credentials = _parse_credentials(email, get_text_field(form, "password"))
        account = authenticate_account(
            session, credentials.email, credentials.password, client_address
        )
        device_session_id = sessions.start_console_session(session, account.id, device_name)
    except (InvalidCredentialsError, RateLimitedError, ForbiddenError) as error:
        page = render_page(
            request, "sign_in", error.status_code, email=email, error_code=error.code
        )
        page.headers.update(error.headers or {})
        return page

    time_zone_name = get_text_field(form, "time_zone")
    token = sessions.encode_session_token(settings, device_session_id, time_zone_name)
    response = build_redirect("/console/")
    set_cookie(response, SESSION_COOKIE, token)
    set_cookie(response, CSRF_COOKIE, generate_token())
    return response


@router.post("/sign-out", dependencies=[Depends(sessions.authenticate_viewer), VERIFIED_FORM])
def sign_out(viewer: sessions.ViewerDependency, session: SessionDependency) -> Response:
    sessions.end_console_session(session, viewer)
    response = build_redirect("/console/sign-in")
    delete_cookie(response, SESSION_COOKIE)
    return response


def _parse_credentials(email: str, password: str) -> SignInRequest:
    try:
        return SignInRequest(email=email, password=password)
    except ValidationError:
        raise InvalidCredentialsError("email or password is malformed") from None
