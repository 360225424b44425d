"""FastAPI dependencies for the resources that `build_app` stores on the application."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from alongside.config import Settings
from alongside.database import Database
from alongside.mail import Mailer


# These are coroutines so that FastAPI does not dispatch each to a worker thread.
async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_mailer(connection: HTTPConnection) -> Mailer:
    return cast(Mailer, connection.app.state.mailer)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


SettingsDependency = Annotated[Settings, Depends(get_settings)]
MailerDependency = Annotated[Mailer, Depends(get_mailer)]
DatabaseDependency = Annotated[Database, Depends(get_database)]


async def get_session(database: DatabaseDependency) -> AsyncIterator[Session]:
    async with database.open_session() as session:
        yield session


# scope="function" commits before the response is sent: a client that gets a 200 drops its copy.
SessionDependency = Annotated[Session, Depends(get_session, scope="function")]
