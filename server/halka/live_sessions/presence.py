"""Who is connected to each session. Presence is never stored in the database."""

import time
from uuid import uuid4

from pydantic import BaseModel
from redis.asyncio import Redis

from halka.schemas import ApiSchema

REDIS_TIMEOUT_SECONDS = 2
REPORT_LIFETIME_SECONDS = 10


class Presence(ApiSchema):
    listener_count: int = 0
    is_host_connected: bool = False

    def __add__(self, other: "Presence") -> "Presence":
        return Presence(
            listener_count=self.listener_count + other.listener_count,
            is_host_connected=self.is_host_connected or other.is_host_connected,
        )


class PresenceReport(BaseModel):
    """One process's sockets, by session code. The report of a killed process expires."""

    expires_at: float
    sessions: dict[str, Presence]


class PresenceExchange:
    """Shares presence between processes through one Redis hash with a field per process."""

    def __init__(self, redis_url: str, redis_prefix: str) -> None:
        self.redis = Redis.from_url(
            redis_url,
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        self.key = f"{redis_prefix}:live-presence"
        self.process_id = uuid4().hex

    async def exchange_reports(self, sessions: dict[str, Presence]) -> dict[str, Presence]:
        """Publishes this process's `sessions` and returns the sum of all other processes'."""
        now = time.time()
        own_report = PresenceReport(expires_at=now + REPORT_LIFETIME_SECONDS, sessions=sessions)
        pipeline = self.redis.pipeline()
        pipeline.hset(self.key, self.process_id, own_report.model_dump_json())
        pipeline.expire(self.key, REPORT_LIFETIME_SECONDS)
        pipeline.hgetall(self.key)
        *_, reports = await pipeline.execute()
        del reports[self.process_id]

        totals: dict[str, Presence] = {}
        for process_id, report_json in reports.items():
            report = PresenceReport.model_validate_json(report_json)
            if report.expires_at < now:
                await self.redis.hdel(self.key, process_id)
                continue
            for code, presence in report.sessions.items():
                totals[code] = totals.get(code, Presence()) + presence
        return totals
