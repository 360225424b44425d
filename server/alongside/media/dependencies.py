from typing import Annotated

from fastapi import Depends
from starlette.concurrency import run_in_threadpool

from alongside.auth.caller import Caller
from alongside.auth.dependencies import BearerCredentials, authenticate_request
from alongside.dependencies import DatabaseDependency, SettingsDependency


async def authenticate_in_own_session(
    database: DatabaseDependency, settings: SettingsDependency, bearer: BearerCredentials
) -> Caller:
    async with database.open_session() as session:
        return await run_in_threadpool(authenticate_request, session, settings, bearer)


#: Unlike `CallerDependency`, this holds no database connection while the route works on files.
DetachedCallerDependency = Annotated[Caller, Depends(authenticate_in_own_session)]
