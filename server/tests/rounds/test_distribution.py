from uuid import uuid4

import httpx
import pytest
from fastapi.testclient import TestClient

from halka.groups.models import DistributionMode
from halka.rounds.distribution import distribute_parts, split_into_shares
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    create_member,
    get_board,
    get_part,
    list_owned_indexes,
    parse_error,
    parse_success,
    remove_member,
    start_next_round,
)

BABS = range(1, 101)


def create_equal_group(admin: ApiUser, expected_members: int) -> Json:
    return create_group(admin, book="cevsen", mode="equal", expectedMembers=expected_members)


def redistribute(admin: ApiUser, round_id: str) -> httpx.Response:
    return admin.post(f"/api/rounds/{round_id}/redistribute")


def list_shares(board: Json, *users: ApiUser) -> list[list[int]]:
    return [list_owned_indexes(board, user) for user in users]


def list_range(first: int, last: int, step: int = 1) -> list[int]:
    return list(range(first, last + 1, step))


def test_shares_are_contiguous_and_the_first_take_the_remainder() -> None:
    for share_count in range(1, 121):
        shares = split_into_shares(BABS, share_count)
        size, remainder = divmod(100, share_count)
        assert [index for share in shares for index in share] == list(BABS)
        assert list(map(len, shares)) == [size + 1] * remainder + [size] * (share_count - remainder)


@pytest.mark.parametrize("mode", [DistributionMode.EQUAL, DistributionMode.TURN])
def test_members_beyond_100_get_no_bab(mode: DistributionMode) -> None:
    member_ids = [uuid4() for _ in range(120)]
    assert list(distribute_parts(mode, 1, BABS, member_ids).values()) == member_ids[:100]


def test_creator_and_joiners_get_consecutive_shares(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 3)
    member = create_member(client, group)
    board = get_board(admin, group)
    assert list_shares(board, admin, member) == [list_range(1, 34), list_range(35, 67)]
    assert {part["state"] for part in board["parts"][67:]} == {"open"}


def test_joiner_skips_a_partly_claimed_share(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 4)
    apply_part_action(admin, "claim", get_part(admin, group, 30))
    member = create_member(client, group)
    assert list_owned_indexes(get_board(admin, group), member) == list_range(51, 75)


def test_joiner_gets_the_share_of_a_member_who_left(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 4)
    member = create_member(client, group)
    remove_member(member, group, member)
    joiner = create_member(client, group)
    assert list_owned_indexes(get_board(admin, group), joiner) == list_range(26, 50)


def test_joiner_gets_nothing_when_no_share_is_left(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 1)
    member = create_member(client, group)
    assert list_owned_indexes(get_board(admin, group), member) == []


def test_joiner_gets_nothing_in_a_later_round(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 100)
    complete_round(group, admin)
    apply_part_action(admin, "release", start_next_round(admin, group)["parts"][0])
    member = create_member(client, group)
    assert list_owned_indexes(get_board(admin, group), member) == []


def test_three_members_get_34_33_and_33_babs(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 10)
    members = [create_member(client, group) for _ in range(2)]
    board = parse_success(redistribute(admin, group["currentRoundId"]))
    assert list_shares(board, admin, *members) == [
        list_range(1, 34),
        list_range(35, 67),
        list_range(68, 100),
    ]


def test_redistribution_keeps_the_round_and_part_ids(admin: ApiUser) -> None:
    group = create_equal_group(admin, 10)
    before = get_board(admin, group)
    after = parse_success(redistribute(admin, group["currentRoundId"]))
    assert after["round"] == before["round"]
    assert [part["id"] for part in after["parts"]] == [part["id"] for part in before["parts"]]


def test_redistribution_changes_only_the_versions_of_moved_parts(
    client: TestClient, admin: ApiUser
) -> None:
    group = create_equal_group(admin, 1)
    create_member(client, group)
    board = parse_success(redistribute(admin, group["currentRoundId"]))
    assert [part["version"] for part in board["parts"]] == [2] * 50 + [3] * 50


def test_redistribution_divides_only_unread_babs(client: TestClient, admin: ApiUser) -> None:
    group = create_equal_group(admin, 1)
    read_parts = [
        apply_part_action(admin, "read", part) for part in get_board(admin, group)["parts"][90:]
    ]
    member = create_member(client, group)
    board = parse_success(redistribute(admin, group["currentRoundId"]))
    assert board["parts"][90:] == read_parts
    assert list_owned_indexes(board, member) == list_range(46, 90)


def test_later_equal_round_is_split_by_the_current_members(
    client: TestClient, admin: ApiUser
) -> None:
    group = create_equal_group(admin, 1)
    complete_round(group, admin)
    member = create_member(client, group)
    assert list_shares(start_next_round(admin, group), admin, member) == [
        list_range(1, 50),
        list_range(51, 100),
    ]


def test_turn_mode_assigns_babs_in_turn_order(client: TestClient, admin: ApiUser) -> None:
    group = create_group(admin, book="cevsen", mode="turn")
    members = [create_member(client, group) for _ in range(2)]
    board = parse_success(redistribute(admin, group["currentRoundId"]))
    assert list_shares(board, admin, *members) == [
        list_range(1, 100, 3),
        list_range(2, 100, 3),
        list_range(3, 100, 3),
    ]


def test_rotation_continues_into_the_next_round(client: TestClient, admin: ApiUser) -> None:
    group = create_group(admin, book="cevsen", mode="turn")
    second_member, third_member = (create_member(client, group) for _ in range(2))
    complete_round(group, admin)
    parts = start_next_round(admin, group)["parts"]
    assert [part["claimedBy"] for part in parts[:3]] == [
        second_member.id,
        third_member.id,
        admin.id,
    ]


def test_pool_is_not_redistributed(admin: ApiUser, group: Json) -> None:
    assert parse_error(redistribute(admin, group["currentRoundId"])) == (
        409,
        "redistribution_not_allowed",
    )


def test_later_round_is_not_redistributed(admin: ApiUser) -> None:
    group = create_equal_group(admin, 1)
    complete_round(group, admin)
    round_id = start_next_round(admin, group)["round"]["id"]
    assert parse_error(redistribute(admin, round_id)) == (409, "redistribution_not_allowed")
