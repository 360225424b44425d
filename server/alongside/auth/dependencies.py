from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from alongside.auth.access_tokens import decode_access_token
from alongside.auth.caller import Caller
from alongside.auth.device_sessions import get_caller
from alongside.dependencies import SessionDependency, SettingsDependency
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


CallerDependency = Annotated[Caller, Depends(authenticate_request)]
