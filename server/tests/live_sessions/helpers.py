import asyncio
from dataclasses import dataclass

import httpx

from tests.databases import Database
from tests.factories import ApiUser, Json, create_user, parse_success
from tests.sockets import ConnectSocket, SocketClient

FIRST_PAGE = "quran:juz7:p1"
NEXT_PAGE = "quran:juz7:p2"
CHUNK = bytes(range(250)) * 32
CHUNK_COUNT = 10


@dataclass
class Participant:
    user: ApiUser
    socket: SocketClient
    code: str
    acknowledgement: Json

    async def send(self, event: str, **fields: object) -> Json:
        return await self.socket.call(f"session:{event}", {"code": self.code, **fields})

    async def receive(self, event: str) -> Json:
        payload: Json = await self.socket.wait_for_event(f"session:{event}")
        return payload

    async def drain_events(self, event: str) -> list[Json]:
        return await self.socket.drain_events(f"session:{event}")

    async def wait_for_presence(self, **expected: object) -> None:
        while not expected.items() <= (await self.receive("presence")).items():
            pass


def create_session(host: ApiUser, page: str = FIRST_PAGE) -> Json:
    live_session: Json = parse_success(host.post("/api/live-sessions", {"page": page}))
    return live_session


def backdate_session(database: Database, code: str, interval: str) -> None:
    database.execute(
        "UPDATE live_sessions SET started_at = now() - %s::interval WHERE code = %s",
        (interval, code),
    )


async def join_session(connect: ConnectSocket, user: ApiUser, code: str, role: str) -> Participant:
    socket = await connect(user)
    acknowledgement = await socket.call("session:join", {"code": code, "role": role})
    return Participant(user, socket, code, acknowledgement)


async def start_hosting(connect: ConnectSocket, client: httpx.Client) -> Participant:
    user = create_user(client)
    return await join_session(connect, user, create_session(user)["code"], "host")


async def start_listening(connect: ConnectSocket, client: httpx.Client, code: str) -> Participant:
    return await join_session(connect, create_user(client), code, "listener")


def stall_listener(listener: Participant) -> asyncio.Event:
    """Withholds the listener's audio acknowledgements until the returned event is set."""
    resumed = asyncio.Event()

    async def handle_audio(chunk: Json) -> None:
        listener.socket.record_event("session:audio", chunk)
        await resumed.wait()

    listener.socket.connection.on("session:audio", handle_audio)
    return resumed


async def send_chunks(host: Participant) -> None:
    for sequence in range(CHUNK_COUNT):
        await host.send("audio", sequence=sequence, data=CHUNK)
