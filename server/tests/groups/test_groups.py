from uuid import uuid4

import httpx
import pytest
from fastapi.testclient import TestClient

from halka.settings import Settings
from tests.databases import (
    Database,
)
from tests.factories import (
    ApiUser,
    Json,
    build_group,
    create_group,
    create_member,
    create_user,
    get_board,
    parse_error,
    parse_success,
    remove_member,
)


def update_group(user: ApiUser, group: Json, **changes: object) -> httpx.Response:
    return user.patch(f"/api/groups/{group['id']}", changes)


def get_search_name(database: Database, group: Json) -> object:
    [(search_name,)] = database.execute(
        "SELECT search_name FROM groups WHERE id = %s", [group["id"]]
    )
    return search_name


def test_creator_is_the_admin_and_only_member(admin: ApiUser, group: Json) -> None:
    board = get_board(admin, group)
    assert board["group"]["adminId"] == admin.id
    assert [member["userId"] for member in board["members"]] == [admin.id]


def test_board_has_the_group_as_it_was_created(admin: ApiUser, group: Json) -> None:
    assert get_board(admin, group)["group"] == group


def test_invite_url_is_on_the_public_url(group: Json) -> None:
    assert group["inviteUrl"] == f"https://halka.example/j/{group['inviteCode']}"


@pytest.mark.parametrize(
    ("book", "mode", "part_count"),
    [("quran", "open", 30), ("cevsen", "open", 100), ("cevsen", "turn", 100)],
)
def test_first_round_starts_open(admin: ApiUser, book: str, mode: str, part_count: int) -> None:
    parts = get_board(admin, create_group(admin, book=book, mode=mode))["parts"]
    assert [(part["index"], part["state"]) for part in parts] == [
        (index, "open") for index in range(1, part_count + 1)
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " ab "},
        {"name": "a" * 41},
        {"name": "a\x00bc"},
        {"book": "quran", "mode": "turn"},
        {"book": "cevsen", "mode": "perMember"},
        {"book": "hizb", "mode": "open"},
        {"book": "cevsen", "mode": "equal"},
        {"book": "cevsen", "mode": "equal", "expectedMembers": 0},
        {"book": "cevsen", "mode": "equal", "expectedMembers": 101},
    ],
)
def test_invalid_group_is_refused(admin: ApiUser, fields: Json) -> None:
    assert parse_error(admin.post("/api/groups", build_group(**fields))) == (422, "invalid_request")


def test_name_length_is_counted_in_code_points(admin: ApiUser) -> None:
    assert create_group(admin, name="🌙" * 40)["name"] == "🌙" * 40


def test_admin_renames_and_publishes(admin: ApiUser, group: Json) -> None:
    parse_success(update_group(admin, group, name=" Cuma hatmi ", isPublic=True))
    assert get_board(admin, group)["group"] == group | {"name": "Cuma hatmi", "isPublic": True}


def test_new_group_has_a_search_name(admin: ApiUser, database: Database) -> None:
    assert get_search_name(database, create_group(admin, name="Cevşen")) == "cevsen"


def test_search_name_follows_a_rename(admin: ApiUser, group: Json, database: Database) -> None:
    update_group(admin, group, name="İstanbul")
    assert get_search_name(database, group) == "istanbul"


def test_transfer_moves_admin_rights(admin: ApiUser, member: ApiUser, group: Json) -> None:
    parse_success(update_group(admin, group, adminId=member.id))
    assert parse_error(update_group(admin, group, isPublic=True)) == (403, "admin_required")
    assert update_group(member, group, isPublic=True).status_code == 200


def test_transfer_to_a_non_member_changes_nothing(
    client: TestClient, admin: ApiUser, group: Json
) -> None:
    response = update_group(admin, group, name="Renamed", adminId=create_user(client).id)
    assert parse_error(response) == (404, "member_not_found")
    assert get_board(admin, group)["group"] == group


def test_replaced_code_supersedes_the_old_one(admin: ApiUser, group: Json) -> None:
    new_code = parse_success(admin.post(f"/api/groups/{group['id']}/invite-code"))["inviteCode"]
    assert admin.get(f"/api/codes/{group['inviteCode']}").status_code == 404
    assert admin.get(f"/api/codes/{new_code}").status_code == 200


def test_group_count_is_limited(
    admin: ApiUser, group: Json, settings: Settings, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(settings, "max_groups_per_user", 1)
    assert parse_error(admin.post("/api/groups", build_group())) == (409, "too_many_groups")


def test_repeated_creation_returns_the_same_group(admin: ApiUser) -> None:
    key = str(uuid4())
    groups = [create_group(admin, idempotencyKey=key) for _ in range(2)]
    assert groups[0] == groups[1]


def test_idempotency_key_of_another_user_creates_a_separate_group(client: TestClient) -> None:
    key = str(uuid4())
    groups = [create_group(create_user(client), idempotencyKey=key) for _ in range(2)]
    assert groups[0]["id"] != groups[1]["id"]


def test_repeated_creation_does_not_show_the_group_to_a_former_member(
    client: TestClient, admin: ApiUser
) -> None:
    key = str(uuid4())
    group = create_group(admin, idempotencyKey=key)
    create_member(client, group)
    remove_member(admin, group, admin)
    response = admin.post("/api/groups", build_group(idempotencyKey=key))
    assert parse_error(response) == (404, "group_not_found")
