"""The development entry point: `uvicorn dev.app:create_dev_app --factory`."""

from pathlib import Path

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from alongside.config import Settings
from alongside.mail import Mailer
from alongside.main import build_app
from dev.databases import get_database_url
from dev.mailers import PrintingMailer

DEV_JWT_SECRET = "development-only-secret-for-signing-tokens"
DEV_MEDIA_DIRECTORY = Path(__file__).parents[2] / ".cache" / "media"


def create_dev_app() -> FastAPI:
    return build_dev_app(get_database_url(), DEV_MEDIA_DIRECTORY, PrintingMailer())


def build_dev_app(database_url: str, media_directory: Path, mailer: Mailer) -> FastAPI:
    """Return the application on plain HTTP, open to the browser preview's origin."""
    settings = Settings(
        database_url=database_url, jwt_secret=DEV_JWT_SECRET, media_directory=media_directory
    )
    app = build_app(settings, mailer)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
