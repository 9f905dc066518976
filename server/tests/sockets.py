import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Any

import socketio

from tests.factories import ApiUser, Json

TIMEOUT_SECONDS = 20


class SocketClient:
    """A Socket.IO client that queues the events it receives, including "disconnect"."""

    def __init__(self) -> None:
        self.connection = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.events: defaultdict[str, asyncio.Queue[Any]] = defaultdict(asyncio.Queue)
        self.connection.on("*", self.record_event)
        self.connection.on("disconnect", lambda reason: self.record_event("disconnect", reason))

    def record_event(self, event: str, payload: Any = None) -> None:
        self.events[event].put_nowait(payload)

    async def call(self, event: str, payload: Any) -> Json:
        acknowledgement: Json = await self.connection.call(event, payload, timeout=TIMEOUT_SECONDS)
        return acknowledgement

    async def subscribe(self, group: Json) -> Json:
        return await self.call("group:subscribe", {"groupId": group["id"]})

    async def wait_for_event(self, event: str) -> Any:
        return await asyncio.wait_for(self.events[event].get(), TIMEOUT_SECONDS)

    async def drain_events(self, event: str) -> list[Any]:
        """The events sent so far: an acknowledged round trip arrives after all of them."""
        await self.call("group:unsubscribe", {})
        queue = self.events[event]
        return [queue.get_nowait() for _ in range(queue.qsize())]


ConnectSocket = Callable[[ApiUser], Awaitable[SocketClient]]


@asynccontextmanager
async def open_socket(url: str, token: str | None) -> AsyncIterator[SocketClient]:
    client = SocketClient()
    try:
        await client.connection.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        yield client
    finally:
        # The library raises if it disconnects between a binary event's header and attachment.
        client.connection.eio.on("message", lambda _: None)
        await asyncio.sleep(0)
        await client.connection.disconnect()
