from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.concurrency import run_in_threadpool

from alongside.auth.access_tokens import decode_access_token
from alongside.auth.caller import Caller
from alongside.auth.device_sessions import get_caller
from alongside.dependencies import DatabaseDependency, SessionDependency, SettingsDependency
from alongside.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def authenticate_request(
    session: SessionDependency, settings: SettingsDependency, bearer: BearerCredentials
) -> Caller:
    if bearer is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    return get_caller(session, decode_access_token(settings, bearer.credentials))


async def get_client_address(request: Request) -> str:
    """Return the peer's address, which Uvicorn takes from a trusted proxy's X-Forwarded-For."""
    return request.client.host if request.client else ""


CallerDependency = Annotated[Caller, Depends(authenticate_request)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]


async def authenticate_in_own_session(
    database: DatabaseDependency, settings: SettingsDependency, bearer: BearerCredentials
) -> Caller:
    async with database.open_session() as session:
        return await run_in_threadpool(authenticate_request, session, settings, bearer)


#: Unlike `CallerDependency`, this holds no connection while the route waits on files or mail.
DetachedCallerDependency = Annotated[Caller, Depends(authenticate_in_own_session)]
