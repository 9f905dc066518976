"""Shares socket events between server processes through Redis."""

import asyncio
import logging
from collections.abc import AsyncIterator

import socketio
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from halka.live_sessions.delivery import LiveSessionManager

TIMEOUT_SECONDS = 1
RETRY_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15

logger = logging.getLogger(__name__)


class RedisManager(socketio.AsyncRedisManager, LiveSessionManager):  # type: ignore[misc]
    """LiveSessionManager comes last, so it sees local and remote events as they are delivered.

    Redis keeps no events for a subscriber that is away. After an outage this process therefore
    drops its sockets: each client reconnects, has its access checked again and refetches.
    """

    def __init__(self, url: str, channel: str) -> None:
        # Requests wait for their events to be published, so publishing must fail quickly.
        options = {
            "socket_timeout": TIMEOUT_SECONDS,
            "socket_connect_timeout": TIMEOUT_SECONDS,
            "retry": Retry(NoBackoff(), retries=0),
        }
        super().__init__(url, channel=channel, redis_options=options)

    def drop_local_sockets(self) -> None:
        for sid, _ in list(self.get_participants("/", None)):
            # Not `eio.disconnect`: the JavaScript client ignores Engine.IO's close packet.
            self.server.start_background_task(self.server.disconnect, sid, ignore_queue=True)

    async def _listen(self) -> AsyncIterator[bytes]:
        """The pub/sub backend hook of python-socketio: yields each published message."""
        has_missed_events = False
        while True:
            try:
                async with (
                    Redis.from_url(
                        self.redis_url,
                        health_check_interval=HEALTH_CHECK_SECONDS,
                        socket_keepalive=True,
                        **self.redis_options,
                    ) as redis,
                    redis.pubsub() as subscription,
                ):
                    await subscription.subscribe(self.channel)
                    while True:
                        message = await subscription.get_message(timeout=HEALTH_CHECK_SECONDS)
                        if message and message["type"] == "message":
                            yield message["data"]
                        elif message and message["type"] == "subscribe":
                            if has_missed_events:
                                self.drop_local_sockets()
                            # A further confirmation means that redis-py reconnected by itself.
                            has_missed_events = True
            except (RedisError, OSError) as error:
                logger.warning("Redis subscription failed: %s", error)
                has_missed_events = True
                await asyncio.sleep(RETRY_DELAY_SECONDS)
