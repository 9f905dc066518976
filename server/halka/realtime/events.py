"""Events that are published once their transaction has committed."""

from functools import partial
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from halka.database import run_after_commit
from halka.realtime.rooms import (
    GROUP_CLOSED_EVENT,
    USER_DELETED_EVENT,
    get_group_room,
    get_user_room,
)
from halka.realtime.server import get_socket_server
from halka.rounds.models import Part
from halka.rounds.schemas import PartPublic


def publish_after_commit(
    session: AsyncSession, event: str, payload: dict[str, Any], room: str
) -> None:
    run_after_commit(session, partial(get_socket_server().emit, event, payload, room=room))


def publish_part_changed(session: AsyncSession, group_id: UUID, part: Part) -> None:
    payload = PartPublic.model_validate(part).model_dump(mode="json") | {"groupId": str(group_id)}
    publish_after_commit(session, "part:changed", payload, get_group_room(group_id))


def publish_board_refresh(session: AsyncSession, group_id: UUID) -> None:
    payload = {"groupId": str(group_id)}
    publish_after_commit(session, "board:refresh", payload, get_group_room(group_id))


def publish_group_closed(session: AsyncSession, group_id: UUID, user_id: UUID) -> None:
    """Tells the user's phones, and ends their subscriptions to the group."""
    payload = {"groupId": str(group_id)}
    publish_after_commit(session, GROUP_CLOSED_EVENT, payload, get_user_room(user_id))


def publish_user_deleted(session: AsyncSession, user_id: UUID) -> None:
    """Tells the user's phones, and disconnects their sockets."""
    publish_after_commit(session, USER_DELETED_EVENT, {}, get_user_room(user_id))
