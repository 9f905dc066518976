import pytest
from fastapi.testclient import TestClient

from halka.settings import Settings
from tests.databases import (
    Database,
)
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    create_group,
    create_member,
    create_user,
    get_board,
    get_part,
    join_group,
    parse_error,
    parse_success,
    remove_member,
)


def list_turn_orders(user: ApiUser, group: Json) -> list[tuple[str, int]]:
    return [(member["userId"], member["turnOrder"]) for member in get_board(user, group)["members"]]


def test_members_are_numbered_by_join_order(admin: ApiUser, member: ApiUser, group: Json) -> None:
    assert list_turn_orders(member, group) == [(admin.id, 1), (member.id, 2)]


def test_numbers_stay_when_an_earlier_member_leaves(
    client: TestClient, admin: ApiUser, member: ApiUser, group: Json
) -> None:
    remove_member(admin, group, admin)
    third_member = create_member(client, group)
    assert list_turn_orders(member, group) == [(member.id, 2), (third_member.id, 3)]


def test_invite_link_joins(client: TestClient, group: Json) -> None:
    response = create_user(client).post("/api/memberships", {"inviteCode": group["inviteUrl"]})
    assert parse_success(response) == group


def test_repeated_join_changes_nothing(member: ApiUser, group: Json) -> None:
    board = get_board(member, group)
    join_group(member, group)
    assert get_board(member, group) == board


def test_unknown_code_is_not_found(admin: ApiUser) -> None:
    assert parse_error(admin.post("/api/memberships", {"inviteCode": "000000"})) == (
        404,
        "code_not_found",
    )


def test_public_group_is_joined_by_id(client: TestClient, admin: ApiUser) -> None:
    group = create_group(admin, isPublic=True)
    parse_success(create_user(client).post("/api/memberships", {"groupId": group["id"]}))
    assert len(get_board(admin, group)["members"]) == 2


def test_private_group_is_not_joined_by_id(client: TestClient, group: Json) -> None:
    response = create_user(client).post("/api/memberships", {"groupId": group["id"]})
    assert parse_error(response) == (404, "group_not_found")


def test_join_needs_a_code_or_an_id(admin: ApiUser) -> None:
    assert parse_error(admin.post("/api/memberships", {})) == (422, "invalid_request")


def test_member_count_is_limited(
    client: TestClient, group: Json, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "max_members_per_group", 1)
    response = create_user(client).post("/api/memberships", {"inviteCode": group["inviteCode"]})
    assert parse_error(response) == (409, "group_full")


@pytest.mark.parametrize("is_leaving", [True, False])
def test_departure_reopens_claimed_parts_and_keeps_read_ones(
    admin: ApiUser, member: ApiUser, group: Json, is_leaving: bool
) -> None:
    apply_part_action(member, "claim", get_part(member, group, 1))
    read_part = apply_part_action(member, "read", get_part(member, group, 2))
    parse_success(remove_member(member if is_leaving else admin, group, member))
    first_part, second_part = get_board(admin, group)["parts"][:2]
    assert (first_part["state"], first_part["claimedBy"], first_part["version"]) == (
        "open",
        None,
        3,
    )
    assert second_part == read_part


def test_removed_member_cannot_rejoin_with_the_old_code(
    admin: ApiUser, member: ApiUser, group: Json
) -> None:
    remove_member(admin, group, member)
    response = member.post("/api/memberships", {"inviteCode": group["inviteCode"]})
    assert parse_error(response) == (404, "code_not_found")


def test_leaving_keeps_the_invite_code(admin: ApiUser, member: ApiUser, group: Json) -> None:
    remove_member(member, group, member)
    assert get_board(admin, group)["group"]["inviteCode"] == group["inviteCode"]


def test_removing_a_non_member_is_refused(client: TestClient, admin: ApiUser, group: Json) -> None:
    assert parse_error(remove_member(admin, group, create_user(client))) == (
        404,
        "member_not_found",
    )


def test_earliest_member_succeeds_the_admin(
    client: TestClient, admin: ApiUser, member: ApiUser, group: Json
) -> None:
    create_member(client, group)
    remove_member(admin, group, admin)
    assert get_board(member, group)["group"]["adminId"] == member.id


def test_group_is_deleted_with_its_last_member(
    admin: ApiUser, group: Json, database: Database
) -> None:
    parse_success(remove_member(admin, group, admin))
    assert database.execute("SELECT 1 FROM groups WHERE id = %s", [group["id"]]).fetchall() == []
