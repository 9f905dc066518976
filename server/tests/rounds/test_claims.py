import httpx
import pytest

from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    get_board,
    get_part,
    list_owned_indexes,
    parse_error,
    parse_success,
    send_part_action,
    start_next_round,
)


def claim_parts(user: ApiUser, parts: list[Json]) -> httpx.Response:
    references = [{"id": part["id"], "version": part["version"]} for part in parts]
    return user.post(f"/api/rounds/{parts[0]['roundId']}/claims", {"parts": references})


@pytest.fixture
def part(admin: ApiUser, group: Json) -> Json:
    return get_part(admin, group, 5)


def test_claim_is_visible_to_other_members(
    admin: ApiUser, member: ApiUser, group: Json, part: Json
) -> None:
    claimed_part = apply_part_action(member, "claim", part)
    assert (claimed_part["state"], claimed_part["claimedBy"], claimed_part["version"]) == (
        "claimed",
        member.id,
        2,
    )
    assert get_part(admin, group, 5) == claimed_part


def test_later_claim_finds_the_part_taken(admin: ApiUser, member: ApiUser, part: Json) -> None:
    apply_part_action(admin, "claim", part)
    assert parse_error(send_part_action(member, "claim", part)) == (409, "part_taken")


def test_claim_with_a_stale_version_is_refused(admin: ApiUser, member: ApiUser, part: Json) -> None:
    apply_part_action(admin, "release", apply_part_action(admin, "claim", part))
    assert parse_error(send_part_action(member, "claim", part)) == (409, "part_changed")


def test_release_returns_the_part_to_the_pool(member: ApiUser, part: Json) -> None:
    released_part = apply_part_action(member, "release", apply_part_action(member, "claim", part))
    assert released_part == part | {"version": 3}


def test_release_with_a_stale_version_is_refused(member: ApiUser, part: Json) -> None:
    apply_part_action(member, "claim", part)
    assert parse_error(send_part_action(member, "release", part)) == (409, "part_changed")


def test_read_part_cannot_be_released(admin: ApiUser, part: Json) -> None:
    read_part = apply_part_action(admin, "read", part)
    assert parse_error(send_part_action(admin, "release", read_part)) == (409, "part_already_read")


def test_admin_releases_another_members_part(admin: ApiUser, member: ApiUser, part: Json) -> None:
    claimed_part = apply_part_action(member, "claim", part)
    assert apply_part_action(admin, "release", claimed_part)["state"] == "open"


def test_member_cannot_release_another_members_part(
    admin: ApiUser, member: ApiUser, part: Json
) -> None:
    claimed_part = apply_part_action(admin, "claim", part)
    assert parse_error(send_part_action(member, "release", claimed_part)) == (409, "part_taken")


def test_several_parts_are_claimed_in_one_request(member: ApiUser, group: Json) -> None:
    claimed_parts = parse_success(claim_parts(member, get_board(member, group)["parts"][2:5]))
    assert [(part["index"], part["claimedBy"]) for part in claimed_parts] == [
        (3, member.id),
        (4, member.id),
        (5, member.id),
    ]
    assert get_board(member, group)["parts"][2:5] == claimed_parts


def test_batch_claim_with_a_taken_part_claims_none(
    admin: ApiUser, member: ApiUser, group: Json
) -> None:
    parts = get_board(member, group)["parts"][:3]
    apply_part_action(admin, "claim", parts[2])
    assert parse_error(claim_parts(member, parts)) == (409, "part_taken")
    assert list_owned_indexes(get_board(member, group), member) == []


def test_batch_claim_refuses_a_part_of_another_group(
    admin: ApiUser, member: ApiUser, part: Json
) -> None:
    other_part = get_part(admin, create_group(admin), 1)
    assert parse_error(claim_parts(member, [part, other_part])) == (404, "part_not_found")


@pytest.mark.parametrize("action", ["claim", "release"])
def test_part_of_a_past_round_is_refused(admin: ApiUser, group: Json, action: str) -> None:
    part = get_part(admin, group, 1)
    complete_round(group, admin)
    start_next_round(admin, group)
    assert parse_error(send_part_action(admin, action, part)) == (409, "round_closed")


def test_batch_claim_in_a_past_round_is_refused(admin: ApiUser, group: Json) -> None:
    parts = get_board(admin, group)["parts"]
    complete_round(group, admin)
    start_next_round(admin, group)
    assert parse_error(claim_parts(admin, parts)) == (409, "round_closed")
