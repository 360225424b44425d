"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from alongside.access_log import install_query_string_filter
from alongside.auth.router import router as auth_router
from alongside.config import Settings
from alongside.console.app import mount_console
from alongside.console.routes.imports import MAX_IMPORT_BYTES_BY_PATH
from alongside.database import Database
from alongside.error_handlers import UnhandledErrorMiddleware, register_error_handlers
from alongside.health import router as health_router
from alongside.mail import Mailer, SmtpMailer
from alongside.media.router import MAX_UPLOAD_BYTES
from alongside.media.router import router as media_router
from alongside.middleware import (
    BodyLimitMiddleware,
    RequireHttpsMiddleware,
    ResponseHeadersMiddleware,
)
from alongside.people.router import router as people_router
from alongside.realtime.router import router as realtime_router
from alongside.schemas import ErrorBody
from alongside.sync.router import router as sync_router
from alongside.sync.schemas import MAX_PUSH_BYTES
from alongside.team.router import router as team_router

ROUTERS = [
    auth_router,
    health_router,
    media_router,
    people_router,
    realtime_router,
    sync_router,
    team_router,
]

MAX_BODY_BYTES_BY_PATH = {
    "/media": MAX_UPLOAD_BYTES,
    "/sync/push": MAX_PUSH_BYTES,
    **MAX_IMPORT_BYTES_BY_PATH,
}

# Higher levels cost more time on a pull page than they save in transfer.
GZIP_LEVEL = 4


def create_app() -> FastAPI:
    """Return the production application: `uvicorn alongside.main:create_app --factory`."""
    install_query_string_filter()
    settings = Settings()
    app = build_app(settings, SmtpMailer(settings))
    app.add_middleware(RequireHttpsMiddleware)
    # A full garbage collection would otherwise traverse every loaded module, and stall a push.
    gc.freeze()
    return app


def build_app(settings: Settings, mailer: Mailer) -> FastAPI:
    database = Database(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        database.engine.dispose()

    app = FastAPI(
        title="Alongside",
        version=version("alongside"),
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.database = database
    app.state.mailer = mailer

    for router in ROUTERS:
        app.include_router(router)
    mount_console(app)
    register_error_handlers(app)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(ResponseHeadersMiddleware)
    return app
