"""Publishes presence, and ends sessions at the grace period and the duration limit.

Every server process runs one monitor, so neither limit depends on the job worker.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache

import socketio
from redis import RedisError

from halka.database import open_transaction
from halka.errors import ServiceUnavailableError
from halka.live_sessions import service
from halka.live_sessions.models import MAX_SESSION_DURATION, LiveSession
from halka.live_sessions.presence import Presence, PresenceExchange
from halka.live_sessions.rooms import END_EVENT, NAMESPACE, get_host_room, get_listener_room
from halka.live_sessions.schemas import EndReason
from halka.models import get_current_time
from halka.realtime.rooms import get_session_room
from halka.realtime.server import get_socket_server
from halka.settings import get_settings

CHECK_INTERVAL_SECONDS = 1
MONITOR_TASK_NAME = "live_session_monitor"

logger = logging.getLogger(__name__)


@dataclass
class WatchedSession:
    started_at: datetime
    # Starts when this process begins to watch, so a restart gives the host a full grace period.
    host_seen_at: datetime
    published_presence: Presence | None = None

    def find_end_reason(self, now: datetime, grace_period: timedelta) -> EndReason | None:
        if now >= self.started_at + MAX_SESSION_DURATION:
            return EndReason.DURATION_LIMIT
        if now >= self.host_seen_at + grace_period:
            return EndReason.HOST_DISCONNECTED
        return None


class SessionMonitor:
    def __init__(
        self,
        server: socketio.AsyncServer,
        exchange: PresenceExchange | None,
        grace_period: timedelta,
    ) -> None:
        self.server = server
        self.exchange = exchange
        self.grace_period = grace_period
        self.sessions: dict[str, WatchedSession] = {}
        self.remote_presence: dict[str, Presence] = {}
        self.has_loaded_sessions = False

    def watch_session(self, live_session: LiveSession) -> None:
        """Also makes the next check publish the session's presence."""
        new_entry = WatchedSession(live_session.started_at, get_current_time())
        self.sessions.setdefault(live_session.code, new_entry).published_presence = None

    def count_sockets(self, room: str) -> int:
        return sum(1 for _ in self.server.manager.get_participants(NAMESPACE, room))

    def get_local_presence(self, code: str) -> Presence:
        return Presence(
            listener_count=self.count_sockets(get_listener_room(code)),
            is_host_connected=self.count_sockets(get_host_room(code)) > 0,
        )

    def get_presence(self, code: str) -> Presence:
        return self.get_local_presence(code) + self.remote_presence.get(code, Presence())

    async def load_sessions(self) -> None:
        async with open_transaction() as session:
            for live_session in await service.list_active_sessions(session):
                self.watch_session(live_session)
        self.has_loaded_sessions = True

    async def refresh_remote_presence(self) -> bool:
        """Returns False when Redis is unreachable and the other processes' sockets are unknown."""
        if self.exchange is None:
            return True
        local_presence = {code: self.get_local_presence(code) for code in self.sessions}
        try:
            self.remote_presence = await self.exchange.exchange_reports(local_presence)
        except RedisError:
            logger.warning("Redis is unreachable; host grace periods are suspended")
            return False
        return True

    async def emit_locally(self, event: str, code: str, fields: dict[str, object]) -> None:
        """Each process's monitor informs its own sockets."""
        payload = {"code": code, **fields}
        await self.server.emit(event, payload, room=get_session_room(code), ignore_queue=True)

    async def end_session(self, code: str, reason: EndReason) -> None:
        async with open_transaction() as session:
            await service.end_session(session, code, reason)
        # Reaches sockets that missed the event of a session that had already ended.
        await self.emit_locally(END_EVENT, code, {"reason": reason})
        del self.sessions[code]

    async def check_sessions(self) -> None:
        if not self.has_loaded_sessions:
            await self.load_sessions()
        is_presence_known = await self.refresh_remote_presence()
        for code, watched in list(self.sessions.items()):
            now = get_current_time()
            presence = self.get_presence(code)
            if presence.is_host_connected or not is_presence_known:
                watched.host_seen_at = now
            if reason := watched.find_end_reason(now, self.grace_period):
                await self.end_session(code, reason)
            elif presence != watched.published_presence:
                watched.published_presence = presence
                await self.emit_locally("session:presence", code, presence.model_dump())

    async def run_forever(self) -> None:
        while True:
            try:
                await self.check_sessions()
            except ServiceUnavailableError as error:
                logger.warning("Live session check postponed: %s", error.detail)
            except Exception:
                logger.exception("Live session check failed")
            await asyncio.sleep(CHECK_INTERVAL_SECONDS)


@cache
def get_session_monitor() -> SessionMonitor:
    settings = get_settings()
    exchange = (
        PresenceExchange(settings.redis_url, settings.redis_prefix) if settings.redis_url else None
    )
    grace_period = timedelta(seconds=settings.host_grace_seconds)
    return SessionMonitor(get_socket_server(), exchange, grace_period)


@asynccontextmanager
async def run_session_monitor() -> AsyncIterator[None]:
    task = asyncio.create_task(get_session_monitor().run_forever(), name=MONITOR_TASK_NAME)
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
