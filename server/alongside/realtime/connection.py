"""The protocol of one socket: an auth message, then change messages and a heartbeat."""

import time
from typing import TypeVar

import anyio
import jwt
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from starlette.concurrency import run_in_threadpool

from alongside.auth.access_tokens import decode_access_token
from alongside.auth.device_sessions import get_caller
from alongside.config import Settings
from alongside.database import Database
from alongside.errors import UnauthorizedError
from alongside.realtime.hub import ChangeHub
from alongside.realtime.schemas import AuthMessage, ChangedMessage, PingMessage, PongMessage
from alongside.schemas import ApiModel

AUTH_TIMEOUT_SECONDS = 10

MessageT = TypeVar("MessageT", bound=ApiModel)


async def serve_connection(
    socket: WebSocket, settings: Settings, database: Database, hub: ChangeHub
) -> None:
    """Serve an accepted socket. This ends only by raising, possibly an `ExceptionGroup`."""
    access_token = await _receive_access_token(socket)
    device_session_id = decode_access_token(settings, access_token)
    async with database.open_session() as session:
        caller = await run_in_threadpool(get_caller, session, device_session_id)

    with (
        hub.open_subscription(caller) as subscription,
        anyio.move_on_after(_get_remaining_seconds(access_token)),
    ):
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_answer_pings, socket)
            while True:
                message = ChangedMessage(cursor=await subscription.wait_for_cursor())
                await socket.send_text(message.model_dump_json())
    raise UnauthorizedError("the access token has expired")


async def _receive_access_token(socket: WebSocket) -> str:
    try:
        with anyio.fail_after(AUTH_TIMEOUT_SECONDS):
            return (await _receive_message(socket, AuthMessage)).access_token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("the first message must have type auth") from None


def _get_remaining_seconds(verified_token: str) -> float:
    claims = jwt.decode(verified_token, options={"verify_signature": False})
    return float(claims["exp"]) - time.time()


async def _answer_pings(socket: WebSocket) -> None:
    while True:
        await _receive_message(socket, PingMessage)
        await socket.send_text(PongMessage().model_dump_json())


async def _receive_message(socket: WebSocket, message_type: type[MessageT]) -> MessageT:
    # `receive_text` raises KeyError on a binary frame; here that is an invalid message.
    event = await socket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return message_type.model_validate_json(event.get("text") or "")
