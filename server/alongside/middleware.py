"""Transport rules that hold for every route."""

from collections.abc import Mapping

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from alongside.error_handlers import build_error_response
from alongside.errors import ForbiddenError, PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class RequireHttpsMiddleware:
    """Refuses plain HTTP. Uvicorn takes the scheme from a trusted proxy's X-Forwarded-Proto."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("scheme") == "ws":
            await WebSocketClose()(scope, receive, send)
        elif scope.get("scheme") == "http" and scope["path"] != "/health":
            error = ForbiddenError("the request scheme must be https", code="https_required")
            await build_error_response(error)(scope, receive, send)
        else:
            await self.app(scope, receive, send)


class BodyLimitMiddleware:
    """Answers 413 from Content-Length, or as soon as a chunked body exceeds its path's limit."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        error = PayloadTooLargeError(f"the request body must be <= {max_bytes} bytes")
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            return await build_error_response(error)(scope, receive, send)

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error
            return message

        await self.app(scope, receive_within_limit, send)


class ResponseHeadersMiddleware:
    """Keeps responses out of HTTP caches, which outlive a sign-out, and disables MIME sniffing."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        await self.app(scope, receive, send_with_headers)
