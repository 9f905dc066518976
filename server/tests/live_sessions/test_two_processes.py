"""The host and the listener are on different server processes that share Redis."""

from dataclasses import dataclass

import pytest

from tests.factories import apply_part_action, create_group, create_member, create_user, get_part
from tests.live_sessions.helpers import (
    CHUNK,
    NEXT_PAGE,
    Participant,
    join_session,
    send_chunks,
    stall_listener,
    start_hosting,
    start_listening,
)
from tests.servers import ServerProcess, StartServer, find_free_port
from tests.sockets import ConnectSocket

pytestmark = pytest.mark.redis


@dataclass
class Cluster:
    host_server: ServerProcess
    listener_server: ServerProcess


@pytest.fixture
def cluster(start_server: StartServer, redis_environment: dict[str, str]) -> Cluster:
    environment = redis_environment | {"HOST_GRACE_SECONDS": "6"}
    return Cluster(start_server(**environment), start_server(**environment))


@pytest.fixture
async def host(cluster: Cluster, connect_socket: ConnectSocket) -> Participant:
    return await start_hosting(connect_socket, cluster.host_server.client)


@pytest.fixture
async def listener(
    cluster: Cluster, connect_socket: ConnectSocket, host: Participant
) -> Participant:
    participant = await start_listening(connect_socket, cluster.listener_server.client, host.code)
    await participant.wait_for_presence(isHostConnected=True)
    return participant


async def test_pages_cross_processes(host: Participant, listener: Participant) -> None:
    await host.send("page", page=NEXT_PAGE)
    assert (await listener.receive("page"))["page"] == NEXT_PAGE


async def test_audio_crosses_processes(host: Participant, listener: Participant) -> None:
    await host.send("audio", sequence=0, data=CHUNK)
    assert (await listener.receive("audio"))["data"] == CHUNK


async def test_the_backlog_is_bounded_on_the_listeners_process(
    host: Participant, listener: Participant
) -> None:
    resumed = stall_listener(listener)
    await send_chunks(host)
    await host.send("page", page=NEXT_PAGE)
    await listener.receive("page")
    assert len(await listener.drain_events("audio")) == 4
    resumed.set()


async def test_the_listener_count_sums_both_processes(
    cluster: Cluster, connect_socket: ConnectSocket, host: Participant, listener: Participant
) -> None:
    await start_listening(connect_socket, cluster.host_server.client, host.code)
    await host.wait_for_presence(listenerCount=2)


async def test_the_end_crosses_processes(host: Participant, listener: Participant) -> None:
    await host.send("end")
    assert (await listener.receive("end"))["reason"] == "hostLeft"


async def test_the_host_moves_to_the_other_process_when_theirs_dies(
    cluster: Cluster, connect_socket: ConnectSocket, host: Participant, listener: Participant
) -> None:
    cluster.host_server.process.kill()
    host.user.client = cluster.listener_server.client
    moved_host = await join_session(connect_socket, host.user, host.code, "host")
    await moved_host.send("page", page=NEXT_PAGE)
    assert (await listener.receive("page"))["page"] == NEXT_PAGE


async def test_the_session_ends_when_the_hosts_process_dies_and_the_host_stays_away(
    cluster: Cluster, listener: Participant
) -> None:
    cluster.host_server.process.kill()
    await listener.wait_for_presence(isHostConnected=False)
    assert (await listener.receive("end"))["reason"] == "hostDisconnected"


async def test_board_events_cross_processes(
    cluster: Cluster, connect_socket: ConnectSocket
) -> None:
    admin = create_user(cluster.host_server.client)
    group = create_group(admin)
    socket = await connect_socket(create_member(cluster.listener_server.client, group))
    await socket.subscribe(group)
    apply_part_action(admin, "claim", get_part(admin, group, 5))
    assert (await socket.wait_for_event("part:changed"))["claimedBy"] == admin.id


async def test_one_process_keeps_working_while_redis_is_unreachable(
    start_server: StartServer, connect_socket: ConnectSocket
) -> None:
    client = start_server(REDIS_URL=f"redis://127.0.0.1:{find_free_port()}").client
    host = await start_hosting(connect_socket, client)
    listener = await start_listening(connect_socket, client, host.code)
    await host.send("page", page=NEXT_PAGE)
    assert (await listener.receive("page"))["page"] == NEXT_PAGE
