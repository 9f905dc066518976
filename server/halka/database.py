"""The connection pool, one transaction per request, and callbacks that run after commit."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated, Any

import asyncpg
from fastapi import Depends
from sqlalchemy import event, exc
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel.ext.asyncio.session import AsyncSession

from halka.errors import ServiceUnavailableError
from halka.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8
AFTER_COMMIT_KEY = "after_commit_callbacks"
# SQLSTATE classes: connection exception, transaction rollback, resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")

logger = logging.getLogger(__name__)


async def connect_database() -> Any:
    try:
        return await asyncpg.connect(
            get_settings().database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"timezone": "UTC", "jit": "off"},
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        logger.warning("Cannot connect to PostgreSQL: %s", error)
        raise ServiceUnavailableError("The database is unreachable.") from error


def reject_closed_connection(_: object, entry: ConnectionPoolEntry, __: object) -> None:
    """Replaces connections that a PostgreSQL restart closed, without pre-ping's round trips."""
    if entry.driver_connection is None or entry.driver_connection.is_closed():
        raise exc.DisconnectionError


@cache
def get_engine() -> AsyncEngine:
    """The process's engine. Its connections belong to the event loop that opened them."""
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect_database,
        pool_size=get_settings().database_pool_size,
        max_overflow=0,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


@cache
def get_autocommit_engine() -> AsyncEngine:
    return get_engine().execution_options(isolation_level="AUTOCOMMIT")


@cache
def get_pool_semaphore() -> asyncio.Semaphore:
    return asyncio.Semaphore(get_settings().database_pool_size)


@asynccontextmanager
async def reserve_connection() -> AsyncIterator[None]:
    """Waits for a free connection, and turns failures that a retry can fix into a 503.

    The pool lets a new request overtake waiting ones, which under load starves a few of them.
    The semaphore admits requests in arrival order.
    """
    semaphore = get_pool_semaphore()
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise ServiceUnavailableError("No database connection is free.") from error
    try:
        yield
    except ConnectionError as error:
        raise ServiceUnavailableError("The database connection was lost.") from error
    except exc.DBAPIError as error:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
            logger.warning("Transient database error, SQLSTATE %s", sqlstate)
            raise ServiceUnavailableError("The database interrupted the request.") from error
        raise
    finally:
        semaphore.release()


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Runs `callback` once the transaction has committed. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    """Commits on exit, then runs the after-commit callbacks in order."""
    session = AsyncSession(get_engine(), expire_on_commit=False)
    async with reserve_connection(), session, session.begin():
        yield session
    for callback in session.info.get(AFTER_COMMIT_KEY, []):
        try:
            await callback()
        except Exception:
            # The write is durable, so the request must still succeed.
            logger.exception("After-commit callback failed")


@asynccontextmanager
async def open_autocommit_connection() -> AsyncIterator[AsyncConnection]:
    """For a read of one statement, which needs no BEGIN and COMMIT round trips."""
    async with reserve_connection(), get_autocommit_engine().connect() as connection:
        yield connection


async def get_session() -> AsyncIterator[AsyncSession]:
    async with open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent: an acknowledged write is durable.
SessionDependency = Annotated[AsyncSession, Depends(get_session, scope="function")]
