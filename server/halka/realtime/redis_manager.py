"""Shares socket events between server processes through Redis."""

import socketio

from halka.realtime.rooms import RevokingManager


class RedisManager(socketio.AsyncRedisManager, RevokingManager):  # type: ignore[misc]
    """RevokingManager comes last, so it sees local and remote events as they are delivered."""
