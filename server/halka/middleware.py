"""Pure ASGI middleware: BaseHTTPMiddleware would add a task and a stream to every request."""

import logging
import time

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024

access_logger = logging.getLogger("halka.access")


class AccessLogMiddleware:
    """Logs the route template, because paths and queries hold codes, ids and search terms."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        status_code = 500
        started_at = time.perf_counter()

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            template = getattr(scope.get("route"), "path", "-")
            duration_ms = (time.perf_counter() - started_at) * 1000
            access_logger.info(
                "%s %s %d %.1fms", scope["method"], template, status_code, duration_ms
            )


class BodyLimitMiddleware:
    """Stops reading a body at MAX_BODY_BYTES. FastAPI's own limit answers without a `code`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        received_bytes = 0

        async def count_bytes() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_BYTES:
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes.")
            return message

        await self.app(scope, count_bytes, send)
