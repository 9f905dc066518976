import httpx

from tests.factories import (
    ApiUser,
    Json,
    apply_part_action,
    complete_round,
    create_group,
    get_board,
    get_part,
    parse_error,
    parse_success,
    start_next_round,
)


def request_next_round(admin: ApiUser, group: Json, round_id: str) -> httpx.Response:
    return admin.post(f"/api/groups/{group['id']}/rounds", {"currentRoundId": round_id})


def test_round_completes_with_its_last_part(admin: ApiUser, group: Json) -> None:
    *other_parts, last_part = get_board(admin, group)["parts"]
    for part in other_parts:
        apply_part_action(admin, "read", part)
    assert get_board(admin, group)["round"]["status"] == "active"
    apply_part_action(admin, "read", last_part)
    assert get_board(admin, group)["round"]["status"] == "complete"


def test_undo_makes_a_complete_round_active(admin: ApiUser, group: Json) -> None:
    active_round = get_board(admin, group)["round"]
    complete_round(group, admin)
    apply_part_action(admin, "undo", get_part(admin, group, 1))
    assert get_board(admin, group)["round"] == active_round


def test_next_round_needs_a_complete_round(admin: ApiUser, group: Json) -> None:
    response = request_next_round(admin, group, group["currentRoundId"])
    assert parse_error(response) == (409, "round_not_complete")


def test_next_round_of_a_pool_is_all_open(admin: ApiUser, group: Json) -> None:
    complete_round(group, admin)
    board = start_next_round(admin, group)
    assert board["round"]["number"] == 2
    assert [part["state"] for part in board["parts"]] == ["open"] * 30


def test_repeated_request_creates_no_round(admin: ApiUser, group: Json) -> None:
    complete_round(group, admin)
    start_next_round(admin, group)
    complete_round(group, admin)
    board = parse_success(request_next_round(admin, group, group["currentRoundId"]))
    assert board["round"]["number"] == 2


def test_round_of_another_group_is_refused(admin: ApiUser, group: Json) -> None:
    response = request_next_round(admin, group, create_group(admin)["currentRoundId"])
    assert parse_error(response) == (404, "round_not_found")
