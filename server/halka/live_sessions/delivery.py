"""Delivery of live session events to this process's sockets."""

from collections import deque
from dataclasses import dataclass, field
from functools import cached_property, partial
from typing import Any

from halka.live_sessions.rooms import AUDIO_EVENT, END_EVENT, NAMESPACE, list_session_rooms
from halka.realtime.rooms import RevokingManager

MAX_UNACKNOWLEDGED_CHUNKS = 4
MAX_WAITING_CHUNKS = 2


@dataclass
class AudioBacklog:
    """One listener's chunks. Appending to a full `waiting_chunks` drops the oldest."""

    unacknowledged_count: int = 0
    waiting_chunks: deque[Any] = field(default_factory=lambda: deque(maxlen=MAX_WAITING_CHUNKS))


class LiveSessionManager(RevokingManager):
    """Bounds each listener's audio backlog, and empties a session's rooms when it ends.

    Engine.IO's send queue is unbounded, and TCP buffers hold minutes of audio, behind which a
    page event would wait. The bound therefore counts the listener's acknowledgements.
    """

    @cached_property
    def audio_backlogs(self) -> dict[tuple[str, str | None], AudioBacklog]:
        """By socket id and room."""
        return {}

    async def emit(
        self, event: str, data: Any, namespace: str, room: str | None = None, **options: Any
    ) -> None:
        if event == AUDIO_EVENT:
            await self.relay_audio(data, room)
            return
        await super().emit(event, data, namespace, room=room, **options)
        if event == END_EVENT:
            for session_room in list_session_rooms(data["code"]):
                self.basic_close_room(session_room, namespace)

    async def relay_audio(self, chunk: Any, room: str | None) -> None:
        # No await separates the lookup from setdefault, so a departed socket gets no backlog.
        backlogs = {
            sid: self.audio_backlogs.setdefault((sid, room), AudioBacklog())
            for sid, _ in self.get_participants(NAMESPACE, room)
        }
        for sid, backlog in backlogs.items():
            backlog.waiting_chunks.append(chunk)
            await self.send_next_chunk(sid, backlog)

    async def send_next_chunk(self, sid: str, backlog: AudioBacklog) -> None:
        if backlog.waiting_chunks and backlog.unacknowledged_count < MAX_UNACKNOWLEDGED_CHUNKS:
            backlog.unacknowledged_count += 1
            callback = partial(self.handle_acknowledgement, sid, backlog)
            chunk = backlog.waiting_chunks.popleft()
            await super().emit(AUDIO_EVENT, chunk, NAMESPACE, room=sid, callback=callback)

    async def handle_acknowledgement(self, sid: str, backlog: AudioBacklog, *_: object) -> None:
        backlog.unacknowledged_count -= 1
        await self.send_next_chunk(sid, backlog)

    def basic_leave_room(self, sid: str, namespace: str, room: str | None) -> None:
        """Leaving, disconnecting and closing a room all pass through here."""
        super().basic_leave_room(sid, namespace, room)
        if backlog := self.audio_backlogs.pop((sid, room), None):
            backlog.waiting_chunks.clear()
