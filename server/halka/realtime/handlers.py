"""Socket authentication and group subscriptions.

Both enter their room while holding a lock on the row that grants access. A concurrent deletion
therefore commits afterwards, and its revocation event finds the socket in the room.
"""

from uuid import UUID

import socketio

from halka.auth import decode_token
from halka.database import open_transaction
from halka.errors import ApiError, GroupNotFoundError, InvalidTokenError
from halka.groups.models import Membership
from halka.realtime.requests import get_socket_user_id, register_request_handler
from halka.realtime.rooms import get_group_room, get_user_room
from halka.realtime.server import get_socket_server
from halka.schemas import ApiSchema
from halka.users.models import User

FOR_KEY_SHARE = {"read": True, "key_share": True}


class GroupSubscription(ApiSchema):
    group_id: UUID


async def authenticate_socket(sid: str, auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise InvalidTokenError("auth.token is missing.")
    user_id = decode_token(token)
    server = get_socket_server()
    async with open_transaction() as session:
        if await session.get(User, user_id, with_for_update=FOR_KEY_SHARE) is None:
            raise InvalidTokenError("The token's user does not exist.")
        await server.save_session(sid, {"user_id": user_id})
        await server.enter_room(sid, get_user_room(user_id))


async def handle_connect(sid: str, _: object, auth: object = None) -> None:
    try:
        await authenticate_socket(sid, auth)
    except ApiError as error:
        raise socketio.exceptions.ConnectionRefusedError(
            error.code, {"code": error.code, "detail": error.detail}
        ) from error


async def subscribe_to_group(sid: str, subscription: GroupSubscription) -> None:
    key = (subscription.group_id, await get_socket_user_id(sid))
    async with open_transaction() as session:
        if await session.get(Membership, key, with_for_update=FOR_KEY_SHARE) is None:
            raise GroupNotFoundError
        await get_socket_server().enter_room(sid, get_group_room(subscription.group_id))


async def unsubscribe_from_group(sid: str, subscription: GroupSubscription) -> None:
    await get_socket_server().leave_room(sid, get_group_room(subscription.group_id))


def register_connection_handlers(server: socketio.AsyncServer) -> None:
    server.on("connect", handle_connect)
    register_request_handler(server, "group:subscribe", GroupSubscription, subscribe_to_group)
    register_request_handler(server, "group:unsubscribe", GroupSubscription, unsubscribe_from_group)
