import pytest

from tests.factories import Json, create_user, parse_success
from tests.live_sessions.helpers import (
    CHUNK,
    NEXT_PAGE,
    Participant,
    join_session,
    start_hosting,
    start_listening,
)
from tests.servers import ServerProcess, StartServer
from tests.sockets import ConnectSocket

HOST_EVENTS = [
    ("page", {"page": NEXT_PAGE}),
    ("audio", {"sequence": 0, "data": CHUNK}),
    ("microphone", {"audioOn": True}),
    ("end", {}),
]


async def test_a_listener_follows_the_page_and_verse(
    host: Participant, listener: Participant
) -> None:
    await host.send("page", page=NEXT_PAGE, verseKey="quran:5:90")
    expected = {"code": host.code, "page": NEXT_PAGE, "verseKey": "quran:5:90"}
    assert await listener.receive("page") == expected


async def test_a_late_listener_gets_the_current_state(
    server: ServerProcess, connect_socket: ConnectSocket, host: Participant
) -> None:
    await host.send("page", page=NEXT_PAGE)
    await host.send("microphone", audioOn=True)
    late_listener = await start_listening(connect_socket, server.client, host.code)
    state = late_listener.acknowledgement["session"]
    assert (state["page"], state["audioOn"]) == (NEXT_PAGE, True)


async def test_a_listener_joins_with_a_pasted_link(
    server: ServerProcess, connect_socket: ConnectSocket, host: Participant
) -> None:
    text = f"Join us: https://halka.example/j/{host.code.lower()}"
    listener = await start_listening(connect_socket, server.client, text)
    assert listener.acknowledgement["session"]["code"] == host.code


async def test_audio_arrives_unchanged(host: Participant, listener: Participant) -> None:
    await host.send("audio", sequence=7, data=CHUNK)
    assert await listener.receive("audio") == {"code": host.code, "sequence": 7, "data": CHUNK}


async def test_the_host_does_not_hear_their_own_audio(host: Participant) -> None:
    await host.send("audio", sequence=0, data=CHUNK)
    assert await host.drain_events("audio") == []


async def test_a_muted_listener_is_sent_no_audio(host: Participant, listener: Participant) -> None:
    for sequence, is_muted in enumerate([True, False]):
        await listener.send("mute", isMuted=is_muted)
        await host.send("audio", sequence=sequence, data=CHUNK)
    assert [chunk["sequence"] for chunk in await listener.drain_events("audio")] == [1]


async def test_unmuting_does_not_admit_a_socket_that_has_not_joined(listener: Participant) -> None:
    await listener.send("leave")
    assert (await listener.send("mute", isMuted=False))["code"] == "code_not_found"


async def test_events_stay_in_their_session(
    server: ServerProcess, connect_socket: ConnectSocket, listener: Participant
) -> None:
    other_host = await start_hosting(connect_socket, server.client)
    await other_host.send("page", page=NEXT_PAGE)
    assert await listener.drain_events("page") == []


@pytest.mark.parametrize(("event", "fields"), HOST_EVENTS)
async def test_only_the_host_sends(
    host: Participant, listener: Participant, event: str, fields: Json
) -> None:
    assert (await listener.send(event, **fields))["code"] == "host_required"
    assert await host.drain_events(event) == []


async def test_another_user_cannot_join_as_the_host(
    server: ServerProcess, connect_socket: ConnectSocket, host: Participant
) -> None:
    other = await join_session(connect_socket, create_user(server.client), host.code, "host")
    assert other.acknowledgement["code"] == "code_not_found"


@pytest.mark.parametrize(
    "data", [b"", CHUNK + b"\0", "text", None], ids=lambda data: len(str(data))
)
async def test_a_chunk_is_between_1_and_8000_bytes(host: Participant, data: object) -> None:
    assert (await host.send("audio", sequence=0, data=data))["code"] == "invalid_request"


@pytest.mark.parametrize(("event", "fields"), HOST_EVENTS[:3])
async def test_host_events_are_rate_limited(host: Participant, event: str, fields: Json) -> None:
    codes = {(await host.send(event, **fields)).get("code") for _ in range(100)}
    assert codes == {None, "rate_limited"}


async def test_failed_joins_are_rate_limited(
    start_server: StartServer, connect_socket: ConnectSocket
) -> None:
    client = start_server(ADDRESS_GUESS_RATE_LIMIT="2/hour").client
    guessers = [await start_listening(connect_socket, client, "000000") for _ in range(3)]
    codes = [guesser.acknowledgement["code"] for guesser in guessers]
    assert codes == ["code_not_found", "code_not_found", "rate_limited"]


async def test_the_host_sees_the_listener_count(host: Participant, listener: Participant) -> None:
    await host.wait_for_presence(listenerCount=1)
    await listener.socket.connection.disconnect()
    await host.wait_for_presence(listenerCount=0)


@pytest.mark.parametrize("event", ["end", "leave"])
async def test_the_host_ends_the_session_at_once(
    host: Participant, listener: Participant, event: str
) -> None:
    await host.send(event)
    assert await listener.drain_events("end") == [{"code": host.code, "reason": "hostLeft"}]


async def test_an_ended_session_cannot_be_joined(host: Participant, listener: Participant) -> None:
    await host.send("end")
    assert (await listener.send("join"))["code"] == "code_not_found"


async def test_an_ended_session_relays_no_audio(host: Participant) -> None:
    await host.send("end")
    assert (await host.send("audio", sequence=0, data=CHUNK))["code"] == "host_required"


async def test_a_listener_who_left_gets_no_pages(host: Participant, listener: Participant) -> None:
    await listener.send("leave")
    assert (await host.send("page", page=NEXT_PAGE))["ok"]
    assert await listener.drain_events("page") == []


async def test_a_host_who_opens_and_leaves_their_own_link_keeps_hosting(host: Participant) -> None:
    await host.send("join", role="listener")
    await host.send("leave", role="listener")
    assert (await host.send("page", page=NEXT_PAGE))["ok"]


async def test_deleting_the_host_ends_the_session(host: Participant, listener: Participant) -> None:
    parse_success(host.user.delete("/api/users/me"))
    assert (await listener.receive("end"))["reason"] == "hostLeft"
