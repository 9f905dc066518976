"""Simultaneous requests to a real server process."""

from functools import partial

import httpx
import pytest

from tests.concurrency import send_concurrently
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    build_group,
    build_registration,
    complete_round,
    create_group,
    create_member,
    create_user,
    get_board,
    get_part,
    join_group,
    list_owned_indexes,
    parse_error,
    parse_success,
    remove_member,
    send_part_action,
)
from tests.servers import ServerProcess
from tests.sockets import ConnectSocket


@pytest.fixture
def client(server: ServerProcess) -> httpx.Client:
    return server.client


def list_statuses(responses: list[httpx.Response]) -> list[int]:
    return sorted(response.status_code for response in responses)


def test_simultaneous_claims_have_one_winner(
    client: httpx.Client, admin: ApiUser, group: Json
) -> None:
    members = [create_member(client, group) for _ in range(12)]
    part = get_part(admin, group, 1)
    responses = send_concurrently(
        [partial(send_part_action, user, "claim", part) for user in members]
    )
    assert sorted(map(parse_error, responses)) == [(200, None)] + [(409, "part_taken")] * 11


async def test_last_two_marks_complete_the_round_once(
    admin: ApiUser, member: ApiUser, group: Json, connect_socket: ConnectSocket
) -> None:
    first_part, second_part, *other_parts = get_board(admin, group)["parts"]
    for part in other_parts:
        apply_part_action(admin, "read", part)
    socket = await connect_socket(admin)
    await socket.subscribe(group)
    send_concurrently(
        [
            partial(send_part_action, admin, "read", first_part),
            partial(send_part_action, member, "read", second_part),
        ]
    )
    assert get_board(admin, group)["round"]["status"] == "complete"
    assert len(await socket.drain_events("board:refresh")) == 1


def test_simultaneous_requests_start_one_round(admin: ApiUser, group: Json) -> None:
    complete_round(group, admin)
    body = {"currentRoundId": group["currentRoundId"]}
    responses = send_concurrently(
        [partial(admin.post, f"/api/groups/{group['id']}/rounds", body)] * 4
    )
    assert [parse_success(response)["round"]["number"] for response in responses] == [2] * 4


def test_simultaneous_joins_get_different_shares(client: httpx.Client, admin: ApiUser) -> None:
    group = create_group(admin, book="cevsen", mode="equal", expectedMembers=10)
    users = [create_user(client) for _ in range(9)]
    body = {"inviteCode": group["inviteCode"]}
    send_concurrently([partial(user.post, "/api/memberships", body) for user in users])
    board = get_board(admin, group)
    assert [len(list_owned_indexes(board, user)) for user in users] == [10] * 9


def test_simultaneous_registrations_of_one_identity_succeed(client: httpx.Client) -> None:
    request = partial(client.post, "/api/users", json=build_registration())
    assert list_statuses(send_concurrently([request] * 5)) == [201] * 5


def test_simultaneous_departures_delete_the_group(
    client: httpx.Client, admin: ApiUser, group: Json
) -> None:
    users = [admin, *(create_member(client, group) for _ in range(4))]
    responses = send_concurrently([partial(remove_member, user, group, user) for user in users])
    assert list_statuses(responses) == [204] * 5
    assert admin.get(f"/api/codes/{group['inviteCode']}").status_code == 404


def test_claims_during_a_removal_leave_no_claimed_part(
    admin: ApiUser, member: ApiUser, group: Json
) -> None:
    claims = [
        partial(send_part_action, member, "claim", part)
        for part in get_board(admin, group)["parts"][:4]
    ]
    send_concurrently([*claims, partial(remove_member, admin, group, member)])
    assert list_owned_indexes(get_board(admin, group), member) == []


def test_simultaneous_deletions_of_users_in_shared_groups_succeed(client: httpx.Client) -> None:
    users = [create_user(client) for _ in range(5)]
    for owner in users:
        group = create_group(owner)
        for index, user in enumerate(users, start=1):
            join_group(user, group)
            apply_part_action(user, "read", get_part(user, group, index))
    responses = send_concurrently([partial(user.delete, "/api/users/me") for user in users])
    assert list_statuses(responses) == [204] * 5


def test_writes_during_a_deletion_succeed_or_are_refused(admin: ApiUser) -> None:
    creations = [partial(admin.post, "/api/groups", build_group())] * 3
    deletions = [partial(admin.delete, "/api/users/me")] * 2
    assert set(list_statuses(send_concurrently([*creations, *deletions]))) <= {201, 204, 401}


def test_redistribution_during_a_deletion_succeeds(client: httpx.Client, admin: ApiUser) -> None:
    group = create_group(admin, book="cevsen", mode="turn")
    deletions = [partial(create_member(client, group).delete, "/api/users/me") for _ in range(3)]
    redistribution = partial(admin.post, f"/api/rounds/{group['currentRoundId']}/redistribute")
    assert list_statuses(send_concurrently([redistribution, *deletions])) == [200, 204, 204, 204]
