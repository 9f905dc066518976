"""Rate limits, shared between processes through Redis when REDIS_URL is set."""

import logging
import math
import time
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cache
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated, TypeVar
from uuid import UUID

import limits
from fastapi import Depends, Request
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter, RateLimiter
from limits.errors import StorageError

from halka.errors import CodeNotFoundError, RateLimitedError, RecoveryCodeNotFoundError
from halka.settings import get_settings

REDIS_TIMEOUT_SECONDS = 0.5
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

Result = TypeVar("Result")

logger = logging.getLogger(__name__)


@cache
def get_memory_limiter() -> RateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())


@cache
def get_shared_limiter() -> RateLimiter:
    settings = get_settings()
    if settings.redis_url is None:
        return get_memory_limiter()
    storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        key_prefix=f"{settings.redis_prefix}:limits",
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    return FixedWindowRateLimiter(storage)


async def call_limiter(operation: Callable[[RateLimiter], Awaitable[Result]]) -> Result:
    """Counts per process while Redis is down, so limits neither vanish nor block everyone."""
    try:
        return await operation(get_shared_limiter())
    except StorageError:
        logger.warning("Redis is unreachable; counting rate limits in this process")
        return await operation(get_memory_limiter())


async def enforce_rate_limit(name: str, rate: str, key: str, *, is_counted: bool = True) -> None:
    """Raises RateLimitedError when `key` has used up `rate`, for example "5/hour"."""
    limit = limits.parse(rate)

    async def apply_limit(limiter: RateLimiter) -> None:
        check = limiter.hit if is_counted else limiter.test
        if await check(limit, name, key):
            return
        window = await limiter.get_window_stats(limit, name, key)
        retry_seconds = max(1, math.ceil(window.reset_time - time.time()))
        raise RateLimitedError(
            f"Rate limit {name} ({rate}) exceeded.", {"Retry-After": str(retry_seconds)}
        )

    await call_limiter(apply_limit)


async def enforce_guess_limits(address: str, user_id: UUID | None, *, is_counted: bool) -> None:
    settings = get_settings()
    # The user's limit comes first, so one user cannot exhaust a shared address.
    if user_id is not None:
        await enforce_rate_limit(
            "user_guess", settings.user_guess_rate_limit, str(user_id), is_counted=is_counted
        )
    await enforce_rate_limit(
        "address_guess", settings.address_guess_rate_limit, address, is_counted=is_counted
    )


@asynccontextmanager
async def limit_failed_guesses(address: str, user_id: UUID | None = None) -> AsyncIterator[None]:
    """Wraps a code lookup. Only failures count; over the limit, correct codes are refused too.

    The check follows the lookup, so parallel guesses cannot all pass it before any is counted.
    """
    try:
        yield
    except (CodeNotFoundError, RecoveryCodeNotFoundError):
        await enforce_guess_limits(address, user_id, is_counted=True)
        raise
    await enforce_guess_limits(address, user_id, is_counted=False)


def get_address_key(host: str) -> str:
    """One key per IPv4 address or IPv6 /64, since one subscriber holds a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    if address.ipv4_mapped is not None:
        return str(address.ipv4_mapped)
    return str(ip_network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def get_client_address(request: Request) -> str:
    """Uvicorn applies X-Forwarded-For only for peers in FORWARDED_ALLOW_IPS."""
    return get_address_key(request.client.host if request.client else "unknown")


ClientAddress = Annotated[str, Depends(get_client_address)]
