"""Validated, acknowledged socket events."""

from collections.abc import Awaitable, Callable
from typing import Any, TypeVar
from uuid import UUID

import socketio
from pydantic import BaseModel, ValidationError

from halka.error_handling import describe_validation_errors
from halka.errors import ApiError, InvalidRequestError
from halka.realtime.server import get_socket_server

Payload = TypeVar("Payload", bound=BaseModel)


async def get_socket_user_id(sid: str) -> UUID:
    user_id: UUID = (await get_socket_server().get_session(sid))["user_id"]
    return user_id


def register_request_handler(
    server: socketio.AsyncServer,
    event: str,
    schema: type[Payload],
    handler: Callable[[str, Payload], Awaitable[dict[str, Any] | None]],
) -> None:
    """Calls `handler(sid, payload)` for `event`.

    The acknowledgement is `{ok: true, ...result}`, or `{ok: false, code, detail}` when the
    payload does not match `schema` or the handler raises an ApiError.
    """

    def parse_payload(data: object) -> Payload:
        try:
            return schema.model_validate(data, from_attributes=False)
        except ValidationError as error:
            raise InvalidRequestError(describe_validation_errors(error.errors())) from error

    async def handle_event(sid: str, data: object = None, *_: object) -> dict[str, Any]:
        try:
            return {"ok": True, **(await handler(sid, parse_payload(data)) or {})}
        except ApiError as error:
            return {"ok": False, "code": error.code, "detail": error.detail}

    server.on(event, handle_event)
