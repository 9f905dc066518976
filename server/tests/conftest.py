"""Fixtures. Tests share one database per run and stay independent by creating their own users."""

import os
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import AsyncExitStack, ExitStack

import psycopg
import pytest
from fastapi.testclient import TestClient

from halka.rate_limits import get_memory_limiter, get_shared_limiter
from halka.settings import Settings, get_settings
from tests.databases import Database, create_migrated_database
from tests.factories import ApiUser, Json, create_group, create_member, create_user
from tests.servers import ServerProcess, StartServer, run_server
from tests.sockets import ConnectSocket, SocketClient, open_socket

REDIS_URL = os.environ.get("REDIS_URL") or "redis://localhost:6379"


@pytest.fixture(scope="session")
def anyio_backend() -> str:
    return "asyncio"


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    """Creates the run's database and points the environment at it."""
    with create_migrated_database() as url, pytest.MonkeyPatch.context() as patch:
        patch.setenv("DATABASE_URL", url)
        patch.setenv("DATABASE_POOL_SIZE", "5")
        patch.setenv("JWT_SECRET", secrets.token_hex(32))
        patch.setenv("PUBLIC_URL", "https://halka.example")
        patch.delenv("REDIS_URL", raising=False)
        yield url


@pytest.fixture
def database(database_url: str) -> Iterator[Database]:
    """An autocommit SQL connection to the run's database."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture
def settings(database_url: str) -> Settings:
    """The in-process app's settings; change one with `monkeypatch.setattr`."""
    return get_settings()


@pytest.fixture(scope="session")
def app_client(database_url: str) -> Iterator[TestClient]:
    # Importing halka.main reads the environment that `database_url` has set.
    from halka.main import app

    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def client(app_client: TestClient) -> TestClient:
    """The in-process app with fresh rate limits. time-machine and monkeypatch reach it."""
    get_memory_limiter.cache_clear()
    get_shared_limiter.cache_clear()
    return app_client


@pytest.fixture(scope="session")
def server(database_url: str) -> Iterator[ServerProcess]:
    """A real uvicorn process, for sockets and concurrency."""
    with run_server() as process:
        yield process


@pytest.fixture
def start_server(database_url: str) -> Iterator[StartServer]:
    """Starts further uvicorn processes; keyword arguments are environment variables."""
    with ExitStack() as stack:
        yield lambda **environment: stack.enter_context(run_server(**environment))


@pytest.fixture
def redis_environment() -> dict[str, str]:
    """Pass to `start_server` in tests marked `redis`. The prefix isolates the test."""
    return {"REDIS_URL": REDIS_URL, "REDIS_PREFIX": f"halka-test-{secrets.token_hex(6)}"}


@pytest.fixture
async def connect_socket() -> AsyncIterator[ConnectSocket]:
    """Connects a user's socket to the server process that the user's client talks to."""
    async with AsyncExitStack() as stack:

        async def connect(user: ApiUser) -> SocketClient:
            url = str(user.client.base_url)
            return await stack.enter_async_context(open_socket(url, user.token))

        yield connect


@pytest.fixture
def admin(client: TestClient) -> ApiUser:
    return create_user(client)


@pytest.fixture
def group(admin: ApiUser) -> Json:
    """A private Qur'an group of `admin`."""
    return create_group(admin)


@pytest.fixture
def member(client: TestClient, group: Json) -> ApiUser:
    """The second member of `group`."""
    return create_member(client, group)
