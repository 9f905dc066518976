from functools import cache

import socketio

from halka.live_sessions.delivery import LiveSessionManager
from halka.realtime.redis_manager import RedisManager
from halka.settings import get_settings

MAX_SOCKET_MESSAGE_BYTES = 64 * 1024


@cache
def get_socket_server() -> socketio.AsyncServer:
    settings = get_settings()
    manager = (
        RedisManager(settings.redis_url, channel=f"{settings.redis_prefix}:events")
        if settings.redis_url
        else LiveSessionManager()
    )
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=manager,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        # One client's events are handled in the order sent.
        async_handlers=False,
        # Sockets authenticate with a token and never a cookie, so the origin is irrelevant.
        cors_allowed_origins=[],
    )
