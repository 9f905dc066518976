"""Start-up, logs, request limits and database outages."""

import os
import subprocess
import sys
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

import httpx
import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url

from halka.middleware import MAX_BODY_BYTES
from tests.databases import (
    SERVER_DIRECTORY,
    create_migrated_database,
    execute_maintenance_statement,
)
from tests.factories import (
    ApiUser,
    Json,
    build_group,
    create_group,
    create_user,
    get_board,
    parse_error,
)
from tests.servers import ServerProcess, StartServer, wait_until
from tests.sockets import ConnectSocket


def test_server_refuses_to_start_without_jwt_secret(database_url: str) -> None:
    result = subprocess.run(
        [sys.executable, "-c", "import halka.main"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"JWT_SECRET": ""},
        capture_output=True,
        text=True,
    )
    assert result.returncode != 0
    assert "jwt_secret" in result.stderr


async def test_log_holds_route_templates_and_no_values(
    server: ServerProcess, connect_socket: ConnectSocket
) -> None:
    user = create_user(server.client, displayName="SecretName")
    group = create_group(user, name="SecretGroup")
    await connect_socket(user)
    user.get("/api/discover", query="SecretQuery")
    user.get("/SecretPath")
    user.get(f"/api/codes/{group['inviteCode']}")
    wait_until(lambda: "GET /api/codes/{code} 200" in server.log_path.read_text())
    log = server.log_path.read_text()
    values = ["Secret", "EIO=", user.id, user.token, user.recovery_code, group["inviteCode"]]
    assert [value for value in values if value in log] == []


def test_oversized_chunked_body_is_refused(server: ServerProcess) -> None:
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])
    response = server.client.post(
        "/api/users", content=chunks, headers={"Content-Type": "application/json"}
    )
    assert parse_error(response) == (413, "body_too_large")


def test_unknown_route_has_a_typed_error(client: TestClient) -> None:
    assert parse_error(client.get("/api/unknown")) == (404, "route_not_found")


def test_no_origin_is_allowed_by_default(client: TestClient) -> None:
    response = client.get("/health", headers={"Origin": "https://other.example"})
    assert "Access-Control-Allow-Origin" not in response.headers


class TestDatabaseOutage:
    """A restart as the server sees it: its connections close and new ones are refused."""

    @pytest.fixture
    def outage_database_url(self) -> Iterator[str]:
        with create_migrated_database() as url:
            yield url

    @pytest.fixture
    def client(self, outage_database_url: str, start_server: StartServer) -> httpx.Client:
        return start_server(DATABASE_URL=outage_database_url).client

    def restart_database(self, url: str, *, is_available: bool) -> None:
        name = make_url(url).database
        execute_maintenance_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS {is_available}")
        execute_maintenance_statement(
            f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
        )

    def test_requests_get_503_during_the_outage(
        self, admin: ApiUser, outage_database_url: str
    ) -> None:
        self.restart_database(outage_database_url, is_available=False)
        for path in ("/health", "/api/groups"):
            assert parse_error(admin.get(path)) == (503, "service_unavailable")

    def test_first_request_after_a_restart_succeeds(
        self, admin: ApiUser, group: Json, outage_database_url: str
    ) -> None:
        self.restart_database(outage_database_url, is_available=True)
        assert get_board(admin, group)["group"] == group

    def test_interrupted_write_gets_503(self, admin: ApiUser, outage_database_url: str) -> None:
        with psycopg.connect(outage_database_url) as blocker, ThreadPoolExecutor() as executor:
            blocker.execute("SELECT FROM users FOR UPDATE")
            request = executor.submit(admin.post, "/api/groups", build_group())
            blocked_query = (
                "SELECT pg_terminate_backend(pid) FROM pg_locks"
                " WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            wait_until(lambda: blocker.execute(blocked_query).fetchall())
            assert parse_error(request.result()) == (503, "service_unavailable")
