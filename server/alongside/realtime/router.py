from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from starlette.websockets import WebSocketDisconnect, WebSocketDisconnected

from alongside.dependencies import DatabaseDependency, SettingsDependency
from alongside.errors import NoMembershipError, UnauthorizedError
from alongside.realtime.connection import serve_connection
from alongside.realtime.hub import ChangeHub
from alongside.realtime.listener import listen_for_changes

UNAUTHORIZED_CLOSE_CODE = 4401


@asynccontextmanager
async def run_change_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.change_hub = ChangeHub(app.state.database)
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(hub.run_checks)
        tasks.start_soon(listen_for_changes, app.state.settings.database_url, hub)
        yield
        tasks.cancel_scope.cancel()


router = APIRouter(lifespan=run_change_hub)


@router.websocket("/ws")
async def stream_changes(
    socket: WebSocket, settings: SettingsDependency, database: DatabaseDependency
) -> None:
    try:
        await socket.accept()
        await serve_connection(socket, settings, database, socket.app.state.change_hub)
    except* (WebSocketDisconnect, WebSocketDisconnected):
        pass
    except* (UnauthorizedError, NoMembershipError):
        await _close_socket(socket, UNAUTHORIZED_CLOSE_CODE, "a valid access token is required")
    except* ValidationError:
        await _close_socket(socket, status.WS_1008_POLICY_VIOLATION, "type must be ping")
    except* OperationalError:
        await _close_socket(socket, status.WS_1013_TRY_AGAIN_LATER, "the database is unavailable")


async def _close_socket(socket: WebSocket, code: int, reason: str) -> None:
    with suppress(WebSocketDisconnect, WebSocketDisconnected):
        await socket.close(code, reason)
