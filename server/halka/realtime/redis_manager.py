"""Shares socket events between server processes through Redis."""

import socketio

from halka.live_sessions.delivery import LiveSessionManager


class RedisManager(socketio.AsyncRedisManager, LiveSessionManager):  # type: ignore[misc]
    """LiveSessionManager comes last, so it sees local and remote events as they are delivered."""
