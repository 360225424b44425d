"""Converts every error to the `{code, message}` body of the HTTP contract."""

import logging
import traceback
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alongside.errors import ApiError, InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return build_error_response(InvalidInputError(f"{location}: {first_error['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps any error raised while it reads a body, the body limit's included.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.warning("Database unavailable: %s", type(error.orig).__name__)
        return build_error_response(UnavailableError("the database is unavailable"))


class UnhandledErrorMiddleware:
    """Answers 500 and logs the stack without the exception message, which can quote user data."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal response_started
            response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__name__, stack)
            if not response_started:
                response = build_error_response(InternalError("unhandled server error"))
                await response(scope, receive, send)
