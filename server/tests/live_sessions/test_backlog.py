from tests.live_sessions.helpers import (
    CHUNK,
    CHUNK_COUNT,
    NEXT_PAGE,
    Participant,
    send_chunks,
    stall_listener,
    start_listening,
)
from tests.servers import ServerProcess
from tests.sockets import ConnectSocket


async def test_a_slow_listener_loses_old_chunks_and_gets_the_newest(
    host: Participant, listener: Participant
) -> None:
    resumed = stall_listener(listener)
    await send_chunks(host)
    resumed.set()
    sequences = [(await listener.receive("audio"))["sequence"] for _ in range(6)]
    assert sequences == [0, 1, 2, 3, 8, 9]


async def test_a_slow_listener_still_gets_pages(host: Participant, listener: Participant) -> None:
    resumed = stall_listener(listener)
    await send_chunks(host)
    await host.send("page", page=NEXT_PAGE)
    assert (await listener.receive("page"))["page"] == NEXT_PAGE
    resumed.set()


async def test_a_slow_listener_delays_nobody(
    server: ServerProcess, connect_socket: ConnectSocket, host: Participant, listener: Participant
) -> None:
    resumed = stall_listener(listener)
    other_listener = await start_listening(connect_socket, server.client, host.code)
    for sequence in range(CHUNK_COUNT):
        await host.send("audio", sequence=sequence, data=CHUNK)
        assert (await other_listener.receive("audio"))["sequence"] == sequence
    resumed.set()


async def test_rejoining_starts_with_an_empty_backlog(
    host: Participant, listener: Participant
) -> None:
    resumed = stall_listener(listener)
    await send_chunks(host)
    await listener.send("leave")
    await listener.drain_events("audio")
    await listener.send("join")
    await host.send("audio", sequence=CHUNK_COUNT, data=CHUNK)
    assert (await listener.receive("audio"))["sequence"] == CHUNK_COUNT
    resumed.set()
