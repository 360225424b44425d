"""Converts every error of the console to a translated page."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from alongside.console.rendering import build_redirect, render_page
from alongside.errors import ApiError, InvalidInputError, UnauthorizedError, UnavailableError

ERROR_NAMES_BY_STATUS = {
    403: "form_expired",
    404: "not_found",
    413: "too_large",
    500: "internal",
    503: "unavailable",
}


def register_error_pages(console: FastAPI) -> None:
    # The handler of `Exception` alone would also render these, but would log each as unhandled.
    for error_type in (
        ApiError,
        HTTPException,
        OperationalError,
        RequestValidationError,
        Exception,
    ):
        console.add_exception_handler(error_type, render_error_page)


def render_error_page(request: Request, error: Exception) -> Response:
    if isinstance(error, UnauthorizedError):
        return build_redirect("/console/sign-in")
    status_code = _get_status_code(error)
    error_name = ERROR_NAMES_BY_STATUS.get(status_code, "invalid_request")
    return render_page(request, "error", status_code, error_name=error_name)


def _get_status_code(error: Exception) -> int:
    match error:
        case ApiError() | HTTPException():
            return error.status_code
        case RequestValidationError():
            return InvalidInputError.status_code
        case OperationalError():
            return UnavailableError.status_code
        case _:
            return 500
