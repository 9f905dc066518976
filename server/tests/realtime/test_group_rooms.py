import httpx
import pytest
import socketio

from halka.realtime.server import MAX_SOCKET_MESSAGE_BYTES
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    create_member,
    create_user,
    get_board,
    get_part,
    remove_member,
    start_next_round,
)
from tests.servers import ServerProcess
from tests.sockets import ConnectSocket, SocketClient


@pytest.fixture
def client(server: ServerProcess) -> httpx.Client:
    return server.client


@pytest.fixture
async def socket(member: ApiUser, group: Json, connect_socket: ConnectSocket) -> SocketClient:
    """The socket of `member`, subscribed to `group`."""
    member_socket = await connect_socket(member)
    assert await member_socket.subscribe(group) == {"ok": True}
    return member_socket


async def get_connection_error(server: ServerProcess, auth: object) -> object:
    errors: list[Json] = []
    connection = socketio.AsyncClient(handle_sigint=False)
    connection.on("connect_error", errors.append)
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connection.connect(server.url, auth=auth, transports=["websocket"], wait_timeout=20)
    return errors[0]["message"]


@pytest.mark.parametrize(
    "auth", [None, {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}, ["token"]]
)
async def test_connection_needs_a_valid_token(server: ServerProcess, auth: object) -> None:
    assert await get_connection_error(server, auth) == "invalid_token"


async def test_deleted_user_cannot_connect(server: ServerProcess, admin: ApiUser) -> None:
    admin.delete("/api/users/me")
    assert await get_connection_error(server, {"token": admin.token}) == "invalid_token"


async def test_non_member_cannot_subscribe(
    client: httpx.Client, admin: ApiUser, group: Json, connect_socket: ConnectSocket
) -> None:
    socket = await connect_socket(create_user(client))
    assert (await socket.subscribe(group))["code"] == "group_not_found"
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    assert await socket.drain_events("part:changed") == []


@pytest.mark.parametrize(
    "payload", [None, "text", [], {}, {"groupId": "\x00"}, {"groupId": "\ud800"}, b"\xff"]
)
async def test_malformed_subscription_is_refused(socket: SocketClient, payload: object) -> None:
    assert (await socket.call("group:subscribe", payload))["code"] == "invalid_request"


async def test_oversized_message_closes_the_socket(socket: SocketClient) -> None:
    await socket.connection.emit("group:subscribe", "a" * (MAX_SOCKET_MESSAGE_BYTES + 1))
    await socket.wait_for_event("disconnect")


async def test_each_part_action_publishes_the_part(
    admin: ApiUser, group: Json, socket: SocketClient
) -> None:
    part = get_part(admin, group, 5)
    for action in ("claim", "read", "undo", "release"):
        part = apply_part_action(admin, action, part)
        assert await socket.wait_for_event("part:changed") == part | {"groupId": group["id"]}


@pytest.mark.parametrize("action", ["read", "undo"])
async def test_repeated_mark_publishes_the_part_again(
    admin: ApiUser, group: Json, socket: SocketClient, action: str
) -> None:
    part = apply_part_action(admin, "claim", get_part(admin, group, 5))
    part = apply_part_action(admin, action, part)
    await socket.drain_events("part:changed")
    apply_part_action(admin, action, part)
    assert await socket.wait_for_event("part:changed") == part | {"groupId": group["id"]}


async def test_rolled_back_write_publishes_nothing(
    admin: ApiUser, group: Json, socket: SocketClient
) -> None:
    first_part, second_part = get_board(admin, group)["parts"][:2]
    admin.post(
        f"/api/rounds/{group['currentRoundId']}/claims",
        {"parts": [first_part, second_part | {"version": 9}]},
    )
    assert await socket.drain_events("part:changed") == []


async def test_other_groups_publish_nothing_to_the_room(
    admin: ApiUser, socket: SocketClient
) -> None:
    apply_part_action(admin, "claim", get_part(admin, create_group(admin), 1))
    assert await socket.drain_events("part:changed") == []


async def test_join_refreshes_the_board(
    client: httpx.Client, group: Json, socket: SocketClient
) -> None:
    create_member(client, group)
    assert await socket.drain_events("board:refresh") == [{"groupId": group["id"]}]


async def test_group_rename_refreshes_the_board(
    admin: ApiUser, group: Json, socket: SocketClient
) -> None:
    admin.patch(f"/api/groups/{group['id']}", {"name": "Cuma hatmi"})
    assert await socket.drain_events("board:refresh") == [{"groupId": group["id"]}]


async def test_member_rename_refreshes_the_board(
    admin: ApiUser, group: Json, socket: SocketClient
) -> None:
    admin.patch("/api/users/me", {"displayName": "Fatma"})
    assert await socket.drain_events("board:refresh") == [{"groupId": group["id"]}]


async def test_next_round_refreshes_the_board(
    admin: ApiUser, group: Json, socket: SocketClient
) -> None:
    complete_round(group, admin)
    await socket.drain_events("board:refresh")
    start_next_round(admin, group)
    assert await socket.drain_events("board:refresh") == [{"groupId": group["id"]}]


async def test_unsubscribing_stops_events(
    admin: ApiUser, group: Json, socket: SocketClient
) -> None:
    await socket.call("group:unsubscribe", {"groupId": group["id"]})
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    assert await socket.drain_events("part:changed") == []


async def test_removal_closes_the_subscription(
    admin: ApiUser, member: ApiUser, group: Json, socket: SocketClient
) -> None:
    remove_member(admin, group, member)
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    assert await socket.wait_for_event("group:closed") == {"groupId": group["id"]}
    assert await socket.drain_events("part:changed") == []


async def test_deletion_disconnects_every_phone(
    member: ApiUser, socket: SocketClient, connect_socket: ConnectSocket
) -> None:
    other_socket = await connect_socket(member)
    member.delete("/api/users/me")
    for phone_socket in (socket, other_socket):
        await phone_socket.wait_for_event("user:deleted")
        await phone_socket.wait_for_event("disconnect")
