"""Room names, and the client manager that revokes access to rooms."""

from typing import Any
from uuid import UUID

import socketio

GROUP_CLOSED_EVENT = "group:closed"
USER_DELETED_EVENT = "user:deleted"


def get_group_room(group_id: UUID | str) -> str:
    return f"group:{group_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(code: str) -> str:
    return f"session:{code}"


class RevokingManager(socketio.AsyncManager):  # type: ignore[misc]
    """Enforces `group:closed` and `user:deleted` on the sockets that receive them.

    A process knows only its own sockets, so revocation travels as an ordinary event to the
    user's room and each process applies it on delivery.
    """

    async def emit(
        self, event: str, data: Any, namespace: str, room: str | None = None, **options: Any
    ) -> None:
        await super().emit(event, data, namespace, room=room, **options)
        if event == GROUP_CLOSED_EVENT:
            for sid, _ in list(self.get_participants(namespace, room)):
                await self.server.leave_room(sid, get_group_room(data["groupId"]))
        elif event == USER_DELETED_EVENT:
            for sid, _ in list(self.get_participants(namespace, room)):
                await self.server.disconnect(sid, ignore_queue=True)
