import os
import subprocess
import sys
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.databases import SERVER_DIRECTORY
from tests.factories import (
    create_group,
    create_member,
    create_user,
    get_board,
    parse_error,
    parse_success,
)
from tests.servers import StartServer
from tests.sockets import ConnectSocket
from tests.test_multiple_processes import wait_for_subscriber


def run_command(*arguments: str, **environment: str) -> subprocess.CompletedProcess[str]:
    command = [sys.executable, "-m", "halka.moderation", *arguments]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=os.environ | environment, capture_output=True, text=True
    )


def test_an_unlisted_group_leaves_discover_and_keeps_its_members(client: TestClient) -> None:
    admin, name = create_user(client), uuid4().hex
    group = create_group(admin, name=name, isPublic=True)
    run_command("unlist-group", group["id"]).check_returncode()
    assert parse_success(admin.get("/api/discover", query=name))["items"] == []
    assert len(get_board(admin, group)["members"]) == 1


def test_a_removed_admin_loses_the_group_and_its_code(client: TestClient) -> None:
    admin = create_user(client)
    group = create_group(admin)
    member = create_member(client, group)
    run_command("remove-member", group["id"], admin.id).check_returncode()
    assert get_board(member, group)["group"]["adminId"] == member.id
    assert parse_error(admin.get(f"/api/codes/{group['inviteCode']}")) == (404, "code_not_found")


def test_an_unknown_group_is_an_error(database_url: str) -> None:
    group_id = str(uuid4())
    result = run_command("unlist-group", group_id)
    assert (result.returncode, result.stderr) == (1, f"No group has id {group_id}.\n")


def test_removing_a_non_member_is_an_error(client: TestClient) -> None:
    result = run_command("remove-member", create_group(create_user(client))["id"], str(uuid4()))
    assert result.returncode == 1
    assert "is not a member" in result.stderr


@pytest.mark.redis
async def test_with_redis_a_removal_closes_the_members_subscription(
    start_server: StartServer, connect_socket: ConnectSocket, redis_environment: dict[str, str]
) -> None:
    client = start_server(**redis_environment).client
    group = create_group(create_user(client))
    member = create_member(client, group)
    socket = await connect_socket(member)
    await socket.subscribe(group)
    wait_for_subscriber(redis_environment)
    result = run_command("remove-member", group["id"], member.id, **redis_environment)
    assert (result.returncode, result.stderr) == (0, "")
    assert await socket.wait_for_event("group:closed") == {"groupId": group["id"]}
