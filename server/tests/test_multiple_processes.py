"""Two server processes that share PostgreSQL and Redis."""

import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from functools import partial

import httpx
import pytest
from redis import Redis

from tests.concurrency import send_concurrently
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    create_member,
    get_part,
    parse_error,
    remove_member,
    send_part_action,
)
from tests.servers import StartServer, find_free_port, wait_until
from tests.sockets import ConnectSocket, SocketClient

pytestmark = pytest.mark.redis


@pytest.fixture
def client(start_server: StartServer, redis_environment: dict[str, str]) -> httpx.Client:
    return start_server(**redis_environment).client


@pytest.fixture
def other_client(start_server: StartServer, redis_environment: dict[str, str]) -> httpx.Client:
    return start_server(**redis_environment).client


def wait_for_subscriber(environment: dict[str, str]) -> None:
    """A process subscribes to Redis in the background when its first socket connects."""
    with Redis.from_url(environment["REDIS_URL"]) as redis:
        wait_until(lambda: redis.pubsub_channels(f"{environment['REDIS_PREFIX']}:events"))


@pytest.fixture
async def remote_socket(
    member: ApiUser,
    group: Json,
    other_client: httpx.Client,
    connect_socket: ConnectSocket,
    redis_environment: dict[str, str],
) -> SocketClient:
    """The socket of `member` on the other process, subscribed to `group`."""
    socket = await connect_socket(replace(member, client=other_client))
    await socket.subscribe(group)
    wait_for_subscriber(redis_environment)
    return socket


def test_50_simultaneous_claims_have_one_winner(
    client: httpx.Client, other_client: httpx.Client, admin: ApiUser, group: Json
) -> None:
    members = [create_member(target, group) for target in [client, other_client] * 25]
    part = get_part(admin, group, 1)
    responses = send_concurrently(
        [partial(send_part_action, user, "claim", part) for user in members]
    )
    assert sorted(map(parse_error, responses)) == [(200, None)] + [(409, "part_taken")] * 49


async def test_part_event_reaches_the_other_process(
    admin: ApiUser, group: Json, remote_socket: SocketClient
) -> None:
    part = apply_part_action(admin, "claim", get_part(admin, group, 1))
    assert await remote_socket.wait_for_event("part:changed") == part | {"groupId": group["id"]}


async def test_removal_closes_a_subscription_on_the_other_process(
    admin: ApiUser, member: ApiUser, group: Json, remote_socket: SocketClient
) -> None:
    remove_member(admin, group, member)
    apply_part_action(admin, "claim", get_part(admin, group, 1))
    # Redis delivers in order, so this event arrives after any part event.
    member.delete("/api/users/me")
    await remote_socket.wait_for_event("user:deleted")
    assert remote_socket.events["part:changed"].empty()


async def test_deletion_disconnects_a_socket_on_the_other_process(
    member: ApiUser, remote_socket: SocketClient
) -> None:
    member.delete("/api/users/me")
    await remote_socket.wait_for_event("disconnect")


def test_rate_limits_are_shared(admin: ApiUser, other_client: httpx.Client) -> None:
    for _ in range(20):
        admin.get("/api/codes/000000")
    assert replace(admin, client=other_client).get("/api/codes/000000").status_code == 429


@contextmanager
def run_redis(port: int) -> Iterator[None]:
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as process:
        try:
            assert process.stdout is not None
            assert any("Ready to accept connections" in line for line in process.stdout)
            yield
        finally:
            process.kill()


class TestRedisOutage:
    """These tests stop Redis, so they run one of their own."""

    @pytest.fixture
    def redis_port(self) -> int:
        return find_free_port()

    @pytest.fixture
    def redis_environment(self, redis_port: int) -> dict[str, str]:
        return {"REDIS_URL": f"redis://127.0.0.1:{redis_port}", "REDIS_PREFIX": "halka"}

    def test_writes_succeed_without_redis(self, member: ApiUser, group: Json) -> None:
        assert apply_part_action(member, "claim", get_part(member, group, 1))["state"] == "claimed"

    def test_guesses_are_limited_without_redis(self, admin: ApiUser) -> None:
        assert [admin.get("/api/codes/000000").status_code for _ in range(21)][-2:] == [404, 429]

    async def test_sockets_reconnect_and_get_events_after_a_restart(
        self,
        admin: ApiUser,
        member: ApiUser,
        group: Json,
        other_client: httpx.Client,
        connect_socket: ConnectSocket,
        redis_port: int,
        redis_environment: dict[str, str],
    ) -> None:
        remote_member = replace(member, client=other_client)
        with run_redis(redis_port):
            old_socket = await connect_socket(remote_member)
            wait_for_subscriber(redis_environment)
            apply_part_action(admin, "claim", get_part(admin, group, 1))
        with run_redis(redis_port):
            await old_socket.wait_for_event("disconnect")
            new_socket = await connect_socket(remote_member)
            await new_socket.subscribe(group)
            apply_part_action(admin, "claim", get_part(admin, group, 2))
            assert (await new_socket.wait_for_event("part:changed"))["index"] == 2
