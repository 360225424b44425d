"""Assembles the web console, an application of its own whose errors are HTML pages."""

from pathlib import Path

from fastapi import Depends, FastAPI
from starlette.datastructures import MutableHeaders
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alongside.console.error_pages import register_error_pages
from alongside.console.routes import audit, deleted_people, imports, overview, people, sign_in
from alongside.console.sessions import authenticate_viewer

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self'; media-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Cross-Origin-Resource-Policy": "same-origin",
    "Referrer-Policy": "same-origin",
}
STATIC_CACHE_CONTROL = "max-age=3600"


def mount_console(app: FastAPI) -> None:
    console = FastAPI(openapi_url=None)
    console.state = app.state
    console.include_router(sign_in.router)
    for module in (audit, deleted_people, imports, overview, people):
        console.include_router(module.router, dependencies=[Depends(authenticate_viewer)])
    console.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    register_error_pages(console)
    app.mount("/console", ConsoleHeadersMiddleware(console))


class ConsoleHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(_build_headers(scope["path"]))
            await send(message)

        await self.app(scope, receive, send_with_headers)


def _build_headers(path: str) -> dict[str, str]:
    if path.startswith("/console/static/"):
        return SECURITY_HEADERS | {"Cache-Control": STATIC_CACHE_CONTROL}
    return SECURITY_HEADERS
