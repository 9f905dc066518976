import pytest
from fastapi.testclient import TestClient

from halka.history import service
from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    create_user,
    get_board,
    get_part,
    join_group,
    parse_error,
    parse_success,
    remove_member,
    start_next_round,
)


def get_history(user: ApiUser, group: Json, **params: int) -> Json:
    history: Json = parse_success(user.get(f"/api/groups/{group['id']}/rounds", **params))
    return history


def create_completed_group(client: TestClient) -> tuple[Json, ApiUser, ApiUser]:
    """The member Ali has read juz 2 and 30, and the admin the rest."""
    admin, member = create_user(client), create_user(client, displayName="Ali")
    group = create_group(admin)
    join_group(member, group)
    for index in (30, 2):
        apply_part_action(member, "read", get_part(member, group, index))
    complete_round(group, admin)
    return group, admin, member


def test_an_active_round_is_not_in_the_history(client: TestClient) -> None:
    admin = create_user(client)
    assert get_history(admin, create_group(admin)) == {
        "groupName": "Aile hatmi",
        "book": "quran",
        "completedCount": 0,
        "items": [],
        "nextCursor": None,
    }


def test_a_completed_round_has_its_dates(client: TestClient) -> None:
    group, admin, _ = create_completed_group(client)
    [item] = get_history(admin, group)["items"]
    board_round = get_board(admin, group)["round"]
    for key in ("id", "number", "startedAt", "completedAt"):
        assert item[key] == board_round[key]


def test_a_completed_round_shows_who_read_what(client: TestClient) -> None:
    group, admin, member = create_completed_group(client)
    assert get_history(member, group)["items"][0]["readers"] == [
        {
            "member": {"userId": admin.id, "displayName": "Ayşe", "turnOrder": 1},
            "indexes": [1, *range(3, 30)],
        },
        {"member": {"userId": member.id, "displayName": "Ali", "turnOrder": 2}, "indexes": [2, 30]},
    ]


def test_a_member_who_left_is_counted_but_not_named(client: TestClient) -> None:
    group, admin, member = create_completed_group(client)
    parse_success(remove_member(member, group, member))
    [item] = get_history(admin, group)["items"]
    assert (item["readerCount"], item["readers"][1]) == (2, {"member": None, "indexes": [2, 30]})


def test_a_deleted_users_parts_have_no_reader(client: TestClient) -> None:
    group, admin, member = create_completed_group(client)
    parse_success(member.delete("/api/users/me"))
    [item] = get_history(admin, group)["items"]
    assert item["readers"][1] == {"member": None, "indexes": [2, 30]}


def test_an_undo_takes_the_round_out_of_the_history(client: TestClient) -> None:
    group, admin, _ = create_completed_group(client)
    apply_part_action(admin, "undo", get_part(admin, group, 1))
    assert get_history(admin, group)["completedCount"] == 0


def test_pages_run_from_the_newest_round_and_keep_the_total(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(service, "PAGE_SIZE", 1)
    group, admin, _ = create_completed_group(client)
    start_next_round(admin, group)
    complete_round(group, admin)
    first_page = get_history(admin, group)
    last_page = get_history(admin, group, cursor=first_page["nextCursor"])
    assert [
        (page["items"][0]["number"], page["completedCount"], page["nextCursor"] is None)
        for page in (first_page, last_page)
    ] == [(2, 2, False), (1, 2, True)]


def test_an_outsider_cannot_read_a_public_groups_history(client: TestClient) -> None:
    group = create_group(create_user(client), isPublic=True)
    response = create_user(client).get(f"/api/groups/{group['id']}/rounds")
    assert parse_error(response) == (404, "group_not_found")
